import { uniq } from 'es-toolkit';

import type { Product, Purchase, Tag } from '../db/records';
import { toNameKey } from '../lib/text';
import type { CollectionState } from './collectionState';

const NO_PURCHASES: readonly Purchase[] = [];

/** Follows merges from the product or tag `id` to the id that survived. */
export function resolveId(state: CollectionState, id: string): string {
  const mergedIntoId = state.mergedIntoIds.get(id);
  return mergedIntoId === undefined ? id : resolveId(state, mergedIntoId);
}

/** After a merge the result has another id than `productId`. Undefined means deleted. */
export function selectProduct(state: CollectionState, productId: string): Product | undefined {
  return state.products.get(resolveId(state, productId));
}

export function selectTag(state: CollectionState, tagId: string): Tag | undefined {
  return state.tags.get(resolveId(state, tagId));
}

/** The live tags among `tagIds`. Returns a new array, so a hook needs zustand's `useShallow`. */
export function selectTags(state: CollectionState, tagIds: readonly string[]): Tag[] {
  return uniq(tagIds.flatMap((tagId) => selectTag(state, tagId) ?? []));
}

export function selectPurchases(state: CollectionState, productId: string): readonly Purchase[] {
  return state.purchasesByProductId.get(resolveId(state, productId)) ?? NO_PURCHASES;
}

export function selectPurchase(
  state: CollectionState,
  productId: string,
  purchaseId: string,
): Purchase | undefined {
  return selectPurchases(state, productId).find((purchase) => purchase.id === purchaseId);
}

export function findProductByGtin14(state: CollectionState, gtin14: string): Product | undefined {
  const productId = state.productIdsByGtin14.get(gtin14)?.[0];
  return productId === undefined ? undefined : state.products.get(productId);
}

export function findTagByName(state: CollectionState, name: string): Tag | undefined {
  const nameKey = toNameKey(name);
  return [...state.tags.values()].find((tag) => toNameKey(tag.name) === nameKey);
}
