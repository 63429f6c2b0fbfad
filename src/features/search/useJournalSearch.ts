import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useDatabase } from '@/contexts/DatabaseContext';
import { useIsLocked } from '@/features/lock/LockContext';

import { JournalSearch, type SearchFilter, type SearchState } from './JournalSearch';

/** Scans while the screen is visible. To change `query` or `filter`, remount the caller. */
export function useJournalSearch(
  query: string,
  filter: SearchFilter,
): [JournalSearch, SearchState] {
  const database = useDatabase();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const [search] = useState(() => new JournalSearch(database, query, filter));

  useEffect(() => {
    if (isFocused && !isLocked) {
      void search.resumeScan();
      return () => search.pauseScan();
    }
  }, [isFocused, isLocked, search]);

  return [search, useSyncExternalStore(search.subscribeToState, search.getState)];
}
