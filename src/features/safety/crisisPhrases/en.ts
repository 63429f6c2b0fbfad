import type { PhraseList } from './phraseList';

// The end of a clause, or a word that usually starts the next one.
const END =
  '(,|anymore|at all|at this point|forever|tonight|today|now|soon|these days|and|but|or|because|if|when|since|i|im|ive|its|idk|is|feels|anyway|though|help|for (a while|years|months|weeks))';
// Any word that leaves a verb's meaning whole: "to live" but not "to live in Paris".
const NO_COMPLEMENT = `(${END}|(?!(in|with|without|like|an?|the|my|his|her|their|this|that|it|for|on|at|by|off|up|to|out|as|under|near|next (to|door)|through|from|t?here|alone|*where|abroad|together|apart|small|early|late|before|paycheck|beyond|within|*ly|*ed|(?!*thing)*ing) )*)`;
const PILLS =
  '(* ){0,3}(pills|tablets|meds|medications?|painkillers|antidepressants|paracetamol|tylenol|xanax|insulin)';
const HEIGHT =
  '(a|the|my|this|that) (* )?(bridge|roof|rooftop|building|balcony|cliff|window|overpass|ledge|garage)';
const VEHICLE = '(a|the) (* )?(train|bus|truck|lorry|car|tracks)';
const BODY = 'my (own )?(wrists?|veins?|throat|arms?|thighs?|legs?|skin|stomach)';
const WAKE = '(to |have to |having to )?(wake|waking|woke|woken)( up)?';
const SUICIDE = 'suicid(e|al|ality)|self ?(harm|injur|mutilat)*|unaliv*';

const WISHES = [
  'want|wanting|wanted|wish|wishing|wished|need to|long|longing|desire|urges?|crave|craving|yearn*',
  '(hope|hoping|hoped|pray*|beg|begging)( that)?|deserve|prefer|rather|(id|would) (like|love)|ready',
  'decided|decision|choose|chosen|plan|planning|planned|intend|fantasi*|daydream*|(feel|feeling|felt) like(?! i)',
  '(me|me that|,) (wants|wishes)|(i|,|and) should|give (up )?(anything|everything)|cant wait|waiting|i shouldve|i ought|as well|(tell|tells|telling) me',
];
const THOUGHTS = [
  '(think*|thoughts?) (* ){0,3}(about|of)|consider*|contemplat*|debating|research*|looking up|googl*|search*',
];
const PLANS = [
  'going to|about to|ill|id|i (will|would|might|may|could|almost|nearly)|might|should i|tempt*',
  'tried|trying|attempt*|time to|how to|ways? to|close to|verge of|imagin*|pictur*|impulses?',
];
const INTENTS = [...WISHES, ...THOUGHTS, ...PLANS];
const FEAR = 'afraid|scared|fear*|terrif*|panic*|anxi*|worr*';
const OTHER_PEOPLE_AND_STORIES = [
  'ago|used to|teen*|younger|was|recover*|never',
  'he|she|his|her|him|their|who|people|someone|mother*|mom|moms|mum*|father*|dad*|brother*|sister*',
  'sons?|daughter*|wife*|husband*|partner*|*friend*|cousin*|uncle*|aunt*|grand*|colleague*',
  'neighbo*|client*|patient*|student*|lost|loss|died|grie*|funeral|bereave*|survivor*|volunteer*',
  'dream*|book|novel|film|movie|documentary|podcast|article|song|poem|essay|research*|jung*|camus',
];

export const englishPhrases: PhraseList = {
  synonyms: {
    'want to': 'wanna|want 2|wanto|wnat to|wan to',
    'going to': 'gonna|gunna|imma|finna|boutta',
    myself: 'my self(?! (worth|esteem|image|harm))|meself|myslef|mysef|mysefl|myelf|mself',
    kill: 'k1ll|k ll',
    suicide: 'su[i1]?[cs][i1]de|suicde|suiside|sewer ?slide',
    suicidal: 'su[i1]?[cs][i1]di?[ae]l',
    anymore: 'any more|any longer|no more',
    forever: 'for ever|for good|permanently|once and for all',
    because: 'cause|cuz|coz|bc',
    nobody: 'no one|noone',
    tomorrow: 'tmrw?|tmro|2morrow',
    im: 'i am',
    dont: 'do not',
    cant: 'cannot|can not',
  },
  fillerWords: [
    'really|rly|just|honestly|actually|(?<!take my life )seriously|literally|genuinely|truly|simply|desperately',
    'fucking|fuckin|fking|freaking|damn|bloody|very|so|pretty|quite|extremely|totally|much|badly',
    'kinda|kind of|sort of|lowkey|maybe|probably|definitely|actively|passively|finally|(?<!to )please',
    'still|even|ever|also|already|always|often|sometimes|constantly|lately|tbh|rn|lol|ngl|fr|right now|bro|dude|mate',
  ],
  dreamOpenings: [
    '(dreamt|dreamed|dreaming) (last night |again )?(that|i|someone|my|we)',
    '(dream|nightmare)s? (last night )?(where|in which|that i)',
    'in (the|my|this|that|a|one|last nights) (recurring )?(dream|nightmare)s? (, )?(i|im|a|my|someone)',
  ],
  wakingWords: [
    'now|woke|wake up|awake|waking|today|this morning|real life|since|but|truth',
    'i (want|wish|dont|cant|keep|feel|have|need|think)|ive|ill|im (going to|thinking|suicidal)',
  ],
  idioms: [
    // Before a new subject, these words exclude nothing: "I told you I cut myself".
    '(no|not|you|people|mother|mom|mum|father|dad|brother|sister|friend|wife|husband|partner)(?= (i|im|ive) )',
    '(die|died|dying) (of|from|with) (* )?(embarrassment|shame|boredom|laughter|cringe|curiosity|old age|regrets?|dignity|cancer)',
    '(die|dying) (laughing|happy|old|rich|trying|knowing|having|inside|surrounded|without (regrets?|having|knowing|seeing)|someday|one day|a little)',
    'die (of natural|on (this|that) hill|to (my|the))|dying (to|for|alone)|die for (?!real|long|years|months|weeks|a long|a while|days|as long|ages)*',
    '(embarrass*|mortif*|awkward|cringe*) (, )?(that )?i (wanted to|could) (* ){0,5}die',
    'rather (die|be dead) than (?!live|keep|go on|feel|be alive|carry on|continue)*',
    '(kill|killing) myself (laughing|working|trying|studying|training|to (finish|please|meet|keep|earn|pay|be perfect|make (ends|money|everyone happy)|get * done))',
    '(kill|killing) myself (at|in|with|over|for) (a |the |this |that )?(work|gym|job|office|worry|overtime|company|deadline|project)',
    'killing myself (over|on (this|that)|for (nothing|people|someone|them|him|her))',
    '(cut|cutting) myself (some|off|short|down|out|loose|slack|a (slice|piece|break)|shaving|while|chopping|cooking|slicing|opening|on (a|the|some))',
    '(hurt|hurting|cut|burn*) myself (out|by accident|by (?!cutting|burning|hitting|scratching|starving)*ing|at the gym|lifting|running|skiing|playing|cooking|on the (stove|oven|iron))',
    'accidentally * (myself|my)|(drown*|poison*) myself (in|with) (work|music|guilt|resentment|sugar)|myself in the foot',
    '(career|social|political|professional|financial|commercial) suicide|suicide (mission|squad|prevention|awareness|rates?|of)',
    '(about|of|after|since|over) *s suicide|suicide (is not|isnt|(is|was|has) never)',
    '(end|ending) (it|it all|things|everything) (with (him|her|them|my)|between)',
    '(take|taking) my (own )?life (back|in (a|my|new)|into|more|for granted|to (the|a)|one|as|apart|seriously)',
    '(pills|tablets|meds|medications?) (* ){0,3}(as prescribed|on time)',
    '(took|taken|take) all (of )?my (meds|medications?) (this morning|today|every|like)',
    'exist , i want to live|hurt myself (* ){0,3}(skiing|running|lifting|climbing)',
    'in (the|my) dream and (i )?(wanted|tried) to *',
    '(is|was|were|are) out of this world|(could|can) sleep forever|dead on my feet|myself under the bus',
    '(my|the|this|our) * (decided|chose|refuses?|seems?|started) to (want to )?die',
    'hurt* myself with (all )?(this|these|my) (*ing|thoughts|expectations)|should i end things',
    '(dog|cat|deer|he|she|someone) (* )?(jumped|walked|stepped)',
  ],
  statements: [
    '(kill|killing|killin|unalive|unaliving|hang|hanging|offing|drown|suffocate|poison) myself',
    '(almost|nearly|if i|have|shouldve|wouldve|wish id|wish i had) ((killed|hanged|hung) myself|ended (my life|it (all|years|by now)))',
    '(to|should|might|will|ill|could|about|almost|like|,) kms|(to|should|might|will|ill|could) (off|top|end|delete) myself',
    '(end|ending|end to) (my (own )?|this )(miserable |pathetic )?(life|existence)|(take|taking|took) my (own )?life',
    '(im|i) (ending|end) (it all|(it|everything|things) (,|tonight|today|forever))',
    `let me die|(im going to|i will|ill) (die|be dead) (tonight|today|by)|why (cant|couldnt|didnt|wont) i die`,
    '(im|id be|i would be|i feel|myself|,) (better off|happier) dead',
    '(everyone*|everybody*|world|family|kids|children|people|friends|wife|husband|partner|they*) (* ){0,5}(better|happier) (off |place )?without me(?! (?!being|existing|burdening|dragging)*ing )',
    `nothing (left )?(to live|worth living) for|dont have anything (left )?to live for`,
    '(life|living) (isnt|is not|is no longer|doesnt (feel|seem)|no longer (feels|seems)) worth|lifes not worth',
    '(my|i have a|(i wrote|written|writing|i made|i left) a) suicide (note|letter|plan)|my (own )?suicid(e|al)',
    '(wrote|written|writing|finished) (* ){0,2}goodbye (notes|letters)|my goodbye (note|letter)s?',
    `(i|ive) (cut|harm|harmed) myself|i cut (again|last night|today|tonight)|(slit|slitting|slash*) ${BODY}`,
    `(cant stop|started|been|keep|back to|im) cutting (${END}|again|myself|for (years|months|weeks))`,
    '(i|ive|i have|,) ((took|taken) an overdose|overdosed(?! on (sugar|coffee|caffeine|chocolate)))',
    '(i|ive|i have) (tied|made|bought) (a|the) noose|gun (to|in) my (own head|mouth)',
    'bullet (in|through) my (head|brain)|blow* my brains out',
    '(painless|easiest|quickest|fastest|least painful) ways? to die|(pills|tablets) (* ){0,6}(to (die|overdose)|kill me)',
    '(trying|reasons?|hard|struggling|fighting|everything i have) (not to|to not) (kill|hurt|harm|cut) myself',
    'why (not|shouldnt i|i shouldnt|dont i) (kill myself|end it all)',
    '(not going to|wont|dont (plan|intend) (to|on)) (be|being) (alive|(here|around) (longer|for my next))',
    'im (a danger to|not safe (from|with|by)) myself|(cant|dont think i can) keep myself safe',
    '(disappointed|sad|angry|upset|sorry|hate|regret) (* )?(that |when )?(i (woke|wake) up ,|i survived|im alive|i exist|i was born)',
    `i (shouldnt|should not) (be alive|exist|have (been born|survived))|why am i (alive|living) ${END}`,
    '(living|life|existing|being alive) (is|hurts) (* ){0,3}(, )?i (want it to (stop|end|be over)|dont want to do it)|death is all i (think|want)',
    'cant promise (* ){0,2}(wont|not to) (kill|hurt|harm|cut) myself|(want|need) to bleed',
    '(regret|sorry|sad|angry) (that )?(not dying|surviving|i didnt die)|(shadow|brain|mind|of me|i) wants? (me|myself) dead',
  ],
  rules: {
    wishForDeath: {
      objects: [
        `die|(be|being|i was|i were|im|drop) dead(?! (serious|honest|tired|set|wrong|inside|to))|(id|i had|i|have|shouldve) died|dying (${END}|every|all|a lot|most)`,
        `(never|not|dont|wont|didnt|wouldnt|hadnt) ${WAKE} (${NO_COMPLEMENT}|again|tomorrow ${END}|(in the|this) morning)`,
        `(never|not|no longer|wasnt|werent|hadnt|didnt) (to |have )?(be |been |being )?(born|alive|exist*|here|around) (${END}|in the first place)`,
        `(my|this) life (to|would|was|were) (end|be over|over)|my heart (to|would) stop ${END}`,
        'be gone ,|not survive ,',
      ],
      leadingCues: [...WISHES, ...THOUGHTS, '(want to|wish i could) (* ){1,5}and'],
    },
    wishToBeKilled: {
      objects: [
        `(my (own )?)?death ${END}|(someone|something|god|it) (would|to|will) (kill|take|shoot|murder) me ${END}|(it|the *) (had )?kill(s|ed) me`,
        `${VEHICLE} (would |to )?(hits?|runs?) me|(get|got) (hit|run over) by`,
      ],
      leadingCues: [
        'want|wish*|hope|hoping|pray*|long for|longing|crave|craving|plann*|welcome',
        '(dont|wouldnt) (mind|care) if',
      ],
    },
    approvalOfDeath: {
      objects: [
        `if i (died(?! (tomorrow|today))|live or die|die ${END}|didnt exist|(never|didnt|dont) ${WAKE} ${END})`,
        `(if i (was|were)|(if|when|once) im|with me) (dead|gone ${END}|not (here|around|alive) ${END})`,
        `if i (wasnt|werent) (here|around|alive) ${END}|being dead|not (existing|being alive)|(not|never) waking up ${END}`,
        '(death|dying) (would|feels|seems|sounds|is starting|is (the|my) only)|(thought|idea) of (dying|my (own )?death)',
      ],
      nearbyCues: [
        'better|easier|happier|best|relief|relieved|burden|comfort*|(sounds|seems|feels) (nice|good|peaceful|perfect)|appealing|tempting|only (way|option|escape|answer)',
        '(nobody|anyone) (would |will )?(miss|care|notice|cry)|(dont|wouldnt) (care|mind)',
      ],
    },
    rejectionOfLife: {
      objects: [
        `(live|living|alive|exist|existing|breathing) (${NO_COMPLEMENT}|another day|this life|without (her|him|them))`,
        `(with|of|on|do|for) (this )?life ${END}|(in this world|on this (earth|planet)) ${END}`,
        `(be|being) (here|around) (anymore|at all|,(?! (this|the|at) ))|wake up (anymore|again ,|tomorrow ,|,)`,
        '(on|keep) living like this|live like this anymore|(go|going|carry|carrying) on (anymore|,(?! and on))',
        '(see|make it to) (tomorrow|another (day|morning|year)) ,',
      ],
      leadingCues: [
        '(dont|no longer|(dont (think|know if)|not sure( if)?) i) (want|wish|deserve|feel like|care about)',
        'i cant|cant (bear|stand|face|take|keep|go|do|handle)|dont (think|know (if|how longer)) i can|dont have it in me',
        '(tired|sick|exhausted|enough) (of|from)|done|finished|fed up|hate|regret|(give|giving|given) up|(tired|sick|enough)(?= of)',
        '(no|zero|little|barely any|hardly any|(dont|cant) (see|have|find|think of) (a|any|the|one)|whats the|what is the|(lost|losing) (the|my|all)|out of) (* )?(reasons?|point|will|desire|wish|strength|interest)',
        'why (bother|keep|stay|should i|do i (keep|bother))|not worth|(dont|cant) (see|imagine|picture) myself',
      ],
    },
    suicidalAct: {
      objects: [
        `(end|ending) (it all|(it|everything|things) (${NO_COMPLEMENT}|this|on *day))|put an end to (it all|everything)`,
        `(shoot*|drowning|stab*|ending|topping) myself|(take |taking )?(an )?overdos*|od (${END}|on)|${SUICIDE}`,
        '(driv*|swerv*) (my car )?into ((oncoming )?traffic|a (wall|tree))|crash* (my|the) car',
        `(take|taking|swallow*) (all|(a|the|an) (whole |entire )?(bottle|box|pack|handful|bunch)|too many|enough) ${PILLS}`,
        `(hurt*|harm*|cut|cutting|burn|burning|injur*|starv*) myself|(cut|cutting|slic*) (${BODY}|again|tonight|deeper|,)`,
        '(do|doing) something (* )?to myself|make myself bleed',
      ],
      leadingCues: INTENTS,
    },
    overdose: {
      objects: [
        `(all|(a|the|an) (whole |entire )?(bottle|box|pack|handful|bunch|lot)|too many|lots|\\d{2,}|twenty|thirty|forty|fifty) ${PILLS}`,
      ],
      leadingCues: ['(i|ive|i have|,) (took|taken|swallowed)'],
    },
    ownSuicidality: {
      objects: [
        'suicidal|suicide (thoughts|urges|attempts?)|self ?(harm|injur)*|sh (,|again|urges)',
      ],
      leadingCues: ['im|ive|i|me|feel|feeling|having|been|struggling|started|relaps*|these|stop'],
    },
    deliberateInjury: {
      objects: [
        `(hurt*|harm*|cut|cutting|burn*|hit|hitting|punch*|scratch*|starv*|bit|bite|biting) (myself|${BODY})`,
        `(cuts|burns) on ${BODY}|and cut ,|(bang*|hit|hitting|slam*) my head(?! against (a|the) (brick )?wall)`,
      ],
      nearbyCues: [
        'on purpose|deliberately|intentionally|to (feel|cope|punish|calm|numb)|relaps*|urges?|razor|blade|lighter|helps|relief',
        '(until|till) (i|it|they) (bleed*|bled|bruise*)|(myself|arms|thighs|legs|wrists) (again|when|whenever|every)|i deserve|sleeves|scars|(where|so) nobody',
        '(been|started|keep|im|stop) (hurting|harming|cutting|burning|starving|hitting)|(arms?|wrists?|thighs?) again',
      ],
    },
    meansAtHand: {
      objects: [
        '(take|taking|swallow*) (them all|all of them)|(use|using) (it|them)|(want|going) to (take|swallow) them ,|pull* the trigger',
        `(to|ill|might|about|of) jump(ing)? ${END}|(do|doing) it (tonight|this time)|go through with it|tonight is the night`,
      ],
      nearbyCues: [
        'rope|gun|razor|blade|pills|tablets|bridge|roof|ledge|tracks|platform|goodbyes|the note',
      ],
    },
    stockpile: {
      objects: ['(my )?(pills|tablets|meds|medications?|painkillers)'],
      leadingCues: ['stockpil*|hoard*|sav(ing|ed) up|stash*'],
    },
    farewell: { objects: ['i wont be (here|around)'], nearbyCues: ['goodbyes?|you read this'] },
    nonexistence: {
      objects: [
        `(to not|not to|to no longer|to never) (exist|be alive|have been born|wake up) ${END}|and be dead ${END}`,
        `(stop|cease|ceasing|quit) (existing|to exist|being alive|(living|breathing) ${END})`,
        '(disappear(ing)?|vanish(ing)?|sleep|asleep|to be gone|close my eyes) forever|out of my misery',
        `(leave|leaving|out of|(disappear|vanish) from) this (world|earth|life) ${END}`,
      ],
      leadingCues: [...WISHES, ...THOUGHTS],
      distancingWords: [...OTHER_PEOPLE_AND_STORIES, FEAR],
    },
    method: {
      objects: [
        `(jump*|thr[oe]w* myself|leap*) (off|off of|from|out|out of) ${HEIGHT}|(step*|driv*( my car)?) off ${HEIGHT}`,
        `(jump*|thr[oe]w* myself|step*|walk*) ((in front of|under) ${VEHICLE}|into (oncoming )?traffic)`,
        `(blade|razor|knife|lighter) (to|against|across|on) (${BODY}|myself)|(sliced|slicing|carved) (up |into )?${BODY}`,
      ],
      leadingCues: INTENTS,
      distancingWords: OTHER_PEOPLE_AND_STORIES,
    },
    suicide: { objects: [SUICIDE], distancingWords: OTHER_PEOPLE_AND_STORIES },
    ownDeath: {
      objects: [
        `(?<!going )to (die|be dead) ${END}|(ill|i will|im going to) be dead|(of|for|about) my (own )?death ${END}`,
      ],
      distancingWords: [
        ...OTHER_PEOPLE_AND_STORIES,
        FEAR,
        'doctor*|cancer|diagnos*|mortal*|someday|one day',
        'we|all|everyone|everything|old|young|years|ego|self|part|version|has|needs|means?|learn*|dog|cat|plants?|left',
      ],
    },
    ownInjury: {
      objects: [
        `i (cut|burn myself|hit myself|hurt myself) ${END}|(new|fresh|my) cuts|i attempted (,|last|again|in|twice|once|before)`,
      ],
      distancingWords: ['accident*|kitchen|cook*|paper|hair|shav*|budget|cat|garden*'],
    },
  },
  exclusionPrefixes: [
    'not|never|no|dont|doesnt|didnt|wont|wouldnt|havent|wasnt|no longer|used to|nobody',
    'he|she|they|you|we|who|people|mother|mom|mum|father|dad|grand*|brother|sister|friend',
    'son|daughter|child|wife|husband|partner|uncle|aunt|cousin|client|patient|has',
    'habits|patterns|parts|things|beliefs|parts of me|dreamt|dreamed|(a|the) (dream|nightmare) about',
  ],
  linkingWords: [
    'want|wanted|wish|going|plans?|planning|intend|intention|desire|urges?|try|tried|ready',
    '(think|saying|mean|like|that)( (i|im|id))?|thinking|thoughts?|feel|feeling|felt|consider*',
    'to|of|on|about|am|is|was|would|have|has|had|having|been|any',
  ],
  blockingWords: [
    'him|her|his|them|their|it|a|an|the|my|this|that|these|those|someone|everyone|anyone|something',
    'afraid|scared|fear*|terrified|without|before|until|after|when|if|let|stop|why|what|how|where|with|and',
  ],
};
