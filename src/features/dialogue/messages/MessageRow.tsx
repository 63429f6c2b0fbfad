import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';
import type { Conversation, Message, Stored } from '@/types/entities';

import { AiNotice } from './AiNotice';
import { isAiNoticeDue } from './isAiNoticeDue';
import { PersonaReply } from './PersonaReply';
import { StreamingReply } from './StreamingReply';
import { SystemMessage } from './SystemMessage';
import { UnreadableMessage } from './UnreadableMessage';
import { UserMessage, type UnsentMessageActions } from './UserMessage';
import type { PendingReply } from '../sending/PendingReply';

interface MessageRowProps {
  conversation: Conversation;
  message: Stored<Message>;
  previousMessage: Message | undefined;
  pendingReply: PendingReply | undefined;
  wasRefused: boolean;
  isHighlighted: boolean;
  unsentActions: UnsentMessageActions;
}

export function MessageRow({
  conversation,
  message,
  previousMessage,
  pendingReply,
  wasRefused,
  isHighlighted,
  unsentActions,
}: MessageRowProps): ReactNode {
  const { colors } = useTheme();
  const personaId = message.personaId ?? conversation.personaId;
  const isUnsent = message.deliveryStatus === 'unsent';
  // The message becomes sent in the same read that returns its reply, so the two never overlap.
  const isAwaitingReply = isUnsent && pendingReply?.userMessage.id === message.id;
  const hasAiNotice =
    previousMessage !== undefined &&
    isAiNoticeDue(conversation.startedAt, previousMessage.createdAt, message.createdAt);

  function renderContent(): ReactNode {
    if (message.role === 'system') {
      return <SystemMessage systemEvent={message.systemEvent} personaId={personaId} />;
    }
    if (message.isUnreadable) {
      return <UnreadableMessage messageId={message.id} />;
    }
    if (message.role === 'persona') {
      return <PersonaReply message={message} personaId={personaId} />;
    }
    return (
      <UserMessage
        message={message}
        hasFailed={isUnsent && !isAwaitingReply}
        // A provider's content filter can refuse a message about self-harm before any flag is set.
        hasHelpLink={message.safetyFlag || wasRefused}
        actions={conversation.status === 'active' ? unsentActions : undefined}
      />
    );
  }

  return (
    <View style={[styles.row, isHighlighted && { backgroundColor: colors.accentTint }]}>
      {hasAiNotice && <AiNotice instant={message.createdAt} />}
      {renderContent()}
      {isAwaitingReply && <StreamingReply pendingReply={pendingReply} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
