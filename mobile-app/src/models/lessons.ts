import { groupBy } from './groupBy';
import { getStockholmDate, getStockholmTime } from './time';
import type { LessonPlanRead, SlotDetail, SlotRead } from '../services/api/generated';

/** 09:30–10:30 */
export function formatTimeRange({ start, end }: Pick<SlotRead, 'start' | 'end'>): string {
  return `${getStockholmTime(start)}–${getStockholmTime(end)}`;
}

/** Jonas Berg · Storgatan 14 */
export function formatInstructorAndPlace({ instructorName, place }: SlotRead): string {
  return instructorName ? `${instructorName} · ${place}` : place;
}

export function hasLessonEnded(lesson: SlotRead, now: Date): boolean {
  return new Date(lesson.end) <= now;
}

/** A booked lesson is upcoming until it ends. */
export function isUpcomingBooking(lesson: SlotRead, now: Date): boolean {
  return lesson.status === 'booked' && !hasLessonEnded(lesson, now);
}

/** `lessons` are ordered by start. */
export function findUpcomingBooking(lessons: SlotRead[], now: Date): SlotRead | undefined {
  return lessons.find((lesson) => isUpcomingBooking(lesson, now));
}

export function indexLessonsByDate(lessons: SlotRead[]): Map<string, SlotRead[]> {
  return groupBy(lessons, (lesson) => getStockholmDate(lesson.start));
}

export function isPlanEmpty({ focusStepIds, nextPlan }: LessonPlanRead): boolean {
  return focusStepIds.length === 0 && nextPlan === '';
}

export function countAttendedLessons(lessons: SlotRead[]): number {
  return lessons.filter((lesson) => lesson.status === 'completed' && !lesson.isNoShow).length;
}

/** A student's lessons after they have booked `slot`, or reopened it by cancelling. */
export function applySlotChange(lessons: SlotRead[], slot: SlotRead): SlotRead[] {
  const otherLessons = lessons.filter((lesson) => lesson.id !== slot.id);
  return slot.status === 'open' ? otherLessons : [...otherLessons, slot];
}

function hasSameFields(cachedSlot: SlotRead, lesson: SlotRead): boolean {
  const fieldNames = Object.keys(lesson) as (keyof SlotRead)[];
  return fieldNames.every((name) => String(cachedSlot[name]) === String(lesson[name]));
}

/** Whether a cached `detail`, and the next lesson that it names, still agree with `lessons`. */
export function isDetailCurrent(detail: SlotDetail, lessons: SlotRead[]): boolean {
  const cachedSlots = detail.nextLesson ? [detail, detail.nextLesson] : [detail];
  return cachedSlots.every((slot) => lessons.some((lesson) => hasSameFields(slot, lesson)));
}
