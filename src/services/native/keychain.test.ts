import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn().mockResolvedValue({ storage: 'keychain' }),
}));

describe('keychain', () => {
  it('reads null when no secret is stored', async () => {
    jest.mocked(getGenericPassword).mockResolvedValueOnce(false);

    expect(await keychain.readSecret()).toBeNull();
  });

  it('binds the secret to this device', async () => {
    await keychain.writeSecret('tokens');

    expect(setGenericPassword).toHaveBeenLastCalledWith(
      expect.any(String),
      'tokens',
      expect.objectContaining({ accessible: expect.stringMatching(/ThisDeviceOnly$/) }),
    );
  });

  it('rejects when the secret was not stored', async () => {
    jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

    await expect(keychain.writeSecret('tokens')).rejects.toThrow('did not store');
  });
});
