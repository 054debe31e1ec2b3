import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Writable } from 'node:stream';

import type { Endpoints } from '../endpoints';
import { startStandIns } from '../stand-ins/startStandIns';
import { startWithCleanup } from './cleanup';
import { LOOPBACK_HOST, probePort } from './ports';
import { connectToPostgres, createDatabaseIfMissing } from './postgres';
import { startServerCommand, waitForUrl } from './processes';
import { checkRedis } from './redis';

export interface StackOptions {
  databaseUrl: URL;
  redisUrl: URL;
  /** Holds uploaded images and Celery's schedule. */
  dataDirectory: string;
  /** Receives the output of the server's processes. */
  output: Writable;
  host?: string;
  /** Defaults to free ports. */
  ports?: { api: number; standIns: number; smtp: number };
  corsOrigins?: string[];
  /** Overrides the server's settings. */
  environment?: Record<string, string>;
}

export interface Stack extends Endpoints {
  /** Settles when the API or the worker ends. */
  exited: Promise<void>;
  stop(): Promise<void>;
}

// Seeding and tests sign in far more often than the server's defaults allow.
const RATE_LIMIT = '10000 per minute';

function buildServerEnvironment(options: StackOptions): Record<string, string> {
  return {
    DATABASE_URL: options.databaseUrl.href,
    REDIS_URL: options.redisUrl.href,
    SECRET_KEY: 'development-only-key-that-protects-nothing',
    CORS_ORIGINS: JSON.stringify(options.corsOrigins ?? []),
    MAIL_SENDER: 'Cartlight <no-reply@example.com>',
    OPERATOR_NAME: 'Example Operator GmbH',
    OPERATOR_ADDRESS: 'Musterstraße 1, 12345 Musterstadt',
    OPERATOR_EMAIL: 'operator@example.com',
    RATE_LIMIT_SIGN_IN_PER_IP: RATE_LIMIT,
    RATE_LIMIT_SIGN_IN_PER_ADDRESS: RATE_LIMIT,
    RATE_LIMIT_CODE_PER_IP: RATE_LIMIT,
    RATE_LIMIT_CODE_PER_ADDRESS: RATE_LIMIT,
    RATE_LIMIT_CONTRIBUTIONS: RATE_LIMIT,
  };
}

/** Starts the stand-ins, the API and the Celery worker on a migrated database. */
export function startStack(options: StackOptions): Promise<Stack> {
  const { host = LOOPBACK_HOST, ports, dataDirectory } = options;

  return startWithCleanup(async (addCleanup) => {
    await checkRedis(options.redisUrl);
    const postgres = await connectToPostgres(options.databaseUrl);
    await createDatabaseIfMissing(postgres, options.databaseUrl).finally(() => postgres.end());
    const mediaDirectory = path.join(dataDirectory, 'media');
    await mkdir(mediaDirectory, { recursive: true });

    const standIns = await startStandIns({
      host,
      httpPort: ports?.standIns,
      smtpPort: ports?.smtp,
      fixtureDirectory: process.env.OPEN_FOOD_FACTS_FIXTURE_DIRECTORY,
    });
    addCleanup(standIns.stop);

    const processOptions = {
      output: options.output,
      environment: {
        ...buildServerEnvironment(options),
        ...standIns.serverEnvironment,
        MEDIA_DIRECTORY: mediaDirectory,
        ...options.environment,
      },
    };
    const apiAddress = `${host}:${await probePort(ports?.api, host)}`;
    const schedulePath = path.join(dataDirectory, 'celerybeat-schedule');

    // Neither the API nor the worker queries the database at start-up, so all three run at once.
    const migration = startServerCommand(
      ['flask', '--app=cartlight', 'db', 'upgrade'],
      processOptions,
    );
    const api = startServerCommand(
      ['gunicorn', `--bind=${apiAddress}`, '--workers=1', '--graceful-timeout=1'],
      processOptions,
    );
    const worker = startServerCommand(
      [
        'celery',
        '--app=cartlight.worker',
        '--quiet',
        'worker',
        '--concurrency=2',
        '--without-mingle',
        '--beat',
        `--schedule=${schedulePath}`,
      ],
      processOptions,
    );
    addCleanup(() => Promise.all([migration.stop(), api.stop(), worker.stop()]));

    const apiUrl = `http://${apiAddress}`;
    const ready = Promise.all([migration.exited, waitForUrl(`${apiUrl}/health`, api)]);
    await Promise.race([ready, worker.exited]);
    return { apiUrl, standInsUrl: standIns.url, exited: Promise.race([api.exited, worker.exited]) };
  });
}
