import { countCodePoints, truncateText } from '../codePoints';

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a🌙')).toBe(2);
  });
});

describe('truncateText', () => {
  it.each([
    ['keeps a short text', 'The house', 'The house'],
    ['joins lines', 'The\n\nhouse ', 'The house'],
    ['cuts at a word boundary', 'The house was flooded', 'The house…'],
    ['cuts inside a long word', 'Donaudampfschifffahrt', 'Donaudampfs…'],
    ['keeps surrogate pairs whole', '🌙'.repeat(13), `${'🌙'.repeat(11)}…`],
  ])('%s', (_description, text, expected) => {
    expect(truncateText(text, 12)).toBe(expected);
  });
});
