import { buildProduct, expect, generateBarcode, test } from '../support';

test('check 11: Contribute is disabled until the user opts in, and then sends the product', async ({
  openApp,
  openFoodFacts,
}) => {
  const barcode = generateBarcode();
  const { page } = await openApp({
    products: [buildProduct({ name: 'Rye crackers', brand: 'Knusper', barcode })],
  });
  const productRow = page.getByRole('button', { name: 'Rye crackers' });
  const contributeButton = page.getByRole('button', { name: /^Contribute/ });

  await productRow.click();

  await expect(contributeButton).toBeDisabled();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Contribute anonymously' }).click();
  await page.getByRole('tab', { name: 'Products' }).click();
  await productRow.click();
  await contributeButton.click();
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByText('Sent. Thank you!')).toBeVisible();
  expect(await openFoodFacts.listWrites(barcode)).toMatchObject([
    { fields: { code: barcode, product_name_en: 'Rye crackers', add_brands: 'Knusper' } },
  ]);
});
