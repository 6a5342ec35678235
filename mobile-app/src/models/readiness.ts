import {
  type Accuracy,
  type AreaAccuracy,
  collectLatestAnswers,
  getChapterAccuracy,
  getCorrectFraction,
  listAreaAccuracies,
  roundDownToPercent,
  sortWeakestFirst,
} from './accuracy';
import type { Attempt } from './attempts';
import type { AttemptLimits, ChapterSummary, SubjectArea } from '../services/api/generated';

export const REQUIRED_STREAK_LENGTH = 3;
export const TREND_LENGTH = 6;

export type ReadinessStatus = 'notStarted' | 'notYet' | 'almost' | 'ready';

export interface ChapterAccuracy extends Accuracy {
  chapter: ChapterSummary;
}

type Recommendation =
  | { action: 'takeQuickTest' | 'unlockCourse' | 'takeFinalTest' | 'bookTheoryTest' }
  | { action: 'practiseChapter'; chapter: ChapterSummary };

export interface Readiness {
  status: ReadinessStatus;
  limits: AttemptLimits;
  /** The number of consecutive Final tests at the official level, counted from the latest. */
  streakLength: number;
  /** The scores of the latest Final tests, oldest first. */
  trendScores: number[];
  finalCount: number;
  seenQuestionCount: number;
  questionCount: number;
  areas: AreaAccuracy[];
  /** Null when every subject area with answers is at the official level. */
  weakestArea: SubjectArea | null;
  /** The chapters that have answers, weakest first. */
  chapters: ChapterAccuracy[];
  recommendation: Recommendation;
}

interface CourseOutline {
  chapters: ChapterSummary[];
  testLimits: AttemptLimits;
  hasFullAccess: boolean;
}

export function getOfficialLevelPercent(limits: AttemptLimits): number {
  return roundDownToPercent(limits.finalOfficialLevelScore, limits.finalQuestionCount);
}

export function isBelowOfficialLevel(accuracy: Accuracy, limits: AttemptLimits): boolean {
  return getCorrectFraction(accuracy) < limits.finalOfficialLevelScore / limits.finalQuestionCount;
}

function getStreakLength(finals: Attempt[], limits: AttemptLimits): number {
  const index = finals.findIndex(({ score }) => score < limits.finalOfficialLevelScore);
  return index === -1 ? finals.length : index;
}

function getStatus(latestFinal: Attempt | undefined, streakLength: number): ReadinessStatus {
  if (!latestFinal) {
    return 'notStarted';
  }
  if (streakLength >= REQUIRED_STREAK_LENGTH) {
    return 'ready';
  }
  return latestFinal.passed ? 'almost' : 'notYet';
}

/** Answers to retired questions can outnumber a chapter's current questions. */
function countSeenQuestions({ chapter, answerCount }: ChapterAccuracy): number {
  return Math.min(answerCount, chapter.questionCount);
}

function chooseRecommendation(
  streakLength: number,
  chapters: ChapterAccuracy[],
  { testLimits, hasFullAccess }: CourseOutline,
): Recommendation {
  if (streakLength >= REQUIRED_STREAK_LENGTH) {
    return { action: 'bookTheoryTest' };
  }
  if (chapters.length === 0) {
    return { action: 'takeQuickTest' };
  }
  if (!hasFullAccess) {
    return { action: 'unlockCourse' };
  }
  const weakest = chapters.find(
    (accuracy) =>
      countSeenQuestions(accuracy) >= testLimits.customMinQuestionCount &&
      isBelowOfficialLevel(accuracy, testLimits),
  );
  return weakest && streakLength === 0
    ? { action: 'practiseChapter', chapter: weakest.chapter }
    : { action: 'takeFinalTest' };
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** `attempts` belong to the category of `course` and are ordered newest first. */
export function computeReadiness(attempts: readonly Attempt[], course: CourseOutline): Readiness {
  const limits = course.testLimits;
  const finals = attempts.filter(({ type }) => type === 'final');
  const streakLength = getStreakLength(finals, limits);
  const latestAnswers = collectLatestAnswers(attempts);
  const areas = listAreaAccuracies(latestAnswers);
  const weakestArea = sortWeakestFirst(areas).find((area) => isBelowOfficialLevel(area, limits));
  const chapters = sortWeakestFirst(
    course.chapters
      .map((chapter) => ({ chapter, ...getChapterAccuracy(latestAnswers, chapter.id) }))
      .filter(({ answerCount }) => answerCount > 0),
  );

  return {
    status: getStatus(finals[0], streakLength),
    limits,
    streakLength,
    trendScores: finals
      .slice(0, TREND_LENGTH)
      .map(({ score }) => score)
      .reverse(),
    finalCount: finals.length,
    seenQuestionCount: sumValues(chapters.map(countSeenQuestions)),
    questionCount: sumValues(course.chapters.map((chapter) => chapter.questionCount)),
    areas,
    weakestArea: weakestArea?.subjectArea ?? null,
    chapters,
    recommendation: chooseRecommendation(streakLength, chapters, course),
  };
}
