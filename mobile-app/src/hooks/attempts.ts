import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useNow } from './useNow';
import { useSettings } from '../context/SettingsContext';
import { type Study, useObservable, useStudyStore } from '../context/StudyContext';
import type { Attempt, StoredAttempt } from '../models/attempts';
import { computeReadiness } from '../models/readiness';
import { listDueQuestions } from '../models/reviewSchedule';
import { fetchAllPages } from '../services/api/fetchAllPages';
import {
  type Category,
  type ContentBundle,
  getTestLimits,
  listChapters,
  listStudentAttempts,
  type QuestionRead,
} from '../services/api/generated';
import {
  listStudentAttemptsQueryKey,
  reportQuestionMutation,
} from '../services/api/generated/@tanstack/react-query.gen';

/** Reads the store, which has a new attempt before `Study.attempts` does. */
export function useAttempt(attemptId: string): StoredAttempt | undefined {
  return useObservable(useStudyStore().attemptStore.attempts).find(({ id }) => id === attemptId);
}

export function useDueQuestionCount({ course, schedule }: Study): number {
  const now = useNow();
  return useMemo(
    () => listDueQuestions(course.questions, schedule, now).length,
    [course, schedule, now],
  );
}

/** Parallel to `questionIds`. An item is undefined until that question has been downloaded. */
export function useAttemptQuestions(
  { questionIds }: Attempt,
  { questions }: ContentBundle,
): (QuestionRead | undefined)[] {
  const archivedById = useObservable(useStudyStore().questionArchive.questionById);
  return useMemo(() => {
    // The course's copy is in the current language. An id always has the same options and answer.
    const currentById = new Map(questions.map((question) => [question.id, question]));
    return questionIds.map((id) => currentById.get(id) ?? archivedById.get(id));
  }, [questionIds, questions, archivedById]);
}

export function useReportQuestion() {
  return useMutation({ ...reportQuestionMutation(), meta: { isErrorHandled: true } });
}

export interface StudentCourse {
  studentId: string;
  category: Category;
  hasFullAccess: boolean;
}

/** A student's readiness for staff, computed as on the student's own phone. */
export function useStudentReadiness({ studentId, category, hasFullAccess }: StudentCourse) {
  const { locale } = useSettings().settings;
  const path = { student_id: studentId };

  return useQuery({
    queryKey: [
      ...listStudentAttemptsQueryKey({ path, query: { category } }),
      locale,
      hasFullAccess,
    ],
    async queryFn({ signal }) {
      const [attempts, { data: chapterPage }, { data: testLimits }] = await Promise.all([
        fetchAllPages((pageQuery) =>
          listStudentAttempts({ path, query: { ...pageQuery, category }, signal }),
        ),
        listChapters({ query: { category, locale }, signal }),
        getTestLimits({ signal }),
      ]);
      return computeReadiness(attempts, { chapters: chapterPage.items, testLimits, hasFullAccess });
    },
  });
}
