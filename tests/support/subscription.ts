import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from './interactions';

export async function openPaywallFromSettings() {
  await openTab('Settings');
  await pressButton('Free plan');
  await screen.findByRole('heading', { name: 'Umbral Premium' });
}

/** Waits until the Settings tab is visible and shows a paid period. */
export function findPremiumPlanRow() {
  return screen.findByText(/^Current period ends/);
}
