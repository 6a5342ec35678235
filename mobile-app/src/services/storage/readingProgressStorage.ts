import type { KeyValueStorage } from '../device';
import { readJson } from './jsonStorage';
import { getUnsentDataKey, getUserKey } from './storageKeys';
import {
  addCompletion,
  NO_READING_PROGRESS,
  type ReadingProgress,
} from '../../models/readingProgress';

const PROGRESS_NAME = 'readingProgress.v1';
const UNSENT_COMPLETIONS_NAME = 'chapterCompletions.v1';

/** After a sign-out only the unsent completions remain, and the progress starts from them. */
export async function loadReadingProgress(
  storage: KeyValueStorage,
  userId: string,
): Promise<ReadingProgress> {
  const [progress, unsentChapterIds] = await Promise.all([
    readJson<ReadingProgress>(storage, getUserKey(userId, PROGRESS_NAME)),
    readJson<string[]>(storage, getUnsentDataKey(userId, UNSENT_COMPLETIONS_NAME)),
  ]);
  return progress ?? (unsentChapterIds ?? []).reduce(addCompletion, NO_READING_PROGRESS);
}

export function saveReadingProgress(
  storage: KeyValueStorage,
  userId: string,
  progress: ReadingProgress,
): Promise<void> {
  return storage.multiSet([
    [getUserKey(userId, PROGRESS_NAME), JSON.stringify(progress)],
    [getUnsentDataKey(userId, UNSENT_COMPLETIONS_NAME), JSON.stringify(progress.unsentChapterIds)],
  ]);
}
