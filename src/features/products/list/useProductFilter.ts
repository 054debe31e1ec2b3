import { xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type Rating, selectTags, type Tag, useCollection } from '../../../runtime';
import type { ProductFilter } from './filterEntries';

export interface FilterControls {
  filter: ProductFilter;
  setQuery(query: string): void;
  toggleRating(rating: Rating): void;
  toggleTag(tag: Tag): void;
  /** Keeps the query. */
  clearChips(): void;
  clearFilter(): void;
}

interface Selection extends Omit<ProductFilter, 'tags'> {
  tagIds: readonly string[];
}

const EMPTY_SELECTION: Selection = { query: '', ratings: [], tagIds: [] };

/** A new `routeTagId` replaces the filter. A selected tag leaves it when that tag is deleted. */
export function useProductFilter(routeTagId: string | undefined): FilterControls {
  const [appliedRouteTagId, setAppliedRouteTagId] = useState<string>();
  const [{ query, ratings, tagIds }, setSelection] = useState(EMPTY_SELECTION);
  const tags = useCollection(useShallow((state) => selectTags(state, tagIds)));
  const filter = useMemo(() => ({ query, ratings, tags }), [query, ratings, tags]);

  if (routeTagId !== appliedRouteTagId) {
    setAppliedRouteTagId(routeTagId);
    if (routeTagId) setSelection({ ...EMPTY_SELECTION, tagIds: [routeTagId] });
  }

  function updateSelection(changes: Partial<Selection>): void {
    setSelection((selection) => ({ ...selection, ...changes }));
  }

  return {
    filter,
    setQuery: (text) => updateSelection({ query: text }),
    toggleRating: (rating) => updateSelection({ ratings: xor(ratings, [rating]) }),
    toggleTag: (tag) => updateSelection({ tagIds: xor(tags, [tag]).map(({ id }) => id) }),
    clearChips: () => updateSelection({ ratings: [], tagIds: [] }),
    clearFilter: () => setSelection(EMPTY_SELECTION),
  };
}
