import { buildConversation, buildMessage } from '@dev/factories';
import { openSeededDatabase } from '@tests/support/openTestDatabase';

import {
  endConversation,
  moveMessageToDraft,
  storeReply,
  switchPersona,
} from '../conversationChanges';
import { getConversation } from '../conversationRepository';
import { FieldDecodeError } from '../errors';
import { identityCodec } from '../fieldCodec';
import type { Transaction } from '../JournalDatabase';
import { listChatHistory, listConversationMessages } from '../messageRepository';

const conversation = buildConversation();
const conversationId = conversation.id;
const userMessage = buildMessage({ conversationId });
const journal = { conversations: [conversation], messages: [userMessage] };

async function listMessageIds(transaction: Transaction) {
  const { items } = await listConversationMessages(transaction, conversationId, { cursor: null });
  return items.reverse().map(({ id }) => id);
}

it('keeps only the last of two consecutive dividers', async () => {
  const database = await openSeededDatabase(journal);

  await database.runTransaction(async (transaction) => {
    await switchPersona(transaction, { id: 'first', conversationId }, 'shadow');
    await switchPersona(transaction, { id: 'second', conversationId }, 'wise');
  });

  expect(await database.runTransaction(listMessageIds)).toEqual([userMessage.id, 'second']);
});

it('adds no closing line to a conversation that has ended', async () => {
  const database = await openSeededDatabase(journal);

  await database.runTransaction(async (transaction) => {
    await endConversation(transaction, { id: 'first', conversationId });
    await endConversation(transaction, { id: 'second', conversationId });
  });

  expect(await database.runTransaction(listMessageIds)).toEqual([userMessage.id, 'first']);
});

it('discards a reply that arrives after the end', async () => {
  const database = await openSeededDatabase(journal);
  const reply = { id: 'reply', personaId: 'mirror', body: 'Go on.', safetyFlag: false } as const;

  await database.runTransaction(async (transaction) => {
    await endConversation(transaction, { id: 'closing', conversationId });
    await storeReply(transaction, userMessage, reply);
  });

  expect(await database.runTransaction(listMessageIds)).toEqual([userMessage.id, 'closing']);
});

it('clears the title when the only message moves to the draft', async () => {
  const database = await openSeededDatabase(journal);

  await database.runTransaction((transaction) =>
    moveMessageToDraft(transaction, userMessage, userMessage.body),
  );

  expect(
    await database.runTransaction((transaction) => getConversation(transaction, conversationId)),
  ).toMatchObject({ title: '' });
});

it('leaves an unreadable message out of the chat history', async () => {
  const database = await openSeededDatabase(journal);
  await database.setCodec({
    ...identityCodec,
    decode: () => Promise.reject(new FieldDecodeError()),
  });

  const history = await database.runTransaction((transaction) =>
    listChatHistory(transaction, conversationId, 20),
  );

  expect(history).toEqual([]);
});
