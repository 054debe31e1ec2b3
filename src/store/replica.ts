import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountData, Checkpoint, Transaction } from '../db/accountDatabase';
import type { OutboxEntry, UploadEntry } from '../db/queueEntries';
import {
  createRecordTables,
  type Entity,
  isLive,
  type RecordTables,
  type StoredRecord,
} from '../db/records';
import type { AccountScope } from './accountScope';
import { applyRecordChanges, type RecordChanges } from './applyRecordChanges';
import { type CollectionState, createEmptyCollection } from './collectionState';

export interface QueueState {
  /** In sequence order. */
  outbox: readonly OutboxEntry[];
  uploads: readonly UploadEntry[];
  checkpoint: Checkpoint;
}

/** The account database in memory. It changes only after the storage write has succeeded. */
export interface Replica {
  collection: StoreApi<CollectionState>;
  queues: StoreApi<QueueState>;
  /** Unlike `collection`, includes tombstones and commits that are not published yet. */
  getRecord<E extends Entity>(entity: E, id: string): StoredRecord<E> | undefined;
  /** Call it from a task of the write queue, after the reads that `transaction` depends on. */
  commit(transaction: Transaction): Promise<void>;
  /**
   * Makes the committed records visible in `collection`. It is separate from `commit` so that a
   * pull of many pages copies the collection's maps once.
   */
  publishRecords(): void;
  /** Calls `listener` with the image keys that published products have stopped referring to. */
  subscribeToReleasedImages(listener: (imageKeys: string[]) => void): void;
}

export function createReplica(
  scope: AccountScope,
  data: AccountData,
  defaultCurrency: string,
): Replica {
  const { records, outbox, uploads, checkpoint } = data;
  const emptyCollection = createEmptyCollection(scope.userId, defaultCurrency);
  const collection = createStore(() =>
    applyRecordChanges(emptyCollection, { records, replacedPurchases: new Set() }),
  );
  const queues = createStore<QueueState>(() => ({ outbox, uploads, checkpoint }));
  const releaseListeners: ((imageKeys: string[]) => void)[] = [];
  let unpublishedChanges: RecordChanges | null = null;

  async function commit(transaction: Transaction): Promise<void> {
    await scope.database.commit(transaction);

    for (const { entity, id, record } of transaction.records ?? []) {
      unpublishedChanges ??= { records: createRecordTables(), replacedPurchases: new Set() };
      const oldPurchase = entity === 'purchase' ? records.purchase.get(id) : undefined;
      if (isLive(oldPurchase)) unpublishedChanges.replacedPurchases.add(oldPurchase);
      setRecord(unpublishedChanges.records, entity, id, record);
      setRecord(records, entity, id, record);
    }
    queues.setState((state) => applyToQueues(state, transaction));
  }

  function publishRecords(): void {
    if (!unpublishedChanges) return;
    const state = collection.getState();
    const nextState = applyRecordChanges(state, unpublishedChanges);
    const releasedKeys = [...unpublishedChanges.records.product.keys()].flatMap((productId) => {
      const imageKey = state.products.get(productId)?.imageKey;
      return imageKey && imageKey !== nextState.products.get(productId)?.imageKey ? imageKey : [];
    });
    unpublishedChanges = null;
    collection.setState(nextState, true);
    if (releasedKeys.length > 0) releaseListeners.forEach((listener) => listener(releasedKeys));
  }

  return {
    collection,
    queues,
    getRecord: (entity, id) => records[entity].get(id),
    commit,
    publishRecords,
    subscribeToReleasedImages: (listener) => void releaseListeners.push(listener),
  };
}

function setRecord<E extends Entity>(
  tables: RecordTables,
  entity: E,
  id: string,
  record: StoredRecord<E>,
): void {
  tables[entity].set(id, record);
}

function applyToQueues(state: QueueState, transaction: Transaction): QueueState {
  const { outboxEntries, removedOutboxEntries, uploads, removedUploads } = transaction;
  return {
    outbox: applyToQueue(state.outbox, ({ op }) => op.id, outboxEntries, removedOutboxEntries),
    uploads: applyToQueue(state.uploads, ({ imageKey }) => imageKey, uploads, removedUploads),
    checkpoint: transaction.checkpoint ?? state.checkpoint,
  };
}

/** A stored entry keeps the position of the entry with its key, or else joins the end. */
function applyToQueue<T>(
  queue: readonly T[],
  getKey: (entry: T) => string,
  storedEntries: readonly T[] = [],
  removedEntries: readonly T[] = [],
): readonly T[] {
  if (storedEntries.length === 0 && removedEntries.length === 0) return queue;
  const entriesByKey = new Map<string, T>();
  for (const entry of queue.concat(storedEntries)) entriesByKey.set(getKey(entry), entry);
  for (const entry of removedEntries) entriesByKey.delete(getKey(entry));
  return [...entriesByKey.values()];
}
