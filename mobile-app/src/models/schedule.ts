import { getISODay } from 'date-fns/getISODay';
import { getISOWeek } from 'date-fns/getISOWeek';
import { parseISO } from 'date-fns/parseISO';

import { hasLessonEnded } from './lessons';
import { addDaysToDate, getStockholmInstant, getStockholmTime } from './time';
import type { AccountRead, SlotRead } from '../services/api/generated';

export type SlotPhase =
  | 'open'
  | 'unbooked'
  | 'booked'
  | 'inProgress'
  | 'needsFeedback'
  | 'completed'
  | 'noShow'
  | 'cancelled';

export type SlotAction =
  | 'assign'
  | 'edit'
  | 'delete'
  | 'move'
  | 'release'
  | 'cancel'
  | 'writeFeedback'
  | 'editFeedback'
  | 'markDone'
  | 'markNoShow';

/** The first action of a phase is its primary one. */
const ACTIONS_BY_PHASE: Record<SlotPhase, SlotAction[]> = {
  open: ['assign', 'edit', 'delete'],
  unbooked: ['edit', 'delete'],
  booked: ['move', 'release', 'cancel'],
  inProgress: ['writeFeedback', 'markDone', 'markNoShow', 'move', 'cancel'],
  needsFeedback: ['writeFeedback', 'markDone', 'markNoShow', 'move', 'cancel'],
  completed: ['writeFeedback', 'markNoShow'],
  noShow: ['markDone'],
  cancelled: [],
};

const MINUTES_PER_DAY = 24 * 60;
const DEFAULT_TIMELINE_RANGE = { startMinute: 8 * 60, endMinute: 17 * 60 };

/** Minutes since midnight in Sweden. */
export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

/** A slot's status, refined by the time. */
export function getSlotPhase(slot: SlotRead, now: Date): SlotPhase {
  const hasStarted = new Date(slot.start) <= now;

  switch (slot.status) {
    case 'open':
      return hasStarted ? 'unbooked' : 'open';
    case 'booked':
      if (!hasStarted) {
        return 'booked';
      }
      return hasLessonEnded(slot, now) ? 'needsFeedback' : 'inProgress';
    case 'completed':
      return slot.isNoShow ? 'noShow' : 'completed';
    case 'cancelled':
      return 'cancelled';
  }
}

export function listSlotActions(slot: SlotRead, now: Date): SlotAction[] {
  const isStudentDeleted = slot.status !== 'open' && slot.studentId === null;
  if (isStudentDeleted) {
    return slot.status === 'booked' ? ['markDone'] : [];
  }
  return slot.hasFeedback ? ['editFeedback'] : ACTIONS_BY_PHASE[getSlotPhase(slot, now)];
}

export function canManageSlot(slot: SlotRead, user: Pick<AccountRead, 'id' | 'role'>): boolean {
  return user.role === 'schoolAdmin' || slot.instructorId === user.id;
}

export function listSlotsOnDate(slots: SlotRead[], date: string): SlotRead[] {
  const dayStart = getStockholmInstant(date, '00:00');
  const dayEnd = getStockholmInstant(addDaysToDate(date, 1), '00:00');
  return slots.filter(({ start }) => new Date(start) >= dayStart && new Date(start) < dayEnd);
}

export function listSlotsInPhase(slots: SlotRead[], phase: SlotPhase, now: Date): SlotRead[] {
  return slots.filter((slot) => getSlotPhase(slot, now) === phase);
}

/** The Monday and the Sunday of the week of `date`. */
export function getWeekRange(date: string): { fromDate: string; toDate: string } {
  const fromDate = addDaysToDate(date, 1 - getISODay(parseISO(date)));
  return { fromDate, toDate: addDaysToDate(fromDate, 6) };
}

export function getWeekNumber(date: string): number {
  return getISOWeek(parseISO(date));
}

/** A slot that passes midnight ends there. */
export function getMinuteRange(slot: SlotRead): MinuteRange {
  const [hour = 0, minute = 0] = getStockholmTime(slot.start).split(':').map(Number);
  const startMinute = hour * 60 + minute;
  return { startMinute, endMinute: Math.min(startMinute + slot.durationMin, MINUTES_PER_DAY) };
}

/** Office hours, extended to cover all of `slots`. */
export function getTimelineRange(slots: SlotRead[]): MinuteRange {
  const ranges = [DEFAULT_TIMELINE_RANGE, ...slots.map(getMinuteRange)];
  return {
    startMinute: Math.min(...ranges.map((range) => range.startMinute)),
    endMinute: Math.max(...ranges.map((range) => range.endMinute)),
  };
}
