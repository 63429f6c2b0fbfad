import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ThemedText } from '@/components';
import { SectionCard } from '@/components/layout/SectionCard';
import { useTranslation } from '@/i18n';
import { spacing, useTheme } from '@/theme';
import { parseCalendarDate } from '@/utils/dates';

import type { DatedAssociation } from './buildTagHistory';

const INITIAL_ENTRY_COUNT = 5;
const ENTRY_COUNT_STEP = 20;

/** Shows the latest associations in date order, and earlier ones on request. */
export function AssociationTimeline({
  associations,
}: {
  associations: DatedAssociation[];
}): ReactNode {
  const { t, formatDate } = useTranslation();
  const { colors } = useTheme();
  const [entryCount, setEntryCount] = useState(INITIAL_ENTRY_COUNT);
  return (
    <SectionCard title={t('dreams.associations.title')}>
      {associations.length > entryCount && (
        <Button
          variant="text"
          size="small"
          label={t('patterns.history.showEarlier')}
          onPress={() => setEntryCount(entryCount + ENTRY_COUNT_STEP)}
        />
      )}
      {associations.slice(-entryCount).map(({ dreamId, dreamDate, text }) => (
        <View key={dreamId} accessible style={[styles.entry, { borderColor: colors.accent }]}>
          <ThemedText variant="caption" color="textSecondary">
            {formatDate(parseCalendarDate(dreamDate), 'date')}
          </ThemedText>
          <ThemedText>{text}</ThemedText>
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  entry: { paddingLeft: spacing.md, borderLeftWidth: 2 },
});
