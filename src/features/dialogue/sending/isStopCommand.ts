import type { Locale } from '@/types/api';
import { splitNormalizedWords } from '@/utils/normalizeText';

const COMMON_STOP_WORDS = ['stop', 'стоп'];

const LOCALE_STOP_WORDS: Record<Locale, string[]> = {
  en: [],
  mk: [],
  it: ['basta'],
  es: ['basta', 'para', 'alto'],
  de: ['stopp'],
};

/** True if all of `text` is one stop word, ignoring case, surrounding space and punctuation. */
export function isStopCommand(text: string, locale: Locale): boolean {
  const phrase = splitNormalizedWords(text).join(' ');
  return COMMON_STOP_WORDS.includes(phrase) || LOCALE_STOP_WORDS[locale].includes(phrase);
}
