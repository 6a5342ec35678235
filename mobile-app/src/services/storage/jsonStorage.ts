import type { KeyValueStorage } from '../device';

export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  const json = await storage.getItem(key);
  return json === null ? null : (JSON.parse(json) as Value);
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}

export async function readJsonByPrefix<Value>(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<Value[]> {
  const keys = await storage.getAllKeys();
  const entries = await storage.multiGet(keys.filter((key) => key.startsWith(keyPrefix)));
  return entries.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json) as Value]));
}
