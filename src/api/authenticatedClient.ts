import type { AxiosRequestConfig } from 'axios';

import { ApiError } from './ApiError';
import type { SendRequest } from './httpClient';
import type { Schemas, Tokens } from './wireTypes';

export type SessionEndCode = 'invalid_refresh_token' | 'account_deleted';

interface AuthenticatedClientOptions {
  sendRequest: SendRequest;
  /** Null for an expired session, whose requests all fail without reaching the network. */
  tokens: Tokens | null;
  /** Cancels the requests in flight and fails every later one. */
  signal: AbortSignal;
  saveTokens(tokens: Tokens): Promise<void>;
  onSessionEnd(code: SessionEndCode): void;
}

export interface AuthenticatedClient {
  /** Adds the access token. When that is refused, refreshes it and repeats the request once. */
  sendRequest: SendRequest;
  getAccessToken(): string | undefined;
  /** Works after `signal` has aborted too. */
  revokeSession(): Promise<void>;
}

export function createAuthenticatedClient(
  options: AuthenticatedClientOptions,
): AuthenticatedClient {
  const { sendRequest, signal, saveTokens, onSessionEnd } = options;
  let { tokens } = options;
  let refreshInFlight: Promise<void> | null = null;

  function getTokens(): Tokens {
    if (!tokens) throw new ApiError('invalid_token', 401);
    return tokens;
  }

  function buildRefreshRequest(): Schemas['RefreshRequest'] {
    return { refreshToken: getTokens().refreshToken };
  }

  async function refreshTokens(): Promise<void> {
    const request = { method: 'POST', url: '/auth/refresh', data: buildRefreshRequest(), signal };
    const newTokens = await sendRequest<Tokens>(request);
    // Using the new tokens retires the old ones, so they must be stored first.
    await saveTokens(newTokens);
    tokens = newTokens;
  }

  function sendWithToken<T>(request: AxiosRequestConfig): Promise<T> {
    const headers = { ...request.headers, Authorization: `Bearer ${getTokens().accessToken}` };
    return sendRequest({ ...request, headers, signal });
  }

  async function sendWithRefresh<T>(request: AxiosRequestConfig): Promise<T> {
    const sentTokens = getTokens();
    try {
      return await sendWithToken(request);
    } catch (error) {
      if (!isAccessTokenRefusal(error)) throw error;
    }
    if (tokens === sentTokens) {
      refreshInFlight ??= refreshTokens().finally(() => (refreshInFlight = null));
      await refreshInFlight;
    }
    return sendWithToken(request);
  }

  return {
    async sendRequest(request) {
      try {
        return await sendWithRefresh(request);
      } catch (error) {
        const code = error instanceof ApiError && error.code;
        if (code === 'invalid_refresh_token' || code === 'account_deleted') onSessionEnd(code);
        throw error;
      }
    },
    getAccessToken: () => tokens?.accessToken,
    revokeSession: async () =>
      sendRequest({ method: 'POST', url: '/auth/logout', data: buildRefreshRequest() }),
  };
}

// Tests the status, because the problem document of a binary download is not parsed.
function isAccessTokenRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401 && error.code !== 'account_deleted';
}
