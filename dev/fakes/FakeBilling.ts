import axios from 'axios';

import { SESSION_TOKEN_KEY } from '@/storage/secureStoreKeys';
import type { Billing, StorePlan, StoreResult } from '@/types/billing';
import type { KeyValueStore } from '@/types/keyValueStore';

const PURCHASE_TOKEN_KEY = 'fakePurchaseToken';

/** An app store that charges nothing. Only the development server accepts its purchases. */
export class FakeBilling implements Billing {
  readonly managementUrl = 'https://example.com/subscriptions';
  isAvailable = true;
  /** What the user does in the payment sheet. */
  subscribeStatus: 'purchased' | 'pending' | 'cancelled' = 'purchased';
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly apiUrl: string,
    /** Holds the app's session token, and keeps the purchase across restarts. */
    private readonly secureStore: KeyValueStore,
  ) {}

  async getPlan(): Promise<StorePlan> {
    this.assertAvailable();
    return { price: '$7.99', period: { unit: 'month', count: 1 } };
  }

  async subscribe(accountId: string): Promise<StoreResult> {
    this.assertAvailable();
    if (this.subscribeStatus !== 'purchased') {
      return { status: this.subscribeStatus };
    }
    await this.storePurchase(accountId);
    return this.entitlement();
  }

  restore(): Promise<StoreResult> {
    return this.entitlement();
  }

  async entitlement(): Promise<StoreResult> {
    this.assertAvailable();
    const purchaseToken = await this.secureStore.getItem(PURCHASE_TOKEN_KEY);
    return purchaseToken === null
      ? { status: 'notPurchased' }
      : { status: 'purchased', purchase: { store: 'apple', purchaseToken } };
  }

  addPurchaseListener(listener: () => void): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** Records a purchase of which neither the app nor the server is told. */
  storePurchase(accountId: string): Promise<void> {
    const purchaseId = Math.random().toString(36).slice(2);
    return this.secureStore.setItem(PURCHASE_TOKEN_KEY, `fake:${accountId}:${purchaseId}`);
  }

  async approvePendingPurchase(accountId: string): Promise<void> {
    await this.storePurchase(accountId);
    this.listeners.forEach((listener) => listener());
  }

  /** Ends the signed-in account's subscription here and on the server, and notifies the app. */
  async expireSubscription(): Promise<void> {
    await this.secureStore.removeItem(PURCHASE_TOKEN_KEY);
    await axios.post(`${this.apiUrl}/dev/subscription/expire`, null, {
      headers: { Authorization: `Bearer ${await this.secureStore.getItem(SESSION_TOKEN_KEY)}` },
    });
    this.listeners.forEach((listener) => listener());
  }

  private assertAvailable(): void {
    if (!this.isAvailable) {
      throw new Error('FakeBilling.isAvailable is false.');
    }
  }
}
