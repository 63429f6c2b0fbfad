import type { MemoryItem, Stored } from '@/types/entities';

/** `noInput` means that there is no theme or question to generate a narrative from. */
export type NarrativeStatus = 'noInput' | 'missing' | 'outdated' | 'current';

/** `items` holds each kind newest first. */
export function getNarrativeStatus(items: Stored<MemoryItem>[]): NarrativeStatus {
  const narrative = items.find(({ kind }) => kind === 'narrative');
  const inputItems = items.filter(
    ({ kind, isUnreadable }) => kind !== 'narrative' && !isUnreadable,
  );
  if (inputItems.length === 0) {
    return 'noInput';
  }
  if (!narrative) {
    return 'missing';
  }
  // Compared with `createdAt`, because correcting a narrative does not add newer items to it.
  const hasNewerInput = inputItems.some(({ updatedAt }) => updatedAt > narrative.createdAt);
  return hasNewerInput || narrative.isWithheld || narrative.isUnreadable ? 'outdated' : 'current';
}
