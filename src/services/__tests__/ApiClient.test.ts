import { inspect } from 'node:util';

import { createTestSession, getTestApiUrl } from '@tests/support/devApi';

import { ApiClient } from '../ApiClient';

it('sends the token as a Bearer header', async () => {
  const { token, account } = await createTestSession();

  const response = await new ApiClient(getTestApiUrl(), token).getAccount();

  expect(response.id).toBe(account.id);
});

it('reports a token that the server rejects', async () => {
  const onTokenRejected = jest.fn();

  await Promise.allSettled([
    new ApiClient(getTestApiUrl(), 'expired', onTokenRejected).getAccount(),
  ]);

  expect(onTokenRejected).toHaveBeenCalledTimes(1);
});

it('keeps a token that replaced the rejected one during the request', async () => {
  const api = new ApiClient(getTestApiUrl(), 'expired');
  const request = api.getAccount();

  api.setToken('replacement');
  await Promise.allSettled([request]);

  expect(api.getToken()).toBe('replacement');
});

it('throws an error that holds neither the request body nor the token', async () => {
  const api = new ApiClient(getTestApiUrl(), 'secret-token');

  const error = await api.setPassword({ password: 'secret-password' }).catch((error) => error);

  expect(inspect(error, { depth: null })).not.toContain('secret');
});
