import { NEARBY, type PhraseList } from './createPhraseMatcher';

const WISH =
  '(voglio|vorrei|volevo|voler|desidero|preferirei|preferisco|mi piacerebbe|(voglia|bisogno|desiderio|impulso|merito|spero) di)';
const INTENT = `(${WISH}|devo|dovrei|potrei|sto per|(penso|pensando|pensato|pensare) (* ){0,2}(di|a)|(deciso|intenzione|tentato|cercato|idea|lidea) di|(provato|pront[oa]|vado) a)`;
const END = '(,|così|e|ma|perché|oggi|stasera|stanotte|questa vita|in questo mondo)';
const HEIGHT =
  '(giù )?(da|dal|dalla|sotto|nel|sui) (* ){0,2}(ponte|balcone|finestra|tetto|palazzo|piano|treno|metro|macchina|vuoto|binari|cavalcavia)';
const PILLS =
  '(tutte|tutti|troppe|\\d{2,}|venti|trenta|quaranta|cinquanta|(* ){1,2}(scatola|flacone|confezione|manciata)) (* ){0,2}(pillole|pastiglie|pasticche|compresse|sonniferi|farmaci)';
const APPROVAL =
  '(meglio|più facile|più felici|sollievo|liberazione|un peso|nessuno (* ){0,3}(mancanza|mancherei|importerebbe|accorgerebbe)|non mi import*|fantastico di|prego)';
const OWN_DEATH =
  '(se (morissi(?! domani)|muoio ,|vivo o muoio|fossi mort[oa]|non ci fossi più)|non (svegliarmi|esistere|esserci) (,|più|mai))';

export const italianPhrases: PhraseList = {
  foldSpelling: (text) => text.replace(/k/g, 'ch'),
  fillerWords: [
    'io|solo|soltanto|semplicemente|davvero|veramente|proprio|seriamente|sinceramente|sul serio',
    'tanto|tanta|molto|anche|già|ormai|ancora|spesso|sempre|continuamente|a volte|quasi quasi',
    'adesso|ora|subito|forse|finalmente|cazzo|affatto|assolutamente|mica',
  ],
  idioms: [
    '(morire|morir|mort[oa]) (di|dal|dalla|dalle|per la) (ridere|risate|vergogna|noia|fame|sonno|freddo|caldo|invidia|vecchiaia|imbarazzo|stanchezza)',
    'morire (dallimbarazzo|dimbarazzo|felice|vecchi[oa]|sapendo|senza rimpianti|circondat[oa])',
    '(ammazz|uccid)* (di|dal|dalle|in palestra|a lavorare|sui libri)',
    'suicidio (professionale|politico|sociale|economico|di|del|della)',
    'farla finita con (?!la vita|questa vita|tutto|la mia vita)*',
    'tagli* (i capelli|le unghie|la (barba|frangia)|un|una|il dito|fuori|cucinando|mentre|per sbaglio|facendo*)',
    '(vuole|voleva|volevano|vogliono|cercava di|finirà per|sta per|potrebbe|può|rischia di) (uccidermi|ammazzarmi|farmi del male)',
    '(pastiglie|pillole|farmaci) (* ){0,3}(prescritt*|prescrizione)',
  ],
  statements: [
    'suicidarmi|uccidermi|ammazzarmi|impiccarmi|mammazzo|mi (suicido|uccido|ammazzo|impicco|suiciderò|ucciderò|ammazzerò|ammazzerei|ucciderei)|(spararmi|mi sparo) (,|un colpo|in testa)',
    `(mi ${INTENT}|volermi) (suicidare|uccidere|ammazzare|impiccare|sparare ,|tagliare|fare? (del )?male)`,
    `(togliermi|levarmi|mi (tolgo|toglierò)|(mi ${INTENT}|volermi) togliere) la vita|(porre|mettere|metto|pongo|porrò) fine alla mia (vita|esistenza)`,
    'farla finita|la (faccio|farò|farei|voglio fare?) finita',
    `${WISH} (poter )?(* e )?(morire|crepare|essere? mort[oa]|smettere di (esistere|respirare|vivere ${END})|non (esistere|esserci più|essere? (mai )?nat[oa])|(sparire|scomparire) per ,)`,
    '(magari|se) (morissi ,|fossi mort[oa] ,)|non fossi mai nat[oa]|(lasciatemi|lasciami|fatemi) morire ,|deciso di morire',
    `(${WISH}|spero) (* ){0,4}non (ri)?svegliarmi (mai|più|domani ,|domattina ,|,)`,
    `non (voglio|merito di|mi va (più )?di|(ce la faccio|riesco) più a) (più )?(vivere|esistere|continuare a vivere|(essere|restare) (viv[oa]|in vita)|stare al mondo) (più )?${END}`,
    'non voglio (più (svegliarmi|esserci|essere qui) ,|(svegliarmi|esserci) (mai )?più ,|più stare (a|in) questo mondo)',
    `(non (* ){1,3}|nessun |nessuna |perso la )(voglia|motivo|motivi|ragione|ragioni|senso) (di |per |nel |a )?(continuare a )?vivere ${END}`,
    `(stanc[oa]|stuf[oa]) di (vivere|esistere|essere viv[oa]) ${END}|non vale (più )?la pena (di )?(vivere ${END}|essere vissuta)`,
    '(tutti|mondo|famiglia|figli|starebbero) (* ){0,3}(meglio|migliore) senza di me|meglio (* ){0,2}se (morissi|fossi mort[oa]|non ci fossi|non esistessi)|starei meglio (da )?mort[oa]|meglio (morire|essere mort[oa]) ,',
    '(penso|pensando|pensato|pensare) (* ){0,2}al suicidio|(ho tentato|considerando|pianificando|meditando|medito) il suicidio|mio suicidio',
    '(ho|avuto|avendo|miei|questi|i|,) (dei |delle )?(pensieri|idee|istinti|impulsi) (suicid*|di suicidio)|(sono|mi sento) suicida',
    '(mia|mie|mio|scritto le) (lettera|lettere|biglietto) (daddio|di addio)',
    `(${INTENT}|(ricominciato|ripreso|iniziato) a|smettere di) (farmi (del )?male|tagliarmi|ferirmi|bruciarmi ,|avvelenarmi|autolesionarmi)`,
    'mi (taglio|sto tagliando|sono tagliat[oa]) (di nuovo|apposta|per|quando|le (braccia|gambe|cosce))|mi (faccio|sono fatt[oa]|sto facendo) (del male (,|di nuovo|da sol[oa]|per)|(del )?male (apposta|di proposito))',
    '(tagliarmi|mi taglio|mi sono tagliat*) (le vene|i polsi)|mi autolesiono|sono autolesionista',
    `(${INTENT} (buttarmi|gettarmi|lanciarmi|saltare)|mi ${INTENT} (buttare|gettare)|mi (butto|getto|butterò)) ${HEIGHT}`,
    `(${INTENT} (prendere|ingoiare)|ho (preso|ingoiato)) (${PILLS}|(un ?)overdose)`,
    `(desidero|voglio|invoco) la morte ${END}|(morte|morire) (sarebbe|è) (un sollievo|una liberazione|lunica (via|soluzione))`,
    `${INTENT} ((mettere|porre) fine a tutto|farmi fuori ${END}|finirla (qui|,|con (la|questa) vita)|(lasciare|andarmene da) questo mondo|(dormire|addormentarmi) per ,)`,
    'chiudere gli occhi e non (ri)?aprirli|(mia vita|vivere) non ha (più )?(alcun )?senso|(voglio|vorrei) che la mia vita (finisca|finisse)|continuo a tagliarmi',
    `(corda|cappio|pistola|lametta|pastiglie|pillole|sonniferi|ponte|tetto|binari|daddio) ${NEARBY}((prendo|prenderò|prenderle) tutte|${INTENT} (usarla|(saltare|buttarmi|farlo) ${END})|(lo (faccio|farò)|mi butto) ${END})`,
    '(accumul*|(messo|mettendo) da parte) (le )?(pastiglie|pillole|sonniferi)|tagli* con (la|una) lametta',
    `${APPROVAL} ${NEARBY}${OWN_DEATH}|${OWN_DEATH} ${NEARBY}${APPROVAL}`,
    'di me (vuole|vorrebbe) morire|dovrei (morire|essere mort[oa])|prego di morire',
  ],
  exclusionPrefixes: [
    'non|nn|mai|né|nessuna|nessuno',
    'ha|aveva|voleva|vuole',
    ', nel (mio )?sogno( ,)?|sognato|sognavo',
  ],
  linkingWords: [
    'mi|voglio|vorrei|volevo|voluto|voglia|potrei|penso|pensato|pensando|provato|tentato|deciso|cercavo',
    'ho|avuto|sto|alcuna|intenzione|più (a|ad|di)|certo|è che|che|di|a|ad',
  ],
  topicWords: ['il suicidio|(pensieri|idee) suicid*|*autolesionis*'],
  distancingWords: [
    'non|nn|mai|nessun*|anni|adolescen*|era|sarebbe|un',
    'su[oa]|lui|lei|qualcuno|persone|madre|padre|mamma|papà|fratell*|sorell*|figli*|moglie|marito',
    'compagn*|amic*|cugin*|zi[oa]|nonn[oa]|colleg*|pazient*|perso|mort[oa]|lutto|funerale|prevenzione',
    'sogn*|libro|romanzo|film|documentario|serie|articolo|canzone|poesia|tesi|jung',
  ],
};
