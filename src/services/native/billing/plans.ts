import type { StoreOffer } from '../../../../modules/store-billing';
import type { Plan, PlanId } from '../../billing';

const PLAN_IDS: PlanId[] = ['monthly', 'yearly'];

/** The subscriptions as App Store Connect and the Play Console must define them. */
const SUBSCRIPTIONS: Record<PlanId, { productId: string; billingPeriod: string }> = {
  monthly: { productId: 'app.cartlight.premium.monthly', billingPeriod: 'P1M' },
  yearly: { productId: 'app.cartlight.premium.yearly', billingPeriod: 'P1Y' },
};

export const PRODUCT_IDS = PLAN_IDS.map((planId) => SUBSCRIPTIONS[planId].productId);

/**
 * Finds the offer whose terms the paywall states: it renews at one price, at the plan's period.
 * Google Play also lists trials, discounts and prepaid plans under the same product.
 */
export function findOffer(offers: StoreOffer[], planId: PlanId): StoreOffer | undefined {
  const { productId, billingPeriod } = SUBSCRIPTIONS[planId];
  return offers.find(
    (offer) =>
      offer.productId === productId &&
      offer.billingPeriod === billingPeriod &&
      offer.isAutoRenewing &&
      !offer.offerId,
  );
}

export function listPlans(offers: StoreOffer[]): Plan[] {
  return PLAN_IDS.flatMap((planId) => {
    const offer = findOffer(offers, planId);
    if (!offer) return [];
    const { displayPrice, priceMicros, currency } = offer;
    return [{ id: planId, displayPrice, priceMicros, currency }];
  });
}
