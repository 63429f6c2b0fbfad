import type { AssociationItem } from '@/types/entities';

import { isMarkedPause, type LatencyStatistics } from './latencyStatistics';

/** A `flagReason`, with `slow` split by the length of the pause. */
export type FlagCategory = 'markedPause' | 'slightPause' | 'empty' | 'repeat';

export function getFlagCategory(
  flaggedItem: Pick<AssociationItem, 'flagReason' | 'latencyMs'>,
  statistics: LatencyStatistics | null,
): FlagCategory {
  const { flagReason, latencyMs } = flaggedItem;
  if (flagReason === 'empty' || flagReason === 'repeat') {
    return flagReason;
  }
  return statistics && isMarkedPause(latencyMs, statistics) ? 'markedPause' : 'slightPause';
}
