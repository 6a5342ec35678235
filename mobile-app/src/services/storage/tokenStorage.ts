import type { DeviceServices } from '../device';
import { INSTALLATION_KEY, TOKEN_KEY } from './storageKeys';

/** Returns the stored token. The iOS keychain outlives an uninstall, so the first launch clears it. */
export async function loadToken({
  keyValueStorage,
  secureStorage,
}: DeviceServices): Promise<string | null> {
  if ((await keyValueStorage.getItem(INSTALLATION_KEY)) === null) {
    await secureStorage.removeItem(TOKEN_KEY);
    await keyValueStorage.setItem(INSTALLATION_KEY, new Date().toISOString());
  }
  return secureStorage.getItem(TOKEN_KEY);
}

export function saveToken({ secureStorage }: DeviceServices, token: string): Promise<void> {
  return secureStorage.setItem(TOKEN_KEY, token);
}

export function removeToken({ secureStorage }: DeviceServices): Promise<void> {
  return secureStorage.removeItem(TOKEN_KEY);
}
