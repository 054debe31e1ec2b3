import { randomUUID } from 'node:crypto';

import axios from 'axios';
import { chunk } from 'es-toolkit';

import type { Endpoints } from '../endpoints';
import { createHttpStoreState, type Subscription } from '../fakes/storeState';
import type { Schemas, SeedRecords } from '../sample-data/records';
import { createMailboxClient } from '../stand-ins/mailbox/client';

const MAX_OPS_PER_PUSH = 500;

export interface Credentials {
  email: string;
  password: string;
}

/** A signed-in API client. To the app, its changes come from another device. */
export interface Account extends Credentials {
  userId: string;
  /** Signs in again, for one more device. */
  createSession(): Promise<Schemas['Tokens']>;
  pushRecords(records: SeedRecords): Promise<void>;
  deleteRecord(entity: Schemas['Tombstone']['entity'], id: string): Promise<void>;
  /** The first page of the server's records. */
  pullRecords(): Promise<Schemas['PullResponse']>;
  /** Sets the subscription of the user's default store account; null ends it. */
  setSubscription(subscription: Subscription | null): Promise<void>;
}

/** Registers through the public API, with the code from the mailbox. */
export async function registerAccount(
  endpoints: Endpoints,
  credentials: Credentials,
): Promise<Account> {
  const { email } = credentials;
  const client = axios.create({ baseURL: endpoints.apiUrl });
  await client.post('/auth/code/request', { email, language: 'en' });
  const code = await createMailboxClient(endpoints.standInsUrl).readCode(email);
  const response = await client.post('/auth/email/register', {
    ...credentials,
    code,
    currency: 'EUR',
  });
  return buildAccount(endpoints, credentials, response.data);
}

export async function signInToAccount(
  endpoints: Endpoints,
  credentials: Credentials,
): Promise<Account> {
  return buildAccount(endpoints, credentials, await createSession(endpoints, credentials));
}

async function createSession(
  { apiUrl }: Endpoints,
  credentials: Credentials,
): Promise<Schemas['Tokens']> {
  return (await axios.post(`${apiUrl}/auth/email/login`, credentials)).data;
}

function buildAccount(
  endpoints: Endpoints,
  credentials: Credentials,
  { accessToken, userId }: Schemas['Tokens'],
): Account {
  const client = axios.create({
    baseURL: endpoints.apiUrl,
    headers: { Authorization: `Bearer ${accessToken}` },
  });

  async function pushOps(allOps: object[]): Promise<void> {
    for (const ops of chunk(allOps, MAX_OPS_PER_PUSH)) {
      const response = await client.post<Schemas['PushResponse']>('/sync/push', { ops });
      const error = response.data.results.find((result) => result.error)?.error;
      if (error) throw new Error(`The server rejected an op with ${error.code}: ${error.detail}`);
    }
  }

  return {
    ...credentials,
    userId,
    createSession: () => createSession(endpoints, credentials),
    pushRecords: (records) => pushOps(buildUpserts(records, userId)),
    deleteRecord: (entity, id) => pushOps([{ ...buildOpHeader(entity, id), op: 'delete' }]),
    pullRecords: async () => (await client.get('/sync/pull?since=0')).data,
    setSubscription: (subscription) =>
      createHttpStoreState(endpoints.standInsUrl).setSubscription(userId, subscription),
  };
}

function buildUpserts(
  { tags = [], products = [], purchases = [], profile }: SeedRecords,
  userId: string,
): object[] {
  const ops = [
    ...tags.map((tag) => buildUpsert('tag', tag)),
    ...products.map((product) => buildUpsert('product', product)),
    ...purchases.map((purchase) => buildUpsert('purchase', purchase)),
  ];
  if (profile) {
    const record = {
      id: userId,
      language: 'system',
      currency: 'EUR',
      contributeOptIn: false,
      ...profile,
    };
    ops.push({ ...buildUpsert('profile', record), changedFields: Object.keys(profile) });
  }
  return ops;
}

function buildUpsert(entity: string, record: { id: string; updatedAt?: string }): object {
  const { id, updatedAt, ...payload } = record;
  return {
    ...buildOpHeader(entity, id, updatedAt),
    op: 'upsert',
    changedFields: Object.keys(payload),
    payload,
  };
}

function buildOpHeader(
  entity: string,
  entityId: string,
  updatedAt = new Date().toISOString(),
): object {
  return { id: randomUUID(), entity, entityId, updatedAt };
}
