import { ApiError } from '../../api/ApiError';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

const REASONS_BY_CODE = {
  invalid_credentials: 'wrongPassword',
  invalid_code: 'wrongCode',
  code_expired: 'codeExpired',
  code_attempts_exhausted: 'codeExhausted',
  invalid_identity_token: 'providerFailed',
  // The forms check every other field as the server does.
  validation_failed: 'emailRefused',
  network: 'unreachable',
  timeout: 'unreachable',
} as const;

type KnownCode = keyof typeof REASONS_BY_CODE;
type CodeRefusal = 'wrongCode' | 'codeExpired' | 'codeExhausted';

export type AuthFailure =
  | { reason: (typeof REASONS_BY_CODE)[KnownCode] }
  | { reason: 'providerCancelled' | 'offline' | 'unavailable' }
  | { reason: 'rateLimited'; retryAfterSeconds: number };

/** Google's or Apple's own dialog ended without a credential. */
export class ProviderError extends Error {
  readonly reason: 'providerCancelled' | 'providerFailed';

  constructor(reason: ProviderError['reason'], options?: ErrorOptions) {
    super(`The identity provider returned no credential, with reason ${reason}.`, options);
    this.name = 'ProviderError';
    this.reason = reason;
  }
}

function isKnownCode(code: string): code is KnownCode {
  return code in REASONS_BY_CODE;
}

function classifyError(error: unknown): AuthFailure {
  if (error instanceof ProviderError) return { reason: error.reason };
  if (!(error instanceof ApiError)) return { reason: 'unavailable' };
  // Tests the status, because a proxy's rate limit has no problem code.
  if (error.status === 429) {
    const retryAfterSeconds = error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS;
    return { reason: 'rateLimited', retryAfterSeconds };
  }
  return { reason: isKnownCode(error.code) ? REASONS_BY_CODE[error.code] : 'unavailable' };
}

export function toAuthFailure(error: unknown, isOnline: boolean): AuthFailure {
  const failure = classifyError(error);
  const needsNetwork = failure.reason === 'unreachable' || failure.reason === 'providerFailed';
  return needsNetwork && !isOnline ? { reason: 'offline' } : failure;
}

/** True when sending the same code again cannot succeed. */
export function isCodeRefusal(reason: AuthFailure['reason']): reason is CodeRefusal {
  return reason === 'wrongCode' || reason === 'codeExpired' || reason === 'codeExhausted';
}
