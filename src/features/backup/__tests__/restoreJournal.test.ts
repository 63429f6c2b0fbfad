import { UNREADABLE_VALUE } from '@/storage/fieldCodec';
import {
  buildAssociationItem,
  buildAssociationSession,
  buildConversation,
  buildDream,
  buildMemoryItem,
  buildMessage,
} from '@dev/factories';
import {
  buildJournalWithText,
  findFilesContaining,
  readJournalContents,
  setPassphrase,
  TEST_PASSPHRASE,
} from '@tests/support/encryptedDatabase';
import { buildExportZip, restoreZip } from '@tests/support/journalArchive';
import { openFaultyDatabase } from '@tests/support/openFaultyDatabase';
import { openSeededDatabase, openTestDatabase } from '@tests/support/openTestDatabase';

import { countEntities, createEmptyJournal } from '../journalTables';
import { previewRestore, restoreJournal } from '../restore/restoreJournal';

const journal = buildJournalWithText('lighthouse');

it('writes nothing for a preview', async () => {
  const database = await openTestDatabase();

  const { comparison } = await previewRestore(database, await buildExportZip(journal));

  expect(comparison.missing).toEqual(journal);
  expect(await database.runTransaction(readJournalContents)).toEqual(createEmptyJournal());
});

it('adds nothing the second time', async () => {
  const database = await openTestDatabase();
  const zipBytes = await buildExportZip(journal);
  await restoreZip(database, zipBytes);

  const comparison = await restoreZip(database, zipBytes);

  const noRows = createEmptyJournal();
  expect(comparison).toEqual({ missing: noRows, identical: journal, differing: noRows });
});

it.each([
  { narrative: 'Edited on the phone' },
  { mood: 5 },
  { themes: ['water'] },
  { associations: { water: 'the lake' } },
])('keeps and reports the phone’s dream when it differs by %j', async (changes) => {
  const dream = buildDream();
  const database = await openSeededDatabase({ dreams: [{ ...dream, ...changes }] });

  const { differing } = await restoreZip(database, await buildExportZip({ dreams: [dream] }));

  expect(differing.dreams).toEqual([dream]);
  expect((await database.runTransaction(readJournalContents)).dreams).toMatchObject([changes]);
});

it('keeps the phone’s draft of a new dream', async () => {
  const draft = { ...journal.drafts[0]!, kind: 'dream', ownerId: 'new', body: 'Tonight' } as const;
  const database = await openSeededDatabase({ drafts: [draft] });

  await restoreZip(database, await buildExportZip({ drafts: [{ ...draft, body: 'Last year' }] }));

  expect((await database.runTransaction(readJournalContents)).drafts).toMatchObject([draft]);
});

it('keeps the phone’s answer when a test was finished on two phones', async () => {
  const associationSessions = [buildAssociationSession()];
  const sessionId = associationSessions[0]!.id;
  const phoneItems = [buildAssociationItem({ sessionId, response: 'hat' })];
  const database = await openSeededDatabase({ associationSessions, associationItems: phoneItems });
  const associationItems = [buildAssociationItem({ sessionId, response: 'ache' })];

  await restoreZip(database, await buildExportZip({ associationSessions, associationItems }));

  const contents = await database.runTransaction(readJournalContents);
  expect(contents.associationItems).toMatchObject(phoneItems);
});

it('adds no answers to an unfinished test that the export has finished', async () => {
  const associationSessions = [{ ...journal.associationSessions[0]!, completed: false }];
  const database = await openSeededDatabase({ associationSessions });

  const { differing } = await restoreZip(database, await buildExportZip(journal));

  expect(differing.associationItems).toEqual(journal.associationItems);
  expect((await database.runTransaction(readJournalContents)).associationItems).toEqual([]);
});

it('adds a missing message to a conversation that the phone has', async () => {
  const conversations = [buildConversation()];
  const messages = [buildMessage({ conversationId: conversations[0]!.id })];
  const database = await openSeededDatabase({ conversations });

  await restoreZip(database, await buildExportZip({ conversations, messages }));

  expect((await database.runTransaction(readJournalContents)).messages).toMatchObject(messages);
});

it('reports an unreadable row on the phone as differing', async () => {
  const database = await openSeededDatabase({ dreams: journal.dreams });
  await database.runTransaction(({ connection }) =>
    connection.runAsync('UPDATE dreams SET title = ?', [UNREADABLE_VALUE]),
  );

  const { differing } = await restoreZip(database, await buildExportZip(journal));

  expect(differing).toEqual({ ...createEmptyJournal(), dreams: journal.dreams });
});

it('changes no setting, whatever the export says', async () => {
  const database = await openTestDatabase();
  await setPassphrase(database, TEST_PASSPHRASE);
  const readUserRow = () =>
    database.runTransaction(({ connection }) => connection.getAllAsync('SELECT * FROM user', []));
  const expectedRow = await readUserRow();
  const user = { entitlement: 'premium', memoryEnabled: false, biometricLock: true, kdfSalt: null };

  await restoreZip(database, await buildExportZip({ ...journal, user }));

  expect(await readUserRow()).toEqual(expectedRow);
});

it('writes no plaintext into an encrypted journal', async () => {
  const { database, directory } = await openFaultyDatabase({});
  await setPassphrase(database, TEST_PASSPHRASE);

  await restoreZip(database, await buildExportZip(journal));

  expect(findFilesContaining(directory, 'lighthouse')).toEqual([]);
});

it('leaves the journal unchanged when each write fails in turn', async () => {
  const phoneJournal = buildJournalWithText('cellar');
  const selectedIds = new Set(journal.memoryItems.map(({ id }) => id));
  const reference = await openFaultyDatabase(phoneJournal);
  const expectedContents = await reference.database.runTransaction(readJournalContents);
  const previousWriteCount = reference.getWriteCount();
  await restoreJournal(reference.database, journal, selectedIds);
  const writeCount = reference.getWriteCount() - previousWriteCount;
  expect(writeCount).toBeGreaterThan(countEntities(journal));

  for (let failingIndex = 0; failingIndex < writeCount; failingIndex++) {
    const { database, failWrites } = await openFaultyDatabase(phoneJournal);
    failWrites((_sql, writeIndex) => writeIndex === failingIndex);

    await expect(restoreJournal(database, journal, selectedIds)).rejects.toThrow('disk is full');

    expect(await database.runTransaction(readJournalContents)).toEqual(expectedContents);
  }
});

describe('memory items', () => {
  const theme = buildMemoryItem({ kind: 'theme' });
  const narrative = buildMemoryItem({ kind: 'narrative' });
  const draft = { ...journal.drafts[0]!, kind: 'memoryItem', ownerId: theme.id } as const;

  async function restoreSelectedItems(selectedIds: string[]) {
    const database = await openTestDatabase();
    const rows = { ...createEmptyJournal(), memoryItems: [theme, narrative], drafts: [draft] };
    await restoreJournal(database, rows, new Set(selectedIds));
    return database.runTransaction(readJournalContents);
  }

  it('return only if selected', async () => {
    expect((await restoreSelectedItems([theme.id])).memoryItems).toMatchObject([theme]);
  });

  it('leave their drafts behind if not selected', async () => {
    expect((await restoreSelectedItems([])).drafts).toEqual([]);
  });

  it('withhold the narrative if a theme is not selected', async () => {
    const { memoryItems } = await restoreSelectedItems([narrative.id]);

    expect(memoryItems).toMatchObject([{ id: narrative.id, isWithheld: true }]);
  });
});
