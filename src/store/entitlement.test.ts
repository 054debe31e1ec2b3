import { failWrite } from '../../dev/testing/memoryDisk';
import { startTestAccount } from '../../dev/testing/testAccount';

const DAY_MS = 86_400_000;

let device, server, user;

beforeEach(async () => {
  ({ device, server, user } = await startTestAccount());
});

function getEntitlement() {
  return device.account.entitlement.getState();
}

/** The status once the check that is in flight has ended. */
async function readStatus() {
  await new Promise(setImmediate);
  return getEntitlement().status;
}

function buildAnswer(remainingDays) {
  const expiresAt = new Date(Date.now() + remainingDays * DAY_MS).toISOString();
  return { productId: 'premium_monthly', expiresAt };
}

async function launchWithStoreAnswer(answer) {
  jest.spyOn(device.services.billing, 'getEntitlement').mockResolvedValueOnce(answer);
  await device.restart();
  await readStatus();
}

it('starts as free', async () => {
  expect(await readStatus()).toBe('free');
});

it.each([
  ['succeed', 'premium'],
  ['cancel', 'free'],
  ['pending', 'free'],
])('has after a purchase with outcome %s the status %s', async (billingOutcome, expectedStatus) => {
  device.controls.setState({ billingOutcome });

  await getEntitlement().purchase('yearly');

  expect(getEntitlement().status).toBe(expectedStatus);
});

it('unlocks a purchase even when storing it fails', async () => {
  device.disk.beforeWrite = failWrite;

  await getEntitlement().purchase('yearly');

  expect(getEntitlement().status).toBe('premium');
});

it('ignores a check that started before a purchase', async () => {
  const check = Promise.withResolvers();
  await launchWithStoreAnswer(check.promise);
  await getEntitlement().purchase('yearly');

  check.resolve(null);

  expect(await readStatus()).toBe('premium');
});

it('restores a subscription', async () => {
  await device.services.billing.setSubscription(buildAnswer(20));

  expect([await getEntitlement().restore(), getEntitlement().status]).toEqual([true, 'premium']);
});

it('learns of a lapse on foreground', async () => {
  await launchWithStoreAnswer(buildAnswer(20));

  device.setForeground(true);

  expect(await readStatus()).toBe('lapsed');
});

it('stays premium in a grace period that the store confirms', async () => {
  await launchWithStoreAnswer(buildAnswer(-2));

  expect(await readStatus()).toBe('premium');
});

describe('offline', () => {
  it.each([
    ['20 days left', buildAnswer(20)],
    ['no known expiry', { productId: 'premium_monthly', expiresAt: null }],
  ])('stays premium after a cold start with %s', async (_description, answer) => {
    await launchWithStoreAnswer(answer);
    device.setOnline(false);

    await device.restart();

    expect(await readStatus()).toBe('premium');
  });

  it('lapses at the expiry while the app is open', async () => {
    await launchWithStoreAnswer(buildAnswer(20));
    device.setOnline(false);

    device.clock.advanceTime(20 * DAY_MS);

    expect(await readStatus()).toBe('lapsed');
  });

  it('is free again after sign-out', async () => {
    await getEntitlement().purchase('yearly');
    device.setOnline(false);

    await device.runtime.sessionActions.signOut();
    await device.signIn(server.users.createSession(user));

    expect(await readStatus()).toBe('free');
  });
});
