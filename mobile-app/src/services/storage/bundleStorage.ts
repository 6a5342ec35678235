import type { Category, ContentBundle } from '../api/generated';
import type { FileStorage } from '../device';
import { getUserKey } from './storageKeys';

export interface StoredBundle {
  etag: string;
  bundle: ContentBundle;
}

function getBundlePath(userId: string, category: Category): string {
  return getUserKey(userId, `bundle-${category}.v1.json`);
}

export async function loadBundle(
  fileStorage: FileStorage,
  userId: string,
  category: Category,
): Promise<StoredBundle | null> {
  const json = await fileStorage.readText(getBundlePath(userId, category));
  return json === null ? null : (JSON.parse(json) as StoredBundle);
}

export function saveBundle(
  fileStorage: FileStorage,
  userId: string,
  stored: StoredBundle,
): Promise<void> {
  return fileStorage.writeText(
    getBundlePath(userId, stored.bundle.category),
    JSON.stringify(stored),
  );
}
