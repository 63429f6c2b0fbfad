import {
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { deleteDraft } from '@/storage/draftRepository';
import {
  deleteMemoryItems,
  getCurrentNarrative,
  getMemoryItem,
  insertMemoryItem,
  listMemoryItemsOfKind,
  updateMemoryItem,
} from '@/storage/memoryItemRepository';
import type { DraftKey, MemoryItem, Stored } from '@/types/entities';
import { getCurrentInstant } from '@/utils/dates';

import { useDatabaseQuery, usePagedDatabaseQuery } from './databaseQueries';

export const MEMORY_ITEMS_KEY = ['memoryItems'];

// The three kinds share one screen, so a long first page would bury the sections below it.
const FIRST_PAGE_SIZE = 5;

export type NewMemoryItem = Omit<MemoryItem, 'id' | 'isWithheld' | 'createdAt' | 'updatedAt'>;

export function useMemoryItemsQuery(
  kind: MemoryItem['kind'],
): UseInfiniteQueryResult<Stored<MemoryItem>[]> {
  return usePagedDatabaseQuery([...MEMORY_ITEMS_KEY, 'list', kind], (transaction, { cursor }) =>
    listMemoryItemsOfKind(transaction, kind, {
      cursor,
      pageSize: cursor === null ? FIRST_PAGE_SIZE : undefined,
    }),
  );
}

export function useMemoryItemQuery(id: string): UseQueryResult<Stored<MemoryItem> | null> {
  return useDatabaseQuery([...MEMORY_ITEMS_KEY, 'detail', id], (transaction) =>
    getMemoryItem(transaction, id),
  );
}

export function useCurrentNarrativeQuery(): UseQueryResult<Stored<MemoryItem> | null> {
  return useDatabaseQuery([...MEMORY_ITEMS_KEY, 'currentNarrative'], getCurrentNarrative);
}

export function useMemoryItemsMutation<Variables>(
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

export function useUpdateMemoryItemMutation(): UseMutationResult<
  void,
  Error,
  Pick<MemoryItem, 'id' | 'kind' | 'text'>
> {
  const database = useDatabase();
  return useMemoryItemsMutation((item) =>
    database.runDeletion(async (transaction) => {
      await updateMemoryItem(transaction, { ...item, updatedAt: getCurrentInstant() });
      await deleteDraft(transaction, { kind: 'memoryItem', ownerId: item.id });
    }),
  );
}

export function useDeleteMemoryItemMutation(): UseMutationResult<
  void,
  Error,
  { item: MemoryItem; shouldDeleteNarrative: boolean }
> {
  const database = useDatabase();
  return useMemoryItemsMutation(({ item, shouldDeleteNarrative }) =>
    database.runDeletion((transaction) =>
      deleteMemoryItems(transaction, [item], { shouldDeleteNarrative }),
    ),
  );
}
