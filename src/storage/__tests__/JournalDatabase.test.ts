import { buildDream } from '@dev/factories';
import { findFilesContaining } from '@tests/support/encryptedDatabase';
import { openFaultyDatabase } from '@tests/support/openFaultyDatabase';
import { openTestDatabase } from '@tests/support/openTestDatabase';

import { getDream, insertDream } from '../dreamRepository';
import type { JournalDatabase, Transaction } from '../JournalDatabase';

const dream = buildDream();

function readDream(database: JournalDatabase) {
  return database.runTransaction((transaction) => getDream(transaction, dream.id));
}

function writeDream(transaction: Transaction) {
  return insertDream(transaction, dream);
}

function deleteDreams({ connection }: Transaction) {
  return connection.execAsync('DELETE FROM dreams');
}

it('keeps a committed transaction when the app is killed', async () => {
  const journal = await openFaultyDatabase({});
  await journal.database.runTransaction(writeDream);

  const { database } = await journal.reopenAfterKill();

  expect(await readDream(database)).toMatchObject(dream);
});

it('rolls back a transaction that throws', async () => {
  const database = await openTestDatabase();

  const result = database.runTransaction(async (transaction) => {
    await writeDream(transaction);
    throw new Error('operation failed');
  });

  await expect(result).rejects.toThrow('operation failed');
  expect(await readDream(database)).toBeNull();
});

it('rolls back a transaction whose commit fails', async () => {
  const { database, failWrites } = await openFaultyDatabase({});
  failWrites((sql) => sql === 'COMMIT');

  await expect(database.runTransaction(writeDream)).rejects.toThrow('disk is full');

  failWrites(() => false);
  expect(await readDream(database)).toBeNull();
});

it('reports a full disk, after which SQLite has rolled back by itself', async () => {
  const { database } = await openFaultyDatabase({});

  const result = database.runTransaction(async (transaction) => {
    await transaction.connection.execAsync('PRAGMA max_page_count = 1');
    await insertDream(transaction, buildDream({ narrative: 'water '.repeat(3000) }));
  });

  await expect(result).rejects.toThrow('database or disk is full');
});

it('does not let a failing transaction undo one that overlaps it', async () => {
  const database = await openTestDatabase();

  await Promise.allSettled([
    database.runTransaction(() => new Promise((_resolve, reject) => setImmediate(reject))),
    database.runTransaction(writeDream),
  ]);

  expect(await readDream(database)).toMatchObject(dream);
});

it('finishes a running transaction before it closes', async () => {
  const database = await openTestDatabase();

  const write = database.runTransaction(writeDream);
  await database.closeConnection();

  await expect(write).resolves.toBeUndefined();
});

it('closes its connection only once', async () => {
  const database = await openTestDatabase();
  const closeAsync = await database.runTransaction(async ({ connection }) =>
    jest.spyOn(connection, 'closeAsync'),
  );

  await Promise.all([database.closeConnection(), database.closeConnection()]);

  expect(closeAsync).toHaveBeenCalledTimes(1);
});

it('leaves no deleted text in the file or its WAL', async () => {
  const { database, directory } = await openFaultyDatabase({ dreams: [dream] });

  await database.runDeletion(deleteDreams);

  expect(findFilesContaining(directory, dream.narrative)).toEqual([]);
});

describe('when the disk is too full for the checkpoint after a deletion', () => {
  it('reports the committed transaction as a success', async () => {
    const { database, failWrites } = await openFaultyDatabase({ dreams: [dream] });
    failWrites((sql) => sql.includes('wal_checkpoint'));

    await expect(database.runDeletion(deleteDreams)).resolves.toBeUndefined();
  });

  it('removes the text with the next deletion', async () => {
    const { database, directory, failWrites } = await openFaultyDatabase({ dreams: [dream] });
    failWrites((sql) => sql.includes('wal_checkpoint'));
    await database.runDeletion(deleteDreams);

    failWrites(() => false);
    await database.runDeletion(deleteDreams);

    expect(findFilesContaining(directory, dream.narrative)).toEqual([]);
  });
});
