import { screen, waitFor } from '@testing-library/react-native';

import { buildProduct, buildPurchase } from '../../../dev/testing/factories';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

const pesto = buildProduct({ name: 'Pesto' });
const records = { products: [pesto], purchases: [buildPurchase({ productId: pesto.id })] };

async function openExportSheet(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await pressButton('Export');
  return app;
}

it.each([
  [/^Products, CSV/, /^cartlight-products-[\d-]{10}\.csv$/, 'text/csv'],
  [/^Purchases, CSV/, /^cartlight-purchases-[\d-]{10}\.csv$/, 'text/csv'],
  [/^Everything, JSON/, /^cartlight-data-[\d-]{10}\.json$/, 'application/json'],
])('shares %s for a free user who is offline', async (buttonName, fileName, mimeType) => {
  const { controls } = await openExportSheet({ ...records, fakeState: { isOnline: false } });

  await pressButton(buttonName);

  await waitFor(() =>
    expect(controls.getState().sharedFiles).toEqual([
      {
        name: expect.stringMatching(fileName),
        mimeType,
        content: expect.stringContaining('Pesto'),
      },
    ]),
  );
});

it('disables an export that would have no rows', async () => {
  await openExportSheet({ products: [pesto] });

  expect(await screen.findByRole('button', { name: 'Purchases, No purchases yet' })).toBeDisabled();
});

it('reports a file that could not be shared', async () => {
  const sharing = { shareFile: () => Promise.reject(new Error('ENOSPC')) };
  await openExportSheet({ ...records, services: { sharing } });

  await pressButton(/^Everything/);

  expect(await screen.findByText(/^The file couldn’t be shared/)).toBeOnTheScreen();
});
