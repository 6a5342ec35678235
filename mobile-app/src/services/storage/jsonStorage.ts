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
