import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { getDatabaseFileName } from '@/storage/databaseFiles';
import type { JournalDatabase, Transaction } from '@/storage/JournalDatabase';
import { openJournalDatabase } from '@/storage/openJournalDatabase';
import { PREFERENCES_KEY } from '@/storage/preferenceStorage';
import { SESSION_TOKEN_KEY } from '@/storage/secureStoreKeys';
import type { Preferences } from '@/types/preferences';
import { insertJournalContents, type JournalContents } from '@dev/insertJournalContents';

import { createTestDependencies, type TestDependencies } from './support/createTestDependencies';
import { buildSignedInStorage, createTestSession, type TestAccountOptions } from './support/devApi';

export interface SignedInOptions {
  account?: TestAccountOptions;
  journal?: Partial<JournalContents>;
  preferences?: Partial<Preferences>;
  dependencies?: TestDependencies;
}

/** Renders the whole app, as on a fresh install unless `dependencies` already holds state. */
export function renderApp(dependencies = createTestDependencies()) {
  render(<App dependencies={dependencies} />);
  return {
    dependencies,
    relaunchApp() {
      screen.unmount();
      render(<App dependencies={dependencies} />);
    },
  };
}

/** Creates an account and stores its session and journal on a simulated phone. */
export async function prepareSignedInDevice({
  account,
  journal = {},
  preferences,
  dependencies = createTestDependencies(),
}: SignedInOptions = {}) {
  const session = await createTestSession(account);
  const storage = buildSignedInStorage(session, preferences);
  await dependencies.preferenceStore.setItem(PREFERENCES_KEY, storage[PREFERENCES_KEY]);
  await dependencies.secureStore.setItem(SESSION_TOKEN_KEY, storage[SESSION_TOKEN_KEY]);

  /** Runs `operation` on the journal's file through a second connection. */
  async function accessDatabase<Result>(operation: (database: JournalDatabase) => Promise<Result>) {
    const connection = await dependencies.openDatabase(getDatabaseFileName(session.journalId));
    const database = await openJournalDatabase(connection);
    return operation(database).finally(() => database.closeConnection());
  }

  function runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>) {
    return accessDatabase((database) => database.runTransaction(operation));
  }

  const settings = { aiConsentProvider: session.account.modelProviderName, ...journal.settings };
  await runTransaction((transaction) =>
    insertJournalContents(transaction, { ...journal, settings }),
  );
  return { ...session, dependencies, accessDatabase, runTransaction };
}

/** Renders the app on its first tab, for a new account that has consented to AI requests. */
export async function renderSignedInApp(options?: SignedInOptions) {
  const device = await prepareSignedInDevice(options);
  const app = renderApp(device.dependencies);
  await screen.findAllByRole('tab');
  return { ...device, ...app };
}
