import { buildDream } from '@dev/factories';
import {
  buildJournalWithText,
  readJournalContents,
  setPassphrase,
  TEST_PASSPHRASE,
} from '@tests/support/encryptedDatabase';
import { openTestDatabase } from '@tests/support/openTestDatabase';

import { insertEntities } from '../insertEntities';

async function insertAndRead(contents: Record<string, object[]>, passphrase: string | null = null) {
  const database = await openTestDatabase();
  await setPassphrase(database, passphrase);
  return database.runTransaction(async (transaction) => {
    for (const [table, entities] of Object.entries(contents)) {
      await insertEntities(transaction, table, entities);
    }
    return readJournalContents(transaction);
  });
}

it.each([null, TEST_PASSPHRASE])(
  'stores what the repositories read, under passphrase %j',
  async (passphrase) => {
    const contents = buildJournalWithText('a "quoted" word');

    expect(await insertAndRead(contents, passphrase)).toMatchObject(contents);
  },
);

it('stores entities whose keys differ in order', async () => {
  const reversedEntries = Object.entries(buildDream({ dreamDate: '2026-03-01' })).reverse();
  const dreams = [buildDream({ dreamDate: '2026-03-02' }), Object.fromEntries(reversedEntries)];

  expect(await insertAndRead({ dreams })).toMatchObject({ dreams });
});

it('accepts an empty list', async () => {
  expect(await insertAndRead({ dreams: [] })).toMatchObject({ dreams: [] });
});
