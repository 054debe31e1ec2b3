import { AxiosError } from 'axios';

import type { Schemas } from './wireTypes';

/** Any failed call to the Cartlight server. */
export class ApiError extends Error {
  /**
   * The problem's code; "network" or "timeout" when there was no reply; "unexpected_response"
   * when the reply was no problem document, such as a proxy's error page.
   */
  readonly code: string;
  /** Null when there was no reply. */
  readonly status: number | null;
  readonly retryAfterSeconds: number | null;

  constructor(code: string, status: number | null = null, retryAfterSeconds: number | null = null) {
    super(`The API call failed with code ${code} and status ${status}.`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

// The result has no `cause`, because an AxiosError holds the request's tokens and password.
export function toApiError({ code, response }: AxiosError<Partial<Schemas['Problem']>>): ApiError {
  if (!response) return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'network');
  // The connection broke after a successful status line.
  if (response.status < 300) return new ApiError('network');

  const retryAfterSeconds = Number.parseInt(response.headers['retry-after'], 10);
  return new ApiError(
    response.data?.code ?? 'unexpected_response',
    response.status,
    Number.isNaN(retryAfterSeconds) ? null : retryAfterSeconds,
  );
}
