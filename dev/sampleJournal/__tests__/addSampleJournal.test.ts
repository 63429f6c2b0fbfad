import { getDatabaseFileName } from '@/storage/databaseFiles';
import { listDreams } from '@/storage/dreamRepository';
import { openJournalDatabase } from '@/storage/openJournalDatabase';
import type { AppDependencies } from '@/types/dependencies';
import { createTestDependencies } from '@tests/support/createTestDependencies';
import { nodeCrypto } from '@tests/support/nodeCrypto';

import { buildSampleJournal } from '..';
import { addSampleJournal } from '../addSampleJournal';

async function getFileName(email: string) {
  return getDatabaseFileName(await nodeCrypto.hashSha256(email));
}

async function countDreams(dependencies: AppDependencies, email: string) {
  const connection = await dependencies.openDatabase(await getFileName(email));
  const database = await openJournalDatabase(connection);
  const page = await database.runTransaction((transaction) =>
    listDreams(transaction, { cursor: null }),
  );
  await database.closeConnection();
  return page.items.length;
}

it('fills the journal of the premium test login', async () => {
  const dependencies = addSampleJournal(createTestDependencies());

  const dreamCount = await countDreams(dependencies, 'premium@example.com');

  expect(dreamCount).toBe(buildSampleJournal(new Date()).dreams.length);
});

it('leaves the journal of another login empty', async () => {
  const dependencies = addSampleJournal(createTestDependencies());

  expect(await countDreams(dependencies, 'free@example.com')).toBe(0);
});

it('does not refill a deleted journal', async () => {
  const dependencies = addSampleJournal(createTestDependencies());
  await countDreams(dependencies, 'premium@example.com');

  await dependencies.deleteDatabase(await getFileName('premium@example.com'));

  expect(await countDreams(dependencies, 'premium@example.com')).toBe(0);
});
