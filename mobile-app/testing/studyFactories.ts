import type { Attempt } from '../src/models/attempts';
import { createRunningTest, type RunningTest, scoreTest } from '../src/models/runningTest';
import type {
  AttemptLimits,
  AttemptType,
  ChapterSummary,
  QuestionRead,
} from '../src/services/api/generated';

export const START_TIME = new Date('2027-01-08T10:00:00Z');

export const TEST_LIMITS: AttemptLimits = {
  quickQuestionCount: 10,
  finalQuestionCount: 70,
  finalTimeLimitMin: 50,
  finalExtendedTimeLimitMin: 75,
  finalPassScore: 52,
  finalOfficialLevelScore: 56,
  customMinQuestionCount: 5,
  customMaxQuestionCount: 70,
  reviewMaxQuestionCount: 10,
};

let idCount = 0;

function createUuid(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function createChapter(fields: Partial<ChapterSummary> = {}): ChapterSummary {
  return {
    id: createUuid(),
    category: 'car',
    order: 1,
    subjectArea: 'rules',
    title: 'Junctions',
    iconRef: '/media/icon.svg',
    isFree: true,
    isLocked: false,
    readingMin: 5,
    questionCount: 10,
    exerciseCount: 0,
    filmCount: 0,
    ...fields,
  };
}

/** Creates `questionCount` questions whose first option is the correct one. */
export function createChapterQuestions(chapter: ChapterSummary): QuestionRead[] {
  return Array.from({ length: chapter.questionCount }, (_, index) => ({
    id: createUuid(),
    category: chapter.category,
    chapterId: chapter.id,
    subjectArea: chapter.subjectArea,
    isFree: chapter.isFree,
    audioRef: null,
    imageRef: null,
    text: `Who gives way in situation ${index + 1}?`,
    options: ['I do', 'The other driver', 'Nobody'],
    correctIndex: 0,
    explanation: 'The other driver comes from your right.',
    source: '1998:1276 3 kap. 18 §',
  }));
}

export function createQuestions(questionCount: number): QuestionRead[] {
  return createChapterQuestions(createChapter({ questionCount }));
}

export function createTest(
  type: AttemptType,
  questions: QuestionRead[],
  { hasExtraTime = false, now = START_TIME } = {},
): RunningTest {
  const course = { category: 'car', testLimits: TEST_LIMITS } as const;
  return createRunningTest({ id: createUuid(), type, questions, hasExtraTime, course }, now);
}

interface AttemptOptions {
  type?: AttemptType;
  /** The first questions are answered correctly and the rest wrongly. Default: all. */
  correctCount?: number;
  now?: Date;
}

export function createAttempt(
  questions: QuestionRead[],
  { type = 'custom', correctCount = questions.length, now = START_TIME }: AttemptOptions = {},
): Attempt {
  const answers = questions.map((_, index) => (index < correctCount ? 0 : 1));
  return scoreTest({ ...createTest(type, questions, { now }), answers }, now);
}
