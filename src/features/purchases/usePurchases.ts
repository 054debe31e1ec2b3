import { useMemo } from 'react';

import { type Purchase, selectPurchases, useCollection } from '../../runtime';
import { sortNewestFirst } from './purchaseHistory';
import { listRecentStores, type RecentStore } from './recentStores';

/** The product's purchases, newest first. */
export function usePurchases(productId: string): Purchase[] {
  const purchases = useCollection((state) => selectPurchases(state, productId));
  return useMemo(() => sortNewestFirst(purchases), [purchases]);
}

export function useRecentStores(): RecentStore[] {
  const purchasesByProductId = useCollection((state) => state.purchasesByProductId);
  return useMemo(() => listRecentStores(purchasesByProductId), [purchasesByProductId]);
}
