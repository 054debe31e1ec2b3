import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';

import { toApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 15_000;

/** Resolves to the reply's body, or rejects with an `ApiError`. */
export type SendRequest = <T>(request: AxiosRequestConfig) => Promise<T>;

export function createHttpClient(apiUrl: string): SendRequest {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  return async (request) => {
    try {
      return (await client.request(request)).data;
    } catch (error) {
      throw isAxiosError(error) ? toApiError(error) : error;
    }
  };
}
