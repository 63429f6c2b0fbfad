// The secure store's copies of a journal's key check and key. The user row is authoritative, so
// a copy that is missing or stale costs only a passphrase prompt.

import type { BiometricPrompt } from '@/types/biometrics';
import type { AppDependencies } from '@/types/dependencies';

import { importJournalKey, type JournalKey, type KeyRecord } from './journalKey';
import { getJournalKeyName, getKeyCheckName } from './secureStoreKeys';

type KeyReadResult =
  { status: 'success'; key: JournalKey } | { status: 'failure' | 'unavailable' | 'missing' };

/** Stores the key check and, if given a `prompt`, the key behind biometrics. False on failure. */
export async function storeKeyCopies(
  { secureStore, biometrics }: AppDependencies,
  journalId: string,
  { rawKey, record }: JournalKey,
  prompt: BiometricPrompt | null,
): Promise<boolean> {
  try {
    await secureStore.setItem(getKeyCheckName(journalId), record.keyCheck);
  } catch {
    return false;
  }
  return prompt === null || biometrics.storeSecret(getJournalKeyName(journalId), rawKey, prompt);
}

export async function readBiometricKey(
  { secureStore, biometrics, crypto }: AppDependencies,
  journalId: string,
  record: KeyRecord,
  prompt: BiometricPrompt,
): Promise<KeyReadResult> {
  // A different key check means a stale key, which is not worth a prompt.
  if ((await secureStore.getItem(getKeyCheckName(journalId))) !== record.keyCheck) {
    return { status: 'missing' };
  }
  const result = await biometrics.readSecret(getJournalKeyName(journalId), prompt);
  if (result.status !== 'success') {
    return result;
  }
  const key = await importJournalKey(crypto, result.secret, record);
  return key ? { status: 'success', key } : { status: 'missing' };
}

export async function removeKeyCopies(
  { secureStore, biometrics }: AppDependencies,
  journalId: string,
): Promise<void> {
  await biometrics.removeSecret(getJournalKeyName(journalId));
  await secureStore.removeItem(getKeyCheckName(journalId));
}
