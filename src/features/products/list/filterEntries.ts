import type { Rating, Tag } from '../../../db/records';
import type { ListEntry } from './listEntry';
import { searchEntries } from './searchEntries';

export interface ProductFilter {
  query: string;
  /** A product has any of these. Empty allows every rating. */
  ratings: readonly Rating[];
  /** A product has all of these. */
  tags: readonly Tag[];
}

export interface FilterResult {
  entries: readonly ListEntry[];
  /** The matches of the query and the tags, whichever ratings are selected. */
  ratingCounts: Record<Rating, number>;
}

export function filterEntries(
  entries: readonly ListEntry[],
  { query, ratings, tags }: ProductFilter,
): FilterResult {
  const taggedEntries = tags.reduce(
    (candidates, tag) => candidates.filter((entry) => entry.tags.includes(tag)),
    entries,
  );
  const matches = searchEntries(taggedEntries, query);
  const ratingCounts = { green: 0, yellow: 0, red: 0 };
  matches.forEach((entry) => ratingCounts[entry.product.rating]++);

  if (ratings.length === 0) return { entries: matches, ratingCounts };
  return {
    entries: matches.filter((entry) => ratings.includes(entry.product.rating)),
    ratingCounts,
  };
}
