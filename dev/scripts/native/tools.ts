import { spawnSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const RELEASE_ENTRY = 'index.ts';

/** Returns the standard output of `executable`. Throws with all of its output if it fails. */
export function runTool(executable: string, args: string[]): string {
  const { status, stdout, stderr, error } = spawnSync(executable, args, {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`${executable} exited with ${status}:\n${stdout}${stderr}`);
  return stdout;
}
