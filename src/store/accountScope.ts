import type { StoreApi } from 'zustand/vanilla';

import type { AccountDatabase } from '../db/accountDatabase';
import type { WriteQueue } from '../db/writeQueue';
import type { Clock } from './clock';
import type { DeviceStatus } from './deviceStatus';

/** What every part of an open account shares. */
export interface AccountScope {
  userId: string;
  database: AccountDatabase;
  /** Carries every write of the account: database, image files and keychain. */
  writeQueue: WriteQueue;
  deviceStatus: StoreApi<DeviceStatus>;
  clock: Clock;
  /** Aborts when the account closes. */
  signal: AbortSignal;
  /** Receives a failure of background work, for which no caller waits. */
  reportError(error: unknown): void;
}

/** Calls `cleanUp` when the account closes. */
export function addCleanup(scope: AccountScope, cleanUp: () => void): void {
  scope.signal.addEventListener('abort', cleanUp);
}

/** Calls `listener` on reconnect and on foreground, until the account closes. */
export function subscribeToResume(scope: AccountScope, listener: () => void): void {
  const unsubscribe = scope.deviceStatus.subscribe((status, previous) => {
    const hasReconnected = status.isOnline && !previous.isOnline;
    const hasReturned = status.isForeground && !previous.isForeground;
    if (hasReconnected || hasReturned) listener();
  });
  addCleanup(scope, unsubscribe);
}
