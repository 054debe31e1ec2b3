import { isAxiosError } from 'axios';
import { zip } from 'es-toolkit';

import type { Endpoints } from '../endpoints';
import { buildSubscription } from '../fakes/storeState';
import { buildSampleRecords } from '../sample-data/sampleRecords';
import testCredentials from '../test-accounts.json';
import { registerAccount, signInToAccount, type Account, type Credentials } from './accounts';

export const TEST_ACCOUNTS = zip(testCredentials, [
  { label: 'Empty', productCount: 0, isPremium: false },
  { label: 'Free', productCount: 12, isPremium: false },
  { label: 'Premium', productCount: 22, isPremium: true },
]).map(([credentials, contents]) => ({ credentials, ...contents }));

/** Creates and fills the test accounts. An account that has ever held a product keeps its data. */
export async function seedTestAccounts(endpoints: Endpoints): Promise<void> {
  for (const { credentials, productCount, isPremium } of TEST_ACCOUNTS) {
    const account = await signInOrRegister(endpoints, credentials);
    const { products, tombstones } = await account.pullRecords();
    if (products.length === 0 && tombstones.length === 0) {
      await account.pushRecords(buildSampleRecords(endpoints.standInsUrl, productCount));
    }
    if (isPremium) await account.setSubscription(buildSubscription('yearly'));
  }
}

async function signInOrRegister(endpoints: Endpoints, credentials: Credentials): Promise<Account> {
  try {
    return await signInToAccount(endpoints, credentials);
  } catch (error) {
    if (!isAxiosError(error) || error.status !== 401) throw error;
    return registerAccount(endpoints, credentials);
  }
}
