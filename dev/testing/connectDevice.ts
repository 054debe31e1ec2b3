import type { Tokens } from '../../src/api/wireTypes';
import { type FaultProxy, startFaultProxy } from './faultProxy';
import { createTestDevice, type EnvironmentOverrides, type TestDevice } from './testDevice';

export interface ConnectedDevice {
  device: TestDevice;
  network: FaultProxy;
  stop(): Promise<void>;
}

/** Signs a new device in through its own proxy. The first sync's requests are not recorded. */
export async function connectDevice(
  serverUrl: string,
  tokens: Tokens,
  overrides?: EnvironmentOverrides,
): Promise<ConnectedDevice> {
  const network = await startFaultProxy(serverUrl);
  const device = createTestDevice(network.url, overrides);
  await device.signIn(tokens);
  network.clearRequests();
  return { device, network, stop: () => device.stop().then(network.stop) };
}
