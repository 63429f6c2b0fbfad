import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ErrorState, ThemedText } from '@/components';
import { InlineLink } from '@/components/controls/InlineLink';
import { SectionCard } from '@/components/layout/SectionCard';
import { useTranslation } from '@/i18n';
import { useRecurringWordsQuery } from '@/queries/associationSessions';
import { spacing } from '@/theme';

const COLLAPSED_WORD_COUNT = 6;

export function RecurringWordsCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: words = [], isError, refetch } = useRecurringWordsQuery();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleWords = isExpanded ? words : words.slice(0, COLLAPSED_WORD_COUNT);

  if (words.length === 0) {
    return isError && <ErrorState onRetry={refetch} />;
  }
  return (
    <SectionCard title={t('associationTest.recurring.title')}>
      <ThemedText variant="bodySmall" color="textSecondary">
        {t('associationTest.recurring.description')}
      </ThemedText>
      <View style={styles.words}>
        {visibleWords.map(({ latestItem: { id, sessionId, stimulus }, flagCount }) => (
          <Chip
            key={id}
            label={t('associationTest.recurring.word', { stimulus, flagCount })}
            accessibilityLabel={t('associationTest.recurring.wordLabel', {
              stimulus,
              count: flagCount,
            })}
            onPress={() => navigation.navigate('AssociationResult', { sessionId, itemId: id })}
          />
        ))}
      </View>
      {visibleWords.length < words.length && (
        <InlineLink
          icon="chevron-down"
          label={t('memory.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
