import { ApiError } from '../api/ApiError';
import type { Schemas } from '../api/wireTypes';
import { getProductId, type OutboxEntry } from '../db/queueEntries';
import {
  getFailureReason,
  getRefusalReason,
  isSendable,
  recordAttempt,
  resetAttempts,
} from './attempts';
import { isOnline, type SyncContext } from './syncContext';

export const MAX_BATCH_OPS = 500;
// At most 3 MB in UTF-8: below the server's 8 MB, and small enough for a weak connection.
const MAX_BATCH_CHARACTERS = 1_000_000;

/** Sends each op of the outbox once, in order. Rejects with the first request that fails. */
export async function pushOutbox(context: SyncContext): Promise<void> {
  const sentOpIds = new Set<string>();
  for (;;) {
    const { outbox } = context.replica.queues.getState();
    const batch = takeBatch(
      outbox.filter((entry) => isSendable(entry) && !sentOpIds.has(entry.op.id)),
    );
    if (batch.length === 0) return;
    for (const { op } of batch) sentOpIds.add(op.id);
    await pushBatch(context, batch);
  }
}

function takeBatch(entries: OutboxEntry[]): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let characterCount = 0;
  for (const entry of entries.slice(0, MAX_BATCH_OPS)) {
    characterCount += JSON.stringify(entry.op).length;
    if (batch.length > 0 && characterCount > MAX_BATCH_CHARACTERS) break;
    batch.push(entry);
  }
  return batch;
}

async function pushBatch(context: SyncContext, batch: OutboxEntry[]): Promise<void> {
  try {
    const { results } = await context.api.pushOps(batch.map(({ op }) => op));
    await context.writeQueue.enqueue(() => storeResults(context, results));
  } catch (error) {
    if (error instanceof ApiError && isOnline(context)) {
      await context.writeQueue.enqueue(() => storeFailure(context, batch, error));
    }
    throw error;
  }
}

// Both functions below read the outbox anew, since an edit may have replaced an op in flight.

function storeResults({ replica }: SyncContext, results: Schemas['OpResult'][]): Promise<void> {
  const { outbox } = replica.queues.getState();
  const resultsByOpId = new Map(results.map((result) => [result.id, result]));
  const appliedEntries = outbox.filter(({ op }) => resultsByOpId.get(op.id)?.status === 'applied');
  const appliedRecordIds = new Set<string | null>(appliedEntries.map(({ op }) => op.entityId));

  const updatedEntries = outbox.flatMap((entry) => {
    const result = resultsByOpId.get(entry.op.id);
    if (result?.status === 'applied') return [];
    const reason = result?.error ? getRefusalReason(result.error.code) : entry.lastError;
    if (reason === 'unknownProduct' && appliedRecordIds.has(getProductId(entry))) {
      return resetAttempts(entry);
    }
    return result ? recordAttempt(entry, reason ?? 'refused') : [];
  });
  return replica.commit({ outboxEntries: updatedEntries, removedOutboxEntries: appliedEntries });
}

function storeFailure(
  { replica }: SyncContext,
  batch: OutboxEntry[],
  error: ApiError,
): Promise<void> {
  const opIds = new Set(batch.map(({ op }) => op.id));
  const outboxEntries = replica.queues
    .getState()
    .outbox.filter(({ op }) => opIds.has(op.id))
    .map((entry) => recordAttempt(entry, getFailureReason(error)));
  return replica.commit({ outboxEntries });
}
