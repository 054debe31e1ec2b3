import type { SendRequest } from './httpClient';
import type { Schemas, Tokens } from './wireTypes';

type SignIn<Body> = (body: Omit<Body, 'currency'>) => Promise<Tokens>;

/** The routes that need no session. A sign-in call only fetches tokens and stores nothing. */
export interface AuthApi {
  requestCode(body: Schemas['CodeRequest']): Promise<void>;
  signInWithCode: SignIn<Schemas['CodeSignIn']>;
  signInWithPassword: SignIn<Schemas['PasswordSignIn']>;
  signInWithGoogle: SignIn<Schemas['GoogleSignIn']>;
  signInWithApple: SignIn<Schemas['AppleSignIn']>;
  registerAccount: SignIn<Schemas['PasswordSetup']>;
  resetPassword: SignIn<Schemas['PasswordSetup']>;
}

/** `currency` becomes the default currency of an account that a sign-in creates. */
export function createAuthApi(sendRequest: SendRequest, currency: string): AuthApi {
  function defineSignIn<Body>(url: string): SignIn<Body> {
    return (body) => sendRequest({ method: 'POST', url, data: { ...body, currency } });
  }

  return {
    requestCode: (data) => sendRequest({ method: 'POST', url: '/auth/code/request', data }),
    signInWithCode: defineSignIn('/auth/code/verify'),
    signInWithPassword: defineSignIn('/auth/email/login'),
    signInWithGoogle: defineSignIn('/auth/google'),
    signInWithApple: defineSignIn('/auth/apple'),
    registerAccount: defineSignIn('/auth/email/register'),
    resetPassword: defineSignIn('/auth/password/reset'),
  };
}
