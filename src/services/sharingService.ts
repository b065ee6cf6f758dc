import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from './types';

export const sharingService: SharingService = {
  async shareFile(uri, mimeType) {
    if (!(await isAvailableAsync())) {
      return 'unavailable';
    }
    await shareAsync(uri, { mimeType });
    return 'opened';
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
