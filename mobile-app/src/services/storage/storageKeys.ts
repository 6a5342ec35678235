// A key contains the version of the format stored under it. A change of format takes a new
// version and a migration from the old key.

export const SETTINGS_KEY = 'settings.v1';
export const TOKEN_KEY = 'token.v1';
export const INSTALLATION_KEY = 'installation.v1';

/** Sign-out removes every key and file path that starts with this. */
export const USER_DATA_PREFIX = 'users/';

type VersionedName = `${string}.v${number}${string}`;

export function getUserDataPrefix(userId: string): string {
  return `${USER_DATA_PREFIX}${userId}/`;
}

/** A key in key-value storage, or a path in file storage, that belongs to one user. */
export function getUserKey(userId: string, name: VersionedName): string {
  return getUserDataPrefix(userId) + name;
}

export function getUnsentDataPrefix(userId: string): string {
  return `unsent/${userId}/`;
}

/** A key for what the server has not yet received. Sign-out keeps it for the user's next sign-in. */
export function getUnsentDataKey(userId: string, name: VersionedName): string {
  return getUnsentDataPrefix(userId) + name;
}
