// A journal starts with the file at index 0. If that is damaged, the user can move on to the next
// index, so that the damaged file is neither renamed nor overwritten.

import type { AppDependencies } from '@/types/dependencies';
import type { KeyValueStore } from '@/types/keyValueStore';

export function getDatabaseFileName(journalId: string, fileIndex = 0): string {
  return fileIndex === 0 ? `${journalId}.db` : `${journalId}-${fileIndex}.db`;
}

export async function loadActiveFileName(
  preferenceStore: KeyValueStore,
  journalId: string,
): Promise<string> {
  return getDatabaseFileName(journalId, await loadFileIndex(preferenceStore, journalId));
}

export async function switchToNewFile(
  preferenceStore: KeyValueStore,
  journalId: string,
): Promise<void> {
  const fileIndex = await loadFileIndex(preferenceStore, journalId);
  await saveFileIndex(preferenceStore, journalId, fileIndex + 1);
}

/** Deletes the active file and every damaged file before it. */
export async function deleteDatabaseFiles(
  { deleteDatabase, preferenceStore }: AppDependencies,
  journalId: string,
): Promise<void> {
  for (let index = await loadFileIndex(preferenceStore, journalId); index > 0; index--) {
    await deleteDatabase(getDatabaseFileName(journalId, index));
    // Saved after each file, because a retry would fail on one that no longer exists.
    await saveFileIndex(preferenceStore, journalId, index - 1);
  }
  await deleteDatabase(getDatabaseFileName(journalId));
}

async function loadFileIndex(preferenceStore: KeyValueStore, journalId: string): Promise<number> {
  return Number((await preferenceStore.getItem(getFileIndexKey(journalId))) ?? 0);
}

function saveFileIndex(
  preferenceStore: KeyValueStore,
  journalId: string,
  fileIndex: number,
): Promise<void> {
  const key = getFileIndexKey(journalId);
  return fileIndex === 0
    ? preferenceStore.removeItem(key)
    : preferenceStore.setItem(key, String(fileIndex));
}

function getFileIndexKey(journalId: string): string {
  return `fileIndex.${journalId}`;
}
