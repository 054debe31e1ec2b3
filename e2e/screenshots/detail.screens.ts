import { randomUUID } from 'node:crypto';

import type { TFunction } from 'i18next';

import {
  buildProduct,
  buildPurchase,
  buildSampleProduct,
  buildSampleRecords,
  type Device,
  expect,
  generateBarcode,
  SAMPLE_PRODUCTS,
  test,
} from '../support/screenshots';

const { oatDrink, pesto, truffleCrisps } = SAMPLE_PRODUCTS;

async function scanProduct(device: Device, t: TFunction, barcode: string): Promise<void> {
  await device.page.getByRole('button', { name: t('products.scan'), exact: true }).click();
  await device.showBarcode(barcode);
  await expect(device.page.getByRole('button', { name: t('detail.moreActions') })).toBeVisible();
}

test('Premium', async ({ openApp, capture, t }) => {
  const device = await openApp({ ...buildSampleRecords(12), isPremium: true });
  await scanProduct(device, t, oatDrink.barcode);
  await capture('detail-green-premium');

  await device.page.getByText(t('contribution.disabled.optedOut')).scrollIntoViewIfNeeded();
  await capture('detail-contribution-disabled');

  await device.page.getByRole('button', { name: t('detail.image.open') }).click();
  await capture('detail-image');
});

test('free', async ({ openApp, capture, t }) => {
  const device = await openApp(buildSampleRecords(12));
  const { page } = device;
  await scanProduct(device, t, truffleCrisps.barcode);
  await capture('detail-red-free');

  await page.getByRole('button', { name: t('rating.label.red') }).click();
  await capture('detail-rating-sheet');

  await page.getByRole('radio', { name: t('rating.label.yellow') }).click();
  await capture('detail-yellow-free');

  await page.getByRole('button', { name: t('detail.moreActions') }).click();
  await capture('detail-menu');

  await page.getByRole('button', { name: t('detail.delete.action') }).click();
  await capture('detail-delete-confirmation');
});

test('long name', async ({ openApp, capture, t }) => {
  const name = 'Pesto alla Genovese with basil and pine nuts '.repeat(3).slice(0, 120);
  const product = buildSampleProduct('pesto', { name });
  const purchases = [buildPurchase({ productId: product.id })];
  await scanProduct(await openApp({ products: [product], purchases }), t, pesto.barcode);
  await capture('detail-long-name');
});

test('deleted on another device', async ({ openApp, capture, t }) => {
  const product = buildSampleProduct('pesto');
  const device = await openApp({ products: [product] });
  await scanProduct(device, t, pesto.barcode);
  await device.account.deleteRecord('product', product.id);
  await expect(device.page.getByText(t('common.deletedRecord.message'))).toBeVisible();
  await capture('detail-deleted-elsewhere');
});

test('contribution', async ({ openApp, openFoodFacts, capture, t }) => {
  const barcode = generateBarcode();
  const products = [buildProduct({ barcode, brand: 'Nordhafer', imageKey: randomUUID() })];
  const device = await openApp({ products, profile: { contributeOptIn: true } });
  const { page } = device;
  const publishButton = page.getByRole('button', { name: t('contribution.sheet.confirm') });
  const retryButton = page.getByRole('button', { name: t('common.retry'), exact: true });
  await scanProduct(device, t, barcode);
  await page.getByRole('button', { name: t('contribution.action') }).click();
  await capture('detail-contribution-sheet');

  await openFoodFacts.setFault(barcode, { status: 403, delayMs: 3000 });
  await publishButton.click();
  await page.getByText(t('contribution.pendingHint')).scrollIntoViewIfNeeded();
  await capture('detail-contribution-pending');

  await retryButton.scrollIntoViewIfNeeded();
  await capture('detail-contribution-failed');

  await openFoodFacts.setFault(barcode, {});
  await retryButton.click();
  await publishButton.click();
  await page.getByText(t('contribution.sent')).scrollIntoViewIfNeeded();
  await capture('detail-contribution-sent');
});
