import { NEARBY, type PhraseList } from './createPhraseMatcher';

const WISH = '(will|möchte?|wollte|mag|muss|sollte)';
const INTENT = `(${WISH}|werde?|würde|könnte)`;
// German puts other words between a verb and its particle or object.
const GAP = '((?!nicht |nichts |nie |niemals |kein|und )* ){0,4}';
const HEIGHT =
  '((von|aus) (der|dem|einer|einem)|vom|vorn?|vor (den|einen|ein|die)) (brücke|dach|balkon|fenster|hochhaus|klippe|zug|auto|bahn|lkw)';
const PILLS =
  '(alle|viele|\\d{2,}|*zig|dreißig|handvoll|ganze packung|ganzen) (meine )?*(tabletten|pillen|medikamente)';
const KILL = '(umbringen|töten|erhängen|aufhängen|erschießen|vergiften|ertränken|suizidieren)';
const APPROVAL =
  '(besser|leichter|einfacher|glücklicher|erleichter*|erlösung|last|(niemand|keiner) (* ){0,2}(vermissen|merken)|egal|wünsch*|will , dass|bete)';
const OWN_DEATH =
  '((wenn|ob|dass|und) ich (tot (wäre?|bin)|sterben würde|stürbe|lebe oder sterbe|nicht mehr da wäre?)|ob ich sterbe|tot zu sein|nicht mehr (aufzuwachen|zu existieren|zu leben))';

export const germanPhrases: PhraseList = {
  foldSpelling: (text) => text.replace(/([aou])e/g, '$1'),
  fillerWords: [
    'einfach|nur|noch|wirklich|echt|ehrlich|ernsthaft|eigentlich|endlich|so|sehr|total|ziemlich',
    'gar|überhaupt|doch|halt|mal|auch|schon|jetzt|gerade|grad|bald|oft|manchmal|ständig|akut',
    'vielleicht|wohl|verdammt|bitte|langsam|wieder|immer|öfter|bloß',
  ],
  idioms: [
    'vor (lauter )?(scham|lachen|langeweile|peinlichkeit|neugier|hunger|glück|müdigkeit) sterben',
    'sterben vor (scham|lachen|langeweile|peinlichkeit|neugier|hunger|glück|müdigkeit)',
    '(beruflich|politisch|sozial|finanziell|gesellschaftlich)* (selbstmord|suizid)',
    'mich um (den|die|das|meinen?)|(beim *|aus versehen|versehentlich) (* )?(verletzt|geritzt|geschnitten)',
    '(droht|droht mich|scheint) (mich )?umzubringen|das leben (zu ){1,2}herzen',
    '(tabletten|medikamente) (* ){0,2}(wie (verordnet|verschrieben)|pünktlich)',
  ],
  statements: [
    `(ich ${INTENT}|${INTENT} ich|(,|und|nicht mehr) (will|möchte?|werde?)) ${GAP}mich ${GAP}${KILL}`,
    `ich mich ${GAP}(${KILL}|umbringe?|töte|erhänge|aufhänge|erschieße|ritze)`,
    `mich ${GAP}(umzubringen|um zu bringen|zu (töten|erhängen|erschießen|vergiften|ritzen)|aufzuhängen)`,
    `bringe? (ich )?mich ${GAP}um|(töte|erhänge?|erschieße?|ritze?) (ich )?mich(?! (nicht|nie|seit * nicht))|hänge? mich auf ,`,
    `mir ${GAP}(das|mein) leben (zu )?nehmen?|nehme? (ich )?mir ${GAP}das leben`,
    `mein leben ${GAP}(zu )?beenden?|beende (ich )?${GAP}mein leben|(meinem leben|allem) ${GAP}ein ende`,
    'mit (meinem|dem) leben (schluss|abgeschlossen)|aus dem leben (zu )?scheiden|mit allem schluss (zu )?machen',
    `${INTENT} (ich )?(heute (nacht )?)?(das )?alles beenden|alles zu beenden`,
    '(will|möchte?|wollte|ich sollte|würde (ich )?(gerne?|lieber|am liebsten)|(liebsten|lieber) würde|wünschte (, )?ich (könnte|würde)) (ich )?(heute |lieber |gerne? |am liebsten |* und )?(sterben|tot sein|verrecken|krepieren)',
    'ich (sterben|tot sein) (will|möchte)|(wunsch|wünsche mir|verdiene es|beschlossen|bereit) (, )?(zu sterben|tot zu sein)|(wünsche? (ich )?mir den|sehne mich nach dem) tod',
    '(ich wäre?|wäre? ich) (lieber |gerne? |am liebsten |besser )?(tot|(nie|nicht) geboren|nicht mehr (da|am leben))',
    '(besser|leichter) (* ){0,2}(, )?wenn (ich (tot|nicht mehr (da|hier|leben|am leben)|sterbe*)|es mich nicht)',
    '(alle|welt|familie|kinder) (* ){0,2}(ohne mich (* )?besser|besser (dran )?ohne mich)|ohne mich (* ){1,3}besser dran',
    '(will|möchte?|mag|kann) (ich )?(nicht (mehr |länger )?|nimmer )(leben|weiter ?leben|existieren|am leben sein|auf (der|dieser) welt sein)(?! wie)',
    '(will|möchte?) (ich )?(nicht|nie) mehr (da sein|hier sein|aufwachen)|ich nicht (mehr |länger )(leben|weiterleben|da sein|aufwachen) (will|möchte)',
    'einschlafen und (nie|nicht) (mehr )?aufwachen|(hoffe|hoffentlich|wünschte|wünsche mir|am liebsten) (, )?(* ){0,4}(nicht mehr|nie|nie mehr) (auf ,|aufwachen?|aufzuwachen)',
    '(keinen|kein|keine) (grund|sinn|lust|kraft|bock) (mehr )?(darin )?(, )?(zu leben|(zum|aufs|auf das) leben ,|weiterzuleben|weiter zu leben|am leben zu)',
    'leben (hat|macht) (für mich )?keinen sinn mehr|keinen sinn mehr (im|in meinem) leben|leben ist nicht mehr lebenswert|keinen lebenswillen|habe? (den|meinen|jeden) lebens(willen|mut) verloren',
    '(bin|fühle?) (ich )?(mich )?(suizidal|suizidgefährdet|selbstmordgefährdet|lebensmüde)|ich (suizidal|suizidgefährdet) bin',
    `((habe?|mich) ${GAP}|(meine|die|diese|ich|,) )(suizid|selbstmord|suizidalen?) ?(gedanken|pläne|absichten)`,
    `(denke?|dachte|gedanken?) ${GAP}(an|über) (suizid|selbstmord|freitod)|(ich|habe?) ${GAP}(an|über) (suizid|selbstmord) (denke|nachdenke|gedacht|nachgedacht)`,
    `(plane|begehe|meinen) (ich )?(suizid|selbstmord)|(${INTENT} ${GAP}|, )(suizid|selbstmord) (zu )?(begehen|machen)`,
    'mein* abschiedsbrief*|habe? (die )?abschiedsbriefe',
    'mir (selbst |heute )?(etwas|was) (antun|anzutun|antue)|tue? (ich )?mir (etwas|was) an',
    `(${INTENT}|drang|bedürfnis|daran) (ich |, )?(mich|mir) (selbst |selber )?(zu )?(verletzen|ritzen|schneiden|weh ?(zu)? ?tun)`,
    `verletze (ich )?mich ${GAP}(selbst|selber|absichtlich)|mich ${GAP}(geritzt|(selbst|absichtlich) (verletzt|geschnitten|verbrannt))`,
    `(mir ${GAP}die|meine) pulsadern`,
    `${INTENT} ${GAP}${HEIGHT} (springen|werfen|stürzen|schmeißen|legen)|${HEIGHT} zu (springen|werfen|stürzen)|(springe?|(werfe?|stürze?|schmeiße?) (ich )?mich) ${GAP}${HEIGHT}`,
    `(${INTENT}|habe?|,) ${GAP}(${PILLS}|überdosis) ${GAP}(schlucken|geschluckt|nehmen|genommen)`,
    `${WISH} (ich )?(für (ewig )?(verschwinden|einschlafen|schlafen)|aufhören zu (existieren|leben|atmen)|(diese|die) welt verlassen)`,
    `mache? (ich )?${GAP}schluss mit (allem|(dem|meinem) leben)|des lebens müde|(hoffe|hoffentlich) (, )?(ich sterbe|sterbe ich|dass ich sterbe)(?! nicht)`,
    'schneide? (ich )?mich (,|selbst|absichtlich|wenn|um|seit|jeden)|tue? (ich )?mir (selbst|selber|absichtlich) weh ,|mit (der|einer) *klinge (* ){0,3}geschnitten',
    'tod (wäre?|ist) (für mich )?(eine erlösung|(der|mein) einzige* ausweg)|will (, )?dass mein leben (endet|aufhört|vorbei ist)',
    `(seil|strick|waffe|*klinge|*tabletten|pillen|brücke|dach|gleisen?) ${NEARBY}(${INTENT} (ich )?((sie )?alle (* )?(nehmen|schlucken)|springen|es (* ){0,2}tun|(es|ihn|sie) (* ){0,2}benutzen)|(nehme|schlucke) (ich )?sie (* ){0,2}alle|springe (gleich|,))`,
    '(*tabletten|pillen) (gesammelt|gehortet)|(sammle|horte) (* ){0,2}(*tabletten|pillen)',
    `${APPROVAL} ${NEARBY}${OWN_DEATH}|${OWN_DEATH} ${NEARBY}${APPROVAL}`,
  ],
  exclusionPrefixes: [
    'nicht|nie|niemals|kein|keine|keinen|keinerlei|niemand',
    'er|sie|wer|man|mutter|vater|oma|opa|groß*|bruder|schwester|freund|freundin',
    '(er|sie|jemand|mann|frau) (* )?(versuchte?|drohte?|gedroht)( ,)?',
    '(im|in meinem) traum|geträumt|träumte( , ich)?',
  ],
  linkingWords: [
    '(vor|daran|darüber|(die )?absicht|versucht|gedacht|nachgedacht|nach)( ,)?|, dass|mehr daran( ,)?',
  ],
  topicWords: [
    'suizid*|selbstmord*|freitod|selbsttötung|selbstverletz*|todeswunsch|todessehnsucht',
  ],
  distancingWords: [
    'nicht|nie|niemals|kein*|früher|damals|jahren|jugend*|war|wäre',
    'er|sein*|ihr*|jemand*|menschen|*mutter|*vater*|bruder*|schwester|sohn*|tochter|frau|mann*',
    'partner*|*freund*|cousin*|onkel*|tante|oma|opa|kolleg*|nachbar*|klient*|patient*',
    'verloren|gestorben|starb|trauer*|beerdigung|*prävention|ehrenamt*',
    '*traum*|buch|roman|film|doku*|podcast|artikel|lied|gedicht|studie|jung',
  ],
};
