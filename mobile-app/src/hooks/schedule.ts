import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { useNow } from './useNow';
import { listSlotsInPhase } from '../models/schedule';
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

const UPCOMING_DAY_COUNT = 7;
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

/** The instructor's next days. The key has no date, so the phone stores only one copy. */
export function useUpcomingSchedule() {
  return useQuery({
    queryKey: [{ _id: 'upcomingSchedule', tags: ['lessons'] }],
    queryFn({ signal }) {
      const fromDate = getStockholmDate(new Date());
      return fetchSlots({ fromDate, toDate: addDaysToDate(fromDate, UPCOMING_DAY_COUNT) }, signal);
    },
    meta: { isPersisted: true },
  });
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
  return useMutation({ ...deleteSlotMutation(), meta: { invalidates: SCHEDULE_TAGS } });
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
