import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, LoadingState, ThemedText } from '@/components';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useTranslation } from '@/i18n';
import type { NewMemoryItem } from '@/queries/memoryItems';
import { hasErrorCode } from '@/services/ApiError';
import { getErrorMessage } from '@/services/getErrorMessage';

import { SuggestionCard } from './SuggestionCard';
import { useSuggestionsRequest } from './useSuggestionsRequest';

const DOUBLE_TAP_WINDOW_MS = 500;

export function SuggestionList({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const { candidates, error, retryRequest } = useSuggestionsRequest(conversationId);
  const [dismissedCandidates, setDismissedCandidates] = useState<NewMemoryItem[]>([]);
  // A dismissal moves the next card up, where the second half of a double tap would hit it.
  const isInteractive =
    useDebouncedValue(dismissedCandidates, DOUBLE_TAP_WINDOW_MS) === dismissedCandidates;

  if (hasErrorCode(error, 'fair_use_limit_reached')) {
    return <EmptyState illustration="moon" message={t('memory.suggestions.limitReached')} />;
  }
  if (error) {
    return (
      <EmptyState
        illustration="cloud"
        message={t('errors.title')}
        description={getErrorMessage(error, t)}
        action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: retryRequest }}
      />
    );
  }
  if (!candidates) {
    return (
      <View style={styles.loading}>
        <EmptyState illustration="constellation" message={t('memory.suggestions.loading')} />
        <LoadingState />
      </View>
    );
  }

  const visibleCandidates = candidates.filter(
    (candidate) => !dismissedCandidates.includes(candidate),
  );
  if (visibleCandidates.length === 0) {
    const messageKey = candidates.length === 0 ? 'empty' : 'allDismissed';
    return (
      <EmptyState illustration="constellation" message={t(`memory.suggestions.${messageKey}`)} />
    );
  }
  return (
    <>
      <ThemedText color="textSecondary">{t('memory.suggestions.introduction')}</ThemedText>
      {visibleCandidates.map((candidate) => (
        <SuggestionCard
          key={`${candidate.kind}:${candidate.text}`}
          candidate={candidate}
          isInteractive={isInteractive}
          onDismiss={() => setDismissedCandidates((dismissed) => [...dismissed, candidate])}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  loading: { marginVertical: 'auto' },
});
