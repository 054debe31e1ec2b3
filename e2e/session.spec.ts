import type { Page } from '@playwright/test';

import { buildProduct, expect, test } from './support';
import { fillField, openSettings, pressButton, selectCurrency } from './support/accountSteps';
import { revokeSessions } from './support/revokeSessions';

/** The keychain, the databases and the image files of the preview, as JSON. */
async function dumpStorage(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

async function expectWelcome(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Never buy the wrong one twice.' })).toBeVisible();
}

test('an expired session keeps an unsent edit until the next sign-in', async ({ openApp, t }) => {
  const { page, account, setOffline, restartApp } = await openApp();
  await openSettings(page, t);
  await expect(page.getByText(account.email)).toBeVisible();
  await setOffline(true);
  await selectCurrency(page, t, 'CHF');
  const { pullRecords } = await revokeSessions(account);
  await setOffline(false);
  await expect(page.getByText('Your unsent change is kept')).toBeVisible();
  await restartApp();

  await pressButton(page, 'Continue with email');
  await fillField(page, 'Password', account.password);
  await pressButton(page, 'Sign in');

  await expect.poll(async () => (await pullRecords()).profile?.currency).toBe('CHF');
});

test('signing out leaves nothing of the account on the phone', async ({ openApp, t }) => {
  const { page, account } = await openApp({ products: [buildProduct({ name: 'Fig jam' })] });
  const traces = ['Fig jam', account.email, account.userId, 'refreshToken'];
  await openSettings(page, t);
  await expect(page.getByText(account.email)).toBeVisible();
  const storageBefore = await dumpStorage(page);

  await pressButton(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expectWelcome(page);
  const storageAfter = await dumpStorage(page);
  expect(traces.filter((trace) => storageBefore.includes(trace))).toEqual(traces);
  expect(traces.filter((trace) => storageAfter.includes(trace))).toEqual([]);
});

test('deleting the account sends a second device to Welcome', async ({
  openApp,
  openDevice,
  t,
}) => {
  const { page, account } = await openApp({ products: [buildProduct()] });
  const secondDevice = await openDevice(account);
  await openSettings(secondDevice.page, t);
  await expect(secondDevice.page.getByText(account.email)).toBeVisible();
  await openSettings(page, t);

  await pressButton(page, 'Delete account');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await pressButton(page, 'Delete permanently');

  await expectWelcome(page);
  await expectWelcome(secondDevice.page);
  expect(await dumpStorage(secondDevice.page)).not.toContain(account.userId);
});
