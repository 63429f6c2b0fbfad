import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useProgressDialog, useToasts } from '@/components';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/i18n';

import { ArchiveError } from '../archive/ArchiveError';
import { MAX_ARCHIVE_BYTES } from '../archive/archiveFormat';
import { countEntities } from '../journalTables';
import type { JournalComparison } from './compareJournal';
import { previewRestore, restoreJournal, type RestorePreview } from './restoreJournal';

type RestoreState =
  | { step: 'choice'; error: ArchiveError | null }
  | ({ step: 'preview' } & RestorePreview)
  | { step: 'summary'; comparison: JournalComparison };

interface RestoreFlow {
  state: RestoreState;
  chooseFile(): Promise<void>;
  confirmRestore(selectedMemoryItemIds: ReadonlySet<string>): Promise<void>;
}

export function useRestore(): RestoreFlow {
  const { t } = useTranslation();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { fileSharing } = useDependencies();
  const { showErrorMessage } = useToasts();
  const runWithProgress = useProgressDialog();
  const [state, setState] = useState<RestoreState>({ step: 'choice', error: null });

  async function chooseFile(): Promise<void> {
    try {
      const file = await fileSharing.pickFile(MAX_ARCHIVE_BYTES);
      if (file === null) {
        return;
      }
      const { bytes } = file;
      if (bytes === null) {
        throw new ArchiveError('tooLarge');
      }
      const preview = await runWithProgress(t('backup.restore.reading'), (onProgress) =>
        previewRestore(database, bytes, onProgress),
      );
      const hasMissingRows = countEntities(preview.comparison.missing) > 0;
      setState({ step: hasMissingRows ? 'preview' : 'summary', ...preview });
    } catch (error) {
      setState({
        step: 'choice',
        error: error instanceof ArchiveError ? error : new ArchiveError('readFailed'),
      });
    }
  }

  async function confirmRestore(selectedMemoryItemIds: ReadonlySet<string>): Promise<void> {
    if (state.step !== 'preview') {
      return;
    }
    try {
      const comparison = await runWithProgress(t('backup.restore.progress'), (onProgress) =>
        restoreJournal(database, state.exportedJournal, selectedMemoryItemIds, onProgress),
      );
      void queryClient.invalidateQueries();
      setState({ step: 'summary', comparison });
    } catch {
      showErrorMessage(t('backup.restore.failed'));
    }
  }

  return {
    state,
    chooseFile: useSingleFlight(chooseFile),
    confirmRestore: useSingleFlight(confirmRestore),
  };
}
