import { once } from 'node:events';

import { range } from 'es-toolkit';
import { io } from 'socket.io-client';

import { buildProduct, buildPurchase, buildTag } from '../../testing/factories';
import { buildDelete, buildUpsert } from '../../testing/ops';
import { stopAfterTest } from '../../testing/stopAfterTest';
import { registerUser, SERVERS } from './servers';

const EARLIER = '2025-11-01T10:00:00.000Z';
const LATER = '2025-11-01T11:00:00.000Z';

const product = buildProduct({ barcode: '4012345100013' });
const purchase = buildPurchase({ productId: product.id });

describe.each(SERVERS)('%s', (_name, connectToServer) => {
  let server, tokens, api;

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
    server = stopAfterTest(await connectToServer());
    ({ tokens, api } = await registerUser(server));
  });

  beforeEach(() => api.pushOps([buildUpsert('product', product)]));

  it('returns a pushed record unchanged', async () => {
    expect((await api.pullPage(0)).products).toEqual([{ ...product, ownerId: tokens.userId }]);
  });

  it("omits another user's records", async () => {
    const { api: otherApi } = await registerUser(server);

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

    expect(results).toMatchObject([{ status: 'rejected', error: { code } }, { status: 'applied' }]);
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
