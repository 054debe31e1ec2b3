import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  buildProduct,
  buildPurchase,
  buildSampleProduct,
  buildSampleRecords,
  expect,
  SAMPLE_PRODUCTS,
  test,
} from '../support/screenshots';

async function openScanner(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: t('products.scan'), exact: true }).click();
  await expect(page.getByRole('heading', { name: t('scanner.title') })).toBeVisible();
}

test('live camera', async ({ openApp, capture, t }) => {
  const { page } = await openApp(buildSampleRecords(1));
  await openScanner(page, t);
  await capture('scanner-live');

  await page.getByRole('button', { name: t('scanner.turnTorchOn') }).click();
  await capture('scanner-torch');

  await page.getByRole('textbox', { name: t('scanner.manualEntry.label') }).fill('4012345678902');
  await page.getByRole('button', { name: t('scanner.manualEntry.submit') }).click();
  await capture('scanner-invalid-code');
});

const CAMERA_PROBLEMS = {
  asking: { cameraPermission: 'undetermined', permissionResponse: 'undetermined' },
  denied: { cameraPermission: 'denied' },
  'no-camera': { cameraCondition: 'missing' },
  'camera-error': { cameraCondition: 'failing' },
} as const;

for (const [name, controls] of Object.entries(CAMERA_PROBLEMS)) {
  test(name, async ({ openApp, capture, t }) => {
    const { page } = await openApp(buildSampleRecords(1), { controls });
    await openScanner(page, t);
    await capture(`scanner-${name}`);
  });
}

test('weighed goods', async ({ openApp, capture, t }) => {
  const products = [buildProduct({ name: 'Bergkäse', rating: 'red', barcode: '2406024003177' })];
  const { page, showBarcode } = await openApp({ products });
  await openScanner(page, t);
  await showBarcode('2406024004525');
  await expect(page.getByText(t('scanner.weighedGoods.message'))).toBeVisible();
  await capture('scanner-weighed-goods');
});

test('before the first sync', async ({ openApp, capture, t }) => {
  const { page, showBarcode } = await openApp({}, { controls: { isOnline: false } });
  await openScanner(page, t);
  await showBarcode(SAMPLE_PRODUCTS.pesto.barcode);
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('scanner-first-sync');
});

test('continuous scan', async ({ openApp, capture, t }) => {
  const { page, showBarcode } = await openApp(buildSampleRecords(12));
  await openScanner(page, t);
  await page.getByRole('switch').click();
  await showBarcode(SAMPLE_PRODUCTS.truffleCrisps.barcode);
  await expect(page.getByText(t('rating.youRated.red'))).toBeVisible();
  await capture('scanner-card');

  await page.getByRole('button', { name: t('scanner.card.addPrice') }).click();
  await page.getByRole('checkbox', { name: 'Frischeck' }).click();
  await capture('scanner-trip');

  await page.getByRole('button', { name: t('scanner.trip.confirm') }).click();
  await showBarcode(SAMPLE_PRODUCTS.pesto.barcode);
  await expect(page.getByText(t('rating.youRated.yellow'))).toBeVisible();
  const priceField = page.getByRole('textbox', { name: t('purchases.price') });
  await priceField.fill('2,499');
  await priceField.press('Enter');
  await capture('scanner-price-error');

  await priceField.fill('2,49');
  await capture('scanner-price');

  await priceField.press('Enter');
  await expect(page.getByRole('button', { name: t('common.undo') })).toBeVisible();
  await capture('scanner-price-saved');
});

test('continuous scan with long texts', async ({ openApp, capture, t }) => {
  const name = 'Extra creamy barista oat drink with calcium '.repeat(3).slice(0, 120);
  const product = buildSampleProduct('oatDrink', { name, notes: name });
  const purchases = [buildPurchase({ productId: product.id, store: name.slice(0, 60) })];
  const { page, showBarcode } = await openApp({ products: [product], purchases });
  await openScanner(page, t);
  await page.getByRole('switch').click();
  await showBarcode(SAMPLE_PRODUCTS.oatDrink.barcode);
  await expect(page.getByText(t('rating.youRated.green'))).toBeVisible();
  await capture('scanner-card-long-name');
});
