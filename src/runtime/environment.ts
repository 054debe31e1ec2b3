import type { AsyncStorage } from '@react-native-async-storage/async-storage';

import type { Services } from '../services';
import type { Clock } from '../store/clock';

export type RuntimeServices = Pick<
  Services,
  'billing' | 'config' | 'connectivity' | 'imageFiles' | 'imageResizer' | 'keychain'
>;

/** Everything that the runtime takes from the phone, so that it also runs under plain Node. */
export interface RuntimeEnvironment {
  services: RuntimeServices;
  createAsyncStorage(databaseName: string): AsyncStorage;
  clock: Clock;
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
  /** The ISO 4217 code of the phone's region. */
  deviceCurrency: string;
  /** Empties the image view's own cache, which holds the pictures of the account's products. */
  clearImageCache(): Promise<unknown>;
  /** Receives a failure of background work, for which no caller waits. */
  reportError(error: unknown): void;
}
