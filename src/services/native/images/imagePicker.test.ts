import { launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

describe('pickFromLibrary', () => {
  it('returns the URI of the chosen picture', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///photo.heic' }] });

    expect(await imagePicker.pickFromLibrary()).toBe('file:///photo.heic');
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    expect(await imagePicker.pickFromLibrary()).toBeNull();
  });

  it('rejects when the picker resolves with an error code', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'permission' });

    await expect(imagePicker.pickFromLibrary()).rejects.toThrow('permission');
  });
});
