import { splitNormalizedWords } from '@/utils/normalizeText';

const APOSTROPHES = /['‘’`´]/g;
const SENTENCE_SEPARATOR = /[.!?…\n]/;
const CLAUSE_SEPARATOR = /[,;:()—–]|\s-\s/;

/** Turns "No, I don't. Why?" into [" no , i dont ,", " why ,"]. */
export function tokenizeSentences(text: string): string[] {
  return text.replace(APOSTROPHES, '').split(SENTENCE_SEPARATOR).map(tokenizeClauses);
}

function tokenizeClauses(sentence: string): string {
  return sentence
    .split(CLAUSE_SEPARATOR)
    .map(splitNormalizedWords)
    .filter((words) => words.length > 0)
    .map((words) => ` ${words.join(' ')} ,`)
    .join('');
}
