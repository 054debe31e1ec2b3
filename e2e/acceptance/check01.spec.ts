import { expect, test } from '../support';

test('check 1: a fresh account shows the empty state with a Scan button', async ({ openApp }) => {
  const { page } = await openApp();

  await expect(page.getByText('No products yet — scan your first one')).toBeVisible();
  await page.getByRole('button', { name: 'Scan', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Scan a barcode' })).toBeVisible();
});
