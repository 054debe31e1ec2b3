import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildProduct } from '../../../dev/testing/factories';
import { pressButton } from '../../../dev/testing/interactions';
import { dropRequest, replyWithProblem, stallRequest } from '../../../dev/testing/interceptors';
import { renderApp, TEST_EMAIL } from '../../../dev/testing/renderApp';

const pesto = buildProduct({ name: 'Pesto' });

async function openSyncStatus() {
  await pressButton('Settings');
  await pressButton(new RegExp(TEST_EMAIL));
}

/** The photo of `pesto` has been refused ten times, with seven changes queued behind it. */
async function renderWithFailedUpload() {
  let acceptUploads;
  const app = await renderApp({
    products: [pesto],
    async beforeLaunch({ device, network }) {
      acceptUploads = network.interceptRoute('PUT /media', replyWithProblem(422, 'invalid_image'));
      const imageKey = await device.account.importImage('file:///photo.jpg');
      await device.actions.updateProduct(pesto.id, { imageKey });
      for (const index of range(7)) await device.actions.createTag(`Tag ${index}`);
      await device.exhaustAttempts();
    },
  });
  return { ...app, acceptUploads };
}

describe('one failed item', () => {
  it('is the only change left, and shows its product and reason', async () => {
    await renderWithFailedUpload();
    await screen.findByText('1 change couldn’t sync');

    await pressButton('Details');

    expect(
      await screen.findByText('The photo wasn’t accepted. Try a different one.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Pesto')).toBeOnTheScreen();
    expect(screen.getByText('1')).toBeOnTheScreen();
  });

  it.each(['Retry Pesto', 'Sync now'])('is sent by the button "%s"', async (buttonName) => {
    const { acceptUploads } = await renderWithFailedUpload();
    await pressButton('Details');

    acceptUploads();
    await pressButton(buttonName);

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('marks its row, which leads to the reason', async () => {
    await renderWithFailedUpload();

    await pressButton('Pesto, Buy again, Not synced');

    expect(await screen.findByText(/^Not synced\. The photo wasn’t accepted/)).toBeOnTheScreen();
  });
});

describe('the banner on Products', () => {
  it('reports being offline', async () => {
    await renderApp({ products: [pesto], fakeState: { isOnline: false } });

    expect(await screen.findByText('Offline. Changes are saved on this phone.')).toBeOnTheScreen();
  });

  it('reports a waiting change only after a delay', async () => {
    await renderApp({
      products: [pesto],
      async beforeLaunch({ device, network }) {
        device.setOnline(false);
        await device.actions.updateProduct(pesto.id, { rating: 'red' });
        network.interceptRoute('POST /sync/push', stallRequest);
      },
    });
    await screen.findByText('Pesto');
    expect(screen.queryByText('1 change waiting')).toBeNull();

    expect(await screen.findByText('1 change waiting')).toBeOnTheScreen();
  });
});

it('says when the last sync completed', async () => {
  await renderApp({
    fakeState: { isOnline: false },
    beforeLaunch({ device }) {
      device.clock.advanceTime(-3 * 60 * 60_000);
      return device.syncNow();
    },
  });

  await openSyncStatus();

  expect(await screen.findByText('3 hours ago')).toBeOnTheScreen();
});

it('reports that Sync now could not reach the server', async () => {
  await renderApp({
    beforeLaunch: ({ network }) => network.interceptRoute('GET /sync', dropRequest),
  });
  await openSyncStatus();

  await pressButton('Sync now');

  expect(await screen.findByText(/^Couldn’t sync/)).toBeOnTheScreen();
});
