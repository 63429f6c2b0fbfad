import { getDatabaseFileName } from '@/storage/databaseFiles';
import type { SqlConnection } from '@/types/database';
import type { AppDependencies } from '@/types/dependencies';

import { buildSampleJournal } from '.';
import { seedDatabase } from '../insertJournalContents';

const SAMPLE_LOGIN_EMAIL = 'premium@example.com';
const IS_INSERTED_KEY = 'isSampleJournalInserted';

/**
 * Returns `dependencies` with an `openDatabase` that inserts the sample journal the first time
 * that the premium test login opens its journal. Deleting the data does not bring it back.
 */
export function addSampleJournal(dependencies: AppDependencies): AppDependencies {
  const { crypto, preferenceStore } = dependencies;

  async function openDatabase(fileName: string): Promise<SqlConnection> {
    const connection = await dependencies.openDatabase(fileName);
    const sampleFileName = getDatabaseFileName(await crypto.hashSha256(SAMPLE_LOGIN_EMAIL));
    if (fileName === sampleFileName && (await preferenceStore.getItem(IS_INSERTED_KEY)) === null) {
      await seedDatabase(connection, buildSampleJournal(new Date()));
      await preferenceStore.setItem(IS_INSERTED_KEY, 'true');
    }
    return connection;
  }

  return { ...dependencies, openDatabase };
}
