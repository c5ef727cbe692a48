import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../sharing';

export const nativeSharing: SharingService = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  shareFile: async ({ fileName, mimeType, content }) => {
    // The file is not deleted afterwards: on Android the receiving app reads it later.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
