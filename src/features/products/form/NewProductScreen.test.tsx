import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildProduct } from '../../../../dev/testing/factories';
import { fillFields, pressButton } from '../../../../dev/testing/interactions';
import { stallRequest } from '../../../../dev/testing/interceptors';
import {
  BARCODE,
  expectSavedProduct,
  rateAndSave,
  renderNewProduct,
} from '../../../../dev/testing/productForm';
import { ACCOUNT_DATABASE_NAME } from '../../../db/accountDatabase';

describe('validation', () => {
  it('requires a name and a rating', async () => {
    await renderNewProduct();
    await fillFields({ Name: '  ' });

    await pressButton('Save');

    expect(await screen.findByText('Enter the product’s name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose one of the three.')).toBeOnTheScreen();
  });

  it.each([
    ['Name', 121, 'Use at most 120 characters.'],
    ['Brand', 81, 'Use at most 80 characters.'],
    ['Notes', 2001, 'Use at most 2,000 characters.'],
  ])('refuses a %s of %i characters', async (label, length, message) => {
    await renderNewProduct();
    await fillFields({ [label]: 'a'.repeat(length) });

    await pressButton('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('refuses a barcode with a wrong check digit', async () => {
    await renderNewProduct();
    await fillFields({ 'Barcode (optional)': '4012345678902', Name: 'Rye bread' });

    await rateAndSave();

    expect(await screen.findByText(/One of the digits is wrong/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('stores a product without a barcode, with its text normalised', async () => {
    const app = await renderNewProduct();
    await fillFields({ Name: ' Rye  bread ', Brand: ' ', Notes: 'Crusty\nKeeps well\n' });

    await rateAndSave();

    const notes = 'Crusty\nKeeps well';
    await expectSavedProduct(app, { barcode: null, name: 'Rye bread', brand: null, notes });
  });

  it('stores a typed UPC-E code expanded', async () => {
    const app = await renderNewProduct();
    await fillFields({ 'Barcode (optional)': '0 425261 4', Name: 'Crackers' });

    await rateAndSave();

    await expectSavedProduct(app, { barcode: '0042100005264' });
  });

  it('can be repeated after a failed write', async () => {
    const app = await renderNewProduct();
    await fillFields({ Name: 'Rye bread' });
    const setMany = jest.spyOn(createAsyncStorage(ACCOUNT_DATABASE_NAME), 'setMany');
    setMany.mockRejectedValue(new Error('The disk is full'));
    await rateAndSave();
    await screen.findByText(/That couldn’t be saved/);
    setMany.mockRestore();

    await pressButton('Save');

    await expectSavedProduct(app, { name: 'Rye bread' });
  });

  it('opens the product while every request hangs', async () => {
    const { network } = await renderNewProduct();
    network.interceptRoute('', stallRequest);
    await fillFields({ 'Barcode (optional)': BARCODE, Name: 'Rye bread' });

    await rateAndSave();

    expect(await screen.findByRole('heading', { name: 'Rye bread' })).toBeOnTheScreen();
  });
});

it('leads from a typed barcode to the product that has it', async () => {
  await renderNewProduct({ products: [buildProduct({ barcode: BARCODE, name: 'Pesto' })] });
  await fillFields({ 'Barcode (optional)': `0${BARCODE}` });

  await pressButton('Open product');

  expect(await screen.findByRole('heading', { name: 'Pesto' })).toBeOnTheScreen();
});

it('keeps the typed text when the user declines to discard it', async () => {
  await renderNewProduct();
  await fillFields({ Name: 'Rye bread' });

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Rye bread');
});

describe('at the free limit', () => {
  const products = Array.from({ length: 20 }, () => buildProduct());

  async function saveProductAtLimit() {
    await renderNewProduct({ products });
    await fillFields({ Name: 'Rye bread' });
    await rateAndSave();
    await screen.findByText(/Rye bread is ready to save/);
  }

  it('says so before anything is typed', async () => {
    await renderNewProduct({ products });

    expect(await screen.findByText(/Your free plan is full at 20 products/)).toBeOnTheScreen();
  });

  it('keeps the form when the Paywall closes without a purchase', async () => {
    await saveProductAtLimit();

    await pressButton('Close');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Rye bread');
  });

  it('saves the form once Premium is unlocked', async () => {
    await saveProductAtLimit();

    await pressButton(/^Subscribe/);

    expect(await screen.findByRole('heading', { name: 'Rye bread' })).toBeOnTheScreen();
  });

  it('does not submit the form after a purchase that Save did not lead to', async () => {
    await renderNewProduct({ products });
    await pressButton('Get Premium');

    await pressButton(/^Subscribe/);

    await screen.findByLabelText('Name');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
