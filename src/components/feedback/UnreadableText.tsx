import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { Icon } from '../graphics/Icon';
import { ThemedText } from '../ThemedText';

/** Replaces the text on the card of an entry that could not be decoded. */
export function UnreadableText(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Icon name="alert-triangle" size={18} color="danger" />
      <ThemedText variant="bodySmall" color="textSecondary" style={styles.message}>
        {t('common.unreadable')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
