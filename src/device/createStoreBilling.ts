import { Platform } from 'react-native';

import type { Billing, BillingPeriod, StoreResult } from '@/types/billing';

import type { NativeOffer, NativePurchase, StoreBillingModule } from '../../modules/store-billing';

const PRODUCT_ID = 'umbral_premium_monthly';
const STORE = Platform.OS === 'ios' ? 'apple' : 'google';

const MANAGEMENT_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

const PERIOD_UNITS: Record<string, BillingPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

export function createStoreBilling(nativeModule: StoreBillingModule): Billing {
  // The paywall states one price, so Google's trials and discounts are never selected.
  async function getBaseOffer(): Promise<NativeOffer> {
    const offer = (await nativeModule.getOffers(PRODUCT_ID)).find(({ offerId }) => !offerId);
    if (!offer) {
      throw new Error(`The store has no base plan for product ${PRODUCT_ID}.`);
    }
    return offer;
  }

  async function getEntitlement(): Promise<StoreResult> {
    return selectPurchase(await nativeModule.getPurchases());
  }

  return {
    managementUrl: MANAGEMENT_URLS[STORE],

    async getPlan() {
      const { price, period } = await getBaseOffer();
      return { price, period: parsePeriod(period) };
    },

    async subscribe(accountId) {
      const { offerToken = null } = await getBaseOffer();
      const result = await nativeModule.purchaseProduct(PRODUCT_ID, accountId, offerToken);
      switch (result.status) {
        case 'completed':
          return selectPurchase(result.purchases);
        case 'alreadyOwned':
          return getEntitlement();
        default:
          return { status: result.status };
      }
    },

    async restore() {
      const isCancelled = (await nativeModule.syncPurchases?.()) === false;
      return isCancelled ? { status: 'cancelled' } : getEntitlement();
    },

    entitlement: getEntitlement,

    addPurchaseListener: (listener) => nativeModule.addListener('onPurchasesChanged', listener),
  };
}

function selectPurchase(purchases: NativePurchase[]): StoreResult {
  const productPurchases = purchases.filter(({ productIds }) => productIds.includes(PRODUCT_ID));
  const paidPurchase = productPurchases.find(({ isPending }) => !isPending);
  if (paidPurchase) {
    return { status: 'purchased', purchase: { store: STORE, purchaseToken: paidPurchase.token } };
  }
  return { status: productPurchases.length > 0 ? 'pending' : 'notPurchased' };
}

function parsePeriod(period: string): BillingPeriod {
  const [, count, designator = ''] = /^P(\d+)([A-Z])$/.exec(period) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (!unit) {
    throw new Error(`The billing period ${period} is not an ISO 8601 duration of one unit.`);
  }
  return { unit, count: Number(count) };
}
