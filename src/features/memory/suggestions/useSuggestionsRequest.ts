import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDatabase } from '@/contexts/DatabaseContext';
import { useSession } from '@/contexts/SessionContext';
import { useAiAccess } from '@/features/auth/useAiAccess';
import { useTranslation } from '@/i18n';
import { useRefreshAccountMutation } from '@/queries/account';
import type { NewMemoryItem } from '@/queries/memoryItems';
import { listChatHistory } from '@/storage/messageRepository';

import { loadSharedMemoryItems } from '../loadSharedMemoryItems';

const MAX_MESSAGE_COUNT = 40;

interface SuggestionsRequest {
  /** Undefined until the request succeeds. */
  candidates: NewMemoryItem[] | undefined;
  error: Error | null;
  retryRequest: () => Promise<void>;
}

/** Requests suggestions on mount. It is a mutation, since a query would repeat on invalidation. */
export function useSuggestionsRequest(conversationId: string): SuggestionsRequest {
  const { locale } = useTranslation();
  const database = useDatabase();
  const { api } = useSession();
  const requestAiAccess = useAiAccess();
  const { mutate: refreshAccount } = useRefreshAccountMutation();

  async function fetchCandidates(sourceId: string): Promise<NewMemoryItem[]> {
    const request = await database.runTransaction(async (transaction) => ({
      messages: await listChatHistory(transaction, sourceId, MAX_MESSAGE_COUNT),
      memoryItems: await loadSharedMemoryItems(transaction),
      locale,
    }));
    if (request.messages.length === 0) {
      return [];
    }
    const { themes, questions } = await api.suggestMemoryItems(request);
    const source = { sourceType: 'conversation', sourceId, isAiGenerated: true } as const;
    return [
      ...themes.map((text) => ({ ...source, kind: 'theme' as const, text })),
      ...questions.map((text) => ({ ...source, kind: 'question' as const, text })),
    ];
  }

  const { mutate, data, error } = useMutation({
    mutationFn: fetchCandidates,
    onSettled: () => refreshAccount(),
  });
  useEffect(() => mutate(conversationId), [conversationId, mutate]);

  async function retryRequest(): Promise<void> {
    if (await requestAiAccess()) {
      mutate(conversationId);
    }
  }

  return { candidates: data, error, retryRequest };
}
