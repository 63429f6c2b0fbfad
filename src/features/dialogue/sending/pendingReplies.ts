// A pending reply is the variables of a running mutation, so it outlives the screen that began it.

import { useMutationState, type MutationFilters, type QueryClient } from '@tanstack/react-query';

import type { PendingReply } from './PendingReply';

export function getReplyMutationKey(conversationId: string): string[] {
  return ['reply', conversationId];
}

export function usePendingReply(conversationId: string): PendingReply | undefined {
  return useMutationState({
    filters: buildFilters(conversationId),
    select: ({ state }) => state.variables as PendingReply,
  })[0];
}

export function findPendingReply(
  queryClient: QueryClient,
  conversationId: string,
): PendingReply | undefined {
  const [mutation] = queryClient.getMutationCache().findAll(buildFilters(conversationId));
  return mutation?.state.variables as PendingReply | undefined;
}

export function cancelPendingReply(queryClient: QueryClient, conversationId: string): void {
  findPendingReply(queryClient, conversationId)?.abortController.abort();
}

function buildFilters(conversationId: string): MutationFilters {
  return { mutationKey: getReplyMutationKey(conversationId), status: 'pending' };
}
