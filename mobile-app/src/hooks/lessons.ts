import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { cursorPagination, selectItems } from './pagination';
import { useAuthSession } from '../context/AuthContext';
import { applySlotChange } from '../models/lessons';
import type {
  ListOpenDaysData,
  ListSlotsData,
  SlotPage,
  SlotRead,
} from '../services/api/generated';
import {
  bookSlotMutation,
  cancelLessonMutation,
  getSlotOptions,
  listOpenDaysOptions,
  listSlotsInfiniteOptions,
  listSlotsOptions,
  updateStudentRequestMutation,
} from '../services/api/generated/@tanstack/react-query.gen';

/** The API's largest page, which holds every lesson of one student. */
const MAX_LESSON_COUNT = 500;

function getOwnLessonsOptions() {
  return listSlotsOptions({ query: { newestFirst: true, limit: MAX_LESSON_COUNT } });
}

function selectOldestFirst(page: SlotPage): SlotRead[] {
  return [...page.items].sort(
    (first, second) => Date.parse(first.start) - Date.parse(second.start),
  );
}

/** An `onSuccess` that updates a student's cached lessons, also if the refetch after it fails. */
function useOwnLessonsUpdate(): (slot: SlotRead) => void {
  const queryClient = useQueryClient();

  return (slot) =>
    queryClient.setQueryData(
      getOwnLessonsOptions().queryKey,
      (page) => page && { ...page, items: applySlotChange(page.items, slot) },
    );
}

/** The signed-in student's lessons in all categories, by start. */
export function useOwnLessons() {
  return useQuery({
    ...getOwnLessonsOptions(),
    select: selectOldestFirst,
    meta: { isPersisted: true },
  });
}

export function useSlots(query: ListSlotsData['query']) {
  return useInfiniteQuery({
    ...listSlotsInfiniteOptions({ query }),
    ...cursorPagination,
    select: selectItems,
  });
}

export function useSlot(slotId: string) {
  const { role } = useAuthSession();

  return useQuery({
    ...getSlotOptions({ path: { slot_id: slotId } }),
    // `useLessonDetailSync` bounds a student's keys; staff open any number of slots.
    meta: { isPersisted: role === 'student' },
  });
}

export function useOpenDays(query: ListOpenDaysData['query']) {
  return useQuery({ ...listOpenDaysOptions({ query }), select: (page) => page.items });
}

export function useBookSlot() {
  return useMutation({
    ...bookSlotMutation(),
    onSuccess: useOwnLessonsUpdate(),
    meta: { invalidates: ['account', 'lessons'] },
  });
}

export function useCancelLesson({ isErrorHandled = false } = {}) {
  return useMutation({
    ...cancelLessonMutation(),
    onSuccess: useOwnLessonsUpdate(),
    meta: { isErrorHandled, invalidates: ['lessons', 'student_overview'] },
  });
}

export function useUpdateStudentRequest() {
  const queryClient = useQueryClient();

  return useMutation({
    ...updateStudentRequestMutation(),
    onSuccess: (slot, { path }) =>
      queryClient.setQueryData(
        getSlotOptions({ path }).queryKey,
        (detail) => detail && { ...detail, ...slot },
      ),
    meta: { isErrorHandled: true, invalidates: ['lessons'] },
  });
}
