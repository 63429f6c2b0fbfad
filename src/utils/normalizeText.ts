const MARKS_AFTER_LATIN_LETTER = /([a-z])[\u0300-\u036f]+/g;
// Macedonian ѐ and ѝ are stressed vowels, not letters, and ѐ is often typed as a Latin è.
const GRAVE_AFTER_CYRILLIC_VOWEL = /([еи])\u0300/g;
const LATIN_E_GRAVE_IN_CYRILLIC_WORD = /([а-џ])e\u0300/g;
const CYRILLIC_E = '\u0435';
// Anything but ASCII, typographic punctuation and lower-case Cyrillic without ѐ and ѝ.
const POSSIBLY_ACCENTED_CHARACTER = /[^\u0000-\u007f\u2010-\u2027а-яё-ќџ]/;
const WHITESPACE_EXCEPT_SINGLE_SPACE = /\s\s+|[^\S ]/g;
const NON_WORD_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/u;

/**
 * The form in which texts are compared: lower case, no accents on Latin letters, single spaces.
 * Marks on Cyrillic consonants are kept, because ќ and к are different letters.
 */
export function normalizeText(text: string): string {
  const unaccentedText = removeAccents(text.toLowerCase());
  return collapseWhitespace(unaccentedText.replace(/ß/g, 'ss').replace(/[‘’]/g, "'"));
}

/** Trims `text`, and replaces each run of whitespace in it with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(WHITESPACE_EXCEPT_SINGLE_SPACE, ' ');
}

/** Returns the normalized words of `text`, without punctuation or symbols. */
export function splitNormalizedWords(text: string): string[] {
  return normalizeText(text).split(NON_WORD_CHARACTERS).filter(Boolean);
}

function removeAccents(lowerCaseText: string): string {
  // A search normalizes the whole journal, and on Hermes `normalize` calls into the platform.
  if (!POSSIBLY_ACCENTED_CHARACTER.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFD')
    .replace(LATIN_E_GRAVE_IN_CYRILLIC_WORD, `$1${CYRILLIC_E}`)
    .replace(GRAVE_AFTER_CYRILLIC_VOWEL, '$1')
    .replace(MARKS_AFTER_LATIN_LETTER, '$1')
    .normalize('NFC');
}
