import { expect, test } from '../support';
import { buildShortPriceHistory } from '../support/priceHistory';

async function openPaywall({ page }) {
  await page.getByRole('button', { name: /Oat drink barista/ }).click();
  await page.getByRole('button', { name: 'Best price, locked' }).click();
}

test('check 12: Restore unlocks Premium on a second device', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount(buildShortPriceHistory());
  const firstDevice = await openDevice(account);
  await openPaywall(firstDevice);
  await firstDevice.page.getByRole('button', { name: /^Subscribe/ }).click();
  await expect(firstDevice.page.getByTestId('best-price')).toBeVisible();
  const secondDevice = await openDevice(account, { controls: { requiresRestore: true } });
  await openPaywall(secondDevice);

  await secondDevice.page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(secondDevice.page.getByTestId('best-price')).toContainText('€1.49');
});
