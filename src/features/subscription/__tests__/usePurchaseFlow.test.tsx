import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiClient } from '@/services/ApiClient';
import { ApiError } from '@/services/ApiError';
import { createTestSession, revokeToken } from '@tests/support/devApi';
import { pressButton } from '@tests/support/interactions';
import { findPremiumPlanRow, renderPaywall } from '@tests/support/subscription';

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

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
