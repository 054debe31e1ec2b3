import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProduct, buildPurchase } from '../../../dev/testing/factories';
import { fillFields, pressButton } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import { getToday } from './calendarDate';

const product = buildProduct({ name: 'Oat drink' });

async function openNewPurchase(options = {}) {
  const app = await renderApp({ products: [product], ...options });
  await pressButton(/Oat drink/);
  await pressButton('Add purchase');
  return app;
}

async function openExistingPurchase() {
  const purchase = buildPurchase({ productId: product.id, store: 'Frischeck', price: '1.99' });
  const app = await renderApp({ products: [product], purchases: [purchase] });
  await pressButton(/Oat drink/);
  await pressButton(/^Frischeck/);
  return app;
}

it('saves a purchase with today’s date and the profile’s currency', async () => {
  const { account } = await openNewPurchase({ profile: { currency: 'CHF' } });
  await fillFields({ Price: '1,9', Store: ' Frischeck ' });

  await pressButton('Save');

  await waitFor(() =>
    expect(account.records.listRecords('purchase')).toMatchObject([
      { price: '1.90', currency: 'CHF', store: 'Frischeck', date: getToday() },
    ]),
  );
});

it('names the cause of an ambiguous price', async () => {
  await openNewPurchase();
  await fillFields({ Price: '1,999', Store: 'Frischeck' });

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/cents or thousands/);
});

it('asks for the store', async () => {
  await openNewPurchase();
  await fillFields({ Price: '1.99', Store: '  ' });

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter the store.');
});

it('preselects the store last used today', async () => {
  const purchase = buildPurchase({ productId: product.id, store: 'Marktkorb', date: getToday() });

  await openNewPurchase({ purchases: [purchase] });

  expect(screen.getByLabelText('Store')).toHaveDisplayValue('Marktkorb');
});

it.each([
  ['500 g', '€3.98/kg'],
  ['6 x 1,5 l', '€0.22/l'],
  ['10 Stück', '€0.20 each'],
  ['500 pieces', '< €0.01 each'],
])('shows 1.99 for %j as %s', async (label, expected) => {
  await openNewPurchase();

  await fillFields({ Price: '1.99', 'Quantity (optional)': label });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('finds a currency by its name', async () => {
  await openNewPurchase();
  await pressButton('Currency, EUR');
  await fillFields({ 'Search currencies': 'zloty' });

  await fireEvent.press(await screen.findByRole('radio', { name: /PLN/ }));

  expect(screen.getByRole('button', { name: 'Currency, PLN' })).toBeOnTheScreen();
});

it('asks before it discards a typed price', async () => {
  await openNewPurchase();
  await fillFields({ Price: '1.99' });

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Price')).toHaveDisplayValue('1.99');
});

it('shows an edited price on Detail', async () => {
  await openExistingPurchase();
  await fillFields({ Price: '2.49' });

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Frischeck.*€2\.49/ })).toBeOnTheScreen();
});

it('deletes a purchase', async () => {
  await openExistingPurchase();

  await pressButton('Delete purchase');

  expect(await screen.findByText('No purchases yet')).toBeOnTheScreen();
});

it('restores a deleted purchase on Undo', async () => {
  await openExistingPurchase();
  await pressButton('Delete purchase');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /^Frischeck/ })).toBeOnTheScreen();
});
