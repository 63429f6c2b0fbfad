import {
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useDatabase } from '@/contexts/DatabaseContext';
import { moveMessageToDraft } from '@/storage/conversationChanges';
import {
  deleteMessage,
  getCursorAfterMessage,
  listConversationMessages,
  updateMessage,
} from '@/storage/messageRepository';
import type { Message, Stored } from '@/types/entities';

import { invalidateConversationQueries, useConversationMutation } from './conversations';
import { usePagedDatabaseQuery } from './databaseQueries';

// Less than a page, so that the anchor is on the first one.
const MESSAGES_AFTER_ANCHOR = 20;

/** Pages back from the newest message or, if given, from shortly after `anchorMessageId`. */
export function useMessagesQuery(
  conversationId: string,
  anchorMessageId?: string,
): UseInfiniteQueryResult<Stored<Message>[]> {
  return usePagedDatabaseQuery(
    ['messages', conversationId, anchorMessageId],
    async (transaction, request) => {
      const cursor =
        request.cursor === null && anchorMessageId
          ? await getCursorAfterMessage(transaction, anchorMessageId, MESSAGES_AFTER_ANCHOR)
          : request.cursor;
      return listConversationMessages(transaction, conversationId, { cursor });
    },
  );
}

export function useFlagMessageMutation(): UseMutationResult<void, Error, string> {
  return useConversationMutation((transaction, messageId) =>
    updateMessage(transaction, messageId, { safetyFlag: true }),
  );
}

export function useMoveMessageToDraftMutation(): UseMutationResult<
  void,
  Error,
  { message: Message; draftBody: string }
> {
  return useConversationMutation((transaction, { message, draftBody }) =>
    moveMessageToDraft(transaction, message, draftBody),
  );
}

export function useDeleteUnreadableMessageMutation(): UseMutationResult<void, Error, string> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (messageId) =>
      database.runDeletion((transaction) => deleteMessage(transaction, messageId)),
    onSuccess: () => invalidateConversationQueries(queryClient),
  });
}
