import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components';
import { Badge } from '@/components/Badge';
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
  const latency = formatLatency(item.latencyMs, localization);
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
      <View style={styles.latency}>
        {item.flagged ? (
          <Badge label={latency} />
        ) : (
          <ThemedText variant="caption" color="textSecondary" style={styles.latencyText}>
            {latency}
          </ThemedText>
        )}
      </View>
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
  latency: { minWidth: 48, alignItems: 'center', marginRight: -spacing.xs },
  latencyText: { fontVariant: ['tabular-nums'] },
});
