import { createManualClock } from '../../dev/testing/manualClock';
import { createRetryingTask, getBackoffMs } from './retryingTask';

function createTask(runTask) {
  const abortController = new AbortController();
  const scope = {
    clock: createManualClock(),
    signal: abortController.signal,
    reportError: jest.fn(),
  };
  async function advanceTime(durationMs) {
    scope.clock.advanceTime(durationMs);
    await new Promise(setImmediate);
  }
  return { trigger: createRetryingTask(scope, runTask), advanceTime, abortController, scope };
}

describe('getBackoffMs', () => {
  it('doubles with each failure', () => {
    expect([1, 2, 3, 4].map((count) => getBackoffMs(count, 1))).toEqual([1000, 2000, 4000, 8000]);
  });

  it('lets jitter shorten the delay by up to half', () => {
    expect(getBackoffMs(3, 0)).toBe(2000);
  });

  it('stops growing at five minutes', () => {
    expect(getBackoffMs(5000, 1)).toBe(300_000);
  });
});

describe('createRetryingTask', () => {
  it('runs once more after any number of triggers during a run', async () => {
    const firstRun = Promise.withResolvers();
    const runTask = jest.fn(() => firstRun.promise);
    const { trigger, advanceTime } = createTask(runTask);
    void trigger();
    await advanceTime(0);

    const completion = Promise.all([trigger(), trigger()]);
    await advanceTime(0);
    const callCountDuringRun = runTask.mock.calls.length;
    firstRun.resolve('idle');
    await completion;

    expect([callCountDuringRun, runTask.mock.calls.length]).toEqual([1, 2]);
  });

  it.each([
    [1999, 3],
    [4000, 4],
  ])('has %i ms after the third failure run %i times', async (delayMs, expectedCount) => {
    const runTask = jest.fn(async () => 'retry');
    const { trigger, advanceTime } = createTask(runTask);
    for (let failure = 1; failure <= 3; failure++) await trigger();

    await advanceTime(delayMs);

    expect(runTask).toHaveBeenCalledTimes(expectedCount);
  });

  it('reports the error of a run that throws', async () => {
    const error = new Error('disk full');
    const { trigger, scope } = createTask(() => Promise.reject(error));

    await trigger();

    expect(scope.reportError).toHaveBeenCalledWith(error);
  });

  it('does not retry after the account has closed', async () => {
    const runTask = jest.fn(async () => 'retry');
    const { trigger, advanceTime, abortController } = createTask(runTask);
    await trigger();

    abortController.abort();
    await advanceTime(1000);

    expect(runTask).toHaveBeenCalledTimes(1);
  });
});
