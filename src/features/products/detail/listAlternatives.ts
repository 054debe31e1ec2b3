import { orderBy } from 'es-toolkit';

import type { Product } from '../../../db/records';
import { resolveId, selectTags } from '../../../store/collectionSelectors';
import type { CollectionState } from '../../../store/collectionState';

const MAX_ALTERNATIVE_COUNT = 3;

/** For a red or yellow `product`: the green products that share the most tags with it. */
export function listAlternatives(state: CollectionState, product: Product): Product[] {
  const tagIds = new Set(selectTags(state, product.tagIds).map((tag) => tag.id));
  if (product.rating === 'green' || tagIds.size === 0) return [];

  const isSharedTag = (tagId: string): boolean => tagIds.has(resolveId(state, tagId));
  const matches = [...state.products.values()]
    .filter((candidate) => candidate.rating === 'green' && candidate.tagIds.some(isSharedTag))
    .map((candidate) => ({
      candidate,
      sharedTagCount: candidate.tagIds.filter(isSharedTag).length,
      updatedAt: candidate.updatedAt,
    }));

  return orderBy(matches, ['sharedTagCount', 'updatedAt'], ['desc', 'desc'])
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(({ candidate }) => candidate);
}
