import type { Directory } from 'expo-file-system';

/** Unlike `Directory.delete`, accepts a directory that does not exist. */
export async function removeDirectory(directory: Directory): Promise<void> {
  if (directory.exists) {
    directory.delete();
  }
}
