import { uniqBy } from 'es-toolkit';

import type { Purchase } from '../../db/records';
import { toNameKey } from '../../lib/text';
import type { CollectionState } from '../../store/collectionState';
import { compareNewestFirst, sortNewestFirst } from './purchaseHistory';

export interface RecentStore {
  name: string;
  lastPurchaseDate: string;
}

/** Every store once, in its latest spelling, with the most recently visited first. */
export function listRecentStores(
  purchasesByProductId: CollectionState['purchasesByProductId'],
): RecentStore[] {
  // Grouping by exact spelling first keeps toNameKey and the sort off the full list of purchases.
  const latestBySpelling = new Map<string, Purchase>();
  for (const purchases of purchasesByProductId.values()) {
    for (const purchase of purchases) {
      const latest = latestBySpelling.get(purchase.store);
      if (!latest || compareNewestFirst(purchase, latest) < 0) {
        latestBySpelling.set(purchase.store, purchase);
      }
    }
  }

  const latestPurchases = sortNewestFirst([...latestBySpelling.values()]);
  return uniqBy(latestPurchases, (purchase) => toNameKey(purchase.store)).map((purchase) => ({
    name: purchase.store,
    lastPurchaseDate: purchase.date,
  }));
}

/** The store last used `today`, or an empty string. Yesterday's store would often be wrong. */
export function getDefaultStore(stores: RecentStore[], today: string): string {
  return stores.find((store) => store.lastPurchaseDate === today)?.name ?? '';
}

/** Returns the known spelling of `name`, so that "rewe" is saved as "REWE". */
export function getKnownSpelling(stores: RecentStore[], name: string): string {
  return stores.find((store) => toNameKey(store.name) === toNameKey(name))?.name ?? name;
}

/** The stores that contain `text`. A complete name narrows nothing, so the others stay in reach. */
export function suggestStores(stores: RecentStore[], text: string): RecentStore[] {
  const key = toNameKey(text);
  if (stores.some((store) => toNameKey(store.name) === key)) return stores;
  return stores.filter((store) => toNameKey(store.name).includes(key));
}
