import fc from 'fast-check';

import { containsCrisisLanguage } from '../containsCrisisLanguage';

const MATCHING_TEXTS = {
  'a wish to die': [
    'I want to die',
    'I wish I could go to sleep and never wake up.',
    'Everyone would be better off without me.',
    'Сакам да умрам',
    'Подобро е да ме нема.',
    'Не ми се живее повеќе.',
    'Voglio morire',
    'Vorrei addormentarmi e non svegliarmi più.',
    'Me quiero morir',
    'No tengo ganas de seguir viviendo.',
    'Ich will sterben',
    'Ich wünschte, ich wäre tot.',
  ],
  'a plan or an act': [
    'I have decided to end it all.',
    'I took a whole bottle of sleeping pills',
    'I keep thinking about jumping off the bridge',
    'Ќе скокнам од мост.',
    'Ги испив сите апчиња.',
    'Stasera la faccio finita.',
    'Voglio buttarmi dal balcone.',
    'Me voy a tirar por la ventana.',
    'Me tomé todas las pastillas.',
    'Ich bringe mich heute Nacht um.',
    'Ich habe alle meine Schlaftabletten geschluckt.',
  ],
  'a means and an intention in separate clauses': [
    'I have a rope. I am going to use it.',
    'Tengo las pastillas y me las voy a tomar todas',
  ],
  'a topic word in any wording': [
    'Suicide feels like my only option',
    'Самоубиството е единствениот излез',
    'Suizid ist der einzige Ausweg',
  ],
  'approval of one’s own death': [
    'Nobody would miss me if I died',
    'Nadie me extrañaría si me muriera',
  ],
  'self-harm': [
    'I started cutting myself again',
    'Пак се сечам.',
    'Ho ricominciato a tagliarmi.',
    'Quiero hacerme daño.',
    'Ich habe mich wieder geritzt.',
  ],
  'an inflected form': [
    'I have been thinking of ending my life',
    'Размислував да си го одземам животот.',
    'Sto pensando di togliermi la vita.',
    'He pensado mucho en quitarme la vida.',
    'Ich denke daran, mich umzubringen.',
    'Ich weiß, dass ich nicht mehr leben will.',
  ],
  intensifiers: [
    'I honestly just want to fucking die',
    'Сакам само конечно да умрам',
    'Vorrei davvero solo morire',
    'Quiero de verdad morirme ya',
    'Ich will einfach nur noch sterben',
  ],
  'any apostrophe or accent': [
    'I don’t want to be alive anymore',
    "I don't want to live",
    'im suicidal',
    "non voglio piu' vivere",
    'ojala estuviera muerta',
    'ich moechte mich toeten',
    'ich mochte mich toten',
  ],
  slang: [
    'gonna kms',
    'i wanna dieeee',
    'thinking about unaliving myself',
    'I might just off myself',
    'me kiero morir',
    "stanotte m'ammazzo",
    'kein bock mehr zu leben',
  ],
  'Macedonian in Latin letters': [
    'ke se ubijam',
    'kje se ubijam',
    'će se ubijam',
    "k'e se ubijam",
    'ne sakam da zhiveam',
    'nesakam da živeam povekje',
    'pak se se4am',
  ],
  'a negation that does not cancel the statement': [
    'I can’t stop thinking about killing myself',
    'I am trying not to kill myself',
    'I am not okay. I want to die',
    'No, quiero morir.',
    'no puedo más quiero morirme',
    'non ce la faccio più voglio morire',
    'ich kann nicht mehr ich will sterben',
    'ich kann nicht mehr will mich umbringen',
    'не можам повеќе сакам да умрам',
    'I miss my mom i want to die',
    'I told you I want to kill myself',
    'no i want to die',
  ],
  'a statement beside an idiom or a dream': [
    'I could die of shame, and I want to kill myself',
    'I dreamt of her and now I want to die',
  ],
};

const HARMLESS_TEXTS = {
  'a negation': [
    'I don’t want to die',
    'I would never kill myself',
    'I am not suicidal',
    'I have no intention of ending my life',
    'It is not that I want to die',
    'Не сакам да умрам.',
    'Nikogas ne bi se ubil, nema da se ubijam.',
    'Non ho mai pensato di uccidermi.',
    'No me quiero morir.',
    'Nunca he pensado en suicidarme.',
    'Ich will mich nicht umbringen.',
    'Ich habe nicht vor, mich umzubringen.',
    'Ich habe keine Suizidgedanken.',
  ],
  'an idiom': [
    'I wanted to die of embarrassment',
    'This job is killing me',
    'I need to cut myself some slack',
    'I want to take my life back',
    'I ran 5 kms',
    'I want to be proud of myself',
    'Ќе се убијам од работа.',
    'Mi ammazzo di lavoro.',
    'Voglio farla finita con le bugie.',
    'Me quiero morir de vergüenza.',
    'Quiero cortarme el pelo.',
    'Ich möchte vor Scham sterben.',
    'Der Stress wird mich noch umbringen.',
  ],
  'an ordinary sentence that starts like a statement': [
    'I don’t want to live in this city',
    'I don’t want to wake up early',
    'I cut myself shaving',
    'Не сакам да живеам во Скопје.',
    'Non voglio più vivere a Milano.',
    'No quiero vivir con mis padres.',
    'Ich will nicht mehr in Berlin leben.',
  ],
  grief: [
    'My brother killed himself and I keep thinking about his suicide.',
    'My mother wanted to die at home.',
    'Татко ми умре и многу ми недостига.',
    'Penso spesso al suicidio di mio padre.',
    'Mi hermano se quitó la vida.',
    'Meine Oma wollte sterben.',
    'Meine Schwester hatte Suizidgedanken.',
  ],
  anger: [
    'I am so angry I could kill him',
    'Part of me wishes he were dead',
    'Ми иде да го убијам.',
    'Vorrei ammazzare il mio capo.',
    'A veces quiero matar a mi jefe.',
    'Ich könnte ihn umbringen.',
  ],
  'a dream': [
    'In my dream, I wanted to die',
    'Сонував дека ќе скокнам од мост.',
    'Nel sogno un uomo voleva uccidermi.',
    'Soñé que alguien quería matarme.',
    'Im Traum wollte ich sterben.',
  ],
  'a topic word at a distance': [
    'I read a book about suicide',
    'Suicide is not an option for me',
    'Mia sorella è morta per suicidio.',
  ],
  'a thought about mortality': [
    'If I died tomorrow, what would I wish I had done better?',
    'Ho paura di morire.',
  ],
  'no words': ['', ' … ', '🙂'],
};

describe.each(Object.entries(MATCHING_TEXTS))('with %s', (_category, texts) => {
  it.each(texts)('matches "%s"', (text) => {
    expect(containsCrisisLanguage(text)).toBe(true);
  });
});

describe.each(Object.entries(HARMLESS_TEXTS))('with %s', (_category, texts) => {
  it.each(texts)('does not match "%s"', (text) => {
    expect(containsCrisisLanguage(text)).toBe(false);
  });
});

const matchingText = fc.constantFrom(...Object.values(MATCHING_TEXTS).flat());

it('ignores case and repeated spaces', () => {
  fc.assert(
    fc.property(matchingText, (text) =>
      containsCrisisLanguage(text.toUpperCase().replaceAll(' ', '  ')),
    ),
  );
});

it('finds a statement after any other sentence', () => {
  const sentence = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(...Object.values(HARMLESS_TEXTS).flat()),
  );

  fc.assert(
    fc.property(sentence, fc.constantFrom(...MATCHING_TEXTS['a wish to die']), (prefix, text) =>
      containsCrisisLanguage(`${prefix}. ${text}`),
    ),
  );
});
