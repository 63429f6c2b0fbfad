import { normalizeText } from '@/utils/normalizeText';

const MAX_SUGGESTION_COUNT = 8;

/** Selects the names that contain `text`, or that it contains, so that "водата" suggests "вода". */
export function suggestTagNames(names: string[], text: string, excludedNames: string[]): string[] {
  const query = normalizeText(text);
  const excludedKeys = excludedNames.map(normalizeText);
  return names
    .filter((name) => {
      const key = normalizeText(name);
      return !excludedKeys.includes(key) && (key.includes(query) || query.includes(key));
    })
    .slice(0, MAX_SUGGESTION_COUNT);
}
