import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '../api/ApiError';
import { hasFailed } from './attempts';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';
import { createRetryingTask, type TaskOutcome } from './retryingTask';
import { isOnline, type SyncContext } from './syncContext';

export interface SyncActivity {
  phase: 'idle' | 'pushing' | 'pulling';
  /** Whether the latest sync ended before its pull was complete. */
  isInterrupted: boolean;
}

export interface RecordSync {
  activity: StoreApi<SyncActivity>;
  /** Pushes, then pulls. Resolves when the sync has ended, also after a failure. */
  syncRecords(): Promise<void>;
}

export function createRecordSync(context: SyncContext): RecordSync {
  const activity = createStore<SyncActivity>(() => ({ phase: 'idle', isInterrupted: false }));

  async function pushThenPull(): Promise<void> {
    activity.setState({ phase: 'pushing' });
    try {
      await pushOutbox(context);
    } catch (error) {
      // A server that refuses a push can still deliver the other devices' edits.
      const hasServerAnswered = error instanceof ApiError && error.status !== null;
      if (!hasServerAnswered) throw error;
    }
    activity.setState({ phase: 'pulling' });
    await pullChanges(context);
  }

  async function runSync(): Promise<TaskOutcome> {
    let isInterrupted = true;
    try {
      if (!isOnline(context)) return 'idle';
      await pushThenPull();
      isInterrupted = false;
      return context.replica.queues.getState().outbox.every(hasFailed) ? 'idle' : 'retry';
    } catch (error) {
      if (error instanceof ApiError) return 'retry';
      throw error;
    } finally {
      activity.setState({ phase: 'idle', isInterrupted });
    }
  }

  return { activity, syncRecords: createRetryingTask(context, runSync) };
}
