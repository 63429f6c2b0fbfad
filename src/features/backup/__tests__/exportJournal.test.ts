import { buildConversation, buildDream, buildMessage } from '@dev/factories';
import {
  buildJournalWithText,
  setPassphrase,
  TEST_PASSPHRASE,
} from '@tests/support/encryptedDatabase';
import {
  buildExportOptions,
  exportZip,
  readZipFiles,
  restoreZip,
} from '@tests/support/journalArchive';
import { openSeededDatabase, openTestDatabase } from '@tests/support/openTestDatabase';

import { exportJournal } from '../export/exportJournal';
import { createEmptyJournal, type Journal } from '../journalTables';

async function exportFiles(journal: Partial<Journal>) {
  return readZipFiles(await exportZip(await openSeededDatabase(journal)));
}

it('writes every entity of an encrypted journal as plaintext, and no key material', async () => {
  const journal = buildJournalWithText('lighthouse');
  const database = await openSeededDatabase(journal);
  await setPassphrase(database, TEST_PASSPHRASE);

  const files = await readZipFiles(await exportZip(database));

  expect(JSON.parse(files['journal.json']!)).toEqual({
    formatVersion: 1,
    exportedAt: expect.any(String),
    user: { ...buildExportOptions().account, locale: 'en', memoryEnabled: true },
    unreadableRows: [],
    ...journal,
  });
});

it('exports an empty journal', async () => {
  const files = await exportFiles({});

  expect(JSON.parse(files['journal.json']!)).toMatchObject(createEmptyJournal());
});

it('writes one Markdown file for each conversation and dream', async () => {
  const files = await exportFiles({
    conversations: [buildConversation({ title: '' })],
    dreams: [buildDream({ title: 'Куќа?' }), buildDream({ title: 'Куќа*' })],
  });

  expect(Object.keys(files)).toEqual([
    'journal.json',
    expect.stringMatching(/^conversations\/2026-03-1\d\.md$/),
    'dreams/2026-03-15 Куќа.md',
    'dreams/2026-03-15 Куќа (2).md',
  ]);
});

it('orders a conversation by sequence when the clock moved backwards', async () => {
  const conversation = buildConversation();
  const messages = ['2026-03-15', '2026-03-16', '2026-03-14'].map((date, index) =>
    buildMessage({
      conversationId: conversation.id,
      body: `body${index}`,
      createdAt: `${date}T09:00:00.000Z`,
    }),
  );

  const [, markdown] = Object.values(
    await exportFiles({ conversations: [conversation], messages }),
  );

  expect(markdown?.match(/body\d/g)).toEqual(['body0', 'body1', 'body2']);
});

it('reports progress that only rises', async () => {
  const database = await openSeededDatabase(buildJournalWithText('lighthouse'));
  const fractions: number[] = [];

  await exportJournal(database, {
    ...buildExportOptions(),
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBeGreaterThan(0.9);
});

describe('with an unreadable row', () => {
  const journal = buildJournalWithText('lighthouse');
  const dreamId = journal.dreams[0]!.id;

  async function exportWithCorruptTitle(table: string) {
    const database = await openSeededDatabase(journal);
    await setPassphrase(database, TEST_PASSPHRASE);
    await database.runTransaction(({ connection }) =>
      connection.execAsync(`UPDATE ${table} SET title = 'corrupt'`),
    );
    return exportZip(database);
  }

  it('names the row and exports all others', async () => {
    const files = await readZipFiles(await exportWithCorruptTitle('dreams'));

    expect(JSON.parse(files['journal.json']!)).toMatchObject({
      ...journal,
      dreams: [],
      unreadableRows: [`dreams/${dreamId}`],
    });
  });

  it.each(['dreams', 'conversations'])('in %s, the export can be restored', async (table) => {
    const zipBytes = await exportWithCorruptTitle(table);

    const { missing } = await restoreZip(await openTestDatabase(), zipBytes);

    expect(missing.messages).toEqual(journal.messages);
  });
});
