import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Notice, ThemedText, useToasts } from '@/components';
import { usePlan } from '@/features/subscription/usePlan';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';
import type { Conversation } from '@/types/entities';

import { RestrictionNotice } from './RestrictionNotice';
import { findSendRestriction } from '../sending/findSendRestriction';
import { useConversationEnd } from '../useConversationEnd';

const LOW_MESSAGE_COUNT = 5;
const NEAR_MAX_LENGTH_FRACTION = 0.8;

interface ComposerStatusProps {
  conversation: Conversation;
  /** The draft's length in code points. */
  length: number;
  hasCrisisSignal: boolean;
}

/** Notices and counts above the input. They scroll if large text or the keyboard leaves no room. */
export function ComposerStatus({
  conversation,
  length,
  hasCrisisSignal,
}: ComposerStatusProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const { showError } = useToasts();
  const plan = usePlan();
  const isOffline = useIsOffline();
  const endConversation = useConversationEnd(conversation.id);
  const restriction = findSendRestriction(plan, conversation.personaId, length);
  const count = plan.remainingMessageCount;
  const maxLength = plan.limits.maxMessageLength;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      style={styles.status}
      contentContainerStyle={styles.content}
    >
      {isOffline && (
        <Notice icon="wifi-off" message={t('errors.needsConnection')}>
          <Button
            variant="secondary"
            size="small"
            label={t('dialogue.menu.end')}
            onPress={() => endConversation().catch(showError)}
          />
        </Notice>
      )}
      {restriction && (
        <RestrictionNotice
          conversation={conversation}
          restriction={restriction}
          hasCrisisSignal={hasCrisisSignal}
        />
      )}
      <View style={styles.counts}>
        {!restriction && count <= LOW_MESSAGE_COUNT && (
          <ThemedText variant="caption" color="textSecondary">
            {t('dialogue.composer.remaining', {
              count,
              time: formatDate(plan.messagesResetAt, 'time'),
            })}
          </ThemedText>
        )}
        {length >= maxLength * NEAR_MAX_LENGTH_FRACTION && (
          <ThemedText variant="caption" color={length > maxLength ? 'danger' : 'textSecondary'}>
            {t('dialogue.composer.characterCount', { length, maxLength })}
          </ThemedText>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 0 },
  content: { gap: spacing.xs, paddingBottom: spacing.xs },
  counts: { paddingHorizontal: spacing.lg },
});
