import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { UNREADABLE_VALUE } from '@/storage/fieldCodec';
import { buildMemoryItem } from '@dev/factories';
import { revokeToken } from '@tests/support/devApi';
import { setNetworkConnected } from '@tests/support/deviceState';
import {
  ANSWERED_MESSAGES,
  openConversation,
  renderConversation,
  sendMessage,
  waitForReplies,
} from '@tests/support/dialogue';
import { findFilesContaining } from '@tests/support/encryptedDatabase';
import { DISK_FULL_MESSAGE, failTableWrites } from '@tests/support/failTableWrites';
import { enterText, pressButton } from '@tests/support/interactions';

const UNSENT_MESSAGE = { body: 'Never delivered', deliveryStatus: 'unsent' } as const;

it.each([
  ['#fail', /^Umbral could not answer/],
  ['#refuse', /^The AI declined/],
  ['#break', /^Umbral could not answer/],
])('after %s shows a toast, and keeps the message unsent with no reply', async (trigger, toast) => {
  const { listStoredMessages } = await renderConversation();

  await sendMessage(`I said yes again ${trigger}`);

  expect(await screen.findByText(toast)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText(/^You put it plainly/)).toBeNull();
  expect(await listStoredMessages()).toMatchObject([{ role: 'user', deliveryStatus: 'unsent' }]);
});

it('delivers the message once on Retry', async () => {
  const { listStoredMessages } = await renderConversation();
  await sendMessage(`${randomUUID()} #failonce`);

  await pressButton('Retry');
  await waitForReplies();

  expect(await listStoredMessages()).toMatchObject([
    { role: 'user', deliveryStatus: 'sent' },
    { role: 'persona' },
  ]);
});

it('moves an earlier unsent message to the end on Retry', async () => {
  const { listStoredMessages } = await renderConversation({
    messages: [UNSENT_MESSAGE, ...ANSWERED_MESSAGES],
  });

  await pressButton('Retry');
  await waitForReplies(2);

  expect(await listStoredMessages()).toMatchObject([
    ...ANSWERED_MESSAGES,
    { body: UNSENT_MESSAGE.body },
    { role: 'persona' },
  ]);
});

it('leaves a memory item that was deleted meanwhile out of a retry', async () => {
  const { requests, runTransaction } = await renderConversation({
    journal: { memoryItems: [buildMemoryItem()] },
  });
  await sendMessage(`${randomUUID()} #failonce`);
  await screen.findByText('Not sent');
  await runTransaction(({ connection }) => connection.execAsync('DELETE FROM memoryItems'));

  await pressButton('Retry');
  await waitForReplies();

  expect(requests.map(({ memoryItems }) => memoryItems.length)).toEqual([1, 0]);
});

it('moves an unsent message to the start of the draft on Edit', async () => {
  await renderConversation({ messages: [UNSENT_MESSAGE] });
  await enterText('Message', 'Another thought');

  await pressButton('Edit');

  await waitFor(() => expect(screen.queryByText('Not sent')).not.toBeOnTheScreen());
  expect(screen.getByLabelText('Message')).toHaveProp(
    'value',
    'Never delivered\n\nAnother thought',
  );
});

it('offers Retry, and sends nothing by itself, after a restart during a reply', async () => {
  const { relaunchApp, sockets } = await renderConversation();
  await sendMessage('I said yes again #stall');
  await screen.findByText(/^You put it plainly/);

  relaunchApp();
  await openConversation({ title: 'I said yes again #stall' });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(sockets).toHaveLength(1);
  sockets[0]?.close();
});

it('asks for sign-in on Retry after the server rejects the token', async () => {
  const { token } = await renderConversation();
  await revokeToken(token);
  await sendMessage('I said yes again');

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Sign in again' })).toBeOnTheScreen();
});

it('keeps the text in the composer when the message cannot be stored', async () => {
  const { runTransaction, sockets } = await renderConversation();
  await failTableWrites({ runTransaction }, 'INSERT', 'messages');

  await sendMessage('I said yes again');

  expect(await screen.findByText(DISK_FULL_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('I said yes again');
  expect(sockets).toEqual([]);
});

it('disables the input and shows a banner offline', async () => {
  await renderConversation();

  setNetworkConnected(false);

  expect(screen.getByText('Needs connection.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toBeDisabled();
});

describe('deleting an unreadable message', () => {
  async function deleteUnreadableMessage() {
    const app = await renderConversation({ messages: [{ body: UNREADABLE_VALUE }] });
    await pressButton('Delete');
    await waitFor(() => expect(screen.queryByText(/^This entry is damaged/)).not.toBeOnTheScreen());
    return app;
  }

  it('removes it from the conversation', async () => {
    const { listStoredMessages } = await deleteUnreadableMessage();

    expect(await listStoredMessages()).toEqual([]);
  });

  it('leaves no copy of its stored value on disk', async () => {
    const { dependencies } = await deleteUnreadableMessage();

    expect(findFilesContaining(dependencies.databaseDirectory, UNREADABLE_VALUE)).toEqual([]);
  });
});
