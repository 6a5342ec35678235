import { getISODay } from 'date-fns/getISODay';
import { getISOWeek } from 'date-fns/getISOWeek';
import { parseISO } from 'date-fns/parseISO';

import { hasLessonEnded } from './lessons';
import { addDaysToDate, getStockholmInstant } from './time';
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

/** Both dates are inclusive. */
interface DateRange {
  fromDate: string;
  toDate: string;
}

export interface LoadedSchedule extends DateRange {
  slots: SlotRead[];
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

function listSlotsInRange(slots: SlotRead[], { fromDate, toDate }: DateRange): SlotRead[] {
  const rangeStart = getStockholmInstant(fromDate, '00:00');
  const rangeEnd = getStockholmInstant(addDaysToDate(toDate, 1), '00:00');
  return slots.filter(({ start }) => new Date(start) >= rangeStart && new Date(start) < rangeEnd);
}

export function listSlotsOnDate(slots: SlotRead[], date: string): SlotRead[] {
  return listSlotsInRange(slots, { fromDate: date, toDate: date });
}

/** The slots of `range`, or undefined unless `schedule` covers all of its dates. */
export function sliceSchedule(
  schedule: LoadedSchedule | undefined,
  range: DateRange,
): SlotRead[] | undefined {
  const isCovered =
    schedule && schedule.fromDate <= range.fromDate && range.toDate <= schedule.toDate;
  return isCovered ? listSlotsInRange(schedule.slots, range) : undefined;
}

export function listSlotsInPhase(slots: SlotRead[], phase: SlotPhase, now: Date): SlotRead[] {
  return slots.filter((slot) => getSlotPhase(slot, now) === phase);
}

/** The Monday and the Sunday of the week of `date`. */
export function getWeekRange(date: string): DateRange {
  const fromDate = addDaysToDate(date, 1 - getISODay(parseISO(date)));
  return { fromDate, toDate: addDaysToDate(fromDate, 6) };
}

export function getWeekNumber(date: string): number {
  return getISOWeek(parseISO(date));
}
