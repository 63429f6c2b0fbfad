import { screen, waitFor } from '@testing-library/react-native';

import { ApiClient } from '@/services/ApiClient';
import { ApiError } from '@/services/ApiError';
import { SESSION_TOKEN_KEY } from '@/storage/secureStoreKeys';
import { buildConversation } from '@dev/factories';
import { renderSignedInApp } from '@tests/renderApp';
import { signInWithCode, signOut } from '@tests/support/authSteps';
import { getTestApiUrl } from '@tests/support/devApi';
import { setNetworkConnected } from '@tests/support/deviceState';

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
