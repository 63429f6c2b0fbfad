import fc from 'fast-check';

import { buildDream } from '@dev/factories';
import { openSeededDatabase } from '@tests/support/openTestDatabase';

import { listDreams } from '../dreamRepository';
import type { Transaction } from '../JournalDatabase';
import type { Cursor } from '../pagination';

async function listDreamIds(
  transaction: Transaction,
  pageSize: number,
  cursor: Cursor | null = null,
): Promise<string[]> {
  const { items, nextCursor } = await listDreams(transaction, { cursor, pageSize });
  const laterIds = nextCursor ? await listDreamIds(transaction, pageSize, nextCursor) : [];
  return [...items.map(({ id }) => id), ...laterIds];
}

it('returns the same rows in the same order for any page size, even when sort keys tie', async () => {
  const dreamDates = fc.array(fc.constantFrom('2026-01-01', '2026-01-02'), { maxLength: 12 });

  await fc.assert(
    fc.asyncProperty(dreamDates, fc.integer({ min: 1, max: 5 }), async (dates, pageSize) => {
      const database = await openSeededDatabase({
        dreams: dates.map((dreamDate) => buildDream({ dreamDate })),
      });

      const readIds = (size: number) =>
        database.runTransaction((transaction) => listDreamIds(transaction, size));

      expect(await readIds(pageSize)).toEqual(await readIds(100));
    }),
    { numRuns: 25 },
  );
});

it('returns no cursor when the last page is exactly full', async () => {
  const database = await openSeededDatabase({ dreams: [buildDream(), buildDream()] });

  const page = await database.runTransaction((transaction) =>
    listDreams(transaction, { cursor: null, pageSize: 2 }),
  );

  expect(page.nextCursor).toBeNull();
});
