import { useQueryClient } from '@tanstack/react-query';

import { useEndConversationMutation } from '@/queries/conversations';

import { cancelPendingReply } from './sending/pendingReplies';

/** Returns a function that cancels any pending reply and ends the conversation, even offline. */
export function useConversationEnd(conversationId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  const { mutateAsync } = useEndConversationMutation(conversationId);
  return function endConversation() {
    cancelPendingReply(queryClient, conversationId);
    return mutateAsync();
  };
}
