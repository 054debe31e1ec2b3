import { randomUUID } from 'node:crypto';

import { type AccountApi, createAccountApi } from '../../../src/api/accountApi';
import { type AuthApi, createAuthApi } from '../../../src/api/authApi';
import { createHttpClient } from '../../../src/api/httpClient';
import type { Tokens } from '../../../src/api/wireTypes';
import { startMemoryServer } from '../../memory-server/startMemoryServer';
import { createMailboxClient } from '../../stand-ins/mailbox/client';
import { getFlaskEndpoints } from '../flaskEndpoints';

export const PASSWORD = 'correct horse battery';

interface Server {
  url: string;
  readCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

interface RegisteredUser {
  email: string;
  tokens: Tokens;
  auth: AuthApi;
  api: AccountApi;
}

async function connectToMemoryServer(): Promise<Server> {
  const { url, codesByEmail, stop } = await startMemoryServer();
  return { url, readCode: async (email) => codesByEmail.get(email) ?? '', stop };
}

async function connectToFlask(): Promise<Server> {
  const { apiUrl, standInsUrl } = getFlaskEndpoints();
  const { readCode } = createMailboxClient(standInsUrl);
  // The global teardown stops Flask.
  return { url: apiUrl, readCode, stop: async () => undefined };
}

/** Every contract test runs against each of these. */
export const SERVERS = [
  ['the memory server', connectToMemoryServer],
  ['Flask', connectToFlask],
] as const;

export function createApi({ url }: Server, accessToken: string): AccountApi {
  const sendRequest = createHttpClient(url);
  const authorization = { Authorization: `Bearer ${accessToken}` };
  return createAccountApi((request) =>
    sendRequest({ ...request, headers: { ...request.headers, ...authorization } }),
  );
}

/** Registers a new address from a device whose currency is CHF. */
export async function registerUser(server: Server): Promise<RegisteredUser> {
  const auth = createAuthApi(createHttpClient(server.url), 'CHF');
  const email = `${randomUUID()}@example.com`;
  await auth.requestCode({ email, language: 'en' });
  const code = await server.readCode(email);
  const tokens = await auth.registerAccount({ email, code, password: PASSWORD });
  return { email, tokens, auth, api: createApi(server, tokens.accessToken) };
}
