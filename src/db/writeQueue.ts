import { Mutex } from 'es-toolkit';

/** Runs writes one at a time, so that each one reads the result of the one before. */
export interface WriteQueue {
  enqueue<T>(write: () => Promise<T>): Promise<T>;
  /** Waits for the writes already enqueued. Every later write is rejected. */
  close(): Promise<void>;
}

export function createWriteQueue(): WriteQueue {
  const mutex = new Mutex();
  let isClosed = false;

  async function runExclusively<T>(task: () => Promise<T>): Promise<T> {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  }

  return {
    async enqueue(write) {
      if (isClosed) throw new Error('The write queue is closed.');
      return runExclusively(write);
    },
    close() {
      isClosed = true;
      return runExclusively(async () => undefined);
    },
  };
}
