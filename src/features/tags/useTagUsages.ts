import { useMemo } from 'react';

import { useCollection } from '../../runtime';
import { sortByName } from '../products/list/nameOrder';
import { countTagUsages, type TagUsage } from './tagUsage';

/** Every tag with the number of its products, ordered by name. */
export function useTagUsages(): TagUsage[] {
  const collection = useCollection((state) => state);
  const sortedTags = useMemo(() => sortByName(collection.tags.values()), [collection.tags]);
  return useMemo(() => countTagUsages(collection, sortedTags), [collection, sortedTags]);
}
