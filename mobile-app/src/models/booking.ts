import { listDates } from './calendar';
import { getFirstName } from './names';
import { countDaysBetween } from './time';
import type { InstructorSummary, OpenDayRead } from '../services/api/generated';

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

/** The first name, or the full name if another of `instructors` has the same first name. */
export function getShortestName(
  { id, displayName }: InstructorSummary,
  instructors: InstructorSummary[],
): string {
  const firstName = getFirstName(displayName);
  const isAmbiguous = instructors.some(
    (other) => other.id !== id && getFirstName(other.displayName) === firstName,
  );
  return isAmbiguous ? displayName : firstName;
}
