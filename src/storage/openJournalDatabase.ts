import type { SqlConnection } from '@/types/database';

import { NewerSchemaError } from './errors';
import { identityCodec, lockedCodec } from './fieldCodec';
import { JournalDatabase, type Transaction } from './JournalDatabase';
import { MIGRATIONS } from './migrations';
import { getSecuritySettings } from './securityRepository';

// With temp_store in memory, neither VACUUM nor a statement journal copies text to another file.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
`;

/** Configures and migrates `connection`. On failure it is closed, and the file is kept. */
export async function openJournalDatabase(connection: SqlConnection): Promise<JournalDatabase> {
  const database = new JournalDatabase(connection, lockedCodec);
  try {
    const userVersion = await getUserVersion(connection);
    if (userVersion > MIGRATIONS.length) {
      throw new NewerSchemaError(userVersion, MIGRATIONS.length);
    }
    await connection.execAsync(CONNECTION_PRAGMAS);
    await database.runTransaction((transaction) => applyMigrations(transaction, userVersion));
    const { keyRecord, isVacuumPending } = await database.runTransaction(getSecuritySettings);
    if (isVacuumPending) {
      await database.attemptVacuum();
    }
    if (keyRecord === null) {
      await database.setCodec(identityCodec);
    }
    return database;
  } catch (error) {
    await database.closeConnection();
    throw error;
  }
}

async function getUserVersion(connection: SqlConnection): Promise<number> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

async function applyMigrations({ connection }: Transaction, userVersion: number): Promise<void> {
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index >= userVersion) {
      await connection.execAsync(script);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    }
  }
}
