import { appendTranscript } from '../appendTranscript';

it.each([
  ['', 'A river', 'A river'],
  ['A river.', 'Then a bridge', 'A river. Then a bridge'],
  ['A river. ', ' Then a bridge', 'A river. Then a bridge'],
  ['A river.\n\n', 'Then a bridge', 'A river.\n\nThen a bridge'],
  ['A river', ', then a bridge', 'A river, then a bridge'],
  ['Un río.', '¿Dónde?', 'Un río. ¿Dónde?'],
  ['A river', ' ', 'A river'],
])('joins %j and %j as %j', (text, transcript, expected) => {
  expect(appendTranscript(text, transcript)).toBe(expected);
});
