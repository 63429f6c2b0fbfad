import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderSignedInApp } from '@tests/renderApp';
import { setNetworkConnected } from '@tests/support/deviceState';
import { pressButton } from '@tests/support/interactions';
import { openPaywallFromSettings, renderPaywall } from '@tests/support/subscription';

const openUrl = jest.mocked(Linking.openURL).mockResolvedValue(undefined);

it('compares the limits that the server defines', async () => {
  await renderPaywall();

  expect(
    screen.getByLabelText('Free: 20 messages a day. Premium: 200 messages a day.'),
  ).toBeOnTheScreen();
});

it('shows the price and period as the store gives them', async () => {
  const { dependencies } = await renderSignedInApp();
  dependencies.billing.getPlan = async () => ({
    price: '19,99 €',
    period: { unit: 'month', count: 3 },
  });

  await openPaywallFromSettings();

  expect(await screen.findByText('19,99 € every 3 months')).toBeOnTheScreen();
});

it('states the renewal terms', async () => {
  await renderPaywall();

  expect(screen.getByText(/Renews automatically unless you cancel/)).toBeOnTheScreen();
});

it.each([
  ['Terms of use', '/legal/terms?locale=en'],
  ['Privacy policy', '/legal/privacy?locale=en'],
])('links to the %s', async (label, expectedPath) => {
  const { dependencies } = await renderPaywall();

  await pressButton(label);

  expect(openUrl).toHaveBeenCalledWith(dependencies.apiUrl + expectedPath);
});

it('offers crisis help', async () => {
  await renderPaywall();

  await pressButton('Crisis help');

  expect(await screen.findByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});

it('closes without a purchase', async () => {
  await renderPaywall();

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Free plan' })).toBeOnTheScreen();
});

it('loads the price on Retry after the store was unavailable', async () => {
  const { dependencies } = await renderSignedInApp();
  dependencies.billing.isAvailable = false;
  await openPaywallFromSettings();
  await screen.findByText('The store is not available right now.');
  dependencies.billing.isAvailable = true;

  await pressButton('Retry');

  expect(await screen.findByText('$7.99 a month')).toBeOnTheScreen();
});

it('disables purchases offline', async () => {
  await renderPaywall();

  setNetworkConnected(false);

  expect(screen.getByText('Needs connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
});
