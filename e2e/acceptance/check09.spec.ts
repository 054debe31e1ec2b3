import { expect, test } from '../support';

test('check 9: the app follows a German device, and switches to English at once', async ({
  openApp,
}) => {
  const { page } = await openApp({}, { locale: 'de-DE' });
  await expect(page.getByRole('tab')).toHaveText([/Produkte/, /Tags/, /Einstellungen/]);
  await expect(page.getByText('Noch keine Produkte')).toBeVisible();

  await page.getByRole('tab', { name: 'Einstellungen' }).click();
  await page.getByRole('button', { name: 'Sprache, System' }).click();
  await page.getByRole('radio', { name: 'English' }).click();

  await expect(page.getByRole('button', { name: 'Language, English' })).toBeVisible();
  await page.getByRole('tab', { name: 'Products' }).click();
  await expect(page.getByText('No products yet')).toBeVisible();
});

test('check 9: a device in another language gets English', async ({ openApp }) => {
  const { page } = await openApp({}, { locale: 'fr-FR' });

  await expect(page.getByRole('tab')).toHaveText([/Products/, /Tags/, /Settings/]);
});
