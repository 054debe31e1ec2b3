import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_PREFERENCES, type DeviceDatabase, type Preferences } from '../db/deviceDatabase';

export interface PreferencesState extends Preferences {
  /** Takes effect at once, and is stored in the background. */
  setPreferences(changes: Partial<Preferences>): void;
}

export function createPreferencesStore(
  database: DeviceDatabase,
  reportError: (error: unknown) => void,
): StoreApi<PreferencesState> {
  return createStore<PreferencesState>((set, get) => ({
    ...DEFAULT_PREFERENCES,
    setPreferences(changes) {
      set(changes);
      const { setPreferences, ...preferences } = get();
      database.writePreferences(preferences).catch(reportError);
    },
  }));
}
