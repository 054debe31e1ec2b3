import type { Product, Profile, Purchase, Tag } from '../db/records';

/** An immutable snapshot of the account. A part that an edit leaves alone keeps its identity. */
export interface CollectionState {
  products: ReadonlyMap<string, Product>;
  tags: ReadonlyMap<string, Tag>;
  /** The purchases of live products, unordered. A product without purchases has no entry. */
  purchasesByProductId: ReadonlyMap<string, readonly Purchase[]>;
  profile: Profile;
  /** Two products share a barcode only until the server has merged them. */
  productIdsByGtin14: ReadonlyMap<string, readonly string[]>;
  /** A product that has both a tag and its merged duplicate counts once. */
  productCountsByTagId: ReadonlyMap<string, number>;
  /** The products that were saved before their lookup had an answer. */
  pendingLookupIds: ReadonlySet<string>;
  /** The replacement of each product and tag that the server merged into a duplicate. */
  mergedIntoIds: ReadonlyMap<string, string>;
  /** Purchases whose product is deleted or has not arrived yet. No screen shows them. */
  orphanedPurchases: readonly Purchase[];
}

export function createEmptyCollection(userId: string, currency: string): CollectionState {
  const epoch = new Date(0).toISOString();
  return {
    products: new Map(),
    tags: new Map(),
    purchasesByProductId: new Map(),
    profile: {
      id: userId,
      email: null,
      language: 'system',
      currency,
      contributeOptIn: false,
      createdAt: epoch,
      updatedAt: epoch,
    },
    productIdsByGtin14: new Map(),
    productCountsByTagId: new Map(),
    pendingLookupIds: new Set(),
    mergedIntoIds: new Map(),
    orphanedPurchases: [],
  };
}
