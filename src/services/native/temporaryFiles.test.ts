import { Platform } from 'react-native';

import {
  createTemporaryFile,
  deleteTemporaryFiles,
  deleteTemporaryPicture,
} from './temporaryFiles';

let mockFilePaths = [];

jest.mock('expo-file-system', () => {
  const path = jest.requireActual('node:path').posix;

  /** A file or a directory of `mockFilePaths`. */
  class Entry {
    constructor(...segments) {
      this.uri = path.join(...segments.map((segment) => segment.uri ?? segment));
      this.name = path.basename(this.uri);
    }
    containsPath = (filePath) => `${filePath}/`.startsWith(`${this.uri}/`);
    get exists() {
      return mockFilePaths.some(this.containsPath);
    }
    create() {
      mockFilePaths.push(this.uri);
    }
    delete() {
      mockFilePaths = mockFilePaths.filter((filePath) => !this.containsPath(filePath));
    }
    list() {
      return mockFilePaths
        .filter((filePath) => path.dirname(filePath) === this.uri)
        .map((filePath) => new Entry(filePath));
    }
  }

  const Paths = { cache: new Entry('/app/cache'), document: new Entry('/app/Documents') };
  return { Directory: Entry, File: Entry, Paths };
});

function setUpPhone(platform, filePaths) {
  jest.replaceProperty(Platform, 'OS', platform);
  mockFilePaths = filePaths;
}

afterEach(() => jest.restoreAllMocks());

describe('deleteTemporaryFiles', () => {
  it('deletes a file from createTemporaryFile', async () => {
    setUpPhone('android', []);
    createTemporaryFile('products.csv');

    await deleteTemporaryFiles();

    expect(mockFilePaths).toEqual([]);
  });

  it.each([
    ['android', '/app/cache/VisionCamera_4821.jpg'],
    ['android', '/app/cache/rn_image_picker_lib_temp_0b1c7e52.png'],
    ['ios', '/app/tmp/0B1C7E52-6F0A-4C55-9D3E-7A1F2B8C4D90.jpeg'],
  ])('deletes the %s picture %s', async (platform, filePath) => {
    setUpPhone(platform, [filePath]);

    await deleteTemporaryFiles();

    expect(mockFilePaths).toEqual([]);
  });

  it.each([
    ['android', '/app/cache/cartlight-device.lck'],
    ['ios', '/app/tmp/CFNetworkDownload_a1B2c3.tmp'],
  ])("keeps another %s library's file %s", async (platform, filePath) => {
    setUpPhone(platform, [filePath]);

    await deleteTemporaryFiles();

    expect(mockFilePaths).toEqual([filePath]);
  });
});

describe('deleteTemporaryPicture', () => {
  it("deletes the camera's file", () => {
    setUpPhone('android', ['/app/cache/VisionCamera_4821.jpg']);

    deleteTemporaryPicture('/app/cache/VisionCamera_4821.jpg');

    expect(mockFilePaths).toEqual([]);
  });

  it("keeps the user's original", () => {
    setUpPhone('android', ['/sdcard/DCIM/IMG_0001.jpg']);

    deleteTemporaryPicture('/sdcard/DCIM/IMG_0001.jpg');

    expect(mockFilePaths).toEqual(['/sdcard/DCIM/IMG_0001.jpg']);
  });
});
