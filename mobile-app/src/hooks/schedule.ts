import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { useNow } from './useNow';
import { DELETION_RECOVERY, useRecoverableMutation } from './useRecoverableMutation';
import { useToday } from './useToday';
import { useAccount } from '../context/AccountContext';
import { DAYS_PER_WEEK } from '../models/calendar';
import {
  getWeekRange,
  listSlotsInPhase,
  type LoadedSchedule,
  sliceSchedule,
} from '../models/schedule';
import { addDaysToDate, getStockholmDate } from '../models/time';
import { fetchAllPages } from '../services/api/fetchAllPages';
import {
  listSlots,
  type ListSlotsData,
  type SlotRead,
  type SlotSeriesCreate,
} from '../services/api/generated';
import {
  assignSlotMutation,
  cancelDateRangeMutation,
  completeLessonMutation,
  createSlotSeriesMutation,
  deleteSlotMutation,
  previewSlotSeriesOptions,
  releaseBookingMutation,
  saveFeedbackMutation,
  updateSlotMutation,
} from '../services/api/generated/@tanstack/react-query.gen';
import type { ApiTag } from '../services/api/queryClient';

const SCHEDULE_TAGS: ApiTag[] = ['lessons', 'student_overview'];

type SlotQuery = ListSlotsData['query'];

function fetchSlots(query: SlotQuery, signal: AbortSignal): Promise<SlotRead[]> {
  return fetchAllPages((pageQuery) => listSlots({ query: { ...query, ...pageQuery }, signal }));
}

/** Every slot that matches `query`, by start. */
export function useSchedule(query: SlotQuery) {
  return useQuery({
    queryKey: [{ _id: 'schedule', tags: ['lessons'], query }],
    queryFn: ({ signal }) => fetchSlots(query, signal),
  });
}

/** One's own slots this week and next. The key has no date, so the phone stores one copy. */
function useStoredSchedule() {
  return useQuery({
    queryKey: [{ _id: 'storedSchedule', tags: ['lessons'] }],
    async queryFn({ signal }): Promise<LoadedSchedule> {
      const week = getWeekRange(getStockholmDate(new Date()));
      const range = { ...week, toDate: addDaysToDate(week.toDate, DAYS_PER_WEEK) };
      return { ...range, slots: await fetchSlots(range, signal) };
    },
    meta: { isPersisted: true },
  });
}

/** One's own slots around today. A stored copy that ends before today counts as no data. */
export function useCurrentSchedule() {
  const today = useToday();
  const { data: schedule, error, refetch } = useStoredSchedule();
  return {
    data: schedule && schedule.toDate >= today ? schedule.slots : undefined,
    error,
    refetch,
  };
}

/** The week of `date`, for the whole school if `instructorId` is null. One's own shows offline. */
export function useWeekSchedule(date: string, instructorId: string | null) {
  const week = getWeekRange(date);
  const isOwnSchedule = useAccount().id === instructorId;
  const storedSchedule = useStoredSchedule().data;
  const { data, error, refetch } = useSchedule({
    ...week,
    instructorId,
    allInstructors: instructorId === null,
  });
  return {
    data: data ?? (isOwnSchedule ? sliceSchedule(storedSchedule, week) : undefined),
    error,
    refetch,
  };
}

/** The instructor's booked lessons that have ended. A lesson joins them without a refetch. */
export function useLessonsWithoutFeedback() {
  const now = useNow();

  return useQuery({
    queryKey: [{ _id: 'bookingsUntilToday', tags: ['lessons'] }],
    queryFn: ({ signal }) =>
      fetchSlots({ status: 'booked', toDate: getStockholmDate(new Date()) }, signal),
    select: (slots) => listSlotsInPhase(slots, 'needsFeedback', now),
    meta: { isPersisted: true },
  });
}

export function useSlotSeriesPreview(series: SlotSeriesCreate, movedSlotId?: string) {
  const { start, durationMin, instructorId, weekCount, consecutiveCount, breakMin } = series;
  const query = {
    start,
    durationMin,
    instructorId,
    weekCount,
    consecutiveCount,
    breakMin,
    movedSlotId,
  };

  return useQuery({
    ...previewSlotSeriesOptions({ query }),
    select: (page) => page.items,
    placeholderData: keepPreviousData,
    // A refetch after saving would report the new slots as conflicts while the editor closes.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useCreateSlotSeries() {
  return useMutation({
    ...createSlotSeriesMutation(),
    meta: { isErrorHandled: true, invalidates: SCHEDULE_TAGS },
  });
}

export function useUpdateSlot() {
  return useMutation({
    ...updateSlotMutation(),
    meta: { isErrorHandled: true, invalidates: SCHEDULE_TAGS },
  });
}

export function useDeleteSlot() {
  return useRecoverableMutation({
    ...deleteSlotMutation(),
    recovery: DELETION_RECOVERY,
    meta: { invalidates: SCHEDULE_TAGS },
  });
}

export function useAssignSlot() {
  return useMutation({
    ...assignSlotMutation(),
    meta: { isErrorHandled: true, invalidates: SCHEDULE_TAGS },
  });
}

export function useReleaseBooking() {
  return useMutation({ ...releaseBookingMutation(), meta: { invalidates: SCHEDULE_TAGS } });
}

export function useCompleteLesson() {
  return useMutation({ ...completeLessonMutation(), meta: { invalidates: SCHEDULE_TAGS } });
}

export function useCancelDateRange() {
  return useMutation({
    ...cancelDateRangeMutation(),
    meta: { invalidates: SCHEDULE_TAGS },
  });
}

export function useSaveFeedback() {
  return useMutation({
    ...saveFeedbackMutation(),
    meta: { isErrorHandled: true, invalidates: [...SCHEDULE_TAGS, 'training'] },
  });
}
