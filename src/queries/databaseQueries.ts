// Adapters from repository functions to TanStack Query. Each entity's hooks build on these.

import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDatabase } from '@/contexts/DatabaseContext';
import type { Transaction } from '@/storage/JournalDatabase';
import type { Cursor, Page, PageRequest } from '@/storage/pagination';

export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (transaction: Transaction) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({ queryKey, queryFn: () => database.runTransaction(readData) });
}

/** The result's `data` is the items of all loaded pages. */
export function usePagedDatabaseQuery<Item>(
  queryKey: QueryKey,
  readPage: (transaction: Transaction, request: PageRequest) => Promise<Page<Item>>,
): UseInfiniteQueryResult<Item[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      database.runTransaction((transaction) => readPage(transaction, { cursor: pageParam })),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
