import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiClient } from '@/services/ApiClient';
import { loadPreferences } from '@/storage/preferenceStorage';
import { getUserSettings } from '@/storage/userRepository';
import {
  openConversation,
  renderConversation,
  renderConversationList,
  sendMessage,
  waitForReplies,
} from '@tests/support/dialogue';
import { openTab, pressButton, pressControl, enterText } from '@tests/support/interactions';

const CONSENT_HEADING = { name: 'Before you use AI' };
const MESSAGE = 'I said yes again';

function renderWithConsent(aiConsentProvider: string | null) {
  return renderConversation({ journal: { settings: { aiConsentProvider } } });
}

it.each([
  ['no provider', null],
  ['another provider', 'Earlier AI'],
])('names the provider and sends nothing when consent covers %s', async (_description, name) => {
  const { account, sockets } = await renderWithConsent(name);

  await sendMessage(MESSAGE);

  expect(await screen.findByText(new RegExp(account.modelProviderName))).toBeOnTheScreen();
  expect(sockets).toEqual([]);
});

it('asks once after a double tap', async () => {
  await renderWithConsent(null);
  await enterText('Message', MESSAGE);
  const sendButton = await screen.findByRole('button', { name: 'Send', disabled: false });

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);

  await screen.findByRole('heading', CONSENT_HEADING);
  expect(screen.getAllByText('I agree', { includeHiddenElements: true })).toHaveLength(1);
});

it('sends the waiting message once the user agrees', async () => {
  const { requests } = await renderWithConsent(null);
  await sendMessage(MESSAGE);

  await pressButton('I agree');

  await waitForReplies();
  expect(requests).toMatchObject([{ messages: [{ body: MESSAGE }] }]);
});

it("stores the provider's name with the consent", async () => {
  const { account, runTransaction } = await renderWithConsent(null);
  await sendMessage(MESSAGE);

  await pressButton('I agree');

  await waitForReplies();
  expect((await runTransaction(getUserSettings)).aiConsentProvider).toBe(account.modelProviderName);
});

it('keeps the draft unsent when the user declines', async () => {
  const { sockets, listStoredMessages } = await renderWithConsent(null);
  await sendMessage(MESSAGE);

  await pressButton('Not now');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  expect(await listStoredMessages()).toEqual([]);
  expect(sockets).toEqual([]);
});

it('asks again after consent is withdrawn in Settings', async () => {
  const { conversation } = await renderConversationList();
  await openTab('Settings');
  await pressControl('switch', 'Send text to AI');
  await openTab('Dialogue');
  await openConversation(conversation);

  await sendMessage(MESSAGE);

  expect(await screen.findByRole('heading', CONSENT_HEADING)).toBeOnTheScreen();
});

it('turns the Settings switch on once the user agrees there', async () => {
  await renderConversationList({ journal: { settings: { aiConsentProvider: null } } });
  await openTab('Settings');
  await pressControl('switch', 'Send text to AI');

  await pressButton('I agree');

  expect(
    await screen.findByRole('switch', { name: 'Send text to AI', checked: true }),
  ).toBeOnTheScreen();
});

it('refuses a message if the server has changed its provider since launch', async () => {
  const { getAccount } = ApiClient.prototype;
  jest.spyOn(ApiClient.prototype, 'getAccount').mockImplementationOnce(async function (
    this: ApiClient,
  ) {
    return { ...(await getAccount.call(this)), modelProviderName: 'Earlier AI' };
  });
  const { preferenceStore } = (await renderWithConsent('Earlier AI')).dependencies;
  await waitFor(async () =>
    expect((await loadPreferences(preferenceStore)).account?.modelProviderName).toBe('Earlier AI'),
  );

  await sendMessage(MESSAGE);

  expect(await screen.findByText(/now uses another AI provider/)).toBeOnTheScreen();
});
