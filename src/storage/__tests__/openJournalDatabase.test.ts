import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildDream } from '@dev/factories';
import { setPassphrase, TEST_PASSPHRASE } from '@tests/support/encryptedDatabase';
import { openFaultyDatabase } from '@tests/support/openFaultyDatabase';
import { openNodeDatabase } from '@tests/support/openNodeDatabase';
import { openTestDatabase } from '@tests/support/openTestDatabase';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';

import { insertDream } from '../dreamRepository';
import { JournalLockedError, NewerSchemaError } from '../errors';
import { MIGRATIONS } from '../migrations';
import { openJournalDatabase } from '../openJournalDatabase';

async function createDatabaseFile(sql = '') {
  const filePath = path.join(createTemporaryDirectory(), 'journal.db');
  const connection = await openNodeDatabase(filePath);
  await connection.execAsync(sql);
  await connection.closeAsync();
  return filePath;
}

it.each([
  ['user_version', MIGRATIONS.length],
  ['journal_mode', 'wal'],
  ['foreign_keys', 1],
  ['secure_delete', 1],
  ['temp_store', 2],
])('sets %s to %s', async (pragma, expected) => {
  const connection = await openNodeDatabase(await createDatabaseFile());

  await openJournalDatabase(connection);

  expect(await connection.getFirstAsync(`PRAGMA ${pragma}`, [])).toEqual({ [pragma]: expected });
});

it('refuses a newer version and leaves its file untouched', async () => {
  const filePath = await createDatabaseFile(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const originalBytes = readFileSync(filePath);

  await expect(openTestDatabase(filePath)).rejects.toThrow(NewerSchemaError);

  expect(readFileSync(filePath)).toEqual(originalBytes);
});

it('does not replace a file that is not a database', async () => {
  const filePath = await createDatabaseFile();
  writeFileSync(filePath, 'damaged beyond recognition');

  await expect(openTestDatabase(filePath)).rejects.toThrow('not a database');

  expect(readFileSync(filePath, 'utf8')).toBe('damaged beyond recognition');
});

it('rolls back a migration that fails partway', async () => {
  const filePath = await createDatabaseFile('CREATE TABLE drafts (body TEXT)');

  await expect(openTestDatabase(filePath)).rejects.toThrow('already exists');

  const connection = await openNodeDatabase(filePath);
  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([
    { name: 'drafts' },
  ]);
});

it('closes the connection when opening fails', async () => {
  const connection = await openNodeDatabase(await createDatabaseFile('PRAGMA user_version = 999'));

  await expect(openJournalDatabase(connection)).rejects.toThrow();

  await expect(connection.execAsync('SELECT 1')).rejects.toThrow('not open');
});

it('refuses to write text into an encrypted journal before it is unlocked', async () => {
  const journal = await openFaultyDatabase({});
  await setPassphrase(journal.database, TEST_PASSPHRASE);
  const { database } = await journal.reopenAfterKill();

  const write = database.runTransaction((transaction) => insertDream(transaction, buildDream()));

  await expect(write).rejects.toThrow(JournalLockedError);
});
