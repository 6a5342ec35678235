import { millisecondsInDay } from 'date-fns/constants';
import { fsrs, type FSRSState, Rating } from 'ts-fsrs';

import { getItemAt } from './arrays';
import type { Attempt } from './attempts';
import type { QuestionRead } from '../services/api/generated';

/** Bounds the computation by the number of questions, however long the history is. */
const MAX_REPLAYED_ANSWER_COUNT = 10;

const scheduler = fsrs();

/** For each answered question's id, the time at which it is due, in epoch milliseconds. */
export type ReviewSchedule = ReadonlyMap<string, number>;

interface TimedAnswer {
  isCorrect: boolean;
  answeredAtMs: number;
}

/** `answers` are ordered oldest first. After a wrong answer the question is due at once. */
function computeDueTimeMs(answers: TimedAnswer[]): number {
  if (!getItemAt(answers, answers.length - 1).isCorrect) {
    return 0;
  }
  let memoryState: FSRSState = { stability: 0, difficulty: 0 };
  let previousAtMs = getItemAt(answers, 0).answeredAtMs;
  for (const { isCorrect, answeredAtMs } of answers) {
    const elapsedDays = Math.round((answeredAtMs - previousAtMs) / millisecondsInDay);
    const rating = isCorrect ? Rating.Good : Rating.Again;
    memoryState = scheduler.next_state(memoryState, elapsedDays, rating);
    previousAtMs = answeredAtMs;
  }
  return previousAtMs + scheduler.next_interval(memoryState.stability, 0) * millisecondsInDay;
}

/** Replays `attempts`, which are ordered newest first, through FSRS. */
export function computeReviewSchedule(attempts: readonly Attempt[]): ReviewSchedule {
  const answersByQuestionId = new Map<string, TimedAnswer[]>();

  for (const attempt of attempts) {
    const answeredAtMs = Date.parse(attempt.finishedAt);
    attempt.questionIds.forEach((questionId, index) => {
      const laterAnswers = answersByQuestionId.get(questionId) ?? [];
      if (attempt.answers[index] !== null && laterAnswers.length < MAX_REPLAYED_ANSWER_COUNT) {
        const answer = { isCorrect: getItemAt(attempt.correctness, index), answeredAtMs };
        answersByQuestionId.set(questionId, [answer, ...laterAnswers]);
      }
    });
  }
  return new Map(
    [...answersByQuestionId].map(([questionId, answers]) => [
      questionId,
      computeDueTimeMs(answers),
    ]),
  );
}

/** Wrongly answered questions come first, then the longest overdue. */
export function listDueQuestions(
  questions: readonly QuestionRead[],
  schedule: ReviewSchedule,
  now: Date,
): QuestionRead[] {
  return questions
    .map((question) => ({ question, dueAtMs: schedule.get(question.id) ?? Infinity }))
    .filter(({ dueAtMs }) => dueAtMs <= now.getTime())
    .sort((first, second) => first.dueAtMs - second.dueAtMs)
    .map(({ question }) => question);
}
