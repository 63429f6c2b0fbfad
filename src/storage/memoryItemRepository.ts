import type { FieldCodec } from '@/types/database';
import type { MemoryItem, Stored } from '@/types/entities';

import { decodeTexts } from './fieldCodec';
import type { Transaction } from './JournalDatabase';
import {
  deleteNarrativeProposal,
  getNarrativeProposal,
  withholdNarrativeProposal,
} from './narrativeProposalRepository';
import { selectPage, type Page, type PageRequest } from './pagination';
import { insertRow, updateRow, type Row } from './rows';

async function decodeMemoryItem(
  codec: FieldCodec,
  row: Row<MemoryItem>,
): Promise<Stored<MemoryItem>> {
  const texts = await decodeTexts(async () => ({ text: await codec.decode(row.text) }), {
    text: '',
  });
  return {
    ...row,
    ...texts,
    isWithheld: Boolean(row.isWithheld),
    isAiGenerated: Boolean(row.isAiGenerated),
  };
}

export async function insertMemoryItem(
  { connection, codec }: Transaction,
  item: MemoryItem,
): Promise<void> {
  await insertRow(connection, 'memoryItems', { ...item, text: await codec.encode(item.text) });
}

export async function getMemoryItem(
  { connection, codec }: Transaction,
  id: string,
): Promise<Stored<MemoryItem> | null> {
  const row = await connection.getFirstAsync<Row<MemoryItem>>(
    'SELECT * FROM memoryItems WHERE id = ?',
    [id],
  );
  return row && decodeMemoryItem(codec, row);
}

export function listMemoryItems(
  transaction: Transaction,
  request: PageRequest,
): Promise<Page<Stored<MemoryItem>>> {
  return selectPage(
    transaction,
    { table: 'memoryItems', sortColumns: ['updatedAt', 'id'], decodeRow: decodeMemoryItem },
    request,
  );
}

export function listMemoryItemsOfKind(
  transaction: Transaction,
  kind: MemoryItem['kind'],
  request: PageRequest,
): Promise<Page<Stored<MemoryItem>>> {
  return selectPage(
    transaction,
    {
      table: 'memoryItems',
      filter: { condition: 'kind = ?', parameters: [kind] },
      sortColumns: ['updatedAt', 'id'],
      decodeRow: decodeMemoryItem,
    },
    request,
  );
}

/** Returns the newest narrative. A journal has several only after a restore has merged two. */
export async function getCurrentNarrative(
  transaction: Transaction,
): Promise<Stored<MemoryItem> | null> {
  const page = await listMemoryItemsOfKind(transaction, 'narrative', { cursor: null, pageSize: 1 });
  return page.items[0] ?? null;
}

export async function hasNarrativeOrProposal(transaction: Transaction): Promise<boolean> {
  const narrative = await getCurrentNarrative(transaction);
  const proposal = await getNarrativeProposal(transaction);
  return narrative !== null || proposal !== null;
}

export function listSourceMemoryItems(
  { connection }: Transaction,
  sourceId: string,
): Promise<Pick<MemoryItem, 'id' | 'kind'>[]> {
  return connection.getAllAsync('SELECT id, kind FROM memoryItems WHERE sourceId = ?', [sourceId]);
}

/** An edit also releases a withheld narrative, since the user has now reviewed its text. */
export async function updateMemoryItem(
  { connection, codec }: Transaction,
  { id, kind, text, updatedAt }: Pick<MemoryItem, 'id' | 'kind' | 'text' | 'updatedAt'>,
): Promise<void> {
  await updateRow(connection, 'memoryItems', id, {
    kind,
    text: await codec.encode(text),
    updatedAt,
    isWithheld: false,
  });
}

export async function clearMemoryItemSource(
  { connection }: Transaction,
  sourceId: string,
): Promise<void> {
  await connection.runAsync('UPDATE memoryItems SET sourceId = NULL WHERE sourceId = ?', [
    sourceId,
  ]);
}

export async function deleteMemoryItemRow({ connection }: Transaction, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM memoryItems WHERE id = ?', [id]);
}

/**
 * A narrative may retell a deleted theme or question, and a proposal any deleted item. Both are
 * therefore either deleted too or withheld.
 */
export async function deleteMemoryItems(
  transaction: Transaction,
  items: Pick<MemoryItem, 'id' | 'kind'>[],
  { shouldDeleteNarrative }: { shouldDeleteNarrative: boolean },
): Promise<void> {
  const { connection } = transaction;
  for (const { id } of items) {
    await deleteMemoryItemRow(transaction, id);
  }
  if (shouldDeleteNarrative) {
    await connection.execAsync("DELETE FROM memoryItems WHERE kind = 'narrative'");
    await deleteNarrativeProposal(transaction);
    return;
  }
  if (items.some(({ kind }) => kind !== 'narrative')) {
    await connection.execAsync("UPDATE memoryItems SET isWithheld = 1 WHERE kind = 'narrative'");
  }
  await withholdNarrativeProposal(transaction);
}
