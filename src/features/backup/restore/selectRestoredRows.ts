import type { Journal } from '../journalTables';

/** Returns the rows of `missing` to insert: all but the memory items that were not selected. */
export function selectRestoredRows(
  missing: Journal,
  selectedMemoryItemIds: ReadonlySet<string>,
): Journal {
  const skippedItems = missing.memoryItems.filter(({ id }) => !selectedMemoryItemIds.has(id));
  const skippedIds = new Set(skippedItems.map(({ id }) => id));
  // A narrative may retell a theme or question that the user chose not to bring back.
  const shouldWithholdNarrative = skippedItems.some(({ kind }) => kind !== 'narrative');
  return {
    ...missing,
    memoryItems: missing.memoryItems
      .filter(({ id }) => !skippedIds.has(id))
      .map((item) =>
        item.kind === 'narrative' && shouldWithholdNarrative ? { ...item, isWithheld: true } : item,
      ),
    drafts: missing.drafts.filter(({ ownerId }) => !skippedIds.has(ownerId)),
  };
}
