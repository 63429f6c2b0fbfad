import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildMemoryItem } from '@dev/factories';
import { createTestDependencies } from '@tests/support/createTestDependencies';
import {
  emitStreamEvent,
  FIRST_MIRROR_REPLY,
  openConversation,
  renderConversation,
  sendMessage,
  switchPersona,
  waitForReplies,
} from '@tests/support/dialogue';
import { enterText, pressButton } from '@tests/support/interactions';

it('stores the message as sent, with its reply', async () => {
  const { listStoredMessages } = await renderConversation();

  await sendMessage('  I said yes again \n');
  await waitForReplies();

  expect(await listStoredMessages()).toMatchObject([
    { role: 'user', body: 'I said yes again', deliveryStatus: 'sent' },
    { role: 'persona', personaId: 'mirror', body: expect.stringMatching(FIRST_MIRROR_REPLY) },
  ]);
});

it('shows the start of a reply before it ends', async () => {
  const { sockets } = await renderConversation();

  await sendMessage('I said yes again #stall');

  expect(await screen.findByText(/^You put it plainly/)).not.toHaveTextContent(FIRST_MIRROR_REPLY);
  sockets[0]?.close();
});

it('announces the finished reply once', async () => {
  await renderConversation();

  await sendMessage('I said yes again');
  await waitForReplies();

  await waitFor(() =>
    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      [expect.stringMatching(FIRST_MIRROR_REPLY)],
    ]),
  );
});

it('announces a reply that finishes after the user has left and returned', async () => {
  const { sockets } = await renderConversation();
  await sendMessage('I said yes again #stall');
  await screen.findByText(/^You put it plainly/);
  await pressButton('Back');
  await waitFor(() =>
    expect(
      screen.queryByLabelText('Message', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
  await openConversation({ title: 'I said yes again #stall' });

  emitStreamEvent(sockets[0], { type: 'result', reply: 'Go on.', safetyFlag: false });

  await waitFor(() =>
    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      ['Go on.'],
    ]),
  );
});

it('sends once on a double tap', async () => {
  const { requests } = await renderConversation();
  await enterText('Message', 'I said yes again');
  const sendButton = screen.getByRole('button', { name: 'Send' });

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);
  await waitForReplies();

  expect(requests).toHaveLength(1);
});

it('keeps a second message as the draft while a reply is pending', async () => {
  const { sockets } = await renderConversation();
  await sendMessage('I said yes again #stall');
  await screen.findByText(/^You put it plainly/);

  await sendMessage('One more thing');

  expect(await screen.findByText(/^A reply is still on its way/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('One more thing');
  sockets[0]?.close();
});

it('cannot send blank text', async () => {
  await renderConversation();

  await enterText('Message', ' \n ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('sends the last 20 messages, without unsent messages or dividers', async () => {
  const bodies = Array.from({ length: 25 }, (_, index) => `Message ${index}`);
  const { requests } = await renderConversation({
    messages: [
      ...bodies.map((body) => ({ body })),
      { body: 'Never delivered', deliveryStatus: 'unsent' },
      { role: 'system', systemEvent: 'personaSwitch', personaId: 'mirror', body: '' },
    ],
  });

  await sendMessage('The newest');
  await waitForReplies();

  expect(requests[0]?.messages.map(({ body }) => body)).toEqual([
    ...bodies.slice(-19),
    'The newest',
  ]);
});

it.each([
  [true, [{ kind: 'theme', text: 'Waiting for permission' }]],
  [false, []],
])('with memoryEnabled %s sends the memory items %j', async (memoryEnabled, expected) => {
  const memoryItems = [buildMemoryItem({ text: 'Waiting for permission' })];
  const { requests } = await renderConversation({
    journal: { memoryItems, settings: { memoryEnabled } },
  });

  await sendMessage('I said yes again');
  await waitForReplies();

  expect(requests[0]?.memoryItems).toEqual(expected);
});

it('stores a reply that finishes after the user has left', async () => {
  const { conversation } = await renderConversation();
  await sendMessage('I said yes again #slow');
  await screen.findByLabelText('Mirror is writing');

  await pressButton('Back');
  await screen.findByRole('button', { name: 'End and reflect' });
  await openConversation({ ...conversation, title: 'I said yes again #slow' });

  expect(screen.getByText(FIRST_MIRROR_REPLY)).toBeOnTheScreen();
});

it('stores a reply before the divider of a switch made while it was pending', async () => {
  const { listStoredMessages } = await renderConversation();
  await sendMessage('I said yes again #slow');
  await screen.findByLabelText('Mirror is writing');

  await switchPersona('Shadow');
  await screen.findByText('Now speaking: Shadow');
  await waitForReplies();

  expect(await listStoredMessages()).toMatchObject([
    { role: 'user' },
    { role: 'persona', personaId: 'mirror' },
    { role: 'system', personaId: 'shadow' },
  ]);
});

it('gets the reply over HTTP when the socket cannot open', async () => {
  const dependencies = createTestDependencies();
  const { createWebSocket } = dependencies;
  dependencies.createWebSocket = (url) => createWebSocket(`${url}/missing`);
  await renderConversation({ dependencies });

  await sendMessage('I said yes again');
  await waitForReplies();

  expect(screen.getByText(FIRST_MIRROR_REPLY)).toBeOnTheScreen();
});
