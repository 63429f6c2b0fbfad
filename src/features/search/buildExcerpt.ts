import { normalizeText } from '@/utils/normalizeText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const LEADING_WORD_COUNT = 6;
const MAX_WORD_COUNT = 40;
// Limits in characters, for text whose words are very long or not separated by spaces.
const MAX_LEADING_LENGTH = 60;
const MAX_LENGTH = 300;

const ELLIPSIS: TextSegment = { text: '…', isMatch: false };
const CHARACTER_WITH_MARKS = /[^]\p{M}*/gu;

/** Returns one segment per character. Normalizing changes lengths, as from "ß" to "ss". */
function markCharacters(word: string, terms: string[]): TextSegment[] {
  const characters = word.match(CHARACTER_WITH_MARKS) ?? [];
  const normalizedWord = normalizeText(word);
  const matchFlags = new Array<boolean>(normalizedWord.length).fill(false);
  for (const term of terms) {
    let index = normalizedWord.indexOf(term);
    while (index !== -1) {
      matchFlags.fill(true, index, index + term.length);
      index = normalizedWord.indexOf(term, index + 1);
    }
  }
  if (!matchFlags.includes(true)) {
    return characters.map((text) => ({ text, isMatch: false }));
  }
  return characters.map((text) => ({
    text,
    isMatch: matchFlags.splice(0, normalizeText(text).length).includes(true),
  }));
}

function markText(text: string, terms: string[]): TextSegment[] {
  return text.split(/(\s+)/).flatMap((word) => markCharacters(word, terms));
}

function mergeSegments(segments: TextSegment[]): TextSegment[] {
  const merged: TextSegment[] = [];
  for (const { text, isMatch } of segments) {
    const previous = merged.at(-1);
    if (previous?.isMatch === isMatch) {
      previous.text += text;
    } else {
      merged.push({ text, isMatch });
    }
  }
  return merged;
}

/** Splits all of `text` at the occurrences of the normalized `terms`. */
export function highlightTerms(text: string, terms: string[]): TextSegment[] {
  return mergeSegments(markText(text, terms));
}

/** Returns the index of the first word that contains the longest of the terms in `text`, or 0. */
function findAnchorIndex(text: string, terms: string[]): number {
  const words = normalizeText(text).split(' ');
  const indexes = [...terms]
    .sort((first, second) => second.length - first.length)
    .map((term) => words.findIndex((word) => word.includes(term)));
  return indexes.find((index) => index !== -1) ?? 0;
}

/** Returns how far into `text` the match of its excerpt lies, from 0 to 1. */
export function getMatchFraction(text: string, terms: string[]): number {
  return findAnchorIndex(text, terms) / text.split(/\s+/).length;
}

/** Returns a highlighted part of `text`, on one line, that starts shortly before a match. */
export function buildExcerpt(text: string, terms: string[]): TextSegment[] {
  const words = text.trim().split(/\s+/);
  const startWordIndex = Math.max(findAnchorIndex(text, terms) - LEADING_WORD_COUNT, 0);
  const endWordIndex = startWordIndex + MAX_WORD_COUNT;
  const characters = markText(words.slice(startWordIndex, endWordIndex).join(' '), terms);
  const matchIndex = characters.findIndex(({ isMatch }) => isMatch);
  const startIndex = Math.max(matchIndex - MAX_LEADING_LENGTH, 0);
  const endIndex = startIndex + MAX_LENGTH;
  return mergeSegments([
    ...(startWordIndex > 0 || startIndex > 0 ? [ELLIPSIS] : []),
    ...characters.slice(startIndex, endIndex),
    ...(endWordIndex < words.length || endIndex < characters.length ? [ELLIPSIS] : []),
  ]);
}
