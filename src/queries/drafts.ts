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

/** Maps each of `itemIds` to its note's draft. One read lets all cards take their final height. */
export function useNoteDraftsQuery(
  itemIds: string[],
): UseQueryResult<Record<string, string | undefined>> {
  // Autosave bypasses the cache, so each screen reads for itself.
  const screenId = useId();
  return useDatabaseQuery(['drafts', itemIds, screenId], async (transaction) => {
    const bodies: Record<string, string | undefined> = {};
    for (const ownerId of itemIds) {
      bodies[ownerId] = (await getDraft(transaction, { kind: 'associationNote', ownerId }))?.body;
    }
    return bodies;
  });
}
