const MARKS_AFTER_LATIN_LETTER = /([a-z])[\u0300-\u036f]+/g;
const NON_WORD_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/u;

/**
 * The form in which texts are compared: lower case, no accents on Latin letters, single spaces.
 * Marks on Cyrillic letters are kept, because ќ and к are different letters.
 */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(MARKS_AFTER_LATIN_LETTER, '$1')
    .normalize('NFC')
    .replace(/ß/g, 'ss')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the normalized words of `text`, without punctuation or symbols. */
export function splitNormalizedWords(text: string): string[] {
  return normalizeText(text).split(NON_WORD_CHARACTERS).filter(Boolean);
}
