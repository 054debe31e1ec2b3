import { type AccountScope, addCleanup } from '../store/accountScope';

const FIRST_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 5 * 60_000;

/** Doubles with each failure. `jitter`, from 0 to 1, selects a delay in the upper half. */
export function getBackoffMs(failureCount: number, jitter: number): number {
  const ceilingMs = Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return (ceilingMs * (1 + jitter)) / 2;
}

export type TaskOutcome = 'idle' | 'retry';

/**
 * Returns the function that triggers `runTask`. Runs never overlap: a trigger during a run starts
 * another afterwards. A run that throws or resolves to "retry" is repeated after a backoff. The
 * trigger's promise resolves when no run is left, and never rejects.
 */
export function createRetryingTask(
  scope: AccountScope,
  runTask: () => Promise<TaskOutcome>,
): () => Promise<void> {
  let activeRuns: Promise<void> | null = null;
  let isTriggered = false;
  let failureCount = 0;
  let cancelRetryTimer: (() => void) | undefined;

  async function runWhileTriggered(): Promise<void> {
    while (isTriggered && !scope.signal.aborted) {
      isTriggered = false;
      const outcome = await runTask().catch((error: unknown) => {
        scope.reportError(error);
        return 'retry';
      });
      failureCount = outcome === 'retry' ? failureCount + 1 : 0;
    }
    activeRuns = null;
    if (failureCount > 0 && !scope.signal.aborted) {
      const delayMs = getBackoffMs(failureCount, Math.random());
      cancelRetryTimer = scope.clock.startTimer(triggerTask, delayMs);
    }
  }

  function triggerTask(): Promise<void> {
    cancelRetryTimer?.();
    isTriggered = true;
    activeRuns ??= Promise.resolve().then(runWhileTriggered);
    return activeRuns;
  }

  addCleanup(scope, () => cancelRetryTimer?.());
  return triggerTask;
}
