import type { Dream } from '@/types/entities';

import { createPhraseMatcher, DREAM_MARKER } from './crisisPhrases/createPhraseMatcher';
import { germanPhrases } from './crisisPhrases/de';
import { englishPhrases } from './crisisPhrases/en';
import { spanishPhrases } from './crisisPhrases/es';
import { italianPhrases } from './crisisPhrases/it';
import { macedonianPhrases } from './crisisPhrases/mk';
import { tokenizeSentences } from './crisisPhrases/tokenizeSentences';
import { getDreamQuote } from './getDreamQuote';

const MATCHERS = [
  englishPhrases,
  macedonianPhrases,
  italianPhrases,
  spanishPhrases,
  germanPhrases,
].map(createPhraseMatcher);

/**
 * Whether `text` states the writer's own wish, plan or act of suicide or self-harm. Every language
 * is checked, since people do not always write in the app's. Not meant for dream narratives.
 */
export function containsCrisisLanguage(text: string): boolean {
  return matchesAnyList(tokenizeSentences(text));
}

/**
 * `containsCrisisLanguage` for a message about `dream`. While `text` holds the dream's quote
 * unchanged, each quoted sentence is a dream report: only what follows a waking word can match.
 */
export function containsWakingCrisisLanguage(text: string, dream: Dream): boolean {
  const quote = getDreamQuote(dream);
  // The quote follows a label. Without its colon, a short quote could match part of a typed word.
  const labelledQuote = `: ${quote}`;
  if (!text.includes(labelledQuote)) {
    return containsCrisisLanguage(text);
  }
  const dreamReports = tokenizeSentences(quote).map((sentence) => ` ${DREAM_MARKER} ,${sentence}`);
  return containsCrisisLanguage(text.replace(labelledQuote, '\n')) || matchesAnyList(dreamReports);
}

function matchesAnyList(sentences: string[]): boolean {
  return MATCHERS.some((matchesSentences) => matchesSentences(sentences));
}
