import { Directory, File, Paths } from 'expo-file-system';
import { v4 as generateUuid } from 'uuid';

import type { ImageFiles } from '../../images';
import { createTemporaryFile, deleteTemporaryFiles } from '../temporaryFiles';

const EXTENSION = '.jpg';
const imageDirectory = new Directory(Paths.document, 'images');

function getFile(imageKey: string): File {
  return new File(imageDirectory, imageKey + EXTENSION);
}

export const imageFiles: ImageFiles = {
  async findUri(imageKey) {
    const file = getFile(imageKey);
    return file.exists ? file.uri : null;
  },

  async readBytes(imageKey) {
    return getFile(imageKey).bytes();
  },

  async writeBytes(imageKey, bytes) {
    // The move is atomic, so an interrupted write leaves no truncated image to display or upload.
    const temporaryFile = createTemporaryFile(generateUuid());
    await temporaryFile.write(bytes);
    imageDirectory.create({ idempotent: true });
    await temporaryFile.move(getFile(imageKey), { overwrite: true });
  },

  async deleteFile(imageKey) {
    const file = getFile(imageKey);
    if (file.exists) file.delete();
  },

  async listKeys() {
    if (!imageDirectory.exists) return [];
    return imageDirectory.list().map(({ name }) => Paths.basename(name, EXTENSION));
  },

  deleteTemporaryFiles,
};
