import { buildProduct } from '../../dev/testing/factories';
import {
  dropRequest,
  holdNextReply,
  PULL_ROUTE,
  stallRequest,
} from '../../dev/testing/interceptors';
import { openSocket } from '../../dev/testing/openSocket';
import { seedUser } from '../../dev/testing/seedUser';
import { startTestAccount } from '../../dev/testing/testAccount';
import { waitUntil } from '../../dev/testing/waitUntil';
import { findProductByGtin14 } from '../store/collectionSelectors';

let device, network, server, user;

beforeEach(async () => {
  ({ device, network, server, user } = await startTestAccount());
});

function addProductOnServer() {
  seedUser(user, { products: [buildProduct()] });
}

function expectProductCount(count) {
  return waitUntil(() => expect(device.collection.products.size).toBe(count));
}

describe('a sync starts', () => {
  it('after an edit', async () => {
    await device.actions.createTag('kids');

    await waitUntil(() => expect(user.records.listRecords('tag')).toHaveLength(1));
  });

  it('at launch', async () => {
    addProductOnServer();

    await device.restart();

    await expectProductCount(1);
  });

  it('on reconnect', async () => {
    device.setOnline(false);
    addProductOnServer();

    device.setOnline(true);

    await expectProductCount(1);
  });

  it('on foreground', async () => {
    network.blockSockets();
    addProductOnServer();

    device.setForeground(true);

    await expectProductCount(1);
  });

  it('on a changed event', async () => {
    await openSocket({ device, network });
    addProductOnServer();

    server.emitChanged(user);

    await expectProductCount(1);
  });

  it('again after a changed event during a pull', async () => {
    await openSocket({ device, network });
    const pull = holdNextReply(network, PULL_ROUTE);
    void device.syncNow();
    await pull.whenHeld;
    addProductOnServer();

    server.emitChanged(user);
    pull.release();

    await expectProductCount(1);
  });

  it('every 30 s while the socket is down', async () => {
    network.blockSockets();
    device.setForeground(true);
    await device.syncNow();

    for (const productCount of [1, 2]) {
      addProductOnServer();
      device.clock.advanceTime(30_000);
      await expectProductCount(productCount);
    }
  });
});

it.each([
  ['the socket is connected', true],
  ['the app is in the background', false],
])('does not poll while %s', async (_condition, isForeground) => {
  await openSocket({ device, network });
  device.setForeground(isForeground);
  const listener = jest.fn();
  device.account.sync.subscribe(listener);

  device.clock.advanceTime(30_000);
  await new Promise(setImmediate);

  expect(listener).not.toHaveBeenCalled();
});

it('opens the socket with the refreshed token after the old one was refused', async () => {
  server.users.expireAccessTokens();
  await openSocket({ device, network });
  addProductOnServer();

  server.emitChanged(user);

  await expectProductCount(1);
});

it('launches, saves and answers a scan while every request hangs', async () => {
  network.interceptRoute('', stallRequest);
  await device.restart();

  const product = await device.actions.createProduct({
    name: 'Tea',
    rating: 'red',
    barcode: '4012345100013',
  });

  expect(findProductByGtin14(device.collection, '04012345100013')).toBe(product);
});

describe('the first sync', () => {
  async function signInAgain() {
    const { signOut, completeSignIn } = device.runtime.sessionActions;
    await signOut();
    await completeSignIn(server.users.createSession(user));
  }

  it('is pending until the pull completes', async () => {
    const pull = holdNextReply(network, PULL_ROUTE);

    await signInAgain();
    await pull.whenHeld;

    expect(device.syncStatus).toMatchObject({
      firstSync: 'pending',
      isSyncing: true,
      lastSyncedAt: null,
    });
  });

  it('fails when the server is unreachable', async () => {
    network.interceptRoute(PULL_ROUTE, dropRequest);

    await signInAgain();
    await device.syncNow();

    expect(device.syncStatus.firstSync).toBe('failed');
  });

  it('stays done after an offline launch', async () => {
    device.setOnline(false);

    await device.restart();
    await device.syncNow();

    expect(device.syncStatus).toMatchObject({
      firstSync: 'done',
      lastSyncedAt: expect.any(String),
    });
  });
});
