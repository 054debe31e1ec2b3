// Each function updates one index of the collection, at a cost that follows the changed products.
import { isLive, type Product, type RecordTables } from '../db/records';
import { toGtin14 } from '../lib/gtin';
import { resolveId } from './collectionSelectors';
import type { CollectionState } from './collectionState';

export function applyToBarcodeIndex(
  state: CollectionState,
  changedProducts: RecordTables['product'],
): CollectionState['productIdsByGtin14'] {
  let index: Map<string, readonly string[]> | undefined;
  changedProducts.forEach((product, productId) => {
    const oldBarcode = state.products.get(productId)?.barcode ?? null;
    const newBarcode = isLive(product) ? product.barcode : null;
    if (oldBarcode === newBarcode) return;

    index ??= new Map(state.productIdsByGtin14);
    if (oldBarcode) {
      const gtin14 = toGtin14(oldBarcode);
      index.set(gtin14, index.get(gtin14)?.filter((id) => id !== productId) ?? []);
    }
    if (newBarcode) {
      const gtin14 = toGtin14(newBarcode);
      index.set(gtin14, index.get(gtin14)?.concat(productId) ?? [productId]);
    }
  });
  return index ?? state.productIdsByGtin14;
}

export function applyToPendingLookupIds(
  state: CollectionState,
  changedProducts: RecordTables['product'],
): CollectionState['pendingLookupIds'] {
  let index: Set<string> | undefined;
  changedProducts.forEach((product, productId) => {
    const isPending = isLive(product) && product.lookupStatus === 'pending';
    if (isPending === state.pendingLookupIds.has(productId)) return;

    index ??= new Set(state.pendingLookupIds);
    if (isPending) index.add(productId);
    else index.delete(productId);
  });
  return index ?? state.pendingLookupIds;
}

export function applyToTagCounts(
  state: CollectionState,
  nextState: CollectionState,
  changedProducts: RecordTables['product'],
): CollectionState['productCountsByTagId'] {
  // A merge changes which tags the unchanged products have, so they are all counted again.
  const hasNewMerges = nextState.mergedIntoIds !== state.mergedIntoIds;
  const retaggedIds = [...changedProducts.keys()].filter(
    (id) => state.products.get(id)?.tagIds !== nextState.products.get(id)?.tagIds,
  );
  if (!hasNewMerges && retaggedIds.length === 0) return state.productCountsByTagId;
  const counts = new Map(hasNewMerges ? [] : state.productCountsByTagId);

  function countProduct(product: Product | undefined, increment: number): void {
    const tagIds = new Set(product?.tagIds.map((tagId) => resolveId(nextState, tagId)));
    for (const tagId of tagIds) counts.set(tagId, (counts.get(tagId) ?? 0) + increment);
  }

  if (hasNewMerges) {
    nextState.products.forEach((product) => countProduct(product, 1));
  } else {
    for (const productId of retaggedIds) {
      countProduct(state.products.get(productId), -1);
      countProduct(nextState.products.get(productId), 1);
    }
  }
  return counts;
}
