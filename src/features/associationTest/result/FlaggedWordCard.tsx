import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ThemedText } from '@/components';
import { Badge } from '@/components/Badge';
import { useTranslation } from '@/i18n';
import { spacing, useTheme } from '@/theme';
import type { AssociationItem } from '@/types/entities';

import type { FlagCategory } from '../getFlagCategory';
import { formatLatency } from '../resultTexts';
import { WordReflection } from './WordReflection';

interface FlaggedWordCardProps {
  item: AssociationItem;
  category: FlagCategory;
  initialDraftBody: string;
  isHighlighted: boolean;
}

export function FlaggedWordCard({
  item,
  category,
  initialDraftBody,
  isHighlighted,
}: FlaggedWordCardProps): ReactNode {
  const localization = useTranslation();
  const { t } = localization;
  const { colors } = useTheme();
  const { stimulus, response } = item;
  return (
    <Card style={isHighlighted && { borderColor: colors.accent }}>
      <View style={styles.header}>
        <Badge label={t(`associationTest.flags.${category}.name`)} />
        <ThemedText variant="caption" color="textSecondary" style={styles.latency}>
          {formatLatency(item.latencyMs, localization)}
        </ThemedText>
      </View>
      <View style={styles.words}>
        <ThemedText role="heading" variant="title">
          {stimulus}
        </ThemedText>
        {response !== '' && (
          <ThemedText color="textSecondary" style={styles.response}>
            {t('associationTest.result.response', { response })}
          </ThemedText>
        )}
      </View>
      <ThemedText variant="bodySmall" color="textSecondary">
        {t(`associationTest.flags.${category}.prompt`, { stimulus })}
      </ThemedText>
      <WordReflection item={item} initialDraftBody={initialDraftBody} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  latency: { fontVariant: ['tabular-nums'] },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
  response: { flexShrink: 1 },
});
