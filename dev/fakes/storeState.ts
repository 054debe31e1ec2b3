import axios from 'axios';
import dayjs from 'dayjs';

import type { PlanId } from '../../src/services/billing';

export interface Subscription {
  productId: string;
  expiresAt: string;
}

/** What an app store knows: the subscription of each store account. Null ends a subscription. */
export interface StoreState {
  getSubscription(storeAccount: string): Promise<Subscription | null>;
  setSubscription(storeAccount: string, subscription: Subscription | null): Promise<void>;
}

/** A subscription to `planId` whose first period starts now. */
export function buildSubscription(planId: PlanId): Subscription {
  const period = planId === 'yearly' ? 'year' : 'month';
  return {
    productId: `app.cartlight.premium.${planId}`,
    expiresAt: dayjs().add(1, period).toISOString(),
  };
}

export function createMemoryStoreState(): StoreState {
  const subscriptions = new Map<string, Subscription | null>();
  return {
    getSubscription: async (storeAccount) => subscriptions.get(storeAccount) ?? null,
    async setSubscription(storeAccount, subscription) {
      subscriptions.set(storeAccount, subscription);
    },
  };
}

/** The stand-in server's store state, which all devices share. */
export function createHttpStoreState(standInsUrl: string): StoreState {
  const client = axios.create({ baseURL: `${standInsUrl}/control/store-accounts` });
  return {
    async getSubscription(storeAccount) {
      return (await client.get(encodeURIComponent(storeAccount))).data.subscription;
    },
    async setSubscription(storeAccount, subscription) {
      await client.put(encodeURIComponent(storeAccount), { subscription });
    },
  };
}
