type CleanupTask = () => unknown;

/**
 * Runs `start`, which registers a cleanup task for each resource that it acquires. The tasks run
 * in reverse order when `start` rejects or the result's `stop` is called.
 */
export async function startWithCleanup<Result>(
  start: (addCleanup: (task: CleanupTask) => void) => Promise<Result>,
): Promise<Result & { stop(): Promise<void> }> {
  const tasks: CleanupTask[] = [];

  async function stop(): Promise<void> {
    for (const task of tasks.splice(0).reverse()) await task();
  }

  try {
    return { ...(await start((task) => tasks.push(task))), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
