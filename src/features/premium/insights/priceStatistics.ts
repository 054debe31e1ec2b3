import { minBy, uniqBy } from 'es-toolkit';

import type { Purchase } from '../../../db/records';
import { toNameKey } from '../../../lib/text';
import { toCents } from '../../purchases/money';
import { sortNewestFirst } from '../../purchases/purchaseHistory';
import { computeUnitPrice } from '../../purchases/unitPrice';

export interface StoreHistory {
  storeKey: string;
  /** Its `store` is the spelling to show. */
  latestPurchase: Purchase;
  /** Newest first. */
  purchases: Purchase[];
}

/** Newest first. `minBy` returns the first of equal values, so the most recent wins a tie. */
function listComparablePurchases(purchases: readonly Purchase[], currency: string): Purchase[] {
  return sortNewestFirst(purchases.filter((purchase) => purchase.currency === currency));
}

export function findBestPrice(
  purchases: readonly Purchase[],
  currency: string,
): Purchase | undefined {
  return minBy(listComparablePurchases(purchases, currency), ({ price }) => toCents(price));
}

/**
 * The purchase with the lowest unit price, among those measured like the latest one. Undefined
 * unless their pack sizes differ, since it would then only repeat the best price.
 */
export function findBestUnitPrice(
  purchases: readonly Purchase[],
  currency: string,
): Purchase | undefined {
  const offers = listComparablePurchases(purchases, currency).flatMap((purchase) => {
    const unitPrice = computeUnitPrice(purchase.price, purchase.quantityLabel);
    return unitPrice ? [{ purchase, ...unitPrice }] : [];
  });
  const sameUnitOffers = offers.filter(
    ({ quantity }) => quantity.unit === offers[0]?.quantity.unit,
  );
  if (uniqBy(sameUnitOffers, ({ quantity }) => quantity.amount).length < 2) return undefined;
  return minBy(sameUnitOffers, ({ cents }) => cents)?.purchase;
}

/** One history for each store, with the most recently visited store first. */
export function groupByStore(purchases: readonly Purchase[], currency: string): StoreHistory[] {
  const histories = new Map<string, StoreHistory>();
  for (const purchase of listComparablePurchases(purchases, currency)) {
    const storeKey = toNameKey(purchase.store);
    const history = histories.get(storeKey) ?? {
      storeKey,
      latestPurchase: purchase,
      purchases: [],
    };
    history.purchases.push(purchase);
    histories.set(storeKey, history);
  }
  return [...histories.values()];
}
