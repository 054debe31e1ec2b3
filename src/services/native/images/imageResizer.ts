import { Image as ExpoImage } from 'expo-image';
import { type Image, Images } from 'react-native-nitro-image';

import type { ImageResizer } from '../../images';
import { deleteTemporaryPicture } from '../temporaryFiles';
import { stripJpegMetadata } from './stripJpegMetadata';

const OPAQUE_WHITE = { r: 1, g: 1, b: 1, a: 1 };

async function cacheUprightCopy(uri: string, maxSide: number, cacheKey: string): Promise<string> {
  const imageRef = await ExpoImage.loadAsync({ uri }, { maxWidth: maxSide, maxHeight: maxSide });
  try {
    await ExpoImage.writeToCacheAsync(imageRef, cacheKey);
  } finally {
    imageRef.release();
  }

  const cachePath = await ExpoImage.getCachePathAsync(cacheKey);
  if (!cachePath) throw new Error(`The image cache has no decoded copy of ${uri}`);
  return cachePath;
}

/**
 * expo-image applies the EXIF orientation and subsamples while decoding, but has no JPEG encoder.
 * Nitro Image has one, but on Android ignores the orientation and decodes at full size. The
 * decoded pixels pass from the first to the second through expo-image's disk cache.
 */
async function decodeUpright(uri: string, maxSide: number): Promise<Image> {
  const cacheKey = `upright:${maxSide}:${uri}`;
  const cachePath =
    (await ExpoImage.getCachePathAsync(cacheKey)) ??
    (await cacheUprightCopy(uri, maxSide, cacheKey));
  // The original's EXIF data can hold a location.
  deleteTemporaryPicture(uri);
  return Images.loadFromFileAsync(cachePath);
}

/** JPEG has no alpha channel, and Android would encode transparent pixels as black. */
async function flattenTransparency(image: Image): Promise<Image> {
  const { width, height } = image;
  // Without an alpha channel, Android allocates a 16-bit canvas, which bands gradients.
  const enableAlpha = true;
  const canvas = await Images.createBlankImageAsync(width, height, enableAlpha, OPAQUE_WHITE);
  return canvas.renderIntoAsync(image, 0, 0, width, height);
}

export const imageResizer: ImageResizer = {
  async encodeJpeg(uri, { maxSide, quality }) {
    const image = await flattenTransparency(await decodeUpright(uri, maxSide));
    const { buffer } = await image.toEncodedImageDataAsync('jpg', Math.round(quality * 100));
    // The iOS encoder adds an EXIF segment of its own.
    return stripJpegMetadata(new Uint8Array(buffer));
  },
};
