import type { Clock } from '../../src/store/clock';

/** A clock that runs with the system's, at an offset. Its timers fire only in `advanceTime`. */
export interface ManualClock extends Clock {
  /** Changes the offset, backwards too, and fires the timers whose delay has been covered. */
  advanceTime(durationMs: number): void;
}

export function createManualClock(): ManualClock {
  const timers = new Set<{ dueOffsetMs: number; callback(): void }>();
  let offsetMs = 0;

  return {
    now: () => Date.now() + offsetMs,
    startTimer(callback, delayMs) {
      const timer = { dueOffsetMs: offsetMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
      for (const timer of [...timers]) {
        if (timer.dueOffsetMs <= offsetMs && timers.delete(timer)) timer.callback();
      }
    },
  };
}
