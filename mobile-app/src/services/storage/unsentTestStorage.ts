import { readJson, readJsonByPrefix, writeJson } from './jsonStorage';
import { getUnsentDataKey } from './storageKeys';
import type { StoredAttempt } from '../../models/attempts';
import type { RunningTest } from '../../models/runningTest';
import type { KeyValueStorage } from '../device';

function getQueuePrefix(userId: string): string {
  return getUnsentDataKey(userId, 'attempts.v1/');
}

function getRunningTestKey(userId: string): string {
  return getUnsentDataKey(userId, 'running-test.v1');
}

export function loadQueue(storage: KeyValueStorage, userId: string): Promise<StoredAttempt[]> {
  return readJsonByPrefix(storage, getQueuePrefix(userId));
}

export function saveQueuedAttempt(
  storage: KeyValueStorage,
  userId: string,
  attempt: StoredAttempt,
): Promise<void> {
  return writeJson(storage, getQueuePrefix(userId) + attempt.id, attempt);
}

export function removeQueuedAttempt(
  storage: KeyValueStorage,
  userId: string,
  attemptId: string,
): Promise<void> {
  return storage.removeItem(getQueuePrefix(userId) + attemptId);
}

export function loadRunningTest(
  storage: KeyValueStorage,
  userId: string,
): Promise<RunningTest | null> {
  return readJson(storage, getRunningTestKey(userId));
}

/** A `test` of null removes the stored one. */
export function saveRunningTest(
  storage: KeyValueStorage,
  userId: string,
  test: RunningTest | null,
): Promise<void> {
  const key = getRunningTestKey(userId);
  return test ? writeJson(storage, key, test) : storage.removeItem(key);
}
