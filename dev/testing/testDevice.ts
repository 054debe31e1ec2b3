import { createStore } from 'zustand/vanilla';

import type { Tokens } from '../../src/api/wireTypes';
import { createRuntime, type Runtime } from '../../src/runtime/createRuntime';
import type { RuntimeEnvironment, RuntimeServices } from '../../src/runtime/environment';
import type { Account } from '../../src/runtime/openAccount';
import type { SessionStatus } from '../../src/runtime/session';
import type { CollectionActions } from '../../src/store/collectionActions';
import type { CollectionState } from '../../src/store/collectionState';
import { MAX_ATTEMPTS } from '../../src/sync/attempts';
import type { SyncState } from '../../src/sync/syncEngine';
import { buildAppConfig } from '../endpoints';
import { createFakeBilling, type FakeBilling } from '../fakes/fakeBilling';
import { createFakeConnectivity } from '../fakes/fakeConnectivity';
import { createFakeControls, type FakeControls } from '../fakes/fakeControls';
import { createFakeImageFiles, createFakeImageResizer } from '../fakes/fakeImages';
import { createFakeKeychain } from '../fakes/fakeKeychain';
import { createMemoryStoreState } from '../fakes/storeState';
import { createManualClock, type ManualClock } from './manualClock';
import { createMemoryDisk, type MemoryDisk } from './memoryDisk';

export type EnvironmentOverrides = Partial<Omit<RuntimeEnvironment, 'services'>>;

/** The app's real runtime without screens. It starts in the background, so it has no socket. */
export interface TestDevice {
  readonly runtime: Runtime;
  readonly sessionStatus: SessionStatus;
  readonly account: Account;
  readonly actions: CollectionActions;
  readonly collection: CollectionState;
  readonly syncStatus: SyncState;
  services: RuntimeServices & { billing: FakeBilling };
  controls: FakeControls;
  clock: ManualClock;
  disk: MemoryDisk;
  reportedErrors: unknown[];
  setOnline(isOnline: boolean): void;
  setForeground(isForeground: boolean): void;
  /** Starts the runtime, signs in and waits for the first sync. */
  signIn(tokens: Tokens): Promise<void>;
  /** Waits for one attempt at the records, then for one at the images. */
  syncNow(): Promise<void>;
  /** Goes online and waits for the sync that this starts. */
  reconnect(): Promise<void>;
  /** Syncs often enough that whatever fails each time is marked as failed. */
  exhaustAttempts(): Promise<void>;
  /** Replaces the runtime with a new one on the same disk and keychain. */
  restart(): Promise<void>;
  stop(): Promise<void>;
}

export function createTestDevice(apiUrl: string, overrides: EnvironmentOverrides = {}): TestDevice {
  const controls = createFakeControls();
  const foreground = createStore<boolean>(() => false);
  const keychain = createFakeKeychain();
  const clock = createManualClock();
  const disk = createMemoryDisk();
  const reportedErrors: unknown[] = [];
  const services = {
    billing: createFakeBilling(controls, createMemoryStoreState(), keychain),
    config: buildAppConfig({ apiUrl, standInsUrl: apiUrl }),
    connectivity: createFakeConnectivity(controls),
    imageFiles: createFakeImageFiles(),
    imageResizer: createFakeImageResizer(),
    keychain,
  };
  const environment: RuntimeEnvironment = {
    services,
    createAsyncStorage: disk.createAsyncStorage,
    clock,
    subscribeToForeground(listener) {
      listener(foreground.getState());
      return foreground.subscribe(listener);
    },
    deviceCurrency: 'EUR',
    clearImageCache: async () => undefined,
    reportError: (error) => void reportedErrors.push(error),
    ...overrides,
  };
  let runtime = createRuntime(environment);

  const device: TestDevice = {
    get runtime() {
      return runtime;
    },
    get sessionStatus() {
      return runtime.session.getState().status;
    },
    get account() {
      const { status, account } = runtime.session.getState();
      if (!account) throw new Error(`The device has no account in status ${status}.`);
      return account;
    },
    get actions() {
      return device.account.actions;
    },
    get collection() {
      return device.account.collection.getState();
    },
    get syncStatus() {
      return device.account.sync.getState();
    },
    services,
    controls,
    clock,
    disk,
    reportedErrors,
    setOnline: (isOnline) => controls.setState({ isOnline }),
    setForeground: (isForeground) => foreground.setState(isForeground),
    async signIn(tokens) {
      await device.restart();
      await runtime.sessionActions.completeSignIn(tokens);
      await device.syncNow();
    },
    async syncNow() {
      const { sync, uploadImages } = device.account;
      await sync.getState().syncNow();
      await uploadImages();
    },
    reconnect() {
      device.setOnline(true);
      return device.syncNow();
    },
    async exhaustAttempts() {
      for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) await device.syncNow();
    },
    async restart() {
      await runtime.stop();
      runtime = createRuntime(environment);
      await runtime.start();
    },
    stop: () => runtime.stop(),
  };
  return device;
}
