import { dropReply, replyWithProblem } from '../../dev/testing/interceptors';
import { startTestAccount } from '../../dev/testing/testAccount';

const REFRESH_ROUTE = 'POST /auth/refresh';

let device, network, server;

beforeEach(async () => {
  ({ device, network, server } = await startTestAccount());
  server.users.expireAccessTokens();
});

it('shares one refresh among simultaneous requests', async () => {
  const { api } = device.account;

  await Promise.all([api.pullPage(0), api.pullPage(0), api.pullPage(0)]);

  expect(network.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it('uses the refreshed tokens after a restart', async () => {
  await device.syncNow();

  await device.restart();
  await device.syncNow();

  expect(network.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it('does not use tokens that the keychain failed to store', async () => {
  jest.spyOn(device.services.keychain, 'writeSecret').mockRejectedValueOnce(new Error('locked'));
  await device.syncNow();

  await device.syncNow();

  const [firstRefresh, secondRefresh] = network.listRequests(REFRESH_ROUTE);
  expect(secondRefresh.body).toEqual(firstRefresh.body);
});

it.each([
  ['a lost reply', dropReply],
  ['a server error', replyWithProblem(503, 'service_unavailable')],
])('recovers from %s during the refresh', async (_description, interceptor) => {
  const restoreNetwork = network.interceptRoute(REFRESH_ROUTE, interceptor);
  await device.actions.createTag('kids');
  await device.syncNow();

  restoreNetwork();
  await device.syncNow();

  expect([device.sessionStatus, device.syncStatus.unsentCount]).toEqual(['signedIn', 0]);
});
