import type { MemoryKindSummary } from '@/storage/memoryItemRepository';
import type { MemoryItem, Stored } from '@/types/entities';

/** `noInput` means that there is no theme or question to generate a narrative from. */
export type NarrativeStatus = 'noInput' | 'missing' | 'outdated' | 'current';

export function getNarrativeStatus(
  narrative: Stored<MemoryItem> | null,
  kindSummaries: MemoryKindSummary[],
): NarrativeStatus {
  const inputSummaries = kindSummaries.filter(({ kind }) => kind !== 'narrative');
  if (inputSummaries.length === 0) {
    return 'noInput';
  }
  if (narrative === null) {
    return 'missing';
  }
  // Compared with `createdAt`, because correcting a narrative does not add newer items to it.
  const hasNewerInput = inputSummaries.some(
    ({ lastUpdatedAt }) => lastUpdatedAt > narrative.createdAt,
  );
  return hasNewerInput || narrative.isWithheld || narrative.isUnreadable ? 'outdated' : 'current';
}
