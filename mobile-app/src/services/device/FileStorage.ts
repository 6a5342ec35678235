/** Paths are relative to the app's document directory, whose location changes with iOS updates. */
export interface FileStorage {
  /** Returns null when the file does not exist. */
  readText: (path: string) => Promise<string | null>;
  /** Replaces the file only after all of `text` is written. */
  writeText: (path: string, text: string) => Promise<void>;
  removeDirectory: (path: string) => Promise<void>;
}
