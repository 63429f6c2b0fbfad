import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { radii, spacing, useTheme } from '@/theme';

import { Button } from '../controls/Button';
import { useDialogs } from '../overlays/DialogProvider';
import { ThemedText } from '../ThemedText';

/** Calls `onDiscard` after a confirmation. It is one row high, to fit above the keyboard. */
export function RestoredDraftNotice({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { requestConfirmation } = useDialogs();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('common.draft.discardTitle'),
      message: t('common.draft.discardMessage'),
      confirmLabel: t('common.draft.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard();
    }
  }

  return (
    <View style={[styles.notice, { backgroundColor: colors.accentTint }]}>
      <ThemedText variant="bodySmall" style={styles.message}>
        {t('common.draft.restored')}
      </ThemedText>
      <Button
        variant="text"
        size="small"
        label={t('common.draft.discard')}
        onPress={confirmDiscard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.input,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
