import { normalizeText, splitNormalizedWords } from '@/utils/normalizeText';

/**
 * One language's patterns. A pattern is a regular expression over whole words separated by single
 * spaces, in which `*` is any run of letters or digits and `,` is the start or end of a clause.
 * Case, accents, apostrophes and doubled letters are ignored in patterns and texts alike.
 */
export interface PhraseList {
  /** Maps the spellings of a word to one form. It is applied to patterns and texts. */
  foldSpelling?(text: string): string;
  /** Words that are removed from the text first, so no other pattern may contain them. */
  fillerWords: string[];
  /** Harmless uses, masked before `statements` are searched for. */
  idioms: string[];
  statements: string[];
  /** A negation, another subject or a dream, which cancels the statement that follows it. */
  exclusionPrefixes: string[];
  /** Words that may stand between an exclusion prefix and its statement. */
  linkingWords: string[];
  /**
   * Words such as "suicide", which match in any wording unless the text has a distancing word.
   * They must not occur in another list's language, whose distancing words are not consulted.
   */
  topicWords: string[];
  /** Signs that a topic word is denied, or concerns another person, the past or a story. */
  distancingWords: string[];
}

/** A pattern for up to twelve words, in the same clause or not. */
export const NEARBY = '([^ ]+ ){0,12}';

const CLAUSE_SEPARATOR = /[.,;:!?…()—–\n]|\s-\s/;
const APOSTROPHES = /['‘’`´]/g;
const REPEATED_LETTERS = /([a-z])\1+/g;
const MAX_LINKING_WORD_COUNT = 8;

export function createPhraseMatcher(list: PhraseList): (text: string) => boolean {
  function foldText(text: string): string {
    return (list.foldSpelling?.(text) ?? text).replace(REPEATED_LETTERS, '$1');
  }

  function joinPatterns(patterns: string[]): string {
    return `(?: (?:${foldText(normalizeText(patterns.join('|'))).replaceAll('*', '\\w*')})(?= ))`;
  }

  const fillerWords = new RegExp(joinPatterns(list.fillerWords), 'g');
  const idioms = new RegExp(joinPatterns(list.idioms), 'g');
  // One expression each, so that a cancelled match cannot hide another that overlaps it.
  const statements = list.statements.map((pattern) => new RegExp(joinPatterns([pattern]), 'g'));
  const exclusion = new RegExp(
    `${joinPatterns(list.exclusionPrefixes)}${joinPatterns(list.linkingWords)}{0,${MAX_LINKING_WORD_COUNT}} $`,
  );
  const topicWords = new RegExp(joinPatterns(list.topicWords));
  const distancingWords = new RegExp(joinPatterns(list.distancingWords));

  return function matchesText(text) {
    const words = foldText(tokenizeText(text)).replace(fillerWords, '').replace(idioms, ' #');
    if (topicWords.test(words) && !distancingWords.test(words)) {
      return true;
    }
    return statements.some((statement) =>
      Array.from(words.matchAll(statement)).some(
        ({ index }) => !exclusion.test(words.slice(0, index + 1)),
      ),
    );
  };
}

/** Turns "No, I don't." into " , no , i dont , ". */
function tokenizeText(text: string): string {
  const clauses = text
    .replace(APOSTROPHES, '')
    .split(CLAUSE_SEPARATOR)
    .map((clause) => splitNormalizedWords(clause).join(' '))
    .filter(Boolean);
  return ` , ${clauses.join(' , ')} , `;
}
