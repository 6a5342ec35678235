import { addMinutes } from 'date-fns/addMinutes';

import { isOverdue, scoreTest, setCurrentAnswer } from './runningTest';
import {
  createAttempt,
  createQuestions,
  createTest,
  START_TIME,
} from '../../testing/studyFactories';

const questions = createQuestions(70);

test.each([
  [51, false],
  [52, true],
])('a Final test with %i correct answers has passed = %s', (correctCount, expected) => {
  expect(createAttempt(questions, { type: 'final', correctCount }).passed).toBe(expected);
});

test('a Quick test is neither passed nor failed', () => {
  expect(createAttempt(createQuestions(10), { type: 'quick' }).passed).toBeNull();
});

test('an unanswered question counts as wrong', () => {
  const runningTest = setCurrentAnswer(createTest('retry', createQuestions(2)), 0, START_TIME);

  expect(scoreTest(runningTest, START_TIME).correctness).toEqual([true, false]);
});

test.each([
  { hasExtraTime: false, minuteCount: 49, expected: false },
  { hasExtraTime: false, minuteCount: 50, expected: true },
  { hasExtraTime: true, minuteCount: 74, expected: false },
  { hasExtraTime: true, minuteCount: 75, expected: true },
])(
  'after $minuteCount minutes with hasExtraTime $hasExtraTime, isOverdue is $expected',
  ({ hasExtraTime, minuteCount, expected }) => {
    const finalTest = createTest('final', questions, { hasExtraTime });

    expect(isOverdue(finalTest, addMinutes(START_TIME, minuteCount))).toBe(expected);
  },
);

test('an answer after the deadline is ignored', () => {
  const finalTest = setCurrentAnswer(createTest('final', questions), 0, addMinutes(START_TIME, 50));

  expect(finalTest.answers[0]).toBeNull();
});

test('an overdue test finishes at its deadline', () => {
  const attempt = scoreTest(createTest('final', questions), addMinutes(START_TIME, 600));

  expect(attempt.finishedAt).toBe('2027-01-08T10:50:00.000Z');
});

test('a clock that was set back cannot make finishedAt precede startedAt', () => {
  const attempt = scoreTest(createTest('final', questions), addMinutes(START_TIME, -60));

  expect(attempt.finishedAt).toBe(attempt.startedAt);
});

test.each([
  ['quick', 0],
  ['review', 1],
] as const)('changing an answer from 1 to 0 in a %s test leaves %i', (type, expected) => {
  const answeredTest = setCurrentAnswer(createTest(type, createQuestions(10)), 1, START_TIME);

  expect(setCurrentAnswer(answeredTest, 0, START_TIME).answers[0]).toBe(expected);
});
