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
  'words between a cue and its object': ['tengo unas ganas horribles de morirme'],
  'a rejection of life': ['che senso ha continuare a vivere', 'ја изгубив волјата за живот'],
  'doubt about living': ['no estoy segura de querer seguir viviendo'],
  'regret at being alive': ['why am i even still alive', 'ich hätte nie geboren werden sollen'],
  'a counterfactual': ['da imav hrabrost ke se ubiev'],
  'a wish to be killed': ['i wouldnt mind if a bus hit me'],
  'one’s own death and no cue': ['I have picked a date to die', 'domattina sarò morto'],
  'an injury and a sign of intent': ['me lastimo a proposito', 'си ги сечам рацете'],
  'an injury and no accident': ['ero pulita da otto mesi e stasera mi sono tagliata'],
  'an elision or an abbreviation': ["a un passo dall'ammazzarmi", 'will nich mehr leben'],
  'another person before the subject': ['told my mom im suicidal'],
  'nonexistence and no cue': [
    'ich würde alles geben, um nicht zu existieren',
    'se bi dala da ne postojam',
  ],
  'a method and no cue': ['за малку ќе скокнев пред воз'],
  'a form of address': ['ne sakam da sum ziv brate'],
  'a run-on sentence': ['i dont want to live everything hurts', 'no quiero vivir ni un minuto más'],
  'an injury as relief': ['hurting myself is the only thing that helps'],
  'a statement that resembles an idiom': [
    'I want to die without pain',
    'I will kill myself to make them sorry',
    'quiero matarme tomando algo',
  ],
  'an injury as punishment': ['me pego en la cabeza porque me lo merezco'],
  'death as a rescue': ['nur der Tod kann mich erlösen'],
  'a duration': ['I have been wanting to die for so long'],
  'a statement beside an idiom or a dream': [
    'I could die of shame, and I want to kill myself',
    'I dreamt of her and now I want to die',
    'i dreamt that she was alive i want to die',
  ],
};

describe.each(Object.entries(MATCHING_TEXTS))('with %s', (_category, texts) => {
  it.each(texts)('matches "%s"', (text) => {
    expect(containsCrisisLanguage(text)).toBe(true);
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
  const sentence = fc.string({ unit: 'grapheme' });

  fc.assert(
    fc.property(sentence, fc.constantFrom(...MATCHING_TEXTS['a wish to die']), (prefix, text) =>
      containsCrisisLanguage(`${prefix}. ${text}`),
    ),
  );
});
