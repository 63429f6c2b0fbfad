import type { Transaction } from '@/storage/JournalDatabase';
import { listMemoryItemsOfKind } from '@/storage/memoryItemRepository';
import { getUserSettings } from '@/storage/userRepository';
import type { ApiSchemas } from '@/types/api';
import type { MemoryItem, Stored } from '@/types/entities';

import { MEMORY_KINDS } from './memoryKinds';
import { selectMemoryItems } from './selectMemoryItems';

/** Applies `selectMemoryItems` to the newest page of each kind, even while memory is off. */
export async function loadSelectedMemoryItems(
  transaction: Transaction,
): Promise<Stored<MemoryItem>[]> {
  const candidates: Stored<MemoryItem>[] = [];
  for (const kind of MEMORY_KINDS) {
    const page = await listMemoryItemsOfKind(transaction, kind, { cursor: null });
    candidates.push(...page.items);
  }
  return selectMemoryItems(candidates);
}

/**
 * The `memoryItems` of an AI request, empty while memory is off. Call it for each request and
 * each retry, so that a deleted item is never sent.
 */
export async function loadSharedMemoryItems(
  transaction: Transaction,
): Promise<ApiSchemas['MemoryItem'][]> {
  const { memoryEnabled } = await getUserSettings(transaction);
  const items = memoryEnabled ? await loadSelectedMemoryItems(transaction) : [];
  return items.map(({ kind, text }) => ({ kind, text }));
}
