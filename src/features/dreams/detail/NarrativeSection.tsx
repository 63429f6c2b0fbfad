import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';
import type { Dream } from '@/types/entities';
import { parseCalendarDate } from '@/utils/dates';

import { getDreamTitle } from '../getDreamTitle';
import { MoodIcon } from '../MoodIcon';
import { getMoodLabel } from '../moods';

export function NarrativeSection({ dream }: { dream: Dream }): ReactNode {
  const { t, formatDate } = useTranslation();
  const date = formatDate(parseCalendarDate(dream.dreamDate), 'fullDate');
  return (
    <View style={styles.section}>
      <ThemedText variant="label" color="accent">
        {date}
      </ThemedText>
      <ThemedText role="heading" variant="title">
        {getDreamTitle(dream)}
      </ThemedText>
      <View style={styles.mood}>
        <MoodIcon mood={dream.mood} size={20} />
        <ThemedText variant="bodySmall" color="textSecondary" style={styles.moodLabel}>
          {t('dreams.detail.mood', { mood: getMoodLabel(dream.mood, t) })}
        </ThemedText>
      </View>
      <ThemedText selectable variant="reading">
        {dream.narrative}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginBottom: spacing.sm },
  mood: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  moodLabel: { flex: 1 },
});
