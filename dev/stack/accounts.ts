import axios from 'axios';
import { chunk } from 'es-toolkit';

import type { PullPage, Schemas, Tokens } from '../../src/api/wireTypes';
import type { Product, ProductChanges, ProfileChanges } from '../../src/db/records';
import { MAX_BATCH_OPS } from '../../src/sync/pushOutbox';
import type { Endpoints } from '../endpoints';
import { createHttpStoreState, type Subscription } from '../fakes/storeState';
import { createMailboxClient } from '../stand-ins/mailbox/client';
import type { RecordLists } from '../testing/factories';
import { buildDelete, buildUpsert } from '../testing/ops';

export interface Credentials {
  email: string;
  password: string;
}

/** A signed-in API client. To the app, its changes come from another device. */
export interface Account extends Credentials {
  userId: string;
  /** Signs in again, for one more device. */
  createSession(): Promise<Tokens>;
  pushRecords(records: RecordLists): Promise<void>;
  updateProduct(product: Product, changes: ProductChanges): Promise<void>;
  updateProfile(changes: ProfileChanges): Promise<void>;
  deleteRecord(entity: Schemas['Tombstone']['entity'], id: string): Promise<void>;
  /** The first page of the server's records. */
  pullRecords(): Promise<PullPage>;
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

async function createSession({ apiUrl }: Endpoints, credentials: Credentials): Promise<Tokens> {
  return (await axios.post(`${apiUrl}/auth/email/login`, credentials)).data;
}

function buildAccount(
  endpoints: Endpoints,
  credentials: Credentials,
  { accessToken, userId }: Tokens,
): Account {
  const client = axios.create({
    baseURL: endpoints.apiUrl,
    headers: { Authorization: `Bearer ${accessToken}` },
  });

  async function pushOps(allOps: object[]): Promise<void> {
    for (const ops of chunk(allOps, MAX_BATCH_OPS)) {
      const response = await client.post<Schemas['PushResponse']>('/sync/push', { ops });
      const error = response.data.results.find((result) => result.error)?.error;
      if (error) throw new Error(`The server rejected an op with ${error.code}: ${error.detail}`);
    }
  }

  async function pullRecords(): Promise<PullPage> {
    return (await client.get('/sync/pull?since=0')).data;
  }

  return {
    ...credentials,
    userId,
    createSession: () => createSession(endpoints, credentials),
    pushRecords: ({ tags = [], products = [], purchases = [] }) =>
      pushOps([
        ...tags.map((tag) => buildUpsert('tag', tag)),
        ...products.map((product) => buildUpsert('product', product)),
        ...purchases.map((purchase) => buildUpsert('purchase', purchase)),
      ]),
    updateProduct: (product, changes) =>
      pushOps([buildUpsert('product', product, changes, new Date().toISOString())]),
    async updateProfile(changes) {
      const { profile } = await pullRecords();
      if (!profile) throw new Error(`The first pull page of user ${userId} has no profile`);
      await pushOps([buildUpsert('profile', profile, changes, new Date().toISOString())]);
    },
    deleteRecord: (entity, id) => pushOps([buildDelete(entity, { id }, new Date().toISOString())]),
    pullRecords,
    setSubscription: (subscription) =>
      createHttpStoreState(endpoints.standInsUrl).setSubscription(userId, subscription),
  };
}
