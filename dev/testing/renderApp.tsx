import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';

import { App } from '../../src/App';
import { DEVICE_DATABASE_NAME, type Preferences } from '../../src/db/deviceDatabase';
import type { ProfileChanges } from '../../src/db/records';
import type { Services } from '../../src/services';
import { buildAppConfig } from '../endpoints';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import type { FakeState } from '../fakes/fakeControls';
import { buildSubscription } from '../fakes/storeState';
import { type MemoryServer, startMemoryServer } from '../memory-server/startMemoryServer';
import type { User } from '../memory-server/userRegistry';
import type { RecordLists } from './factories';
import { type FaultProxy, startFaultProxy } from './faultProxy';
import { replyWithJson } from './interceptors';
import { seedUser } from './seedUser';
import { stopAfterTest } from './stopAfterTest';
import { createTestDevice, type TestDevice } from './testDevice';

export const TEST_EMAIL = 'shopper@example.com';
export const TEST_PASSWORD = 'correct horse battery';

/** Open Food Facts shares `network`, and knows no product unless a test intercepts this route. */
export const LOOKUP_ROUTE = 'GET /api/v2/product/';

interface Backend {
  server: MemoryServer;
  /** The server's side of the account `TEST_EMAIL`, which exists even when signed out. */
  account: User;
  network: FaultProxy;
}

export interface RenderAppOptions extends RecordLists {
  /** Defaults to true. */
  signedIn?: boolean;
  premium?: boolean | 'lapsed';
  /** False leaves the records on the server only, as before the first sync. Defaults to true. */
  hasSynced?: boolean;
  profile?: ProfileChanges;
  preferences?: Partial<Preferences>;
  /** The fakes' state at launch, such as `isOnline` or `cameraPermission`. */
  fakeState?: Partial<FakeState>;
  services?: Partial<Services>;
  /** Runs last before the launch. `device` is the app's previous run on the same phone. */
  beforeLaunch?(context: Backend & { device: TestDevice }): unknown;
}

export interface RenderedApp extends FakeServices, Backend {
  /** Unmounts the app and renders it again on the same storage. */
  relaunch(): Promise<void>;
}

/** Renders the real app with fake services against a new memory server. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const backend = await startBackend(options);
  const { url } = backend.network;
  const { keychain, imageFiles } = (await simulatePreviousRun(backend, options)).services;
  const { services, controls } = createFakeServices({
    config: buildAppConfig({ apiUrl: url, standInsUrl: url }),
    keychain,
    imageFiles,
    ...options.services,
  });
  controls.setState({ ...options.fakeState });
  if (options.premium === true) await controls.setSubscription(buildSubscription('yearly'));

  let view = await render(<App services={services} />);
  stopAfterTest({ stop: () => view.unmount() });
  return {
    ...backend,
    services,
    controls,
    async relaunch() {
      await view.unmount();
      view = await render(<App services={services} />);
    },
  };
}

async function startBackend(options: RenderAppOptions): Promise<Backend> {
  const server = stopAfterTest(await startMemoryServer());
  const network = stopAfterTest(await startFaultProxy(server.url));
  network.interceptRoute(LOOKUP_ROUTE, replyWithJson({ status: 0 }, 404));
  const account = server.users.findOrCreateUser(TEST_EMAIL, options.profile);
  account.password = TEST_PASSWORD;
  seedUser(account, options);
  return { server, account, network };
}

/** Fills the phone's storage by running the real runtime, so no test depends on its format. */
async function simulatePreviousRun(
  backend: Backend,
  options: RenderAppOptions,
): Promise<TestDevice> {
  const { signedIn = true, hasSynced = true, premium = false, preferences = {} } = options;
  await createAsyncStorage(DEVICE_DATABASE_NAME).clear();
  const device = createTestDevice(backend.network.url, { createAsyncStorage });
  await device.restart();
  device.runtime.preferences.getState().setPreferences(preferences);

  if (signedIn) {
    device.setOnline(hasSynced);
    await device.signIn(backend.server.users.createSession(backend.account));
  }
  if (signedIn && hasSynced && premium) {
    const { purchase, restore } = device.account.entitlement.getState();
    await purchase('yearly');
    if (premium === 'lapsed') await device.services.billing.setSubscription(null).then(restore);
  }
  await options.beforeLaunch?.({ ...backend, device });
  await device.stop();
  return device;
}
