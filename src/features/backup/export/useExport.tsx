import { format } from 'date-fns/format';

import { MessageDialog, useDialogs, useProgressDialog, useToasts } from '@/components';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useAccount } from '@/contexts/SessionContext';
import { useWaitUntilUnlocked } from '@/features/lock/useWaitUntilUnlocked';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/i18n';
import { useUpdateUserSettingsMutation } from '@/queries/userSettings';
import { deleteEmptyConversations } from '@/storage/conversationSummaries';
import { getCurrentInstant } from '@/utils/dates';

import { exportJournal } from './exportJournal';
import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_MEGABYTES } from '../archive/archiveFormat';

/** The returned function builds the export, opens the share sheet and reports any problem. */
export function useExport(): () => Promise<void> {
  const localization = useTranslation();
  const { t } = localization;
  const database = useDatabase();
  const account = useAccount();
  const { fileSharing } = useDependencies();
  const { showDialog } = useDialogs();
  const { showErrorMessage } = useToasts();
  const runWithProgress = useProgressDialog();
  const waitUntilUnlocked = useWaitUntilUnlocked();
  const settingsMutation = useUpdateUserSettingsMutation();

  function showWarning(message: string): Promise<void> {
    const title = t('backup.export.warningTitle');
    return showDialog((close) => <MessageDialog title={title} message={message} onClose={close} />);
  }

  async function shareExport(): Promise<void> {
    const { zipChunks, unreadableRowCount } = await runWithProgress(
      t('backup.export.progress'),
      async (onProgress) => {
        // A journal that cannot be written to must still be exported.
        await database.runTransaction(deleteEmptyConversations).catch(() => undefined);
        return exportJournal(database, { account, localization, onProgress });
      },
    );
    // The system would draw the share sheet above Unlock.
    await waitUntilUnlocked();
    const fileName = `umbral-${format(new Date(), 'yyyy-MM-dd-HHmmss')}.zip`;
    await fileSharing.shareZipFile(fileName, zipChunks);
    settingsMutation.mutate(
      { lastExportedAt: getCurrentInstant() },
      { onError: () => showErrorMessage(t('backup.export.dateNotSaved')) },
    );
    if (unreadableRowCount > 0) {
      await showWarning(t('backup.export.unreadable', { count: unreadableRowCount }));
    }
    if (zipChunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0) > MAX_ARCHIVE_BYTES) {
      await showWarning(t('backup.export.tooLarge', { megabytes: MAX_ARCHIVE_MEGABYTES }));
    }
  }

  return useSingleFlight(() =>
    shareExport().catch(() => showErrorMessage(t('backup.export.failed'))),
  );
}
