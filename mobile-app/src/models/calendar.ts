import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

import { addDaysToDate } from './time';

export const DAYS_PER_WEEK = 7;

function formatIsoDate(day: Date): string {
  return formatISO(day, { representation: 'date' });
}

/** A day that the resulting month lacks becomes its last day. */
export function addMonthsToDate(date: string, monthCount: number): string {
  return formatIsoDate(addMonths(parseISO(date), monthCount));
}

export function isSameMonth(firstDate: string, secondDate: string): boolean {
  return firstDate.slice(0, 7) === secondDate.slice(0, 7);
}

/** The weeks, Monday to Sunday, that cover the month of `date`. */
export function listWeeksOfMonth(date: string): string[][] {
  const month = { start: startOfMonth(parseISO(date)), end: endOfMonth(parseISO(date)) };

  return eachWeekOfInterval(month, { weekStartsOn: 1 }).map((monday) =>
    listDates(formatIsoDate(monday), DAYS_PER_WEEK),
  );
}

export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(firstDate, index));
}

export function getLaterDate(firstDate: string, secondDate: string): string {
  return firstDate > secondDate ? firstDate : secondDate;
}
