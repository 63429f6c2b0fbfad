import { screen, waitFor } from '@testing-library/react-native';

import { ApiClient } from '@/services/ApiClient';
import { ApiError } from '@/services/ApiError';
import { SESSION_TOKEN_KEY } from '@/storage/secureStoreKeys';
import { buildConversation } from '@dev/factories';
import { renderSignedInApp } from '@tests/renderApp';
import { createUniqueEmail, signInWithCode, signOut } from '@tests/support/authSteps';
import { getTestApiUrl } from '@tests/support/devApi';
import { setNetworkConnected } from '@tests/support/deviceState';
import { openTab } from '@tests/support/interactions';

const conversation = buildConversation();
const journal = { conversations: [conversation] };

it('revokes the token on the server', async () => {
  const api = new ApiClient(getTestApiUrl(), (await renderSignedInApp()).token);

  await signOut();

  await waitFor(() => expect(api.getAccount()).rejects.toThrow('unauthorized'));
});

it('removes the token from the phone while offline', async () => {
  const { dependencies } = await renderSignedInApp();
  setNetworkConnected(false);
  jest
    .spyOn(ApiClient.prototype, 'revokeToken')
    .mockRejectedValueOnce(new ApiError('network_error'));

  await signOut();

  expect(await dependencies.secureStore.getItem(SESSION_TOKEN_KEY)).toBeNull();
});

it('keeps the journal for the next sign-in, however the email is capitalized', async () => {
  const { account } = await renderSignedInApp({ journal });
  await signOut();

  await signInWithCode(account.email.toUpperCase());

  expect(await screen.findByText(conversation.title)).toBeOnTheScreen();
});

describe('a second account on the phone', () => {
  beforeEach(async () => {
    await renderSignedInApp({ journal });
    await signOut();
    await signInWithCode(createUniqueEmail());
  });

  it("sees nothing of the first account's journal", async () => {
    expect(await screen.findByText('Choose a voice to begin.')).toBeOnTheScreen();
    expect(screen.queryByText(conversation.title, { includeHiddenElements: true })).toBeNull();
  });

  it("does not inherit the first account's AI consent", async () => {
    await openTab('Settings');

    expect(await screen.findByRole('switch', { name: 'Send text to AI' })).not.toBeChecked();
  });
});
