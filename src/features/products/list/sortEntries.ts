import type { Preferences } from '../../../db/deviceDatabase';
import type { Rating } from '../../../db/records';
import { compareKeys, toSortKey } from '../../../lib/nameOrder';
import type { ListEntry } from './listEntry';

export type SortOrder = Preferences['sortOrder'];

const RATING_RANKS: Record<Rating, number> = { green: 0, yellow: 1, red: 2 };

// The id breaks ties, so that the order is the same on every device and after every edit.
const COMPARATORS: Record<SortOrder, (first: ListEntry, second: ListEntry) => number> = {
  updated: (first, second) =>
    compareKeys(second.product.updatedAt, first.product.updatedAt) ||
    compareKeys(first.product.id, second.product.id),
  name: compareNames,
  rating: (first, second) =>
    RATING_RANKS[first.product.rating] - RATING_RANKS[second.product.rating] ||
    compareNames(first, second),
};

function compareNames(first: ListEntry, second: ListEntry): number {
  first.nameKey ??= toSortKey(first.product.name);
  second.nameKey ??= toSortKey(second.product.name);
  return (
    compareKeys(first.nameKey, second.nameKey) || compareKeys(first.product.id, second.product.id)
  );
}

/** Merges `newEntries` into `sortedEntries`, which are in `sortOrder` already. */
export function mergeEntries(
  sortedEntries: readonly ListEntry[],
  newEntries: readonly ListEntry[],
  sortOrder: SortOrder,
): ListEntry[] {
  const compareEntries = COMPARATORS[sortOrder];
  const segments: ListEntry[][] = [];
  let copiedCount = 0;
  for (const newEntry of sortEntries(newEntries, sortOrder)) {
    const index = findPartitionIndex(sortedEntries, (entry) => compareEntries(entry, newEntry) < 0);
    segments.push(sortedEntries.slice(copiedCount, index), [newEntry]);
    copiedCount = index;
  }
  return segments.flat().concat(sortedEntries.slice(copiedCount));
}

/** Binary search for the first index at which `isBefore` is false. */
function findPartitionIndex<T>(items: readonly T[], isBefore: (item: T) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(items[middle] as T)) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function sortEntries(entries: readonly ListEntry[], sortOrder: SortOrder): ListEntry[] {
  return [...entries].sort(COMPARATORS[sortOrder]);
}
