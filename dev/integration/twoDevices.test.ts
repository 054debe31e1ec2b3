import { noop, range } from 'es-toolkit';
import sharp from 'sharp';

import { selectProduct, selectPurchases, selectTags } from '../../src/store/collectionSelectors';
import { connectDevice } from '../testing/connectDevice';
import { createFlaskUser } from '../testing/flaskUser';
import { dropReply, holdNextReply, PULL_ROUTE, PUSH_ROUTE } from '../testing/interceptors';
import { openSocket } from '../testing/openSocket';
import { stopAfterTest } from '../testing/stopAfterTest';
import { waitUntil } from '../testing/waitUntil';
import { getFlaskEndpoints } from './flaskEndpoints';

const OAT_DRINK = { name: 'Oat drink', rating: 'green' };

let first, second, network;

beforeEach(async () => {
  const endpoints = getFlaskEndpoints();
  const user = await createFlaskUser(endpoints);
  const addDevice = async () =>
    stopAfterTest(await connectDevice(endpoints.apiUrl, await user.createSession()));
  ({ device: first, network } = await addDevice());
  ({ device: second } = await addDevice());
});

async function syncBothDevices() {
  for (const device of [first, second, first]) await device.reconnect();
}

async function invalidateAccessToken(device) {
  const { keychain } = device.services;
  const tokens = JSON.parse(await keychain.readSecret());
  await keychain.writeSecret(JSON.stringify({ ...tokens, accessToken: 'expired' }));
  await device.restart();
}

it('syncs 100 offline edits in one push and one pull', async () => {
  first.setOnline(false);
  for (const index of range(100)) {
    await first.actions.createProduct({ ...OAT_DRINK, name: `Product ${index}` });
  }

  await first.reconnect();
  await second.syncNow();

  const routes = network.listRequests('').map(({ route }) => route.split('?')[0]);
  expect(routes).toEqual([PUSH_ROUTE, PULL_ROUTE]);
  expect(second.collection.products.size).toBe(100);
});

it('delivers an edit over the socket', async () => {
  await openSocket({ device: first, network });

  const product = await second.actions.createProduct(OAT_DRINK);

  await waitUntil(() => expect(first.collection.products.has(product.id)).toBe(true));
});

it('keeps an edit made while an older pull is in flight, on both phones', async () => {
  const { id } = await second.actions.createProduct(OAT_DRINK);
  await syncBothDevices();
  await second.actions.updateProduct(id, { notes: 'Foams well' });
  await second.syncNow();
  const pull = holdNextReply(network, PULL_ROUTE);
  void first.syncNow();
  await pull.whenHeld;

  await first.actions.updateProduct(id, { rating: 'red' });
  pull.release();
  await syncBothDevices();

  for (const { collection } of [first, second]) {
    expect(collection.products.get(id)).toMatchObject({ rating: 'red', notes: 'Foams well' });
  }
});

it('merges a product and a tag that two phones created offline', async () => {
  async function addProductOffline(device, barcode, tagName, store) {
    device.setOnline(false);
    const tag = await device.actions.createTag(tagName);
    const { id } = await device.actions.createProduct({ ...OAT_DRINK, barcode, tagIds: [tag.id] });
    await device.actions.createPurchase({
      productId: id,
      store,
      price: '1.99',
      currency: 'EUR',
      date: '2026-03-01',
    });
    return id;
  }
  await addProductOffline(first, '737628064502', 'Bio', 'Store A');
  const mergedId = await addProductOffline(second, '0737628064502', 'bio', 'Store B');

  await syncBothDevices();

  for (const { collection } of [first, second]) {
    expect([collection.products.size, collection.tags.size]).toEqual([1, 1]);
    expect(selectPurchases(collection, mergedId)).toHaveLength(2);
    expect(selectTags(collection, selectProduct(collection, mergedId).tagIds)).toHaveLength(1);
  }
});

it('stays signed in and syncs three queued edits after a lost refresh reply', async () => {
  first.setOnline(false);
  for (const name of ['Tea', 'Rice', 'Jam']) {
    await first.actions.createProduct({ ...OAT_DRINK, name });
  }
  await invalidateAccessToken(first);
  const restoreNetwork = network.interceptRoute('POST /auth/refresh', dropReply);
  await first.reconnect();

  restoreNetwork();
  await syncBothDevices();

  expect(network.listRequests('POST /auth/refresh')).toHaveLength(2);
  expect(first.sessionStatus).toBe('signedIn');
  expect(second.collection.products.size).toBe(3);
});

it.each([
  ['a NUL character', 'a\0b'],
  ['a lone surrogate', 'a\ud83e'],
])('syncs the edits behind a name with %s', async (_description, name) => {
  first.setOnline(false);
  await first.actions.createProduct({ ...OAT_DRINK, name });
  const { id } = await first.actions.createProduct(OAT_DRINK);

  await syncBothDevices();

  expect(second.collection.products.has(id)).toBe(true);
});

it('keeps the identity of a product when its own edit comes back', async () => {
  const product = await first.actions.createProduct({ ...OAT_DRINK, barcode: '737628064502' });

  await first.syncNow();

  expect(first.collection.products.get(product.id)).toBe(product);
});

it('clears a phone when another one deletes the account', async () => {
  await openSocket({ device: first, network });

  await second.runtime.sessionActions.deleteAccount();

  await waitUntil(() => expect(first.sessionStatus).toBe('signedOut'));
});

describe('photos', () => {
  /** Noise compresses badly, so the first quality that the app tries exceeds 1 MB. */
  function importNoisyPhoto(device) {
    const noise = { type: 'gaussian', mean: 128, sigma: 90 };
    device.services.imageResizer.encodeJpeg = (_uri, { maxSide, quality }) =>
      sharp({ create: { width: maxSide * 0.75, height: maxSide, channels: 3, noise } })
        .jpeg({ quality: Math.round(quality * 100), chromaSubsampling: '4:4:4' })
        .toBuffer();
    return device.account.importImage('file:///camera/photo.heic');
  }

  async function downloadPhoto(device, imageKey) {
    device.account.images.watchImage(imageKey, noop);
    await waitUntil(() => expect(device.account.images.getUri(imageKey)).not.toBeNull());
    return sharp(Buffer.from(await device.services.imageFiles.readBytes(imageKey))).metadata();
  }

  it('delivers a photo near the size limit to the other phone', async () => {
    const imageKey = await importNoisyPhoto(first);
    await first.actions.createProduct({ ...OAT_DRINK, imageKey });

    await syncBothDevices();

    expect(await downloadPhoto(second, imageKey)).toMatchObject({ width: 900, height: 1200 });
  });

  it('uploads the photo of a product that is merged into a duplicate', async () => {
    const fields = { ...OAT_DRINK, barcode: '4012345100013' };
    second.setOnline(false);
    await first.actions.createProduct(fields);
    const imageKey = await importNoisyPhoto(second);
    await second.actions.createProduct({ ...fields, imageKey });

    await syncBothDevices();

    expect(await downloadPhoto(first, imageKey)).toMatchObject({ format: 'jpeg' });
  });
});
