import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '@/contexts/DependenciesContext';
import { loadPreferences } from '@/storage/preferenceStorage';
import { SESSION_TOKEN_KEY } from '@/storage/secureStoreKeys';
import type { Preferences } from '@/types/preferences';

interface StartupState {
  preferences: Preferences;
  token: string | null;
}

export function useStartupQuery(): UseQueryResult<StartupState> {
  const { fileSharing, preferenceStore, secureStore } = useDependencies();
  return useQuery({
    queryKey: ['startup'],
    queryFn: async () => {
      const [preferences, token] = await Promise.all([
        loadPreferences(preferenceStore),
        // An unreadable secure store costs a sign-in, and must not block the journal.
        secureStore.getItem(SESSION_TOKEN_KEY).catch(() => null),
        // An export is plaintext, and its deletion timer does not survive a killed app.
        fileSharing.deleteTemporaryFiles().catch(() => undefined),
      ]);
      // The iOS keychain outlives a reinstall, so a token without a journal is ignored.
      return { preferences, token: preferences.activeJournalId === null ? null : token };
    },
  });
}
