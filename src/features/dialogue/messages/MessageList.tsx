import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorState, LoadingState, QueryBoundary } from '@/components';
import { useTranslation } from '@/i18n';
import { useMessagesQuery } from '@/queries/messages';
import { hasErrorCode } from '@/services/ApiError';
import type { ConversationSummary } from '@/storage/conversationSummaries';
import { spacing, useTheme } from '@/theme';
import type { Message } from '@/types/entities';

import { ConversationIntro } from './ConversationIntro';
import { EndedConversationActions } from './EndedConversationActions';
import { InvertedList } from './InvertedList';
import { MessageRow } from './MessageRow';
import { useMessageAnchor } from './useMessageAnchor';
import type { UnsentMessageActions } from './UserMessage';
import { usePendingReply } from '../sending/pendingReplies';
import { useLatestReply } from '../sending/useLatestReply';

interface MessageListProps extends UnsentMessageActions {
  conversation: ConversationSummary;
  highlightedMessageId?: string;
  onChooseQuestion: (question: string) => void;
}

export function MessageList({
  conversation,
  highlightedMessageId,
  onChooseQuestion,
  ...unsentActions
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [anchorId, setAnchorId] = useMessageAnchor(conversation, highlightedMessageId);
  const query = useMessagesQuery(conversation.id, anchorId);
  const pendingReply = usePendingReply(conversation.id);
  const latestReply = useLatestReply(conversation.id);
  const refusedMessageId = hasErrorCode(latestReply?.error, 'provider_refused')
    ? latestReply?.variables?.userMessage.id
    : undefined;
  const newestLoadedId = query.data?.[0]?.id ?? null;
  const hasLaterMessages = anchorId !== undefined && newestLoadedId !== conversation.lastMessageId;

  function loadEarlierMessages(): void {
    if (query.hasNextPage) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  function renderTop(messages: Message[]): ReactElement {
    if (query.hasNextPage) {
      return query.isFetchNextPageError ? (
        <ErrorState onRetry={loadEarlierMessages} />
      ) : (
        <LoadingState />
      );
    }
    return (
      <ConversationIntro
        conversation={conversation}
        isEmpty={messages.every(({ role }) => role === 'system')}
        onChooseQuestion={onChooseQuestion}
      />
    );
  }

  function renderBottom(): ReactElement | null {
    if (hasLaterMessages && newestLoadedId) {
      return (
        <Button
          variant="secondary"
          size="small"
          label={t('dialogue.message.showLater')}
          onPress={() => setAnchorId(newestLoadedId)}
          style={styles.laterButton}
        />
      );
    }
    return conversation.status === 'ended' ? (
      <EndedConversationActions conversation={conversation} />
    ) : null;
  }

  return (
    <View style={[styles.list, { borderColor: colors.border }]}>
      <QueryBoundary query={query}>
        {(messages) => (
          <InvertedList
            key={anchorId}
            data={messages}
            initialIndex={messages.findIndex(({ id }) => id === anchorId)}
            scrollKey={pendingReply?.userMessage.id ?? conversation.endedAt ?? undefined}
            onEndReached={loadEarlierMessages}
            onShowLatest={hasLaterMessages ? () => setAnchorId(undefined) : undefined}
            ListFooterComponent={renderTop(messages)}
            ListHeaderComponent={renderBottom()}
            renderItem={({ item, index }) => (
              <MessageRow
                conversation={conversation}
                message={item}
                previousMessage={messages[index + 1]}
                pendingReply={pendingReply}
                wasRefused={item.id === refusedMessageId}
                isHighlighted={item.id === highlightedMessageId}
                unsentActions={unsentActions}
              />
            )}
          />
        )}
      </QueryBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, borderTopWidth: 1 },
  laterButton: {
    alignSelf: 'flex-start',
    maxWidth: '70%',
    marginLeft: spacing.gutter,
    marginVertical: spacing.sm,
  },
});
