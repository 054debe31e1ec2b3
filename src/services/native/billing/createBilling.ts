import { Platform } from 'react-native';

import appManifest from '../../../../app.json';
import type { StoreBilling, StoreOffer, StorePurchase } from '../../../../modules/store-billing';
import type { Billing, PurchaseResult, StoreEntitlement } from '../../billing';
import { findEntitlement } from './findEntitlement';
import { findOffer, listPlans, PRODUCT_IDS } from './plans';

/** Applies to queries. A call that shows a store sheet waits for the user and has no timeout. */
export const QUERY_TIMEOUT_MS = 15_000;

function applyTimeout<Result>(query: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The store did not answer within ${QUERY_TIMEOUT_MS} ms`)),
      QUERY_TIMEOUT_MS,
    );
    query.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Returns null when `purchases` holds neither an active nor a pending subscription. */
function findPurchaseResult(purchases: StorePurchase[]): PurchaseResult | null {
  const entitlement = findEntitlement(purchases, Date.now());
  if (entitlement) return { status: 'purchased', entitlement };
  return purchases.some(({ state }) => state === 'pending') ? { status: 'pending' } : null;
}

export function createBilling(store: StoreBilling): Billing {
  /**
   * Google Play refunds a purchase that is not acknowledged within three days. A failure must not
   * withhold what the user has paid for, and the next query retries it.
   */
  function acknowledgeInBackground(purchases: StorePurchase[]): void {
    for (const { id, productId, state, isAcknowledged } of purchases) {
      if (state !== 'purchased' || isAcknowledged) continue;
      store
        .acknowledgePurchase(id)
        .catch((error: unknown) => console.warn(`Failed to acknowledge ${productId}`, error));
    }
  }

  async function loadPurchases(): Promise<StorePurchase[]> {
    const purchases = await applyTimeout(store.queryPurchases());
    acknowledgeInBackground(purchases);
    return purchases;
  }

  function loadOffers(): Promise<StoreOffer[]> {
    return applyTimeout(store.queryOffers(PRODUCT_IDS));
  }

  async function getEntitlement(): Promise<StoreEntitlement | null> {
    return findEntitlement(await loadPurchases(), Date.now());
  }

  async function purchaseOffer({ productId, offerToken }: StoreOffer): Promise<PurchaseResult> {
    const { outcome, purchases } = await store.launchPurchase(productId, offerToken ?? null);
    if (outcome === 'cancelled' || outcome === 'pending') return { status: outcome };
    acknowledgeInBackground(purchases);

    // "alreadyOwned" carries no purchase, and StoreKit can return an earlier, expired transaction.
    const result = findPurchaseResult(purchases) ?? findPurchaseResult(await loadPurchases());
    if (!result) throw new Error(`${productId} is not active after purchase outcome ${outcome}`);
    return result;
  }

  store.addListener('purchasesChanged', () => {
    loadPurchases().catch((error: unknown) => console.warn('Failed to query purchases', error));
  });

  return {
    getEntitlement,

    async getPlans() {
      const plans = listPlans(await loadOffers());
      if (plans.length === 0) throw new Error(`The store offers none of ${PRODUCT_IDS.join(', ')}`);
      return plans;
    },

    async purchase(planId) {
      // Google Play would bill a second plan in addition to an active or pending one.
      const existingResult = findPurchaseResult(await loadPurchases());
      if (existingResult) return existingResult;

      const offer = findOffer(await loadOffers(), planId);
      if (!offer) throw new Error(`The store has no offer for planId ${planId}`);
      return purchaseOffer(offer);
    },

    async restore() {
      await store.syncPurchases();
      return getEntitlement();
    },

    subscribeToChanges(listener) {
      const subscription = store.addListener('purchasesChanged', listener);
      return () => subscription.remove();
    },

    getManageUrl(productId) {
      if (Platform.OS === 'ios') return 'https://apps.apple.com/account/subscriptions';
      const query = `sku=${encodeURIComponent(productId)}&package=${appManifest.expo.android.package}`;
      return `https://play.google.com/store/account/subscriptions?${query}`;
    },
  };
}
