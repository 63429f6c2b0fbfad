import { normalizeText } from '@/utils/normalizeText';

import type { PhraseList, PhraseRule } from './phraseList';

/** A word that every list treats as one of its `dreamOpenings`. */
export const DREAM_MARKER = 'dreammarker';

const REPEATED_LETTERS = /([a-z])\1+/g;
const MASK = ' #';
const MAX_GAP_WORD_COUNT = 4;
const MAX_LINKING_WORD_COUNT = 8;
const CONTEXT_CHARACTER_COUNT = 90;

/** Compiles `list` into a predicate over the result of `tokenizeSentences`. */
export function createPhraseMatcher(list: PhraseList): (sentences: string[]) => boolean {
  function foldText(text: string): string {
    return (list.foldSpelling?.(text) ?? text).replace(REPEATED_LETTERS, '$1');
  }

  function joinPatterns(patterns: string[]): string {
    return `(?: (?:${foldText(normalizeText(patterns.join('|'))).replaceAll('*', '\\w*')})(?= ))`;
  }

  function compilePatterns(patterns: string[], suffix = ''): RegExp {
    return new RegExp(joinPatterns(patterns) + suffix, 'g');
  }

  const synonyms = Object.entries(list.synonyms).map(([standardForm, variants]) => ({
    variants: compilePatterns([variants]),
    replacement: ` ${foldText(normalizeText(standardForm))}`,
  }));
  const fillerWords = compilePatterns(list.fillerWords);
  const dreamReports = compilePatterns(
    [DREAM_MARKER, ...list.dreamOpenings],
    `.*?(?=${joinPatterns(list.wakingWords)}| , \n)`,
  );
  const idioms = compilePatterns(list.idioms);
  const statements = compilePatterns(list.statements);
  const exclusion = compilePatterns(
    list.exclusionPrefixes,
    `${joinPatterns(list.linkingWords)}{0,${MAX_LINKING_WORD_COUNT}} $`,
  );
  const gapWord = `(?:(?!${joinPatterns([...list.exclusionPrefixes, ...list.blockingWords])}) \\w+)`;
  const ruleMatchers = Object.values(list.rules).map(createRuleMatcher);

  function simplifySentences(sentences: string[]): string {
    // A line break marks each sentence's end until the dream reports are masked.
    let words = foldText(` ,${sentences.join(' \n')} \n `);
    for (const { variants, replacement } of synonyms) {
      words = words.replace(variants, replacement);
    }
    return words
      .replace(fillerWords, '')
      .replace(dreamReports, MASK)
      .replaceAll(' \n', '')
      .replace(idioms, MASK);
  }

  function isExcluded(words: string, index: number): boolean {
    return getContextBefore(words, index).search(exclusion) >= 0;
  }

  function hasAffirmedMatch(words: string, expression: RegExp): boolean {
    return findMatchIndexes(words, expression).some((index) => !isExcluded(words, index));
  }

  function createRuleMatcher(rule: PhraseRule): (words: string) => boolean {
    const objects = compilePatterns(rule.objects);
    const leadingCues =
      rule.leadingCues &&
      compilePatterns(rule.leadingCues, `${gapWord}{0,${MAX_GAP_WORD_COUNT}} $`);
    const nearbyCues = rule.nearbyCues && compilePatterns(rule.nearbyCues);
    const distancingWords = rule.distancingWords && compilePatterns(rule.distancingWords);

    function matchesContext(words: string, index: number): boolean {
      const contextBefore = getContextBefore(words, index);
      if (leadingCues && hasAffirmedMatch(contextBefore, leadingCues)) {
        return true;
      }
      if (isExcluded(words, index)) {
        return false;
      }
      const contextAfter = words.slice(index + 1, index + CONTEXT_CHARACTER_COUNT);
      if (nearbyCues && hasAffirmedMatch(contextBefore + contextAfter, nearbyCues)) {
        return true;
      }
      return distancingWords !== undefined && words.search(distancingWords) < 0;
    }

    return (words) =>
      findMatchIndexes(words, objects).some((index) => matchesContext(words, index));
  }

  return function matchesSentences(sentences) {
    const words = simplifySentences(sentences);
    return (
      hasAffirmedMatch(words, statements) || ruleMatchers.some((matchesRule) => matchesRule(words))
    );
  };
}

/** The text before the match at `index`, up to and including the match's leading space. */
function getContextBefore(words: string, index: number): string {
  return words.slice(Math.max(0, index - CONTEXT_CHARACTER_COUNT), index + 1);
}

/** Unlike `matchAll`, includes overlapping matches, so that a cancelled one hides no other. */
function findMatchIndexes(words: string, expression: RegExp): number[] {
  const indexes: number[] = [];
  for (let match = expression.exec(words); match; match = expression.exec(words)) {
    indexes.push(match.index);
    expression.lastIndex = match.index + 1;
  }
  return indexes;
}
