import { screen } from '@testing-library/react-native';

import { ApiClient } from '@/services/ApiClient';
import { revokeToken } from '@tests/support/devApi';
import { setNetworkConnected } from '@tests/support/deviceState';
import { ANSWERED_MESSAGES, renderConversation } from '@tests/support/dialogue';
import { pressButton } from '@tests/support/interactions';

const REPLY = 'What did the yes cost you?';

const createReport = jest.spyOn(ApiClient.prototype, 'createReport');

async function startReport() {
  const app = await renderConversation({ messages: ANSWERED_MESSAGES });
  await pressButton('Report');
  return app;
}

it('shows the text before it is sent', async () => {
  await startReport();

  expect(await screen.findByRole('heading', { name: 'Report this text?' })).toBeOnTheScreen();
  expect(screen.getByText(REPLY)).toBeOnTheScreen();
});

it('sends only the text, its kind and the locale', async () => {
  await startReport();

  await pressButton('Send report');
  await screen.findByText('Report sent. Thank you.');

  expect(createReport.mock.calls).toEqual([[{ kind: 'reply', text: REPLY, locale: 'en' }]]);
});

it('sends nothing if the user cancels', async () => {
  await startReport();

  await pressButton('Cancel');
  await screen.findByRole('button', { name: 'Report' });

  expect(createReport).not.toHaveBeenCalled();
});

it('shows why the server refused the report', async () => {
  const { token } = await startReport();
  await revokeToken(token);

  await pressButton('Send report');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Sign in again/);
});

it('needs a connection', async () => {
  setNetworkConnected(false);

  await startReport();

  expect(await screen.findByRole('alert')).toHaveTextContent('Needs connection.');
});
