import type { KeyValueStorage } from '../device';
import { readJson, writeJson } from './jsonStorage';
import { getUnsentDataKey } from './storageKeys';
import type { BestScores } from '../../models/games';

/** The server has no copy of the scores, so they are stored under a key that sign-out keeps. */
function getBestScoresKey(userId: string): string {
  return getUnsentDataKey(userId, 'bestScores.v1');
}

export async function loadBestScores(
  storage: KeyValueStorage,
  userId: string,
): Promise<BestScores> {
  return (await readJson<BestScores>(storage, getBestScoresKey(userId))) ?? {};
}

export function saveBestScores(
  storage: KeyValueStorage,
  userId: string,
  bestScores: BestScores,
): Promise<void> {
  return writeJson(storage, getBestScoresKey(userId), bestScores);
}
