import type { ImageFiles, ImagePicker, ImageResizer } from '../../src/services/images';
import type { FakeControls } from './fakeControls';

export function createFakeImageFiles(): ImageFiles {
  const files = new Map<string, Uint8Array>();
  return {
    findUri: async (imageKey) => (files.has(imageKey) ? `file:///images/${imageKey}.jpg` : null),
    async readBytes(imageKey) {
      const bytes = files.get(imageKey);
      if (!bytes) throw new Error(`No file for imageKey ${imageKey}`);
      return bytes;
    },
    async writeBytes(imageKey, bytes) {
      files.set(imageKey, bytes);
    },
    async deleteFile(imageKey) {
      files.delete(imageKey);
    },
    listKeys: async () => [...files.keys()],
    deleteTemporaryFiles: async () => undefined,
  };
}

export function createFakeImagePicker(controls: FakeControls): ImagePicker {
  return { pickFromLibrary: async () => controls.getState().libraryPictureUri };
}

/** Returns only JPEG's start and end markers, since Jest has no image codec. */
export function createFakeImageResizer(): ImageResizer {
  return { encodeJpeg: async () => Uint8Array.of(0xff, 0xd8, 0xff, 0xd9) };
}
