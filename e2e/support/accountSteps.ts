import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Credentials } from '../../dev/stack/accounts';

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Starts on Welcome. */
export async function submitPassword(
  page: Page,
  t: TFunction,
  { email, password }: Credentials,
): Promise<void> {
  await pressButton(page, t('auth.welcome.email'));
  await fillField(page, t('auth.email'), email);
  await fillField(page, t('auth.password'), password);
  await pressButton(page, t('auth.signIn.submit'));
}

/** Starts on Welcome. */
export async function requestCode(page: Page, t: TFunction, email: string): Promise<void> {
  await pressButton(page, t('auth.welcome.email'));
  await fillField(page, t('auth.email'), email);
  await pressButton(page, t('auth.signIn.requestCode'));
}

export async function openSettings(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
}

/** Starts on Settings. */
export async function selectCurrency(page: Page, t: TFunction, currency: string): Promise<void> {
  await page.getByRole('button', { name: t('settings.currency') }).click();
  await page.getByRole('radio', { name: currency }).click();
  await page.getByRole('button', { name: `${t('settings.currency')}, ${currency}` }).waitFor();
}
