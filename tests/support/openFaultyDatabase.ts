import { cpSync } from 'node:fs';
import path from 'node:path';

import type { SqlConnection } from '@/types/database';
import { seedDatabase, type JournalContents } from '@dev/insertJournalContents';

import { openNodeDatabase } from './openNodeDatabase';
import { openTestDatabase } from './openTestDatabase';
import { createTemporaryDirectory } from './temporaryDirectory';

const FILE_NAME = 'journal.db';

type WritePredicate = (sql: string, writeIndex: number) => boolean;

/** Opens a real journal file that holds `contents`, and whose writes a test can make fail. */
export async function openFaultyDatabase(contents: Partial<JournalContents>) {
  const directory = createTemporaryDirectory();
  const connection = await openNodeDatabase(path.join(directory, FILE_NAME));
  let shouldFail: WritePredicate = () => false;
  let writeCount = 0;

  async function runWrite<Result>(sql: string, write: () => Promise<Result>) {
    if (shouldFail(sql, writeCount++)) {
      throw new Error('database or disk is full');
    }
    return write();
  }

  const faultyConnection: SqlConnection = {
    ...connection,
    execAsync: (sql) => runWrite(sql, () => connection.execAsync(sql)),
    runAsync: (sql, parameters) => runWrite(sql, () => connection.runAsync(sql, parameters)),
  };
  const database = await seedDatabase(faultyConnection, contents);
  writeCount = 0;

  return {
    database,
    directory,
    /** Counts every statement since seeding that is not a query, BEGIN and COMMIT included. */
    getWriteCount: () => writeCount,
    failWrites(predicate: WritePredicate) {
      shouldFail = predicate;
    },
    /** Opens a copy of the files as they are now, which is what a killed app leaves behind. */
    async reopenAfterKill() {
      const copyDirectory = createTemporaryDirectory();
      cpSync(directory, copyDirectory, { recursive: true });
      const copy = await openTestDatabase(path.join(copyDirectory, FILE_NAME));
      return { database: copy, directory: copyDirectory };
    },
  };
}
