import { screen } from '@testing-library/react-native';

import { renderSignedInApp } from '@tests/renderApp';
import { pressAndroidBack } from '@tests/support/deviceState';
import { openTab } from '@tests/support/interactions';

it('opens on the Dialogue tab', async () => {
  await renderSignedInApp();

  expect(screen.getByRole('tab', { name: 'Dialogue' })).toBeSelected();
});

it.each(['Dreams', 'Associations', 'Reflection', 'Settings'])('opens the %s tab', async (name) => {
  await renderSignedInApp();

  await openTab(name);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

it('hides the previous tab from screen readers', async () => {
  await renderSignedInApp();

  await openTab('Dreams');

  expect(screen.queryByRole('heading', { name: 'Dialogue' })).toBeNull();
});

it('returns to the previous tab on Android back', async () => {
  await renderSignedInApp();
  await openTab('Dreams');

  pressAndroidBack();

  expect(screen.getByRole('tab', { name: 'Dialogue' })).toBeSelected();
});
