import type { FieldCodec } from '@/types/database';
import type { MemoryItem, Stored } from '@/types/entities';

import { decodeTexts } from './fieldCodec';
import type { Transaction } from './JournalDatabase';
import { selectPage, type Page, type PageRequest } from './pagination';
import { insertRow, type Row } from './rows';

async function decodeMemoryItem(
  codec: FieldCodec,
  row: Row<MemoryItem>,
): Promise<Stored<MemoryItem>> {
  const texts = await decodeTexts(async () => ({ text: await codec.decode(row.text) }), {
    text: '',
  });
  return { ...row, ...texts, isWithheld: Boolean(row.isWithheld) };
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
