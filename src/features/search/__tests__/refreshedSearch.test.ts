import { addMinutes } from 'date-fns/addMinutes';

import type { Transaction } from '@/storage/JournalDatabase';
import { deleteMemoryItemRow, updateMemoryItem } from '@/storage/memoryItemRepository';
import { buildMemoryItem } from '@dev/factories';
import { insertJournalContents } from '@dev/insertJournalContents';
import { openTestDatabase } from '@tests/support/openTestDatabase';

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

/** Returns the result IDs of each state that the refreshed search publishes. */
async function refreshAfterChange(changeJournal: (transaction: Transaction) => Promise<void>) {
  const database = await openTestDatabase();
  await database.runTransaction((transaction) =>
    insertJournalContents(transaction, { memoryItems }),
  );
  const firstSearch = new JournalSearch(database, 'lantern', 'all');
  await firstSearch.resumeScan();
  await database.runTransaction(changeJournal);

  const search = firstSearch.createRefreshedSearch();
  const states = [search.getState()];
  search.subscribeToState(() => states.push(search.getState()));
  await search.resumeScan();
  return states.map(({ results }) => results.map(({ document }) => document.id));
}

it('lists the unchanged results throughout its scan', async () => {
  const idLists = await refreshAfterChange((transaction) =>
    deleteMemoryItemRow(transaction, 'item-0'),
  );

  expect(idLists).toEqual(idLists.map(() => MATCH_IDS));
});

it.each(MATCH_IDS)('removes the result of the deleted %s', async (deletedId) => {
  const idLists = await refreshAfterChange((transaction) =>
    deleteMemoryItemRow(transaction, deletedId),
  );

  expect(idLists.at(-1)).toEqual(MATCH_IDS.filter((id) => id !== deletedId));
});

it('lists a result once when an edit has moved it to the top', async () => {
  const idLists = await refreshAfterChange((transaction) =>
    updateMemoryItem(transaction, { ...memoryItems[250]!, updatedAt: '2026-03-02T12:00:00.000Z' }),
  );

  expect(idLists.find(([firstId]) => firstId === 'item-250')).toEqual([
    'item-250',
    'item-50',
    'item-150',
  ]);
});
