import { groupBy } from './groupBy';
import type { ChapterAccuracy } from './readiness';
import { listDueQuestions, type ReviewSchedule } from './reviewSchedule';
import { type RandomSource, shuffleItems } from './shuffle';
import type { ContentBundle, QuestionRead } from '../services/api/generated';

export const DEFAULT_CUSTOM_QUESTION_COUNT = 20;

export type TestRequest =
  | { type: 'quick' | 'review' }
  | { type: 'final'; hasExtraTime?: boolean }
  | { type: 'custom'; chapterIds: string[]; questionCount: number }
  | { type: 'retry'; questionIds: string[] };

interface SelectionContext {
  /** Its questions are those that the student may use. */
  course: Pick<ContentBundle, 'questions' | 'testLimits'>;
  schedule: ReviewSchedule;
  /** Weakest first. */
  chapterAccuracies: ChapterAccuracy[];
  now: Date;
  random: RandomSource;
}

/** Gives each chapter its share of `count` by the largest remainder method. */
function drawProportionally(
  questions: QuestionRead[],
  count: number,
  random: RandomSource,
): QuestionRead[] {
  const groups = groupBy(shuffleItems(questions, random), ({ chapterId }) => chapterId);
  const shares = [...groups.values()]
    .map((group) => ({
      group,
      quotient: Math.floor((group.length * count) / questions.length),
      remainder: (group.length * count) % questions.length,
    }))
    .sort((first, second) => second.remainder - first.remainder);
  const unassignedCount = shares.reduce((rest, { quotient }) => rest - quotient, count);
  const drawn = shares.flatMap(({ group, quotient }, rank) =>
    group.slice(0, rank < unassignedCount ? quotient + 1 : quotient),
  );
  return shuffleItems(drawn, random);
}

/** Due questions, then unseen ones from the weakest chapters, then from chapters without answers. */
function selectReviewQuestions(context: SelectionContext): QuestionRead[] {
  const { course, schedule, chapterAccuracies, now, random } = context;
  const questions = shuffleItems(course.questions, random);
  const rankByChapterId = new Map(chapterAccuracies.map(({ chapter }, rank) => [chapter.id, rank]));
  const getRank = ({ chapterId }: QuestionRead): number =>
    rankByChapterId.get(chapterId) ?? rankByChapterId.size;
  const unseenQuestions = questions
    .filter(({ id }) => !schedule.has(id))
    .sort((first, second) => getRank(first) - getRank(second));

  return [...listDueQuestions(questions, schedule, now), ...unseenQuestions].slice(
    0,
    course.testLimits.reviewMaxQuestionCount,
  );
}

/** In the order of `questionIds`. An id that is not among `questions` is left out. */
export function findQuestions(questions: QuestionRead[], questionIds: string[]): QuestionRead[] {
  const questionById = new Map(questions.map((question) => [question.id, question]));
  return questionIds.flatMap((questionId) => questionById.get(questionId) ?? []);
}

function requireCount(questions: QuestionRead[], minCount: number): QuestionRead[] | null {
  return questions.length >= minCount ? questions : null;
}

/** Returns null when the course has too few questions for `request`. */
export function selectQuestions(
  request: TestRequest,
  context: SelectionContext,
): QuestionRead[] | null {
  const { questions, testLimits } = context.course;
  const drawExactly = (candidates: QuestionRead[], count: number): QuestionRead[] | null =>
    requireCount(drawProportionally(candidates, count, context.random), count);

  switch (request.type) {
    case 'quick':
      return drawExactly(
        questions.filter(({ isFree }) => isFree),
        testLimits.quickQuestionCount,
      );
    case 'final':
      return drawExactly(questions, testLimits.finalQuestionCount);
    case 'custom':
      return drawExactly(
        questions.filter(({ chapterId }) => request.chapterIds.includes(chapterId)),
        request.questionCount,
      );
    case 'retry':
      return requireCount(findQuestions(questions, request.questionIds), 1);
    case 'review':
      return requireCount(selectReviewQuestions(context), 1);
  }
}
