import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDatabase } from '@/contexts/DatabaseContext';
import {
  getDream,
  listDreams,
  listDreamsByIds,
  updateDream,
  type DreamUpdate,
} from '@/storage/dreamRepository';
import type { Transaction } from '@/storage/JournalDatabase';
import { loadTaggedDreams, type TaggedDream } from '@/storage/loadTaggedDreams';
import { saveDreamContent, type DreamSubmission } from '@/storage/saveDreamContent';
import type { CalendarDate, Dream, Stored } from '@/types/entities';

import { usePagedDatabaseQuery } from './databaseQueries';

const DETAIL_KEY = ['dreams', 'detail'];
const LIST_KEY = ['dreams', 'list'];
const TAGS_KEY = ['dreams', 'tags'];

// Structural sharing copies objects by assignment, which drops an association to "__proto__".
const WITHOUT_STRUCTURAL_SHARING = { structuralSharing: false };

export function useDreamsQuery(): UseInfiniteQueryResult<Stored<Dream>[]> {
  return usePagedDatabaseQuery(LIST_KEY, listDreams);
}

export function useDreamsByIdsQuery(ids: string[]): UseInfiniteQueryResult<Stored<Dream>[]> {
  return usePagedDatabaseQuery([...LIST_KEY, ids], (transaction, request) =>
    listDreamsByIds(transaction, ids, request),
  );
}

export function useDreamQuery(id: string): UseQueryResult<Stored<Dream> | null> {
  const database = useDatabase();
  return useQuery({
    queryKey: [...DETAIL_KEY, id],
    queryFn: () => database.runTransaction((transaction) => getDream(transaction, id)),
    ...WITHOUT_STRUCTURAL_SHARING,
  });
}

/** The tags of the dreams from `startDate` on, or of all dreams, newest first. */
export function useTaggedDreamsQuery(
  startDate?: CalendarDate,
  onProgress?: (fraction: number) => void,
): UseQueryResult<TaggedDream[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: [...TAGS_KEY, { startDate }],
    queryFn: ({ signal }) => loadTaggedDreams(database, { startDate, signal, onProgress }),
    ...WITHOUT_STRUCTURAL_SHARING,
  });
}

export function useSaveDreamMutation(): UseMutationResult<void, Error, DreamSubmission> {
  return useDreamMutation(saveDreamContent);
}

export function useUpdateDreamMutation(id: string): UseMutationResult<void, Error, DreamUpdate> {
  return useDreamMutation((transaction, getChanges) => updateDream(transaction, id, getChanges));
}

interface BulkDreamUpdate {
  isMatch: (dream: TaggedDream) => boolean;
  getChanges: DreamUpdate;
}

/** Updates every matching dream in one transaction, and is pending until the tags are reread. */
export function useUpdateMatchingDreamsMutation(): UseMutationResult<void, Error, BulkDreamUpdate> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ isMatch, getChanges }) {
      const dreams = (await loadTaggedDreams(database)).filter(isMatch);
      await database.runDeletion(async (transaction) => {
        for (const { id } of dreams) {
          await updateDream(transaction, id, getChanges);
        }
      });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['dreams'] }),
  });
}

function useDreamMutation<Variables>(
  writeChanges: (transaction: Transaction, variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) =>
      database.runDeletion((transaction) => writeChanges(transaction, variables)),
    async onSuccess() {
      // Invalidation alone would let a first scan finish with the pages that it has already read.
      await queryClient.cancelQueries({ queryKey: TAGS_KEY });
      await queryClient.invalidateQueries({ queryKey: DETAIL_KEY });
      // Not awaited, so that a save takes as long in a large journal as in a small one.
      void queryClient.invalidateQueries({ queryKey: LIST_KEY });
      void queryClient.invalidateQueries({ queryKey: TAGS_KEY });
    },
  });
}
