import type { MediaSource } from '../api/media';

/** Paths are relative to the app's document directory, whose location changes with iOS updates. */
export interface FileStorage {
  /** Returns null when the file does not exist. */
  readText: (path: string) => Promise<string | null>;
  /** Replaces the file only after all of `text` is written. */
  writeText: (path: string, text: string) => Promise<void>;
  /** Creates the file only after the whole response is received. */
  downloadFile: (source: MediaSource, path: string, signal: AbortSignal) => Promise<void>;
  /** The absolute URI for an image or a player. It must not be stored. */
  getFileUri: (path: string) => string;
  /** Returns an empty list when the directory does not exist. */
  listFileNames: (directoryPath: string) => Promise<string[]>;
  getDirectoryBytes: (directoryPath: string) => Promise<number>;
  getAvailableBytes: () => Promise<number>;
  removeFile: (path: string) => Promise<void>;
  removeDirectory: (directoryPath: string) => Promise<void>;
}
