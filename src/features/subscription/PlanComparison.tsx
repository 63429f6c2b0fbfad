import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, ThemedText } from '@/components';
import { useAccount } from '@/contexts/SessionContext';
import { useTranslation, type Translate } from '@/i18n';
import { radii, spacing, useTheme } from '@/theme';
import type { ApiSchemas } from '@/types/api';

// With larger text, a word such as "interpretations" is wider than its column.
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

type DescribeLimit = (limits: ApiSchemas['PlanLimits'], t: Translate) => string;

const LIMIT_DESCRIBERS: DescribeLimit[] = [
  ({ personaIds }, t) => t('subscription.limits.personas', { count: personaIds.length }),
  ({ messagesPerDay: count }, t) => t('subscription.limits.messages', { count }),
  ({ maxMessageLength: length }, t) => t('subscription.limits.messageLength', { length }),
  ({ interpretationsPerMonth: count }, t) =>
    count === null
      ? t('subscription.limits.unlimitedInterpretations')
      : t('subscription.limits.interpretations', { count }),
  ({ narrativeIntervalDays: count }, t) =>
    count === null
      ? t('subscription.limits.narrativeOnRequest')
      : t('subscription.limits.narrative', { count }),
];

export function PlanComparison(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { limits } = useAccount();
  const hasColumns = useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  const rows = [
    ...LIMIT_DESCRIBERS.map((describeLimit) => ({
      free: describeLimit(limits.free, t),
      premium: describeLimit(limits.premium, t),
    })),
    { free: t('subscription.depth.free'), premium: t('subscription.depth.premium') },
  ];
  return (
    <Card style={styles.table}>
      {hasColumns && <ColumnHeadings />}
      {rows.map((row) => (
        <View
          key={row.free}
          accessible
          role="group"
          aria-label={t('subscription.comparison.row', row)}
          style={[styles.row, styles.divider, { borderColor: colors.border }]}
        >
          {hasColumns ? (
            <>
              <ThemedText variant="bodySmall" color="textSecondary" style={styles.cell}>
                {row.free}
              </ThemedText>
              <ThemedText variant="bodySmall" style={styles.cell}>
                {row.premium}
              </ThemedText>
            </>
          ) : (
            <ThemedText variant="bodySmall" style={styles.cell}>
              {t('subscription.comparison.row', row)}
            </ThemedText>
          )}
        </View>
      ))}
    </Card>
  );
}

function ColumnHeadings(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <View
        style={[
          styles.premiumColumn,
          { backgroundColor: colors.accentTint, borderColor: colors.accent },
        ]}
      />
      <View aria-hidden style={styles.row}>
        <ThemedText variant="label" color="textSecondary" style={styles.cell}>
          {t('subscription.comparison.free')}
        </ThemedText>
        <ThemedText variant="label" color="accent" style={styles.cell}>
          {t('subscription.comparison.premium')}
        </ThemedText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, padding: 0, overflow: 'hidden' },
  premiumColumn: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: '50%',
    borderRadius: radii.card - 1,
    borderWidth: 1,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  divider: { borderTopWidth: 1 },
  cell: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
