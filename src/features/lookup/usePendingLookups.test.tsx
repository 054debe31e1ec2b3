import { act, screen, waitFor } from '@testing-library/react-native';

import { buildProduct } from '../../../dev/testing/factories';
import { fillFields, pressButton } from '../../../dev/testing/interactions';
import {
  BARCODE,
  expectSavedProduct,
  holdLookups,
  rateAndSave,
  renderNewProduct,
  replyWithOatDrink,
} from '../../../dev/testing/productForm';
import { LOOKUP_ROUTE, renderApp } from '../../../dev/testing/renderApp';

const fakeState = { isOnline: false };

it('looks up a product that was saved offline when the connection returns', async () => {
  const app = await renderNewProduct({ fakeState });
  app.network.interceptRoute(LOOKUP_ROUTE, replyWithOatDrink);
  await fillFields({ 'Barcode (optional)': BARCODE, Name: 'My oat milk' });
  await rateAndSave();
  await screen.findByRole('heading', { name: 'My oat milk' });

  await act(() => app.controls.setState({ isOnline: true }));

  await expectSavedProduct(app, { name: 'My oat milk', brand: 'Nordhafer', lookupStatus: 'found' });
});

it('keeps a brand that is typed while the request is in flight', async () => {
  const products = [buildProduct({ barcode: BARCODE, lookupStatus: 'pending' })];
  const app = await renderApp({ products, fakeState });
  const releaseLookups = holdLookups(app);
  await act(() => app.controls.setState({ isOnline: true }));
  await waitFor(() => expect(app.network.listRequests(LOOKUP_ROUTE)).toHaveLength(1));
  await pressButton(/Oat drink/);
  await pressButton('Edit');
  await fillFields({ Brand: 'Marktkorb' });
  await pressButton('Save');

  releaseLookups();

  await expectSavedProduct(app, { brand: 'Marktkorb', lookupStatus: 'found' });
});

it('skips a product whose result another device has dismissed', async () => {
  const staleProduct = buildProduct({ barcode: BARCODE, lookupStatus: 'pending' });
  const pendingProduct = buildProduct({ barcode: '96385074', lookupStatus: 'pending' });
  const app = await renderApp({ products: [staleProduct, pendingProduct], fakeState });
  app.network.interceptRoute(LOOKUP_ROUTE, replyWithOatDrink);
  app.account.records.putRecord('product', { ...staleProduct, lookupStatus: 'dismissed' });

  await act(() => app.controls.setState({ isOnline: true }));

  await screen.findByText('Nordhafer');
  expect(app.network.listRequests(LOOKUP_ROUTE + BARCODE)).toEqual([]);
});
