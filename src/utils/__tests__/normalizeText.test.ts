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
    ['deep\u00a0water\tagain', 'deep water again'],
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

  it('treats each Latin, Cyrillic and punctuation character like its decomposition', () => {
    const characters = Array.from({ length: 0x2070 }, (_, code) => String.fromCharCode(code));

    const mismatches = characters.filter(
      (character) => normalizeText(character) !== normalizeText(character.normalize('NFD')),
    );

    expect(mismatches).toEqual([]);
  });
});

describe('splitNormalizedWords', () => {
  it('drops punctuation and symbols', () => {
    expect(splitNormalizedWords('¡Basta!  «Стоп»… 🙂')).toEqual(['basta', 'стоп']);
  });
});
