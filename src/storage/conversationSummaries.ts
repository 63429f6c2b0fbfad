import type { Conversation, Stored } from '@/types/entities';
import { truncateText } from '@/utils/codePoints';

import {
  decodeConversation,
  deleteConversation,
  getConversation,
  listConversations,
} from './conversationRepository';
import { getDraft } from './draftRepository';
import type { Transaction } from './JournalDatabase';
import type { Page, PageRequest } from './pagination';
import type { Row } from './rows';

const MAX_TITLE_LENGTH = 100;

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
  transaction: Transaction,
  id: string,
): Promise<ConversationSummary | null> {
  const conversation = await getConversation(transaction, id);
  return conversation && summarizeConversation(transaction, conversation);
}

/** Lists the conversations that have a message or a draft, most recently changed first. */
export async function listConversationSummaries(
  transaction: Transaction,
  request: PageRequest,
): Promise<Page<ConversationSummary>> {
  const { items, nextCursor } = await listConversations(transaction, request);
  const summaries = await summarizeConversations(transaction, items);
  return { items: summaries.filter(hasContent), nextCursor };
}

/** Lists the conversations started from the dream or association session `sourceId`. */
export async function listSourceConversations(
  transaction: Transaction,
  sourceId: string,
): Promise<ConversationSummary[]> {
  const rows = await transaction.connection.getAllAsync<Row<Conversation>>(
    'SELECT * FROM conversations WHERE sourceId = ? ORDER BY updatedAt DESC',
    [sourceId],
  );
  const items = await Promise.all(rows.map((row) => decodeConversation(transaction.codec, row)));
  return (await summarizeConversations(transaction, items)).filter(hasContent);
}

/** Deletes the recent conversations that were left with no message and no draft. */
export async function deleteEmptyConversations(transaction: Transaction): Promise<void> {
  const { items } = await listConversations(transaction, { cursor: null });
  const untitledItems = items.filter(({ title }) => title === '');
  for (const summary of await summarizeConversations(transaction, untitledItems)) {
    if (!hasContent(summary)) {
      await deleteConversation(transaction, summary.id);
    }
  }
}

function hasContent({ title, hasDraft, hasReply, isUnreadable }: ConversationSummary): boolean {
  return title !== '' || hasDraft || hasReply || isUnreadable;
}

function summarizeConversations(
  transaction: Transaction,
  conversations: Stored<Conversation>[],
): Promise<ConversationSummary[]> {
  return Promise.all(conversations.map((item) => summarizeConversation(transaction, item)));
}

async function summarizeConversation(
  transaction: Transaction,
  conversation: Stored<Conversation>,
): Promise<ConversationSummary> {
  const draft = await getDraft(transaction, { kind: 'message', ownerId: conversation.id });
  const draftTitle = buildConversationTitle(draft?.body ?? '');
  const lastMessage = await transaction.connection.getFirstAsync<{ id: string; hasReply: number }>(
    `SELECT id,
       EXISTS (SELECT 1 FROM messages WHERE conversationId = ? AND role = 'persona') AS hasReply
     FROM messages WHERE conversationId = ? ORDER BY sequence DESC, id DESC LIMIT 1`,
    [conversation.id, conversation.id],
  );
  return {
    ...conversation,
    title: conversation.title || draftTitle,
    hasDraft: draftTitle !== '',
    hasReply: Boolean(lastMessage?.hasReply),
    lastMessageId: lastMessage?.id ?? null,
  };
}
