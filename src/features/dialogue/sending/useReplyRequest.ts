import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useToasts } from '@/components';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useSession } from '@/contexts/SessionContext';
import { loadSharedMemoryItems } from '@/features/memory/loadSharedMemoryItems';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';
import { useRefreshAccountMutation } from '@/queries/account';
import { invalidateConversationQueries } from '@/queries/conversations';
import { hasErrorCode } from '@/services/ApiError';
import { streamReply } from '@/services/streamReply';
import { storeReply } from '@/storage/conversationChanges';
import { listChatHistory } from '@/storage/messageRepository';
import type { ApiSchemas } from '@/types/api';
import type { Conversation, Message, PersonaId } from '@/types/entities';

import { SEND_RESTRICTIONS, type SendRestriction } from './findSendRestriction';
import { getReplyMutationKey } from './pendingReplies';
import { PendingReply } from './PendingReply';
import { useLatestReply } from './useLatestReply';

const MAX_REQUEST_MESSAGE_COUNT = 20;

/** Both also run after the screen has unmounted. */
interface ReplyCallbacks {
  onSafetyFlag(userMessage: Message): void;
  onRestriction(userMessage: Message, restriction: SendRestriction): void;
}

/** Returns a function that requests and stores the reply to a stored, unsent message. */
export function useReplyRequest(
  conversation: Conversation,
  { onSafetyFlag, onRestriction }: ReplyCallbacks,
): (userMessage: Message, personaId: PersonaId) => void {
  const { locale } = useTranslation();
  const { createWebSocket, crypto } = useDependencies();
  const { api } = useSession();
  const { showError } = useToasts();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { mutate: refreshAccount } = useRefreshAccountMutation();
  const navigation = useNavigation();
  const latestReply = useLatestReply(conversation.id);
  const wasCancelled = hasErrorCode(latestReply?.error, 'cancelled');

  useAnnouncement(latestReply?.data);
  // A cancelled reply counts. Ending makes no network call, so the count is fetched on leaving.
  useEffect(() => {
    if (wasCancelled) {
      return navigation.addListener('beforeRemove', () => refreshAccount());
    }
  }, [navigation, refreshAccount, wasCancelled]);

  function loadRequest({
    userMessage,
    personaId,
  }: PendingReply): Promise<ApiSchemas['ChatRequest']> {
    return database.runTransaction(async (transaction) => ({
      personaId,
      systemPromptKey: conversation.systemPromptKey,
      messages: [
        ...(await listChatHistory(transaction, conversation.id, MAX_REQUEST_MESSAGE_COUNT - 1)),
        { role: 'user', body: userMessage.body },
      ],
      memoryItems: await loadSharedMemoryItems(transaction),
      locale,
    }));
  }

  async function receiveReply(pendingReply: PendingReply): Promise<string> {
    const { userMessage, personaId } = pendingReply;
    // Reloading any earlier would briefly show userMessage as failed.
    void invalidateConversationQueries(queryClient);
    const response = await streamReply({
      api,
      createWebSocket,
      request: await loadRequest(pendingReply),
      signal: pendingReply.abortController.signal,
      onDelta: pendingReply.appendText,
      onSafetyFlag: () => onSafetyFlag(userMessage),
    });
    const safetyFlag = response.safetyFlag || userMessage.safetyFlag;
    const reply = { id: crypto.createUuid(), personaId, body: response.reply, safetyFlag };
    await database.runTransaction((transaction) => storeReply(transaction, userMessage, reply));
    await invalidateConversationQueries(queryClient);
    return reply.body;
  }

  const mutation = useMutation({
    mutationKey: getReplyMutationKey(conversation.id),
    mutationFn: receiveReply,
    onSettled(_replyBody, error, { userMessage }) {
      if (hasErrorCode(error, 'cancelled')) {
        return;
      }
      refreshAccount();
      const restriction = SEND_RESTRICTIONS.find((code) => hasErrorCode(error, code));
      if (restriction) {
        onRestriction(userMessage, restriction);
      } else if (error) {
        showError(error);
      }
    },
  });

  return (userMessage, personaId) => mutation.mutate(new PendingReply(userMessage, personaId));
}
