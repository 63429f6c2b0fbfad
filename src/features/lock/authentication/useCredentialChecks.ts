import { useActiveDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { deriveJournalKey, type JournalKey } from '@/storage/journalKey';
import { readBiometricKey } from '@/storage/keyCopies';
import { verifyPassword } from '@/storage/passwordHash';
import { getSecuritySettings } from '@/storage/securityRepository';
import type { BiometricPrompt } from '@/types/biometrics';

/** `key` is null for a journal that is not encrypted. */
export type CheckResult =
  { status: 'success'; key: JournalKey | null } | { status: 'failure' | 'unavailable' | 'missing' };

interface CredentialChecks {
  checkBiometrics(prompt: BiometricPrompt): Promise<CheckResult>;
  /** Checks the passphrase of an encrypted journal, and otherwise the account password. */
  checkSecret(secret: string): Promise<CheckResult>;
}

/** Each check reads the settings from the database, and so waits for a rekey that is running. */
export function useCredentialChecks(): CredentialChecks {
  const { database, journalId } = useActiveDatabase();
  const dependencies = useDependencies();
  const { biometrics, crypto } = dependencies;

  return {
    async checkBiometrics(prompt) {
      if (!(await biometrics.isAvailable())) {
        return { status: 'unavailable' };
      }
      const { keyRecord } = await database.runTransaction(getSecuritySettings);
      if (keyRecord) {
        return readBiometricKey(dependencies, journalId, keyRecord, prompt);
      }
      const status = await biometrics.authenticateUser(prompt);
      return status === 'success' ? { status, key: null } : { status };
    },

    async checkSecret(secret) {
      const { keyRecord, passwordRecord } = await database.runTransaction(getSecuritySettings);
      if (keyRecord) {
        const key = await deriveJournalKey(crypto, secret, keyRecord);
        return key ? { status: 'success', key } : { status: 'failure' };
      }
      const isCorrect = await verifyPassword(crypto, secret, passwordRecord);
      return isCorrect ? { status: 'success', key: null } : { status: 'failure' };
    },
  };
}
