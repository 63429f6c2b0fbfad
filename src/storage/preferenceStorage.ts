import { Mutex } from 'async-mutex';

import type { KeyValueStore } from '@/types/keyValueStore';
import type { Preferences } from '@/types/preferences';

export const PREFERENCES_KEY = 'preferences';

const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  locale: null,
  crisisRegion: null,
  hasPassedAgeGate: false,
  birthYear: null,
  activeJournalId: null,
  account: null,
};

export type PreferenceUpdate =
  Partial<Preferences> | ((current: Preferences) => Partial<Preferences>);

const writeMutex = new Mutex();

export async function loadPreferences(store: KeyValueStore): Promise<Preferences> {
  return { ...DEFAULT_PREFERENCES, ...JSON.parse((await store.getItem(PREFERENCES_KEY)) ?? '{}') };
}

export function savePreferences(
  store: KeyValueStore,
  update: PreferenceUpdate,
): Promise<Preferences> {
  return writeMutex.runExclusive(async () => {
    const current = await loadPreferences(store);
    const next = { ...current, ...(typeof update === 'function' ? update(current) : update) };
    await store.setItem(PREFERENCES_KEY, JSON.stringify(next));
    return next;
  });
}
