import { getItemAt } from './arrays';
import type { Attempt } from './attempts';
import type { SubjectArea } from '../services/api/generated';

const SUBJECT_AREAS: SubjectArea[] = ['rules', 'safety', 'vehicle', 'environment', 'personal'];

export interface Accuracy {
  correctCount: number;
  answerCount: number;
}

export interface AreaAccuracy extends Accuracy {
  subjectArea: SubjectArea;
}

/** Parallel arrays with one item per answer. */
type ScoredAnswers = Pick<Attempt, 'correctness' | 'chapterIds' | 'subjectAreas'>;

/** From 0 to 1; 0 when there are no answers. */
export function getCorrectFraction({ correctCount, answerCount }: Accuracy): number {
  return answerCount === 0 ? 0 : correctCount / answerCount;
}

/** Rounds down, so that a result just below a level is never shown as that level. */
export function roundDownToPercent(count: number, total: number): number {
  return Math.floor((100 * count) / total);
}

export function sortWeakestFirst<Item extends Accuracy>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => getCorrectFraction(first) - getCorrectFraction(second));
}

/**
 * The latest answer to each question in `attempts`, which are ordered newest first. A retry is
 * left out, because the student has just read its correct answers.
 */
export function collectLatestAnswers(attempts: readonly Attempt[]): ScoredAnswers {
  const seenIds = new Set<string>();
  const latest: ScoredAnswers = { correctness: [], chapterIds: [], subjectAreas: [] };

  for (const attempt of attempts.filter(({ type }) => type !== 'retry')) {
    attempt.questionIds.forEach((questionId, index) => {
      if (attempt.answers[index] !== null && !seenIds.has(questionId)) {
        seenIds.add(questionId);
        latest.correctness.push(getItemAt(attempt.correctness, index));
        latest.chapterIds.push(getItemAt(attempt.chapterIds, index));
        latest.subjectAreas.push(getItemAt(attempt.subjectAreas, index));
      }
    });
  }
  return latest;
}

function getAccuracy(correctness: boolean[]): Accuracy {
  return { correctCount: correctness.filter(Boolean).length, answerCount: correctness.length };
}

export function getChapterAccuracy(answers: ScoredAnswers, chapterId: string): Accuracy {
  return getAccuracy(
    answers.correctness.filter((_, index) => answers.chapterIds[index] === chapterId),
  );
}

/** The subject areas that have answers, in the official test's order. */
export function listAreaAccuracies({ correctness, subjectAreas }: ScoredAnswers): AreaAccuracy[] {
  return SUBJECT_AREAS.map((subjectArea) => ({
    subjectArea,
    ...getAccuracy(correctness.filter((_, index) => subjectAreas[index] === subjectArea)),
  })).filter(({ answerCount }) => answerCount > 0);
}
