import { launchImageLibrary } from 'react-native-image-picker';

import type { ImagePicker } from '../../images';

export const imagePicker: ImagePicker = {
  async pickFromLibrary() {
    const { didCancel, assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
    });
    if (didCancel) return null;

    const uri = assets?.[0]?.uri;
    if (!uri) throw new Error(`The image picker failed with ${errorCode}: ${errorMessage}`);
    return uri;
  },
};
