import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '..';
import { removeDirectory } from './removeDirectory';

async function removeFile(path: string): Promise<void> {
  const file = new File(Paths.document, path);
  if (file.exists) {
    file.delete();
  }
}

/** Passes `write` a temporary file, and moves that to `path` if `write` succeeds. */
async function replaceFile(path: string, write: (file: File) => unknown): Promise<void> {
  const temporaryPath = `${path}.partial`;
  const temporaryFile = new File(Paths.document, temporaryPath);
  temporaryFile.parentDirectory.create({ intermediates: true, idempotent: true });
  try {
    await write(temporaryFile);
    await temporaryFile.move(new File(Paths.document, path), { overwrite: true });
  } catch (error) {
    await removeFile(temporaryPath);
    throw error;
  }
}

export const expoFileStorage: FileStorage = {
  async readText(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.text() : null;
  },

  writeText: (path, text) =>
    replaceFile(path, (file) => {
      file.create({ overwrite: true });
      file.write(text);
    }),

  downloadFile: ({ uri, headers }, path, signal) =>
    replaceFile(path, (file) =>
      File.downloadFileAsync(uri, file, { headers, signal, idempotent: true }),
    ),

  getFileUri: (path) => new File(Paths.document, path).uri,

  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    // `Directory.list` would create a native object for each file.
    return directory.exists ? (directory.info().files ?? []) : [];
  },

  async getDirectoryBytes(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? (directory.size ?? 0) : 0;
  },

  getAvailableBytes: async () => Paths.availableDiskSpace,

  removeFile,

  removeDirectory: (directoryPath) => removeDirectory(new Directory(Paths.document, directoryPath)),
};
