import { range } from 'es-toolkit';

import { buildProduct } from '../../dev/testing/factories';
import {
  dropReply,
  holdNextReply,
  listPushedBatches,
  PUSH_ROUTE,
  replyWithJson,
} from '../../dev/testing/interceptors';
import { startTestAccount } from '../../dev/testing/testAccount';

const product = buildProduct();

it('sends ops in the order of their edits, across a restart', async () => {
  const { device, network } = await startTestAccount();
  const names = range(12).map((index) => `Tag ${index}`);
  device.setOnline(false);
  for (const name of names) {
    await device.actions.createTag(name);
    await device.restart();
  }

  await device.reconnect();

  expect(listPushedBatches(network)[0].map((op) => op.payload.name)).toEqual(names);
});

it('sends at most 500 ops in a push', async () => {
  const { device, network } = await startTestAccount({ products: [product] });
  device.setOnline(false);
  for (const index of range(501)) {
    await device.actions.updateProduct(product.id, { notes: `${index}` });
  }

  await device.reconnect();

  expect(listPushedBatches(network).map((ops) => ops.length)).toEqual([500, 1]);
});

it('keeps a push of large ops below 8 MB', async () => {
  const { device, network } = await startTestAccount();
  const fields = { name: 'Tea', rating: 'green', ingredientsText: '茶'.repeat(10_000) };
  device.setOnline(false);
  await Promise.all(range(300).map(() => device.actions.createProduct(fields)));

  await device.reconnect();

  const bodySizes = network.listRequests(PUSH_ROUTE).map(({ body }) => body.length);
  expect(Math.max(...bodySizes)).toBeLessThan(8_000_000);
  expect(device.syncStatus.unsentCount).toBe(0);
});

it('keeps an op that the reply does not acknowledge', async () => {
  const { device, network } = await startTestAccount();
  network.interceptRoute(
    PUSH_ROUTE,
    replyWithJson({ results: [{ id: 'other', status: 'applied' }] }),
  );

  await device.actions.createTag('kids');
  await device.syncNow();

  expect(device.syncStatus.unsentCount).toBe(1);
});

it('keeps an edit made while an earlier op of its record is in flight', async () => {
  const { device, network, user } = await startTestAccount({ products: [product] });
  const push = holdNextReply(network, PUSH_ROUTE);
  await device.actions.updateProduct(product.id, { rating: 'red' });
  await push.whenHeld;

  await device.actions.updateProduct(product.id, { notes: 'Too sweet' });
  push.release();
  await device.syncNow();

  expect(user.records.listRecords('product')).toMatchObject([
    { rating: 'red', notes: 'Too sweet' },
  ]);
});

it('repeats the same op after a lost reply', async () => {
  const { device, network } = await startTestAccount();
  network.interceptRoute(PUSH_ROUTE, dropReply);
  await device.actions.createTag('kids');
  await device.syncNow();

  await device.syncNow();

  const [firstBatch, secondBatch] = listPushedBatches(network);
  expect(secondBatch).toEqual(firstBatch);
});
