import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../../../dev/testing/interactions';
import { replyWithJson } from '../../../../dev/testing/interceptors';
import {
  BARCODE,
  expectSavedProduct,
  holdLookups,
  rateAndSave,
  renderNewProduct,
  replyWithOatDrink,
} from '../../../../dev/testing/productForm';
import { LOOKUP_ROUTE, renderApp } from '../../../../dev/testing/renderApp';
import { renderScanner } from '../../../../dev/testing/scanning';
import { de } from '../../../i18n/de';
import { DISMISSED_LOOKUP_FIELDS } from '../../lookup/lookupChanges';

function typeBarcode(barcode = BARCODE) {
  return fillFields({ 'Barcode (optional)': barcode });
}

async function renderPrefilledForm() {
  const app = await renderNewProduct();
  app.network.interceptRoute(LOOKUP_ROUTE, replyWithOatDrink);
  await typeBarcode();
  await screen.findByText('Found in Open Food Facts');
  return app;
}

it('fills only the fields that are still empty when the answer arrives', async () => {
  const releaseLookups = holdLookups(await renderNewProduct());
  await typeBarcode();
  await fillFields({ Name: 'My oat milk' });

  releaseLookups();

  await screen.findByDisplayValue('Nordhafer');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('My oat milk');
});

it('prefills the name in the language of the app', async () => {
  const { network } = await renderApp({ profile: { language: 'de' } });
  network.interceptRoute(LOOKUP_ROUTE, replyWithOatDrink);
  await pressButton(de.products.addManually);

  await typeBarcode();

  expect(await screen.findByDisplayValue('Haferdrink Barista')).toBeOnTheScreen();
});

it('stores the Premium fields for a free user too', async () => {
  const app = await renderPrefilledForm();

  await rateAndSave();

  await expectSavedProduct(app, { lookupStatus: 'found', isOrganic: true });
});

it('does not save a looked-up brand that the user has erased', async () => {
  const app = await renderPrefilledForm();
  await fillFields({ Brand: '' });

  await rateAndSave();

  await expectSavedProduct(app, { lookupStatus: 'found', brand: null });
});

it('closes without a question when only the lookup has filled the form', async () => {
  const { network, scanBarcode } = await renderScanner();
  network.interceptRoute(LOOKUP_ROUTE, replyWithOatDrink);
  await scanBarcode(BARCODE);
  await screen.findByText('Found in Open Food Facts');

  await pressButton('Close');

  expect(screen.queryByText('New product', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('empties the prefilled fields when the barcode changes', async () => {
  await renderPrefilledForm();

  await typeBarcode('');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

it('removes all looked-up data, but not what the user typed, in one action', async () => {
  const app = await renderPrefilledForm();
  await fillFields({ Name: 'Rye bread' });

  await pressButton(/Wrong product/);
  await rateAndSave();

  await expectSavedProduct(app, { ...DISMISSED_LOOKUP_FIELDS, name: 'Rye bread', brand: null });
});

it('records that Open Food Facts does not know the barcode', async () => {
  const app = await renderNewProduct();
  await fillFields({ 'Barcode (optional)': BARCODE, Name: 'Rye bread' });
  await screen.findByText('Not in Open Food Facts yet');

  await rateAndSave();

  await expectSavedProduct(app, { lookupStatus: 'notFound' });
});

it('finds the product on a retry after the service was busy', async () => {
  const { network } = await renderNewProduct();
  network.interceptRoute(LOOKUP_ROUTE, replyWithJson('', 503));
  await typeBarcode();
  await screen.findByText('Open Food Facts is busy');
  network.interceptRoute(LOOKUP_ROUTE, replyWithOatDrink);

  await pressButton('Retry lookup');

  expect(await screen.findByDisplayValue('Oat drink barista')).toBeOnTheScreen();
});
