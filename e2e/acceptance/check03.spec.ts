import { buildSampleProduct, expect, SAMPLE_PRODUCTS, test } from '../support';

test('check 3: scanning an owned barcode shows its rating and adds no product', async ({
  openApp,
}) => {
  const products = [buildSampleProduct('oatDrink', { rating: 'green' })];
  const { page, account, showBarcode } = await openApp({ products });

  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await showBarcode(SAMPLE_PRODUCTS.oatDrink.barcode);

  await expect(page.getByText('You rated this green')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Oat drink barista' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('1/20')).toBeVisible();
  expect((await account.pullRecords()).products).toHaveLength(1);
});
