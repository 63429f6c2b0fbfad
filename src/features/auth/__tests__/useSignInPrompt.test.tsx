import { act, screen } from '@testing-library/react-native';

import { ApiClient } from '@/services/ApiClient';
import { SESSION_TOKEN_KEY } from '@/storage/secureStoreKeys';
import {
  enterEmailedCode,
  signOut,
  submitPassword,
  TEST_PASSWORD,
  signInThroughApi,
} from '@tests/support/authSteps';
import { revokeToken } from '@tests/support/devApi';
import { setNetworkConnected } from '@tests/support/deviceState';
import {
  ANSWERED_MESSAGES,
  openConversation,
  renderConversationList,
  sendMessage,
  waitForReplies,
} from '@tests/support/dialogue';
import { openTab, pressButton } from '@tests/support/interactions';

const MESSAGE = 'An evening of my own';

async function renderWithRevokedToken() {
  const app = await renderConversationList({
    account: { password: TEST_PASSWORD },
    messages: ANSWERED_MESSAGES,
  });
  await revokeToken(app.token);
  app.relaunchApp();
  await openTab('Settings');
  await screen.findByText(/sign-in has expired/);
  return app;
}

async function sendWithRevokedToken() {
  const app = await renderWithRevokedToken();
  await openTab('Dialogue');
  await openConversation(app.conversation);
  await sendMessage(MESSAGE);
  await screen.findByRole('heading', { name: 'Sign in again' });
  return app;
}

it('is not needed to open the journal offline', async () => {
  setNetworkConnected(false);
  const { conversation } = await renderConversationList({ messages: ANSWERED_MESSAGES });

  await openConversation(conversation);

  expect(screen.getByText('I said yes again')).toBeOnTheScreen();
});

it('is not needed to read the journal after the token is revoked', async () => {
  const { conversation } = await renderWithRevokedToken();

  await openTab('Dialogue');
  await openConversation(conversation);

  expect(screen.getByText('I said yes again')).toBeOnTheScreen();
});

it("offers sign-in for the journal's own email only", async () => {
  const { account } = await sendWithRevokedToken();

  expect(screen.getByText(new RegExp(account.email))).toBeOnTheScreen();
  expect(screen.queryByLabelText('Email')).toBeNull();
});

it('sends the waiting message after a sign-in with a password', async () => {
  const { requests } = await sendWithRevokedToken();

  await submitPassword(TEST_PASSWORD);

  await waitForReplies(2);
  expect(requests.map(({ messages }) => messages.at(-1)?.body)).toEqual([MESSAGE]);
});

it('sends the waiting message after a sign-in with a code', async () => {
  const { account, requests } = await sendWithRevokedToken();

  await pressButton('Email me a code');
  await enterEmailedCode(account.email);

  await waitForReplies(2);
  expect(requests.map(({ messages }) => messages.at(-1)?.body)).toEqual([MESSAGE]);
});

it('keeps the draft when the prompt is closed', async () => {
  await sendWithRevokedToken();

  await pressButton('Close');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});

it('ignores a sign-in response that arrives after sign-out', async () => {
  const { account, dependencies } = await renderWithRevokedToken();
  const session = await signInThroughApi(account.email, TEST_PASSWORD);
  let deliverResponse = () => {};
  jest
    .spyOn(ApiClient.prototype, 'verifyCredentials')
    .mockReturnValueOnce(new Promise((resolve) => (deliverResponse = () => resolve(session))));
  await pressButton('Sign in again');
  await submitPassword(TEST_PASSWORD);
  await pressButton('Close');
  await signOut();

  await act(async () => deliverResponse());

  expect(await dependencies.secureStore.getItem(SESSION_TOKEN_KEY)).toBeNull();
});
