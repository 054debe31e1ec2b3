import type { StorePurchase } from '../../../../modules/store-billing';
import type { StoreEntitlement } from '../../billing';
import { PRODUCT_IDS } from './plans';

/** Access continues through the grace period in which the App Store retries a failed renewal. */
function getEndTime({ expirationTime, gracePeriodExpirationTime }: StorePurchase): number {
  return Math.max(expirationTime ?? Infinity, gracePeriodExpirationTime ?? 0);
}

function isActive(purchase: StorePurchase, now: number): boolean {
  return (
    PRODUCT_IDS.includes(purchase.productId) &&
    purchase.state === 'purchased' &&
    purchase.revocationTime === undefined &&
    !purchase.isUpgraded &&
    getEndTime(purchase) > now
  );
}

/** Finds the Premium subscription that is active at `now` and ends last. */
export function findEntitlement(purchases: StorePurchase[], now: number): StoreEntitlement | null {
  const activePurchases = purchases.filter((purchase) => isActive(purchase, now));
  const endTime = Math.max(...activePurchases.map(getEndTime));
  const purchase = activePurchases.find((candidate) => getEndTime(candidate) === endTime);
  if (!purchase) return null;

  return {
    productId: purchase.productId,
    expiresAt: endTime === Infinity ? null : new Date(endTime).toISOString(),
  };
}
