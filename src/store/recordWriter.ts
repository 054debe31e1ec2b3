import { omit, uniq } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';

import type { SyncOp } from '../api/wireTypes';
import { getAssignedImageKey, type OutboxEntry, type UploadEntry } from '../db/queueEntries';
import {
  type Entity,
  isLive,
  type LiveRecord,
  type RecordAddress,
  type RecordWrite,
} from '../db/records';
import { isRejected, NO_ATTEMPTS } from '../sync/attempts';
import type { Clock } from './clock';
import type { Replica } from './replica';

/** Stores a local edit together with its op. Call its methods from a task of the write queue. */
export interface RecordWriter {
  /** Resolves to `record` with the edit's `updatedAt`. */
  saveRecord<E extends Entity>(
    entity: E,
    record: LiveRecord<E>,
    changedFields: string[],
  ): Promise<LiveRecord<E>>;
  deleteRecord(address: RecordAddress): Promise<void>;
  /** Replaces the record's rejected ops with one op built from its current value. */
  replaceRejectedOps(address: RecordAddress): Promise<void>;
  subscribeToEdits(listener: () => void): void;
}

export function createRecordWriter(replica: Replica, clock: Clock): RecordWriter {
  const editListeners: (() => void)[] = [];

  /** An edit is newer than the value that it replaces, even when the phone's clock is slow. */
  function getEditTimestamp({ entity, id }: RecordAddress): string {
    const record = replica.getRecord(entity, id);
    const earliestTime = record ? Date.parse(record.updatedAt) + 1 : 0;
    return new Date(Math.max(clock.now(), earliestTime)).toISOString();
  }

  function findRejectedEntries(address: RecordAddress): OutboxEntry[] {
    const { outbox } = replica.queues.getState();
    return outbox.filter((entry) => isOpOfRecord(entry.op, address) && isRejected(entry));
  }

  async function commitEdit(write: RecordWrite, changedFields: string[]): Promise<void> {
    const rejectedEntries = findRejectedEntries(write);
    const rejectedFields = rejectedEntries.flatMap(({ op }) =>
      op.op === 'upsert' ? op.changedFields : [],
    );
    const entry: OutboxEntry = {
      sequence: (replica.queues.getState().outbox.at(-1)?.sequence ?? 0) + 1,
      op: buildOp(write, uniq([...rejectedFields, ...changedFields])),
      ...NO_ATTEMPTS,
    };
    await replica.commit({
      records: [write],
      outboxEntries: [entry],
      removedOutboxEntries: rejectedEntries,
      uploads: buildUploads(entry.op),
    });
    replica.publishRecords();
    editListeners.forEach((listener) => listener());
  }

  return {
    async saveRecord(entity, value, changedFields) {
      const address = { entity, id: value.id };
      const record = { ...value, updatedAt: getEditTimestamp(address) };
      await commitEdit({ ...address, record }, changedFields);
      return record;
    },
    deleteRecord({ entity, id }) {
      const updatedAt = getEditTimestamp({ entity, id });
      return commitEdit({ entity, id, record: { deleted: true, updatedAt } }, []);
    },
    async replaceRejectedOps({ entity, id }) {
      const record = replica.getRecord(entity, id);
      if (record && findRejectedEntries({ entity, id }).length > 0) {
        await commitEdit({ entity, id, record }, []);
      }
    },
    subscribeToEdits: (listener) => void editListeners.push(listener),
  };
}

export function isOpOfRecord(op: SyncOp, address: RecordAddress): boolean {
  return op.entityId === address.id && op.entity === address.entity;
}

/** The fields of `record` that an upsert carries. The server owns the others. */
export function getPayload(record: LiveRecord): Record<string, unknown> {
  const fields: Record<string, unknown> = record;
  const serverFields = 'email' in record ? ['email', 'createdAt'] : ['ownerId'];
  return omit(fields, ['id', 'updatedAt', ...serverFields]);
}

function buildOp({ entity, id, record }: RecordWrite, changedFields: string[]): SyncOp {
  const header = { id: generateUuid(), entity, entityId: id, updatedAt: record.updatedAt };
  const body = isLive<LiveRecord>(record)
    ? { op: 'upsert', changedFields, payload: getPayload(record) }
    : { op: 'delete' };
  // TypeScript cannot correlate `entity` with the type of `payload` across the union.
  return { ...header, ...body } as SyncOp;
}

function buildUploads(op: SyncOp): UploadEntry[] {
  const imageKey = getAssignedImageKey(op);
  return imageKey ? [{ imageKey, productId: op.entityId, ...NO_ATTEMPTS }] : [];
}
