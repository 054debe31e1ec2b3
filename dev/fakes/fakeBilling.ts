import type { Billing, Plan, PlanId } from '../../src/services/billing';
import type { Keychain } from '../../src/services/keychain';
import type { FakeControls } from './fakeControls';
import { buildSubscription, type StoreState, type Subscription } from './storeState';

function buildPlan(id: PlanId, euros: number, locale: string): Plan {
  const displayPrice = euros.toLocaleString(locale, { style: 'currency', currency: 'EUR' });
  return { id, displayPrice, priceMicros: Math.round(euros * 1e6), currency: 'EUR' };
}

export interface FakeBilling extends Billing {
  /** Changes the store account's subscription outside the app: an approval, or with null a lapse. */
  setSubscription(subscription: Subscription | null): Promise<void>;
}

/** `keychain` identifies the signed-in user, whose id is the default store account. */
export function createFakeBilling(
  controls: FakeControls,
  storeState: StoreState,
  keychain: Keychain,
  locale = 'en',
): FakeBilling {
  const changeListeners = new Set<() => void>();

  async function getStoreAccount(): Promise<string> {
    const { storeAccount } = controls.getState();
    if (storeAccount) return storeAccount;
    const secret = await keychain.readSecret();
    return secret ? JSON.parse(secret).userId : 'signed-out';
  }

  async function getActiveSubscription(): Promise<Subscription | null> {
    const subscription = await storeState.getSubscription(await getStoreAccount());
    return subscription && Date.parse(subscription.expiresAt) > Date.now() ? subscription : null;
  }

  async function setSubscription(subscription: Subscription | null): Promise<void> {
    await storeState.setSubscription(await getStoreAccount(), subscription);
  }

  async function connectToStore(): Promise<void> {
    while (controls.getState().isBillingPaused) await waitForChange(controls);
    const { isOnline, billingOutcome } = controls.getState();
    if (!isOnline) throw new Error('Store unreachable: isOnline is false');
    if (billingOutcome === 'unavailable') throw new Error('billingOutcome is "unavailable"');
  }

  return {
    async getPlans() {
      await connectToStore();
      return [buildPlan('monthly', 1.99, locale), buildPlan('yearly', 14.99, locale)];
    },
    async purchase(planId) {
      await connectToStore();
      const { billingOutcome } = controls.getState();
      if (billingOutcome === 'fail') throw new Error('billingOutcome is "fail"');
      if (billingOutcome === 'cancel') return { status: 'cancelled' };
      if (billingOutcome === 'pending') return { status: 'pending' };
      const entitlement = buildSubscription(planId);
      await setSubscription(entitlement);
      controls.setState({ requiresRestore: false });
      return { status: 'purchased', entitlement };
    },
    async restore() {
      await connectToStore();
      const { billingOutcome } = controls.getState();
      if (billingOutcome === 'fail') throw new Error('billingOutcome is "fail"');
      controls.setState({ requiresRestore: false });
      return getActiveSubscription();
    },
    async getEntitlement() {
      await connectToStore();
      return controls.getState().requiresRestore ? null : getActiveSubscription();
    },
    subscribeToChanges(listener) {
      changeListeners.add(listener);
      return () => void changeListeners.delete(listener);
    },
    getManageUrl: (productId) => `about:blank#${productId}`,
    async setSubscription(subscription) {
      await setSubscription(subscription);
      changeListeners.forEach((listener) => listener());
    },
  };
}

function waitForChange(controls: FakeControls): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = controls.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}
