import {
  buildJournalWithText,
  findFilesContaining,
  readJournalContents,
  setPassphrase,
  TEST_PASSPHRASE,
} from '@tests/support/encryptedDatabase';
import { nodeCrypto } from '@tests/support/nodeCrypto';
import { openFaultyDatabase } from '@tests/support/openFaultyDatabase';

import { identityCodec } from '../fieldCodec';
import { createJournalKey, type JournalKey } from '../journalKey';
import { rekeyJournal } from '../rekeyJournal';
import { getSecuritySettings } from '../securityRepository';

const SECRET_TEXT = 'Скриена вода';
const contents = buildJournalWithText(SECRET_TEXT);

async function createKey(passphrase: string | null) {
  return passphrase === null ? null : createJournalKey(nodeCrypto, passphrase);
}

/** Yields one journal for each write of a rekey, after a rekey in which that write failed. */
async function* failEachWrite(previousKey: JournalKey | null, nextKey: JournalKey | null) {
  for (let writeOffset = 0; ; writeOffset++) {
    const journal = await openFaultyDatabase(contents);
    await rekeyJournal(journal.database, previousKey);
    const failingIndex = journal.getWriteCount() + writeOffset;
    journal.failWrites((_sql, writeIndex) => writeIndex === failingIndex);
    const [{ status }] = await Promise.allSettled([rekeyJournal(journal.database, nextKey)]);
    if (journal.getWriteCount() <= failingIndex) {
      return;
    }
    yield { ...journal, reportedKey: status === 'fulfilled' ? nextKey : previousKey };
  }
}

describe.each([
  ['enabling encryption', null, TEST_PASSPHRASE],
  ['changing the passphrase', TEST_PASSPHRASE, 'a door behind the wardrobe'],
  ['disabling encryption', TEST_PASSPHRASE, null],
])('a failure at any write of %s', (_name, previousPassphrase, nextPassphrase) => {
  let previousKey: JournalKey | null;
  let nextKey: JournalKey | null;

  beforeAll(async () => {
    previousKey = await createKey(previousPassphrase);
    nextKey = await createKey(nextPassphrase);
  });

  it('leaves the open journal readable', async () => {
    expect.hasAssertions();
    for await (const { database } of failEachWrite(previousKey, nextKey)) {
      expect(await database.runTransaction(readJournalContents)).toMatchObject(contents);
    }
  });

  it('leaves the whole file under the one key that the rekey reported', async () => {
    const reportedKeys = new Set();
    for await (const { reopenAfterKill, reportedKey } of failEachWrite(previousKey, nextKey)) {
      const { database } = await reopenAfterKill();
      await database.setCodec(reportedKey?.codec ?? identityCodec);
      reportedKeys.add(reportedKey);

      const { keyRecord } = await database.runTransaction(getSecuritySettings);
      expect(keyRecord).toEqual(reportedKey?.record ?? null);
      expect(await database.runTransaction(readJournalContents)).toMatchObject(contents);
    }
    // Failures came both before and after the commit.
    expect([...reportedKeys]).toEqual([previousKey, nextKey]);
  });
});

describe('when the clean-up after the commit does not run', () => {
  async function encryptWithoutCleanUp() {
    const journal = await openFaultyDatabase(contents);
    journal.failWrites((sql) => /VACUUM|wal_checkpoint/.test(sql));
    await setPassphrase(journal.database, TEST_PASSPHRASE);
    return journal;
  }

  it('stays marked as pending', async () => {
    const { database } = await encryptWithoutCleanUp();

    expect((await database.runTransaction(getSecuritySettings)).isVacuumPending).toBe(true);
  });

  it('removes the plaintext at the next launch, before the passphrase is entered', async () => {
    const journal = await encryptWithoutCleanUp();
    expect(findFilesContaining(journal.directory, SECRET_TEXT)).not.toEqual([]);

    const { directory } = await journal.reopenAfterKill();

    expect(findFilesContaining(directory, SECRET_TEXT)).toEqual([]);
  });

  it('is no longer pending after the next launch', async () => {
    const journal = await encryptWithoutCleanUp();

    const { database } = await journal.reopenAfterKill();

    expect((await database.runTransaction(getSecuritySettings)).isVacuumPending).toBe(false);
  });
});
