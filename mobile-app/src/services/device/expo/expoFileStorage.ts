import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '..';
import { removeDirectory } from './removeDirectory';

export const expoFileStorage: FileStorage = {
  async readText(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.text() : null;
  },

  async writeText(path, text) {
    const temporaryFile = new File(Paths.document, `${path}.partial`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(text);
    await temporaryFile.move(new File(Paths.document, path), { overwrite: true });
  },

  removeDirectory: (path) => removeDirectory(new Directory(Paths.document, path)),
};
