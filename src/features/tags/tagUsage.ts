import type { Tag } from '../../db/records';
import { selectTags } from '../../store/collectionSelectors';
import type { CollectionState } from '../../store/collectionState';
import { getTagSearchText, splitQuery } from '../products/list/searchText';

export interface TagUsage {
  tag: Tag;
  productCount: number;
}

/** The usage of each of `tags`, in their order. */
export function countTagUsages(state: CollectionState, tags: readonly Tag[]): TagUsage[] {
  const usages = new Map(tags.map((tag) => [tag.id, { tag, productCount: 0 }]));
  const isMerged = (tagId: string): boolean => state.mergedIntoIds.has(tagId);
  function countUse(tagId: string): void {
    const usage = usages.get(tagId);
    if (usage) usage.productCount++;
  }

  state.products.forEach(({ tagIds }) => {
    if (tagIds.some(isMerged)) selectTags(state, tagIds).forEach((tag) => countUse(tag.id));
    else tagIds.forEach(countUse);
  });
  return [...usages.values()];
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
