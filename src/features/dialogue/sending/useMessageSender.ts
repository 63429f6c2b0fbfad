import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { useToasts } from '@/components';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useAccount } from '@/contexts/SessionContext';
import { useAiAccess } from '@/features/auth/useAiAccess';
import {
  containsCrisisLanguage,
  containsWakingCrisisLanguage,
} from '@/features/safety/containsCrisisLanguage';
import { useCrisisSignal } from '@/features/safety/useCrisisSignal';
import { usePlan } from '@/features/subscription/usePlan';
import { useGuardedAction } from '@/hooks/useGuardedAction';
import { useTranslation } from '@/i18n';
import { useDreamQuery } from '@/queries/dreams';
import { useFlagMessageMutation } from '@/queries/messages';
import {
  moveMessageToEnd,
  storeUserMessage,
  type OutgoingMessage,
} from '@/storage/conversationChanges';
import { getConversation } from '@/storage/conversationRepository';
import type { Conversation, Message } from '@/types/entities';
import { countCodePoints } from '@/utils/codePoints';

import { findSendRestriction, type SendRestriction } from './findSendRestriction';
import { getPaywallReason } from './getPaywallReason';
import { isStopCommand } from './isStopCommand';
import { findPendingReply } from './pendingReplies';
import { useConversationEnd } from '../useConversationEnd';
import { useReplyRequest } from './useReplyRequest';

export interface MessageSender {
  hasRecentCrisisSignal: boolean;
  /** Calls `clearDraft` only for a stop command, or once `body` is stored as a message. */
  sendMessage(body: string, clearDraft: () => void): void;
  retryMessage(message: Message): void;
}

/** `restoreDraft` receives a stored message for which the server then returned 402. */
export function useMessageSender(
  conversation: Conversation,
  restoreDraft: (message: Message) => void,
): MessageSender {
  const { t, locale } = useTranslation();
  const { crypto } = useDependencies();
  const { showError, showErrorMessage } = useToasts();
  const { hasRecentCrisisSignal, reportCrisisSignal } = useCrisisSignal();
  const { mutateAsync: flagMessage } = useFlagMessageMutation();
  const navigation = useNavigation();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const plan = usePlan();
  const premiumLimits = useAccount().limits.premium;
  const requestAiAccess = useAiAccess();
  const endConversation = useConversationEnd(conversation.id);
  // Null unless the conversation started from a dream.
  const sourceDream = useDreamQuery(conversation.sourceId ?? '').data;
  // One guard for sending and retrying, so that only one reply can be pending.
  const runAction = useGuardedAction((action: () => Promise<void>) => action());

  function showRestriction(message: OutgoingMessage, restriction: SendRestriction): void {
    // The crisis sheet and the composer's notice answer this message, with no error on top.
    if (message.safetyFlag) {
      return;
    }
    const reason = getPaywallReason(restriction, countCodePoints(message.body), premiumLimits);
    if (reason && !hasRecentCrisisSignal && navigation.isFocused()) {
      navigation.navigate('Paywall', { reason });
    } else {
      showErrorMessage(t('dialogue.composer.notSent'));
    }
  }

  const requestReply = useReplyRequest(conversation, {
    onSafetyFlag(message) {
      // On a user's message, safetyFlag records that the crisis sheet has opened for it.
      if (!message.safetyFlag) {
        reportCrisisSignal();
        flagMessage(message.id).catch(showError);
      }
    },
    onRestriction(message, restriction) {
      restoreDraft(message);
      showRestriction(message, restriction);
    },
  });

  /** Stores and sends `message`, unless a check refuses it and tells the user why. */
  async function submitMessage(
    message: OutgoingMessage,
    storeMessage: () => Promise<Message>,
  ): Promise<void> {
    // `conversation` does not yet show a persona switch or an end that is still being stored.
    const current = await database.runTransaction((transaction) =>
      getConversation(transaction, conversation.id),
    );
    if (current?.status !== 'active') {
      return;
    }
    if (findPendingReply(queryClient, conversation.id)) {
      return showErrorMessage(t('dialogue.composer.replyPending'));
    }
    const restriction = findSendRestriction(plan, current.personaId, countCodePoints(message.body));
    if (restriction) {
      return showRestriction(message, restriction);
    }
    if (await requestAiAccess()) {
      requestReply(await storeMessage(), current.personaId);
    }
  }

  async function sendMessage(body: string, clearDraft: () => void): Promise<void> {
    if (isStopCommand(body, locale)) {
      clearDraft();
      return endConversation();
    }
    // Before every check that can refuse the message, so that none of them can block help.
    const safetyFlag = sourceDream
      ? containsWakingCrisisLanguage(body, sourceDream)
      : containsCrisisLanguage(body);
    if (safetyFlag) {
      reportCrisisSignal();
    }
    const message = { id: crypto.createUuid(), conversationId: conversation.id, body, safetyFlag };
    await submitMessage(message, async () => {
      const storedMessage = await database.runTransaction((transaction) =>
        storeUserMessage(transaction, message),
      );
      clearDraft();
      return storedMessage;
    });
  }

  function retryMessage(message: Message): Promise<void> {
    return submitMessage(message, () =>
      database.runTransaction((transaction) => moveMessageToEnd(transaction, message)),
    );
  }

  return {
    hasRecentCrisisSignal,
    sendMessage: (body, clearDraft) => runAction(() => sendMessage(body, clearDraft)),
    retryMessage: (message) => runAction(() => retryMessage(message)),
  };
}
