import { Platform } from 'react-native';

import { sharing } from './sharing';
import { createTemporaryFile } from './temporaryFiles';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('./temporaryFiles', () => ({ createTemporaryFile: jest.fn() }));

async function shareExport(platform) {
  const file = { exists: true, write: jest.fn(), delete: jest.fn() };
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(createTemporaryFile).mockReturnValue(file);
  await sharing.shareFile({ name: 'products.csv', mimeType: 'text/csv', content: 'Tea' });
  return file;
}

afterEach(() => jest.restoreAllMocks());

describe('shareFile', () => {
  it('deletes the file when the iOS sheet closes', async () => {
    const file = await shareExport('ios');

    expect(file.delete).toHaveBeenCalled();
  });

  it('keeps the file for the receiving app on Android', async () => {
    const file = await shareExport('android');

    expect(file.delete).not.toHaveBeenCalled();
  });
});
