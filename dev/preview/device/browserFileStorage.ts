import { delMany, get, keys, set } from 'idb-keyval';
import type { FileStorage } from 'mobile-app/src/services/device';

/** Keeps each file in IndexedDB under its path. */
export const browserFileStorage: FileStorage = {
  readText: async (path) => (await get<string>(path)) ?? null,

  writeText: (path, text) => set(path, text),

  async removeDirectory(path) {
    const filePaths = await keys<string>();
    await delMany(filePaths.filter((filePath) => filePath.startsWith(path)));
  },
};
