import type { AttemptLimits, AttemptRead } from '../services/api/generated';

/** A finished test. Its four arrays are parallel to `questionIds`. */
export type Attempt = Omit<AttemptRead, 'userId' | 'receivedAt'>;

export interface StoredAttempt extends Attempt {
  syncStatus: 'pending' | 'rejected' | 'synchronized';
}

export function sortNewestFirst<Item extends Attempt>(attempts: readonly Item[]): Item[] {
  return attempts
    .map((attempt) => ({ attempt, finishedAtMs: Date.parse(attempt.finishedAt) }))
    .sort((first, second) => second.finishedAtMs - first.finishedAtMs)
    .map(({ attempt }) => attempt);
}

/** An unanswered question counts as wrong. */
export function getWrongQuestionIds({ questionIds, correctness }: Attempt): string[] {
  return questionIds.filter((_, index) => !correctness[index]);
}

export function getDurationSec({ startedAt, finishedAt }: Attempt): number {
  return Math.round((Date.parse(finishedAt) - Date.parse(startedAt)) / 1000);
}

/** `seconds` has two digits. */
export function splitDuration(durationSec: number): { minutes: number; seconds: string } {
  return {
    minutes: Math.floor(durationSec / 60),
    seconds: String(durationSec % 60).padStart(2, '0'),
  };
}

export function hasExtraTime({ timeLimitMin }: Attempt, limits: AttemptLimits): boolean {
  return timeLimitMin !== null && timeLimitMin > limits.finalTimeLimitMin;
}
