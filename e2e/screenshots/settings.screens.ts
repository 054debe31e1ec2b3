import { openSettings, pressButton, selectCurrency } from '../support/accountSteps';
import { buildSampleRecords, generateEmail, test } from '../support/screenshots';

test('free plan', async ({ openApp, capture, t }) => {
  const { page } = await openApp(buildSampleRecords(12));
  await openSettings(page, t);
  await capture('settings-free');

  for (const setting of ['language', 'appearance'] as const) {
    await page.getByRole('button', { name: t(`settings.${setting}`) }).click();
    await capture(`settings-${setting}`);
    await pressButton(page, t('common.close'));
  }

  await page.getByText(/^Cartlight \d/).scrollIntoViewIfNeeded();
  await capture('settings-about');

  await pressButton(page, t('settings.licenses.title'));
  await capture('licenses');
});

test('Premium and its lapse', async ({ openApp, capture, t }) => {
  const { page, account, resumeApp } = await openApp({
    ...buildSampleRecords(22),
    isPremium: true,
    profile: { contributeOptIn: true },
  });
  await openSettings(page, t);
  await page.getByText(t('settings.plan.manage')).waitFor();
  await capture('settings-premium');

  await account.setSubscription(null);
  await resumeApp();
  await page.getByRole('button', { name: t('settings.plan.renew') }).waitFor();
  await capture('settings-lapsed');
});

test('long address', async ({ openDevice, capture, t }) => {
  const providerEmail = `${'weekly.groceries.'.repeat(2)}${generateEmail()}`;
  const { page } = await openDevice(null, { controls: { providerEmail } });
  await pressButton(page, t('auth.welcome.apple'));
  await openSettings(page, t);
  await page.getByText(providerEmail).waitFor();
  await capture('settings-long-address');
});

test('sign-out', async ({ openApp, capture, t }) => {
  const { page, setOffline } = await openApp();
  await openSettings(page, t);
  await pressButton(page, t('settings.signOut.action'));
  await capture('settings-sign-out');

  await pressButton(page, t('common.cancel'));
  await setOffline(true);
  await selectCurrency(page, t, 'CHF');
  await pressButton(page, t('settings.signOut.action'));
  await capture('settings-sign-out-unsent');
});

test('delete account', async ({ openApp, capture, t }) => {
  const { page, setOffline } = await openApp({ isPremium: true });
  await openSettings(page, t);
  await page.getByText(t('settings.plan.manage')).waitFor();
  await pressButton(page, t('settings.deleteAccount.action'));
  await capture('settings-delete-account');

  await setOffline(true);
  await pressButton(page, t('settings.deleteAccount.action'));
  await capture('settings-delete-account-confirmation');

  await pressButton(page, t('settings.deleteAccount.confirm'));
  await page.getByText(t('settings.deleteAccount.failed')).waitFor();
  await capture('settings-delete-account-failed');
});
