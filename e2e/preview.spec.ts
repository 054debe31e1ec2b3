import type { Page } from '@playwright/test';

import { buildSampleRecords, expect, test } from './support';

function sendRequest(page: Page, url: string) {
  return page.evaluate(
    (requestUrl) =>
      new Promise((resolve) => {
        const request = new XMLHttpRequest();
        request.onload = request.onerror = (event) => resolve(event.type);
        request.open('GET', requestUrl);
        request.send();
      }),
    url,
  );
}

test('a created account holds the given records', async ({ createAccount }) => {
  const account = await createAccount(buildSampleRecords(22));

  expect((await account.pullRecords()).products).toHaveLength(22);
});

test('a created account holds the given profile', async ({ createAccount }) => {
  const account = await createAccount({ profile: { currency: 'CHF' } });

  expect((await account.pullRecords()).profile).toMatchObject({ currency: 'CHF' });
});

test('a device that opens signed in stays so after a restart', async ({ openApp }) => {
  const { page, restartApp } = await openApp();

  await restartApp();

  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
});

test('resuming the app triggers its foreground work', async ({ openApp }) => {
  const { page, account, resumeApp } = await openApp();
  await page.waitForLoadState('networkidle');
  const storeRequest = page.waitForRequest('**/store-accounts/*');

  await resumeApp();

  expect((await storeRequest).url()).toContain(account.userId);
});

test('an offline device cannot reach the server, also after a restart', async ({
  openDevice,
  endpoints,
}) => {
  const { page, setOffline, restartApp } = await openDevice();

  await setOffline(true);
  await restartApp();

  expect(await sendRequest(page, `${endpoints.apiUrl}/health`)).toBe('error');
});

test('a device that is back online reaches the server', async ({ openDevice, endpoints }) => {
  const { page, setOffline } = await openDevice(null, { controls: { isOnline: false } });

  await setOffline(false);

  expect(await sendRequest(page, `${endpoints.apiUrl}/health`)).toBe('load');
});

test('the controls beside the frame reach the app inside it', async ({ openDevice }) => {
  const { page } = await openDevice(null, { viewport: { width: 1280, height: 900 } });
  const app = page.frameLocator('iframe').locator('#root > div').first();

  await page.getByLabel('Billing outcome').selectOption('pending');

  await expect
    .poll(() => app.evaluate(() => window.fakeControls.getState().billingOutcome))
    .toBe('pending');
});

test('a console warning counts as a problem', async ({ openDevice, consoleProblems }) => {
  const { page } = await openDevice();

  await page.evaluate(() => console.warn('deprecated'));

  expect(consoleProblems.splice(0)).toEqual(['deprecated']);
});
