import type { Attempt } from './attempts';
import type { AttemptType, Category, ContentBundle, QuestionRead } from '../services/api/generated';

/** Holds its own copy of the questions, so that a content update cannot change it. */
export interface RunningTest {
  id: string;
  type: AttemptType;
  category: Category;
  questions: QuestionRead[];
  answers: (number | null)[];
  flags: boolean[];
  currentIndex: number;
  startedAt: string;
  /** Null unless `type` is `final`. */
  finalRules: { timeLimitMin: number; deadline: string; passScore: number } | null;
}

interface TestSetup {
  id: string;
  type: AttemptType;
  questions: QuestionRead[];
  hasExtraTime: boolean;
  course: Pick<ContentBundle, 'category' | 'testLimits'>;
}

export function createRunningTest(setup: TestSetup, now: Date): RunningTest {
  const { id, type, questions, hasExtraTime, course } = setup;
  const { finalTimeLimitMin, finalExtendedTimeLimitMin, finalPassScore } = course.testLimits;
  const timeLimitMin = hasExtraTime ? finalExtendedTimeLimitMin : finalTimeLimitMin;
  const deadline = new Date(now.getTime() + timeLimitMin * 60_000).toISOString();

  return {
    id,
    type,
    category: course.category,
    questions,
    answers: questions.map(() => null),
    flags: questions.map(() => false),
    currentIndex: 0,
    startedAt: now.toISOString(),
    finalRules: type === 'final' ? { timeLimitMin, deadline, passScore: finalPassScore } : null,
  };
}

export function isOverdue({ finalRules }: RunningTest, now: Date): boolean {
  return finalRules !== null && now.getTime() >= Date.parse(finalRules.deadline);
}

export function countAnswers({ answers }: RunningTest): number {
  return answers.filter((answer) => answer !== null).length;
}

/** A review explains each answer at once, after which the answer cannot change. */
export function isCurrentAnswerRevealed({ type, answers, currentIndex }: RunningTest): boolean {
  return type === 'review' && answers[currentIndex] !== null;
}

export function setCurrentAnswer(test: RunningTest, optionIndex: number, now: Date): RunningTest {
  if (isOverdue(test, now) || isCurrentAnswerRevealed(test)) {
    return test;
  }
  const answers = [...test.answers];
  answers[test.currentIndex] = optionIndex;
  return { ...test, answers };
}

export function toggleCurrentFlag(test: RunningTest): RunningTest {
  const flags = [...test.flags];
  flags[test.currentIndex] = !flags[test.currentIndex];
  return { ...test, flags };
}

/** `finishedAt` is `now`, limited to the interval from `startedAt` to the deadline. */
export function scoreTest(test: RunningTest, now: Date): Attempt {
  const { id, type, category, questions, answers, startedAt, finalRules } = test;
  const correctness = questions.map(({ correctIndex }, index) => answers[index] === correctIndex);
  const score = correctness.filter(Boolean).length;
  const deadlineMs = finalRules ? Date.parse(finalRules.deadline) : Infinity;
  const finishedAtMs = Math.max(Date.parse(startedAt), Math.min(now.getTime(), deadlineMs));

  return {
    id,
    type,
    category,
    questionIds: questions.map((question) => question.id),
    chapterIds: questions.map((question) => question.chapterId),
    subjectAreas: questions.map((question) => question.subjectArea),
    answers,
    correctness,
    startedAt,
    finishedAt: new Date(finishedAtMs).toISOString(),
    timeLimitMin: finalRules?.timeLimitMin ?? null,
    score,
    passed: finalRules ? score >= finalRules.passScore : null,
  };
}
