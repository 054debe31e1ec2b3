import { buildSampleRecords, buildTag, expect, test } from '../support/screenshots';

test('empty', async ({ openApp, capture, t }) => {
  const { page } = await openApp();

  await page.getByRole('tab', { name: t('common.tabs.tags') }).click();
  await capture('tags-empty');
});

test('list, rename and delete', async ({ openApp, capture, t }) => {
  const records = buildSampleRecords(22);
  const unusedNames = ['Adventskalenderfüllung für Oma', 'Grillen', 'Vorrat', 'Wandern'];
  records.tags.push(...unusedNames.map((name) => buildTag({ name })));
  const { page } = await openApp({ ...records, isPremium: true });
  const menuButton = page.getByRole('button', { name: t('tags.options', { name: 'breakfast' }) });

  await page.getByRole('tab', { name: t('common.tabs.tags') }).click();
  await capture('tags-list');

  await menuButton.click();
  await capture('tags-menu');

  await page.getByRole('button', { name: t('tags.rename.action') }).click();
  await capture('tags-rename');

  await page.getByLabel(t('tags.rename.label')).fill('Snacks');
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(t('tags.rename.taken'))).toBeVisible();
  await capture('tags-name-taken');

  await page.getByRole('button', { name: t('common.close') }).click();
  await menuButton.click();
  await page.getByRole('button', { name: t('common.delete') }).click();
  await capture('tags-delete');
});
