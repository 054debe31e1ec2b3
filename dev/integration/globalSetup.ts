import type { Stack } from '../stack/startStack';
import { startTestStack } from '../stack/startTestStack';

declare global {
  // Jest's only channel between the global setup and teardown.
  var integrationStack: Stack;
}

export default async function startFlaskStack(): Promise<void> {
  globalThis.integrationStack = await startTestStack();
  const { apiUrl, standInsUrl } = globalThis.integrationStack;
  process.env.INTEGRATION_ENDPOINTS = JSON.stringify({ apiUrl, standInsUrl });
}
