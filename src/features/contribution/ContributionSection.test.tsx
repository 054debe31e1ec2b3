import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProduct } from '../../../dev/testing/factories';
import { pressButton } from '../../../dev/testing/interactions';
import { dropRequest, holdNextReply, replyWithProblem } from '../../../dev/testing/interceptors';
import { renderApp } from '../../../dev/testing/renderApp';

const CREATE_ROUTE = 'POST /contributions';
const POLL_ROUTE = 'GET /contributions';
const SENT_TEXT = 'Sent. Thank you!';
const FAILED_TEXT = 'Your contribution couldn’t be sent.';
const product = buildProduct({
  name: 'Oat drink',
  barcode: '5901234123457',
  imageKey: randomUUID(),
});

async function renderSheet(options) {
  const app = await renderApp({
    products: [product],
    profile: { contributeOptIn: true },
    ...options,
  });
  await pressButton(/Oat drink/);
  await pressButton(/^Contribute/);
  return app;
}

function listRequestBodies(network) {
  return network.listRequests(CREATE_ROUTE).map(({ body }) => JSON.parse(body));
}

it('leaves the photo out by default', async () => {
  const { network } = await renderSheet();

  await pressButton('Publish');

  await screen.findByText(SENT_TEXT);
  expect(listRequestBodies(network)).toMatchObject([
    { productId: product.id, includeImage: false },
  ]);
});

it('includes the photo when the user confirms that they took it', async () => {
  const { network } = await renderSheet();
  await fireEvent(
    screen.getByRole('switch', { name: 'I took this photo myself' }),
    'valueChange',
    true,
  );

  await pressButton('Publish');

  await screen.findByText(SENT_TEXT);
  expect(listRequestBodies(network)).toMatchObject([{ includeImage: true }]);
});

it('waits until the opt-in has reached the server', async () => {
  const pushPermission = Promise.withResolvers();
  await renderSheet({
    profile: { contributeOptIn: false },
    async beforeLaunch({ device, network }) {
      device.setOnline(false);
      await device.account.actions.updateProfile({ contributeOptIn: true });
      network.interceptRoute('POST /sync/push', (forward) => pushPermission.promise.then(forward));
    },
  });
  await pressButton('Publish');
  await screen.findByText('Sending…');

  pushPermission.resolve();

  expect(await screen.findByText(SENT_TEXT)).toBeOnTheScreen();
});

it('publishes nothing while the server has an older name than the sheet showed', async () => {
  const { network } = await renderSheet({
    async beforeLaunch(backend) {
      backend.network.interceptRoute('POST /sync/push', dropRequest);
      await backend.device.account.actions.updateProduct(product.id, { name: 'Oat drink barista' });
    },
  });

  await pressButton('Publish');

  await screen.findByText(FAILED_TEXT);
  expect(listRequestBodies(network)).toEqual([]);
});

it('names the missing connection when offline', async () => {
  await renderSheet({
    fakeState: { isOnline: false },
    beforeLaunch: ({ network }) => network.interceptRoute('', dropRequest),
  });

  await pressButton('Publish');

  expect(await screen.findByRole('alert')).toHaveTextContent(/when you’re online/);
});

it('succeeds on Retry after a refusal', async () => {
  const { network } = await renderSheet();
  const stopRefusing = network.interceptRoute(
    CREATE_ROUTE,
    replyWithProblem(503, 'service_unavailable'),
  );
  await pressButton('Publish');
  await screen.findByText(FAILED_TEXT);
  stopRefusing();

  await pressButton('Retry');
  await pressButton('Publish');

  expect(await screen.findByText(SENT_TEXT)).toBeOnTheScreen();
});

it('resumes polling a pending contribution after a relaunch', async () => {
  const { network, relaunch } = await renderSheet();
  holdNextReply(network, POLL_ROUTE);
  await pressButton('Publish');
  await waitFor(() => expect(network.listRequests(POLL_ROUTE)).toHaveLength(1));

  await relaunch();
  await pressButton(/Oat drink/);

  expect(await screen.findByText(SENT_TEXT)).toBeOnTheScreen();
});

it('fails a pending contribution that the server no longer knows', async () => {
  const { network } = await renderSheet();
  network.interceptRoute(POLL_ROUTE, replyWithProblem(404, 'not_found'));

  await pressButton('Publish');

  expect(await screen.findByText(FAILED_TEXT)).toBeOnTheScreen();
});
