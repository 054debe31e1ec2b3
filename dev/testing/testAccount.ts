import type { RuntimeEnvironment } from '../../src/runtime/environment';
import { type MemoryServer, startMemoryServer } from '../memory-server/startMemoryServer';
import type { User } from '../memory-server/userRegistry';
import type { RecordLists } from './factories';
import { type FaultProxy, startFaultProxy } from './faultProxy';
import { seedUser } from './seedUser';
import { stopAfterTest } from './stopAfterTest';
import { createTestDevice, type TestDevice } from './testDevice';

interface ConnectedDevice {
  device: TestDevice;
  /** Has recorded no request yet. */
  network: FaultProxy;
}

export interface TestAccount extends ConnectedDevice {
  server: MemoryServer;
  user: User;
  /** Signs another device in to the same account. */
  addDevice(overrides?: Partial<RuntimeEnvironment>): Promise<ConnectedDevice>;
}

/** Starts a memory server that holds `records`, and one device that has synced them. */
export async function startTestAccount(records: RecordLists = {}): Promise<TestAccount> {
  const server = stopAfterTest(await startMemoryServer());
  const user = server.users.findOrCreateUser('shopper@example.com');
  seedUser(user, records);

  async function addDevice(overrides?: Partial<RuntimeEnvironment>): Promise<ConnectedDevice> {
    const network = stopAfterTest(await startFaultProxy(server.url));
    const device = stopAfterTest(createTestDevice(network.url, overrides));
    await device.signIn(server.users.createSession(user));
    network.clearRequests();
    return { device, network };
  }

  return { server, user, addDevice, ...(await addDevice()) };
}
