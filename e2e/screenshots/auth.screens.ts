import type { Page } from '@playwright/test';

import {
  fillField,
  openSettings,
  pressButton,
  requestCode,
  selectCurrency,
  submitPassword,
} from '../support/accountSteps';
import { revokeSessions } from '../support/revokeSessions';
import { generateEmail, test } from '../support/screenshots';

const WRONG_CREDENTIALS = { email: 'shopper@example.com', password: 'wrong password' };

/** Stands in for a refusal that the real server gives only after minutes or many requests. */
async function refuseRoute(page: Page, path: string, status: number, code: string): Promise<void> {
  const headers = { 'Retry-After': '720', 'Access-Control-Expose-Headers': 'Retry-After' };
  await page.route(`**${path}`, (route) => route.fulfill({ status, headers, json: { code } }));
}

test('welcome', async ({ openDevice, capture, t }) => {
  const { page, setControls } = await openDevice(null, { controls: { providerOutcome: 'cancel' } });
  await page.getByText(t('auth.welcome.title')).waitFor();
  await capture('welcome');

  await pressButton(page, t('auth.welcome.apple'));
  await page.getByText(t('auth.failures.providerCancelled')).waitFor();
  await capture('welcome-provider-cancelled');

  await setControls({ providerOutcome: 'fail' });
  await pressButton(page, t('auth.welcome.google'));
  await page.getByText(t('auth.failures.providerFailed')).waitFor();
  await capture('welcome-provider-failed');
});

test('expired session', async ({ openApp, capture, t }) => {
  const { page, account, setOffline } = await openApp();
  await openSettings(page, t);
  await setOffline(true);
  await selectCurrency(page, t, 'CHF');
  await revokeSessions(account);
  await setOffline(false);
  await page.getByText(t('auth.expired.title')).waitFor();
  await capture('welcome-session-expired');

  await pressButton(page, t('auth.welcome.google'));
  await page.getByRole('alertdialog').waitFor();
  await capture('welcome-other-account');
});

test('email form', async ({ openDevice, capture, t }) => {
  const { page } = await openDevice();
  await pressButton(page, t('auth.welcome.email'));
  await capture('email');

  await fillField(page, t('auth.email'), 'shopper@example,com');
  await pressButton(page, t('auth.signIn.submit'));
  await page.getByText(t('auth.passwordRequired')).waitFor();
  await capture('email-field-errors');
});

test('password sign-in', async ({ openDevice, capture, t }) => {
  const { page, setOffline } = await openDevice();
  await submitPassword(page, t, WRONG_CREDENTIALS);
  await page.getByText(t('auth.failures.wrongPassword')).waitFor();
  await capture('email-wrong-password');

  await setOffline(true);
  await pressButton(page, t('auth.signIn.submit'));
  await page.getByText(t('auth.failures.offline')).waitFor();
  await capture('email-offline');

  await setOffline(false);
  await refuseRoute(page, '/auth/email/login', 429, 'rate_limited');
  await pressButton(page, t('auth.signIn.submit'));
  await page.getByText(/12 Minute/i).waitFor();
  await capture('email-rate-limited');

  await page.route('**/auth/email/login', () => undefined);
  await pressButton(page, t('auth.signIn.submit'));
  await capture('email-submitting');
});

test('registration and password reset', async ({ openDevice, capture, t }) => {
  const { page } = await openDevice();
  await pressButton(page, t('auth.welcome.email'));
  await pressButton(page, t('auth.signIn.register'));
  await capture('registration');

  await pressButton(page, t('common.back'));
  await fillField(page, t('auth.email'), 'shopper@example.com');
  await pressButton(page, t('auth.signIn.forgotPassword'));
  await capture('password-reset');

  await fillField(page, t('auth.newPassword'), 'apples');
  await pressButton(page, t('auth.showPassword'));
  await pressButton(page, t('auth.passwordSetup.submit'));
  await page.getByRole('alert').waitFor();
  await capture('password-reset-too-short');
});

test('code', async ({ openDevice, capture, t }) => {
  const { page } = await openDevice();
  await requestCode(page, t, generateEmail());
  await fillField(page, t('auth.code.label'), '481');
  await capture('code');

  await refuseRoute(page, '/auth/code/verify', 401, 'code_expired');
  await fillField(page, t('auth.code.label'), '481516');
  await page.getByText(t('auth.failures.codeExpired')).waitFor();
  await capture('code-expired');

  await refuseRoute(page, '/auth/code/verify', 401, 'invalid_code');
  await fillField(page, t('auth.code.label'), '481516');
  await page.clock.setSystemTime(Date.now() + 30_000);
  await page.getByRole('button', { name: t('auth.code.resend') }).waitFor();
  await capture('code-wrong');

  await refuseRoute(page, '/auth/code/verify', 503, 'service_unavailable');
  await fillField(page, t('auth.code.label'), '481516');
  await page.getByText(t('auth.failures.unavailable')).waitFor();
  await capture('code-server-unavailable');
});
