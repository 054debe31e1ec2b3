import { buildProduct, buildPurchase, buildTag } from '../../dev/testing/factories';
import { listPushedBatches } from '../../dev/testing/interceptors';
import { failWrite } from '../../dev/testing/memoryDisk';
import { startTestAccount } from '../../dev/testing/testAccount';
import { ACCOUNT_DATABASE_NAME } from '../db/accountDatabase';
import { selectPurchases } from './collectionSelectors';

const tag = buildTag({ name: 'Süß' });
const product = buildProduct({ barcode: '737628064502', tagIds: [tag.id] });
const purchase = buildPurchase({ productId: product.id });

let device, network, server, user;

beforeEach(async () => {
  const records = { products: [product], tags: [tag], purchases: [purchase] };
  ({ device, network, server, user } = await startTestAccount(records));
  device.setOnline(false);
});

async function pushQueuedOps() {
  await device.reconnect();
  return listPushedBatches(network).flat();
}

describe('a save', () => {
  it('writes the record and its op in one call, one key each', async () => {
    device.disk.beforeWrite = jest.fn();

    await device.actions.updateProduct(product.id, { rating: 'red' });

    expect(device.disk.beforeWrite.mock.calls).toEqual([
      [[`product/${product.id}`, expect.stringMatching(/^op\//)]],
    ]);
  });

  it('rejects and changes nothing when the write fails', async () => {
    const collectionBefore = device.collection;
    device.disk.beforeWrite = failWrite;

    await expect(device.actions.updateProduct(product.id, { rating: 'red' })).rejects.toThrow();

    expect(device.collection).toBe(collectionBefore);
    expect(device.syncStatus.unsentCount).toBe(0);
  });

  it('keeps both of two simultaneous edits of a record', async () => {
    await Promise.all([
      device.actions.updateProduct(product.id, { rating: 'red' }),
      device.actions.updateProduct(product.id, { notes: 'Too sweet' }),
    ]);
    await device.restart();

    expect(device.collection.products.get(product.id)).toMatchObject({
      rating: 'red',
      notes: 'Too sweet',
    });
  });

  it('is 1 ms newer than its record when the clock is behind', async () => {
    device.clock.advanceTime(Date.parse('2020-01-01') - Date.now());

    const { updatedAt } = await device.actions.updateProduct(product.id, { rating: 'red' });

    expect(Date.parse(updatedAt)).toBe(Date.parse(product.updatedAt) + 1);
  });
});

describe('changedFields', () => {
  it('names the fields that have a value on creation', async () => {
    await device.actions.createProduct({
      name: 'Tea',
      rating: 'red',
      brand: null,
      notes: undefined,
      isOrganic: false,
    });

    const [{ changedFields }] = await pushQueuedOps();

    expect(changedFields.sort()).toEqual(['createdAt', 'isOrganic', 'name', 'rating']);
  });

  it('names only the fields that differ on an update', async () => {
    await device.actions.updateProduct(product.id, {
      name: product.name,
      barcode: undefined,
      tagIds: [tag.id],
      rating: 'red',
    });

    expect(await pushQueuedOps()).toMatchObject([{ changedFields: ['rating'] }]);
  });

  it('yields no op when nothing differs', async () => {
    await device.actions.updatePurchase(purchase.id, { price: purchase.price });

    expect(await pushQueuedOps()).toEqual([]);
  });

  it('keeps the default profile values from overwriting those on the server', async () => {
    await device.runtime.sessionActions.signOut();
    user.records.putRecord('profile', {
      ...user.records.listRecords('profile')[0],
      currency: 'CHF',
    });
    await device.signIn(server.users.createSession(user));

    await device.actions.updateProfile({ language: 'de' });
    await device.reconnect();

    expect(device.collection.profile).toMatchObject({ language: 'de', currency: 'CHF' });
  });
});

describe('a deletion', () => {
  it("stores a tombstone without content under the record's key", async () => {
    await device.actions.deleteProduct(product.id);

    const storedText = device.disk.getEntries(ACCOUNT_DATABASE_NAME).get(`product/${product.id}`);
    expect(JSON.parse(storedText)).toEqual({ deleted: true, updatedAt: expect.any(String) });
  });

  it('sends one op, whatever refers to the record', async () => {
    await device.actions.deleteTag(tag.id);

    expect(await pushQueuedOps()).toMatchObject([{ entity: 'tag', op: 'delete' }]);
  });

  it('does nothing the second time', async () => {
    await Promise.all([
      device.actions.deletePurchase(purchase.id),
      device.actions.deletePurchase(purchase.id),
    ]);

    expect(await pushQueuedOps()).toHaveLength(1);
  });

  it('is undone by an upsert with empty changedFields', async () => {
    await device.actions.deletePurchase(purchase.id);

    await device.actions.restorePurchase(purchase);

    expect((await pushQueuedOps())[1]).toMatchObject({ op: 'upsert', changedFields: [] });
    expect(selectPurchases(device.collection, product.id)).toMatchObject([{ id: purchase.id }]);
  });
});

it('returns the existing tag for another spelling of its name', async () => {
  expect((await device.actions.createTag('su\u0308ß ')).id).toBe(tag.id);
});

it('lets a tag change the case of its own name', async () => {
  expect((await device.actions.renameTag(tag.id, 'süß')).name).toBe('süß');
});

describe('a CollectionError', () => {
  it('refuses a second product with the same GTIN', async () => {
    const creation = device.actions.createProduct({
      name: 'Tea',
      rating: 'red',
      barcode: '0737628064502',
    });

    await expect(creation).rejects.toMatchObject({ code: 'barcodeTaken' });
  });

  it("refuses another tag's name", async () => {
    const { id } = await device.actions.createTag('kids');

    await expect(device.actions.renameTag(id, 'süß')).rejects.toMatchObject({
      code: 'tagNameTaken',
    });
  });

  it('refuses a purchase of a deleted product', async () => {
    await device.actions.deleteProduct(product.id);

    await expect(device.actions.createPurchase(purchase)).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});
