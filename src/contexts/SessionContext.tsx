import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { ApiClient } from '@/services/ApiClient';
import { loadPreferences } from '@/storage/preferenceStorage';
import { SESSION_TOKEN_KEY } from '@/storage/secureStoreKeys';
import type { Account, ApiSchemas } from '@/types/api';
import { createRequiredContext } from '@/utils/createRequiredContext';

import { useDependencies } from './DependenciesContext';
import { usePreferences } from './PreferencesContext';

interface Session {
  api: ApiClient;
  /** False once the token is missing or rejected. The journal stays open regardless. */
  hasToken: boolean;
  /** Stores the token and opens the account's journal. */
  startSession(response: ApiSchemas['SessionResponse']): Promise<void>;
  /** Forgets the token and closes the journal. The journal's file is kept. */
  endSession(): Promise<void>;
  /** Stores a newer copy of the signed-in account. Any other account is ignored. */
  storeAccount(account: Account): Promise<void>;
}

const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
export { useSession };

type SessionProviderProps = PropsWithChildren<{ initialToken: string | null }>;

export function SessionProvider({ initialToken, children }: SessionProviderProps): ReactNode {
  const { apiUrl, crypto, preferenceStore, secureStore } = useDependencies();
  const { preferences, updatePreferences } = usePreferences();
  const { activeJournalId } = preferences;
  const [hasToken, setHasToken] = useState(initialToken !== null);
  const [api] = useState(() => new ApiClient(apiUrl, initialToken, () => setHasToken(false)));

  const session = useMemo(
    (): Session => ({
      api,
      hasToken,
      async startSession({ token, account }) {
        // A response that arrives after a sign-out or another sign-in must not switch journals.
        if ((await loadPreferences(preferenceStore)).activeJournalId !== activeJournalId) {
          return;
        }
        await secureStore.setItem(SESSION_TOKEN_KEY, token);
        api.setToken(token);
        // The server returns the email normalized, so each spelling opens the same journal.
        await updatePreferences({
          account,
          birthYear: null,
          activeJournalId: await crypto.hashSha256(account.email),
        });
        setHasToken(true);
      },
      async endSession() {
        await updatePreferences({ account: null, activeJournalId: null });
        api.setToken(null);
        setHasToken(false);
        await secureStore.removeItem(SESSION_TOKEN_KEY);
      },
      storeAccount: (account) =>
        updatePreferences((current) => (current.account?.id === account.id ? { account } : {})),
    }),
    [activeJournalId, api, crypto, hasToken, preferenceStore, secureStore, updatePreferences],
  );

  return <SessionContext value={session}>{children}</SessionContext>;
}

/** The last known record of the signed-in account, available offline. */
export function useAccount(): Account {
  const { account } = usePreferences().preferences;
  if (account === null) {
    throw new Error('useAccount was called while signed out.');
  }
  return account;
}
