import { randomUUID } from 'node:crypto';

import type { Entity, LiveRecord } from '../../src/db/records';
import { getPayload } from '../../src/store/recordWriter';

/** Without `changes`, the op creates `record`. */
export function buildUpsert(
  entity: Entity,
  record: LiveRecord,
  changes: object = getPayload(record),
  updatedAt: string = record.updatedAt,
): object {
  return {
    id: randomUUID(),
    op: 'upsert',
    entity,
    entityId: record.id,
    updatedAt,
    changedFields: Object.keys(changes),
    payload: { ...getPayload(record), ...changes },
  };
}

export function buildDelete(entity: Entity, record: { id: string }, updatedAt: string): object {
  return { id: randomUUID(), op: 'delete', entity, entityId: record.id, updatedAt };
}
