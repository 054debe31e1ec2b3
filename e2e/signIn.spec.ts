import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { signInToAccount } from '../dev/stack/accounts';
import { expect, generateEmail, test } from './support';
import {
  fillField,
  openSettings,
  pressButton,
  requestCode,
  submitPassword,
} from './support/accountSteps';

const NEW_PASSWORD = ' Äpfel & Birnen 🍏';

async function expectSignedIn(page: Page, t: TFunction, email: string): Promise<void> {
  await openSettings(page, t);
  await expect(page.getByRole('button', { name: email })).toBeVisible();
}

for (const provider of ['Google', 'Apple']) {
  test(`signs in with ${provider}`, async ({ openDevice, t }) => {
    const providerEmail = generateEmail();
    const { page } = await openDevice(null, { controls: { providerEmail } });

    await pressButton(page, `Continue with ${provider}`);

    await expectSignedIn(page, t, providerEmail);
  });
}

test('signs in with a password', async ({ createAccount, openDevice, t }) => {
  const account = await createAccount();
  const { page } = await openDevice();

  await submitPassword(page, t, account);

  await expectSignedIn(page, t, account.email);
});

test('signs in with a pasted code', async ({ openDevice, mailbox, t }) => {
  const email = generateEmail();
  const { page } = await openDevice();
  await requestCode(page, t, email);
  const code = await mailbox.readCode(email);
  await expect(page.getByLabel('Six-digit code')).toBeFocused();

  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expectSignedIn(page, t, email);
});

test('registers with a password that works afterwards', async ({
  openDevice,
  mailbox,
  endpoints,
  t,
}) => {
  const email = generateEmail();
  const { page } = await openDevice();
  await pressButton(page, 'Continue with email');

  await pressButton(page, 'Create account');
  await fillField(page, 'Email', email);
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Send code');
  await fillField(page, 'Six-digit code', await mailbox.readCode(email));

  await expectSignedIn(page, t, email);
  const account = await signInToAccount(endpoints, { email, password: NEW_PASSWORD });
  expect((await account.pullRecords()).profile?.email).toBe(email);
});

test('resets a forgotten password', async ({
  createAccount,
  openDevice,
  mailbox,
  endpoints,
  t,
}) => {
  const { email, userId } = await createAccount();
  // Marks the registration mail as read.
  await mailbox.readCode(email);
  const { page } = await openDevice();
  await submitPassword(page, t, { email, password: 'forgotten' });
  await expect(page.getByRole('alert')).toContainText('don’t match');

  await pressButton(page, 'Forgot password?');
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Send code');
  await fillField(page, 'Six-digit code', await mailbox.readCode(email));

  await expectSignedIn(page, t, email);
  const account = await signInToAccount(endpoints, { email, password: NEW_PASSWORD });
  expect(account.userId).toBe(userId);
});
