import axios from 'axios';

import type {
  AppleCredential,
  GoogleCredential,
  IdentityProviders,
} from '../../src/services/identityProviders';
import type { FakeControls } from './fakeControls';

export interface CredentialIssuer {
  issueGoogleCredential(email: string): Promise<GoogleCredential>;
  issueAppleCredential(email: string): Promise<AppleCredential>;
}

/** Each token is the plain email address, which no real verifier accepts. */
export function createUnsignedIssuer(): CredentialIssuer {
  return {
    issueGoogleCredential: async (email) => ({ idToken: email }),
    issueAppleCredential: async (email) => ({
      identityToken: email,
      authorizationCode: null,
      nonce: 'nonce',
    }),
  };
}

/** Requests signed tokens from the stand-in server. */
export function createHttpIssuer(standInsUrl: string): CredentialIssuer {
  const client = axios.create({ baseURL: `${standInsUrl}/control/identity` });
  return {
    issueGoogleCredential: async (email) => (await client.post('/google', { email })).data,
    issueAppleCredential: async (email) => (await client.post('/apple', { email })).data,
  };
}

export function createFakeIdentityProviders(
  controls: FakeControls,
  issuer: CredentialIssuer,
): IdentityProviders {
  async function signIn<T>(issueCredential: (email: string) => Promise<T>): Promise<T | null> {
    const { providerOutcome, providerEmail } = controls.getState();
    if (providerOutcome === 'fail') throw new Error('providerOutcome is "fail"');
    return providerOutcome === 'cancel' ? null : issueCredential(providerEmail);
  }

  return {
    signInWithGoogle: () => signIn(issuer.issueGoogleCredential),
    signInWithApple: () => signIn(issuer.issueAppleCredential),
  };
}
