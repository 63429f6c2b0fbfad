import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/renderApp';
import { setDeviceLocale } from '@tests/support/deviceState';

it('shows the purpose and the disclaimer on a fresh install', async () => {
  renderApp();

  expect(await screen.findByText(/private journal/)).toBeOnTheScreen();
  expect(screen.getByText(/not a medical or mental-health service/)).toBeOnTheScreen();
});

it.each([
  ['mk', 'Започни'],
  ['de', 'Beginnen'],
  ['ja', 'Begin'],
])('labels its button for the device language %s as "%s"', async (languageCode, name) => {
  setDeviceLocale(languageCode, null);

  renderApp();

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});
