export interface GoogleCredential {
  idToken: string;
}

export interface AppleCredential {
  identityToken: string;
  /** Exchanged by the server for the token that it revokes on account deletion. */
  authorizationCode: string | null;
  /** The raw nonce; `identityToken` holds its SHA-256 hex digest. */
  nonce: string;
}

/** Each method resolves to null when the user cancels, and rejects on any other failure. */
export interface IdentityProviders {
  signInWithGoogle(): Promise<GoogleCredential | null>;
  signInWithApple(): Promise<AppleCredential | null>;
}
