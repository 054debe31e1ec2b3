import type { Product } from '../../../db/records';
import { selectTag, selectTags } from '../../../store/collectionSelectors';
import type { CollectionState } from '../../../store/collectionState';
import type { ListEntry } from './listEntry';
import { mergeEntries, sortEntries, type SortOrder } from './sortEntries';

type EntriesSelector = (state: CollectionState, sortOrder: SortOrder) => readonly ListEntry[];

interface Snapshot {
  state: CollectionState;
  sortOrder: SortOrder;
  entries: readonly ListEntry[];
}

/**
 * Returns a selector of the sorted list that updates its previous result. An unchanged entry keeps
 * its identity, and with it its search text and its rendered row.
 */
export function createEntriesSelector(): EntriesSelector {
  let previous: Snapshot | undefined;

  return (state, sortOrder) => {
    let entries = previous
      ? updateEntries(previous, state)
      : Array.from(state.products.values(), (product) => createEntry(state, product));
    if (sortOrder !== previous?.sortOrder) entries = sortEntries(entries, sortOrder);
    previous = { state, sortOrder, entries };
    return entries;
  };
}

function createEntry(state: CollectionState, product: Product): ListEntry {
  return { product, tags: selectTags(state, product.tagIds), searchText: null, nameKey: null };
}

function updateEntries(previous: Snapshot, state: CollectionState): readonly ListEntry[] {
  const { products: previousProducts, tags: previousTags } = previous.state;
  if (state.products === previousProducts && state.tags === previousTags) return previous.entries;

  const changedTagIds = findChangedTagIds(previous.state, state);
  const isChangedTag = (tagId: string): boolean => changedTagIds.has(tagId);
  const newEntries: ListEntry[] = [];
  const outdatedProducts = new Set<Product>();
  let retainedIdCount = 0;

  state.products.forEach((product, id) => {
    const previousProduct = previousProducts.get(id);
    if (previousProduct) retainedIdCount++;
    const hasChangedTag = changedTagIds.size > 0 && product.tagIds.some(isChangedTag);
    if (product === previousProduct && !hasChangedTag) return;
    if (previousProduct) outdatedProducts.add(previousProduct);
    newEntries.push(createEntry(state, product));
  });
  if (retainedIdCount < previousProducts.size) {
    previousProducts.forEach((product, id) => {
      if (!state.products.has(id)) outdatedProducts.add(product);
    });
  }

  const keptEntries = previous.entries.filter((entry) => !outdatedProducts.has(entry.product));
  return mergeEntries(keptEntries, newEntries, previous.sortOrder);
}

/** The ids that resolve to another tag than before: created, renamed, deleted or merged. */
function findChangedTagIds(previousState: CollectionState, state: CollectionState): Set<string> {
  if (state.tags === previousState.tags) return new Set();
  const ids = [...previousState.tags.keys(), ...state.tags.keys(), ...state.mergedIntoIds.keys()];
  return new Set(ids.filter((id) => selectTag(state, id) !== selectTag(previousState, id)));
}
