import { matchMutation, useQueryClient, type MutationState } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getReplyMutationKey } from './pendingReplies';
import type { PendingReply } from './PendingReply';

/** `data` is the body of the finished reply. */
type ReplyState = MutationState<string, Error, PendingReply>;

/** The last reply request to change since mount, even if an earlier screen began it. */
export function useLatestReply(conversationId: string): ReplyState | undefined {
  const queryClient = useQueryClient();
  const [replyState, setReplyState] = useState<ReplyState>();
  useEffect(() => {
    const filters = { mutationKey: getReplyMutationKey(conversationId) };
    return queryClient.getMutationCache().subscribe((event) => {
      if (event.type === 'updated' && matchMutation(filters, event.mutation)) {
        setReplyState(event.mutation.state);
      }
    });
  }, [conversationId, queryClient]);
  return replyState;
}
