import type { ApiClient } from '@/services/ApiClient';
import type { JournalDatabase, Transaction } from '@/storage/JournalDatabase';
import {
  deleteMemoryItemRow,
  getCurrentNarrative,
  getMemoryItem,
  insertMemoryItem,
} from '@/storage/memoryItemRepository';
import {
  deleteNarrativeProposal,
  getNarrativeProposal,
  saveNarrativeProposal,
} from '@/storage/narrativeProposalRepository';
import { getUserSettings } from '@/storage/userRepository';
import type { Locale } from '@/types/api';
import { getCurrentInstant } from '@/utils/dates';

import { loadSelectedMemoryItems } from '../loadSharedMemoryItems';

export interface GeneratedNarrative {
  text: string;
  requestedAt: string;
  /** The memory items that `text` was generated from. */
  inputItemIds: string[];
}

export async function generateNarrative(
  database: JournalDatabase,
  api: ApiClient,
  locale: Locale,
): Promise<GeneratedNarrative> {
  const requestedAt = getCurrentInstant();
  const items = await database.runTransaction(loadSelectedMemoryItems);
  const memoryItems = items.map(({ kind, text }) => ({ kind, text }));
  const { narrative } = await api.requestNarrative({ memoryItems, locale });
  return { text: narrative, requestedAt, inputItemIds: items.map(({ id }) => id) };
}

/** During the request, the user may have turned memory off or deleted an input item. */
export async function storeProposal(
  transaction: Transaction,
  { text, requestedAt, inputItemIds }: GeneratedNarrative,
): Promise<void> {
  const { memoryEnabled } = await getUserSettings(transaction);
  if (!memoryEnabled) {
    return;
  }
  const inputItems = await Promise.all(inputItemIds.map((id) => getMemoryItem(transaction, id)));
  const isWithheld = inputItems.includes(null);
  await saveNarrativeProposal(transaction, { text, requestedAt, isWithheld });
}

/** Replaces the current narrative with the stored proposal, if there still is one. */
export async function replaceNarrative(
  transaction: Transaction,
  narrativeId: string,
): Promise<void> {
  const proposal = await getNarrativeProposal(transaction);
  if (proposal === null) {
    return;
  }
  const currentNarrative = await getCurrentNarrative(transaction);
  if (currentNarrative) {
    await deleteMemoryItemRow(transaction, currentNarrative.id);
  }
  await insertMemoryItem(transaction, {
    id: narrativeId,
    kind: 'narrative',
    text: proposal.text,
    sourceType: 'manual',
    sourceId: null,
    isWithheld: proposal.isWithheld,
    isAiGenerated: true,
    createdAt: proposal.requestedAt,
    updatedAt: getCurrentInstant(),
  });
  await deleteNarrativeProposal(transaction);
}
