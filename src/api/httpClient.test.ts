import { dropRequest, replyWithProblem, stallRequest } from '../../dev/testing/interceptors';
import { startTestAccount } from '../../dev/testing/testAccount';
import { createHttpClient } from './httpClient';

const replyWithHtml = async () => ({ status: 502, headers: {}, body: '<h1>Bad Gateway</h1>' });

async function sendInterceptedRequest(interceptor, options) {
  const { network } = await startTestAccount();
  network.interceptRoute('GET /health', interceptor);
  return createHttpClient(network.url)({ url: '/health', ...options });
}

it.each([
  [
    { code: 'invalid_code', status: 401, retryAfterSeconds: null },
    replyWithProblem(401, 'invalid_code'),
  ],
  [
    { code: 'rate_limited', retryAfterSeconds: 42 },
    replyWithProblem(429, 'rate_limited', { 'Retry-After': '42' }),
  ],
  [{ code: 'unexpected_response', status: 502 }, replyWithHtml],
  [{ code: 'network', status: null }, dropRequest],
])('rejects with %j', async (expectedError, interceptor) => {
  await expect(sendInterceptedRequest(interceptor)).rejects.toMatchObject(expectedError);
});

it('tells a timeout from a network failure', async () => {
  const request = sendInterceptedRequest(stallRequest, { timeout: 1 });

  await expect(request).rejects.toMatchObject({ code: 'timeout', status: null });
});
