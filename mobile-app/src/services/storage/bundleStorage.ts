import type { Category, ContentBundle } from '../api/generated';
import type { FileStorage } from '../device';
import { getUserKey } from './storageKeys';
import { assertAvailableSpace } from './storageSpace';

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

/** A failure leaves the previous bundle in place. Throws `StorageFullError` if that is the cause. */
export async function saveBundle(
  fileStorage: FileStorage,
  userId: string,
  { etag, bundle }: StoredBundle,
): Promise<void> {
  try {
    const json = JSON.stringify({ etag, bundle });
    await fileStorage.writeText(getBundlePath(userId, bundle.category), json);
  } catch (error) {
    await assertAvailableSpace(fileStorage);
    throw error;
  }
}
