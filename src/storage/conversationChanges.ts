// The changes to a conversation that span several rows. Each runs in one transaction.

import type { Conversation, Message, PersonaId } from '@/types/entities';
import { getCurrentInstant } from '@/utils/dates';

import { getConversation, insertConversation, updateConversation } from './conversationRepository';
import { buildConversationTitle, deleteEmptyConversations } from './conversationSummaries';
import { deleteDraft, saveDraft } from './draftRepository';
import type { Transaction } from './JournalDatabase';
import {
  deleteMessage,
  getFirstUserMessage,
  getNextSequence,
  insertMessage,
  listConversationMessages,
  shiftLaterMessages,
  updateMessage,
} from './messageRepository';

type MessageKey = Pick<Message, 'id' | 'conversationId'>;

export type NewConversation = Pick<
  Conversation,
  'id' | 'personaId' | 'systemPromptKey' | 'sourceId'
> & { draftBody?: string };

export type OutgoingMessage = MessageKey & Pick<Message, 'body' | 'safetyFlag'>;

export async function startConversation(
  transaction: Transaction,
  { draftBody, ...fields }: NewConversation,
): Promise<void> {
  const updatedAt = getCurrentInstant();
  await deleteEmptyConversations(transaction);
  await insertConversation(transaction, {
    ...fields,
    status: 'active',
    title: '',
    startedAt: updatedAt,
    updatedAt,
    endedAt: null,
  });
  if (draftBody) {
    await saveDraft(transaction, {
      kind: 'message',
      ownerId: fields.id,
      body: draftBody,
      updatedAt,
    });
  }
}

/** Appends the divider `key.id`. It replaces a divider that no message has followed. */
export async function switchPersona(
  transaction: Transaction,
  key: MessageKey,
  personaId: PersonaId,
): Promise<void> {
  const request = { cursor: null, pageSize: 1 };
  const { items } = await listConversationMessages(transaction, key.conversationId, request);
  if (items[0]?.systemEvent === 'personaSwitch') {
    await deleteMessage(transaction, items[0].id);
  }
  await appendMessage(transaction, {
    ...key,
    role: 'system',
    systemEvent: 'personaSwitch',
    personaId,
  });
  await updateConversation(transaction, key.conversationId, { personaId });
}

/** Appends the closing line `key.id`, unless the conversation has already ended. */
export async function endConversation(transaction: Transaction, key: MessageKey): Promise<void> {
  if (await isConversationActive(transaction, key.conversationId)) {
    const { createdAt } = await appendMessage(transaction, {
      ...key,
      role: 'system',
      systemEvent: 'closing',
    });
    await updateConversation(transaction, key.conversationId, {
      status: 'ended',
      endedAt: createdAt,
    });
  }
}

/** Turns the draft into an unsent message. Only `storeReply` marks it as sent. */
export async function storeUserMessage(
  transaction: Transaction,
  message: OutgoingMessage,
): Promise<Message> {
  const { conversationId, body } = message;
  if (!(await getFirstUserMessage(transaction, conversationId))) {
    await updateConversation(transaction, conversationId, { title: buildConversationTitle(body) });
  }
  await deleteDraft(transaction, { kind: 'message', ownerId: conversationId });
  return appendMessage(transaction, { ...message, role: 'user', deliveryStatus: 'unsent' });
}

/** Prepares a retry: the conversation's order must match the order of the request's history. */
export async function moveMessageToEnd(
  transaction: Transaction,
  message: Message,
): Promise<Message> {
  const position = await reserveLastPosition(transaction, message.conversationId);
  await updateMessage(transaction, message.id, position);
  return { ...message, ...position };
}

/** Deletes the unsent `message` and stores `draftBody`, which contains its text. */
export async function moveMessageToDraft(
  transaction: Transaction,
  { id, conversationId }: MessageKey,
  draftBody: string,
): Promise<void> {
  const updatedAt = getCurrentInstant();
  const wasFirst = (await getFirstUserMessage(transaction, conversationId))?.id === id;
  await deleteMessage(transaction, id);
  await saveDraft(transaction, {
    kind: 'message',
    ownerId: conversationId,
    body: draftBody,
    updatedAt,
  });
  const firstMessage = await getFirstUserMessage(transaction, conversationId);
  const title = wasFirst ? buildConversationTitle(firstMessage?.body ?? '') : undefined;
  await updateConversation(transaction, conversationId, { title, updatedAt });
}

/** Stores `reply` directly after `userMessage`, unless the conversation has ended meanwhile. */
export async function storeReply(
  transaction: Transaction,
  userMessage: Message,
  reply: Pick<Message, 'id' | 'personaId' | 'body' | 'safetyFlag'>,
): Promise<void> {
  const { conversationId } = userMessage;
  if (!(await isConversationActive(transaction, conversationId))) {
    return;
  }
  const createdAt = getCurrentInstant();
  // A persona switch during the request has put a divider after userMessage.
  await shiftLaterMessages(transaction, userMessage);
  await insertMessage(transaction, {
    ...reply,
    conversationId,
    sequence: userMessage.sequence + 1,
    role: 'persona',
    systemEvent: null,
    deliveryStatus: 'sent',
    createdAt,
  });
  await updateMessage(transaction, userMessage.id, { deliveryStatus: 'sent' });
  await updateConversation(transaction, conversationId, { updatedAt: createdAt });
}

async function isConversationActive(transaction: Transaction, id: string): Promise<boolean> {
  return (await getConversation(transaction, id))?.status === 'active';
}

async function appendMessage(
  transaction: Transaction,
  fields: MessageKey & Pick<Message, 'role'> & Partial<Message>,
): Promise<Message> {
  const message: Message = {
    personaId: null,
    body: '',
    systemEvent: null,
    deliveryStatus: 'sent',
    safetyFlag: false,
    ...fields,
    ...(await reserveLastPosition(transaction, fields.conversationId)),
  };
  await insertMessage(transaction, message);
  return message;
}

/** Also sets the conversation's `updatedAt`. */
async function reserveLastPosition(
  transaction: Transaction,
  conversationId: string,
): Promise<Pick<Message, 'sequence' | 'createdAt'>> {
  const createdAt = getCurrentInstant();
  await updateConversation(transaction, conversationId, { updatedAt: createdAt });
  return { sequence: await getNextSequence(transaction, conversationId), createdAt };
}
