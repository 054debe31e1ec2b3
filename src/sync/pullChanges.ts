import { isEqual } from 'es-toolkit';

import type { PullPage } from '../api/wireTypes';
import { EMPTY_PRODUCT_FIELDS, type RecordWrite } from '../db/records';
import { getTimestamp } from '../store/clock';
import type { SyncContext } from './syncContext';

/** Stores every page after the cursor. The pages stored before a failure stay. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { api, replica, writeQueue } = context;
  try {
    for (;;) {
      const page = await api.pullPage(replica.queues.getState().checkpoint.cursor);
      await writeQueue.enqueue(() => storePage(context, page));
      if (!page.hasMore) return;
    }
  } finally {
    replica.publishRecords();
  }
}

function storePage({ replica, clock }: SyncContext, page: PullPage): Promise<void> {
  const { outbox, checkpoint } = replica.queues.getState();
  // The server sends a skipped record again once it has received that record's op.
  const unsentKeys = new Set(outbox.map(({ op }) => `${op.entity}/${op.entityId}`));
  const records = listRecordWrites(page).filter(
    ({ entity, id, record }) =>
      !unsentKeys.has(`${entity}/${id}`) && !isEqual(record, replica.getRecord(entity, id)),
  );
  const lastSyncedAt = page.hasMore ? checkpoint.lastSyncedAt : getTimestamp(clock);
  return replica.commit({ records, checkpoint: { cursor: page.cursor, lastSyncedAt } });
}

function listRecordWrites(page: PullPage): RecordWrite[] {
  const writes: RecordWrite[] = [];
  for (const product of page.products) {
    const record = { ...EMPTY_PRODUCT_FIELDS, ...product };
    writes.push({ entity: 'product', id: record.id, record });
  }
  for (const record of page.tags) writes.push({ entity: 'tag', id: record.id, record });
  for (const purchase of page.purchases) {
    const record = { ...purchase, quantityLabel: purchase.quantityLabel ?? null };
    writes.push({ entity: 'purchase', id: record.id, record });
  }
  if (page.profile) writes.push({ entity: 'profile', id: page.profile.id, record: page.profile });
  for (const { entity, id, updatedAt, mergedIntoId } of page.tombstones) {
    const redirect = mergedIntoId === null ? {} : { mergedIntoId };
    writes.push({ entity, id, record: { deleted: true, updatedAt, ...redirect } });
  }
  return writes;
}
