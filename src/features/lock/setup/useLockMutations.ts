import type { UseMutationResult } from '@tanstack/react-query';

import { useActiveDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useBiometricPrompt } from '@/features/encryption/useBiometricPrompt';
import { useSecurityMutation } from '@/queries/securitySettings';
import type { JournalKey } from '@/storage/journalKey';
import { storeKeyCopies } from '@/storage/keyCopies';
import type { PasswordRecord } from '@/storage/passwordHash';
import { getJournalKeyName } from '@/storage/secureStoreKeys';
import { savePasswordRecord, setBiometricLock } from '@/storage/securityRepository';

/** Turns the lock on for an encrypted journal. Its result is false if biometrics fail. */
export function useEnableLockWithKeyMutation(): UseMutationResult<boolean, Error, JournalKey> {
  const { database, journalId } = useActiveDatabase();
  const dependencies = useDependencies();
  const prompt = useBiometricPrompt('enable');
  return useSecurityMutation(async (key: JournalKey) => {
    if (!(await storeKeyCopies(dependencies, journalId, key, prompt))) {
      return false;
    }
    try {
      await database.runTransaction((transaction) => setBiometricLock(transaction, true));
      return true;
    } catch (error) {
      await dependencies.biometrics.removeSecret(getJournalKeyName(journalId));
      throw error;
    }
  });
}

/** Turns the lock on for a plaintext journal. Its result is false if biometrics fail. */
export function useEnableLockWithPasswordMutation(): UseMutationResult<
  boolean,
  Error,
  PasswordRecord
> {
  const { database } = useActiveDatabase();
  const { biometrics } = useDependencies();
  const prompt = useBiometricPrompt('enable');
  return useSecurityMutation(async (record: PasswordRecord) => {
    if ((await biometrics.authenticateUser(prompt)) !== 'success') {
      return false;
    }
    await database.runTransaction(async (transaction) => {
      await savePasswordRecord(transaction, record);
      await setBiometricLock(transaction, true);
    });
    return true;
  });
}

export function useDisableLockMutation(): UseMutationResult<void, Error, void> {
  const { database, journalId } = useActiveDatabase();
  const { biometrics } = useDependencies();
  return useSecurityMutation(async () => {
    await biometrics.removeSecret(getJournalKeyName(journalId));
    await database.runTransaction((transaction) => setBiometricLock(transaction, false));
  });
}
