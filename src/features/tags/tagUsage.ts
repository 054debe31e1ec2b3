import type { Tag } from '../../db/records';
import { sortByName } from '../../lib/nameOrder';
import { resolveId } from '../../store/collectionSelectors';
import type { CollectionState } from '../../store/collectionState';
import { getTagSearchText, splitQuery } from '../products/list/searchText';

export interface TagUsage {
  tag: Tag;
  productCount: number;
}

interface CachedUsages {
  products: CollectionState['products'];
  usages: TagUsage[];
}

// Several mounted screens select the usages, and share one count per edit.
const usageCache = new WeakMap<CollectionState['tags'], CachedUsages>();

/** Every tag with the number of its products, ordered by name. */
export function selectTagUsages(state: CollectionState): TagUsage[] {
  const cached = usageCache.get(state.tags);
  if (cached?.products === state.products) return cached.usages;

  const sortedTags = cached?.usages.map(({ tag }) => tag) ?? sortByName(state.tags.values());
  const usages = countUsages(state, sortedTags);
  usageCache.set(state.tags, { products: state.products, usages });
  return usages;
}

function countUsages(state: CollectionState, tags: Tag[]): TagUsage[] {
  const counters = tags.map((tag) => ({ tag, productCount: 0, lastProductId: '' }));
  const countersByTagId = new Map(counters.map((counter) => [counter.tag.id, counter]));
  for (const mergedId of state.mergedIntoIds.keys()) {
    const counter = countersByTagId.get(resolveId(state, mergedId));
    if (counter) countersByTagId.set(mergedId, counter);
  }

  state.products.forEach(({ tagIds }, productId) => {
    tagIds.forEach((tagId) => {
      const counter = countersByTagId.get(tagId);
      // A product that has both a tag and its merged duplicate counts once.
      if (!counter || counter.lastProductId === productId) return;
      counter.lastProductId = productId;
      counter.productCount++;
    });
  });
  return counters.map(({ tag, productCount }) => ({ tag, productCount }));
}

/** Omits unused tags. Equally used tags keep their order. */
export function listMostUsedTags(usages: readonly TagUsage[], maxCount: number): Tag[] {
  return usages
    .filter((usage) => usage.productCount > 0)
    .sort((first, second) => second.productCount - first.productCount)
    .slice(0, maxCount)
    .map((usage) => usage.tag);
}

export function searchTagUsages(usages: readonly TagUsage[], query: string): readonly TagUsage[] {
  return splitQuery(query).reduce(
    (matches, word) => matches.filter(({ tag }) => getTagSearchText(tag).includes(word)),
    usages,
  );
}
