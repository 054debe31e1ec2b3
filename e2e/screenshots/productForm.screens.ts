import type { TFunction } from 'i18next';

import { pressButton } from '../support/accountSteps';
import {
  buildSampleProduct,
  buildSampleRecords,
  buildTag,
  type Device,
  expect,
  generateBarcode,
  SAMPLE_PRODUCTS,
  test,
} from '../support/screenshots';

const LONG_NAME = 'Extra dark single-origin chocolate with sea salt '.repeat(3).slice(0, 120);

async function scanBarcode({ page, showBarcode }: Device, t: TFunction, barcode: string) {
  await pressButton(page, t('products.scan'));
  await showBarcode(barcode);
  await expect(page.getByRole('heading', { name: t('productForm.newTitle') })).toBeVisible();
}

test('lookup found', async ({ openApp, capture, t }) => {
  const device = await openApp({
    tags: [buildTag({ name: 'snacks' }), buildTag({ name: 'kids' })],
  });
  const { page } = device;
  await scanBarcode(device, t, SAMPLE_PRODUCTS.darkChocolate.barcode);
  await expect(page.getByText(t('lookup.status.found'))).toBeVisible();
  await capture('new-product-found');

  await page.getByRole('radio', { name: t('rating.label.green') }).click();
  await page.getByRole('checkbox', { name: 'snacks' }).click();
  await page.getByRole('link', { name: t('lookup.credit') }).scrollIntoViewIfNeeded();
  await capture('new-product-rated');

  await pressButton(page, t('productForm.photo.change'));
  await capture('new-product-photo-sheet');
  await pressButton(page, t('common.close'));

  await page.getByRole('button', { name: t('lookup.wrongProduct') }).click();
  await capture('new-product-dismissed');

  await pressButton(page, t('common.close'));
  await capture('new-product-discard');
});

test('lookup without a result', async ({ openApp, openFoodFacts, capture, t }) => {
  const device = await openApp();
  const { page } = device;
  const barcode = generateBarcode();
  await scanBarcode(device, t, barcode);
  await expect(page.getByText(t('lookup.causes.unknown'))).toBeVisible();
  await capture('new-product-not-found');

  await openFoodFacts.setFault(barcode, { status: 503 });
  await pressButton(page, t('lookup.retry'));
  await expect(page.getByText(t('lookup.causes.busy'))).toBeVisible();
  await capture('new-product-busy');

  await device.setOffline(true);
  await pressButton(page, t('lookup.retry'));
  await capture('new-product-offline');

  await device.setOffline(false);
  await openFoodFacts.setFault(barcode, { delayMs: 60_000 });
  await pressButton(page, t('lookup.retry'));
  await capture('new-product-looking-up');

  await expect(page.getByText(t('lookup.causes.timeout'))).toBeVisible({ timeout: 15_000 });
  await capture('new-product-timeout');
});

test('manual entry', async ({ openApp, capture, t }) => {
  const { page } = await openApp({ products: [buildSampleProduct('pesto', { name: LONG_NAME })] });
  await pressButton(page, t('products.addManually'));
  await capture('new-product-manual');

  const barcodeField = page.getByRole('textbox', { name: t('productForm.barcode') });
  await barcodeField.fill(SAMPLE_PRODUCTS.pesto.barcode);
  await page.getByText(t('rating.youRated.green')).scrollIntoViewIfNeeded();
  await capture('new-product-barcode-owned');

  await barcodeField.fill('4012345678902');
  await pressButton(page, t('common.save'));
  await capture('new-product-field-errors');
});

test('camera', async ({ openApp, capture, t }) => {
  const { page, setControls } = await openApp(buildSampleRecords(1));
  await pressButton(page, t('products.addManually'));
  await pressButton(page, t('productForm.photo.add'));
  await setControls({ cameraPermission: 'undetermined', permissionResponse: 'undetermined' });
  await pressButton(page, t('productForm.photo.take'));
  await capture('new-product-camera-asking');

  await setControls({ cameraPermission: 'denied' });
  await capture('new-product-camera-denied');

  await setControls({ cameraPermission: 'granted', cameraCondition: 'missing' });
  await capture('new-product-camera-missing');

  await setControls({ cameraCondition: 'working' });
  await capture('new-product-camera-live');

  await pressButton(page, t('productForm.camera.shutter'));
  await expect(page.getByRole('button', { name: t('productForm.photo.change') })).toBeEnabled();
  await capture('new-product-own-photo');
});

test('first tag', async ({ openApp, capture, t }) => {
  const { page } = await openApp({ products: [buildSampleProduct('pesto')] });
  await pressButton(page, t('products.addManually'));
  await pressButton(page, t('productForm.tags.new'));
  await capture('new-product-tags-empty');

  await page.getByRole('textbox', { name: t('productForm.tags.name') }).fill('weekend baking');
  await capture('new-product-tags-create');
});

test('free limit and many tags', async ({ openApp, capture, t }) => {
  const device = await openApp(buildSampleRecords(20));
  await scanBarcode(device, t, generateBarcode());
  await capture('new-product-limit');

  await pressButton(device.page, t('productForm.tags.add'));
  await device.page.getByRole('checkbox').nth(1).click();
  await capture('new-product-tags-list');
});

test('edit', async ({ openApp, capture, t }) => {
  const tags = ['pasta', 'quick dinners for busy weekday'].map((name) => buildTag({ name }));
  const product = buildSampleProduct('pesto', {
    name: LONG_NAME,
    rating: 'yellow',
    notes: 'A little oily. Fine on pasta, but the one from the deli counter is better.',
    tagIds: tags.map(({ id }) => id),
  });
  const { page } = await openApp({ products: [product], tags });
  await page.getByRole('button', { name: LONG_NAME }).click();
  await pressButton(page, t('detail.edit'));
  await capture('edit-product');

  await pressButton(page, t('common.close'));
  await page.getByRole('link', { name: t('lookup.credit') }).scrollIntoViewIfNeeded();
  await capture('detail-lookup-found');

  await page.getByRole('button', { name: t('lookup.wrongProduct') }).click();
  await capture('detail-lookup-dismissed');
});
