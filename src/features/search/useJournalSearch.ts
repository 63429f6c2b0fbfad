import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useDatabase } from '@/contexts/DatabaseContext';
import { useIsLocked } from '@/features/lock/LockContext';

import { JournalSearch, type SearchFilter, type SearchState } from './JournalSearch';

/**
 * Scans while the screen is visible, and again when `changeCount` changes.
 * To change `query` or `filter`, remount the caller.
 */
export function useJournalSearch(
  query: string,
  filter: SearchFilter,
  changeCount: number,
): [JournalSearch, SearchState] {
  const database = useDatabase();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const [search, setSearch] = useState(() => new JournalSearch(database, query, filter));
  const [searchedChangeCount, setSearchedChangeCount] = useState(changeCount);

  if (changeCount !== searchedChangeCount) {
    setSearchedChangeCount(changeCount);
    setSearch(search.createRefreshedSearch());
  }

  useEffect(() => {
    if (isFocused && !isLocked) {
      void search.resumeScan();
      return () => search.pauseScan();
    }
  }, [isFocused, isLocked, search]);

  return [search, useSyncExternalStore(search.subscribeToState, search.getState)];
}
