/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its pattern. */
import { randomBytes } from 'node:crypto';

import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { FakeState } from '../../dev/fakes/fakeControls';
import { buildSubscription } from '../../dev/fakes/storeState';
import type { LaunchOptions } from '../../dev/preview/launchOptions';
import { registerAccount, type Account } from '../../dev/stack/accounts';
import { createMailboxClient, type MailboxClient } from '../../dev/stand-ins/mailbox/client';
import {
  createOpenFoodFactsClient,
  type OpenFoodFactsClient,
} from '../../dev/stand-ins/open-food-facts/client';
import type { RecordLists } from '../../dev/testing/factories';
import type { ProfileChanges } from '../../src/db/records';
import { createI18n } from '../../src/i18n/createI18n';
import { collectConsoleProblems } from './consoleProblems';
import { createDevice, waitForLaunch, waitForPull, type Device } from './device';
import { getEndpoints, type TestEndpoints } from './endpoints';

export interface AccountContents extends RecordLists {
  profile?: ProfileChanges;
  isPremium?: boolean;
}

export interface DeviceOptions extends BrowserContextOptions {
  /** The state of the fake services at launch. */
  controls?: Partial<FakeState>;
  /** Runs before the app loads, for example to delay requests with `page.route`. */
  beforeLaunch?(page: Page): Promise<unknown>;
  /** Waits for the first pull. Defaults to true for a device that is signed in and online. */
  waitForSync?: boolean;
}

export interface DisplayOptions {
  textScale: number;
  hasSystemBars: boolean;
}

interface Fixtures {
  endpoints: TestEndpoints;
  /** Registers a new account that holds `contents`. */
  createAccount(contents?: AccountContents): Promise<Account>;
  /** Launches the app on a new device: signed in to `account`, or signed out without one. */
  openDevice(account?: Account | null, options?: DeviceOptions): Promise<Device>;
  /** `createAccount`, then `openDevice`. */
  openApp(
    contents?: AccountContents,
    options?: DeviceOptions,
  ): Promise<Device & { account: Account }>;
  /** The open devices, oldest first. */
  devices: Device[];
  /** Must be empty when the test ends. A test that provokes a message removes it. */
  consoleProblems: string[];
  mailbox: MailboxClient;
  openFoodFacts: OpenFoodFactsClient;
  /** The app's translations in the language of the `locale` option. */
  t: TFunction;
}

export function generateEmail(): string {
  return `user.${randomBytes(4).toString('hex')}@example.com`;
}

export const test = base.extend<DisplayOptions & Fixtures>({
  textScale: [1, { option: true }],
  hasSystemBars: [false, { option: true }],

  endpoints: ({}, use) => use(getEndpoints()),
  mailbox: ({ endpoints }, use) => use(createMailboxClient(endpoints.standInsUrl)),
  openFoodFacts: ({ endpoints }, use) => use(createOpenFoodFactsClient(endpoints.standInsUrl)),
  t: ({ locale }, use) => use(createI18n(locale?.startsWith('de') ? 'de' : 'en').t),

  consoleProblems: async ({}, use) => {
    const problems: string[] = [];
    await use(problems);
    expect(problems, 'console warnings and errors').toEqual([]);
  },

  devices: async ({}, use) => {
    const devices: Device[] = [];
    await use(devices);
    await Promise.all(devices.map(({ page }) => page.context().close()));
  },

  createAccount: ({ endpoints }, use) =>
    use(async ({ profile, isPremium, ...records } = {}) => {
      const credentials = { email: generateEmail(), password: 'shopping-list-42' };
      const account = await registerAccount(endpoints, credentials);
      await account.pushRecords(records);
      if (profile) await account.updateProfile(profile);
      if (isPremium) await account.setSubscription(buildSubscription('yearly'));
      return account;
    }),

  openDevice: ({ browser, endpoints, devices, consoleProblems, textScale, hasSystemBars }, use) =>
    use(async (account, { controls = {}, beforeLaunch, waitForSync, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      collectConsoleProblems(context, consoleProblems);
      const device = createDevice(await context.newPage());
      devices.push(device);

      const launchOptions: LaunchOptions = {
        controls: { providerEmail: generateEmail(), ...controls },
        settings: { endpoints, textScale, hasSystemBars },
        session: await account?.createSession(),
      };
      const query = new URLSearchParams({ launch: JSON.stringify(launchOptions) });
      const expectsPull = waitForSync ?? (account && controls.isOnline !== false);
      await beforeLaunch?.(device.page);
      await Promise.all([
        expectsPull && waitForPull(device.page),
        device.page.goto(`${endpoints.previewUrl}/?${query}`),
      ]);
      await waitForLaunch(device.page);
      return device;
    }),

  openApp: ({ createAccount, openDevice }, use) =>
    use(async (contents, options) => {
      const account = await createAccount(contents);
      return { ...(await openDevice(account, options)), account };
    }),
});
