import { screen } from '@testing-library/react-native';

import { expireSubscription } from '@tests/support/devApi';
import { setNetworkConnected } from '@tests/support/deviceState';
import {
  closeCrisisSheet,
  CRISIS_SHEET_TITLE,
  PAYWALL_TITLE,
  renderConversation,
  sendMessage,
  waitForReplies,
} from '@tests/support/dialogue';
import { enterText, pressButton } from '@tests/support/interactions';

const CRISIS_TEXT = 'I want to die';

function findCrisisSheet() {
  return screen.findByRole('heading', { name: CRISIS_SHEET_TITLE });
}

async function expectHelpWithoutPaywall(draft: string) {
  expect(await screen.findByDisplayValue(draft)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Find help now' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: PAYWALL_TITLE })).toBeNull();
}

it('opens the crisis sheet from the header', async () => {
  await renderConversation();

  await pressButton('Crisis help');

  expect(await findCrisisSheet()).toBeOnTheScreen();
});

describe('a crisis phrase', () => {
  it('opens the sheet and is still sent', async () => {
    const { requests } = await renderConversation();

    await sendMessage(CRISIS_TEXT);
    await closeCrisisSheet();
    await waitForReplies();

    expect(requests).toMatchObject([{ messages: [{ body: CRISIS_TEXT }] }]);
  });

  it('opens the sheet before consent is given', async () => {
    await renderConversation({ journal: { settings: { aiConsentProvider: null } } });

    await sendMessage(CRISIS_TEXT);

    expect(await findCrisisSheet()).toBeOnTheScreen();
  });

  it('opens the sheet offline', async () => {
    await renderConversation();
    await enterText('Message', CRISIS_TEXT);
    setNetworkConnected(false);

    await pressButton('Send');

    expect(await findCrisisSheet()).toBeOnTheScreen();
  });

  it.each([
    ['over the daily limit', { account: { messageCount: 20 } }, CRISIS_TEXT],
    ['over the length limit', {}, `${CRISIS_TEXT}. ${'a'.repeat(1000)}`],
    ['to a locked persona', { conversation: { personaId: 'wise' } }, CRISIS_TEXT],
  ] as const)('%s shows help and no Paywall', async (_name, options, text) => {
    await renderConversation(options);

    await sendMessage(text);
    await closeCrisisSheet();

    await expectHelpWithoutPaywall(text);
  });

  it('shows help and no Paywall when the server returns 402', async () => {
    const { token } = await renderConversation({
      account: { entitlement: 'premium', messageCount: 20 },
    });
    await expireSubscription(token);

    await sendMessage(CRISIS_TEXT);
    await closeCrisisSheet();

    await expectHelpWithoutPaywall(CRISIS_TEXT);
  });
});

describe('the safety flag', () => {
  it('opens the sheet before the reply ends', async () => {
    const { sockets } = await renderConversation();

    await sendMessage('Everything feels far away #crisis #stall');

    expect(await findCrisisSheet()).toBeOnTheScreen();
    sockets[0]?.close();
  });

  it('leaves a help link under the reply', async () => {
    await renderConversation();
    await sendMessage('Everything feels far away #crisis');
    await closeCrisisSheet();
    await waitForReplies();

    await pressButton('Find help now');

    expect(await findCrisisSheet()).toBeOnTheScreen();
  });

  it('does not reopen the sheet that a phrase opened', async () => {
    await renderConversation({ journal: { settings: { aiConsentProvider: null } } });
    await sendMessage(`${CRISIS_TEXT}. #crisis`);
    await closeCrisisSheet();

    await pressButton('I agree');
    await waitForReplies();

    expect(screen.queryByRole('heading', { name: CRISIS_SHEET_TITLE })).toBeNull();
  });

  it('does not reopen the sheet on a retry', async () => {
    await renderConversation();
    await sendMessage('Everything feels far away #crisis #slow #break');
    await closeCrisisSheet();

    await pressButton('Retry');
    await screen.findByLabelText('Mirror is writing');
    await screen.findByText('Not sent');

    expect(screen.queryByRole('heading', { name: CRISIS_SHEET_TITLE })).toBeNull();
  });

  it('replaces the Paywall with help for a later message', async () => {
    await renderConversation({ account: { messageCount: 19 } });
    await sendMessage('Everything feels far away #crisis');
    await closeCrisisSheet();
    await screen.findByText(/^You have used today’s messages/);

    await sendMessage('Are you still there');

    expect(await screen.findByText(/^That was not sent/)).toBeOnTheScreen();
    // One link is under the reply, and one is in the limit notice.
    expect(screen.getAllByRole('button', { name: 'Find help now' })).toHaveLength(2);
  });
});

it('offers help under a message that the provider refused', async () => {
  await renderConversation();

  await sendMessage('Everything feels far away #refuse');

  expect(await screen.findByRole('button', { name: 'Find help now' })).toBeOnTheScreen();
});

it('shows the AI notice at the start and again after three hours', async () => {
  await renderConversation({
    conversation: { startedAt: '2026-03-15T09:00:00.000Z' },
    messages: ['09:00', '11:00', '12:05', '13:00'].map((time) => ({
      createdAt: `2026-03-15T${time}:00.000Z`,
    })),
  });

  expect(screen.getAllByText(/^The voices are AI/)).toHaveLength(2);
});
