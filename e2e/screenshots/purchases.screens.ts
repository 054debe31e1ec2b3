import { buildLongPriceHistory } from '../support/priceHistory';
import { buildSampleRecords, expect, test } from '../support/screenshots';

test('new purchase', async ({ openApp, capture, t }) => {
  const { page } = await openApp(buildSampleRecords(12));
  await page.getByRole('button', { name: /Oat drink barista/ }).click();
  await page.getByRole('button', { name: t('purchases.add') }).click();
  await capture('purchase-new');

  await page.getByRole('textbox', { name: t('purchases.price') }).fill('1,999');
  await page.getByRole('button', { name: t('common.save') }).click();
  await capture('purchase-field-errors');

  await page.getByRole('checkbox', { name: 'Frischeck' }).click();
  await page.getByRole('textbox', { name: t('purchases.price') }).fill('1.79');
  await capture('purchase-filled');

  await page.getByRole('button', { name: t('purchases.currency') }).click();
  await capture('purchase-currency-picker');
  await page.getByRole('radio', { name: /CHF/ }).click();

  await page.getByRole('button', { name: t('purchases.date') }).click();
  await capture('purchase-date-picker');
});

test('existing purchases', async ({ openApp, capture, t }) => {
  const { page } = await openApp(buildLongPriceHistory());
  await page.getByRole('button', { name: /Oat drink barista/ }).click();
  await page.getByRole('button', { name: t('purchases.showAll', { total: 300 }) }).click();
  await capture('purchase-list');

  await page
    .getByRole('button', { name: /^Marktkorb/ })
    .first()
    .click();
  await capture('purchase-edit');

  await page.getByRole('button', { name: t('purchases.delete') }).click();
  await expect(page.getByRole('button', { name: t('common.undo') })).toBeVisible();
  await capture('purchase-deleted');
});
