import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderSignedInApp } from '@tests/renderApp';
import { openTab, pressButton } from '@tests/support/interactions';

const openUrl = jest.mocked(Linking.openURL).mockResolvedValue(undefined);

it.each([
  ['free', /^14 of 20 left/, /^1 of 3 left/],
  ['premium', /^194 of 200 left/, 'Unlimited'],
] as const)('shows the usage of the %s plan', async (entitlement, messages, interpretations) => {
  await renderSignedInApp({ account: { entitlement, messageCount: 6, interpretationCount: 2 } });

  await openTab('Settings');

  expect(await screen.findByText(messages)).toBeOnTheScreen();
  expect(screen.getByText(interpretations)).toBeOnTheScreen();
});

it('links to the store’s subscription page', async () => {
  const { dependencies } = await renderSignedInApp();
  await openTab('Settings');

  await pressButton('Manage subscription');

  expect(openUrl).toHaveBeenCalledWith(dependencies.billing.managementUrl);
});
