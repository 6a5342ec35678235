import { listDates } from './calendar';
import { countDaysBetween } from './time';
import type { OpenDayRead } from '../services/api/generated';

/** Every date from the first open day to the last, with a count of 0 for those between. */
export function fillClosedDays(openDays: OpenDayRead[]): OpenDayRead[] {
  const firstDay = openDays[0];
  const lastDay = openDays.at(-1);
  if (!firstDay || !lastDay) {
    return [];
  }
  const countByDate = new Map(openDays.map((day) => [day.date, day.openSlotCount]));
  const dayCount = countDaysBetween(firstDay.date, lastDay.date) + 1;

  return listDates(firstDay.date, dayCount).map((date) => ({
    date,
    openSlotCount: countByDate.get(date) ?? 0,
  }));
}
