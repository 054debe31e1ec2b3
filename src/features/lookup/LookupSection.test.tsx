import { screen } from '@testing-library/react-native';

import { buildProduct } from '../../../dev/testing/factories';
import { pressButton } from '../../../dev/testing/interactions';
import { BARCODE, expectSavedProduct, replyWithOatDrink } from '../../../dev/testing/productForm';
import { LOOKUP_ROUTE, renderApp } from '../../../dev/testing/renderApp';

async function renderDetail(fields, options = {}) {
  const products = [buildProduct({ barcode: BARCODE, ...fields })];
  const app = await renderApp({ products, ...options });
  await pressButton(/Oat drink/);
  return app;
}

it('credits Open Food Facts for looked-up data', async () => {
  await renderDetail({ lookupStatus: 'found' });

  expect(await screen.findByRole('link', { name: /Open Food Facts \(ODbL/ })).toBeOnTheScreen();
});

it('removes the looked-up data', async () => {
  const app = await renderDetail({ lookupStatus: 'found', ingredientsText: 'Water, oats' });

  await pressButton(/Remove looked-up data/);

  await expectSavedProduct(app, { lookupStatus: 'dismissed', ingredientsText: null });
});

it('brings dismissed data back on request', async () => {
  const app = await renderDetail({ lookupStatus: 'dismissed' });
  app.network.interceptRoute(LOOKUP_ROUTE, replyWithOatDrink);

  await pressButton(/Retry lookup/);

  await expectSavedProduct(app, { lookupStatus: 'found', packageQuantity: '1 l' });
});

it('names the cause of a failed retry', async () => {
  await renderDetail({ lookupStatus: 'notFound' }, { fakeState: { isOnline: false } });

  await pressButton(/Retry lookup/);

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});
