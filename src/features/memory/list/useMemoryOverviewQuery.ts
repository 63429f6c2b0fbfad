import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/queries/databaseQueries';
import { MEMORY_ITEMS_KEY } from '@/queries/memoryItems';
import {
  getCurrentNarrative,
  summarizeMemoryKinds,
  type MemoryKindSummary,
} from '@/storage/memoryItemRepository';

import { loadSelectedMemoryItems } from '../loadSharedMemoryItems';
import { getNarrativeStatus, type NarrativeStatus } from '../narrative/getNarrativeStatus';

export interface MemoryOverview {
  kindSummaries: MemoryKindSummary[];
  /** The items that a request holds while memory is on. */
  selectedItemIds: string[];
  narrativeStatus: NarrativeStatus;
}

export function useMemoryOverviewQuery(): UseQueryResult<MemoryOverview> {
  return useDatabaseQuery([...MEMORY_ITEMS_KEY, 'overview'], async (transaction) => {
    const kindSummaries = await summarizeMemoryKinds(transaction);
    const selectedItems = await loadSelectedMemoryItems(transaction);
    return {
      kindSummaries,
      selectedItemIds: selectedItems.map(({ id }) => id),
      narrativeStatus: getNarrativeStatus(await getCurrentNarrative(transaction), kindSummaries),
    };
  });
}
