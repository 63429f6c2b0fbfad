import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import {
  endConversation,
  startConversation,
  switchPersona,
  type NewConversation,
} from '@/storage/conversationChanges';
import {
  getConversationSummary,
  listConversationSummaries,
  listSourceConversations,
  type ConversationSummary,
} from '@/storage/conversationSummaries';
import type { Transaction } from '@/storage/JournalDatabase';
import type { PersonaId } from '@/types/entities';

import { useDatabaseQuery, usePagedDatabaseQuery } from './databaseQueries';

export function useConversationsQuery(): UseInfiniteQueryResult<ConversationSummary[]> {
  return usePagedDatabaseQuery(['conversations', 'list'], listConversationSummaries);
}

export function useConversationQuery(id: string): UseQueryResult<ConversationSummary | null> {
  return useDatabaseQuery(['conversations', 'summary', id], (transaction) =>
    getConversationSummary(transaction, id),
  );
}

/** The conversations started from a dream or association session, most recently changed first. */
export function useSourceConversationsQuery(
  sourceId: string,
): UseQueryResult<ConversationSummary[]> {
  return useDatabaseQuery(['conversations', 'source', sourceId], (transaction) =>
    listSourceConversations(transaction, sourceId),
  );
}

export async function invalidateConversationQueries(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: ['messages'] }),
    queryClient.invalidateQueries({ queryKey: ['conversations'] }),
  ]);
}

/** Runs `applyChange` in a transaction, then reloads the conversations and their messages. */
export function useConversationMutation<Variables>(
  applyChange: (transaction: Transaction, variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) =>
      database.runTransaction((transaction) => applyChange(transaction, variables)),
    onSuccess: () => invalidateConversationQueries(queryClient),
  });
}

export function useStartConversationMutation(): UseMutationResult<void, Error, NewConversation> {
  return useConversationMutation(startConversation);
}

export function useSwitchPersonaMutation(
  conversationId: string,
): UseMutationResult<void, Error, PersonaId> {
  const { crypto } = useDependencies();
  return useConversationMutation((transaction, personaId) =>
    switchPersona(transaction, { id: crypto.createUuid(), conversationId }, personaId),
  );
}

export function useEndConversationMutation(
  conversationId: string,
): UseMutationResult<void, Error, void> {
  const { crypto } = useDependencies();
  return useConversationMutation((transaction) =>
    endConversation(transaction, { id: crypto.createUuid(), conversationId }),
  );
}
