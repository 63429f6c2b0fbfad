import type { FieldCodec } from '@/types/database';
import type { Conversation, Stored } from '@/types/entities';
import { truncateText } from '@/utils/codePoints';

import { decodeConversation, deleteConversation } from './conversationRepository';
import { decodeOrNull } from './fieldCodec';
import type { Transaction } from './JournalDatabase';
import { selectPage, type Page, type PageRequest } from './pagination';
import type { Row } from './rows';

const MAX_TITLE_LENGTH = 100;

// Subqueries, because a statement for each row would cost several calls into native code.
const SUMMARY_COLUMNS = `*,
  (SELECT body FROM drafts WHERE ownerId = conversations.id AND kind = 'message') AS draftBody,
  EXISTS (SELECT 1 FROM messages WHERE conversationId = conversations.id AND role = 'persona')
    AS hasReply,
  (SELECT id FROM messages WHERE conversationId = conversations.id
    ORDER BY sequence DESC, id DESC LIMIT 1) AS lastMessageId`;

interface SummaryRow extends Row<Conversation> {
  draftBody: string | null;
  hasReply: number;
  lastMessageId: string | null;
}

/** Before the first message, `title` is the start of the draft. */
export interface ConversationSummary extends Stored<Conversation> {
  hasDraft: boolean;
  hasReply: boolean;
  lastMessageId: string | null;
}

export function buildConversationTitle(firstMessageBody: string): string {
  return truncateText(firstMessageBody, MAX_TITLE_LENGTH);
}

export async function getConversationSummary(
  { connection, codec }: Transaction,
  id: string,
): Promise<ConversationSummary | null> {
  const row = await connection.getFirstAsync<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM conversations WHERE id = ?`,
    [id],
  );
  return row && decodeSummary(codec, row);
}

/** Lists the conversations that have a message or a draft, most recently changed first. */
export async function listConversationSummaries(
  transaction: Transaction,
  request: PageRequest,
): Promise<Page<ConversationSummary>> {
  const { items, nextCursor } = await selectSummaryPage(transaction, request);
  return { items: items.filter(hasContent), nextCursor };
}

/** Lists the conversations started from the dream or association session `sourceId`. */
export async function listSourceConversations(
  { connection, codec }: Transaction,
  sourceId: string,
): Promise<ConversationSummary[]> {
  const rows = await connection.getAllAsync<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM conversations WHERE sourceId = ? ORDER BY updatedAt DESC`,
    [sourceId],
  );
  const summaries = await Promise.all(rows.map((row) => decodeSummary(codec, row)));
  return summaries.filter(hasContent);
}

/** Deletes the recent conversations that were left with no message and no draft. */
export async function deleteEmptyConversations(transaction: Transaction): Promise<void> {
  const { items } = await selectSummaryPage(transaction, { cursor: null });
  for (const summary of items) {
    if (!hasContent(summary)) {
      await deleteConversation(transaction, summary.id);
    }
  }
}

function hasContent({ title, hasDraft, hasReply, isUnreadable }: ConversationSummary): boolean {
  return title !== '' || hasDraft || hasReply || isUnreadable;
}

function selectSummaryPage(
  transaction: Transaction,
  request: PageRequest,
): Promise<Page<ConversationSummary>> {
  return selectPage(
    transaction,
    {
      table: 'conversations',
      columns: SUMMARY_COLUMNS,
      sortColumns: ['updatedAt', 'id'],
      decodeRow: decodeSummary,
    },
    request,
  );
}

async function decodeSummary(
  codec: FieldCodec,
  { draftBody, hasReply, lastMessageId, ...row }: SummaryRow,
): Promise<ConversationSummary> {
  const conversation = await decodeConversation(codec, row);
  const draftText = draftBody === null ? null : await decodeOrNull(codec, draftBody);
  const draftTitle = buildConversationTitle(draftText ?? '');
  return {
    ...conversation,
    title: conversation.title || draftTitle,
    hasDraft: draftTitle !== '',
    hasReply: Boolean(hasReply),
    lastMessageId,
  };
}
