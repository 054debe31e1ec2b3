import type { SyncStatus } from '../../sync/syncStatus';

export type SyncCondition = 'failed' | 'waiting' | 'neverSynced' | 'synced';

/** The most urgent fact about `status`. */
export function getSyncCondition(status: SyncStatus): SyncCondition {
  if (status.failedItems.length > 0) return 'failed';
  if (status.unsentCount > 0) return 'waiting';
  return status.lastSyncedAt === null ? 'neverSynced' : 'synced';
}
