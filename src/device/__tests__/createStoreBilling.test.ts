import { Platform } from 'react-native';

import type { StoreBillingModule } from '../../../modules/store-billing';
import { createStoreBilling } from '../createStoreBilling';

const BASE_OFFER = { price: '7,99 €', period: 'P1M', offerId: null, offerToken: 'base-token' };
const TRIAL_OFFER = { ...BASE_OFFER, offerId: 'trial', offerToken: 'trial-token' };
const PAID_PURCHASE = { productIds: ['umbral_premium_monthly'], token: '2001', isPending: false };
const PENDING_PURCHASE = { ...PAID_PURCHASE, token: '2002', isPending: true };
const PURCHASED_RESULT = {
  status: 'purchased',
  purchase: { store: Platform.select({ ios: 'apple', android: 'google' }), purchaseToken: '2001' },
};

function createBilling(overrides: Partial<StoreBillingModule>) {
  return createStoreBilling({
    getOffers: async () => [TRIAL_OFFER, BASE_OFFER],
    purchaseProduct: jest.fn(),
    getPurchases: async () => [PAID_PURCHASE],
    addListener: jest.fn(),
    ...overrides,
  });
}

describe('getPlan', () => {
  it.each([
    ['P7D', { unit: 'day', count: 7 }],
    ['P1W', { unit: 'week', count: 1 }],
    ['P3M', { unit: 'month', count: 3 }],
    ['P1Y', { unit: 'year', count: 1 }],
  ])('returns the store’s price with the period %s', async (period, expectedPeriod) => {
    const billing = createBilling({ getOffers: async () => [{ price: '499 ден.', period }] });

    expect(await billing.getPlan()).toEqual({ price: '499 ден.', period: expectedPeriod });
  });

  it('rejects a period that the paywall cannot state', async () => {
    const billing = createBilling({ getOffers: async () => [{ ...BASE_OFFER, period: 'P1M3D' }] });

    await expect(billing.getPlan()).rejects.toThrow('P1M3D');
  });

  it('rejects if the product has no base plan', async () => {
    const billing = createBilling({ getOffers: async () => [TRIAL_OFFER] });

    await expect(billing.getPlan()).rejects.toThrow('umbral_premium_monthly');
  });
});

describe('subscribe', () => {
  it('buys the base plan for the given account', async () => {
    const purchaseProduct = jest.fn().mockResolvedValue({ status: 'cancelled' });

    await createBilling({ purchaseProduct }).subscribe('account-id');

    expect(purchaseProduct).toHaveBeenCalledWith(
      'umbral_premium_monthly',
      'account-id',
      'base-token',
    );
  });

  it.each([
    ['a paid purchase', { status: 'completed', purchases: [PAID_PURCHASE] }, PURCHASED_RESULT],
    ['an owned product', { status: 'alreadyOwned' }, PURCHASED_RESULT],
    [
      'an unpaid purchase',
      { status: 'completed', purchases: [PENDING_PURCHASE] },
      { status: 'pending' },
    ],
    ['a request for approval', { status: 'pending' }, { status: 'pending' }],
    ['a cancellation', { status: 'cancelled' }, { status: 'cancelled' }],
  ])('reports %s', async (_description, nativeResult, expectedResult) => {
    const billing = createBilling({ purchaseProduct: jest.fn().mockResolvedValue(nativeResult) });

    expect(await billing.subscribe('account-id')).toEqual(expectedResult);
  });
});

describe('entitlement', () => {
  it('ignores another product', async () => {
    const billing = createBilling({
      getPurchases: async () => [{ ...PAID_PURCHASE, productIds: ['other'] }],
    });

    expect(await billing.entitlement()).toEqual({ status: 'notPurchased' });
  });

  it('prefers a paid purchase to a pending one', async () => {
    const billing = createBilling({ getPurchases: async () => [PENDING_PURCHASE, PAID_PURCHASE] });

    expect(await billing.entitlement()).toEqual(PURCHASED_RESULT);
  });

  it('does not prompt for the store’s password', async () => {
    const syncPurchases = jest.fn();

    await createBilling({ syncPurchases }).entitlement();

    expect(syncPurchases).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it.each([
    ['after a sync', async () => true],
    ['from a store that has no sync', undefined],
  ])('returns the purchase %s', async (_description, syncPurchases) => {
    expect(await createBilling({ syncPurchases }).restore()).toEqual(PURCHASED_RESULT);
  });

  it('reports a cancelled sign-in', async () => {
    const billing = createBilling({ syncPurchases: async () => false });

    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });
});
