import { insertJournalContents } from '@dev/insertJournalContents';
import {
  buildJournalWithText,
  setPassphrase,
  TEST_PASSPHRASE,
} from '@tests/support/encryptedDatabase';
import { openTestDatabase } from '@tests/support/openTestDatabase';

import { ENCODED_COLUMNS } from '../encodedColumns';
import type { Transaction } from '../JournalDatabase';
import { saveNarrativeProposal } from '../narrativeProposalRepository';

// IDs, dates, enums and key material. A column that holds writing belongs in ENCODED_COLUMNS.
const METADATA_COLUMNS = {
  user: 'aiConsentProvider lastCrisisSignalAt lastExportedAt reminderTime passwordSalt passwordHash kdfSalt keyCheck',
  conversations: 'id personaId systemPromptKey sourceId status startedAt updatedAt endedAt',
  messages: 'id conversationId role personaId systemEvent deliveryStatus createdAt',
  dreams: 'id dreamDate interpretedAt createdAt updatedAt',
  associationSessions: 'id startedAt wordListVersion locale',
  associationItems: 'id sessionId flagReason',
  memoryItems: 'id kind sourceType sourceId createdAt updatedAt',
  narrativeProposal: 'requestedAt',
  drafts: 'kind ownerId updatedAt',
};

const encodedNames = Object.entries(ENCODED_COLUMNS)
  .flatMap(([table, columns]) => columns.map((column) => `${table}.${column}`))
  .sort();

const metadataNames = Object.entries(METADATA_COLUMNS).flatMap(([table, columns]) =>
  columns.split(' ').map((column) => `${table}.${column}`),
);

async function listTextColumns({ connection }: Transaction) {
  const rows = await connection.getAllAsync<{ name: string }>(
    `SELECT tables.name || '.' || columns.name AS name
     FROM sqlite_schema AS tables, pragma_table_xinfo(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.type NOT IN ('INTEGER', 'REAL')`,
    [],
  );
  return rows.map(({ name }) => name).sort();
}

async function listCiphertextColumns(transaction: Transaction) {
  const names = [];
  for (const name of await listTextColumns(transaction)) {
    const query = `SELECT 1 FROM ${name.split('.')[0]} WHERE ${name} LIKE 'v1:%'`;
    if (await transaction.connection.getFirstAsync(query, [])) {
      names.push(name);
    }
  }
  return names;
}

it('lists every text column of the schema that is not declared as metadata', async () => {
  const database = await openTestDatabase();

  const textColumns = await database.runTransaction(listTextColumns);

  expect(textColumns.filter((name) => !metadataNames.includes(name))).toEqual(encodedNames);
});

it('lists exactly the columns that the repositories encode', async () => {
  const database = await openTestDatabase();
  await setPassphrase(database, TEST_PASSPHRASE);

  await database.runTransaction(async (transaction) => {
    await insertJournalContents(transaction, buildJournalWithText('water'));
    await saveNarrativeProposal(transaction, {
      text: 'water',
      requestedAt: '2026-03-15T09:00:00.000Z',
      isWithheld: false,
    });
  });

  const ciphertextColumns = await database.runTransaction(listCiphertextColumns);
  expect(ciphertextColumns.filter((name) => name !== 'user.keyCheck')).toEqual(encodedNames);
});
