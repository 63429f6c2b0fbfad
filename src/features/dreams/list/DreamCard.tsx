import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ThemedText, UnreadableText } from '@/components';
import { BadgeList } from '@/components/Badge';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';
import type { Dream, Stored } from '@/types/entities';
import { truncateText } from '@/utils/codePoints';
import { parseCalendarDate } from '@/utils/dates';

import { getDreamTitle } from '../getDreamTitle';
import { MoodIcon } from '../MoodIcon';

const MAX_THEME_COUNT = 3;
const EXCERPT_LENGTH = 140;

export const DreamCard = memo(function DreamCard({ dream }: { dream: Stored<Dream> }): ReactNode {
  const { t, formatDate } = useTranslation();
  const navigation = useNavigation();
  const date = parseCalendarDate(dream.dreamDate);
  const title = dream.isUnreadable ? t('common.unreadable') : getDreamTitle(dream);
  const themes = dream.themes.slice(0, MAX_THEME_COUNT);
  return (
    <Card
      accessibilityLabel={[title, formatDate(date, 'date'), ...themes].join(', ')}
      onPress={() => navigation.navigate('DreamDetail', { dreamId: dream.id })}
      style={styles.card}
    >
      <View style={styles.date}>
        <ThemedText variant="caption" color="textSecondary">
          {formatDate(date, 'shortWeekday')}
        </ThemedText>
        <ThemedText variant="title">{date.getDate()}</ThemedText>
        <MoodIcon mood={dream.mood} size={18} />
      </View>
      <View style={styles.texts}>
        {dream.isUnreadable ? (
          <UnreadableText />
        ) : (
          <ThemedText variant="heading" numberOfLines={3}>
            {title}
          </ThemedText>
        )}
        {dream.title !== '' && (
          <ThemedText variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {truncateText(dream.narrative, EXCERPT_LENGTH)}
          </ThemedText>
        )}
        <BadgeList labels={themes} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.lg },
  date: { minWidth: 36, alignItems: 'center' },
  texts: { flex: 1, gap: spacing.xs },
});
