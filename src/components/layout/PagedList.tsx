import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { useScrollContentStyle } from './contentInset';
import { ListQueryBoundary } from './ListQueryBoundary';
import { useScrollDivider } from './useScrollDivider';
import { ErrorState } from '../feedback/ErrorState';

interface PagedListProps<Item> extends Pick<
  FlatListProps<Item>,
  'renderItem' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  /** The result of `usePagedDatabaseQuery`. */
  query: UseInfiniteQueryResult<Item[]>;
}

/** A virtualized list that loads the next page as its end nears. */
export function PagedList<Item extends { id: string }>({
  query,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const contentStyle = useScrollContentStyle();
  const dividerProps = useScrollDivider();

  function loadNextPage(): void {
    if (query.hasNextPage) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <ListQueryBoundary query={query}>
      {(items) => (
        <FlatList
          data={items}
          onEndReached={loadNextPage}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
          ListFooterComponent={
            query.isFetchNextPageError ? <ErrorState onRetry={loadNextPage} /> : null
          }
          {...dividerProps}
          {...listProps}
        />
      )}
    </ListQueryBoundary>
  );
}
