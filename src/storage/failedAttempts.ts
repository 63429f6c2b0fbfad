// Wrong passphrases and passwords are counted in the secure store, so a relaunch does not reset
// them. Its errors are ignored, because they must not keep the user out of the journal.

import type { KeyValueStore } from '@/types/keyValueStore';

import { getFailedAttemptsName } from './secureStoreKeys';

export interface FailedAttempts {
  /** The number of wrong secrets since the last correct one. */
  count: number;
  lastFailedAtMs: number;
}

export async function loadFailedAttempts(
  secureStore: KeyValueStore,
  journalId: string,
): Promise<FailedAttempts> {
  const json = await secureStore.getItem(getFailedAttemptsName(journalId)).catch(() => null);
  return json === null ? { count: 0, lastFailedAtMs: 0 } : JSON.parse(json);
}

export function saveFailedAttempts(
  secureStore: KeyValueStore,
  journalId: string,
  attempts: FailedAttempts,
): Promise<void> {
  return secureStore
    .setItem(getFailedAttemptsName(journalId), JSON.stringify(attempts))
    .catch(() => undefined);
}

export function clearFailedAttempts(secureStore: KeyValueStore, journalId: string): Promise<void> {
  return secureStore.removeItem(getFailedAttemptsName(journalId)).catch(() => undefined);
}
