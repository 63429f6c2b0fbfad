import { screen } from '@testing-library/react-native';

import { renderSignedInApp } from '../renderApp';
import { openTab, pressButton } from './interactions';

export async function openPaywallFromSettings() {
  await openTab('Settings');
  await pressButton('Free plan');
  await screen.findByRole('heading', { name: 'Umbral Premium' });
}

export async function renderPaywall() {
  const app = await renderSignedInApp();
  await openPaywallFromSettings();
  await screen.findByText('$7.99 a month');
  return { ...app, billing: app.dependencies.billing };
}

/** Waits until the Settings tab is visible and shows a paid period. */
export function findPremiumPlanRow() {
  return screen.findByText(/^Current period ends/);
}
