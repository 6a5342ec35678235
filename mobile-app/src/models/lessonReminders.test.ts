import { addDays } from 'date-fns/addDays';

import { listLessonReminders } from './lessonReminders';
import { createLesson } from '../../testing/lessons';

const NOW = new Date('2027-01-08T12:00:00Z');

function findReminderDate(kind, start) {
  const reminders = listLessonReminders([createLesson({ start })], NOW);
  return reminders.find((reminder) => reminder.kind === kind).date;
}

test('the start reminder is due one hour before the lesson', () => {
  expect(findReminderDate('start', '2027-01-12T08:30:00Z')).toEqual(new Date('2027-01-12T07:30Z'));
});

test.each([
  ['winter', '2027-01-12T08:30:00Z', '2027-01-10T17:00:00Z'],
  ['summer', '2027-03-30T07:30:00Z', '2027-03-28T16:00:00Z'],
])('in %s the deadline reminder is due at 18:00 on the day before', (_, start, expectedDate) => {
  expect(findReminderDate('deadline', start)).toEqual(new Date(expectedDate));
});

test('a reminder whose time has passed is omitted', () => {
  const reminders = listLessonReminders([createLesson({ start: '2027-01-09T08:00:00Z' })], NOW);

  expect(reminders.map((reminder) => reminder.kind)).toEqual(['start']);
});

test('a cancelled lesson has no reminders', () => {
  expect(listLessonReminders([createLesson({ status: 'cancelled' })], NOW)).toEqual([]);
});

test('only the 64 earliest reminders are kept', () => {
  const latestFirst = Array.from({ length: 40 }, (_, index) =>
    createLesson({ start: addDays(NOW, 200 - 4 * index).toISOString() }),
  );

  const reminders = listLessonReminders(latestFirst, NOW);

  expect(reminders).toHaveLength(64);
  expect(reminders[0].lesson).toBe(latestFirst.at(-1));
});
