import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiClient } from '@/services/ApiClient';
import { ApiError } from '@/services/ApiError';
import { prepareSignedInDevice, renderApp, renderSignedInApp } from '@tests/renderApp';
import { freezeClock } from '@tests/support/clock';
import { createTestSession, expireSubscription } from '@tests/support/devApi';
import { setAppState, setNetworkConnected } from '@tests/support/deviceState';
import { openTab } from '@tests/support/interactions';
import { findPremiumPlanRow } from '@tests/support/subscription';

const PREMIUM = { account: { entitlement: 'premium' } } as const;

it('learns at launch that the subscription has ended', async () => {
  const { dependencies, token } = await prepareSignedInDevice(PREMIUM);
  await expireSubscription(token);

  renderApp(dependencies);
  await openTab('Settings');

  expect(await screen.findByText('Free plan')).toBeOnTheScreen();
});

it('opens the app with the stored plan if the server is unreachable', async () => {
  const { dependencies } = await prepareSignedInDevice(PREMIUM);
  jest.spyOn(ApiClient.prototype, 'getAccount').mockRejectedValueOnce(new ApiError('timeout'));

  renderApp(dependencies);
  await openTab('Settings');

  expect(await findPremiumPlanRow()).toBeOnTheScreen();
});

it('opens the app without waiting for the check', async () => {
  const { dependencies, account } = await prepareSignedInDevice(PREMIUM);
  let finishCheck = () => {};
  jest
    .spyOn(ApiClient.prototype, 'getAccount')
    .mockReturnValueOnce(new Promise((resolve) => (finishCheck = () => resolve(account))));

  renderApp(dependencies);
  await openTab('Settings');

  expect(await findPremiumPlanRow()).toBeOnTheScreen();
  await act(async () => finishCheck());
});

it('keeps the plan offline only until its expiry', async () => {
  setNetworkConnected(false);
  const { account } = await renderSignedInApp(PREMIUM);
  await openTab('Settings');
  await findPremiumPlanRow();

  freezeClock(account.entitlementExpiresAt as string);
  setAppState('active');

  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

describe('a purchase that the server never received', () => {
  it('is submitted at launch', async () => {
    const { dependencies, account } = await prepareSignedInDevice();
    await dependencies.billing.storePurchase(account.id);

    renderApp(dependencies);
    await openTab('Settings');

    expect(await findPremiumPlanRow()).toBeOnTheScreen();
  });

  it('is submitted on return to the foreground', async () => {
    const { dependencies, account } = await prepareSignedInDevice();
    const readEntitlement = jest.spyOn(dependencies.billing, 'entitlement');
    renderApp(dependencies);
    await openTab('Settings');
    await waitFor(() => expect(readEntitlement).toHaveBeenCalled());
    await dependencies.billing.storePurchase(account.id);

    setAppState('active');

    expect(await findPremiumPlanRow()).toBeOnTheScreen();
  });

  it('is submitted on reconnection', async () => {
    setNetworkConnected(false);
    const { dependencies, account } = await renderSignedInApp();
    await openTab('Settings');
    await dependencies.billing.storePurchase(account.id);

    setNetworkConnected(true);

    expect(await findPremiumPlanRow()).toBeOnTheScreen();
  });
});

it('submits another account’s purchase only once', async () => {
  const { dependencies } = await prepareSignedInDevice();
  await dependencies.billing.storePurchase((await createTestSession()).account.id);
  const readEntitlement = jest.spyOn(dependencies.billing, 'entitlement');
  const submitPurchase = jest.spyOn(ApiClient.prototype, 'submitPurchase');
  renderApp(dependencies);
  await waitFor(() => expect(submitPurchase).toHaveBeenCalled());
  await expect(submitPurchase.mock.results[0]?.value).rejects.toThrow();

  setAppState('active');
  await waitFor(() => expect(readEntitlement).toHaveBeenCalledTimes(2));

  expect(submitPurchase).toHaveBeenCalledTimes(1);
});
