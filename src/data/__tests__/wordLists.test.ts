import { SUPPORTED_LOCALES } from '@/i18n';
import { translations } from '@/i18n/translations';
import { normalizeText } from '@/utils/normalizeText';

import { WORD_LISTS, WORDS_PER_LIST } from '../wordLists';

it('has five lists of 20 words', () => {
  expect(Object.values(WORD_LISTS).map(({ length }) => length)).toEqual(
    Array(5).fill(WORDS_PER_LIST),
  );
});

describe.each(SUPPORTED_LOCALES)('the %s words', (locale) => {
  const words = Object.values(WORD_LISTS)
    .flat()
    .map((word) => normalizeText(word[locale]));

  it('are all different', () => {
    expect(new Set(words).size).toBe(100);
  });

  it('do not include the practice word', () => {
    expect(words).not.toContain(
      normalizeText(translations[locale].associationTest.test.practiceWord),
    );
  });
});
