import { addMinutes } from 'date-fns/addMinutes';

import type { Transaction } from '@/storage/JournalDatabase';
import { deleteMemoryItemRow, updateMemoryItem } from '@/storage/memoryItemRepository';
import { buildMemoryItem } from '@dev/factories';
import type { JournalContents } from '@dev/insertJournalContents';
import { openSeededDatabase } from '@tests/support/openTestDatabase';
import { buildLanternJournal } from '@tests/support/searchJournal';

import { JournalSearch } from '../JournalSearch';

// Three pages, newest first, with one match on each.
const memoryItems = Array.from({ length: 300 }, (_, index) =>
  buildMemoryItem({
    id: `item-${index}`,
    text: index % 100 === 50 ? 'lantern' : 'other',
    updatedAt: addMinutes('2026-03-01T12:00:00Z', -index).toISOString(),
  }),
);
const MATCH_IDS = ['item-50', 'item-150', 'item-250'];

type JournalChange = (transaction: Transaction) => Promise<void>;

/** Returns each state that the refreshed search publishes. */
async function listRefreshStates(journal: Partial<JournalContents>, changeJournal: JournalChange) {
  const database = await openSeededDatabase(journal);
  const firstSearch = new JournalSearch(database, 'lantern', 'all');
  await firstSearch.resumeScan();
  await database.runTransaction(changeJournal);

  const search = firstSearch.createRefreshedSearch();
  const states = [search.getState()];
  search.subscribeToState(() => states.push(search.getState()));
  await search.resumeScan();
  return states;
}

async function listIdsDuringRefresh(changeJournal: JournalChange) {
  const states = await listRefreshStates({ memoryItems }, changeJournal);
  return states.map(({ results }) => results.map(({ document }) => document.id));
}

it('lists the unchanged results throughout its scan', async () => {
  const idLists = await listIdsDuringRefresh((transaction) =>
    deleteMemoryItemRow(transaction, 'item-0'),
  );

  expect(idLists).toEqual(idLists.map(() => MATCH_IDS));
});

it.each(MATCH_IDS)('removes the result of the deleted %s', async (deletedId) => {
  const idLists = await listIdsDuringRefresh((transaction) =>
    deleteMemoryItemRow(transaction, deletedId),
  );

  expect(idLists.at(-1)).toEqual(MATCH_IDS.filter((id) => id !== deletedId));
});

it('lists a result once when an edit has moved it to the top', async () => {
  const idLists = await listIdsDuringRefresh((transaction) =>
    updateMemoryItem(transaction, { ...memoryItems[250]!, updatedAt: '2026-03-02T12:00:00.000Z' }),
  );

  expect(idLists.find(([firstId]) => firstId === 'item-250')).toEqual([
    'item-250',
    'item-50',
    'item-150',
  ]);
});

describe('before its scan has read a page', () => {
  async function listTextsAfter(sql: string) {
    const states = await listRefreshStates(buildLanternJournal(), ({ connection }) =>
      connection.execAsync(sql),
    );
    const { results } = states.filter(({ progressPercent }) => progressPercent === 0).at(-1)!;
    return results.map(({ field }) => field?.text);
  }

  it.each([
    ['dreams', 3],
    ['conversations', 4],
    ['associationSessions', 4],
    ['memoryItems', 4],
  ])('a deletion from %s leaves %i of five results', async (table, expectedCount) => {
    expect(await listTextsAfter(`DELETE FROM ${table}`)).toHaveLength(expectedCount);
  });

  it('an edited result has its new text', async () => {
    const texts = await listTextsAfter("UPDATE memoryItems SET text = 'A new lantern'");

    expect(texts).toContain('A new lantern');
  });

  it('an edited result that no longer matches is gone', async () => {
    expect(await listTextsAfter("UPDATE memoryItems SET text = 'A candle'")).toHaveLength(4);
  });
});
