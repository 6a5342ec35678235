import type { DeviceServices, FileStorage, KeyValueStorage } from '../src/services/device';

export function createInMemoryKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** A downloaded file contains the URI of its source. */
function createInMemoryFileStorage(): FileStorage {
  const files = new Map<string, string>();
  const listPaths = (directoryPath: string) =>
    [...files.keys()].filter((path) => path.startsWith(directoryPath));

  return {
    readText: async (path) => files.get(path) ?? null,
    writeText: async (path, text) => void files.set(path, text),
    downloadFile: async ({ uri }, path) => void files.set(path, uri),
    getFileUri: (path) => `file:///documents/${path}`,
    listFileNames: async (directoryPath) =>
      listPaths(directoryPath).map((path) => path.slice(directoryPath.length)),
    getDirectoryBytes: async (directoryPath) =>
      listPaths(directoryPath).reduce((sum, path) => sum + (files.get(path)?.length ?? 0), 0),
    getAvailableBytes: async () => 1e9,
    removeFile: async (path) => void files.delete(path),
    removeDirectory: async (directoryPath) =>
      listPaths(directoryPath).forEach((path) => files.delete(path)),
  };
}

export function createFakeDeviceServices(): DeviceServices {
  return {
    audioOutput: {
      activate: jest.fn(),
      hasVoice: jest.fn(async () => true),
      speak: jest.fn(async () => undefined),
      playRecording: jest.fn(async () => undefined),
    },
    backgroundTask: { define: jest.fn(), register: jest.fn() },
    calendar: { addEvent: jest.fn(async () => 'saved' as const) },
    dateTimePicker: { isDialog: false, Picker: () => null },
    fileSharing: { shareJsonFile: jest.fn(), removeCopies: jest.fn() },
    fileStorage: createInMemoryFileStorage(),
    keyValueStorage: createInMemoryKeyValueStorage(),
    localNotifications: {
      requestPermission: jest.fn(),
      show: jest.fn(),
      replaceScheduled: jest.fn(),
      clear: jest.fn(),
      subscribeToTaps: jest.fn(() => jest.fn()),
    },
    LottiePlayer: () => null,
    photoPicker: { pickPhoto: jest.fn(), openSettings: jest.fn(), removeCopies: jest.fn() },
    Pager: ({ children, pageIndex }) => children[pageIndex],
    secureStorage: createInMemoryKeyValueStorage(),
    VideoPlayer: () => null,
    textSharing: { shareText: jest.fn(async () => undefined) },
  };
}
