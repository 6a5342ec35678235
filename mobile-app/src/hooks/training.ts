import {
  type InfiniteData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { cursorPagination, selectItems } from './pagination';
import { DELETION_RECOVERY, useRecoverableMutation } from './useRecoverableMutation';
import { useAccount } from '../context/AccountContext';
import { useSettings } from '../context/SettingsContext';
import type { Category, PrivateSessionPage } from '../services/api/generated';
import {
  createPrivateSessionMutation,
  deletePrivateSessionMutation,
  getChecklistOptions,
  getLessonPlanOptions,
  listDrivingStepsOptions,
  listPrivateSessionsInfiniteOptions,
  listSelfAssessmentsOptions,
  updateChecklistProgressMutation,
  updatePrivateSessionMutation,
  updateSelfAssessmentMutation,
} from '../services/api/generated/@tanstack/react-query.gen';
import { invalidateTags } from '../services/api/queryClient';

/** The student whose records staff read. Without one, a hook reads the signed-in student's. */
export interface StudentScope {
  studentId: string;
  category: Category;
}

function useTrainingScope(student?: StudentScope) {
  const { activeCategory } = useAccount();
  const { locale } = useSettings().settings;

  return {
    query: { category: activeCategory, locale, ...student },
    meta: { isPersisted: student === undefined },
  };
}

/** An `onSuccess` that keeps its mutation pending until the lists show the change. */
function useTrainingRefetch(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateTags(queryClient, ['training']);
}

/** The driving steps of all categories. */
export function useDrivingSteps() {
  const { locale } = useSettings().settings;

  return useQuery({
    ...listDrivingStepsOptions({ query: { locale } }),
    select: (page) => page.items,
    meta: { isPersisted: true },
  });
}

/** The titles of `stepIds`, in the course's order. Retired steps are omitted. */
export function useDrivingStepTitles(stepIds: readonly string[]): string[] {
  const steps = useDrivingSteps().data ?? [];
  return steps.filter((step) => stepIds.includes(step.id)).map((step) => step.title);
}

export function useChecklist(student?: StudentScope) {
  const { query, meta } = useTrainingScope(student);
  return useQuery({ ...getChecklistOptions({ query }), meta });
}

export function useUpdateChecklistProgress() {
  return useMutation({
    ...updateChecklistProgressMutation(),
    onSuccess: useTrainingRefetch(),
    meta: { invalidates: ['student_overview'] },
  });
}

export function useSelfAssessments(student?: StudentScope) {
  const { query, meta } = useTrainingScope(student);
  return useQuery({ ...listSelfAssessmentsOptions({ query }), select: (page) => page.items, meta });
}

export function useUpdateSelfAssessment({ isErrorHandled = false } = {}) {
  return useMutation({
    ...updateSelfAssessmentMutation(),
    onSuccess: useTrainingRefetch(),
    meta: { isErrorHandled },
  });
}

/** The focus steps and the plan from the student's latest feedback. */
export function useLessonPlan(student?: StudentScope) {
  const { query, meta } = useTrainingScope(student);
  return useQuery({ ...getLessonPlanOptions({ query }), meta });
}

function selectPrivateSessions(data: InfiniteData<PrivateSessionPage>) {
  return { items: selectItems(data), totalDoneMin: data.pages[0]?.totalDoneMin ?? 0 };
}

/** Latest date first. */
export function usePrivateSessions(student?: StudentScope) {
  const { query, meta } = useTrainingScope(student);

  return useInfiniteQuery({
    ...listPrivateSessionsInfiniteOptions({ query }),
    ...cursorPagination,
    select: selectPrivateSessions,
    meta,
  });
}

export function useCreatePrivateSession() {
  return useMutation({
    ...createPrivateSessionMutation(),
    onSuccess: useTrainingRefetch(),
    meta: { isErrorHandled: true },
  });
}

export function useUpdatePrivateSession({ isErrorHandled = false } = {}) {
  return useMutation({
    ...updatePrivateSessionMutation(),
    onSuccess: useTrainingRefetch(),
    meta: { isErrorHandled },
  });
}

export function useDeletePrivateSession() {
  return useRecoverableMutation({
    ...deletePrivateSessionMutation(),
    recovery: DELETION_RECOVERY,
    meta: { invalidates: ['training'] },
  });
}
