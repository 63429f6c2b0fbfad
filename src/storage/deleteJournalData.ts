import type { AppDependencies } from '@/types/dependencies';

import { deleteDatabaseFiles } from './databaseFiles';
import { clearFailedAttempts } from './failedAttempts';
import { removeKeyCopies } from './keyCopies';

/** Removes everything on the phone that belongs to one journal. Its database must be closed. */
export async function deleteJournalData(
  dependencies: AppDependencies,
  journalId: string,
): Promise<void> {
  await dependencies.fileSharing.deleteTemporaryFiles();
  await removeKeyCopies(dependencies, journalId);
  await deleteDatabaseFiles(dependencies, journalId);
  await clearFailedAttempts(dependencies.secureStore, journalId);
}
