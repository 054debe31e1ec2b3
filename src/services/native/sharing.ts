import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { Sharing } from '../sharing';
import { createTemporaryFile } from './temporaryFiles';

export const sharing: Sharing = {
  async shareFile({ name, mimeType, content }) {
    const file = createTemporaryFile(name);
    await file.write(content);
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
    // On Android the receiving app reads the file after the sheet closes.
    if (Platform.OS === 'ios' && file.exists) file.delete();
  },
};
