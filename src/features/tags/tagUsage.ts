import type { Tag } from '../../db/records';
import { sortByName } from '../../lib/nameOrder';
import type { CollectionState } from '../../store/collectionState';
import { getTagSearchText, splitQuery } from '../products/list/searchText';

export interface TagUsage {
  tag: Tag;
  productCount: number;
}

interface CachedUsages {
  counts: CollectionState['productCountsByTagId'];
  usages: TagUsage[];
}

// Several mounted screens select the usages, and share one list per edit.
const usageCache = new WeakMap<CollectionState['tags'], CachedUsages>();

/** Every tag with the number of its products, ordered by name. */
export function selectTagUsages(state: CollectionState): TagUsage[] {
  const counts = state.productCountsByTagId;
  const cached = usageCache.get(state.tags);
  if (cached?.counts === counts) return cached.usages;

  const sortedTags = cached?.usages.map(({ tag }) => tag) ?? sortByName(state.tags.values());
  const usages = sortedTags.map((tag) => ({ tag, productCount: counts.get(tag.id) ?? 0 }));
  usageCache.set(state.tags, { counts, usages });
  return usages;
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
