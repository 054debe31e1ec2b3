import type { Page } from '@playwright/test';

import { buildSampleProduct, buildSampleRecords, expect, SAMPLE_PRODUCTS, test } from './support';

/** Returns a function that resolves to the number of presses that `page` has received since. */
async function startCountingTaps(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

async function startContinuousScan(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await page.getByRole('switch', { name: 'Keep scanning' }).click();
}

test('the first scan after a launch in airplane mode shows the rating', async ({ openApp }) => {
  const products = [buildSampleProduct('pesto', { rating: 'red' })];
  const { page, restartApp, setOffline, showBarcode } = await openApp({ products });
  await expect(page.getByText('1/20')).toBeVisible();
  await setOffline(true);
  await restartApp();

  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await showBarcode(SAMPLE_PRODUCTS.pesto.barcode);

  await expect(page.getByText('You rated this red')).toBeVisible();
});

test('checking ten owned products takes at most 2 taps', async ({ openApp, t }) => {
  const records = buildSampleRecords(10);
  const { page, showBarcode } = await openApp(records);
  const getTapCount = await startCountingTaps(page);

  await startContinuousScan(page);
  for (const { barcode, name, rating } of records.products) {
    await showBarcode(String(barcode));
    await expect(page.getByRole('button', { name })).toBeVisible();
    await expect(page.getByText(t(`rating.youRated.${rating}`))).toBeVisible();
  }

  expect(await getTapCount()).toBeLessThanOrEqual(2);
});

test('recording 15 prices takes at most 20 taps besides typing', async ({ openApp }) => {
  const { products, tags } = buildSampleRecords(15);
  const { page, account, showBarcode } = await openApp({ products, tags });
  const getPrice = (index: number) => `${index + 1}.49`;
  const getTapCount = await startCountingTaps(page);

  // Unlike `fill`, `keyboard.type` cannot move the focus, and a decimal pad has no Enter key.
  await startContinuousScan(page);
  for (const [index, { barcode, name }] of products.entries()) {
    await showBarcode(String(barcode));
    if (index === 0) {
      await page.getByRole('button', { name: 'Add price' }).click();
      await page.getByRole('textbox', { name: 'Store' }).click();
      await page.keyboard.type('Marktkorb');
      await page.getByRole('button', { name: 'Continue' }).click();
    }
    await expect(page.getByRole('button', { name })).toBeVisible();
    await page.keyboard.type(getPrice(index));
    await page.getByRole('button', { name: 'Save price' }).click();
    await expect(page.getByText(`Last paid €${getPrice(index)}`)).toBeVisible();
  }

  expect(await getTapCount()).toBeLessThanOrEqual(20);
  await expect
    .poll(async () => (await account.pullRecords()).purchases)
    .toMatchObject(
      products.map(({ id }, index) => ({
        productId: id,
        price: getPrice(index),
        store: 'Marktkorb',
      })),
    );
});

test('a new product goes through the form and returns to the camera', async ({ openApp }) => {
  const { page, showBarcode } = await openApp(buildSampleRecords(1));
  await startContinuousScan(page);
  await showBarcode(SAMPLE_PRODUCTS.hummus.barcode);
  await expect(page.getByText('Found in Open Food Facts')).toBeVisible();
  await page.getByRole('radio', { name: 'Acceptable' }).click();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Scan a barcode' })).toBeVisible();
  await expect(page.getByText('You rated this yellow')).toBeVisible();
});
