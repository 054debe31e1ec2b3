import { type FailedItem, useSyncStatus } from '../../runtime';
import { useSave } from '../shared/useSave';

/** Returns a function that queues `items` again, and shows a storage failure as a toast. */
export function useRetry(): (items: readonly FailedItem[]) => Promise<boolean> {
  const retry = useSyncStatus((status) => status.retry);
  const save = useSave();
  return (items) => save(Promise.all(items.map(retry)));
}
