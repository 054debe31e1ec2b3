import { noop, range } from 'es-toolkit';

import { dropRequest, replyWithProblem, stallRequest } from '../../dev/testing/interceptors';
import { startTestAccount } from '../../dev/testing/testAccount';
import { waitUntil } from '../../dev/testing/waitUntil';

const UPLOAD_ROUTE = 'PUT /media/';
const DOWNLOAD_ROUTE = 'GET /media/';

let device, network, server, user, addDevice;

beforeEach(async () => {
  ({ device, network, server, user, addDevice } = await startTestAccount());
});

function importImage() {
  return device.account.importImage('file:///library/picture.jpg');
}

async function saveProductWithImage() {
  return device.actions.createProduct({
    name: 'Tea',
    rating: 'green',
    imageKey: await importImage(),
  });
}

function expectFiles({ services }, imageKeys) {
  return waitUntil(async () => expect(await services.imageFiles.listKeys()).toEqual(imageKeys));
}

function expectImageToLoad({ account: { images } }, imageKey) {
  let uri = null;
  images.watchImage(imageKey, () => (uri = images.getUri(imageKey)));
  return waitUntil(() => expect(uri).toContain(imageKey));
}

describe('uploads', () => {
  it('sends only the images of saved products', async () => {
    await importImage();
    const { imageKey } = await saveProductWithImage();

    await waitUntil(() => expect(device.syncStatus.unsentCount).toBe(0));

    expect([...user.images.keys()]).toEqual([imageKey]);
  });

  it('counts a queued image as an unsent change', async () => {
    device.setOnline(false);

    await saveProductWithImage();

    expect(device.syncStatus.unsentCount).toBe(2);
  });

  it('sends an image that was queued before a restart', async () => {
    device.setOnline(false);
    const { imageKey } = await saveProductWithImage();

    await device.restart();
    await device.reconnect();

    expect(user.images.has(imageKey)).toBe(true);
  });

  it('holds an image back while the server rejects its product', async () => {
    await device.actions.createProduct({ name: '', rating: 'red', imageKey: await importImage() });

    await device.syncNow();

    expect(network.listRequests(UPLOAD_ROUTE)).toEqual([]);
  });

  it('drops an image that was replaced before its upload', async () => {
    device.setOnline(false);
    const product = await saveProductWithImage();
    const imageKey = await importImage();
    await device.actions.updateProduct(product.id, { imageKey });

    await device.reconnect();

    expect([...user.images.keys()]).toEqual([imageKey]);
    await expectFiles(device, [imageKey]);
  });

  it('syncs a note that is saved while an upload hangs', async () => {
    network.interceptRoute(UPLOAD_ROUTE, stallRequest);
    const product = await saveProductWithImage();
    await waitUntil(() => expect(network.listRequests(UPLOAD_ROUTE)).toHaveLength(1));

    await device.actions.updateProduct(product.id, { notes: 'Smoky' });
    await device.syncStatus.syncNow();

    expect(user.records.listRecords('product')).toMatchObject([{ notes: 'Smoky' }]);
  });
});

describe('an upload that always fails', () => {
  let product, restoreUploads;

  beforeEach(async () => {
    restoreUploads = network.interceptRoute(
      UPLOAD_ROUTE,
      replyWithProblem(409, 'account_limit_reached'),
    );
    product = await saveProductWithImage();
    for (const index of range(7)) await device.actions.createTag(`Tag ${index}`);
    await device.exhaustAttempts();
  });

  it('lets the seven changes behind it sync', () => {
    expect(user.records.listRecords('tag')).toHaveLength(7);
  });

  it('is listed with its reason', () => {
    expect(device.syncStatus.failedItems).toEqual([
      {
        entity: 'image',
        id: product.imageKey,
        productId: product.id,
        reason: 'accountLimitReached',
      },
    ]);
  });

  it('keeps its local copy', () => expectImageToLoad(device, product.imageKey));

  it('is sent again on Retry', async () => {
    restoreUploads();

    await device.syncStatus.retry(device.syncStatus.failedItems[0]);

    expect(user.images.has(product.imageKey)).toBe(true);
  });
});

describe('files', () => {
  it('deletes the image of an abandoned form at the next launch', async () => {
    await importImage();
    const { imageKey } = await saveProductWithImage();
    await device.syncNow();

    await device.restart();

    await expectFiles(device, [imageKey]);
  });

  it("deletes an image with its product, and keeps an open form's", async () => {
    const product = await saveProductWithImage();
    await device.syncNow();
    const draftKey = await importImage();

    await device.actions.deleteProduct(product.id);

    await expectFiles(device, [draftKey]);
  });

  it('deletes an image when another device deletes its product', async () => {
    const product = await saveProductWithImage();
    await device.syncNow();

    user.records.deleteRecord('product', product.id);
    await device.syncNow();

    await expectFiles(device, []);
  });
});

describe('another device', () => {
  it('keeps a downloaded image for use offline', async () => {
    const { imageKey } = await saveProductWithImage();
    await device.syncNow();
    const { device: otherDevice } = await addDevice();
    await expectImageToLoad(otherDevice, imageKey);

    otherDevice.setOnline(false);
    await otherDevice.restart();

    await expectImageToLoad(otherDevice, imageKey);
  });

  it('refreshes an expired token for a download', async () => {
    const { imageKey } = await saveProductWithImage();
    await device.syncNow();
    const { device: otherDevice } = await addDevice();

    server.users.expireAccessTokens();

    await expectImageToLoad(otherDevice, imageKey);
  });

  it('downloads an image whose upload arrives after its product', async () => {
    const restoreUploads = network.interceptRoute(UPLOAD_ROUTE, dropRequest);
    const { imageKey } = await saveProductWithImage();
    await device.syncNow();
    const other = await addDevice();
    other.device.account.images.watchImage(imageKey, noop);
    await waitUntil(() => expect(other.network.listRequests(DOWNLOAD_ROUTE)).toHaveLength(1));

    restoreUploads();
    await device.syncNow();
    other.device.clock.advanceTime(1000);

    await expectFiles(other.device, [imageKey]);
  });
});
