import { openSettings } from '../support/accountSteps';
import { buildSampleRecords, test } from '../support/screenshots';

for (const [name, productCount] of Object.entries({ 'export-sheet': 12, 'export-empty': 0 })) {
  test(name, async ({ openApp, capture, t }) => {
    const { page } = await openApp(buildSampleRecords(productCount));

    await openSettings(page, t);
    await page.getByRole('button', { name: t('settings.export') }).click();
    await capture(name);
  });
}
