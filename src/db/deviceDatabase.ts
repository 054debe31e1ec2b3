import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { parseJson } from './parseJson';

export const DEVICE_DATABASE_NAME = 'cartlight-device';

const ACCOUNT_ID_KEY = 'accountId';
const PREFERENCES_KEY = 'preferences';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  sortOrder: z.enum(['updated', 'name', 'rating']).catch('updated'),
  isContinuousScan: z.boolean().catch(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

/** What belongs to the phone and not to an account. */
export interface DeviceDatabase {
  /** Resolves to the user whose data the account database holds. */
  readAccountId(): Promise<string | null>;
  writeAccountId(userId: string): Promise<void>;
  removeAccountId(): Promise<void>;
  readPreferences(): Promise<Preferences>;
  writePreferences(preferences: Preferences): Promise<void>;
}

export function createDeviceDatabase(storage: AsyncStorage): DeviceDatabase {
  return {
    readAccountId: () => storage.getItem(ACCOUNT_ID_KEY),
    writeAccountId: (userId) => storage.setItem(ACCOUNT_ID_KEY, userId),
    removeAccountId: () => storage.removeItem(ACCOUNT_ID_KEY),
    async readPreferences() {
      const storedValue = parseJson(await storage.getItem(PREFERENCES_KEY));
      return preferencesSchema.catch(DEFAULT_PREFERENCES).parse(storedValue);
    },
    writePreferences: (preferences) =>
      storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences)),
  };
}
