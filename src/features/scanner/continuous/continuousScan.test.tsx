import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildProduct, buildPurchase } from '../../../../dev/testing/factories';
import { fillFields, pressButton } from '../../../../dev/testing/interactions';
import { renderScanner } from '../../../../dev/testing/scanning';
import { getToday } from '../../purchases/calendarDate';

const crisps = buildProduct({
  name: 'Truffle crisps',
  rating: 'red',
  notes: 'Too salty',
  barcode: '4012345100020',
});
const pesto = buildProduct({ name: 'Pesto', rating: 'yellow', barcode: '4012345100037' });
const cheese = buildProduct({ name: 'Cheese', barcode: '2406024003177' });
const purchases = [
  buildPurchase({
    productId: crisps.id,
    store: 'Frischeck',
    price: '2.79',
    quantityLabel: '150 g',
  }),
  buildPurchase({ productId: cheese.id, store: 'Frischeck', quantityLabel: '212 g' }),
];

async function renderCard(product = crisps) {
  const app = await renderScanner({
    products: [crisps, pesto, cheese],
    purchases,
    preferences: { isContinuousScan: true },
  });
  await app.scanBarcode(product.barcode);
  return app;
}

async function renderPriceField(priceText, product = crisps) {
  const app = await renderCard(product);
  await pressButton('Add price');
  await fillFields({ Store: 'frischeck ' });
  await pressButton('Continue');
  await fillFields({ Price: priceText });
  return app;
}

function waitForNewPurchase({ records }) {
  return waitFor(() => {
    const purchase = records.listRecords('purchase').find(({ date }) => date === getToday());
    expect(purchase).toBeDefined();
    return purchase;
  });
}

function setKeyboardVisible(isVisible) {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible }));
}

beforeEach(() => setKeyboardVisible(false));

it('is remembered after a relaunch', async () => {
  const { relaunch } = await renderScanner();
  await fireEvent(screen.getByRole('switch', { checked: false }), 'valueChange', true);

  await relaunch();
  await pressButton('Scan');

  expect(screen.getByRole('switch', { name: 'Keep scanning' })).toBeChecked();
});

it('shows the rating, name, note and latest price over the active camera', async () => {
  const { getCameraProps } = await renderCard();

  for (const text of ['You rated this red', 'Truffle crisps', 'Too salty', 'Last paid €2.79']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(getCameraProps().isActive).toBe(true);
});

it('drops the note but keeps the name above the keyboard', async () => {
  setKeyboardVisible(true);

  await renderCard();

  expect(screen.getByText('Truffle crisps')).toBeOnTheScreen();
  expect(screen.queryByText('Too salty')).not.toBeOnTheScreen();
});

it('does not reopen a closed form for a pack that is still in view', async () => {
  const { scanBarcode } = await renderCard();
  await scanBarcode('5901234123457');
  await screen.findByText('Not found — enter details');
  await pressButton('Close');

  await scanBarcode('5901234123457');

  expect(screen.getByRole('heading', { name: 'Scan a barcode' })).toBeOnTheScreen();
});

it('saves a price with the trip and the previous quantity label', async () => {
  const { account } = await renderPriceField('2,49');

  await pressButton('Save price');

  expect(await waitForNewPurchase(account)).toMatchObject({
    productId: crisps.id,
    price: '2.49',
    store: 'Frischeck',
    currency: 'EUR',
    quantityLabel: '150 g',
  });
});

it('does not reuse the weight of another pack of weighed goods', async () => {
  const { account } = await renderPriceField('4.52', cheese);

  await pressButton('Save price');

  expect(await waitForNewPurchase(account)).toMatchObject({ quantityLabel: null });
});

it('removes a saved price on Undo', async () => {
  await renderPriceField('249');
  await pressButton('Save price');
  await screen.findByText('Last paid €249.00');

  await pressButton('Undo');

  expect(await screen.findByText('Last paid €2.79')).toBeOnTheScreen();
});

it('keeps an ambiguous price and names the cause', async () => {
  await renderPriceField('1,999');

  await pressButton('Save price');

  expect(screen.getByRole('alert')).toHaveTextContent(/cents or thousands/);
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('1,999');
});

describe('an unsaved price', () => {
  it('stays with its product when the next pack comes into view', async () => {
    const { scanBarcode } = await renderPriceField('2,4');

    await scanBarcode(pesto.barcode);

    expect(screen.getByText('Truffle crisps')).toBeOnTheScreen();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('2,4');
  });

  it('lets scanning resume once it is cleared', async () => {
    const { scanBarcode } = await renderPriceField('2,4');
    await fillFields({ Price: '' });

    await scanBarcode(pesto.barcode);

    expect(screen.getByText('You rated this yellow')).toBeOnTheScreen();
  });

  it('needs confirmation before the scanner closes', async () => {
    await renderPriceField('2,4');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('survives a visit to Detail', async () => {
    await renderPriceField('2,4');
    await pressButton(/Truffle crisps/);

    await pressButton('Scan next');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('2,4');
  });

  it('does not pass to the next product when its own is deleted on another device', async () => {
    const { account, server, scanBarcode } = await renderPriceField('2,4');
    account.records.deleteRecord('product', crisps.id);
    server.emitChanged(account);
    await screen.findByLabelText('Or type the number');

    await scanBarcode(pesto.barcode);

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('');
  });
});
