import { subHours } from 'date-fns/subHours';

import { addDaysToDate, getStockholmDate, getStockholmInstant } from './time';
import type { SlotRead } from '../services/api/generated';

/** A fixed time of day, because an offset from a morning deadline would ring at night. */
const DEADLINE_REMINDER_TIME = '18:00';
const START_REMINDER_LEAD_HOURS = 1;
/** iOS keeps at most 64 scheduled notifications for an app. */
const MAX_REMINDER_COUNT = 64;

export interface LessonReminder {
  kind: 'deadline' | 'start';
  date: Date;
  lesson: SlotRead;
}

function listRemindersOfLesson(lesson: SlotRead): LessonReminder[] {
  const dayBeforeDeadline = addDaysToDate(getStockholmDate(lesson.cancellableUntil), -1);

  return [
    {
      kind: 'deadline',
      date: getStockholmInstant(dayBeforeDeadline, DEADLINE_REMINDER_TIME),
      lesson,
    },
    { kind: 'start', date: subHours(lesson.start, START_REMINDER_LEAD_HOURS), lesson },
  ];
}

/** The future reminders of the booked `lessons`, earliest first. */
export function listLessonReminders(lessons: SlotRead[], now: Date): LessonReminder[] {
  return lessons
    .filter((lesson) => lesson.status === 'booked')
    .flatMap(listRemindersOfLesson)
    .filter((reminder) => reminder.date > now)
    .sort((first, second) => first.date.getTime() - second.date.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
