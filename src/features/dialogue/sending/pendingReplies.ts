// A pending reply is the variables of a running mutation, so it outlives the screen that began it.

import {
  useMutationState,
  useQueryClient,
  type MutationFilters,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PendingReply } from './PendingReply';

const REPLY_MUTATION_NAME = 'reply';

export function getReplyMutationKey(conversationId: string): string[] {
  return [REPLY_MUTATION_NAME, conversationId];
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

/** Cancels every pending reply when the journal closes, since none could be stored. */
export function usePendingReplyCleanup(): void {
  const queryClient = useQueryClient();
  useEffect(
    () => () =>
      queryClient
        .getMutationCache()
        .findAll({ mutationKey: [REPLY_MUTATION_NAME], status: 'pending' })
        .forEach(({ state }) => (state.variables as PendingReply).abortController.abort()),
    [queryClient],
  );
}

function buildFilters(conversationId: string): MutationFilters {
  return { mutationKey: getReplyMutationKey(conversationId), status: 'pending' };
}
