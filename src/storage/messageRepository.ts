import type { ApiSchemas } from '@/types/api';
import type { FieldCodec } from '@/types/database';
import type { Message, Stored } from '@/types/entities';

import { decodeTexts } from './fieldCodec';
import type { Transaction } from './JournalDatabase';
import { selectPage, type Cursor, type Page, type PageRequest } from './pagination';
import { insertRow, updateRow, type Row } from './rows';

async function decodeMessage(codec: FieldCodec, row: Row<Message>): Promise<Stored<Message>> {
  const texts = await decodeTexts(async () => ({ body: await codec.decode(row.body) }), {
    body: '',
  });
  return { ...row, ...texts, safetyFlag: Boolean(row.safetyFlag) };
}

export async function insertMessage(
  { connection, codec }: Transaction,
  message: Message,
): Promise<void> {
  await insertRow(connection, 'messages', { ...message, body: await codec.encode(message.body) });
}

export async function getMessage(
  { connection, codec }: Transaction,
  id: string,
): Promise<Stored<Message> | null> {
  const row = await connection.getFirstAsync<Row<Message>>('SELECT * FROM messages WHERE id = ?', [
    id,
  ]);
  return row && decodeMessage(codec, row);
}

export function updateMessage(
  { connection }: Transaction,
  id: string,
  changes: Partial<Pick<Message, 'sequence' | 'deliveryStatus' | 'safetyFlag' | 'createdAt'>>,
): Promise<void> {
  return updateRow(connection, 'messages', id, changes);
}

export async function deleteMessage({ connection }: Transaction, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM messages WHERE id = ?', [id]);
}

export async function getNextSequence(
  { connection }: Transaction,
  conversationId: string,
): Promise<number> {
  const row = await connection.getFirstAsync<{ maxSequence: number | null }>(
    'SELECT MAX(sequence) AS maxSequence FROM messages WHERE conversationId = ?',
    [conversationId],
  );
  return (row?.maxSequence ?? 0) + 1;
}

/** Increments the sequence of every later message, which frees `sequence + 1`. */
export async function shiftLaterMessages(
  { connection }: Transaction,
  { conversationId, sequence }: Message,
): Promise<void> {
  await connection.runAsync(
    'UPDATE messages SET sequence = sequence + 1 WHERE conversationId = ? AND sequence > ?',
    [conversationId, sequence],
  );
}

export async function getFirstUserMessage(
  { connection, codec }: Transaction,
  conversationId: string,
): Promise<Stored<Message> | null> {
  const row = await connection.getFirstAsync<Row<Message>>(
    "SELECT * FROM messages WHERE conversationId = ? AND role = 'user' ORDER BY sequence LIMIT 1",
    [conversationId],
  );
  return row && decodeMessage(codec, row);
}

/**
 * Returns the `listConversationMessages` cursor whose page starts `laterCount` messages after
 * `messageId`, or null if that page starts at the newest message.
 */
export async function getCursorAfterMessage(
  { connection }: Transaction,
  messageId: string,
  laterCount: number,
): Promise<Cursor | null> {
  const row = await connection.getFirstAsync<Pick<Message, 'sequence' | 'id'>>(
    `SELECT later.sequence, later.id FROM messages AS anchor
     JOIN messages AS later ON later.conversationId = anchor.conversationId
     WHERE anchor.id = ? AND later.sequence > anchor.sequence
     ORDER BY later.sequence, later.id LIMIT 1 OFFSET ?`,
    [messageId, laterCount],
  );
  return row && [row.sequence, row.id];
}

/** Lists one conversation's messages, newest first. */
export function listConversationMessages(
  transaction: Transaction,
  conversationId: string,
  request: PageRequest,
): Promise<Page<Stored<Message>>> {
  return selectPage(
    transaction,
    {
      table: 'messages',
      filter: { condition: 'conversationId = ?', parameters: [conversationId] },
      sortColumns: ['sequence', 'id'],
      decodeRow: decodeMessage,
    },
    request,
  );
}

/** Returns the last `maxCount` sent messages that may go into an AI request, oldest first. */
export async function listChatHistory(
  transaction: Transaction,
  conversationId: string,
  maxCount: number,
): Promise<ApiSchemas['ChatMessage'][]> {
  const { items } = await selectPage(
    transaction,
    {
      table: 'messages',
      filter: {
        condition: "conversationId = ? AND role != 'system' AND deliveryStatus = 'sent'",
        parameters: [conversationId],
      },
      sortColumns: ['sequence', 'id'],
      decodeRow: decodeMessage,
    },
    { cursor: null, pageSize: maxCount },
  );
  return items
    .filter(({ isUnreadable }) => !isUnreadable)
    .reverse()
    .map(({ role, personaId, body }) => ({
      role: role === 'user' ? 'user' : 'persona',
      personaId,
      body,
    }));
}

/** Lists the messages of all conversations, newest first. */
export function listMessages(
  transaction: Transaction,
  request: PageRequest,
): Promise<Page<Stored<Message>>> {
  return selectPage(
    transaction,
    { table: 'messages', sortColumns: ['createdAt', 'id'], decodeRow: decodeMessage },
    request,
  );
}
