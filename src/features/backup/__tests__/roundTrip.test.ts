import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createJournalKey } from '@/storage/journalKey';
import { rekeyJournal } from '@/storage/rekeyJournal';
import { buildDream } from '@dev/factories';
import { readJournalContents, TEST_PASSPHRASE } from '@tests/support/encryptedDatabase';
import { journalArbitrary } from '@tests/support/journalArbitrary';
import { exportZip, readZipFiles, restoreZip } from '@tests/support/journalArchive';
import { nodeCrypto } from '@tests/support/nodeCrypto';
import { openSeededDatabase, openTestDatabase } from '@tests/support/openTestDatabase';

import { TABLE_NAMES } from '../journalTables';
import { SCAN_PAGE_SIZE } from '../scanJournal';

// Users hold exports like this one, so the file is never regenerated.
const VERSION_1_EXPORT_PATH = path.resolve('tests/fixtures/exportFormatVersion1.zip');

it.each([
  ['off', null],
  ['on', TEST_PASSPHRASE],
])(
  'returns every entity after export, wipe and restore, with encryption %s',
  async (_, passphrase) => {
    const key = passphrase === null ? null : await createJournalKey(nodeCrypto, passphrase);
    const property = fc.asyncProperty(journalArbitrary, async (journal) => {
      const database = await openSeededDatabase(journal);
      await rekeyJournal(database, key);
      const expectedContents = await database.runTransaction(readJournalContents);

      const zipBytes = await exportZip(database);
      await database.closeConnection();
      const emptyDatabase = await openTestDatabase();
      await rekeyJournal(emptyDatabase, key);
      await restoreZip(emptyDatabase, zipBytes);

      expect(await emptyDatabase.runTransaction(readJournalContents)).toEqual(expectedContents);
    });
    await fc.assert(property, { numRuns: 40 });
  },
);

it('returns every row of a table that is longer than one page', async () => {
  const dreams = Array.from({ length: SCAN_PAGE_SIZE * 3 + 1 }, () => buildDream());
  const zipBytes = await exportZip(await openSeededDatabase({ dreams }));

  const { missing } = await restoreZip(await openTestDatabase(), zipBytes);

  expect(missing.dreams).toHaveLength(dreams.length);
});

it.each(TABLE_NAMES)('restores the %s of an export in format version 1', async (table) => {
  const zipBytes = readFileSync(VERSION_1_EXPORT_PATH);
  const expectedRows = JSON.parse((await readZipFiles(zipBytes))['journal.json']!)[table];
  const database = await openTestDatabase();

  await restoreZip(database, zipBytes);

  expect(expectedRows).not.toHaveLength(0);
  expect((await database.runTransaction(readJournalContents))[table]).toMatchObject(expectedRows);
});
