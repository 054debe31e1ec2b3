import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Writable } from 'node:stream';

import axios from 'axios';
import { retry } from 'es-toolkit';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
/** Logs, uploads and build output; ignored by Git. */
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev');

const KILL_TIMEOUT_MS = 5000;
const OUTPUT_TAIL_LENGTH = 3000;

export interface ProcessOptions {
  /** Added to this process's environment. */
  environment?: Record<string, string>;
  /** Receives stdout and stderr. */
  output?: Writable;
}

export interface ManagedProcess {
  /** Rejects with the end of the output when the process fails, unless `stop` was called. */
  exited: Promise<void>;
  stop(): Promise<void>;
}

function startProcess(command: string, args: string[], options: ProcessOptions): ManagedProcess {
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const terminateChild = (): boolean => child.kill();
  process.once('exit', terminateChild);

  let outputTail = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      outputTail = (outputTail + chunk).slice(-OUTPUT_TAIL_LENGTH);
      options.output?.write(chunk);
    });
  }

  const exited = once(child, 'close').then(([code, signal]) => {
    process.off('exit', terminateChild);
    if (code === 0 || child.killed) return;
    throw new Error(`"${command} ${args.join(' ')}" exited with ${code ?? signal}:\n${outputTail}`);
  });
  const settled = Promise.allSettled([exited]);

  async function stop(): Promise<void> {
    terminateChild();
    const timer = setTimeout(() => {
      child.kill('SIGKILL');
      // Its own children may still hold the pipes, which would delay the close event.
      child.stdout.destroy();
      child.stderr.destroy();
    }, KILL_TIMEOUT_MS);
    await settled;
    clearTimeout(timer);
  }

  return { exited, stop };
}

export function startServerCommand(args: string[], options: ProcessOptions): ManagedProcess {
  return startProcess('poetry', ['-C', 'server', 'run', ...args], options);
}

export function startExpoCommand(args: string[], output?: Writable): ManagedProcess {
  return startProcess(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    environment: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    output,
  });
}

/** Resolves when `url` answers, and rejects when `server` fails first or after two minutes. */
export async function waitForUrl(url: string, server: ManagedProcess): Promise<void> {
  const controller = new AbortController();
  const options = { retries: 1200, delay: 100, signal: controller.signal };
  try {
    await Promise.race([retry(() => axios.get(url), options), server.exited]);
  } finally {
    controller.abort();
  }
}
