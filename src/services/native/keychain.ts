import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from '../keychain';

const SERVICE = 'app.cartlight.session';
const ACCOUNT = 'session';

export const keychain: Keychain = {
  async readSecret() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeSecret(secret) {
    const result = await setGenericPassword(ACCOUNT, secret, {
      service: SERVICE,
      // A token refresh can finish after the phone locks. The item never moves to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store the secret of service ${SERVICE}`);
  },

  async deleteSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
};
