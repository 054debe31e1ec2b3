import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

/** Connects to the `postgres` database on the server of `databaseUrl`, whose own may be missing. */
export async function connectToPostgres(databaseUrl: URL): Promise<Client> {
  const url = new URL(databaseUrl);
  url.pathname = '/postgres';
  // libpq's default, which the server uses too.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(`Cannot connect to PostgreSQL at ${url.host} (DATABASE_URL): ${error}`);
  }
  return client;
}

export async function createDatabaseIfMissing(client: Client, databaseUrl: URL): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount) return;
  await client.query(
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(client: Client, databaseUrl: URL): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

function getDatabaseName(databaseUrl: URL): string {
  return decodeURIComponent(databaseUrl.pathname.slice(1));
}

export function getDatabaseUrl(): URL {
  return new URL(process.env.DATABASE_URL ?? 'postgresql://127.0.0.1:5432/cartlight');
}
