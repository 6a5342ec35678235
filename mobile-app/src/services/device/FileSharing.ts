export interface FileSharing {
  /** Opens the system's share sheet with `json` as a file. Dismissing it is no error. */
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  /** Removes the app's copies of all shared files. */
  removeCopies: () => Promise<void>;
}
