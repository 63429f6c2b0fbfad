import type { ApiClient } from '@/services/ApiClient';
import type { JournalDatabase, Transaction } from '@/storage/JournalDatabase';
import {
  deleteMemoryItemRow,
  getCurrentNarrative,
  getMemoryItem,
  insertMemoryItem,
} from '@/storage/memoryItemRepository';
import type { Locale } from '@/types/api';
import { getCurrentInstant } from '@/utils/dates';

import { loadSelectedMemoryItems, loadSharedMemoryItems } from '../loadSharedMemoryItems';

/** A generated narrative that the user has not accepted yet. */
export interface NarrativeProposal {
  text: string;
  requestedAt: string;
  /** The memory items that `text` was generated from. */
  inputItemIds: string[];
}

export async function fetchNarrativeProposal(
  database: JournalDatabase,
  api: ApiClient,
  locale: Locale,
): Promise<NarrativeProposal> {
  const { memoryItems, ...metadata } = await database.runTransaction(async (transaction) => ({
    memoryItems: await loadSharedMemoryItems(transaction),
    inputItemIds: (await loadSelectedMemoryItems(transaction)).map(({ id }) => id),
    requestedAt: getCurrentInstant(),
  }));
  const { narrative } = await api.requestNarrative({ memoryItems, locale });
  return { ...metadata, text: narrative };
}

/** The new narrative is withheld if one of its input items has been deleted since the request. */
export async function replaceNarrative(
  transaction: Transaction,
  { text, requestedAt, inputItemIds }: NarrativeProposal,
  id: string,
): Promise<void> {
  const inputItems = await Promise.all(
    inputItemIds.map((itemId) => getMemoryItem(transaction, itemId)),
  );
  const currentNarrative = await getCurrentNarrative(transaction);
  if (currentNarrative) {
    await deleteMemoryItemRow(transaction, currentNarrative.id);
  }
  await insertMemoryItem(transaction, {
    id,
    kind: 'narrative',
    text,
    sourceType: 'manual',
    sourceId: null,
    isWithheld: inputItems.includes(null),
    isAiGenerated: true,
    createdAt: requestedAt,
    updatedAt: getCurrentInstant(),
  });
}
