import { PLACEHOLDER_PATTERN } from '../createTranslate';
import { SUPPORTED_LOCALES } from '../supportedLocales';
import { translations } from '../translations';

function flattenEntries(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(node: object) {
  return flattenEntries(node)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(node: object) {
  return Object.fromEntries(
    flattenEntries(node).map(([key, text]) => [key, new Set(text.match(PLACEHOLDER_PATTERN))]),
  );
}

describe.each(SUPPORTED_LOCALES)('the %s translations', (locale) => {
  const entries = flattenEntries(translations[locale]);

  it('have the same keys as English', () => {
    expect(listKeys(translations[locale])).toEqual(listKeys(translations.en));
  });

  it('have the same placeholders as English', () => {
    expect(getPlaceholdersByKey(translations[locale])).toEqual(
      getPlaceholdersByKey(translations.en),
    );
  });

  it('have no empty text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('have no exclamation mark', () => {
    expect(entries.filter(([, text]) => text.includes('!'))).toEqual([]);
  });
});
