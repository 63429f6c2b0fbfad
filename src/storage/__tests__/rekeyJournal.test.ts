import { buildDream } from '@dev/factories';
import { insertJournalContents } from '@dev/insertJournalContents';
import {
  buildJournalWithText,
  findFilesContaining,
  readJournalContents,
  setPassphrase,
  TEST_PASSPHRASE,
  unlockDatabase,
} from '@tests/support/encryptedDatabase';
import { nodeCrypto } from '@tests/support/nodeCrypto';
import { openFaultyDatabase } from '@tests/support/openFaultyDatabase';

import { JournalLockedError } from '../errors';
import { createJournalKey } from '../journalKey';
import { REKEY_PAGE_SIZE, rekeyJournal } from '../rekeyJournal';

const SECRET_TEXT = 'Скриена вода';
const NEXT_PASSPHRASE = 'a door behind the wardrobe';

it('removes all plaintext from the file and its WAL', async () => {
  const { database, directory } = await openFaultyDatabase(buildJournalWithText(SECRET_TEXT));
  expect(findFilesContaining(directory, SECRET_TEXT)).not.toEqual([]);

  await setPassphrase(database, TEST_PASSPHRASE);

  expect(findFilesContaining(directory, SECRET_TEXT)).toEqual([]);
});

it('removes the previous salt when the passphrase changes', async () => {
  const { database, directory } = await openFaultyDatabase({});
  const previousKey = await setPassphrase(database, TEST_PASSPHRASE);

  await setPassphrase(database, NEXT_PASSPHRASE);

  expect(findFilesContaining(directory, previousKey!.record.salt)).toEqual([]);
});

it('leaves a reopened journal unreadable until it is unlocked', async () => {
  const journal = await openFaultyDatabase(buildJournalWithText(SECRET_TEXT));
  await setPassphrase(journal.database, TEST_PASSPHRASE);

  const { database } = await journal.reopenAfterKill();

  await expect(database.runTransaction(readJournalContents)).rejects.toThrow(JournalLockedError);
});

describe('with more rows than one page holds', () => {
  const dreams = Array.from({ length: REKEY_PAGE_SIZE * 2.5 }, (_, index) =>
    buildDream({ id: String(9999 - index), title: `Dream ${index}` }),
  );

  it('keeps each text with its row', async () => {
    const { database } = await openFaultyDatabase({ dreams });

    await setPassphrase(database, TEST_PASSPHRASE);

    expect(await database.runTransaction(readJournalContents)).toMatchObject({ dreams });
  });

  it('reports progress after each page', async () => {
    const { database } = await openFaultyDatabase({ dreams });
    const onProgress = jest.fn();

    await rekeyJournal(database, await createJournalKey(nodeCrypto, TEST_PASSPHRASE), onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
  });
});

it('stores a message, a draft or any other text that arrives meanwhile under the new key', async () => {
  const journal = await openFaultyDatabase({ dreams: [buildDream({ dreamDate: '2020-01-01' })] });
  const contents = buildJournalWithText(SECRET_TEXT);
  let lateWrite;

  await rekeyJournal(journal.database, await createJournalKey(nodeCrypto, TEST_PASSPHRASE), () => {
    lateWrite = journal.database.runTransaction((transaction) =>
      insertJournalContents(transaction, contents),
    );
  });
  await lateWrite;

  const { database } = await journal.reopenAfterKill();
  await unlockDatabase(database, TEST_PASSPHRASE);
  expect(await database.runTransaction(readJournalContents)).toMatchObject({
    ...contents,
    dreams: [...contents.dreams, { isUnreadable: false }],
  });
});

it.each([
  ['the passphrase changes', NEXT_PASSPHRASE],
  ['encryption is turned off', null],
])('keeps only the corrupt row unreadable when %s', async (_name, nextPassphrase) => {
  const dreams = [buildDream({ id: 'intact' }), buildDream({ id: 'corrupt' })];
  const { database } = await openFaultyDatabase({ dreams });
  await setPassphrase(database, TEST_PASSPHRASE);
  await database.runTransaction(({ connection }) =>
    connection.execAsync(
      "UPDATE dreams SET narrative = substr(narrative, 1, 60) WHERE id = 'corrupt'",
    ),
  );

  await setPassphrase(database, nextPassphrase);

  expect((await database.runTransaction(readJournalContents)).dreams).toMatchObject([
    { ...dreams[0], isUnreadable: false },
    { id: 'corrupt', narrative: '', isUnreadable: true },
  ]);
});

it('does not mistake a failing cipher for corrupt rows', async () => {
  const contents = buildJournalWithText(SECRET_TEXT);
  const { database } = await openFaultyDatabase(contents);
  const { codec } = (await setPassphrase(database, TEST_PASSPHRASE))!;
  jest.spyOn(codec, 'decode').mockRejectedValueOnce(new Error('out of memory'));

  await expect(setPassphrase(database, null)).rejects.toThrow('out of memory');

  expect(await database.runTransaction(readJournalContents)).toMatchObject(contents);
});
