import { delMany, get, getMany, keys, set } from 'idb-keyval';
import type { FileStorage } from 'mobile-app/src/services/device';

import { fetchBlob } from './fetchObjectUrl';

const PAUSE_POLL_INTERVAL_MS = 500;

/** Filled by listing and downloading, because `getFileUri` cannot wait for IndexedDB. */
const blobByPath = new Map<string, Blob>();
const objectUrlByPath = new Map<string, string>();

/** End-to-end tests set `localStorage.mediaDownloads` to `paused`, since each starts with no files. */
async function waitWhilePaused(signal: AbortSignal): Promise<void> {
  while (localStorage.getItem('mediaDownloads') === 'paused' && !signal.aborted) {
    await new Promise((resolve) => setTimeout(resolve, PAUSE_POLL_INTERVAL_MS));
  }
}

async function listPaths(directoryPath: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(directoryPath));
}

async function removeFiles(paths: string[]): Promise<void> {
  await delMany(paths);
  for (const path of paths) {
    URL.revokeObjectURL(objectUrlByPath.get(path) ?? '');
    objectUrlByPath.delete(path);
    blobByPath.delete(path);
  }
}

/** Keeps each file in IndexedDB under its path. */
export const browserFileStorage: FileStorage = {
  readText: async (path) => (await get<string>(path)) ?? null,

  writeText: (path, text) => set(path, text),

  async downloadFile(source, path, signal) {
    await waitWhilePaused(signal);
    const blob = await fetchBlob(source, { signal, cache: 'no-store' });
    await set(path, blob);
    blobByPath.set(path, blob);
  },

  getFileUri(path) {
    const objectUrl =
      objectUrlByPath.get(path) ?? URL.createObjectURL(blobByPath.get(path) ?? new Blob());
    objectUrlByPath.set(path, objectUrl);
    return objectUrl;
  },

  async listFileNames(directoryPath) {
    const paths = await listPaths(directoryPath);
    const contents = await getMany<Blob | string>(paths);
    paths.forEach((path, index) => {
      const content = contents[index];
      if (content instanceof Blob) {
        blobByPath.set(path, content);
      }
    });
    return paths.map((path) => path.slice(directoryPath.length));
  },

  async getDirectoryBytes(directoryPath) {
    const paths = await listPaths(directoryPath);
    const byteCounts = await Promise.all(
      paths.map(
        async (path) => (blobByPath.get(path) ?? new Blob([(await get<string>(path)) ?? ''])).size,
      ),
    );
    return byteCounts.reduce((sum, byteCount) => sum + byteCount, 0);
  },

  async getAvailableBytes() {
    // `navigator.storage` is undefined when the preview is opened over plain HTTP on the LAN.
    const { quota = Infinity, usage = 0 } = isSecureContext
      ? await navigator.storage.estimate()
      : {};
    return quota - usage;
  },

  removeFile: (path) => removeFiles([path]),

  removeDirectory: async (directoryPath) => removeFiles(await listPaths(directoryPath)),
};
