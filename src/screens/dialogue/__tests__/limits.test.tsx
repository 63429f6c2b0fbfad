import { screen } from '@testing-library/react-native';

import { expireSubscription } from '@tests/support/devApi';
import {
  FIRST_MIRROR_REPLY,
  PAYWALL_TITLE,
  renderConversation,
  sendMessage,
  switchPersona,
  waitForReplies,
} from '@tests/support/dialogue';
import { enterText, pressButton } from '@tests/support/interactions';

async function closePaywall() {
  await screen.findByRole('heading', { name: PAYWALL_TITLE });
  await pressButton('Close');
}

it('counts down the last messages of the day', async () => {
  await renderConversation({ account: { messageCount: 18 } });
  await screen.findByText(/^2 messages left today/);

  await sendMessage('I said yes again');

  expect(await screen.findByText(/^1 message left today\. Resets at \d/)).toBeOnTheScreen();
});

it('counts a reply that stop cancelled', async () => {
  await renderConversation({ account: { messageCount: 18 } });
  await sendMessage('I said yes again #stall');
  await screen.findByText(/^You put it plainly/);
  await sendMessage('stop');

  await pressButton('New conversation');
  await pressButton(/^Mirror\./);

  expect(await screen.findByText(/^1 message left today/)).toBeOnTheScreen();
});

it('counts code points near the length limit', async () => {
  await renderConversation();

  await enterText('Message', '🌑'.repeat(900));

  expect(screen.getByText('900 of 1,000 characters')).toBeOnTheScreen();
});

it.each([
  ['the daily limit', 20, 'I said yes again'],
  ['the free length limit', 0, 'a'.repeat(1001)],
])('opens the Paywall and keeps the draft over %s', async (_name, messageCount, text) => {
  const { sockets } = await renderConversation({ account: { messageCount } });

  await sendMessage(text);
  await closePaywall();

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(text);
  expect(sockets).toEqual([]);
});

it.each([
  [
    'at the fair-use cap',
    { entitlement: 'premium', messageCount: 200 },
    1,
    /^You have used today’s messages/,
  ],
  ['for a length that no plan allows', {}, 2001, /^Shorten this to 1,000/],
] as const)('shows a notice and no Paywall %s', async (_name, account, length, notice) => {
  await renderConversation({ account });

  await sendMessage('a'.repeat(length));

  expect(await screen.findByText(/^That was not sent/)).toBeOnTheScreen();
  expect(screen.getByText(notice)).toBeOnTheScreen();
});

it('keeps the draft when the server returns 402', async () => {
  const { token, listStoredMessages } = await renderConversation({
    account: { entitlement: 'premium' },
    conversation: { personaId: 'wise' },
  });
  await expireSubscription(token);

  await sendMessage('I said yes again');
  await closePaywall();

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('I said yes again');
  expect(await listStoredMessages()).toEqual([]);
});

it('continues a premium persona’s conversation with a free persona', async () => {
  await renderConversation({ conversation: { personaId: 'wise' } });
  await pressButton('Switch voice');
  await pressButton(/^Mirror\./);
  await screen.findByText('Now speaking: Mirror');

  await sendMessage('I said yes again');
  await waitForReplies();

  expect(screen.getByText(FIRST_MIRROR_REPLY)).toBeOnTheScreen();
});

it('does not switch to a locked persona', async () => {
  await renderConversation();

  await switchPersona('Wise Self');
  await closePaywall();

  expect(await screen.findByRole('button', { name: 'Mirror, switch voice' })).toBeOnTheScreen();
});
