import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { getDraft } from '@/storage/draftRepository';
import type { DraftKey } from '@/types/entities';

import { useDatabaseQuery } from './databaseQueries';

/** Reads the body that an editor starts with: the stored draft, or an empty string. */
export function useInitialDraftQuery(key: DraftKey): UseQueryResult<string> {
  // Autosave bypasses the cache, so each editor reads for itself and never sees a cached body.
  const editorId = useId();
  return useDatabaseQuery(
    ['drafts', key, editorId],
    async (transaction) => (await getDraft(transaction, key))?.body ?? '',
  );
}
