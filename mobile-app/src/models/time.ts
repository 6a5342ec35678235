import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

// An instant is a `Date` or an ISO 8601 string. A date is `YYYY-MM-DD` and a time is `HH:mm`,
// both in Sweden, whatever the phone's time zone.

const TIME_ZONE = 'Europe/Stockholm';

export type Instant = Date | string;

export function getStockholmDate(instant: Instant): string {
  return lightFormat(toZonedTime(instant, TIME_ZONE), 'yyyy-MM-dd');
}

export function getStockholmTime(instant: Instant): string {
  return lightFormat(toZonedTime(instant, TIME_ZONE), 'HH:mm');
}

export function getStockholmInstant(date: string, time: string): Date {
  return fromZonedTime(`${date}T${time}`, TIME_ZONE);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}
