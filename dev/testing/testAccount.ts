import { type MemoryServer, startMemoryServer } from '../memory-server/startMemoryServer';
import type { User } from '../memory-server/userRegistry';
import { connectDevice, type ConnectedDevice } from './connectDevice';
import type { RecordLists } from './factories';
import { seedUser } from './seedUser';
import { stopAfterTest } from './stopAfterTest';
import type { EnvironmentOverrides } from './testDevice';

export interface TestAccount extends Pick<ConnectedDevice, 'device' | 'network'> {
  server: MemoryServer;
  user: User;
  /** Signs another device in to the same account. */
  addDevice(overrides?: EnvironmentOverrides): Promise<ConnectedDevice>;
}

/** Starts a memory server that holds `records`, and one device that has synced them. */
export async function startTestAccount(records: RecordLists = {}): Promise<TestAccount> {
  const server = stopAfterTest(await startMemoryServer());
  const user = server.users.findOrCreateUser('shopper@example.com');
  seedUser(user, records);

  async function addDevice(overrides?: EnvironmentOverrides): Promise<ConnectedDevice> {
    const tokens = server.users.createSession(user);
    return stopAfterTest(await connectDevice(server.url, tokens, overrides));
  }

  const { device, network } = await addDevice();
  return { server, user, device, network, addDevice };
}
