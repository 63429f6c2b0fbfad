import type { Dream } from '@/types/entities';
import { truncateText } from '@/utils/codePoints';

const FALLBACK_TITLE_LENGTH = 48;

/** Returns the dream's title, or its first words if it has none. */
export function getDreamTitle({ title, narrative }: Pick<Dream, 'title' | 'narrative'>): string {
  return title || truncateText(narrative, FALLBACK_TITLE_LENGTH);
}
