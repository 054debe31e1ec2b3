import assert from 'node:assert';

import type { ConnectedDevice } from './connectDevice';
import { PULL_ROUTE } from './interceptors';
import { waitUntil } from './waitUntil';

/** Brings an idle device to the foreground, and resolves when it is idle with an open socket. */
export async function openSocket({
  device,
  network,
}: Omit<ConnectedDevice, 'stop'>): Promise<void> {
  network.clearRequests();
  device.setForeground(true);
  // The foreground starts one pull, and the socket's connection starts another.
  await waitUntil(() =>
    assert(network.listRequests(PULL_ROUTE).length >= 2 && !device.syncStatus.isSyncing),
  );
  network.clearRequests();
}
