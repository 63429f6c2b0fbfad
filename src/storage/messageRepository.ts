import type { FieldCodec } from '@/types/database';
import type { Message, Stored } from '@/types/entities';

import { decodeTexts } from './fieldCodec';
import type { Transaction } from './JournalDatabase';
import { selectPage, type Page, type PageRequest } from './pagination';
import { insertRow, type Row } from './rows';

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
