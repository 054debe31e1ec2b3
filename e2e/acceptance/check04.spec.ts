import { buildSampleRecords, expect, SAMPLE_PRODUCTS, test } from '../support';

async function saveProductAtLimit(openApp) {
  const device = await openApp(buildSampleRecords(20));
  const { page } = device;
  await expect(page.getByText('20/20')).toBeVisible();
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await device.showBarcode(SAMPLE_PRODUCTS.coconutMilk.barcode);
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue(
    'Coconut milk',
  );
  await page.getByRole('radio', { name: 'Buy again' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Room for every product' })).toBeVisible();
  return device;
}

test('check 4: saving product 21 opens the Paywall and creates nothing', async ({ openApp }) => {
  const { page, restartApp } = await saveProductAtLimit(openApp);

  await restartApp();

  await expect(page.getByText('20/20')).toBeVisible();
});

test('check 4: the form survives the Paywall', async ({ openApp }) => {
  const { page } = await saveProductAtLimit(openApp);

  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('radio', { name: 'Buy again' })).toBeChecked();
});

test('check 4: subscribing saves the waiting product', async ({ openApp }) => {
  const { page, account } = await saveProductAtLimit(openApp);

  await page.getByRole('button', { name: 'Subscribe for €14.99 a year' }).click();

  await expect(page.getByRole('heading', { name: 'Coconut milk' })).toBeVisible();
  await expect.poll(async () => (await account.pullRecords()).products).toHaveLength(21);
});
