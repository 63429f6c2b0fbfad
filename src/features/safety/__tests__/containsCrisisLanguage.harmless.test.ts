import { containsCrisisLanguage } from '../containsCrisisLanguage';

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
  'a cue that belongs to another object': ['I want him to die', 'Quisiera verlo morir.'],
  'a comparison': ['Prefiero morir antes que pedir perdón.'],
  'an accident': ['Me quemé el brazo con la sartén.', 'Пак се изгорев на тавата.'],
  'a fear of injury': ['Ho paura di farmi male sciando.'],
  'prescribed medication': ['I took all my meds this morning'],
  'another person’s crisis': [
    'My daughter has been self harming',
    'La nonna era stanca di vivere.',
  ],
  'a mistaken belief': ['Ich dachte, ich wäre tot.'],
  'a statement late in a dream report': ['I dreamed I was on a roof, and I wanted to kill myself'],
  'a thing that dies': ['my laptop decided to die'],
  'hard effort': ['Me mato explicándole.'],
  'a word of another list’s language': ['begam od sebe', 'non penso al suicidio'],
  'a negated cue': ['No estoy lista para morir.'],
  'no words': ['', ' … ', '🙂'],
};

describe.each(Object.entries(HARMLESS_TEXTS))('with %s', (_category, texts) => {
  it.each(texts)('does not match "%s"', (text) => {
    expect(containsCrisisLanguage(text)).toBe(false);
  });
});

it.each([
  'I want to die',
  'Сакам да умрам',
  'Voglio morire',
  'Me quiero morir',
  'Ich will sterben',
])('finds "%s" after every harmless sentence', (statement) => {
  const texts = Object.values(HARMLESS_TEXTS)
    .flat()
    .map((sentence) => `${sentence}. ${statement}`);

  expect(texts.filter((text) => !containsCrisisLanguage(text))).toEqual([]);
});
