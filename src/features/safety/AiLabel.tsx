import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components';
import { useTranslation } from '@/i18n';
import { radii, spacing, useTheme } from '@/theme';

/** A pill that marks AI text. Place it in a row, beside the text's heading. */
export function AiLabel(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('safety.aiLabel.accessibilityLabel')}
      style={[styles.pill, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <ThemedText variant="caption" color="textSecondary">
        {t('safety.aiLabel.text')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: spacing.sm, borderRadius: radii.pill, borderWidth: 1 },
});
