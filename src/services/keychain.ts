/** One secret string in the phone's secure storage. */
export interface Keychain {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
