import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '..';
import { removeDirectory } from './removeDirectory';

function getCopyDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

export const expoFileSharing: FileSharing = {
  async shareJsonFile(fileName, json) {
    // The file stays, because on Android the receiving app can read it after the sheet has closed.
    const file = new File(getCopyDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  removeCopies: () => removeDirectory(getCopyDirectory()),
};
