import {
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDatabase } from '@/contexts/DatabaseContext';
import {
  listAssociationItems,
  listFlaggedAssociationItems,
  listRecurringWords,
  updateAssociationItemNote,
  type RecurringWord,
} from '@/storage/associationItemRepository';
import {
  getAssociationSession,
  getUnfinishedAssociationSession,
  listAssociationSessions,
} from '@/storage/associationSessionRepository';
import { deleteDraft } from '@/storage/draftRepository';
import type { AssociationItem, AssociationSession, Stored } from '@/types/entities';

import { useDatabaseQuery, usePagedDatabaseQuery } from './databaseQueries';

export const ASSOCIATION_SESSIONS_KEY = ['associationSessions'];

/** The prefix of the queries that hold all of a session's items. */
export const SESSION_DETAILS_KEY = [...ASSOCIATION_SESSIONS_KEY, 'details'];

export interface SessionSummary extends AssociationSession {
  flaggedItems: Stored<AssociationItem>[];
}

export interface SessionDetails extends AssociationSession {
  items: Stored<AssociationItem>[];
}

export function useSessionSummariesQuery(): UseInfiniteQueryResult<SessionSummary[]> {
  return usePagedDatabaseQuery(
    [...ASSOCIATION_SESSIONS_KEY, 'list'],
    async (transaction, request) => {
      const { items: sessions, nextCursor } = await listAssociationSessions(transaction, request);
      const sessionIds = sessions.map(({ id }) => id);
      const flaggedItems = await listFlaggedAssociationItems(transaction, sessionIds);
      const summaries = sessions.map((session) => ({
        ...session,
        flaggedItems: flaggedItems.filter(({ sessionId }) => sessionId === session.id),
      }));
      return { items: summaries, nextCursor };
    },
  );
}

export function useSessionDetailsQuery(id: string): UseQueryResult<SessionDetails | null> {
  return useDatabaseQuery([...SESSION_DETAILS_KEY, id], async (transaction) => {
    const session = await getAssociationSession(transaction, id);
    return session && { ...session, items: await listAssociationItems(transaction, id) };
  });
}

export function useUnfinishedSessionQuery(): UseQueryResult<AssociationSession | null> {
  return useDatabaseQuery(
    [...ASSOCIATION_SESSIONS_KEY, 'unfinished'],
    getUnfinishedAssociationSession,
  );
}

export function useRecurringWordsQuery(): UseQueryResult<RecurringWord[]> {
  return useDatabaseQuery([...ASSOCIATION_SESSIONS_KEY, 'recurringWords'], listRecurringWords);
}

export function useSaveNoteMutation(itemId: string): UseMutationResult<void, Error, string> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (note) =>
      database.runDeletion(async (transaction) => {
        await updateAssociationItemNote(transaction, itemId, note);
        await deleteDraft(transaction, { kind: 'associationNote', ownerId: itemId });
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SESSION_DETAILS_KEY }),
  });
}
