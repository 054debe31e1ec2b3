import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type OutgoingHttpHeaders,
  request as sendHttpRequest,
} from 'node:http';
import { connect } from 'node:net';
import { type Duplex, pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { closeHttpServer, listenOnPort, LOOPBACK_HOST } from '../stack/ports';

export interface Reply {
  status: number;
  headers: OutgoingHttpHeaders;
  body: Buffer | string;
}

export interface RecordedRequest {
  /** The method and the path, such as "GET /sync/pull?since=0". */
  route: string;
  body: Buffer;
}

/** Resolves to the reply, or to null to break the connection. `forward` asks the server. */
export type Interceptor = (
  forward: () => Promise<Reply>,
  request: RecordedRequest,
) => Promise<Reply | null>;

/** The network between one device and the server. */
export interface FaultProxy {
  url: string;
  /** Handles the routes that start with `routePrefix`. Returns the function that ends this. */
  interceptRoute(routePrefix: string, interceptor: Interceptor): () => void;
  listRequests(routePrefix: string): RecordedRequest[];
  clearRequests(): void;
  /** Closes the open WebSockets and refuses new ones. */
  blockSockets(): void;
  stop(): Promise<void>;
}

export async function startFaultProxy(serverUrl: string): Promise<FaultProxy> {
  const { hostname, port } = new URL(serverUrl);
  const rules = new Set<{ routePrefix: string; interceptor: Interceptor }>();
  const webSockets = new Set<Duplex>();
  let requests: RecordedRequest[] = [];
  let areSocketsBlocked = false;

  async function forwardRequest(message: IncomingMessage, body: Buffer): Promise<Reply> {
    const { method, url: path, headers } = message;
    const outgoing = sendHttpRequest({ hostname, port, method, path, headers }).end(body);
    const [reply] = await once(outgoing, 'response');
    return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) };
  }

  async function getReply(message: IncomingMessage): Promise<Reply | null> {
    const request = { route: `${message.method} ${message.url}`, body: await buffer(message) };
    requests.push(request);
    const forward = (): Promise<Reply> => forwardRequest(message, request.body);
    const rule = [...rules].findLast(({ routePrefix }) => request.route.startsWith(routePrefix));
    return rule ? rule.interceptor(forward, request) : forward();
  }

  const server = createServer(async (message, response) => {
    const reply = await getReply(message).catch(() => null);
    if (reply) response.writeHead(reply.status, reply.headers).end(reply.body);
    else response.destroy();
  });

  server.on('upgrade', (message, socket) => {
    if (areSocketsBlocked) return void socket.destroy();
    const upstream = connect(Number(port), hostname);
    const headerLines = Object.entries(message.headers).map(([name, value]) => `${name}: ${value}`);
    upstream.write([`GET ${message.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
    webSockets.add(socket);
    pipeline(socket, upstream, socket, () => webSockets.delete(socket));
  });

  function blockSockets(): void {
    areSocketsBlocked = true;
    for (const socket of webSockets) socket.destroy();
  }

  return {
    url: `http://${LOOPBACK_HOST}:${await listenOnPort(server)}`,
    interceptRoute(routePrefix, interceptor) {
      const rule = { routePrefix, interceptor };
      rules.add(rule);
      return () => void rules.delete(rule);
    },
    listRequests: (routePrefix) => requests.filter(({ route }) => route.startsWith(routePrefix)),
    clearRequests() {
      requests = [];
    },
    blockSockets,
    async stop() {
      blockSockets();
      await closeHttpServer(server);
    },
  };
}
