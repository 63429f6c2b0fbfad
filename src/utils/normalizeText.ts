const MARKS_AFTER_LATIN_LETTER = /([a-z])[\u0300-\u036f]+/g;
// Macedonian ѐ and ѝ are stressed vowels, not letters, and ѐ is often typed as a Latin è.
const GRAVE_AFTER_CYRILLIC_VOWEL = /([еи])\u0300/g;
const LATIN_E_GRAVE_IN_CYRILLIC_WORD = /([а-џ])e\u0300/g;
const CYRILLIC_E = '\u0435';
const NON_WORD_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/u;

/**
 * The form in which texts are compared: lower case, no accents on Latin letters, single spaces.
 * Marks on Cyrillic consonants are kept, because ќ and к are different letters.
 */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(LATIN_E_GRAVE_IN_CYRILLIC_WORD, `$1${CYRILLIC_E}`)
    .replace(GRAVE_AFTER_CYRILLIC_VOWEL, '$1')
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
