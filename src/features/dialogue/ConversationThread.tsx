import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryBoundary } from '@/components';
import { useInitialDraftQuery } from '@/queries/drafts';
import type { ConversationSummary } from '@/storage/conversationSummaries';
import type { Message } from '@/types/entities';

import { Composer, type ComposerHandle } from './composer/Composer';
import { MessageList } from './messages/MessageList';
import { useMessageSender } from './sending/useMessageSender';

interface ConversationThreadProps {
  conversation: ConversationSummary;
  highlightedMessageId?: string;
}

export function ConversationThread({
  conversation,
  highlightedMessageId,
}: ConversationThreadProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const composerRef = useRef<ComposerHandle>(null);
  const draftQuery = useInitialDraftQuery({ kind: 'message', ownerId: conversation.id });
  const sender = useMessageSender(conversation, (message) =>
    composerRef.current?.restoreMessage(message),
  );

  function editMessage(message: Message): void {
    composerRef.current?.restoreMessage(message);
    composerRef.current?.focusInput();
  }

  function insertQuestion(question: string): void {
    composerRef.current?.insertQuestion(question);
    composerRef.current?.focusInput();
  }

  return (
    <QueryBoundary query={draftQuery}>
      {(initialText) => (
        // The open keyboard covers the bottom safe area, so the offset cancels that padding.
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={styles.fill}
        >
          <View style={[styles.fill, { paddingBottom: bottom }]}>
            <MessageList
              conversation={conversation}
              highlightedMessageId={highlightedMessageId}
              onRetry={sender.retryMessage}
              onEdit={editMessage}
              onChooseQuestion={insertQuestion}
            />
            {conversation.status === 'active' && (
              <Composer
                ref={composerRef}
                conversation={conversation}
                initialText={initialText}
                sender={sender}
              />
            )}
          </View>
        </KeyboardAvoidingView>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
