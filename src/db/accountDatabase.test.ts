import { buildProduct } from '../../dev/testing/factories';
import { failWrite } from '../../dev/testing/memoryDisk';
import { startTestAccount } from '../../dev/testing/testAccount';
import { ACCOUNT_DATABASE_NAME } from './accountDatabase';

const damagedProduct = buildProduct();
const intactProduct = buildProduct();

let device, entries;

beforeEach(async () => {
  ({ device } = await startTestAccount({ products: [damagedProduct, intactProduct] }));
  entries = device.disk.getEntries(ACCOUNT_DATABASE_NAME);
  device.setOnline(false);
});

describe.each(['{"name":"Oat dr', '42', '{}'])('the unreadable value %s', (text) => {
  it('leaves the other records readable', async () => {
    entries.set(`product/${damagedProduct.id}`, text);

    await device.restart();

    expect([...device.collection.products.keys()]).toEqual([intactProduct.id]);
  });

  it("is replaced by the server's copy", async () => {
    entries.set(`product/${damagedProduct.id}`, text);
    await device.restart();

    await device.reconnect();

    expect(device.collection.products.get(damagedProduct.id).name).toBe(damagedProduct.name);
  });

  it('leaves the other ops in the outbox', async () => {
    await device.actions.createTag('kids');
    entries.set('op/damaged', text);

    await device.restart();

    expect(device.syncStatus.unsentCount).toBe(1);
  });
});

it('opens on a full disk, where the cleanup at launch fails', async () => {
  entries.set(`product/${damagedProduct.id}`, 'garbage');
  device.disk.beforeWrite = failWrite;

  await device.restart();

  expect(device.sessionStatus).toBe('signedIn');
});

it('neither opens nor changes a database of a later format version', async () => {
  entries.set('formatVersion', '2');
  const entriesBefore = new Map(entries);

  await device.restart();

  expect(device.sessionStatus).toBe('storageFailed');
  expect(entries).toEqual(entriesBefore);
});
