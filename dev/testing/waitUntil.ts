import { retry } from 'es-toolkit';

/** Repeats `assertion` for up to ten seconds, until it passes. Works without React. */
export async function waitUntil(assertion: () => unknown): Promise<void> {
  await retry(async () => assertion(), { retries: 1000, delay: 10 });
}
