import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { isSameMonth } from 'date-fns/isSameMonth';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';

import { PagedList, ThemedText } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';
import type { Dream, Stored } from '@/types/entities';
import { parseCalendarDate } from '@/utils/dates';

import { DreamCard } from './DreamCard';

interface DreamListProps {
  query: UseInfiniteQueryResult<Stored<Dream>[]>;
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** A virtualized list of dreams, with a heading above the first dream of each month. */
export function DreamList({ query, header, emptyState }: DreamListProps): ReactNode {
  const { formatDate } = useTranslation();

  function renderDream({ item, index }: ListRenderItemInfo<Stored<Dream>>): ReactElement {
    const date = parseCalendarDate(item.dreamDate);
    const previousDream = query.data?.[index - 1];
    const isFirstOfMonth =
      !previousDream || !isSameMonth(date, parseCalendarDate(previousDream.dreamDate));
    return (
      <>
        {isFirstOfMonth && (
          <ThemedText role="heading" variant="label" color="textSecondary" style={styles.month}>
            {formatDate(date, 'monthYear')}
          </ThemedText>
        )}
        <DreamCard dream={item} />
      </>
    );
  }

  return (
    <PagedList
      query={query}
      renderItem={renderDream}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  month: { marginVertical: spacing.sm, marginHorizontal: spacing.xs, textTransform: 'capitalize' },
});
