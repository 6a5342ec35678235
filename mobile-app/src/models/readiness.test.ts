import type { Attempt } from './attempts';
import { computeReadiness } from './readiness';
import {
  createAttempt,
  createChapter,
  createChapterQuestions,
  TEST_LIMITS,
} from '../../testing/studyFactories';

const rulesChapter = createChapter({ questionCount: 70 });
const vehicleChapter = createChapter({ subjectArea: 'vehicle', questionCount: 10 });
const rulesQuestions = createChapterQuestions(rulesChapter);
const vehicleQuestions = createChapterQuestions(vehicleChapter);

function createFinal(correctCount: number) {
  return createAttempt(rulesQuestions, { type: 'final', correctCount });
}

function getReadiness(attemptsOldestFirst: Attempt[], { hasFullAccess = true } = {}) {
  const chapters = [rulesChapter, vehicleChapter];
  return computeReadiness([...attemptsOldestFirst].reverse(), {
    chapters,
    testLimits: TEST_LIMITS,
    hasFullAccess,
  });
}

test.each([
  [[], 'notStarted'],
  [[51], 'notYet'],
  [[52], 'almost'],
  [[56, 56], 'almost'],
  [[56, 55, 56, 56], 'almost'],
  [[30, 56, 56, 56], 'ready'],
  [[70, 70, 70, 40], 'notYet'],
])('the Final scores %j give the status %s', (scores, expected) => {
  expect(getReadiness(scores.map(createFinal)).status).toBe(expected);
});

test('another type of test does not interrupt the streak', () => {
  const quickAttempt = createAttempt(vehicleQuestions, { type: 'quick', correctCount: 0 });

  expect(getReadiness([createFinal(60), quickAttempt, createFinal(60)]).streakLength).toBe(2);
});

test('the trend has the latest six scores, oldest first', () => {
  const { trendScores } = getReadiness([40, 41, 42, 43, 44, 45, 46].map(createFinal));

  expect(trendScores).toEqual([41, 42, 43, 44, 45, 46]);
});

test('accuracy counts the latest answer to each question', () => {
  const { areas } = getReadiness([createFinal(10), createFinal(63)]);

  expect(areas).toEqual([{ subjectArea: 'rules', correctCount: 63, answerCount: 70 }]);
});

test('a retry does not raise accuracy', () => {
  const { areas } = getReadiness([
    createFinal(10),
    createAttempt(rulesQuestions, { type: 'retry' }),
  ]);

  expect(areas[0].correctCount).toBe(10);
});

test('the weakest area has the lowest accuracy', () => {
  const attempts = [createFinal(50), createAttempt(vehicleQuestions, { correctCount: 3 })];

  expect(getReadiness(attempts).weakestArea).toBe('vehicle');
});

test('a question that was answered twice is seen once', () => {
  const readiness = getReadiness([
    createAttempt(vehicleQuestions),
    createAttempt(vehicleQuestions),
  ]);

  expect(readiness).toMatchObject({ seenQuestionCount: 10, questionCount: 80 });
});

describe('recommendation', () => {
  const weakAttempt = createAttempt(vehicleQuestions, { correctCount: 3 });

  test('a new student takes a Quick test', () => {
    expect(getReadiness([]).recommendation.action).toBe('takeQuickTest');
  });

  test('a student on the trial unlocks the course', () => {
    const { recommendation } = getReadiness([weakAttempt], { hasFullAccess: false });

    expect(recommendation.action).toBe('unlockCourse');
  });

  test('a student below the official level practises the weakest chapter', () => {
    const { recommendation } = getReadiness([weakAttempt, createFinal(50)]);

    expect(recommendation).toEqual({ action: 'practiseChapter', chapter: vehicleChapter });
  });

  test('a student with a streak takes another Final test', () => {
    expect(getReadiness([weakAttempt, createFinal(56)]).recommendation.action).toBe(
      'takeFinalTest',
    );
  });

  test('a ready student books the theory test', () => {
    expect(getReadiness([56, 56, 56].map(createFinal)).recommendation.action).toBe(
      'bookTheoryTest',
    );
  });
});
