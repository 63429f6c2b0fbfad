import { useDialogs } from '@/components';
import { useDependencies } from '@/contexts/DependenciesContext';
import { deriveJournalKey, type JournalKey, type KeyRecord } from '@/storage/journalKey';

import { SecretDialog, type SecretDialogOptions } from './SecretDialog';

/** Asks for the current passphrase. Resolves with its key, or with null if the user cancels. */
export function usePassphrasePrompt(): (
  record: KeyRecord,
  options: SecretDialogOptions,
) => Promise<JournalKey | null> {
  const { crypto } = useDependencies();
  const { showDialog } = useDialogs();
  return (record, options) =>
    showDialog<JournalKey | null>((close) => (
      <SecretDialog
        {...options}
        kind="passphrase"
        verifySecret={(passphrase) => deriveJournalKey(crypto, passphrase, record)}
        onClose={close}
      />
    ));
}
