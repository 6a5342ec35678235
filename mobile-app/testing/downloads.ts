import { createQuestions, TEST_LIMITS } from './studyFactories';
import type { AuthSession } from '../src/models/authSession';
import type { ContentBundle, QuestionRead } from '../src/services/api/generated';

export const AUTH_SESSION: AuthSession = { userId: 'alva', token: 'token', role: 'student' };
export const MEDIA_DIRECTORY = 'users/alva/media.v1/';

export function createQuestion(fields: Partial<QuestionRead> = {}): QuestionRead {
  return { ...createQuestions(1)[0], ...fields } as QuestionRead;
}

export function createBundle(fields: Partial<ContentBundle> = {}): ContentBundle {
  return {
    version: '1',
    category: 'car',
    locale: 'en',
    hasFullAccess: false,
    chapters: [],
    questions: [],
    exercises: [],
    films: [],
    signs: [],
    priorityRounds: [],
    checklistSteps: [],
    drivingSteps: [],
    testLimits: TEST_LIMITS,
    mediaSizes: { imageBytes: 0, audioBytes: 0 },
    ...fields,
  };
}
