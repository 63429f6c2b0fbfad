import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ApiClient } from '@/services/ApiClient';
import { ApiError } from '@/services/ApiError';
import { renderSignedInApp } from '@tests/renderApp';
import { createTestSession, revokeToken } from '@tests/support/devApi';
import { setNetworkConnected } from '@tests/support/deviceState';
import { pressButton } from '@tests/support/interactions';
import { findPremiumPlanRow, openPaywallFromSettings } from '@tests/support/subscription';

const openUrl = jest.mocked(Linking.openURL).mockResolvedValue(undefined);

async function renderPaywall() {
  const app = await renderSignedInApp();
  await openPaywallFromSettings();
  await screen.findByText('$7.99 a month');
  return { ...app, billing: app.dependencies.billing };
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

describe('content', () => {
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
});

describe('Subscribe', () => {
  it('returns to the previous screen with the premium plan', async () => {
    await renderPaywall();

    await pressButton('Subscribe');

    expect(await findPremiumPlanRow()).toBeOnTheScreen();
  });

  it('asks the store once on a double tap', async () => {
    const subscribe = jest.spyOn((await renderPaywall()).billing, 'subscribe');
    const button = screen.getByRole('button', { name: 'Subscribe' });

    fireEvent.press(button);
    fireEvent.press(button);
    await findPremiumPlanRow();

    expect(subscribe).toHaveBeenCalledTimes(1);
  });

  it('is offered again, with no dialog, after the user cancels', async () => {
    const { billing } = await renderPaywall();
    billing.subscribeStatus = 'cancelled';
    const subscribe = jest.spyOn(billing, 'subscribe');

    await pressButton('Subscribe');
    await waitFor(() => expect(subscribe).toHaveBeenCalled());

    expect(
      await screen.findByRole('button', { name: 'Subscribe', disabled: false }),
    ).toBeOnTheScreen();
  });

  it('finishes when a pending payment is approved', async () => {
    const { billing, account } = await renderPaywall();
    billing.subscribeStatus = 'pending';
    await pressButton('Subscribe');
    await findHeading('Your payment is pending');
    await pressButton('Close');

    await billing.approvePendingPurchase(account.id);

    expect(await findPremiumPlanRow()).toBeOnTheScreen();
  });

  it('explains a failure of the store', async () => {
    const { billing } = await renderPaywall();
    billing.isAvailable = false;

    await pressButton('Subscribe');

    expect(await findHeading('The store could not finish')).toBeOnTheScreen();
  });

  it('says that the purchase is safe if the server cannot confirm it', async () => {
    await renderPaywall();
    jest
      .spyOn(ApiClient.prototype, 'submitPurchase')
      .mockRejectedValueOnce(new ApiError('store_unavailable'));

    await pressButton('Subscribe');

    expect(await findHeading('Your purchase is safe')).toBeOnTheScreen();
  });

  it('takes no payment if the server rejects the session', async () => {
    const { billing, token } = await renderPaywall();
    await revokeToken(token);

    await pressButton('Subscribe');
    await screen.findByText(/^Sign in again/);

    expect(await billing.entitlement()).toEqual({ status: 'notPurchased' });
  });

  it('takes no payment if the account has subscribed on another phone', async () => {
    const { billing, account, token, dependencies } = await renderPaywall();
    const otherPhone = new ApiClient(dependencies.apiUrl, token);
    await otherPhone.submitPurchase({ store: 'google', purchaseToken: `fake:${account.id}:1` });

    await pressButton('Subscribe');
    await findPremiumPlanRow();

    expect(await billing.entitlement()).toEqual({ status: 'notPurchased' });
  });
});

describe('Restore', () => {
  it('activates the store account’s purchase', async () => {
    const { billing, account } = await renderPaywall();
    await billing.storePurchase(account.id);

    await pressButton('Restore purchase');

    expect(await findPremiumPlanRow()).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore purchase');

    expect(await findHeading('Nothing to restore')).toBeOnTheScreen();
  });

  it('refuses another account’s purchase', async () => {
    const { billing } = await renderPaywall();
    await billing.storePurchase((await createTestSession()).account.id);

    await pressButton('Restore purchase');

    expect(await findHeading('This purchase belongs to another account')).toBeOnTheScreen();
  });

  it('refuses a purchase that the server cannot verify', async () => {
    const { billing } = await renderPaywall();
    await billing.storePurchase('not-an-account-id');

    await pressButton('Restore purchase');

    expect(await findHeading('This purchase is not active')).toBeOnTheScreen();
  });
});
