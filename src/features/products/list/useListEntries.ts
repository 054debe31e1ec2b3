import { useEffect, useState } from 'react';

import { useCollection, usePreferences } from '../../../runtime';
import { createEntriesSelector } from './entriesSelector';
import type { ListEntry } from './listEntry';
import { indexEntries } from './searchText';

/** Every product, in the remembered sort order. */
export function useListEntries(): readonly ListEntry[] {
  const sortOrder = usePreferences((preferences) => preferences.sortOrder);
  const [selectEntries] = useState(createEntriesSelector);
  const entries = useCollection((state) => selectEntries(state, sortOrder));

  useEffect(() => {
    const abortController = new AbortController();
    void indexEntries(entries, abortController.signal);
    return () => abortController.abort();
  }, [entries]);

  return entries;
}
