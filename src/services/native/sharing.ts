import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

import type { Sharing } from '../sharing';

export const sharing: Sharing = {
  async shareFile({ name, mimeType, content }) {
    // The file stays in the cache: on Android the receiving app reads it after the sheet closes.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(content);
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  },
};
