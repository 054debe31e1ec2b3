import { randomUUID } from 'node:crypto';

import { createAuthApi } from '../../src/api/authApi';
import { createHttpClient } from '../../src/api/httpClient';
import type { Tokens } from '../../src/api/wireTypes';
import type { Endpoints } from '../endpoints';
import { createHttpIssuer } from '../fakes/fakeIdentityProviders';

export interface FlaskUser {
  createSession(): Promise<Tokens>;
}

/** A new user of the Flask server. Google's route is the fastest: no mail, no password hash. */
export async function createFlaskUser({ apiUrl, standInsUrl }: Endpoints): Promise<FlaskUser> {
  const email = `${randomUUID()}@example.com`;
  const credential = await createHttpIssuer(standInsUrl).issueGoogleCredential(email);
  const authApi = createAuthApi(createHttpClient(apiUrl), 'EUR');
  return { createSession: () => authApi.signInWithGoogle(credential) };
}
