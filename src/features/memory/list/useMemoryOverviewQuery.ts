import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/queries/databaseQueries';
import { MEMORY_ITEMS_KEY } from '@/queries/memoryItems';
import {
  getNarrativeProposal,
  type NarrativeProposal,
} from '@/storage/narrativeProposalRepository';

import { listNewestMemoryItems } from '../loadSharedMemoryItems';
import { getNarrativeStatus, type NarrativeStatus } from '../narrative/getNarrativeStatus';
import { selectMemoryItems } from '../selectMemoryItems';

export interface MemoryOverview {
  /** True if there is a memory item or a narrative proposal. */
  hasContent: boolean;
  /** The items that a request holds while memory is on. */
  selectedItemIds: string[];
  narrativeStatus: NarrativeStatus;
  narrativeProposal: NarrativeProposal | null;
}

export function useMemoryOverviewQuery(): UseQueryResult<MemoryOverview> {
  return useDatabaseQuery([...MEMORY_ITEMS_KEY, 'overview'], async (transaction) => {
    const items = await listNewestMemoryItems(transaction);
    const narrativeProposal = await getNarrativeProposal(transaction);
    return {
      hasContent: items.length > 0 || narrativeProposal !== null,
      selectedItemIds: selectMemoryItems(items).map(({ id }) => id),
      narrativeStatus: getNarrativeStatus(items),
      narrativeProposal,
    };
  });
}
