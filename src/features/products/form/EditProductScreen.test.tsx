import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildProduct, buildTag } from '../../../../dev/testing/factories';
import { fillFields, pressButton } from '../../../../dev/testing/interactions';
import { listPushedBatches } from '../../../../dev/testing/interceptors';
import {
  BARCODE,
  expectSavedProduct,
  replyWithOatDrink,
} from '../../../../dev/testing/productForm';
import { LOOKUP_ROUTE, renderApp } from '../../../../dev/testing/renderApp';

async function renderEditProduct(product, tags = []) {
  const app = await renderApp({ products: [product], tags });
  await pressButton(new RegExp(product.name));
  await pressButton('Edit');
  await screen.findByText('Edit product');
  return app;
}

async function triggerPull({ controls }) {
  await act(() => controls.setState({ isOnline: false }));
  await act(() => controls.setState({ isOnline: true }));
}

it('sends only the changed field', async () => {
  const tag = buildTag();
  const product = buildProduct({ barcode: '036000291452', tagIds: [tag.id, buildTag().id] });
  const app = await renderEditProduct(product, [tag]);

  await fillFields({ Notes: 'Foams well' });
  await pressButton('Save');

  await expectSavedProduct(app, { notes: 'Foams well' });
  expect(listPushedBatches(app.network)).toMatchObject([[{ changedFields: ['notes'] }]]);
});

it('keeps an edit that another device made while the form was open', async () => {
  const product = buildProduct();
  const app = await renderEditProduct(product);
  app.account.records.putRecord('product', { ...product, name: 'Oat milk' });
  await triggerPull(app);
  await screen.findAllByText('Oat milk', { includeHiddenElements: true });

  await fillFields({ Notes: 'Foams well' });
  await pressButton('Save');

  await expectSavedProduct(app, { name: 'Oat milk', notes: 'Foams well' });
});

it('says when the product was deleted on another device', async () => {
  const product = buildProduct();
  const app = await renderEditProduct(product);

  app.account.records.deleteRecord('product', product.id);
  await triggerPull(app);

  expect(await screen.findByText('This product is gone')).toBeOnTheScreen();
});

it('asks before it discards the removal of a tag', async () => {
  const tag = buildTag();
  await renderEditProduct(buildProduct({ tagIds: [tag.id] }), [tag]);
  await fireEvent.press(screen.getByRole('checkbox', { name: tag.name }));

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes without a question when a change was reverted', async () => {
  const tag = buildTag();
  await renderEditProduct(buildProduct(), [tag]);
  await fireEvent.press(screen.getByRole('checkbox', { name: tag.name }));
  await fireEvent.press(screen.getByRole('checkbox', { name: tag.name }));

  await pressButton('Close');

  expect(await screen.findByRole('heading', { name: 'Oat drink' })).toBeOnTheScreen();
});

it('shows a saved barcode read-only', async () => {
  await renderEditProduct(buildProduct({ barcode: BARCODE }));

  expect(screen.getByText('4 012345 678901')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Barcode (optional)')).not.toBeOnTheScreen();
});

it('looks up a barcode that is added to a product', async () => {
  const app = await renderEditProduct(buildProduct({ name: 'My oat milk' }));
  app.network.interceptRoute(LOOKUP_ROUTE, replyWithOatDrink);

  await fillFields({ 'Barcode (optional)': BARCODE });
  await screen.findByText('Found in Open Food Facts');
  await pressButton('Save');

  await expectSavedProduct(app, { barcode: BARCODE, name: 'My oat milk', brand: 'Nordhafer' });
});

it('removes both the own photo and the looked-up picture', async () => {
  const imageUrlRemote = 'https://images.example.com/front.jpg';
  const app = await renderEditProduct(
    buildProduct({ imageKey: crypto.randomUUID(), imageUrlRemote }),
  );

  await pressButton('Change photo');
  await pressButton('Remove photo');
  await pressButton('Save');

  await expectSavedProduct(app, { imageKey: null, imageUrlRemote: null });
});
