import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/types/database';

import { seedDatabase } from '../insertJournalContents';

// SQLite's browser file system limits a path to 64 bytes, its "-journal" suffix included.
const MAX_FILE_NAME_LENGTH = 40;

export async function openPreviewDatabase(fileName: string): Promise<SqlConnection> {
  const connection = await openDatabaseAsync(fileName.slice(-MAX_FILE_NAME_LENGTH));
  // Playwright leaves the contents that a test starts with in `journalSeed`.
  const seed = localStorage.getItem('journalSeed');
  if (seed !== null) {
    await seedDatabase(connection, JSON.parse(seed));
    localStorage.removeItem('journalSeed');
  }
  return connection;
}

export function deletePreviewDatabase(fileName: string): Promise<void> {
  return deleteDatabaseAsync(fileName.slice(-MAX_FILE_NAME_LENGTH));
}
