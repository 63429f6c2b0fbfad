import { screen } from '@testing-library/react-native';

import { JOURNAL_FILE_NAME } from '@/features/backup/archive/archiveFormat';
import { getConversation, listConversations } from '@/storage/conversationRepository';
import { listMemoryItems } from '@/storage/memoryItemRepository';
import { buildConversation, buildMessage } from '@dev/factories';
import { renderSignedInApp } from '@tests/renderApp';
import { findSharedFiles } from '@tests/support/backupSteps';
import { setAppState } from '@tests/support/deviceState';
import {
  ANSWERED_MESSAGES,
  openConversation,
  renderConversation,
  selectMenuAction,
  sendMessage,
  waitForReplies,
} from '@tests/support/dialogue';
import { enterText, openTab, pressButton } from '@tests/support/interactions';

const EMPTY_LIST_MESSAGE = 'Choose a voice to begin.';

async function startShadowConversation() {
  await pressButton('New conversation');
  await pressButton(/^Shadow\./);
  await screen.findByText(/^The voices are AI/);
}

it('lists a conversation by its persona and first line', async () => {
  await renderSignedInApp();
  await startShadowConversation();
  await sendMessage('I envy my brother');
  await waitForReplies();

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /I envy my brother/ })).toHaveTextContent(
    /^Shadow/,
  );
});

it('does not list a conversation that was left empty', async () => {
  await renderSignedInApp();
  await startShadowConversation();

  await pressButton('Back');

  expect(await screen.findByText(EMPTY_LIST_MESSAGE)).toBeOnTheScreen();
});

it('deletes an empty conversation when the next one starts', async () => {
  const { runTransaction } = await renderSignedInApp();
  await startShadowConversation();
  await pressButton('Back');

  await startShadowConversation();

  const { items } = await runTransaction((transaction) =>
    listConversations(transaction, { cursor: null }),
  );
  expect(items).toHaveLength(1);
});

it('does not export a conversation that was left empty', async () => {
  const { dependencies } = await renderSignedInApp();
  await startShadowConversation();
  await pressButton('Back');
  await openTab('Settings');

  await pressButton('Export your journal');

  expect(Object.keys(await findSharedFiles(dependencies))).toEqual([JOURNAL_FILE_NAME]);
});

it('keeps a new conversation that was left with a draft', async () => {
  await renderSignedInApp();
  await startShadowConversation();
  await enterText('Message', 'Half a thought');

  await pressButton('Back');
  await openConversation({ title: 'Half a thought' });

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

it('keeps a draft across a restart', async () => {
  const { conversation, relaunchApp } = await renderConversation();
  await enterText('Message', 'Half a thought');
  setAppState('background');

  relaunchApp();
  setAppState('active');
  await openConversation(conversation);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

it('fills the composer with the last opening question chosen', async () => {
  await renderConversation({ conversation: { personaId: 'shadow' } });

  await pressButton('Why does one person irritate me so much?');
  await pressButton('What do I pretend not to want?');
  await pressButton('What is my envy trying to tell me?');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('What is my envy trying to tell me?');
});

it('keeps typed text when an opening question is chosen', async () => {
  await renderConversation();
  await enterText('Message', 'Half a thought');

  await pressButton('What is really on my mind today?');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(/today\?\s+Half a thought$/);
});

it('offers "End and reflect" only on the latest active conversation', async () => {
  const latestActive = buildConversation({ updatedAt: '2026-03-16T09:00:00.000Z' });
  const conversations = [
    buildConversation({ updatedAt: '2026-03-17T09:00:00.000Z', status: 'ended' }),
    latestActive,
    buildConversation(),
  ];
  const messages = conversations.map(({ id }) =>
    buildMessage({ conversationId: id, role: 'persona', personaId: 'mirror' }),
  );
  const { runTransaction } = await renderSignedInApp({ journal: { conversations, messages } });

  await pressButton('End and reflect');
  await screen.findByRole('heading', { name: 'Worth keeping?' });

  expect(
    await runTransaction((transaction) => getConversation(transaction, latestActive.id)),
  ).toMatchObject({ status: 'ended' });
});

it('deletes a conversation with its messages', async () => {
  const { listStoredMessages } = await renderConversation({ messages: ANSWERED_MESSAGES });
  await selectMenuAction('Delete conversation');

  await pressButton('Delete');

  expect(await screen.findByText(EMPTY_LIST_MESSAGE)).toBeOnTheScreen();
  expect(await listStoredMessages()).toEqual([]);
});

it.each(ANSWERED_MESSAGES)('remembers the message "$body"', async (message) => {
  const { conversation, runTransaction } = await renderConversation({ messages: [message] });
  await pressButton('Remember');

  await pressButton('Save');
  await screen.findByText('Saved to Reflection.');

  const { items } = await runTransaction((transaction) =>
    listMemoryItems(transaction, { cursor: null }),
  );
  expect(items).toMatchObject([
    { text: message.body, sourceType: 'conversation', sourceId: conversation.id },
  ]);
});
