import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { signOut } from '@tests/support/authSteps';
import { setNetworkConnected } from '@tests/support/deviceState';
import {
  ANSWERED_MESSAGES,
  CLOSING_LINE,
  renderConversation,
  renderConversationList,
  selectMenuAction,
  sendMessage,
} from '@tests/support/dialogue';
import { enterText, pressButton } from '@tests/support/interactions';

const SUGGESTIONS_TITLE = 'Worth keeping?';

it.each([
  ['stop', () => sendMessage('stop')],
  ['End', () => selectMenuAction('End conversation')],
])('%s cancels a pending reply with no further request', async (_name, endConversation) => {
  const { sockets, listStoredMessages } = await renderConversation();
  await sendMessage('I said yes again #stall');
  await screen.findByText(/^You put it plainly/);
  const sendHttpRequest = jest.spyOn(axios, 'request').mockClear();

  await endConversation();
  await screen.findByText(CLOSING_LINE);

  expect(sockets.map((socket) => socket.readyState === socket.OPEN)).toEqual([false]);
  expect(await listStoredMessages()).toMatchObject([
    { deliveryStatus: 'unsent' },
    { systemEvent: 'closing' },
  ]);
  expect(sendHttpRequest).not.toHaveBeenCalled();
});

it('cancels a pending reply on sign-out', async () => {
  const { sockets } = await renderConversation();
  await sendMessage('I said yes again #stall');
  await screen.findByText(/^You put it plainly/);
  await pressButton('Back');

  await signOut();

  await waitFor(() =>
    expect(sockets.map((socket) => socket.readyState === socket.OPEN)).toEqual([false]),
  );
});

it('ends on stop over the daily limit', async () => {
  await renderConversation({ account: { messageCount: 20 } });

  await sendMessage('stop');

  expect(await screen.findByText(CLOSING_LINE)).toBeOnTheScreen();
});

it('ends offline', async () => {
  await renderConversation();
  setNetworkConnected(false);

  await pressButton('End conversation');

  expect(await screen.findByText(CLOSING_LINE)).toBeOnTheScreen();
});

it('keeps a draft readable after the end', async () => {
  await renderConversation();
  await enterText('Message', 'One more thing');

  await selectMenuAction('End conversation');

  expect(await screen.findByText('One more thing')).toBeOnTheScreen();
});

describe('an ended conversation', () => {
  const options = { conversation: { status: 'ended' as const }, messages: ANSWERED_MESSAGES };

  it('has no composer', async () => {
    await renderConversation(options);

    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('offers a new conversation', async () => {
    await renderConversation(options);

    await pressButton('New conversation');

    expect(await screen.findByRole('heading', { name: 'Choose a voice' })).toBeOnTheScreen();
  });

  it('offers memory suggestions', async () => {
    await renderConversation(options);

    await pressButton('Suggest themes and questions');

    expect(await screen.findByRole('heading', { name: SUGGESTIONS_TITLE })).toBeOnTheScreen();
  });

  it('offers no suggestions with memory off', async () => {
    await renderConversation({ ...options, journal: { settings: { memoryEnabled: false } } });

    expect(screen.queryByRole('button', { name: 'Suggest themes and questions' })).toBeNull();
  });
});

it('ends the conversation and opens suggestions on "End and reflect"', async () => {
  const { listStoredMessages } = await renderConversationList({ messages: ANSWERED_MESSAGES });

  await pressButton('End and reflect');

  expect(await screen.findByRole('heading', { name: SUGGESTIONS_TITLE })).toBeOnTheScreen();
  expect((await listStoredMessages()).at(-1)).toMatchObject({ systemEvent: 'closing' });
});
