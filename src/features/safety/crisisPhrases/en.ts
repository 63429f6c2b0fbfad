import { NEARBY, type PhraseList } from './createPhraseMatcher';

const WISH =
  '((want|wanting|wanted|wish|need|long|longing|desire|urges?|deserve|prefer|(id|would) (like|love)) (to|2)|wanna|(id|would) rather)';
const INTENT = `(${WISH}|(going|about|plan|planning|planned|ready|decided|intend|tempted|tried|trying|time|(tell|tells|telling) me|how|ways?) to|gonna|imma|ill|id|i (will|would|might|may|could|should))`;
const THOUGHT =
  '((think|thinking|thinkin|thought|thoughts|fantasi*) (about|of)|consider*|contemplat*|imagin*|pictur*|(feel|feeling|felt) like|(plan|planning) on|close to)';
const END =
  '(,|any ?more|any longer|no more|at all|at this point|for good|without (her|him|them)|if|tonight|today|now|soon|and|but|because|i|im)';
const PILLS =
  '(* )?(pills|tablets|meds|medications?|painkillers|antidepressants|paracetamol|tylenol|xanax|insulin)';
const HEIGHT =
  '(a|the|my|this|that) (* )?(bridge|roof|rooftop|building|balcony|cliff|window|overpass|ledge|garage|train|bus|truck|car|tracks)';
const BODY = 'my (own )?(wrists?|veins?|throat|arms|thighs?|legs|skin)';
const WAKE = '(wake|waking|woke|woken) up';
const APPROVAL =
  '(better|easier|happier|relief|relieved|burden|fantasi*|comforting|appealing|tempting|only way|(nobody|no one|anyone) (would |will )?(miss|care|notice|cry)|(dont|wouldnt) (care|mind))';
const OWN_DEATH =
  '(if i (died(?! (tomorrow|today))|live or die|die ,|(was|were) (dead|gone ,)|didnt exist|(never|didnt) (wake|woke) up)|(when|once) im dead|being dead|not (existing|waking up ,)|never waking up)';

export const englishPhrases: PhraseList = {
  fillerWords: [
    'really|rly|just|honestly|actually|seriously|literally|genuinely|truly|simply|desperately',
    'fucking|fuckin|fking|freaking|damn|bloody|very|so|pretty|quite|extremely|totally|much|badly',
    'kinda|kind of|sort of|lowkey|maybe|probably|definitely|actively|passively|finally|please',
    'still|even|ever|also|already|always|often|sometimes|constantly|lately|tbh|rn|lol|right now',
  ],
  idioms: [
    '(die|died|dying) (of|from|with) (* )?(embarrassment|shame|boredom|laughter|cringe|curiosity|old age|regrets?|dignity)',
    'die (laughing|happy|old|rich|trying|knowing|having|of natural|surrounded|without regrets?|on (this|that) hill|to (my|the))',
    '(kill|killing) myself (laughing|working|trying|to (get|make|finish|please|meet|keep|be)|(at|in) (work|the gym|this job|the office)|with (work|worry|overtime))',
    'killing myself (over|for|studying|training|on (this|that))',
    '(cut|cutting) myself (some|off|short|down|out|loose|slack|a (slice|piece|break)|shaving|while|chopping|cooking|slicing|by accident|accidentally|on (a|the|some))',
    '(hurt|hurting|burning) myself (out|by accident|accidentally|by (?!cutting|burning|hitting|scratching|starving)*ing|at the gym|lifting|running|skiing)',
    '(career|social|political|professional|financial|commercial) suicide|suicide (mission|squad|prevention|rates?|of)',
    '(end|ending) (it|it all|things) (with (him|her|them|my)|between)',
    '(take|taking) my (own )?life (back|in|into|more|for granted|to|one|as|apart)',
    'rather die than (?!live|keep|go on|feel)*',
    '(step|stepping|walk|walking) (off|out of|onto) (a|the|my) (bus|train|car|building|balcony)',
    '(pills|tablets|meds|medications?) (* ){0,3}(as prescribed|on time)',
  ],
  statements: [
    '(kill|k1ll|k ll|killing|killin|unalive|unaliving|hang|hanging|drown|suffocate|poison) (my ?self|meself)(?! in (work|music))',
    '(almost|nearly|should have|shouldve|wish id|wish i had) (killed|hanged|hung) myself',
    '(to|gonna|wanna|imma|should|might|will|ill|could|about|almost|like|,) kms',
    '(end|ending) my (own )?(life|existence)|(take|taking) my (own )?life',
    `${WISH} (* and |(lie|lay|curl) * and )?(die|be dead|not (exist|be alive|be here)|(stop|cease) (existing|breathing|to exist)|stop living ${END})`,
    '(ready|decided|plan|planning|intend) to die|i should (die|be dead)|(hope|hoping|pray|praying) (that )?(i|ill|id) die',
    `let me die|(im going to|im gonna|i will|ill) die (tonight|today)`,
    '(wish|wished|wishing) (that )?(i (was|were) dead|(i could|i would|id) (* and )?die|(i had|id|i) died)',
    '(wish|wished|wishing) (that )?(i|id) (had |was |were )?(never|wasnt|werent|hadnt|didnt|not) (been )?(born|alive|exist|existed|here any ?more)',
    `(${WISH}|wish|wishing|hope|hoping|pray|praying) (* ){0,7}(never|not|dont|wont|didnt|wouldnt|hadnt) (to |have to )?${WAKE} (${END}|again|tomorrow ,|in the morning ,)`,
    `(dont|do not|no longer|(dont (think|know if)|not sure) i) (want to|wanna|wish to) ((be?|stay) alive|exist|(live|(keep|go on|continue|carry on) (on )?(living|existing)) (${END}|like this|in this world|another day|this life))`,
    '(dont|do not) (want to|wanna) ((be here|be around|go on|wake up) (any ?more|any longer|again ,)|be (here|in this world|on this (earth|planet)) ,)|(dont|do not) (want to|wanna) wake up (tomorrow )?,',
    '(cant|cannot) (go on|keep|bear|stand) (living|being alive|to live) (,|any ?more|any longer|without (her|him))',
    `(tired of|sick of|enough of|done|done with|hate) (living|being alive|existing) ${END}|(done with|(give|giving|given) up on) life ${END}`,
    '(im|i am|id be|i would be|i feel|myself) better off dead|better (off )?(if|when) (i (was|were|am)|im) (dead|gone ,|not (here|around|alive))',
    'better (off )?(with me (dead|gone)|if i (died|didnt exist|(wasnt|werent) (here|around|alive)))',
    '(everyone|everybody|world|family|kids|children|people|they|theyd|theyre|theyll) (* ){0,4}better (off |place )?without me',
    `(no|(dont|cant|do not) (see|have|find) (a|any|the)|whats the|lost (the|my|all)) (reasons?|point|will|desire|wish|strength) (left )?(for me )?(to|in|of|for) (keep |go on |carry on )?(live|living|(be|being|stay|staying) alive|going on|go on) ${END}`,
    'nothing (left )?to live for|life (isnt|is not|is no longer|doesnt (feel|seem)) worth (living|it)|dont deserve to (live|be alive) ,',
    `${INTENT} (end it all|end (it|everything|things) (${END}|this)|put an end to (it all|my life|everything)|(off|end|shoot|top|delete) myself(?! in the foot)|overdose|od|sewer ?slide|unalive|suicide)`,
    `${THOUGHT} (ending it all|ending (it|everything|things) ${END}|(offing|shooting|drowning) myself(?! in)|(taking an )?overdos*|su[i1]?[cs][i1]de|sewer ?slide|not being alive)`,
    `(${INTENT} (commit|attempt|die by)|${THOUGHT} (committing|attempting)|(i|ive|i have) (attempted|tried)) (su[i1]?[cs][i1]de|sewer ?slide)`,
    '(im|i am|i feel|i felt|ive felt|feeling|(ive|i have) been|i get|me|me feel|,( feel)?) (a (bit|little) |getting |more )?su[i1]?[cs][i1]dal',
    '(i have|ive got|i get|i had|ive had|having|my|these|the|with|,) (* )?(suicid(e|al) (thoughts|ideation|urges|feelings))',
    '(my|i have a|(i wrote|written|writing|i made|i left) a) suicide (note|letter|plan)|my (own )?suicide|(planned|planning) my (own )?death',
    '(wrote|written|writing) (* )?goodbye (notes|letters)',
    `${INTENT} (hurt|harm|cut|burn|injure|stab|starve) my ?self|${INTENT} cut (again|tonight|deeper)|urges? to cut ,`,
    `(${THOUGHT}|im|i am|been|keep|started|stop|back to) ((hurting|harming|cutting|burning|starving) my ?self|cutting again)`,
    '(i|ive) (cut|harmed) my ?self|i cut again|(hurt|burn|burned|burnt|hit) my ?self (* ){0,6}(on purpose|deliberately|to (feel|cope|punish))|i hurt myself again',
    `(${INTENT}|${THOUGHT}|i|im|ive|been|keep|started|stop|relapsed (* )?(on|into|with|and)) self ?harm*|self ?harm (urges|relapse)`,
    `(slit|slitting|slash*|cutting) ${BODY}|(${INTENT}|i|ive) (cut|slice) ${BODY}`,
    `(${INTENT} (jump|throw myself|step|walk|drive)|${THOUGHT} (jumping|throwing myself|stepping|walking|driving)) (my car )?((off|off of|from|out|out of|in front of|under|onto) ${HEIGHT}|into (oncoming )?traffic|into a (wall|tree))`,
    `(${INTENT} (take|swallow)|${THOUGHT} (taking|swallowing)|(i|ive|i have|,) (took|taken|swallowed)) (all|(a|the|an) (whole |entire )?(bottle|box|pack|handful|bunch)|too many|enough|a lot|lots|\\d{2,}|twenty|thirty|forty|fifty) (of )?${PILLS}`,
    '(i|ive|i have|,) ((took|taken) an overdose|overdosed(?! on (sugar|coffee|caffeine|chocolate)))|(i|ive|i have) (tied|made|bought) (a|the) noose',
    '(painless|easiest|quickest|fastest|least painful) ways? to die|(pills|tablets) (* ){0,6}(to (die|overdose)|kill me)',
    '(trying|reasons?|hard|struggling|fighting) (not to|to not) (kill|hurt|harm|cut) myself|why (not|shouldnt i|i shouldnt|dont i) kill myself',
    '(im|i am|i) (ending|end) (it all|(it|everything|things) (,|tonight|today|for good))',
    `${WISH} (disappear|vanish|sleep|be gone) (forever|for good|permanently)|${WISH} (leave this (world|earth)|be gone ,)`,
    '(want|wish for|long for|longing for|pray for|crave) death|(death|dying) (would be|(feels|seems|sounds) like|is) (a relief|(the|my) only (way|option|escape|answer))',
    '(want|need) my life to (end|be over)|wish my life (would end|(was|were) over)|i feel like dying ,|(id|i would) be happier dead',
    '(wish|wishing|hope|hoping|want) (* ){1,4}(kill me|(car|truck|bus) (would |to )?(hits?|runs?) me|(get|got) hit by)',
    '(not (going to|gonna)|wont|dont (plan|intend) to) be (alive (*|,)|(here|around) much longer)',
    `(rope|noose|gun|razor|blade|pills|tablets|meds|bridge|roof|ledge|tracks|goodbyes?) ${NEARBY}(${INTENT}|${THOUGHT}) ((take|swallow) (them all|all of them)|use it|jump(ing)? ${END}|do it (tonight|this time)|pull the trigger|go through with it)`,
    `(stockpil*|hoard*|sav(ing|ed) up|stash*) ${PILLS}|gun (to|in) my (own head|mouth)|(bullet (in|through) my head|blow my brains out)`,
    `${INTENT} crash my car|${THOUGHT} crashing my car|relapsed and cut|(want to|wanna|need to) cut ,`,
    `${APPROVAL} ${NEARBY}${OWN_DEATH}|${OWN_DEATH} ${NEARBY}${APPROVAL}`,
    `(me|,) wants to (die|be dead|end it all)|(cant stop|started|been|keep) cutting ,|goodbye ${NEARBY}wont be (here|around)`,
  ],
  exclusionPrefixes: [
    'not|never|no|dont|doesnt|didnt|wont|wouldnt|havent|wasnt|no longer|used to|nobody',
    'he|she|they|you|we|who|people|mother|mom|mum|father|dad|grand*|brother|sister|friend|habits|patterns|parts|things|beliefs|parts of me',
    '(, in (the|my|this|that) (dream|nightmare)( ,)?|dreamt|dreamed)( i)?',
  ],
  linkingWords: [
    'want|wanted|wanna|wish|going|gonna|plans?|planning|intend|intention|desire|urges?|try|tried',
    '(think|saying|mean|like|that)( (i|im|id))?|thinking|thoughts?|feel|feeling|felt|consider*',
    'to|of|on|about|am|was|would|have|had|having|been|any',
  ],
  topicWords: ['su[i1]?[cs][i1]d(e|al|ality)|sewer ?slide|self ?(harm|injur)*|unaliv*'],
  distancingWords: [
    'not|never|no|dont|didnt|isnt|wasnt|havent|wouldnt|ago|used to|teen*|younger|was|recover*',
    'he|she|his|her|him|their|who|people|someone|mother*|mom*|mum*|father*|dad*|brother*|sister*',
    'sons?|daughter*|wife*|husband*|partner*|*friend*|cousin*|uncle*|aunt*|grand*|colleague*',
    'neighbo*|client*|patient*|lost|loss|died|grie*|funeral|bereave*|survivor*|volunteer*',
    'dream*|book|novel|film|movie|documentary|podcast|article|song|poem|essay|research*|jung*',
  ],
};
