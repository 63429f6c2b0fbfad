import type { UseMutationResult } from '@tanstack/react-query';

import { useActiveDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useSecurityMutation } from '@/queries/securitySettings';
import { createJournalKey } from '@/storage/journalKey';
import { removeKeyCopies, storeKeyCopies } from '@/storage/keyCopies';
import { rekeyJournal } from '@/storage/rekeyJournal';
import { getSecuritySettings } from '@/storage/securityRepository';

import { useBiometricPrompt } from './useBiometricPrompt';

interface RekeyRequest {
  /** Null turns encryption off. */
  nextPassphrase: string | null;
  onProgress: (fraction: number) => void;
}

export function useRekeyMutation(): UseMutationResult<void, Error, RekeyRequest> {
  const { database, journalId } = useActiveDatabase();
  const dependencies = useDependencies();
  const prompt = useBiometricPrompt('enable');

  return useSecurityMutation(async ({ nextPassphrase, onProgress }: RekeyRequest) => {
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
