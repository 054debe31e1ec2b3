import { once } from 'node:events';
import { createServer } from 'node:http';

import { buildAppConfig } from '../../../dev/endpoints';
import { listenOnPort, LOOPBACK_HOST } from '../../../dev/stack/ports';
import { createManualClock } from '../../../dev/testing/manualClock';
import { stopAfterTest } from '../../../dev/testing/stopAfterTest';
import { createLookupClient } from './lookupClient';

const EAN_13 = { lookupCode: '4012345678901' };
const UPC_E = { lookupCode: '0042100005264', upcE: '04252614' };
const FOUND = { status: 200, body: '{"status":1,"product":{"product_name":"Oat drink"}}' };
const UNKNOWN = { status: 404, body: '{"status":0}' };

/** Serves `replies` in order. A request beyond them stays unanswered. */
async function startService(replies) {
  const requests = [];
  const server = createServer((request, response) => {
    const reply = replies[requests.length];
    requests.push(request);
    if (reply) response.writeHead(reply.status).end(reply.body);
  });
  const url = `http://${LOOPBACK_HOST}:${await listenOnPort(server)}`;
  stopAfterTest({ stop: async () => server.close().closeAllConnections() });
  const clock = createManualClock();
  const client = createLookupClient(buildAppConfig({ apiUrl: url, standInsUrl: url }), clock);

  const lookUp = (codes = EAN_13, priority = 'interactive') =>
    client.lookUpBarcode(codes, 'de', priority);
  const lookUpMany = (count, priority) =>
    Promise.all(Array.from({ length: count }, () => lookUp(EAN_13, priority)));
  return { server, requests, clock, lookUp, lookUpMany };
}

it('identifies the app in the User-Agent header', async () => {
  const { lookUp, requests } = await startService([FOUND]);

  await lookUp();

  expect(requests[0].headers['user-agent']).toBe('Cartlight/1.0.0 (operator@example.com)');
});

it('asks for any product type in the language of the app', async () => {
  const { lookUp, requests } = await startService([FOUND]);

  await lookUp();

  expect(requests[0].url).toMatch(
    /^\/api\/v2\/product\/4012345678901\.json\?product_type=all&fields=.+&lc=de$/,
  );
});

it.each([
  [404, '{"status":0}', 'unknown'],
  [200, '{"status":0}', 'unknown'],
  [200, '{"status":1,"product":{}}', 'unknown'],
  [429, '<html>Too many requests</html>', 'busy'],
  [503, '{"status":503}', 'busy'],
  [200, '<html>Sign in to this Wi-Fi</html>', 'busy'],
])('reports HTTP %i with %s as "%s"', async (status, body, cause) => {
  const { lookUp } = await startService([{ status, body }]);

  expect(await lookUp()).toEqual({ status: 'notFound', cause });
});

it('reports a broken connection as "offline"', async () => {
  const { lookUp, server } = await startService([]);
  server.on('request', (request) => request.destroy());

  expect(await lookUp()).toEqual({ status: 'notFound', cause: 'offline' });
});

it('tries the printed digits of a UPC-E code after the expanded code', async () => {
  const { lookUp, requests } = await startService([UNKNOWN, FOUND]);

  expect(await lookUp(UPC_E)).toMatchObject({ status: 'found', data: { name: 'Oat drink' } });
  expect(requests[1].url).toContain('/04252614.json');
});

it('times out 8 s after the first request of a lookup', async () => {
  const { lookUp, server, clock } = await startService([UNKNOWN]);
  const result = lookUp(UPC_E);

  await once(server, 'request');
  clock.advanceTime(7999);
  await once(server, 'request');
  clock.advanceTime(1);

  expect(await result).toEqual({ status: 'notFound', cause: 'timeout' });
});

describe('rate limit', () => {
  const REPLIES = Array(20).fill(FOUND);

  it('refuses the 15th read of a minute without a request', async () => {
    const { lookUp, lookUpMany, requests } = await startService(REPLIES);
    await lookUpMany(7, 'background');
    await lookUpMany(7, 'interactive');

    expect(await lookUp()).toEqual({ status: 'notFound', cause: 'busy' });
    expect(requests).toHaveLength(14);
  });

  it('reads again after a minute', async () => {
    const { lookUp, lookUpMany, clock } = await startService(REPLIES);
    await lookUpMany(14, 'interactive');

    clock.advanceTime(60_000);

    expect(await lookUp()).toMatchObject({ status: 'found' });
  });

  it('keeps reads for scans while background lookups run', async () => {
    const { lookUp, lookUpMany } = await startService(REPLIES);
    await lookUpMany(20, 'background');

    expect(await lookUp()).toMatchObject({ status: 'found' });
  });
});
