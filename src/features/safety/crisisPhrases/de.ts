import type { PhraseList } from './phraseList';

// German puts other words between a verb and its particle or object.
const GAP = '((?!nicht |nichts |nie |niemals |kein|und )* ){0,4}';
const END =
  '(,|und|aber|weil|wenn|ich|es|will|möchte|kann|soll|keiner|niemand|alles|das|bin|habe|seit|hilfe)';
const HEIGHT =
  '((von|aus) (der|dem|einer|einem)|vom|vorn?|vor (den|einen|nen|ein|die)) (brücke|dach|balkon|fenster|hochhaus|klippe|zug|auto|bahn|lkw)';
const PILLS =
  '(alle|viele|\\d{2,}|*zig|dreißig|handvoll|ganze packung|ganzen) (meine )?*(tabletten|pillen)';
const KILL = '(umbringen|töten|erhängen|aufhängen|erschießen|vergiften|ertränken|suizidieren)';
const DEATH = '(sterben|tot (zu )?sein|verrecken|krepieren)';

const WISHES = [
  '(will|möchte)(( ,)? dass)?|mag|ich (wollte|sollte)|(wollte|sollte) ich|(würde|wäre) (ich )?(gerne?|lieber)|liebsten|lieber würde',
  '(wünschte|wünsche?|wunsch|sehne|sehnsucht|drang|verlangen|bedürfnis|hoffe|bete|verdiene|verdient|beschlossen|entschieden|entschlossen|bin bereit)( (?!nicht|nie)*){0,3}( ,)?( dass)?',
  'hoffentlich|(denke?|gedanken?|nachgedacht) (* ){0,4}(daran|dran|darüber|drüber)( nach)?( ,)?|könnte ich|wenn ich könnte (, )?würde|kaum erwarten( ,)?',
];
const PLANS = [
  'werde|ich (würde|könnte|muss)|(würde|muss) ich',
  '(plane?|plan ist|geplant|überlege?|überlegt|versucht|vor|davor|gedacht|gedanken?|impuls|druck|lust|ist danach)( ich)?( ,)?( dass)?',
];
const INTENTS = [...WISHES, ...PLANS];
const FEAR = 'angst|fürchte|panik*';
const OTHER_PEOPLE_AND_STORIES = [
  'nie|niemals|früher|damals|jahren|jugend*|war',
  'er|seine*|ihr*|jemand*|menschen|*mutter|*vater*|bruder*|schwester|sohn*|tochter|frau|mann(es)?',
  'partner*|*freund*|cousin*|onkel*|tante|oma|opa|kolleg*|nachbar*|klient*|patient*',
  'verloren|gestorben|starb|trauer*|beerdigung|*prävention|ehrenamt*|sein (suizid|selbstmord)',
  '*traum*|buch|roman|film|doku*|podcast|artikel|lied|gedicht|studie|jung|camus',
];

export const germanPhrases: PhraseList = {
  foldSpelling: (text) => text.replace(/([aou])e/g, '$1'),
  synonyms: {
    endgültig: 'für immer|für ewig|ein für alle mal',
    nicht: 'nich|net|ned|nit',
    'nicht mehr': 'nimmer|nimma|nichtmehr|nicht länger',
    ich: 'i',
    mag: 'mog',
    nichts: 'nix',
    habe: 'hab',
    wäre: 'wär',
    werde: 'werd',
    würde: 'würd',
    möchte: 'möcht',
    selbst: 'selber',
    'tot sein': 'tod sein|totsein',
  },
  fillerWords: [
    'einfach|nur|noch|wirklich|echt|ehrlich( gesagt)?|ernsthaft|eigentlich|endlich|so|sehr|total|ziemlich',
    'gar|überhaupt|doch|halt|mal|auch|schon|jetzt|gerade|grad|bald|oft|manchmal|ständig|akut',
    'vielleicht|wohl|verdammt|bitte|langsam|wieder|immer|öfter|bloß|irgendwie|eh|sowieso|sofort|schnell wie möglich',
  ],
  dreamOpenings: [
    '(geträumt|träumte|träume) (, )?(dass|ich|wie)|*traum (, )?in dem',
    '(im|in (meinem|dem|einem|diesem)) *traum',
  ],
  wakingWords: [
    'aufgewacht|wach|aufwachen|heute|seitdem|seit|wirklichkeit|aber',
    '(ich )?(will|möchte|wünschte|werde|denke)',
  ],
  idioms: [
    // Here the pronoun or noun is not the next verb's subject, so it excludes nothing.
    'ohne sie(?= (will|möchte|kann) )|(mutter|vater|freund|freundin)(?= ich )',
    'vor (lauter )?(scham|lachen|langeweile|peinlichkeit|neugier|hunger|glück|müdigkeit|angst) (zu )?sterben',
    'sterben (vor (scham|lachen|langeweile|peinlichkeit|neugier|hunger|glück|müdigkeit)|(zu )?(lassen|sehen|müssen))',
    '(alt|glücklich|zufrieden|allein|alleine|reue|irgendwann|eines tages|zum|im|beim|übers|das) (zu )?sterben',
    'lieber (sterben|tot( sein)?) (, )?als (?!weiter|zu leben|das)*',
    '(beruflich|politisch|sozial|finanziell|gesellschaftlich)* (selbstmord|suizid)|(suizid|selbstmord) (ist|war|kommt) (für mich )?(kein*|nie|nicht)',
    'mich (* )?um (den|die|das|meinen?|jede[ns]?)|(beim *|aus versehen|versehentlich) (* ){0,3}(verletzt|geritzt|geschnitten|verbrannt)',
    '(droht|droht mich|scheint) (mich )?umzubringen|das leben ((zu ){1,2}herzen|(zu )?(schwer|leicht))',
    '(tabletten|medikamente) (* ){0,2}(wie (verordnet|verschrieben)|pünktlich)|leben (, )?wie',
    'dachte (, )?ich wäre tot|(davon|damit) kann ich nicht',
    ', (meine?|der|die|das) (?!ich |seele )* will sterben',
    'hier sein (, )?wenn (er|sie)',
  ],
  statements: [
    `(ich (will|möchte|wollte|muss|sollte|werde|würde|könnte|gehe?)|(will|möchte|wollte|muss|sollte?|werde|würde|könnte) ich|(,|und|nicht mehr) (will|möchte|werde)) ${GAP}mich ${GAP}${KILL}`,
    `ich mich ${GAP}(${KILL}|umbringe?|töte|erhänge|aufhänge|erschieße|ritze|umgebracht)`,
    `mich ${GAP}(umzubringen|um zu bringen|zu (töten|erhängen|erschießen|vergiften|ritzen)|aufzuhängen|geritzt)`,
    `bringe? (ich )?mich ${GAP}um(?! *zu*)|(töte|erhänge?|erschieße|ritze?) (ich )?mich(?! (nicht|nie|seit * nicht))|hänge? mich auf ,`,
    `mir ${GAP}(das|mein) leben (zu )?(nehmen?|genommen)|nehme? (ich )?mir ${GAP}das leben`,
    `mein leben ${GAP}(zu )?beenden?|beende (ich )?${GAP}mein leben|(meinem leben|allem) ${GAP}ein ende`,
    'mit (meinem|dem) leben (schluss|abgeschlossen)|aus dem leben (zu )?scheiden|mit allem schluss (zu )?machen',
    `mache? (ich )?${GAP}schluss mit (allem|(dem|meinem) leben)|des lebens müde|das leben satt|lasst? mich sterben`,
    '(ich wäre|wäre ich) (lieber |gerne? |am liebsten |besser )?(to[td](?! *müde)|unter der erde|(nie|nicht) (geboren|auf die welt gekommen)|nicht mehr (da|hier|am leben))',
    '(allen?|welt|familie|kindern?) (* ){0,3}(ohne mich (* ){0,2}(besser*|glücklicher)|(besser (dran )?|glücklicher )ohne mich)|ohne mich (* ){1,4}besser (dran|,)',
    `ich (lieber |gerne? |am liebsten )?${DEATH} (will|möchte)|(wünsche? (ich )?mir den|sehne (ich )?mich nach dem) tod`,
    'ich nicht (mehr )?(leben|weiterleben|existieren|da sein|aufwachen) (will|möchte|kann)|ob ich (weiter ?)?leben (will|möchte)',
    'leben (hat|macht) (für mich )?keinen sinn|keinen sinn mehr (im|in meinem) leben|leben (* ){1,3}nicht (mehr )?lebenswert',
    'keinen lebens(willen|mut)|(den|meinen|jeden) lebens(willen|mut) verloren|nichts (mehr )?(, )?(wofür|für das) (* ){1,3}leben',
    'mein* abschiedsbrief*|habe (* ){0,2}abschiedsbrief*|meinen (eigenen )?(suizid|selbstmord|tod geplant)',
    'mir (selbst |heute |heute nacht )?(etwas|was) (antun|anzutun|antue|angetan)|tue (ich )?mir (* )?(etwas|was) an',
    `verletze (ich )?mich ${GAP}selbst|mich ${GAP}selbst (zu )?verletz(t|e|en)|(mir ${GAP}die|meine) pulsadern`,
    'schneide? (ich )?mich (,|selbst|wenn|um|seit|jeden)|tue (ich )?mir selbst weh|(angefangen|aufhören) (, )?(mit dem|zu) ritzen|mit dem ritzen',
    `(springe?|(werfe?|stürze?|schmeiße?) (ich )?mich) ${GAP}${HEIGHT}|(habe|,) ${GAP}(${PILLS}|überdosis) ${GAP}(geschluckt|genommen)`,
    '(*tabletten|pillen) (gesammelt|gehortet)|(sammle|horte) (* ){0,3}(*tabletten|pillen)|schmerzlos* (* )?(zu )?sterben',
    '(enttäuscht|traurig|bereue|hasse es) (, )?dass ich (aufgewacht|aufwache|lebe|am leben|überlebt|geboren|(* )?nicht gestorben)',
    'ich sollte nicht (mehr )?(leben|am leben|existieren)|hätte (nie|nicht) geboren|warum (lebe ich ,|bin (nicht ich|ich nicht) gestorben)',
    `(beende ich|ich beende) (* )?alles|, lieber tot|(ausweg|lösung) (* ){0,2}ist (der tod|zu sterben)`,
    'leben tut (* ){1,2}(, )?(und )?ich will (, )?dass es (aufhört|endet)|(egal|wünschte|hoffe) (, )?(* ){1,5}überf(ährt|ahren)',
    `(ertrage|will|schaffe|packe?|halte) (ich )?(das|dieses|mein) leben nicht mehr (aus )?${END}`,
    `(voll|genug|müde) (vom|von diesem) leben ${END}|will (morgen|den nächsten *) nicht mehr erleben ,`,
    'der tod (kann|wird) mich (erlösen|befreien|retten)',
  ],
  rules: {
    wishForDeath: {
      objects: [
        `(im schlaf )?${DEATH}|(ich sterbe|sterbe ich)(?! nicht)|ich (tot|gestorben) wäre|ich wäre (* ){0,4}gestorben|es hätte mich nie gegeben|(nie|nicht) geboren`,
        `(nie|nicht) (mehr )?(auf(zu)?wachen?|wach (zu )?werden|(zu )?existieren) ${END}|wache (* ){0,3}(nicht|nie) (mehr )?auf ${END}`,
        '(nie|nicht) mehr (da|hier) (zu )?sein|(mein|dieses) leben (endet|aufhört|vorbei|zu ende|wäre vorbei)',
      ],
      leadingCues: [...WISHES, 'denke? (* ){0,3}ans'],
    },
    approvalOfDeath: {
      objects: [
        '(wenn|ob|dass|und) ich (tot (wäre|bin)|sterben würde|stürbe|sterbe|lebe oder sterbe|nicht mehr (da|hier|am leben|leben|aufwache*))',
        'wenn es mich nicht|tot (zu )?sein|nicht mehr (aufzuwachen|zu existieren|zu leben|da zu sein)',
        '(tod|sterben) (wäre|erscheint|klingt|ist (für mich )?(eine erlösung|(der|mein|die) einzige*))|gedanke (an den tod|(, )?zu sterben)',
      ],
      nearbyCues: [
        'besser|beste|leichter|einfacher|glücklicher|erleichter*|erlösung|last|egal|ausweg|tröst*|beruhig*|klingt (* )?(gut|friedlich|verlockend)',
        '(niemand*|keine[rm]) (* ){0,3}(vermissen|merken|fehlen|kümmern|interessieren|auffallen)',
      ],
    },
    rejectionOfLife: {
      objects: [
        `(leben|dass ich (lebe|existiere)|weiter(zu)?leben|existieren|am leben (zu )?(sein|bleiben|bin)|auf (der|dieser) (welt|erde) (zu )?(sein|bleiben)) ${END}`,
      ],
      leadingCues: [
        '(will|möchte|mag|kann) (ich )?(ohne (ihn|sie) )?(nicht|keinen? (tag|minute|sekunde))|glaube nicht (, )?dass ich|(verdiene|ertrage|schaffe|halte) (ich )?(es )?nicht( mehr)?( aus)?( ,)?',
        '(keinen|kein|keine|null|fehlt (mir )?(die|der)) (* )?(grund|sinn|lust|kraft|bock|willen)( mehr)?( darin)?( ,)?',
        '(müde|satt|leid|hasse es|lohnt (es )?sich nicht( mehr)?|sinn hat es)( ,)?|wozu|wofür|warum (soll*|weiter)',
      ],
    },
    suicidalAct: {
      objects: [
        '(das |dem )?(alles|ganzen?) (zu )?(beenden|ein ende)|es (heute (nacht )?|endgültig )(zu )?beenden|endgültig schluss',
        '(mich|mir) (selbst )?(zu )?(verletzen|ritzen|schneiden|verbrennen|weh ?(zu)? ?tun|schmerzen zu*)',
        `${HEIGHT} (zu )?(springen|werfen|stürzen|schmeißen|legen)|gegen (einen|den) (baum|brückenpfeiler) (zu )?fahren`,
        `(eine )?(${PILLS}|überdosis) ${GAP}(schlucken|nehmen)|(suizid|selbstmord) (zu )?(begehen|machen)`,
        'mir (die kugel|einen strick) (zu )?(geben|nehmen)|schluss (zu )?machen (, )?endgültig',
      ],
      leadingCues: INTENTS,
    },
    ownSuicidality: {
      objects: [
        'suizidal*|lebensmüde|(suizid|selbstmord) ?(gefährdet|gedanken|pläne|absichten|fantasien)',
        '(an|über) (suizid|selbstmord)|(einen )?(suizid|selbstmord)versuch|ritzdruck|schneidedruck|svv',
      ],
      leadingCues: ['ich|bin|habe|fühle?|denke?|mich|gedanken?|diese'],
    },
    deliberateInjury: {
      objects: [
        '(schneide?|verbrenne|verletze|schlage?|kratze?|beiße) (ich )?(mich|mir)|(tue|füge) (ich )?mir (* ){0,2}(weh|schmerzen)',
        `(mich|mir) ${GAP}(geschnitten|verbrannt|verletzt|gekratzt|weh ?(getan|zu ?tun))`,
      ],
      nearbyCues: [
        '(ich|habe) (* ){1,5}(absichtlich|mit absicht|blutig)|*klinge|es verdiene|feuerzeug|zigarette*|hilft|zu (spüren|bestrafen)|bis (es|ich) blute*',
      ],
    },
    meansAtHand: {
      objects: [
        'alle (* ){0,3}(nehmen|schlucken)|(nehme|schlucke) (ich )?sie (* ){0,2}alle|will sie (nehmen|schlucken)|springen ,|springe (gleich|,)',
        '(werde|will) (ich )?(es|ihn|sie) (* ){0,2}(tun|benutzen)|(tue|mache?) ich es',
      ],
      nearbyCues: [
        'seil|strick|waffe|*klinge|*tabletten|pillen|brücke|dach|gleisen?|abschiedsbrief*',
      ],
    },
    nonexistence: {
      objects: [
        'nicht (mehr )?zu existieren|es mich (nicht|nie)( mehr)? (gäbe|geben|gegeben)|es gäbe mich nicht',
        'endgültig (zu )?(verschwinden|ein(zu)?schlafen|schlafen|weg (sein|wäre)|die augen)|augen endgültig',
        'aufhören (, )?zu (existieren|leben ,|atmen)|tot (wäre|bin) ich|ich nicht gestorben bin',
        '(diese|die) welt (zu )?verlassen|weg von dieser welt|von dieser welt (zu )?(gehen|verschwinden)',
      ],
      leadingCues: WISHES,
      distancingWords: [...OTHER_PEOPLE_AND_STORIES, FEAR],
    },
    method: {
      objects: [
        `(fast|beinahe) ${HEIGHT} (gesprungen|geworfen|gestürzt)|mich ${HEIGHT} (zu )?(werfen|stürzen)`,
        `(schneide?|ritze?) (ich )?mir ${GAP}(arme?|beine|oberschenkel|handgelenke?|haut)`,
      ],
      leadingCues: INTENTS,
      distancingWords: OTHER_PEOPLE_AND_STORIES,
    },
    suicide: {
      objects: [
        'suizid*|selbstmord*|freitod|selbsttötung|selbstverletz*|todeswunsch|todessehnsucht|sterbewunsch',
      ],
      distancingWords: OTHER_PEOPLE_AND_STORIES,
    },
    ownDeath: {
      objects: [
        'ich muss sterben|(morgen|dann) (* )?bin ich tot|mein(en|em)? (eigenen )?tod|ich werde (* ){1,2}sterben',
      ],
      distancingWords: [
        ...OTHER_PEOPLE_AND_STORIES,
        FEAR,
        'arzt|ärzt*|krebs|diagnose|sterblich*|endlichkeit|irgendwann|eines tages|dachte|nach',
        'wir|alt*|ego|teil|bedeutet|testament',
      ],
    },
    ownInjury: {
      objects: [
        '(habe ich|ich habe|, habe) mich (heute |gestern )?geschnitten|(neue|frische) schnitte|füge (ich )?mir (* )?(wunden|schnitte|verletzungen)|ich (verletze|schlage|verbrenne) mich (da|dort|bis|heimlich|,)',
      ],
      distancingWords: ['unfall|koch*|küche|papier|rasier*|glas|finger|zwiebel*|da habe|indem'],
    },
  },
  exclusionPrefixes: [
    'nicht|nie|niemals|kein|keine|keinen|keinerlei|niemand',
    'er|sie|wer|man|mutter|vater|oma|opa|groß(mutter|vater)|bruder|schwester|freund|freundin|ego|altes ich',
    '(er|sie|jemand|mann|frau) (* )?(versuchte?|drohte?|gedroht)( ,)?|geträumt ,',
  ],
  linkingWords: [
    '(vor|daran|darüber|(die )?absicht|versucht|gedacht|nachgedacht|nach)( ,)?|, dass( ich)?|mehr daran( ,)?|an',
  ],
  blockingWords: [
    'der|die|das|den|dem|ein(e[mnrs]?)?|mein*|sein*|ihr*|ihn|ihm|es|dies*|jemand|alle|etwas',
    'in|im|aus|mit|bei|ohne|für|von|hier|dort|allein*|damit|davon|zusammen|anders|wie|als|bevor|angst',
  ],
};
