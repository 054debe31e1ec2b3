import { pick } from 'es-toolkit';

import type { PullPage, Schemas, SyncOp } from '../../src/api/wireTypes';
import type { Entity, LiveRecord } from '../../src/db/records';
import { countCharacters } from '../../src/lib/text';

const PAGE_SIZE = 500;
const MAX_NAME_LENGTHS: Partial<Record<Entity, number>> = { product: 120, tag: 30 };

type Upsert = Extract<SyncOp, { op: 'upsert' }>;

interface Row {
  entity: Entity;
  id: string;
  /** Null for a tombstone. */
  fields: Record<string, unknown> | null;
  fieldTimestamps: Record<string, string>;
  updatedAt: string;
  revision: number;
}

/** One account's records. It merges no duplicates, and validates only names. */
export interface RecordStore {
  applyOp(op: SyncOp): Schemas['OpResult'];
  readPage(cursor: number): PullPage;
  /** Stores `record` as it is, without conflict resolution. */
  putRecord<E extends Entity>(entity: E, record: LiveRecord<E>): void;
  deleteRecord(entity: Entity, id: string): void;
  listRecords<E extends Entity>(entity: E): LiveRecord<E>[];
}

export function createRecordStore(ownerId: string): RecordStore {
  // In revision order.
  const rows = new Map<string, Row>();
  const appliedOpIds = new Set<string>();
  let revision = 0;

  /** Returns the row of `id`, creating it if needed, and gives it the next revision. */
  function touchRow(entity: Entity, id: string): Row {
    const row = rows.get(id) ?? { entity, id, fields: null, fieldTimestamps: {}, updatedAt: '' };
    const touchedRow = { ...row, revision: ++revision };
    rows.delete(id);
    rows.set(id, touchedRow);
    return touchedRow;
  }

  function applyDelete(entity: Entity, id: string, timestamp: string): void {
    const row = touchRow(entity, id);
    if (timestamp < row.updatedAt) return;
    Object.assign(row, { fields: null, fieldTimestamps: {}, updatedAt: timestamp });

    for (const { fields, ...other } of [...rows.values()]) {
      if (fields?.productId === id) applyDelete(other.entity, other.id, other.updatedAt);
      if (Array.isArray(fields?.tagIds) && fields.tagIds.includes(id)) {
        fields.tagIds = fields.tagIds.filter((tagId) => tagId !== id);
        touchRow(other.entity, other.id);
      }
    }
  }

  function applyUpsert(op: Upsert, timestamp: string): void {
    const row = touchRow(op.entity, op.entityId);
    if (!row.fields && timestamp < row.updatedAt) return;

    const payload: Record<string, unknown> = op.payload;
    const winningFields = op.changedFields.filter(
      (field) => timestamp >= (row.fieldTimestamps[field] ?? ''),
    );
    row.fields = { ...(row.fields ?? { ownerId, ...payload }), ...pick(payload, winningFields) };
    for (const field of winningFields) row.fieldTimestamps[field] = timestamp;
    if (timestamp > row.updatedAt) row.updatedAt = timestamp;
    if (op.entity === 'purchase' && !rows.get(op.payload.productId)?.fields) row.fields = null;
  }

  function findRejection(op: Upsert): Schemas['OpError'] | undefined {
    if (op.entity === 'purchase' && !rows.has(op.payload.productId)) {
      return { code: 'unknown_product', detail: 'payload.productId is unknown' };
    }
    const nameLength = 'name' in op.payload ? countCharacters(op.payload.name) : 1;
    if (nameLength < 1 || nameLength > (MAX_NAME_LENGTHS[op.entity] ?? 1)) {
      return { code: 'validation_failed', detail: `payload.name has length ${nameLength}` };
    }
    return undefined;
  }

  function toRecords<E extends Entity>(entity: E, candidates: Row[]): LiveRecord<E>[] {
    return candidates
      .filter((row) => row.entity === entity && row.fields)
      .map(({ id, fields, updatedAt }) => ({ ...fields, id, updatedAt }) as LiveRecord<E>);
  }

  return {
    applyOp(op) {
      const error = op.op === 'upsert' ? findRejection(op) : undefined;
      if (error) return { id: op.id, status: 'rejected', error };

      const timestamp = new Date(Math.min(Date.parse(op.updatedAt), Date.now())).toISOString();
      if (appliedOpIds.has(op.id)) touchRow(op.entity, op.entityId);
      else if (op.op === 'upsert') applyUpsert(op, timestamp);
      else applyDelete(op.entity, op.entityId, timestamp);
      appliedOpIds.add(op.id);
      return { id: op.id, status: 'applied' };
    },
    readPage(cursor) {
      const changedRows = [...rows.values()].filter((row) => row.revision > cursor);
      const page = changedRows.slice(0, PAGE_SIZE);
      return {
        products: toRecords('product', page),
        tags: toRecords('tag', page),
        purchases: toRecords('purchase', page),
        profile: toRecords('profile', page)[0] ?? null,
        tombstones: page.flatMap(({ entity, id, fields, updatedAt }) =>
          fields || entity === 'profile' ? [] : { entity, id, updatedAt, mergedIntoId: null },
        ),
        cursor: page.at(-1)?.revision ?? cursor,
        hasMore: changedRows.length > PAGE_SIZE,
      };
    },
    putRecord(entity, { id, updatedAt, ...fields }) {
      Object.assign(touchRow(entity, id), { fields, updatedAt });
    },
    deleteRecord: (entity, id) => applyDelete(entity, id, new Date().toISOString()),
    listRecords: (entity) => toRecords(entity, [...rows.values()]),
  };
}
