import {
  isLive,
  type Product,
  type Purchase,
  type RecordTables,
  type Tag,
  type Tombstone,
} from '../db/records';
import { resolveId, selectProduct } from './collectionSelectors';
import type { CollectionState } from './collectionState';
import { applyToBarcodeIndex, applyToPendingLookupIds, applyToTagCounts } from './productIndexes';

export interface RecordChanges {
  /** The new value of each record that changed. */
  records: RecordTables;
  /** The values that the changed purchases had before. */
  replacedPurchases: Set<Purchase>;
}

/** Returns the snapshot that follows `state`, copying only the maps that `changes` affect. */
export function applyRecordChanges(
  state: CollectionState,
  changes: RecordChanges,
): CollectionState {
  const { records } = changes;
  const [profile] = records.profile.values();
  const nextState: CollectionState = {
    ...state,
    products: applyToLiveRecords(state.products, records.product),
    tags: applyToLiveRecords(state.tags, records.tag),
    profile: isLive(profile) ? profile : state.profile,
    productIdsByGtin14: applyToBarcodeIndex(state, records.product),
    pendingLookupIds: applyToPendingLookupIds(state, records.product),
    mergedIntoIds: applyToMergedIds(state.mergedIntoIds, records),
  };
  return {
    ...nextState,
    ...regroupPurchases(state, nextState, changes),
    productCountsByTagId: applyToTagCounts(state, nextState, records.product),
  };
}

function applyToLiveRecords<T extends Product | Tag>(
  liveRecords: ReadonlyMap<string, T>,
  changedRecords: ReadonlyMap<string, T | Tombstone>,
): ReadonlyMap<string, T> {
  if (changedRecords.size === 0) return liveRecords;
  const result = new Map(liveRecords);
  changedRecords.forEach((record, id) => {
    if (isLive(record)) result.set(id, record);
    else result.delete(id);
  });
  return result;
}

function applyToMergedIds(
  mergedIntoIds: ReadonlyMap<string, string>,
  records: RecordTables,
): ReadonlyMap<string, string> {
  let result: Map<string, string> | undefined;
  for (const entity of ['product', 'tag'] as const) {
    records[entity].forEach((record, id) => {
      if (!('deleted' in record) || record.mergedIntoId === undefined) return;
      result ??= new Map(mergedIntoIds);
      result.set(id, record.mergedIntoId);
    });
  }
  return result ?? mergedIntoIds;
}

/** Dissolves the groups that lost a purchase or their product, and assigns their members anew. */
function regroupPurchases(
  state: CollectionState,
  nextState: CollectionState,
  { records, replacedPurchases }: RecordChanges,
): Partial<CollectionState> {
  const dissolvedIds = new Set([
    ...[...replacedPurchases].map((purchase) => resolveId(state, purchase.productId)),
    ...[...records.product.keys()].filter((productId) => !nextState.products.has(productId)),
  ]);
  const isAffected =
    dissolvedIds.size > 0 ||
    records.purchase.size > 0 ||
    state.orphanedPurchases.some((purchase) => selectProduct(nextState, purchase.productId));
  if (!isAffected) return {};

  const unassignedPurchases = [...dissolvedIds]
    .flatMap((productId) => state.purchasesByProductId.get(productId) ?? [])
    .concat(state.orphanedPurchases)
    .filter((purchase) => !replacedPurchases.has(purchase))
    .concat([...records.purchase.values()].filter(isLive<Purchase>));

  const purchasesByProductId = new Map(state.purchasesByProductId);
  const orphanedPurchases: Purchase[] = [];
  for (const productId of dissolvedIds) purchasesByProductId.delete(productId);
  groupByProductId(unassignedPurchases).forEach((purchases, productId) => {
    const product = selectProduct(nextState, productId);
    if (product) {
      const group = purchasesByProductId.get(product.id);
      purchasesByProductId.set(product.id, group?.concat(purchases) ?? purchases);
    } else {
      orphanedPurchases.push(...purchases);
    }
  });
  return { purchasesByProductId, orphanedPurchases };
}

function groupByProductId(purchases: Purchase[]): Map<string, Purchase[]> {
  const groups = new Map<string, Purchase[]>();
  for (const purchase of purchases) {
    const group = groups.get(purchase.productId);
    if (group) group.push(purchase);
    else groups.set(purchase.productId, [purchase]);
  }
  return groups;
}
