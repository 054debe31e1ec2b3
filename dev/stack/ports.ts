import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Resolves to the bound port, which is a free one when `port` is 0. */
export async function listenOnPort(
  server: Server,
  port = 0,
  host = LOOPBACK_HOST,
): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Binds and releases `port` for a child process. Rejects with EADDRINUSE when it is taken. */
export async function probePort(port = 0, host = LOOPBACK_HOST): Promise<number> {
  const server = createServer();
  const boundPort = await listenOnPort(server, port, host);
  await once(server.close(), 'close');
  return boundPort;
}

export async function closeHttpServer(server: HttpServer): Promise<void> {
  const closed = once(server.close(), 'close');
  server.closeAllConnections();
  await closed;
}
