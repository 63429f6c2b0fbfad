import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react';

import { LoadingState, Screen } from '@/components';
import { createQueryClient } from '@/contexts/createQueryClient';
import { DatabaseContext, type ActiveDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useSession } from '@/contexts/SessionContext';
import { loadActiveFileName, switchToNewFile } from '@/storage/databaseFiles';
import { deleteJournalData } from '@/storage/deleteJournalData';
import { openJournalDatabase } from '@/storage/openJournalDatabase';

import { DatabaseErrorScreen } from './DatabaseErrorScreen';

type DatabaseState =
  | { status: 'opening' }
  | { status: 'failed'; error: unknown }
  | { status: 'open'; activeDatabase: ActiveDatabase; queryClient: QueryClient };

type DatabaseProviderProps = PropsWithChildren<{ journalId: string }>;

/** Opens the journal `journalId` with a query cache of its own, then renders `children`. */
export function DatabaseProvider({ journalId, children }: DatabaseProviderProps): ReactNode {
  const dependencies = useDependencies();
  const endSession = useEffectEvent(useSession().endSession);
  const [state, setState] = useState<DatabaseState>({ status: 'opening' });
  const [openCount, setOpenCount] = useState(0);

  function reopenDatabase(): void {
    setState({ status: 'opening' });
    setOpenCount((count) => count + 1);
  }

  async function startNewJournal(): Promise<void> {
    await switchToNewFile(dependencies.preferenceStore, journalId);
    reopenDatabase();
  }

  useEffect(() => {
    const opening = loadActiveFileName(dependencies.preferenceStore, journalId)
      .then(dependencies.openDatabase)
      .then(openJournalDatabase);

    async function eraseJournal({ shouldSignOut }: { shouldSignOut: boolean }): Promise<void> {
      try {
        await (await opening).closeConnection();
        await deleteJournalData(dependencies, journalId);
      } catch (error) {
        setState({ status: 'failed', error });
        throw error;
      }
      return shouldSignOut ? endSession() : reopenDatabase();
    }

    opening.then(
      (database) =>
        setState({
          status: 'open',
          activeDatabase: { journalId, database, eraseJournal },
          queryClient: createQueryClient(),
        }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
    return () => {
      // Rejects if the database never opened or is already closed.
      opening.then((database) => database.closeConnection()).catch(() => undefined);
    };
  }, [dependencies, journalId, openCount]);

  if (state.status === 'open') {
    return (
      <DatabaseContext value={state.activeDatabase}>
        <QueryClientProvider client={state.queryClient}>{children}</QueryClientProvider>
      </DatabaseContext>
    );
  }
  if (state.status === 'failed') {
    return (
      <DatabaseErrorScreen
        error={state.error}
        onRetry={reopenDatabase}
        onStartNewJournal={startNewJournal}
      />
    );
  }
  return (
    <Screen hasStars>
      <LoadingState />
    </Screen>
  );
}
