import type { ApiSchemas } from './api';

export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface StorePlan {
  /** Formatted by the store, in the currency of the user's store account. */
  price: string;
  period: BillingPeriod;
}

/** Proof of a purchase. It grants nothing until the server has verified it. */
export type Purchase = ApiSchemas['SubmitPurchaseRequest'];

export type StoreResult =
  | { status: 'purchased'; purchase: Purchase }
  | { status: 'pending' | 'cancelled' | 'notPurchased' };

/** The phone's app store. Each method rejects if the store is unavailable. */
export interface Billing {
  /** The store's page for changing or cancelling a subscription. */
  readonly managementUrl: string;
  getPlan(): Promise<StorePlan>;
  /** Shows the store's payment sheet. The store records `accountId` as the purchaser. */
  subscribe(accountId: string): Promise<StoreResult>;
  /** Like `entitlement`, but it may ask the user to sign in to the store. */
  restore(): Promise<StoreResult>;
  /** Reads the store account's current subscription without showing anything. */
  entitlement(): Promise<StoreResult>;
  /** Reports purchases that complete outside `subscribe`, such as a pending payment. */
  addPurchaseListener(listener: () => void): { remove(): void };
}
