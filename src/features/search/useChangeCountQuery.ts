import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDatabaseQuery } from '@/queries/databaseQueries';
import { getChangeCount } from '@/storage/journalStatistics';

/** Its data changes when the screen regains focus after any write to the journal. */
export function useChangeCountQuery(): UseQueryResult<number> {
  const query = useDatabaseQuery(['changeCount'], getChangeCount);
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return query;
}
