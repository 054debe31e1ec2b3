import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { range } from 'es-toolkit';
import sharp from 'sharp';
import { io } from 'socket.io-client';

import { createAccountApi } from '../../src/api/accountApi';
import { createAuthApi } from '../../src/api/authApi';
import { createHttpClient } from '../../src/api/httpClient';
import { getPayload } from '../../src/store/recordWriter';
import { startMemoryServer } from '../memory-server/startMemoryServer';
import { createMailboxClient } from '../stand-ins/mailbox/client';
import { buildProduct, buildPurchase, buildTag } from '../testing/factories';
import { stopAfterTest } from '../testing/stopAfterTest';
import { waitUntil } from '../testing/waitUntil';
import { getFlaskEndpoints } from './flaskEndpoints';

const PASSWORD = 'correct horse battery';
const EARLIER = '2025-11-01T10:00:00.000Z';
const LATER = '2025-11-01T11:00:00.000Z';

const product = buildProduct({ barcode: '4012345100013' });
const purchase = buildPurchase({ productId: product.id });

async function connectToMemoryServer() {
  const server = stopAfterTest(await startMemoryServer());
  return { url: server.url, readCode: async (email) => server.codesByEmail.get(email) };
}

async function connectToFlask() {
  const { apiUrl, standInsUrl } = getFlaskEndpoints();
  return { url: apiUrl, readCode: createMailboxClient(standInsUrl).readCode };
}

function buildDelete(entity, record, updatedAt) {
  return { id: randomUUID(), entity, entityId: record.id, op: 'delete', updatedAt };
}

function buildUpsert(entity, record, changes = getPayload(record), updatedAt = record.updatedAt) {
  return {
    ...buildDelete(entity, record, updatedAt),
    op: 'upsert',
    changedFields: Object.keys(changes),
    payload: { ...getPayload(record), ...changes },
  };
}

describe.each([
  ['the memory server', connectToMemoryServer],
  ['Flask', connectToFlask],
])('%s', (_name, connectToServer) => {
  let server, sendRequest, auth, email, tokens, api;

  async function registerUser(address) {
    await auth.requestCode({ email: address, language: 'en' });
    const code = await server.readCode(address);
    return auth.registerAccount({ email: address, code, password: PASSWORD });
  }

  function createApi({ accessToken }) {
    const authorization = { Authorization: `Bearer ${accessToken}` };
    return createAccountApi((request) =>
      sendRequest({ ...request, headers: { ...request.headers, ...authorization } }),
    );
  }

  function postRefreshToken(url, { refreshToken }) {
    return sendRequest({ method: 'POST', url, data: { refreshToken } });
  }

  async function pushThenPull(...ops) {
    await api.pushOps(ops);
    return api.pullPage(0);
  }

  function openSocket(token) {
    const socket = io(server.url, { transports: ['websocket'], auth: { token }, forceNew: true });
    stopAfterTest({ stop: async () => socket.disconnect() });
    return socket;
  }

  beforeEach(async () => {
    server = await connectToServer();
    sendRequest = createHttpClient(server.url);
    auth = createAuthApi(sendRequest, 'CHF');
    email = `${randomUUID()}@example.com`;
    tokens = await registerUser(email);
    api = createApi(tokens);
  });

  describe('accounts', () => {
    it('creates a profile with the currency of the device', async () => {
      const { profile } = await api.pullPage(0);

      expect(profile).toMatchObject({
        id: tokens.userId,
        email,
        currency: 'CHF',
        language: 'system',
      });
    });

    it('signs in with the registered password', async () => {
      const { userId } = await auth.signInWithPassword({ email, password: PASSWORD });

      expect(userId).toBe(tokens.userId);
    });

    it('refuses a wrong password', async () => {
      const signIn = auth.signInWithPassword({ email, password: 'wrong password' });

      await expect(signIn).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
    });

    it('refuses a wrong code', async () => {
      const signIn = auth.signInWithCode({ email, code: '000000' });

      await expect(signIn).rejects.toMatchObject({ status: 401, code: 'invalid_code' });
    });

    it('refuses an unknown access token', async () => {
      const pull = createApi({ accessToken: 'unknown' }).pullPage(0);

      await expect(pull).rejects.toMatchObject({ status: 401, code: 'invalid_token' });
    });

    it('accepts a refresh token again while its successor is unused', async () => {
      await postRefreshToken('/auth/refresh', tokens);

      expect((await postRefreshToken('/auth/refresh', tokens)).userId).toBe(tokens.userId);
    });

    it('refuses the refresh token after sign-out', async () => {
      await postRefreshToken('/auth/logout', tokens);

      const refresh = postRefreshToken('/auth/refresh', tokens);

      await expect(refresh).rejects.toMatchObject({ status: 401, code: 'invalid_refresh_token' });
    });

    it('tells a device that its account is deleted', async () => {
      await api.deleteAccount();

      await expect(api.pullPage(0)).rejects.toMatchObject({ status: 401, code: 'account_deleted' });
    });
  });

  describe('sync', () => {
    beforeEach(() => api.pushOps([buildUpsert('product', product)]));

    it('returns a pushed record unchanged', async () => {
      expect((await api.pullPage(0)).products).toEqual([{ ...product, ownerId: tokens.userId }]);
    });

    it("omits another user's records", async () => {
      const otherApi = createApi(await registerUser(`other-${email}`));

      expect((await otherApi.pullPage(0)).products).toEqual([]);
    });

    it('lets the newer edit win per field', async () => {
      const { products } = await pushThenPull(
        buildUpsert('product', product, { rating: 'red' }, LATER),
        buildUpsert('product', product, { rating: 'yellow', notes: 'Too sweet' }, EARLIER),
      );

      expect(products).toMatchObject([{ rating: 'red', notes: 'Too sweet', updatedAt: LATER }]);
    });

    it('changes no data for a replayed op', async () => {
      const op = buildUpsert('product', product, { rating: 'yellow' }, LATER);
      await api.pushOps([op, buildUpsert('product', product, { rating: 'red' }, LATER)]);

      expect((await pushThenPull(op)).products).toMatchObject([{ rating: 'red' }]);
    });

    it('sends a record again after an op that lost', async () => {
      const { cursor } = await pushThenPull(
        buildUpsert('product', product, { rating: 'red' }, LATER),
      );

      await api.pushOps([buildDelete('product', product, EARLIER)]);

      expect((await api.pullPage(cursor)).products).toMatchObject([{ rating: 'red' }]);
    });

    it('deletes the purchases of a deleted product', async () => {
      const { tombstones } = await pushThenPull(
        buildUpsert('purchase', purchase),
        buildDelete('product', product, LATER),
      );

      expect(tombstones.map(({ id }) => id).sort()).toEqual([product.id, purchase.id].sort());
    });

    it('removes a deleted tag from its products', async () => {
      const tag = buildTag();

      const { products } = await pushThenPull(
        buildUpsert('tag', tag),
        buildUpsert('product', product, { tagIds: [tag.id] }, EARLIER),
        buildDelete('tag', tag, LATER),
      );

      expect(products).toMatchObject([{ tagIds: [], updatedAt: EARLIER }]);
    });

    it('restores a deleted record from a newer upsert', async () => {
      const { purchases } = await pushThenPull(
        buildDelete('purchase', purchase, EARLIER),
        buildUpsert('purchase', purchase, {}, LATER),
      );

      expect(purchases).toMatchObject([{ id: purchase.id, price: purchase.price }]);
    });

    it.each([
      ['validation_failed', buildUpsert('product', product, { name: '' })],
      ['unknown_product', buildUpsert('purchase', buildPurchase())],
    ])('rejects one op with %s and applies the next', async (code, invalidOp) => {
      const { results } = await api.pushOps([invalidOp, buildUpsert('purchase', purchase)]);

      expect(results).toMatchObject([
        { status: 'rejected', error: { code } },
        { status: 'applied' },
      ]);
    });

    it('splits a pull into pages of 500 records', async () => {
      const tags = range(500).map((index) => buildTag({ name: `Tag ${index}` }));

      const firstPage = await pushThenPull(...tags.map((tag) => buildUpsert('tag', tag)));
      const secondPage = await api.pullPage(firstPage.cursor);

      expect([firstPage.tags.length, firstPage.hasMore]).toEqual([498, true]);
      expect([secondPage.tags.length, secondPage.hasMore]).toEqual([2, false]);
    });

    it('announces a push on the socket, without data', async () => {
      const socket = openSocket(tokens.accessToken);
      await once(socket, 'connect');
      const eventArguments = once(socket, 'changed');

      await api.pushOps([buildUpsert('purchase', purchase)]);

      expect(await eventArguments).toEqual([]);
    });

    it('refuses a socket with an unknown token', async () => {
      const socket = openSocket('unknown');

      await once(socket, 'connect_error');

      expect(socket.active).toBe(false);
    });
  });

  describe('media', () => {
    it('returns an uploaded image', async () => {
      const imageKey = randomUUID();
      const create = { width: 40, height: 30, channels: 3, background: 'green' };
      await api.uploadImage(imageKey, await sharp({ create }).jpeg().toBuffer());

      const metadata = await sharp(Buffer.from(await api.downloadImage(imageKey))).metadata();

      expect(metadata).toMatchObject({ format: 'jpeg', width: 40, height: 30 });
    });

    it('refuses a file that is no JPEG', async () => {
      const upload = api.uploadImage(randomUUID(), Buffer.from('plain text'));

      await expect(upload).rejects.toMatchObject({ status: 422, code: 'invalid_image' });
    });

    it('answers 404 for an image that has not arrived', async () => {
      await expect(api.downloadImage(randomUUID())).rejects.toMatchObject({ status: 404 });
    });
  });

  describe('contributions', () => {
    const request = {
      id: randomUUID(),
      productId: product.id,
      language: 'en',
      includeImage: false,
    };

    it('refuses a contribution without the opt-in', async () => {
      await expect(api.createContribution(request)).rejects.toMatchObject({
        code: 'opt_in_required',
      });
    });

    it('reports an accepted contribution as sent', async () => {
      const { profile } = await pushThenPull(buildUpsert('product', product));
      await api.pushOps([buildUpsert('profile', profile, { contributeOptIn: true })]);

      await api.createContribution(request);

      await waitUntil(async () =>
        expect((await api.getContribution(request.id)).status).toBe('sent'),
      );
    });
  });
});
