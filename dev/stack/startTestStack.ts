import { randomBytes } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Client } from 'pg';

import { startWithCleanup } from './cleanup';
import { connectToPostgres, dropDatabase, getDatabaseUrl } from './postgres';
import { OUTPUT_DIRECTORY } from './processes';
import { getRedisUrl } from './redis';
import { startStack, type Stack, type StackOptions } from './startStack';

/**
 * Starts a stack on free ports, with a database and media directory that `stop` deletes.
 * The server's output goes to .dev/test-stack.log.
 */
export function startTestStack(
  options: Pick<StackOptions, 'corsOrigins' | 'environment'> = {},
): Promise<Stack> {
  const redisIndex = Number(process.env.TEST_REDIS_INDEX ?? 1);
  const redisUrl = getRedisUrl();
  redisUrl.pathname = `/${redisIndex}`;
  const databaseUrl = getDatabaseUrl();
  databaseUrl.pathname = `/cartlight_e2e_${randomBytes(6).toString('hex')}`;

  return startWithCleanup(async (addCleanup) => {
    const postgres = await connectToPostgres(databaseUrl);
    addCleanup(() => postgres.end());
    await lockRedisIndex(postgres, redisIndex);
    addCleanup(() => dropDatabase(postgres, databaseUrl));

    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'cartlight-'));
    addCleanup(() => rm(dataDirectory, { recursive: true }));
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    const output = createWriteStream(path.join(OUTPUT_DIRECTORY, 'test-stack.log'));
    addCleanup(() => output.end());

    const stack = await startStack({ ...options, databaseUrl, redisUrl, dataDirectory, output });
    addCleanup(stack.stop);
    return stack;
  });
}

/** Workers on one Redis index would take each other's tasks. The lock ends with the connection. */
async function lockRedisIndex(postgres: Client, redisIndex: number): Promise<void> {
  const { rows } = await postgres.query('SELECT pg_try_advisory_lock($1) AS locked', [redisIndex]);
  if (rows[0].locked) return;
  console.log(`Waiting for another test run on Redis index ${redisIndex} (TEST_REDIS_INDEX).`);
  await postgres.query('SELECT pg_advisory_lock($1)', [redisIndex]);
}
