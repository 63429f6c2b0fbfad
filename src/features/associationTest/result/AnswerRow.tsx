import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components';
import { useTranslation } from '@/i18n';
import { radii, spacing, useTheme } from '@/theme';
import type { AssociationItem, Stored } from '@/types/entities';

import { formatLatency } from '../resultTexts';

interface AnswerRowProps {
  item: Stored<AssociationItem>;
  isHighlighted: boolean;
}

export function AnswerRow({ item, isHighlighted }: AnswerRowProps): ReactNode {
  const localization = useTranslation();
  const { t } = localization;
  const { colors } = useTheme();
  const missingResponseKey = item.isUnreadable
    ? 'common.unreadable'
    : 'associationTest.flags.empty.name';
  return (
    <View accessible style={[styles.row, isHighlighted && { backgroundColor: colors.accentTint }]}>
      {!item.isUnreadable && (
        <ThemedText variant="label" color={item.flagged ? 'accent' : 'text'} style={styles.cell}>
          {item.stimulus}
        </ThemedText>
      )}
      <ThemedText variant="bodySmall" color="textSecondary" style={styles.cell}>
        {item.response || t(missingResponseKey)}
      </ThemedText>
      <ThemedText
        variant="caption"
        color={item.flagged ? 'accent' : 'textSecondary'}
        align="right"
        style={styles.latency}
      >
        {formatLatency(item.latencyMs, localization)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.input,
  },
  cell: { flex: 1 },
  latency: { minWidth: 40, fontVariant: ['tabular-nums'] },
});
