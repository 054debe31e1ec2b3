export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** The renewal price as the store formats it, such as "14,99 €". */
  displayPrice: string;
  /** The renewal price in millionths of `currency`. */
  priceMicros: number;
  currency: string;
}

/** An active subscription of the store account on this phone. */
export interface StoreEntitlement {
  productId: string;
  /** End of the paid period, or null where the store does not report it (Google Play). */
  expiresAt: string | null;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  /** Awaiting a parent's approval or a delayed payment. */
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The app store's billing. Every promise rejects when the store fails or does not answer. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Like `getEntitlement`, after synchronising with the store, which may ask for credentials. */
  restore(): Promise<StoreEntitlement | null>;
  /** Resolves to null when the store reports no active subscription. */
  getEntitlement(): Promise<StoreEntitlement | null>;
  /** Reports a change outside `purchase`, such as an approval. Returns the unsubscribe function. */
  subscribeToChanges(listener: () => void): () => void;
  /** The store's page for changing or cancelling the subscription to `productId`. */
  getManageUrl(productId: string): string;
}
