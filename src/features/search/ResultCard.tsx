import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ThemedText, type IconName } from '@/components';
import { AiLabel } from '@/features/safety/AiLabel';
import { useTranslation } from '@/i18n';
import { spacing, useTheme } from '@/theme';

import { buildExcerpt, highlightTerms } from './buildExcerpt';
import { HighlightedText } from './HighlightedText';
import type { SearchResult } from './matchDocument';
import type { SearchKind } from './searchDocuments';
import { useResultOpener } from './useResultOpener';

const KIND_ICONS: Record<SearchKind, IconName> = {
  dream: 'moon',
  interpretation: 'eye',
  message: 'message-circle',
  associationItem: 'droplet',
  memoryItem: 'feather',
};

interface ResultCardProps {
  result: SearchResult;
  terms: string[];
}

export const ResultCard = memo(function ResultCard({ result, terms }: ResultCardProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const { colors } = useTheme();
  const openResult = useResultOpener(terms);
  const { kind, date, title, fields, isAiGenerated, personaId } = result.document;
  const excerptField = result.field ?? fields[0];
  return (
    <Card onPress={() => openResult(result)} style={styles.card}>
      <View style={styles.details}>
        <Icon name={KIND_ICONS[kind]} size={16} color="textSecondary" />
        <ThemedText
          variant="label"
          style={{ color: personaId ? colors.persona[personaId] : colors.textSecondary }}
        >
          {t(personaId ? `personas.${personaId}.name` : `search.kinds.${kind}`)}
        </ThemedText>
        {isAiGenerated && <AiLabel />}
        <ThemedText variant="caption" color="textSecondary" style={styles.date}>
          {formatDate(date, 'date')}
        </ThemedText>
      </View>
      <HighlightedText variant="heading" segments={highlightTerms(title, terms)} />
      <HighlightedText variant="body" segments={buildExcerpt(excerptField?.text ?? '', terms)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  date: { marginLeft: 'auto' },
});
