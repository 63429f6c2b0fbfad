import type { UseQueryResult } from '@tanstack/react-query';

import { listSourceConversations, type ConversationSummary } from '@/storage/conversationSummaries';

import { useDatabaseQuery } from './databaseQueries';

/** The conversations started from a dream or association session, most recently changed first. */
export function useSourceConversationsQuery(
  sourceId: string,
): UseQueryResult<ConversationSummary[]> {
  return useDatabaseQuery(['conversations', 'source', sourceId], (transaction) =>
    listSourceConversations(transaction, sourceId),
  );
}
