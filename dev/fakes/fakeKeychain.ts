import type { Keychain } from '../../src/services/keychain';

export function createFakeKeychain(): Keychain {
  let storedSecret: string | null = null;
  return {
    readSecret: async () => storedSecret,
    async writeSecret(secret) {
      storedSecret = secret;
    },
    async deleteSecret() {
      storedSecret = null;
    },
  };
}
