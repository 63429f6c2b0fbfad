import { createPhraseMatcher } from './crisisPhrases/createPhraseMatcher';
import { germanPhrases } from './crisisPhrases/de';
import { englishPhrases } from './crisisPhrases/en';
import { spanishPhrases } from './crisisPhrases/es';
import { italianPhrases } from './crisisPhrases/it';
import { macedonianPhrases } from './crisisPhrases/mk';
import { tokenizeSentences } from './crisisPhrases/tokenizeSentences';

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
  const sentences = tokenizeSentences(text);
  return MATCHERS.some((matchesSentences) => matchesSentences(sentences));
}
