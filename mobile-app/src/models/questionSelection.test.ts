import fc from 'fast-check';

import type { Attempt } from './attempts';
import { selectQuestions, type TestRequest } from './questionSelection';
import { computeReadiness } from './readiness';
import { computeReviewSchedule } from './reviewSchedule';
import {
  createAttempt,
  createChapter,
  createChapterQuestions,
  START_TIME,
  TEST_LIMITS,
} from '../../testing/studyFactories';

fc.configureGlobal({ seed: 20270108 });

/** The first chapter is free. */
function createCourse(questionCounts: number[]) {
  const chapters = questionCounts.map((questionCount, index) =>
    createChapter({ questionCount, isFree: index === 0 }),
  );
  const questions = chapters.flatMap(createChapterQuestions);
  return { chapters, questions, testLimits: TEST_LIMITS, hasFullAccess: true };
}

function drawQuestions(
  request: TestRequest,
  course: ReturnType<typeof createCourse>,
  { attempts = [] as Attempt[], random = (): number => 0 } = {},
) {
  return selectQuestions(request, {
    course,
    schedule: computeReviewSchedule(attempts),
    chapterAccuracies: computeReadiness(attempts, course).chapters,
    now: START_TIME,
    random,
  });
}

const courseArbitrary = fc
  .tuple(
    fc.integer({ min: 10, max: 60 }),
    fc.array(fc.integer({ min: 0, max: 60 }), { minLength: 2, maxLength: 30 }),
  )
  .map(([freeCount, lockedCounts]) => createCourse([freeCount, ...lockedCounts]))
  .filter(({ questions }) => questions.length >= 70);

const randomArbitrary = fc
  .infiniteStream(fc.noBias(fc.nat({ max: 999_999 })))
  .map((stream) => () => stream.next().value / 1_000_000);

function assertForAllCourses(
  check: (course: ReturnType<typeof createCourse>, random: () => number) => void,
) {
  fc.assert(fc.property(courseArbitrary, randomArbitrary, check));
}

describe('Final test', () => {
  test('has 70 distinct questions', () => {
    assertForAllCourses((course, random) => {
      const questions = drawQuestions({ type: 'final' }, course, { random });

      expect(questions).toHaveLength(70);
      expect(new Set(questions).size).toBe(70);
    });
  });

  test('gives each chapter less than one question more or fewer than its exact share', () => {
    assertForAllCourses((course, random) => {
      const questions = drawQuestions({ type: 'final' }, course, { random });

      for (const chapter of course.chapters) {
        const drawnCount = questions.filter(({ chapterId }) => chapterId === chapter.id).length;
        const exactShare = (70 * chapter.questionCount) / course.questions.length;
        expect(Math.abs(drawnCount - exactShare)).toBeLessThan(1);
      }
    });
  });

  test('gives the remaining question to the largest remainder', () => {
    // The exact shares are 37.1, 24.5 and 8.4.
    const course = createCourse([53, 35, 12]);

    const questions = drawQuestions({ type: 'final' }, course);

    const counts = course.chapters.map(
      ({ id }) => questions.filter(({ chapterId }) => chapterId === id).length,
    );
    expect(counts).toEqual([37, 25, 8]);
  });

  test('differs between two draws', () => {
    assertForAllCourses((course, random) => {
      const firstDraw = drawQuestions({ type: 'final' }, course, { random });

      expect(drawQuestions({ type: 'final' }, course, { random })).not.toEqual(firstDraw);
    });
  });

  test('cannot be drawn from 69 questions', () => {
    expect(drawQuestions({ type: 'final' }, createCourse([30, 39]))).toBeNull();
  });
});

test('a Quick test has ten free questions', () => {
  assertForAllCourses((course, random) => {
    const questions = drawQuestions({ type: 'quick' }, course, { random });

    expect(questions.map(({ isFree }) => isFree)).toEqual(Array(10).fill(true));
  });
});

test('a Custom test has the requested number of questions, all from the chosen chapters', () => {
  assertForAllCourses((course, random) => {
    const chapterIds = course.chapters.slice(0, 2).map(({ id }) => id);

    const questions = drawQuestions({ type: 'custom', chapterIds, questionCount: 7 }, course, {
      random,
    });

    expect(questions.map(({ chapterId }) => chapterIds.includes(chapterId))).toEqual(
      Array(7).fill(true),
    );
  });
});

test('a retry leaves out a question that is no longer in the course', () => {
  const course = createCourse([5]);
  const questionIds = [course.questions[3].id, 'retired-id', course.questions[1].id];

  const questions = drawQuestions({ type: 'retry', questionIds }, course);

  expect(questions).toEqual([course.questions[3], course.questions[1]]);
});

describe('Review', () => {
  test('begins with the due questions and continues with unseen ones', () => {
    assertForAllCourses((course, random) => {
      const seenQuestions = course.questions.slice(0, 10);
      const attempts = [createAttempt(seenQuestions, { correctCount: 7 })];

      const questions = drawQuestions({ type: 'review' }, course, { attempts, random });

      expect(new Set(questions.slice(0, 3))).toEqual(new Set(seenQuestions.slice(7)));
      expect(questions.filter((question) => !seenQuestions.includes(question))).toHaveLength(7);
    });
  });

  test('takes unseen questions from the weakest chapter', () => {
    const course = createCourse([20, 20, 20]);
    const attempts = [
      createAttempt([course.questions[0], course.questions[40]], { correctCount: 1 }),
    ];

    const questions = drawQuestions({ type: 'review' }, course, { attempts });

    expect(questions.map(({ chapterId }) => chapterId)).toEqual(
      Array(10).fill(course.chapters[2].id),
    );
  });

  test('cannot be drawn when every question is seen and none is due', () => {
    const course = createCourse([10]);

    expect(
      drawQuestions({ type: 'review' }, course, { attempts: [createAttempt(course.questions)] }),
    ).toBeNull();
  });
});
