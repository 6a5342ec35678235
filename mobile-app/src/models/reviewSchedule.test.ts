import { addHours } from 'date-fns/addHours';

import { type Attempt, sortNewestFirst } from './attempts';
import { computeReviewSchedule, listDueQuestions } from './reviewSchedule';
import { scoreTest } from './runningTest';
import {
  createAttempt,
  createQuestions,
  createTest,
  START_TIME,
} from '../../testing/studyFactories';

const questions = createQuestions(1);

function getDay(dayIndex: number) {
  return addHours(START_TIME, 24 * dayIndex);
}

function createAnswer(dayIndex: number, { isCorrect = true } = {}) {
  return createAttempt(questions, { correctCount: Number(isCorrect), now: getDay(dayIndex) });
}

function isDue(attempts: Attempt[], dayIndex: number) {
  const schedule = computeReviewSchedule(sortNewestFirst(attempts));
  return listDueQuestions(questions, schedule, getDay(dayIndex)).length === 1;
}

test('a wrongly answered question is due at once', () => {
  expect(isDue([createAnswer(0, { isCorrect: false })], 0)).toBe(true);
});

test.each([
  [1, false],
  [2, true],
])('on day %i after one correct answer, isDue is %s', (dayIndex, expected) => {
  expect(isDue([createAnswer(0)], dayIndex)).toBe(expected);
});

test('a second correct answer lengthens the interval beyond a week', () => {
  expect(isDue([createAnswer(0), createAnswer(2)], 9)).toBe(false);
});

test('a corrected mistake is due the next day', () => {
  expect(isDue([createAnswer(-0.01, { isCorrect: false }), createAnswer(0)], 1)).toBe(true);
});

test('an unanswered question is not scheduled', () => {
  const attempt = scoreTest(createTest('final', questions), START_TIME);

  expect(computeReviewSchedule([attempt]).size).toBe(0);
});

test('the longest overdue question comes first', () => {
  const olderQuestions = createQuestions(1);
  const schedule = computeReviewSchedule([createAnswer(5), createAttempt(olderQuestions)]);

  const dueQuestions = listDueQuestions([...questions, ...olderQuestions], schedule, getDay(30));

  expect(dueQuestions).toEqual([...olderQuestions, ...questions]);
});
