import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

/**
 * Where the camera and the picker write their pictures. Neither accepts an output directory, and
 * other libraries keep files in the same one, so only the name identifies a picture.
 */
function getPictureLocation(): { directory: Directory; namePattern: RegExp } {
  return Platform.OS === 'ios'
    ? { directory: new Directory(Paths.document, '..', 'tmp'), namePattern: /^[\dA-F-]{36}\.\w+$/ }
    : { directory: Paths.cache, namePattern: /^(VisionCamera|rn_image_picker_lib_temp)_/ };
}

/** Creates an empty file that lasts until `deleteTemporaryFiles` at the latest. */
export function createTemporaryFile(name: string): File {
  const file = new File(getTemporaryDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** Keeps any other file: for a `file:` source, Android's picker returns the user's original. */
export function deleteTemporaryPicture(uri: string): void {
  const file = new File(uri);
  if (getPictureLocation().namePattern.test(file.name) && file.exists) file.delete();
}

export async function deleteTemporaryFiles(): Promise<void> {
  const temporaryDirectory = getTemporaryDirectory();
  if (temporaryDirectory.exists) temporaryDirectory.delete();

  const { directory, namePattern } = getPictureLocation();
  if (!directory.exists) return;
  for (const entry of directory.list()) {
    if (namePattern.test(entry.name)) entry.delete();
  }
}
