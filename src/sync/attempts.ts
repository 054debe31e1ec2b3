import type { ApiError } from '../api/ApiError';
import type { AttemptHistory, SyncErrorReason } from '../db/queueEntries';

export const MAX_ATTEMPTS = 10;
export const NO_ATTEMPTS: AttemptHistory = { attempts: 0, lastError: null };

const REASONS_BY_REFUSAL_CODE = new Map<string, SyncErrorReason>([
  ['validation_failed', 'invalidRecord'],
  ['unknown_product', 'unknownProduct'],
  ['account_limit_reached', 'accountLimitReached'],
  ['invalid_image', 'invalidImage'],
  ['image_too_large', 'invalidImage'],
]);

// These statuses describe the moment or the token, not the content of the request.
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

export function getRefusalReason(code: string): SyncErrorReason {
  return REASONS_BY_REFUSAL_CODE.get(code) ?? 'refused';
}

export function getFailureReason({ status, code }: ApiError): SyncErrorReason {
  if (status === null) return 'network';
  if (status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(status)) return 'serverUnavailable';
  return getRefusalReason(code);
}

function isTransportReason(reason: SyncErrorReason): boolean {
  return reason === 'network' || reason === 'serverUnavailable';
}

export function recordAttempt<T extends AttemptHistory>(entry: T, reason: SyncErrorReason): T {
  return { ...entry, attempts: entry.attempts + 1, lastError: reason };
}

export function resetAttempts<T extends AttemptHistory>(entry: T): T {
  return { ...entry, ...NO_ATTEMPTS };
}

/** Whether the server refused the content of `entry` when it was last sent. */
export function isRejected(entry: AttemptHistory): boolean {
  return entry.lastError !== null && !isTransportReason(entry.lastError);
}

/** A failed entry shows an error, and starts no further retry timer. */
export function hasFailed(entry: AttemptHistory): boolean {
  return entry.attempts >= MAX_ATTEMPTS;
}

/**
 * An entry that failed only for transport reasons stays in every batch, so it arrives in its
 * original order as soon as the server answers.
 */
export function isSendable(entry: AttemptHistory): boolean {
  return !(hasFailed(entry) && isRejected(entry));
}
