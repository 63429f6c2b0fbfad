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

it('has an AI request refused if the consent names another provider', async () => {
  const api = new ApiClient(getTestApiUrl(), (await createTestSession()).token);
  api.setConsentedProvider('Earlier AI');

  const request = api.requestNarrative({
    memoryItems: [{ kind: 'theme', text: 'I wait for permission.' }],
    locale: 'en',
  });

  await expect(request).rejects.toThrow('provider_changed');
});

it('builds a URL from a base URL that ends in a slash', () => {
  const api = new ApiClient('https://api.example.com/', null);

  const url = api.buildUrl('/legal/terms', { locale: 'de' });

  expect(url).toBe('https://api.example.com/legal/terms?locale=de');
});
