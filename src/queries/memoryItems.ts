import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { deleteDraft } from '@/storage/draftRepository';
import { getCurrentNarrative, insertMemoryItem } from '@/storage/memoryItemRepository';
import type { DraftKey, MemoryItem, Stored } from '@/types/entities';
import { getCurrentInstant } from '@/utils/dates';

import { useDatabaseQuery } from './databaseQueries';

export const MEMORY_ITEMS_KEY = ['memoryItems'];

export type NewMemoryItem = Omit<MemoryItem, 'id' | 'isWithheld' | 'createdAt' | 'updatedAt'>;

export function useCurrentNarrativeQuery(): UseQueryResult<Stored<MemoryItem> | null> {
  return useDatabaseQuery([...MEMORY_ITEMS_KEY, 'currentNarrative'], getCurrentNarrative);
}

function useMemoryItemsMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: MEMORY_ITEMS_KEY }),
  });
}

/** Deletes the draft at `draftKey` in the same transaction. */
export function useCreateMemoryItemMutation(): UseMutationResult<
  void,
  Error,
  { item: NewMemoryItem; draftKey?: DraftKey }
> {
  const database = useDatabase();
  const { crypto } = useDependencies();
  return useMemoryItemsMutation(({ item, draftKey }) =>
    database.runTransaction(async (transaction) => {
      const now = getCurrentInstant();
      await insertMemoryItem(transaction, {
        ...item,
        id: crypto.createUuid(),
        isWithheld: false,
        createdAt: now,
        updatedAt: now,
      });
      if (draftKey) {
        await deleteDraft(transaction, draftKey);
      }
    }),
  );
}
