import { buildProduct } from '../../dev/testing/factories';
import {
  dropReply,
  dropRequest,
  holdNextReply,
  PULL_ROUTE,
  stallRequest,
} from '../../dev/testing/interceptors';
import { failWrite } from '../../dev/testing/memoryDisk';
import { seedUser } from '../../dev/testing/seedUser';
import { startTestAccount } from '../../dev/testing/testAccount';
import { waitUntil } from '../../dev/testing/waitUntil';
import { ACCOUNT_DATABASE_NAME } from '../db/accountDatabase';
import { DEVICE_DATABASE_NAME } from '../db/deviceDatabase';

let device, network, server, user, addDevice, actions;

beforeEach(async () => {
  ({ device, network, server, user, addDevice } = await startTestAccount({
    products: [buildProduct()],
  }));
  actions = device.runtime.sessionActions;
});

async function expectEmptyPhone() {
  expect(device.sessionStatus).toBe('signedOut');
  expect(await device.services.keychain.readSecret()).toBeNull();
  expect(await device.services.imageFiles.listKeys()).toEqual([]);
  expect(device.disk.getEntries(ACCOUNT_DATABASE_NAME).size).toBe(0);
  expect(device.disk.getEntries(DEVICE_DATABASE_NAME).size).toBe(0);
}

describe('launch', () => {
  it('is signed in with the stored products while offline', async () => {
    device.setOnline(false);

    await device.restart();

    expect([device.sessionStatus, device.collection.products.size]).toEqual(['signedIn', 1]);
  });

  it('removes tokens that an earlier installation left in the keychain', async () => {
    device.disk.getEntries(DEVICE_DATABASE_NAME).clear();

    await device.restart();

    await expectEmptyPhone();
  });

  it.each([
    ['is empty', async () => null],
    ['holds no JSON', async () => 'garbage'],
    [
      "holds another user's tokens",
      async () => '{"accessToken":"a","refreshToken":"r","userId":"other"}',
    ],
    ['fails', () => Promise.reject(new Error('key invalidated'))],
  ])('keeps the data and asks for sign-in when the keychain %s', async (_condition, readSecret) => {
    device.services.keychain.readSecret = readSecret;

    await device.restart();

    expect([device.sessionStatus, device.collection.products.size]).toEqual(['expired', 1]);
  });

  it('recovers once storage can be opened again', async () => {
    const entries = device.disk.getEntries(ACCOUNT_DATABASE_NAME);
    jest.spyOn(entries, 'keys').mockImplementationOnce(failWrite);
    await device.restart();
    const failedStatus = device.sessionStatus;

    await device.runtime.sessionActions.loadSession();

    expect([failedStatus, device.sessionStatus]).toEqual(['storageFailed', 'signedIn']);
  });
});

describe('signOut', () => {
  it('leaves nothing of the account on the phone, even while requests hang', async () => {
    network.interceptRoute('', stallRequest);
    const imageKey = await device.account.importImage('file:///library/picture.jpg');
    await device.actions.createProduct({ name: 'Tea', rating: 'green', imageKey });

    await actions.signOut();

    await expectEmptyPhone();
  });

  it("clears the image view's cache", async () => {
    const clearImageCache = jest.fn(async () => undefined);
    const other = await addDevice({ clearImageCache });
    clearImageCache.mockClear();

    await other.device.runtime.sessionActions.signOut();

    expect(clearImageCache).toHaveBeenCalledTimes(1);
  });

  it('revokes the session on the server', async () => {
    const { accessToken } = JSON.parse(await device.services.keychain.readSecret());

    await actions.signOut();

    await waitUntil(() => expect(() => server.users.authenticateToken(accessToken)).toThrow());
  });

  it.each([PULL_ROUTE, 'POST /auth/refresh'])('discards a late reply to %s', async (route) => {
    seedUser(user, { products: [buildProduct()] });
    if (route !== PULL_ROUTE) server.users.expireAccessTokens();
    const reply = holdNextReply(network, route);
    const sync = device.syncNow();
    await reply.whenHeld;

    await actions.signOut();
    reply.release();
    await sync;

    await expectEmptyPhone();
    expect(device.reportedErrors).toEqual([]);
  });

  it('is completed by the next launch after an interruption', async () => {
    jest.spyOn(device.services.keychain, 'deleteSecret').mockImplementationOnce(failWrite);
    await expect(actions.signOut()).rejects.toThrow();

    await device.restart();

    await expectEmptyPhone();
  });
});

describe('a refused refresh', () => {
  let otherTokens;

  beforeEach(async () => {
    otherTokens = server.users.createSession(server.users.findOrCreateUser('other@example.com'));
    server.users.revokeAllSessions(user);
    await device.actions.createTag('kids');
    await waitUntil(() => expect(device.sessionStatus).toBe('expired'));
  });

  it('keeps the outbox across a restart', async () => {
    await device.restart();

    expect([device.sessionStatus, device.syncStatus.unsentCount]).toEqual(['expired', 1]);
  });

  it('sends the outbox after the same user signs in', async () => {
    await device.signIn(server.users.createSession(user));

    expect(user.records.listRecords('tag')).toHaveLength(1);
  });

  it("counts unsent changes as lost only for another user's sign-in", () => {
    const counts = [server.users.createSession(user), otherTokens].map(
      actions.countChangesLostBySignIn,
    );

    expect(counts).toEqual([0, 1]);
  });

  it('passes nothing on to another user', async () => {
    await device.signIn(otherTokens);

    expect([device.collection.products.size, device.collection.tags.size]).toEqual([0, 0]);
  });
});

describe('deleteAccount', () => {
  it('deletes the account and clears the phone', async () => {
    await actions.deleteAccount();

    expect(server.users.findUser(user.email)).toBeUndefined();
    await expectEmptyPhone();
  });

  it('keeps the session when the request is lost', async () => {
    network.interceptRoute('DELETE /account', dropRequest);

    await expect(actions.deleteAccount()).rejects.toMatchObject({ code: 'network' });

    expect(device.sessionStatus).toBe('signedIn');
  });

  it('succeeds when it is repeated after a lost reply', async () => {
    const restoreNetwork = network.interceptRoute('DELETE /account', dropReply);
    await expect(actions.deleteAccount()).rejects.toThrow();
    restoreNetwork();

    await actions.deleteAccount();

    await expectEmptyPhone();
  });

  it('clears another phone at its next sync', async () => {
    server.users.deleteUser(user);

    await device.syncNow();

    await waitUntil(expectEmptyPhone);
  });
});

describe('temporary files', () => {
  it.each([
    ['launch', () => device.restart()],
    ['sign-out', () => actions.signOut()],
    ['account deletion', () => actions.deleteAccount()],
  ])('are deleted at %s', async (_event, runEvent) => {
    const deleteTemporaryFiles = jest.spyOn(device.services.imageFiles, 'deleteTemporaryFiles');

    await runEvent();

    expect(deleteTemporaryFiles).toHaveBeenCalled();
  });

  it('do not prevent sign-out when their deletion fails', async () => {
    device.services.imageFiles.deleteTemporaryFiles = () => Promise.reject(new Error('EACCES'));

    await actions.signOut();

    expect(device.sessionStatus).toBe('signedOut');
  });
});
