// Stand-ins that use the browser's own storage, file dialog and image codecs.
import * as keyValue from 'idb-keyval';

import type { ImageFiles, ImagePicker, ImageResizer } from '../../src/services/images';
import type { Keychain } from '../../src/services/keychain';

const SECRET_KEY = 'preview-keychain';

export const browserKeychain: Keychain = {
  readSecret: async () => localStorage.getItem(SECRET_KEY),
  writeSecret: async (secret) => localStorage.setItem(SECRET_KEY, secret),
  deleteSecret: async () => localStorage.removeItem(SECRET_KEY),
};

export const browserImagePicker: ImagePicker = {
  pickFromLibrary: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files?.[0] ? URL.createObjectURL(input.files[0]) : null);
      input.click();
    }),
};

export const browserImageResizer: ImageResizer = {
  async encodeJpeg(uri, { maxSide, quality }) {
    const image = new Image();
    image.crossOrigin = 'anonymous';
    image.src = uri;
    await image.decode();
    const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
    const canvas = new OffscreenCanvas(
      Math.round(image.width * scale),
      Math.round(image.height * scale),
    );
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return new Uint8Array(await blob.arrayBuffer());
  },
};

export function createBrowserImageFiles(): ImageFiles {
  const store = keyValue.createStore('preview-images', 'files');
  const objectUrls = new Map<string, string>();

  return {
    async findUri(imageKey) {
      const blob = await keyValue.get<Blob>(imageKey, store);
      if (!blob) return null;
      const url = objectUrls.get(imageKey) ?? URL.createObjectURL(blob);
      objectUrls.set(imageKey, url);
      return url;
    },
    async readBytes(imageKey) {
      const blob = await keyValue.get<Blob>(imageKey, store);
      if (!blob) throw new Error(`No file for imageKey ${imageKey}`);
      return new Uint8Array(await blob.arrayBuffer());
    },
    writeBytes: (imageKey, bytes) =>
      keyValue.set(imageKey, new Blob([bytes.slice()], { type: 'image/jpeg' }), store),
    deleteFile: (imageKey) => keyValue.del(imageKey, store),
    listKeys: () => keyValue.keys<string>(store),
    // Pictures and exports stay in memory in the browser.
    deleteTemporaryFiles: async () => undefined,
  };
}
