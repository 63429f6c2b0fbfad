import type { Dream } from '@/types/entities';
import { truncateText } from '@/utils/codePoints';

const DREAM_QUOTE_LENGTH = 550;

/** The part of a narrative that the opening message of a conversation about the dream holds. */
export function getDreamQuote({ narrative }: Dream): string {
  return truncateText(narrative, DREAM_QUOTE_LENGTH);
}
