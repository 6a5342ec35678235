import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import type { PhotoPicker } from '..';
import { removeDirectory } from './removeDirectory';

/** The server scales every photo down, so a higher quality would only lengthen the upload. */
const JPEG_QUALITY = 0.7;

function getCopyDirectory(): Directory {
  return new Directory(Paths.cache, 'picked-photos');
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const permission = await requestMediaLibraryPermissionsAsync();
    if (!permission.granted) {
      return 'denied';
    }
    const result = await launchImageLibraryAsync({ mediaTypes: 'images', quality: JPEG_QUALITY });
    const asset = result.assets?.[0];
    if (!asset) {
      return 'cancelled';
    }

    const directory = getCopyDirectory();
    directory.create({ idempotent: true });
    const file = new File(asset.uri);
    await file.move(directory);
    return {
      uri: file.uri,
      byteSize: file.size,
      formPart: { uri: file.uri, name: file.name, type: asset.mimeType ?? 'image/jpeg' },
    };
  },

  openSettings,

  removeCopies: () => removeDirectory(getCopyDirectory()),
};
