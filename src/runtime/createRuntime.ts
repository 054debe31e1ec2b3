import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDeviceDatabase, DEVICE_DATABASE_NAME } from '../db/deviceDatabase';
import type { DeviceStatus } from '../store/deviceStatus';
import { createPreferencesStore, type PreferencesState } from '../store/preferences';
import type { RuntimeEnvironment } from './environment';
import { createSession, type SessionActions, type SessionState } from './session';

/** All state and background work of one phone. */
export interface Runtime {
  deviceStatus: StoreApi<DeviceStatus>;
  preferences: StoreApi<PreferencesState>;
  session: StoreApi<SessionState>;
  sessionActions: SessionActions;
  /** Resolves when the session status has left "loading". Never rejects. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function createRuntime(environment: RuntimeEnvironment): Runtime {
  const { services, subscribeToForeground, reportError } = environment;
  const database = createDeviceDatabase(environment.createAsyncStorage(DEVICE_DATABASE_NAME));
  const deviceStatus = createStore<DeviceStatus>(() => ({ isOnline: true, isForeground: true }));
  const preferences = createPreferencesStore(database, reportError);
  const session = createSession(environment, database, deviceStatus);
  let unsubscribeFunctions: (() => void)[] = [];

  return {
    deviceStatus,
    preferences,
    session: session.store,
    sessionActions: session.actions,
    async start() {
      unsubscribeFunctions = [
        services.connectivity.subscribe((isOnline) => deviceStatus.setState({ isOnline })),
        subscribeToForeground((isForeground) => deviceStatus.setState({ isForeground })),
      ];
      await Promise.all([
        database.readPreferences().then(preferences.setState, reportError),
        session.actions.loadSession(),
      ]);
    },
    stop() {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      return session.unloadSession();
    },
  };
}
