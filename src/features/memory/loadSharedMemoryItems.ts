import type { Transaction } from '@/storage/JournalDatabase';
import { listMemoryItemsOfKind } from '@/storage/memoryItemRepository';
import { getUserSettings } from '@/storage/userRepository';
import type { ApiSchemas } from '@/types/api';
import type { MemoryItem, Stored } from '@/types/entities';

import { MEMORY_KINDS } from './memoryKinds';
import { selectMemoryItems } from './selectMemoryItems';

/** Lists the first page of each kind, newest first. That is more than a request can hold. */
export async function listNewestMemoryItems(
  transaction: Transaction,
): Promise<Stored<MemoryItem>[]> {
  const items: Stored<MemoryItem>[] = [];
  for (const kind of MEMORY_KINDS) {
    const page = await listMemoryItemsOfKind(transaction, kind, { cursor: null });
    items.push(...page.items);
  }
  return items;
}

/** The items that an AI request would hold now. Empty while memory is off. */
export async function loadSelectedMemoryItems(
  transaction: Transaction,
): Promise<Stored<MemoryItem>[]> {
  const { memoryEnabled } = await getUserSettings(transaction);
  return memoryEnabled ? selectMemoryItems(await listNewestMemoryItems(transaction)) : [];
}

/**
 * The `memoryItems` of an AI request, empty while memory is off. Call it for each request and
 * each retry, so that a deleted item is never sent.
 */
export async function loadSharedMemoryItems(
  transaction: Transaction,
): Promise<ApiSchemas['MemoryItem'][]> {
  const items = await loadSelectedMemoryItems(transaction);
  return items.map(({ kind, text }) => ({ kind, text }));
}
