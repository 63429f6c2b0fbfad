import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  EmptyState,
  ErrorState,
  ProgressBar,
  ThemedText,
  useScrollContentStyle,
  useScrollDivider,
} from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import type { SearchFilter } from './JournalSearch';
import { getResultKey } from './matchDocument';
import { ResultCard } from './ResultCard';
import { useJournalSearch } from './useJournalSearch';

interface ResultListProps {
  query: string;
  filter: SearchFilter;
  changeCount: number;
  onClearFilter: () => void;
}

/** The results of one search, which ends on unmount. Give each query and filter its own `key`. */
export function ResultList({
  query,
  filter,
  changeCount,
  onClearFilter,
}: ResultListProps): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useScrollContentStyle();
  const dividerProps = useScrollDivider();
  const [search, state] = useJournalSearch(query, filter, changeCount);
  const { status, results, progressPercent } = state;
  const isScanning = status === 'scanning';
  const summary = t(status === 'complete' ? 'search.resultCount' : 'search.partialResultCount', {
    count: results.length,
  });
  useAnnouncement(isScanning ? undefined : summary);

  const clearFilterAction = { label: t('search.searchEverything'), onPress: onClearFilter };
  return (
    <>
      <View style={styles.status}>
        <ThemedText variant="caption" color="textSecondary">
          {isScanning ? t('search.scanning') : summary}
        </ThemedText>
        {isScanning && (
          <View style={styles.progress}>
            <ProgressBar
              fraction={progressPercent / 100}
              accessibilityLabel={t('search.scanning')}
            />
          </View>
        )}
      </View>
      <FlatList
        data={results}
        keyExtractor={getResultKey}
        renderItem={({ item }) => <ResultCard result={item} terms={search.terms} />}
        onEndReached={status === 'failed' ? null : () => search.loadNextPage()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        {...dividerProps}
        ListEmptyComponent={
          status === 'complete' ? (
            <EmptyState
              illustration="cloud"
              message={t(filter === 'all' ? 'search.noResults' : 'search.noFilteredResults')}
              action={filter === 'all' ? undefined : clearFilterAction}
            />
          ) : null
        }
        ListFooterComponent={
          status === 'failed' ? (
            <ErrorState messageKey="search.failed" onRetry={() => search.resumeScan()} />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
  progress: { flex: 1 },
});
