import { buildProduct, buildPurchase } from '../../dev/testing/factories';
import {
  dropRequest,
  listPushedBatches,
  PUSH_ROUTE,
  replyWithProblem,
} from '../../dev/testing/interceptors';
import { startTestAccount } from '../../dev/testing/testAccount';

const product = buildProduct();
const INVALID_NAME = 'x'.repeat(121);

let device, network, user;

beforeEach(async () => {
  ({ device, network, user } = await startTestAccount({ products: [product] }));
});

async function queueEditOffline(changes = { rating: 'red' }) {
  device.setOnline(false);
  await device.actions.updateProduct(product.id, changes);
}

async function failQueuedEdits() {
  device.setOnline(true);
  await device.exhaustAttempts();
}

describe('an op that does not arrive', () => {
  it('fails with the tenth attempt, and not before', async () => {
    network.interceptRoute(PUSH_ROUTE, dropRequest);
    await queueEditOffline();
    const failedCounts = [];

    for (let attempt = 1; attempt <= 10; attempt++) {
      await device.reconnect();
      failedCounts.push(device.syncStatus.failedItems.length);
    }

    expect(failedCounts).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
  });

  it.each([
    ['network', dropRequest],
    ['serverUnavailable', replyWithProblem(503, 'service_unavailable')],
    ['refused', replyWithProblem(400, 'bad_request')],
  ])('reports the reason %s', async (reason, interceptor) => {
    network.interceptRoute(PUSH_ROUTE, interceptor);
    await queueEditOffline();

    await failQueuedEdits();

    expect(device.syncStatus.failedItems).toEqual([
      { entity: 'product', id: product.id, productId: product.id, reason },
    ]);
  });

  it('uses no attempt while offline', async () => {
    await queueEditOffline();

    await device.exhaustAttempts();

    expect(device.syncStatus).toMatchObject({ unsentCount: 1, failedItems: [] });
  });

  it('uses no attempt when the phone goes offline during the request', async () => {
    network.interceptRoute(PUSH_ROUTE, async () => {
      device.setOnline(false);
      return null;
    });
    await queueEditOffline();

    for (let attempt = 1; attempt <= 10; attempt++) await device.reconnect();

    expect(device.syncStatus.failedItems).toEqual([]);
  });

  it('is sent without Retry once the server answers', async () => {
    const restoreNetwork = network.interceptRoute(PUSH_ROUTE, dropRequest);
    await queueEditOffline();
    await failQueuedEdits();

    restoreNetwork();
    await device.syncNow();

    expect(device.syncStatus).toMatchObject({ unsentCount: 0, failedItems: [] });
  });

  it('keeps its id on Retry', async () => {
    network.interceptRoute(PUSH_ROUTE, dropRequest);
    await queueEditOffline();
    await failQueuedEdits();

    await device.syncStatus.retry(device.syncStatus.failedItems[0]);

    const batches = listPushedBatches(network);
    expect(batches[10]).toEqual(batches[0]);
  });

  it('marks the product of a failed purchase', async () => {
    network.interceptRoute(PUSH_ROUTE, dropRequest);
    await device.actions.createPurchase(buildPurchase({ productId: product.id }));

    await failQueuedEdits();

    expect([...device.syncStatus.failedProductIds]).toEqual([product.id]);
  });
});

describe('a rejected op', () => {
  beforeEach(() => queueEditOffline({ name: INVALID_NAME, rating: 'red' }));

  it('blocks no later op', async () => {
    await device.actions.createTag('kids');

    await device.reconnect();

    expect(user.records.listRecords('tag')).toHaveLength(1);
  });

  it('is sent ten times', async () => {
    await failQueuedEdits();

    await device.syncNow();

    expect(listPushedBatches(network)).toHaveLength(10);
  });

  it('stays failed after a restart', async () => {
    await failQueuedEdits();

    await device.restart();

    expect(device.syncStatus.failedItems).toMatchObject([{ reason: 'invalidRecord' }]);
  });

  it('is replaced on Retry by a new op with its fields and its time', async () => {
    await failQueuedEdits();

    await device.syncStatus.retry(device.syncStatus.failedItems[0]);

    const batches = listPushedBatches(network);
    const [rejectedOp] = batches[0];
    expect(batches[10]).toEqual([{ ...rejectedOp, id: expect.not.stringMatching(rejectedOp.id) }]);
  });

  it("passes its fields on to the record's next save", async () => {
    await device.reconnect();

    await device.actions.updateProduct(product.id, { name: 'Soy drink' });
    await device.syncNow();

    expect(user.records.listRecords('product')).toMatchObject([
      { name: 'Soy drink', rating: 'red' },
    ]);
    expect(device.syncStatus.unsentCount).toBe(0);
  });

  it("is replaced by the record's deletion, also after a restart", async () => {
    await device.reconnect();

    await device.actions.deleteProduct(product.id);
    await device.restart();
    await device.syncNow();

    expect(device.syncStatus.unsentCount).toBe(0);
  });
});

it('sends the failed purchase of a rejected product once that product is corrected', async () => {
  const { id } = await device.actions.createProduct({ name: INVALID_NAME, rating: 'green' });
  await device.actions.createPurchase(buildPurchase({ productId: id }));
  await failQueuedEdits();

  await device.actions.updateProduct(id, { name: 'Rice' });
  await device.syncNow();
  await device.syncNow();

  expect(user.records.listRecords('purchase')).toHaveLength(1);
});
