import type { UseMutationResult } from '@tanstack/react-query';

import { useActiveDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useSecurityMutation } from '@/queries/securitySettings';
import { createJournalKey } from '@/storage/journalKey';
import { removeKeyCopies, storeKeyCopies } from '@/storage/keyCopies';
import { rekeyJournal } from '@/storage/rekeyJournal';
import { getSecuritySettings } from '@/storage/securityRepository';

import { useBiometricPrompt } from './useBiometricPrompt';

/** Encrypts the journal under a new passphrase, or decrypts it if the passphrase is null. */
export function useRekeyMutation(
  onProgress: (fraction: number) => void,
): UseMutationResult<void, Error, string | null> {
  const { database, journalId } = useActiveDatabase();
  const dependencies = useDependencies();
  const prompt = useBiometricPrompt('enable');

  return useSecurityMutation(async (nextPassphrase: string | null) => {
    // A recent export leaves a plaintext zip in the cache.
    await dependencies.fileSharing.deleteTemporaryFiles();
    const { biometricLock } = await database.runTransaction(getSecuritySettings);
    const nextKey =
      nextPassphrase === null ? null : await createJournalKey(dependencies.crypto, nextPassphrase);
    await rekeyJournal(database, nextKey, onProgress);

    // The rekey has committed. An error from here on would tell the user that it had not.
    await removeKeyCopies(dependencies, journalId).catch(() => undefined);
    if (nextKey) {
      await storeKeyCopies(dependencies, journalId, nextKey, biometricLock ? prompt : null);
    }
  });
}
