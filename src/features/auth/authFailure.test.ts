import { ApiError } from '../../api/ApiError';
import { ProviderError, toAuthFailure } from './authFailure';

it.each([
  ['network', null, 'unreachable'],
  ['timeout', null, 'unreachable'],
  ['invalid_identity_token', 401, 'providerFailed'],
  ['validation_failed', 422, 'emailRefused'],
  ['unexpected_response', 502, 'unavailable'],
  ['service_unavailable', 503, 'unavailable'],
])('reports the code %s with status %s as %s', (code, status, reason) => {
  expect(toAuthFailure(new ApiError(code, status), true)).toEqual({ reason });
});

it('assumes a minute for a rate limit without Retry-After', () => {
  const failure = toAuthFailure(new ApiError('unexpected_response', 429), true);

  expect(failure).toEqual({ reason: 'rateLimited', retryAfterSeconds: 60 });
});

it('attributes a provider’s failure to a missing connection', () => {
  expect(toAuthFailure(new ProviderError('providerFailed'), false)).toEqual({ reason: 'offline' });
});

it('reports the server’s refusal even when the phone claims to be offline', () => {
  const failure = toAuthFailure(new ApiError('invalid_credentials', 401), false);

  expect(failure).toEqual({ reason: 'wrongPassword' });
});
