import fc from 'fast-check';

import type { MemoryItem, Stored } from '@/types/entities';
import { buildMemoryItem } from '@dev/factories';
import { openSeededDatabase } from '@tests/support/openTestDatabase';

import { loadSelectedMemoryItems } from '../loadSharedMemoryItems';
import { MEMORY_KINDS } from '../memoryKinds';
import { selectMemoryItems } from '../selectMemoryItems';

function buildItem(day: number, overrides: Partial<Stored<MemoryItem>> = {}) {
  const updatedAt = new Date(Date.UTC(2026, 0, day)).toISOString();
  return { ...buildMemoryItem({ updatedAt }), isUnreadable: false, ...overrides };
}

const THEMES = Array.from({ length: 20 }, (_, index) => buildItem(30 - index));

it('selects the 15 most recently updated items', () => {
  expect(selectMemoryItems([...THEMES].reverse())).toEqual(THEMES.slice(0, 15));
});

it('selects the narrative however old it is', () => {
  const narrative = buildItem(1, { kind: 'narrative' });

  expect(selectMemoryItems([...THEMES, narrative])).toEqual([narrative, ...THEMES.slice(0, 14)]);
});

it('does not replace a withheld narrative with an older one', () => {
  const narratives = [
    buildItem(1, { kind: 'narrative' }),
    buildItem(2, { kind: 'narrative', isWithheld: true }),
  ];

  expect(selectMemoryItems(narratives)).toEqual([]);
});

it('skips an unreadable item', () => {
  expect(selectMemoryItems([buildItem(31, { isUnreadable: true }), ...THEMES])).toEqual(
    THEMES.slice(0, 15),
  );
});

it('selects the same items from the newest stored pages as from all items', async () => {
  const itemArbitrary = fc
    .record({ day: fc.nat(20), kind: fc.constantFrom(...MEMORY_KINDS) })
    .map(({ day, kind }) => buildItem(day, { kind }));
  await fc.assert(
    fc.asyncProperty(fc.array(itemArbitrary, { maxLength: 150, size: 'max' }), async (items) => {
      const memoryItems = items.map(({ isUnreadable, ...item }) => item);
      const database = await openSeededDatabase({ memoryItems });

      expect(await database.runTransaction(loadSelectedMemoryItems)).toEqual(
        selectMemoryItems(items),
      );
    }),
    { numRuns: 20 },
  );
});
