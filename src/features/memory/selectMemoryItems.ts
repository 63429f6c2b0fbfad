import type { MemoryItem, Stored } from '@/types/entities';

export const MAX_SHARED_ITEM_COUNT = 15;

/** Picks the items for an AI request: the current narrative, then the most recently updated. */
export function selectMemoryItems(items: Stored<MemoryItem>[]): Stored<MemoryItem>[] {
  const sortedItems = [...items].sort(compareNewestFirst);
  const currentNarrative = sortedItems.filter(({ kind }) => kind === 'narrative').slice(0, 1);
  const themesAndQuestions = sortedItems.filter(({ kind }) => kind !== 'narrative');
  return [...currentNarrative, ...themesAndQuestions]
    .filter(({ isWithheld, isUnreadable }) => !isWithheld && !isUnreadable)
    .slice(0, MAX_SHARED_ITEM_COUNT);
}

// The order of the stored lists: `updatedAt`, then `id`, both descending.
function compareNewestFirst(first: MemoryItem, second: MemoryItem): number {
  return first.updatedAt + first.id < second.updatedAt + second.id ? 1 : -1;
}
