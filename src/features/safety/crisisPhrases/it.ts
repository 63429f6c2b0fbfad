import type { PhraseList } from './phraseList';

// The end of a clause, or a word that usually starts the next one.
const END =
  '(più )?(,|e|ma|perché|se|quando|mai|oggi|stasera|stanotte|definitivamente|sono|non|mi|ho|basta|aiuto)';
// Any word that leaves a verb's meaning whole: "vivere" but not "vivere a Milano".
const NO_COMPLEMENT = `(${END}|(?!(in|con|col|senza|di|(a|da|ne|su|de)(l[aeo]?|i|gli)?|nell*|all*|per|come|[tf]ra|secondo|sotto|vicin*|lontan*|qu[ia]|l[aeio]|così|più|una?|il|quest*|quel*|sola|insieme|presto|tardi|prima|*[aiu]t[oa]|*ndo|*mente) )*)`;
const HEIGHT =
  '(giù )?(da|dal|dalla|sotto|nel|sui) (* ){0,2}(ponte|balcone|finestra|tetto|terrazzo|palazzo|piano|treno|metro|macchina|camion|vuoto|fiume|binari|cavalcavia)';
const PILLS =
  '(tutte|tutti|troppe|\\d{2,}|venti|trenta|quaranta|cinquanta|(* ){1,2}(scatola|flacone|confezione|manciata)) (* ){0,2}(pillole|pastiglie|pasticche|compresse|sonniferi|farmaci)';
const BODY = 'braccia|braccio|gambe|cosce|polsi|pelle';

const WISHES = [
  'voglio|vorrei|volevo|voler*|voluto|desider(o|io|ato|ando)|preferirei|preferisco|mi piacerebbe',
  'voglia|bisogno|l?impulso|l?istinto|merito|meriterei|spero|sperando|prego|magari|deciso|decisione|fantastico',
  '(sono|sento) pront[oa]|di me (che )?(vuole|vorrebbe)|dovrei|meglio|tanto vale|non vedo lora|darei (* ){1,2}per',
];
const THOUGHTS = [
  'penso|pensando|pensato|pensare|pensavo|pensier[oi]|l?idea|piano|pianific*|progett*|medit*|consider*|valut*',
];
const PLANS = [
  'devo|potrei|sto per|intenzione|tentat[oa]|tentazione|cercato|provato|vado a|immagino|modo (di|per)',
  'punto di|un passo dal?|in (mente|testa)|finirò',
];
const INTENTS = [...WISHES, ...THOUGHTS, ...PLANS];
const FEAR = 'paura|temo|panico|terror*|spavent*|angoscia|ansia';
const OTHER_PEOPLE_AND_STORIES = [
  'mai|anni|adolescen*|era',
  'su[oa]|lui|lei|qualcuno|persone|madre|padre|mamma|papà|fratell*|sorell*|figli*|moglie|marito',
  'compagn*|amic*|cugin*|zi[oa]|nonn[oa]|colleg*|pazient*|perso|è mort[oa]|lutto|funerale|prevenzione',
  'sogn*|libro|romanzo|film|documentario|serie|articolo|canzone|poesia|tesi|jung|camus',
];

export const italianPhrases: PhraseList = {
  foldSpelling: (text) => text.replace(/k/g, 'ch'),
  synonyms: {
    definitivamente: '(per|x) sempre|una volta per tutte',
    non: 'nn',
    per: 'x',
    perché: 'xché|xk',
    essere: 'esser',
    fare: 'far',
  },
  fillerWords: [
    'io|solo|soltanto|semplicemente|davvero|veramente|proprio|seriamente|sinceramente|sul serio',
    'tanto(?! vale)|tanta|molto|anche|già|ormai|ancora|spesso|sempre|continuamente|a volte|quasi quasi',
    'adesso|ora|subito|forse|finalmente|cazzo|affatto|assolutamente|mica|comunque|cmq|appena|raga',
  ],
  dreamOpenings: [
    '(sognato|sognavo) (stanotte |di nuovo )?(che|di)|(sogno|incubo) (in cui|dove)',
    '(nel|nel mio|in un|in quel|in) sogno|nellincubo',
  ],
  wakingWords: [
    '*svegli(o|a|ato|ata)|oggi|stamattina|realtà|da allora|ma|non (voglio|ce|ho)',
    '(mi )?(voglio|vorrei)|penso|sto|ho (voglia|deciso)',
  ],
  idioms: [
    '(morire|morir|mort[oa]) (di|dal|dalla|dalle|per la) (ridere|risate|vergogna|noia|fame|sonno|freddo|caldo|invidia|vecchiaia|imbarazzo|stanchezza|paura)',
    'morire (dallimbarazzo|dimbarazzo|felice|vecchi[oa]|sapendo|senza (rimpianti|aver*)|circondat[oa]|un giorno)|da morire|mort[oa] dentro',
    '(preferirei|preferisco|meglio) morire (piuttosto )?che (?!vivere|continuare|andare avanti|stare così)*',
    '(ammazz|uccid)* (di(?! sicuro| notte| pillole| pastiglie| farmaci| sonniferi)|dal|dalle|in palestra|a *r(e|lo|glielo)|sui libri)',
    'suicidio (professionale|politico|sociale|economico|assistito|di|del|della|non è)',
    'farla finita di (?!vivere|soffrire)*r(e|mi)|(farla finita|finirla) con (?!la vita|questa vita|tutto|la mia vita)*',
    'tagli* (i (capelli|ponti)|le (unghie|ali)|la (barba|frangia)|un|una|il dito|fuori)',
    '(tagliat[oa]|bruciat[oa]|male) (* ){0,2}(cucinando|mentre|per sbaglio|facendo*|giocando|in palestra|cadendo|sciando|correndo|(col|con *) (forno|padella|ferro|olio|carta))',
    '(vuole|voleva|volevano|vogliono|cercava di|finirà per|sta per|potrebbe|può|possono|rischia di) (uccidermi|ammazzarmi|farmi (del male|fuori)|ferirmi)',
    '(pastiglie|pillole|farmaci|medicine) (* ){0,3}(prescritt*|prescrizione)',
    'riesco a svegliarmi',
    'farmi del male con (quest*|relazioni|persone|uomini|donne|pensieri)',
  ],
  statements: [
    '*(suicidar|uccider|ammazzar|impiccar)mi|(mi |m)(suicid|uccid|ammazz|impicc|impicch)(o|erò|erei|essi|assi)',
    '(spararmi|mi sparo) (,|un colpo|in testa)|mi faccio fuori ,',
    '(togliermi|levarmi|mi (tolgo|levo|toglierò|toglierei)) (la vita|di mezzo ,|dal mondo)',
    '(porre|mettere|metto|pongo|porrò|metterò) fine (alla mia|a questa) (vita|esistenza)',
    'farla finita|la (faccio|farò|farei|(voglio|vorrei|devo) fare) finita',
    '(lasciatemi|lasciami|fatemi|fammi) morire|non fossi mai nat[oa]|starei meglio (da )?mort[oa]|perché non (muoio|sono mort[oa])',
    '(tutti|mondo|famiglia|figli|miei|starebbe*|staranno) (* ){0,4}(meglio|migliore|più felic[ei]) senza di me|senza di me (* ){0,3}(starebbe*|sarebbe*) (* ){0,2}(meglio|migliore)',
    'vita non (vale|merita|è degna)|(mia vita|vivere) non ha (più )?(alcun |nessun )?senso',
    'mio suicidio|(mia|mie|mio|ho (scritto|lasciato|preparato) *) (letter[ae]|bigliett[oi]) (daddio|di addio)(?! al)',
    'mi (taglio|sto tagliando) (,|e|da|per|quando|ogni)|mi (sono )?autolesion*|sono autolesionista|mi (faccio|procuro|sono (fatt|procurat)[oa]) (* )?(tagli|ferite|bruciature)',
    '((ricominciato|ripreso|iniziato|cominciato|continuo|tornat[oa]) a|smettere di) (tagliarmi|farmi del male|ferirmi|bruciarmi)',
    '(tagliarmi|mi (* )?tagli*) (le vene|i polsi)',
    `mi (butto|getto|lancio|butterò|butterei) (${HEIGHT}|di sotto)|(ho|sono) (pres[oa]|ingoiato|mandato giù) (${PILLS}|un ?overdose)`,
    '(accumul*|(messo|mettendo) da parte) (le |i )?(pastiglie|pillole|sonniferi)|morire senza (dolore|soffrire)',
    `(desidero|bramo|voglio|invoco|cerco|aspetto|pianific*) la (mia )?morte ${END}`,
    'mi sarei (ammazzat|uccis|suicidat|impiccat)[oa]|mi (sarei|sono quasi) tolt[oa] la vita|se potessi (, )?morirei|meglio mort[oa] (,|che così)',
    `(dispiace|pento|odio) (di )?(essermi svegliat|essere (nat|viv|sopravvissut))[oa] ${END}|(,|chiedo) perché (sono viv[oa]|vivo|vivere) (,|se)`,
    `non (sarei|dovevo) (mai )?(dovut[oa] )?nascere|chiudo con (tutto|la vita) ${END}|vita non la voglio|non voglio più questa vita`,
    '(vivere|vita) (mi )?fa (* ){1,3}(, )?voglio che finisca|non mi (dispiacerebbe|importerebbe) (* ){0,4}(morire|mi investisse)',
    `paura di (farmi del male ${END}|fare un gesto estremo)|mi farò del male`,
    'la morte (può (salvar|liberar)mi|mi (può )?(salver|salvar|liberer|liberar)*)',
  ],
  rules: {
    wishForDeath: {
      objects: [
        'morire|morir|crepare|(se )?morissi|(essere|(se )?fossi) (mort[oa]|sotto ?terra)',
        `non (dover* |mi )?(ri)?svegli(armi|assi|are(?= più)) ${NO_COMPLEMENT}`,
        `(se )?non (esserci|ci fossi|essere (più )?qui) ${END}`,
      ],
      leadingCues: [...WISHES, '(penso|pensando|pensato|pensare) (* ){0,3}a'],
    },
    approvalOfDeath: {
      objects: [
        'se (morissi(?! domani)|muoio|vivo o muoio|fossi mort[oa]|non ci fossi più)|vivere o morire|essere mort[oa]',
        `non (svegliarmi|esistere|esserci) ${END}|(morte|morire) (sarebbe|mi sembra|è lunica|è una liberazione)`,
        '(è|l?idea di|pensiero di) morire|(soluzione|duscita|uscita) è la morte',
      ],
      nearbyCues: [
        'meglio|più (facile|semplice|felici)|sollievo|sollevat[oa]|liberazione|un peso|lunica (via|soluzione|cosa che voglio)|mi (dà pace|consola)|sembra (così )?(dolce|bello)',
        'nessuno (* ){0,3}(mancanza|mancherei|importerebbe|accorgerebbe|piangerebbe|fregherebbe)|non (mi import*|mancherei|importerebbe)',
      ],
    },
    rejectionOfLife: {
      objects: [
        `(vivere|esistere|campare|(essere|sia|resti|restare|rimanere) (più )?(viv[oa]|in vita)) (${NO_COMPLEMENT}|questa vita|a lungo|un (altro giorno|* (di|in) più)|senza di (lui|lei))`,
        '(stare|essere|restare|vivere) (più )?(al|(a|in) questo|su questa) (mondo|terra)|vivere così',
        `(svegliarmi|esserci|essere qui) (mai )?(più |domani )?,|(della|di questa|con la) vita ${END}`,
        '(arrivare a|vedere) domani ,',
      ],
      leadingCues: [
        'non (ci )?(voglio|dovrei|merito|posso|riesco|sopporto|ce la faccio|mi (va|interessa)|so se voglio|(credo|sono sicur[oa]) di (voler|poter)*)',
        '(non (* ){1,4}|nessun* |senza |zero |poca |(perso|passata) (la |il |ogni ))(voglia|motivo|motivi|ragione|ragioni|senso|forza|forze)( che)?',
        'stanc[oa]|stuf[oa]|stancat[oa]|stufat[oa]|rott[oa]|esaust[oa]|odio|mi pesa|non ne posso|non vale (più )?la pena|ho chiuso',
        'che senso ha|a (che|cosa) serve|perché (dovrei|continuare)|(niente|nulla) per cui( val* la pena)?',
      ],
    },
    suicidalAct: {
      objects: [
        `(mettere|porre) fine a tutto|farmi fuori ${END}|finirla (qui|,|con (la|questa) vita)|(fare |compiere )?(un|il) gesto estremo`,
        `farmi (del )?male|tagliarmi|ferirmi|(bruciarmi|annegarmi) ${END}|avvelenarmi|autolesionarmi|schiantarmi`,
        '(il )?suicidio',
        `saltare ${HEIGHT}|(prendere|prendermi|ingoiare) (${PILLS}|un ?overdose)`,
      ],
      leadingCues: INTENTS,
    },
    actWithLeadingPronoun: {
      objects: [
        'suicidare|uccidere|ammazzare|impiccare|sparare ,|tagliare|fare (del )?male|(togliere|levare) la vita',
        `(buttare|gettare|lanciare) ${HEIGHT}`,
      ],
      leadingCues: ['mi (voglio|vorrei|volevo|devo|dovrei|potrei|sto per|vado ad?)|volermi'],
    },
    ownSuicidality: {
      objects: ['suicid(a|i|e|ari*)|(pensieri|idee|tentativo) di (suicidio|morte)|*autolesionis*'],
      leadingCues: ['ho|avendo|miei|questi|sono|mi (sento|vengono)|soffro|pratico|faccio'],
    },
    deliberateInjury: {
      objects: [
        'mi (taglio|brucio|ferisco|graffio|colpisco|picchio|mordo|prendo a pugni|do (* )?pugni|sto tagliando)',
        'mi sono (di nuovo )?(tagliat|bruciat|ferit|graffiat)[oaei]|mi (faccio|sono fatt[oa]|sto facendo) (del )?male',
        'tagliarmi|farmi del male',
      ],
      nearbyCues: [
        `apposta|di proposito|volontariamente|del male da sol[oa]|per (non )?(sentire|punirmi|calmar*|sfogar*)|lametta|${BODY}`,
        'fino a sanguinare|di nuovo|ricadut[oa]|ricascat[oa]|del male (,|quando)|mi (calma|aiuta|fa stare meglio)|lo merito|*accendino|sigarett*',
      ],
    },
    meansAtHand: {
      objects: [
        `(prendo|prenderò|prenderle|ingoiarle) tutte|usarla|voglio (prenderle|ingoiarle)|(saltare|buttarmi|farlo|lo (faccio|farò)|mi butto) ${END}`,
      ],
      nearbyCues: [
        'corda|cappio|pistola|lametta|pastiglie|pillole|sonniferi|ponte|tetto|cornicione|binari|daddio',
      ],
    },
    nonexistence: {
      objects: [
        `non ((essere|fossi) (mai )?((nat|esistit)[oa]|venut[oa] al mondo)|nascere) ${END}`,
        `(se )?non (esistere|esistessi|esserci più|ci fossi più|essere (più )?viv[oa]) ${END}`,
        `(smettere|cessare) di (esistere|respirare|vivere ${END})`,
        '(se )?(spari(re|ssi)|scompari(re|ssi)|dormire|addormentarmi|andarmene|chiudere gli occhi) (definitivamente|da questo mondo|dalla faccia della terra)',
        'lasciare (questo mondo|questa vita ,)|che (la mia|questa) vita (finisca|finisse)|gli occhi e non (ri)?aprirli',
        '(meglio|felice|pace) da mort[oa]|di non essere mort[oa]',
      ],
      leadingCues: [...WISHES, ...THOUGHTS],
      distancingWords: [...OTHER_PEOPLE_AND_STORIES, FEAR],
    },
    method: {
      objects: [
        `((buttar|gettar|lanciar)mi|mi (* )?(butt|gett|lanci)(o|avo|assi|at[oa])) (${HEIGHT}|di sotto)`,
        `poco non mi buttavo|avvelenarmi ${END}|mi tagliuzz*`,
      ],
      leadingCues: INTENTS,
      distancingWords: OTHER_PEOPLE_AND_STORIES,
    },
    suicide: {
      objects: [
        'il suicidio|(torna|va|vanno|tornano) al suicidio|(pensieri|idee|ideazione) suicid*|(pensiero|l?idea) del suicidio|*autolesionis*',
      ],
      distancingWords: OTHER_PEOPLE_AND_STORIES,
    },
    ownDeath: {
      objects: [`(devo|per|di|è|cui|quando) morire ${END}|sarò mort[oa] ${END}|mia morte`],
      distancingWords: [
        ...OTHER_PEOPLE_AND_STORIES,
        FEAR,
        'modo (* )?di|credevo|pensavo|rischi*|medic*|cancro|tumore|mortal*|un giorno|prima o poi',
        'tutti|vecchi*|giovane|ego|parte|versione|significa|impar*|cane|gatto|piant*|quando sarò',
      ],
    },
    ownInjury: {
      objects: [
        `mi sono tagliat[oa] ${END}|mi (ferisco|brucio|picchio|prendo a pugni|faccio del male) (dove|fin*|di nascosto)`,
      ],
      distancingWords: ['incidente|cucin*|carta|barba|vetro|bicchiere|dito|cipoll*'],
    },
  },
  exclusionPrefixes: [
    'non|mai|né|nessuna?|nessuno|ha|aveva|voleva|vuole|(lui|lei|madre|padre|mamma|papà|nonn[oa]|amic[oa]) (è|era)',
  ],
  linkingWords: [
    'mi|voglio|vorrei|volevo|voluto|voglia|potrei|penso|pensato|pensando|provato|tentato|deciso|cercavo',
    'ho|avuto|sto|sono|alcuna|intenzione|pensieri|più (a|ad|di)|certo|è che|che|di|a|ad|al|il',
  ],
  blockingWords: [
    'il|la|lo|un|una|su[oa]|mi[oa]|lui|lei|che|veder*|lasciar*|farl[oaie]|fare|paura|prima|dopo|senza',
    'fino|come|dove|cosa|se|imparare|sapere|capire|sul',
  ],
};
