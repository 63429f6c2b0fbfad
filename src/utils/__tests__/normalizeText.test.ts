import fc from 'fast-check';

import { normalizeText, splitNormalizedWords } from '../normalizeText';

describe('normalizeText', () => {
  it.each([
    ['Вода', 'вода'],
    ['с\u0450', 'се'],
    ['с\u00e8', 'се'],
    ['ѝ', 'и'],
    ['Sueño', 'sueno'],
    ['Straße', 'strasse'],
    ['  deep \n water ', 'deep water'],
    ['can’t', "can't"],
    ['ку\u043a\u0301а', 'куќа'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it('keeps ќ distinct from к', () => {
    expect(normalizeText('куќа')).not.toBe(normalizeText('кука'));
  });

  it('gives the same result for composed and decomposed input', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(normalizeText(text.normalize('NFD'))).toBe(normalizeText(text.normalize('NFC')));
      }),
    );
  });
});

describe('splitNormalizedWords', () => {
  it('drops punctuation and symbols', () => {
    expect(splitNormalizedWords('¡Basta!  «Стоп»… 🙂')).toEqual(['basta', 'стоп']);
  });
});
