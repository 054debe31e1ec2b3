import { buildSampleProduct, expect, SAMPLE_PRODUCTS, test } from '../support';

test('check 10: without camera permission, the Scanner explains why and takes a typed barcode', async ({
  openApp,
}) => {
  const { page, getControls } = await openApp(
    { products: [buildSampleProduct('pesto', { rating: 'yellow' })] },
    { controls: { cameraPermission: 'denied' } },
  );

  await page.getByRole('button', { name: 'Scan', exact: true }).click();

  await expect(page.getByText('Cartlight needs the camera to read barcodes')).toBeVisible();

  await page.getByRole('button', { name: 'Open Settings' }).click();

  expect(await getControls()).toMatchObject({ systemSettingsOpenCount: 1 });

  await page
    .getByRole('textbox', { name: 'Or type the number' })
    .fill(SAMPLE_PRODUCTS.pesto.barcode);
  await page.getByRole('button', { name: 'Find product' }).click();

  await expect(page.getByText('You rated this yellow')).toBeVisible();
});
