import type { Translate } from '@/i18n';
import { countCodePoints } from '@/utils/codePoints';

// Lengths are in code points, as on the server.
export const MAX_NARRATIVE_LENGTH = 20_000;
export const MAX_TITLE_LENGTH = 80;
export const MAX_TAG_LENGTH = 80;
export const MAX_ASSOCIATION_LENGTH = 2000;
export const MAX_ASSOCIATION_COUNT = 20;

/** Returns an error message if `text`, once trimmed, is longer than `maxLength`. */
export function getLengthError(text: string, maxLength: number, t: Translate): string | undefined {
  const excessLength = countCodePoints(text.trim()) - maxLength;
  return excessLength > 0
    ? t('dreams.errors.tooLong', { count: excessLength, maxLength })
    : undefined;
}
