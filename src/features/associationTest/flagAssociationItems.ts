import type { AssociationItem } from '@/types/entities';
import { splitNormalizedWords } from '@/utils/normalizeText';

import { computeLatencyStatistics, isEmptyResponse } from './latencyStatistics';

type Answer = Pick<AssociationItem, 'stimulus' | 'response' | 'latencyMs'>;
type Flag = Pick<AssociationItem, 'flagged' | 'flagReason'>;

/** Adds the first reason that applies to each item: `empty`, then `repeat`, then `slow`. */
export function flagAssociationItems<Item extends Answer>(items: Item[]): (Item & Flag)[] {
  const thresholdMs = computeLatencyStatistics(items)?.thresholdMs ?? Infinity;
  return items.map((item) => {
    const flagReason = getFlagReason(item, thresholdMs);
    return { ...item, flagged: flagReason !== null, flagReason };
  });
}

function getFlagReason(
  { stimulus, response, latencyMs }: Answer,
  thresholdMs: number,
): Flag['flagReason'] {
  if (isEmptyResponse(response)) {
    return 'empty';
  }
  if (getComparisonKey(response) === getComparisonKey(stimulus)) {
    return 'repeat';
  }
  return latencyMs > thresholdMs ? 'slow' : null;
}

function getComparisonKey(text: string): string {
  const words = splitNormalizedWords(text);
  return (words[0] === 'to' ? words.slice(1) : words).join('');
}
