import { openSettings } from '../support/accountSteps';
import { buildSampleRecords, expect, test } from '../support/screenshots';

test('synced, waiting and failed', async ({ openApp, capture, t }) => {
  const { page, account, resumeApp } = await openApp(buildSampleRecords(12));
  const backButton = page.getByRole('button', { name: t('common.back') });
  const detailsButton = page.getByRole('button', { name: t('sync.details') });
  const productRow = page.getByRole('button', { name: /^Oat drink barista/ });

  await openSettings(page, t);
  await page.getByRole('button', { name: account.email }).click();
  await capture('sync-synced');

  await page.route('**/sync/push', (route) => route.abort());
  await backButton.click();
  await page.getByRole('tab', { name: t('common.tabs.products') }).click();
  await productRow.click();
  await page.getByRole('button', { name: t('rating.label.green') }).click();
  await page.getByRole('radio', { name: t('rating.label.yellow') }).click();
  await backButton.click();
  await expect(detailsButton).toBeVisible();
  await capture('products-changes-waiting');

  await detailsButton.click();
  await capture('sync-waiting');

  // Each return to the foreground makes one more attempt.
  const failureHeading = page.getByText(t('sync.headings.failed'));
  await expect
    .poll(() => resumeApp().then(() => failureHeading.isVisible()), { intervals: [100] })
    .toBe(true);
  await capture('sync-failed');

  await backButton.click();
  await capture('products-sync-error');

  await productRow.click();
  await capture('detail-sync-error');
});
