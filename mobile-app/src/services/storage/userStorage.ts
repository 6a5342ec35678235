import { Image } from 'expo-image';

import type { DeviceServices, KeyValueStorage } from '../device';
import { getUnsentDataPrefix, USER_DATA_PREFIX } from './storageKeys';

/** Removes what the phone holds about its user, so that the next one sees none of it. */
export async function clearUserData({
  fileSharing,
  fileStorage,
  keyValueStorage,
  localNotifications,
  photoPicker,
}: DeviceServices): Promise<void> {
  const keys = await keyValueStorage.getAllKeys();
  await Promise.all([
    keyValueStorage.multiRemove(keys.filter((key) => key.startsWith(USER_DATA_PREFIX))),
    fileStorage.removeDirectory(USER_DATA_PREFIX),
    localNotifications.clear(),
    photoPicker.removeCopies(),
    fileSharing.removeCopies(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}

/** For a deleted account: removes what sign-out keeps, such as the result queue and a running test. */
export async function clearUnsentData(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(getUnsentDataPrefix(userId))));
}
