import { expect, generateBarcode, test } from '../support';

test('check 5: a product saved in airplane mode reaches a second device', async ({
  openApp,
  openDevice,
}) => {
  const { page, account, showBarcode, setOffline } = await openApp();
  const secondDevice = await openDevice(account);
  await setOffline(true);

  await page.getByRole('button', { name: 'Scan' }).click();
  await showBarcode(generateBarcode());
  await expect(page.getByText('Not found — enter details')).toBeVisible();

  await page.getByRole('textbox', { name: 'Name' }).fill('Rye bread');
  await page.getByRole('radio', { name: 'Acceptable' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Rye bread' })).toBeVisible();
  expect((await account.pullRecords()).products).toEqual([]);

  await setOffline(false);

  await expect(secondDevice.page.getByText('Rye bread')).toBeVisible({ timeout: 60_000 });
});
