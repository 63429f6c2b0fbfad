import fc from 'fast-check';

import { identityCodec, UNREADABLE_VALUE } from '@/storage/fieldCodec';
import { getChangeCount } from '@/storage/journalStatistics';
import { toCalendarDate } from '@/utils/dates';
import {
  buildAssociationItem,
  buildAssociationSession,
  buildDream,
  buildMemoryItem,
} from '@dev/factories';
import type { JournalContents } from '@dev/insertJournalContents';
import { setPassphrase, TEST_PASSPHRASE } from '@tests/support/encryptedDatabase';
import { openSeededDatabase } from '@tests/support/openTestDatabase';
import { buildLanternJournal, buildMessageJournal } from '@tests/support/searchJournal';

import {
  JournalSearch,
  RESULT_PAGE_SIZE,
  type SearchFilter,
  type SearchState,
} from '../JournalSearch';
import { SEARCH_KINDS } from '../searchDocuments';

async function createSearch(journal: Partial<JournalContents>, filter: SearchFilter = 'all') {
  const database = await openSeededDatabase(journal);
  const decode = jest.fn(identityCodec.decode);
  await database.setCodec({ ...identityCodec, decode });
  const search = new JournalSearch(database, 'lantern', filter);
  const states: SearchState[] = [];
  search.subscribeToState(() => states.push(search.getState()));
  const listDocuments = () => search.getState().results.map(({ document }) => document);
  return { database, decode, search, states, listDocuments };
}

function repeatText(text: string, count: number) {
  return new Array<string>(count).fill(text);
}

it('returns matches of all kinds, newest first', async () => {
  const { search, listDocuments } = await createSearch(buildLanternJournal());

  await search.resumeScan();

  expect(listDocuments().map(({ kind }) => kind)).toEqual([
    'message',
    'dream',
    'interpretation',
    'memoryItem',
    'associationItem',
  ]);
});

it.each(SEARCH_KINDS)('returns only the kind %s under its filter', async (kind) => {
  const { search, listDocuments } = await createSearch(buildLanternJournal(), kind);

  await search.resumeScan();

  expect(listDocuments()).toMatchObject([{ kind }]);
});

it('returns the same results once the journal is encrypted', async () => {
  const { database, search } = await createSearch(buildLanternJournal());
  await search.resumeScan();
  await setPassphrase(database, TEST_PASSPHRASE);
  const encryptedSearch = new JournalSearch(database, 'lantern', 'all');

  await encryptedSearch.resumeScan();

  expect(encryptedSearch.getState()).toEqual(search.getState());
});

it('writes nothing to the database', async () => {
  const { database, search } = await createSearch(buildLanternJournal());
  const changeCount = await database.runTransaction(getChangeCount);

  await search.resumeScan();

  expect(await database.runTransaction(getChangeCount)).toBe(changeCount);
});

it('returns every match once and in order, however the pages interleave', async () => {
  const date = fc.date({
    min: new Date('2026-03-01'),
    max: new Date('2026-03-09'),
    noInvalidDate: true,
  });
  const dreamDates = fc.array(fc.tuple(date, date), { maxLength: 70, size: 'max' });
  const itemDates = fc.array(date, { maxLength: 250, size: 'max' });
  const property = fc.asyncProperty(dreamDates, itemDates, async (datePairs, dates) => {
    const dreams = datePairs.map(([day, createdAt]) =>
      buildDream({
        title: 'lantern',
        dreamDate: toCalendarDate(day),
        createdAt: createdAt.toISOString(),
      }),
    );
    const memoryItems = dates.map((updatedAt) =>
      buildMemoryItem({ text: 'lantern', updatedAt: updatedAt.toISOString() }),
    );
    const { search, listDocuments } = await createSearch({ dreams, memoryItems });

    await search.resumeScan();
    while (search.getState().status === 'idle') {
      await search.loadNextPage();
    }

    const times = listDocuments().map((document) => document.date.getTime());
    expect(times).toEqual([...times].sort((first, second) => second - first));
    expect(
      listDocuments()
        .map(({ id }) => id)
        .sort(),
    ).toEqual([...dreams, ...memoryItems].map(({ id }) => id).sort());
  });
  await fc.assert(property, { numRuns: 20 });
});

it('decodes no more for the first page when the journal is ten times larger', async () => {
  const small = await createSearch(buildMessageJournal(repeatText('lantern', 300)));
  const large = await createSearch(buildMessageJournal(repeatText('lantern', 3000)));

  await Promise.all([small.search.resumeScan(), large.search.resumeScan()]);

  expect(large.listDocuments().length).toBeGreaterThanOrEqual(RESULT_PAGE_SIZE);
  expect(large.decode).toHaveBeenCalledTimes(small.decode.mock.calls.length);
});

describe('a scan of the whole journal', () => {
  const journal = buildMessageJournal(['new lantern', ...repeatText('other', 498), 'old lantern']);

  it('decodes each value once', async () => {
    const { search, decode } = await createSearch(journal);

    await search.resumeScan();

    expect(decode).toHaveBeenCalledTimes(500);
  });

  it('reports its progress', async () => {
    const { search, states } = await createSearch(journal);

    await search.resumeScan();

    const percents = new Set(states.map(({ progressPercent }) => progressPercent));
    expect([...percents]).toEqual([0, 20, 40, 60, 80, 100]);
  });

  it('publishes a result before it has read the rest', async () => {
    const { search, states } = await createSearch(journal);

    await search.resumeScan();

    expect(states.find(({ results }) => results.length > 0)).toMatchObject({
      status: 'scanning',
      progressPercent: 20,
    });
  });

  it('reads no further page after a pause', async () => {
    const { search, decode } = await createSearch(journal);
    const scan = search.resumeScan();

    search.pauseScan();
    await scan;

    expect(decode).toHaveBeenCalledTimes(100);
  });

  it('continues after a failed read without losing a result', async () => {
    const { search, decode, states, listDocuments } = await createSearch(journal);
    decode.mockRejectedValueOnce(new Error('disk I/O error'));
    await search.resumeScan();

    await search.resumeScan();

    expect(states.map(({ status }) => status)).toContain('failed');
    expect(listDocuments()).toHaveLength(2);
  });
});

it('skips a damaged entry', async () => {
  const { search } = await createSearch(buildMessageJournal([UNREADABLE_VALUE, 'lantern']));

  await search.resumeScan();

  expect(search.getState().results).toMatchObject([{ field: { text: 'lantern' } }]);
});

it('skips an unfinished word test', async () => {
  const session = buildAssociationSession({ completed: false });
  const { search } = await createSearch({
    associationSessions: [session],
    associationItems: [buildAssociationItem({ sessionId: session.id, response: 'lantern' })],
  });

  await search.resumeScan();

  expect(search.getState()).toMatchObject({ status: 'complete', results: [] });
});
