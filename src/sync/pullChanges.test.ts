import { range } from 'es-toolkit';

import { buildProduct } from '../../dev/testing/factories';
import {
  dropRequest,
  PULL_ROUTE,
  PUSH_ROUTE,
  replyWithProblem,
} from '../../dev/testing/interceptors';
import { failWrite } from '../../dev/testing/memoryDisk';
import { seedUser } from '../../dev/testing/seedUser';
import { startTestAccount } from '../../dev/testing/testAccount';
import { ACCOUNT_DATABASE_NAME } from '../db/accountDatabase';

const product = buildProduct();
const manyProducts = range(1200).map(() => buildProduct());

it('pulls until hasMore is false, and publishes the pages together', async () => {
  const { device, user } = await startTestAccount();
  seedUser(user, { products: manyProducts });
  const publishedSizes = [];
  device.account.collection.subscribe(({ products }) => publishedSizes.push(products.size));

  await device.syncNow();

  expect(publishedSizes).toEqual([1200]);
});

it('resumes after the last stored page, across a restart', async () => {
  const { device, network, user } = await startTestAccount();
  seedUser(user, { products: manyProducts });
  network.interceptRoute(`${PULL_ROUTE}?since=501`, dropRequest);
  await device.syncNow();
  network.clearRequests();

  await device.restart();
  await device.syncNow();

  expect(network.listRequests(PULL_ROUTE)[0].route).toBe(`${PULL_ROUTE}?since=501`);
});

it('pulls a page again when storing it failed', async () => {
  const { device, user } = await startTestAccount();
  seedUser(user, { products: [product] });
  device.disk.beforeWrite = failWrite;
  await device.syncNow();

  device.disk.beforeWrite = null;
  await device.syncNow();

  expect(device.collection.products.has(product.id)).toBe(true);
});

it("stores a pulled tombstone under the record's key", async () => {
  const { device, user } = await startTestAccount({ products: [product] });
  user.records.deleteRecord('product', product.id);

  await device.syncNow();

  const storedText = device.disk.getEntries(ACCOUNT_DATABASE_NAME).get(`product/${product.id}`);
  expect(JSON.parse(storedText)).toEqual({ deleted: true, updatedAt: expect.any(String) });
});

describe('with an unsent edit of the record', () => {
  let device, user, restorePush;

  beforeEach(async () => {
    const account = await startTestAccount({ products: [product] });
    ({ device, user } = account);
    restorePush = account.network.interceptRoute(PUSH_ROUTE, replyWithProblem(503, 'unavailable'));
    await device.actions.updateProduct(product.id, { rating: 'red' });
    seedUser(user, { products: [{ ...product, notes: 'Foams well' }] });
  });

  it('skips the record', async () => {
    await device.syncNow();

    expect(device.collection.products.get(product.id)).toMatchObject({
      rating: 'red',
      notes: null,
    });
  });

  it('skips its tombstone', async () => {
    user.records.deleteRecord('product', product.id);

    await device.syncNow();

    expect(device.collection.products.has(product.id)).toBe(true);
  });

  it('receives the skipped change once the edit is sent', async () => {
    await device.syncNow();

    restorePush();
    await device.syncNow();

    expect(device.collection.products.get(product.id)).toMatchObject({
      rating: 'red',
      notes: 'Foams well',
    });
  });
});
