import type { SyncOp } from '../../src/api/wireTypes';
import type { FaultProxy, Interceptor, RecordedRequest } from './faultProxy';

export const PUSH_ROUTE = 'POST /sync/push';
export const PULL_ROUTE = 'GET /sync/pull';

export const dropRequest: Interceptor = async () => null;

/** The server handles the request, but the device never learns that. */
export const dropReply: Interceptor = (forward) => forward().then(() => null);

/** A connection without data: the request neither succeeds nor fails. */
export const stallRequest: Interceptor = () => new Promise(() => undefined);

export function replyWithJson(body: unknown, status = 200, headers = {}): Interceptor {
  return async () => ({
    status,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

export function replyWithProblem(status: number, code: string, headers = {}): Interceptor {
  return replyWithJson({ status, title: code, code, detail: code }, status, headers);
}

export interface HeldReply {
  /** Resolves when the server has answered and its reply is being held. */
  whenHeld: Promise<unknown>;
  release(): void;
}

/** Delays the reply to the next request whose route starts with `routePrefix`. */
export function holdNextReply(network: FaultProxy, routePrefix: string): HeldReply {
  const held = Promise.withResolvers();
  const released = Promise.withResolvers();
  const stopIntercepting = network.interceptRoute(routePrefix, async (forward) => {
    stopIntercepting();
    const reply = await forward();
    held.resolve(undefined);
    await released.promise;
    return reply;
  });
  return { whenHeld: held.promise, release: () => released.resolve(undefined) };
}

/** The ops of each push that the device has sent. */
export function listPushedBatches(network: FaultProxy): SyncOp[][] {
  return network.listRequests(PUSH_ROUTE).map(parsePushedOps);
}

export function parsePushedOps(request: RecordedRequest): SyncOp[] {
  return JSON.parse(request.body.toString()).ops;
}
