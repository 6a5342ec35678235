import { i18n } from '../i18n';
import { listSlots, type SlotRead } from './api/generated';
import type { DeviceServices, ScheduledNotification } from './device';
import { createFormatters } from '../i18n/formatters';
import { type LessonReminder, listLessonReminders } from '../models/lessonReminders';
import { formatInstructorAndPlace } from '../models/lessons';
import { getStockholmDate, getStockholmTime } from '../models/time';

function buildNotification({ kind, date, lesson }: LessonReminder): ScheduledNotification {
  const { formatDateTime } = createFormatters(i18n.language);
  const values = {
    start: formatDateTime(lesson.start),
    time: getStockholmTime(lesson.start),
    deadline: formatDateTime(lesson.cancellableUntil),
    instructorAndPlace: formatInstructorAndPlace(lesson),
  };

  return {
    id: `lesson-${kind}-${lesson.id}`,
    date,
    title: i18n.t(`lessons.reminders.${kind}.title`, values),
    body: i18n.t(`lessons.reminders.${kind}.body`, values),
    subject: { kind: 'lesson_booked', subjectId: lesson.id },
  };
}

/** Replaces the phone's scheduled reminders with those of `lessons`. */
export function scheduleLessonReminders(
  { localNotifications }: DeviceServices,
  lessons: SlotRead[],
): Promise<void> {
  const reminders = listLessonReminders(lessons, new Date());
  return localNotifications.replaceScheduled(reminders.map(buildNotification));
}

/** Applies the bookings, moves and cancellations that staff made while the app was closed. */
export async function refreshLessonReminders(deviceServices: DeviceServices): Promise<void> {
  const { data: page } = await listSlots({
    query: { status: 'booked', fromDate: getStockholmDate(new Date()) },
  });
  await scheduleLessonReminders(deviceServices, page.items);
}
