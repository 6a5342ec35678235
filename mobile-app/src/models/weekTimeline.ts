import { DAYS_PER_WEEK, listDates } from './calendar';
import { getStockholmDate, getStockholmTime } from './time';
import type { SlotRead } from '../services/api/generated';

const MINUTES_PER_DAY = 24 * 60;
const OFFICE_HOURS = { startMinute: 8 * 60, endMinute: 17 * 60 };

/** A slot's position on the week's common time axis, as fractions from 0 to 1. */
export interface TimelineBlock {
  slot: SlotRead;
  offset: number;
  length: number;
}

export interface TimelineDay {
  date: string;
  /** One column for each instructor with a slot in the week. */
  columns: TimelineBlock[][];
}

/** Minutes since midnight in Sweden. A slot that passes midnight ends there. */
function getMinuteRange(slot: SlotRead): typeof OFFICE_HOURS {
  const [hour = 0, minute = 0] = getStockholmTime(slot.start).split(':').map(Number);
  const startMinute = hour * 60 + minute;
  return { startMinute, endMinute: Math.min(startMinute + slot.durationMin, MINUTES_PER_DAY) };
}

/** Seven days from `fromDate`. The time axis is office hours, extended to cover every slot. */
export function buildWeekTimeline(slots: SlotRead[], fromDate: string): TimelineDay[] {
  const entries = slots
    .filter((slot) => slot.status !== 'cancelled')
    .map((slot) => ({ slot, date: getStockholmDate(slot.start), ...getMinuteRange(slot) }));
  const instructorIds = [...new Set(entries.map(({ slot }) => slot.instructorId))];
  const axisStart = Math.min(
    OFFICE_HOURS.startMinute,
    ...entries.map((entry) => entry.startMinute),
  );
  const axisEnd = Math.max(OFFICE_HOURS.endMinute, ...entries.map((entry) => entry.endMinute));

  function listBlocks(date: string, instructorId: string | null): TimelineBlock[] {
    return entries
      .filter((entry) => entry.date === date && entry.slot.instructorId === instructorId)
      .map(({ slot, startMinute, endMinute }) => ({
        slot,
        offset: (startMinute - axisStart) / (axisEnd - axisStart),
        length: (endMinute - startMinute) / (axisEnd - axisStart),
      }));
  }

  return listDates(fromDate, DAYS_PER_WEEK).map((date) => ({
    date,
    columns: instructorIds.map((instructorId) => listBlocks(date, instructorId)),
  }));
}
