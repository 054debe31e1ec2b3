import { buildSampleRecords, test } from '../support/screenshots';

for (const [name, productCount] of Object.entries({ 'export-sheet': 12, 'export-empty': 0 })) {
  test(name, async ({ openApp, capture, t }) => {
    const { page } = await openApp(buildSampleRecords(productCount));

    await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
    await page.getByRole('button', { name: t('settings.export') }).click();
    await capture(name);
  });
}
