import { useNavigation } from '@react-navigation/native';

import { useAiAccess } from '@/features/auth/useAiAccess';
import { useGuardedAction } from '@/hooks/useGuardedAction';
import { useUserSettingsQuery } from '@/queries/userSettings';
import type { ConversationSummary } from '@/storage/conversationSummaries';

import { usePendingReply } from './sending/pendingReplies';
import { useConversationEnd } from './useConversationEnd';

/**
 * Returns a function that ends `conversation` if it is active, and asks for memory suggestions.
 * Returns null with memory off, before the first reply, and while a reply is pending.
 */
export function useReflectionOffer(conversation: ConversationSummary): (() => void) | null {
  const navigation = useNavigation();
  const isMemoryEnabled = useUserSettingsQuery().data?.memoryEnabled;
  const pendingReply = usePendingReply(conversation.id);
  const requestAiAccess = useAiAccess();
  const endConversation = useConversationEnd(conversation.id);

  const openSuggestions = useGuardedAction(async () => {
    if (await requestAiAccess()) {
      await endConversation();
      navigation.navigate('MemorySuggestions', { conversationId: conversation.id });
    }
  });

  const isOffered = isMemoryEnabled && conversation.hasReply && !pendingReply;
  return isOffered ? openSuggestions : null;
}
