import { isEqual, uniqBy } from 'es-toolkit';

import { getProductId, type SyncErrorReason } from '../db/queueEntries';
import type { Entity } from '../db/records';
import { resolveId } from '../store/collectionSelectors';
import type { Replica } from '../store/replica';
import { hasFailed } from './attempts';
import { listReferencedUploads } from './imageUploads';
import type { SyncActivity } from './recordSync';

/** A record or an image that has not reached the server after ten attempts. */
export interface FailedItem {
  entity: Entity | 'image';
  /** The record's id, or the image key. */
  id: string;
  /** Null for a tag, the profile and the deletion of a purchase. */
  productId: string | null;
  reason: SyncErrorReason;
}

export interface SyncStatus {
  /** Stays "failed" during automatic retries, until a pull completes. */
  firstSync: 'pending' | 'failed' | 'done';
  isSyncing: boolean;
  lastSyncedAt: string | null;
  /** Ops and images, failed ones included. */
  unsentCount: number;
  failedItems: readonly FailedItem[];
  /** The `productId` of every failed item. */
  failedProductIds: ReadonlySet<string>;
}

/** The failed items keep the identity that they have in `previous` while they are equal. */
export function computeSyncStatus(
  replica: Replica,
  activity: SyncActivity,
  previous?: SyncStatus,
): SyncStatus {
  const { outbox, checkpoint } = replica.queues.getState();
  const unfinishedFirstSync = activity.isInterrupted ? 'failed' : 'pending';
  const failedItems = listFailedItems(replica);
  const isUnchanged = previous !== undefined && isEqual(failedItems, previous.failedItems);
  return {
    firstSync: checkpoint.lastSyncedAt === null ? unfinishedFirstSync : 'done',
    isSyncing: activity.phase !== 'idle',
    lastSyncedAt: checkpoint.lastSyncedAt,
    unsentCount: outbox.length + listReferencedUploads(replica).length,
    failedItems: isUnchanged ? previous.failedItems : failedItems,
    failedProductIds: isUnchanged
      ? previous.failedProductIds
      : new Set(failedItems.flatMap((item) => item.productId ?? [])),
  };
}

function listFailedItems(replica: Replica): FailedItem[] {
  const collection = replica.collection.getState();
  const failedRecords = replica.queues
    .getState()
    .outbox.filter(hasFailed)
    .map((entry) => ({
      entity: entry.op.entity,
      id: entry.op.entityId,
      productId: getProductId(entry),
      reason: entry.lastError,
    }));
  const failedImages = listReferencedUploads(replica)
    .filter(hasFailed)
    .map((upload) => ({
      entity: 'image' as const,
      id: upload.imageKey,
      productId: upload.productId,
      reason: upload.lastError,
    }));
  return uniqBy([...failedRecords, ...failedImages], (item) => item.id).map((item) => ({
    ...item,
    productId: item.productId && resolveId(collection, item.productId),
    reason: item.reason ?? 'refused',
  }));
}
