import { Image as ExpoImage } from 'expo-image';
import { Images } from 'react-native-nitro-image';

import { deleteTemporaryPicture } from '../temporaryFiles';
import { imageResizer } from './imageResizer';

jest.mock('expo-image', () => ({
  Image: { loadAsync: jest.fn(), writeToCacheAsync: jest.fn(), getCachePathAsync: jest.fn() },
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn(), createBlankImageAsync: jest.fn() },
}));
jest.mock('../temporaryFiles', () => ({ deleteTemporaryPicture: jest.fn() }));

const URI = 'file:///photo.heic';
const START_OF_IMAGE = [0xff, 0xd8];
const EXIF_SEGMENT = [0xff, 0xe1, 0x00, 0x02];
const IMAGE_DATA = [0xff, 0xda, 0x00, 0x02];
const encodeImage = jest.fn();

function encodePhoto(quality = 0.8) {
  return imageResizer.encodeJpeg(URI, { maxSide: 1200, quality });
}

beforeEach(() => {
  const cachePaths = new Map();
  jest.clearAllMocks();
  jest.mocked(ExpoImage.loadAsync).mockResolvedValue({ release: jest.fn() });
  jest
    .mocked(ExpoImage.writeToCacheAsync)
    .mockImplementation(async (_image, key) => cachePaths.set(key, '/cache/upright'));
  jest
    .mocked(ExpoImage.getCachePathAsync)
    .mockImplementation(async (key) => cachePaths.get(key) ?? null);
  jest.mocked(Images.loadFromFileAsync).mockResolvedValue({ width: 900, height: 1200 });
  jest.mocked(Images.createBlankImageAsync).mockResolvedValue({
    renderIntoAsync: async () => ({ toEncodedImageDataAsync: encodeImage }),
  });
  encodeImage.mockResolvedValue(
    Uint8Array.from([...START_OF_IMAGE, ...EXIF_SEGMENT, ...IMAGE_DATA]),
  );
});

describe('encodeJpeg', () => {
  it('bounds both sides while decoding', async () => {
    await encodePhoto();

    expect(ExpoImage.loadAsync).toHaveBeenLastCalledWith(
      { uri: URI },
      { maxWidth: 1200, maxHeight: 1200 },
    );
  });

  it('encodes the upright copy instead of the original', async () => {
    await encodePhoto();

    expect(Images.loadFromFileAsync).toHaveBeenLastCalledWith('/cache/upright');
  });

  it('deletes the original', async () => {
    await encodePhoto();

    expect(deleteTemporaryPicture).toHaveBeenCalledWith(URI);
  });

  it('encodes at a second quality without the original', async () => {
    await encodePhoto(0.85);

    await encodePhoto(0.7);

    expect(ExpoImage.loadAsync).toHaveBeenCalledTimes(1);
  });

  it("converts the quality to the encoder's percentage", async () => {
    await encodePhoto(0.55);

    expect(encodeImage).toHaveBeenLastCalledWith('jpg', 55);
  });

  it("removes the encoder's EXIF segment", async () => {
    expect(await encodePhoto()).toEqual(Uint8Array.from([...START_OF_IMAGE, ...IMAGE_DATA]));
  });

  it('rejects when the upright copy was not written', async () => {
    jest.mocked(ExpoImage.getCachePathAsync).mockResolvedValue(null);

    await expect(encodePhoto()).rejects.toThrow(URI);
  });
});
