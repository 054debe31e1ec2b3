export default function stopFlaskStack(): Promise<void> {
  return globalThis.integrationStack.stop();
}
