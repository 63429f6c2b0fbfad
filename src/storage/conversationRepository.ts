import type { FieldCodec } from '@/types/database';
import type { Conversation, Stored } from '@/types/entities';

import { decodeTexts } from './fieldCodec';
import type { Transaction } from './JournalDatabase';
import { selectPage, type Page, type PageRequest } from './pagination';
import { insertRow, updateRow, type Row } from './rows';

export async function decodeConversation(
  codec: FieldCodec,
  row: Row<Conversation>,
): Promise<Stored<Conversation>> {
  const texts = await decodeTexts(async () => ({ title: await codec.decode(row.title) }), {
    title: '',
  });
  return { ...row, ...texts };
}

export async function insertConversation(
  { connection, codec }: Transaction,
  conversation: Conversation,
): Promise<void> {
  await insertRow(connection, 'conversations', {
    ...conversation,
    title: await codec.encode(conversation.title),
  });
}

export async function updateConversation(
  { connection, codec }: Transaction,
  id: string,
  changes: Partial<Omit<Conversation, 'id'>>,
): Promise<void> {
  await updateRow(connection, 'conversations', id, {
    ...changes,
    title: changes.title === undefined ? undefined : await codec.encode(changes.title),
  });
}

/** Also deletes the conversation's messages and draft. */
export async function deleteConversation({ connection }: Transaction, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM conversations WHERE id = ?', [id]);
}

export async function getConversation(
  { connection, codec }: Transaction,
  id: string,
): Promise<Stored<Conversation> | null> {
  const row = await connection.getFirstAsync<Row<Conversation>>(
    'SELECT * FROM conversations WHERE id = ?',
    [id],
  );
  return row && decodeConversation(codec, row);
}

export function listConversations(
  transaction: Transaction,
  request: PageRequest,
): Promise<Page<Stored<Conversation>>> {
  return selectPage(
    transaction,
    { table: 'conversations', sortColumns: ['updatedAt', 'id'], decodeRow: decodeConversation },
    request,
  );
}
