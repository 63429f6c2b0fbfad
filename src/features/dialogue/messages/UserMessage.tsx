import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, ThemedText } from '@/components';
import { CrisisLink } from '@/features/safety/CrisisLink';
import { useTranslation } from '@/i18n';
import { radii, spacing, useTheme } from '@/theme';
import type { Message } from '@/types/entities';

import { RememberButton } from './RememberButton';

export interface UnsentMessageActions {
  onRetry: (message: Message) => void;
  onEdit: (message: Message) => void;
}

interface UserMessageProps {
  message: Message;
  hasFailed: boolean;
  /** Applies only to a failed message. Otherwise the link is under the reply. */
  hasHelpLink: boolean;
  /** Undefined once the conversation has ended. */
  actions: UnsentMessageActions | undefined;
}

export function UserMessage({
  message,
  hasFailed,
  hasHelpLink,
  actions,
}: UserMessageProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const borderColor = hasFailed ? colors.danger : colors.border;
  return (
    <View style={styles.message}>
      <View style={styles.row}>
        <View style={[styles.bubble, { backgroundColor: colors.card, borderColor }]}>
          <ThemedText selectable>{message.body}</ThemedText>
        </View>
        <RememberButton message={message} />
      </View>
      {hasFailed && (
        <View style={styles.status}>
          <ThemedText variant="bodySmall" color="danger">
            {t('dialogue.message.unsent')}
          </ThemedText>
          {actions && (
            <View style={styles.status}>
              <IconButton
                icon="edit-2"
                accessibilityLabel={t('common.edit')}
                onPress={() => actions.onEdit(message)}
              />
              <Button
                variant="secondary"
                size="small"
                icon="refresh-cw"
                label={t('common.retry')}
                onPress={() => actions.onRetry(message)}
              />
            </View>
          )}
          {hasHelpLink && <CrisisLink />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.sm },
  row: { flexDirection: 'row-reverse', alignItems: 'flex-end' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card + spacing.xs,
    borderBottomRightRadius: spacing.xs,
    borderWidth: 1,
  },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
