import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProduct, buildTag } from '../../../../dev/testing/factories';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { renderScanner } from '../../../../dev/testing/scanning';
import * as deletedRecordModule from '../../shared/DeletedRecordScreen';

const snacks = buildTag({ name: 'snacks' });
const crisps = buildProduct({
  name: 'Truffle crisps',
  rating: 'red',
  barcode: '4012345100020',
  imageUrlRemote: 'https://images.example/crisps.jpg',
  isOrganic: true,
  tagIds: [snacks.id],
});
const pretzels = buildProduct({ name: 'Pretzels', rating: 'green', tagIds: [snacks.id] });
const records = { products: [crisps, pretzels], tags: [snacks] };

async function renderDetail(options) {
  const app = await renderApp({ ...records, ...options });
  await pressButton(/Truffle crisps/);
  return app;
}

async function requestDeletion() {
  await pressButton('More actions');
  await pressButton('Delete product');
}

it('has no rating banner when opened from the list', async () => {
  await renderDetail();

  expect(screen.getByRole('heading', { name: 'Truffle crisps' })).toBeOnTheScreen();
  expect(screen.queryByText('You rated this red')).not.toBeOnTheScreen();
});

it('saves a changed rating', async () => {
  const { account } = await renderDetail({ products: [crisps] });
  await pressButton('Never again, change rating');

  await fireEvent.press(screen.getByRole('radio', { name: 'Acceptable' }));

  await waitFor(() =>
    expect(account.records.listRecords('product')).toMatchObject([{ rating: 'yellow' }]),
  );
});

it('shows the organic badge with Premium', async () => {
  await renderDetail({ premium: true });

  expect(screen.getByText('Organic')).toBeOnTheScreen();
});

it('hides the organic badge without Premium', async () => {
  await renderDetail();

  expect(screen.queryByText('Organic')).not.toBeOnTheScreen();
});

it('opens the picture in full screen', async () => {
  await renderDetail();

  await pressButton('Enlarge picture');

  expect(screen.getByLabelText('Picture of Truffle crisps')).toBeOnTheScreen();
});

it('opens a liked alternative', async () => {
  await renderDetail();

  await pressButton('Pretzels, Buy again');

  expect(screen.getByRole('heading', { name: 'Pretzels' })).toBeOnTheScreen();
});

it('is one step from the list after any number of scans', async () => {
  const { scanBarcode } = await renderScanner(records);
  await scanBarcode(crisps.barcode);
  await pressButton('Pretzels, Buy again');
  await pressButton('Scan next');
  await scanBarcode(crisps.barcode);

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Products' })).toBeOnTheScreen();
});

describe('deletion', () => {
  it('removes the product after confirmation', async () => {
    const { account } = await renderDetail({ products: [crisps] });
    await requestDeletion();

    await pressButton('Delete');

    await waitFor(() => expect(account.records.listRecords('product')).toEqual([]));
  });

  it('can be cancelled', async () => {
    await renderDetail();
    await requestDeletion();

    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Truffle crisps' })).toBeOnTheScreen();
  });

  it('on this device never renders the deleted-elsewhere screen', async () => {
    const deletedRecordScreen = jest.spyOn(deletedRecordModule, 'DeletedRecordScreen');
    await renderDetail();
    await requestDeletion();

    await pressButton('Delete');

    await screen.findByText('Product deleted');
    expect(deletedRecordScreen).not.toHaveBeenCalled();
  });

  it('on another device is explained', async () => {
    const { account, server } = await renderDetail();

    account.records.deleteRecord('product', crisps.id);
    server.emitChanged(account);

    expect(await screen.findByText('It was deleted on another device.')).toBeOnTheScreen();
  });
});
