import { expect, SAMPLE_PRODUCTS, test } from '../support';

test('check 2: a known barcode is prefilled, saved green and counted as 1/20', async ({
  openApp,
}) => {
  const { page, showBarcode } = await openApp();

  await page.getByRole('button', { name: 'Scan' }).click();
  await showBarcode(SAMPLE_PRODUCTS.oatDrink.barcode);

  await expect(page.getByRole('heading', { name: 'New product' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Oat drink barista');
  await expect(page.getByRole('textbox', { name: 'Brand' })).toHaveValue('Nordhafer');
  const picture = page.getByRole('button', { name: 'Change photo' }).locator('img');
  await expect(picture).toHaveJSProperty('naturalWidth', 400);

  await page.getByRole('radio', { name: 'Buy again' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /Oat drink barista.*Buy again/ })).toHaveCount(1);
  await expect(page.getByText('1/20')).toBeVisible();
});
