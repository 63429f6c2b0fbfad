import type { MemoryItem } from '@/types/entities';

import entries from './memoryItems.json';
import { getSampleId, getSampleInstant } from './sampleValues';

const SOURCE_ENTITY_TYPES = {
  dream: 'dream',
  conversation: 'conversation',
  association: 'session',
} as const;

/** An item's source is the dream, conversation or word test of the same day. */
export function buildSampleMemoryItems(now: Date): MemoryItem[] {
  return entries.map(({ daysAgo, kind, text, ...entry }) => {
    const sourceType = entry.sourceType as MemoryItem['sourceType'];
    const createdAt = getSampleInstant(now, daysAgo, 22);
    return {
      id: getSampleId('memoryItem', daysAgo),
      kind: kind as MemoryItem['kind'],
      text,
      sourceType,
      sourceId:
        sourceType === 'manual' ? null : getSampleId(SOURCE_ENTITY_TYPES[sourceType], daysAgo),
      isWithheld: false,
      isAiGenerated: kind === 'narrative',
      createdAt,
      updatedAt: createdAt,
    };
  });
}
