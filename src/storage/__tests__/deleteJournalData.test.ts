import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTestDependencies } from '@tests/support/createTestDependencies';

import { loadActiveFileName, switchToNewFile } from '../databaseFiles';
import { deleteJournalData } from '../deleteJournalData';

const JOURNAL_ID = 'journal';

async function prepareJournalWithDamagedFile() {
  const dependencies = createTestDependencies();
  const { databaseDirectory, preferenceStore } = dependencies;

  async function createActiveFile() {
    const fileName = await loadActiveFileName(preferenceStore, JOURNAL_ID);
    writeFileSync(path.join(databaseDirectory, fileName), '');
  }

  await createActiveFile();
  await switchToNewFile(preferenceStore, JOURNAL_ID);
  await createActiveFile();
  return dependencies;
}

it('deletes a damaged file along with the active one', async () => {
  const dependencies = await prepareJournalWithDamagedFile();

  await deleteJournalData(dependencies, JOURNAL_ID);

  expect(readdirSync(dependencies.databaseDirectory)).toEqual([]);
});

it('leaves no preference that names the journal', async () => {
  const dependencies = await prepareJournalWithDamagedFile();

  await deleteJournalData(dependencies, JOURNAL_ID);

  expect(dependencies.preferenceStore.values).toEqual(new Map());
});

it('deletes the remaining file on a retry', async () => {
  const dependencies = await prepareJournalWithDamagedFile();
  dependencies.deleteDatabase = jest
    .fn(dependencies.deleteDatabase)
    .mockImplementationOnce(dependencies.deleteDatabase)
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(deleteJournalData(dependencies, JOURNAL_ID)).rejects.toThrow('disk I/O error');

  await deleteJournalData(dependencies, JOURNAL_ID);

  expect(readdirSync(dependencies.databaseDirectory)).toEqual([]);
});
