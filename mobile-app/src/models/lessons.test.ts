import {
  applySlotChange,
  countAttendedLessons,
  findUpcomingBooking,
  formatTimeRange,
  indexLessonsByDate,
  isDetailCurrent,
} from './lessons';
import { createLesson } from '../../testing/lessons';

const lesson = createLesson();
const laterLesson = createLesson({ start: '2027-01-15T08:30:00Z' });

test('a time range is in Swedish time', () => {
  expect(formatTimeRange(lesson)).toBe('09:30–10:30');
});

test('a lesson at 00:30 belongs to its date in Sweden', () => {
  const nightLesson = createLesson({ start: '2027-01-12T23:30:00Z' });

  expect(indexLessonsByDate([lesson, nightLesson]).get('2027-01-13')).toEqual([nightLesson]);
});

test('no-shows and cancelled lessons do not count as attended', () => {
  const lessons = [
    createLesson({ status: 'completed' }),
    createLesson({ status: 'completed', isNoShow: true }),
    createLesson({ status: 'cancelled' }),
  ];

  expect(countAttendedLessons(lessons)).toBe(1);
});

describe('findUpcomingBooking', () => {
  test('returns a lesson that is in progress', () => {
    expect(findUpcomingBooking([lesson, laterLesson], new Date('2027-01-12T09:00Z'))).toBe(lesson);
  });

  test('skips a lesson that has ended', () => {
    expect(findUpcomingBooking([lesson, laterLesson], new Date(lesson.end))).toBe(laterLesson);
  });

  test('skips a cancelled lesson', () => {
    const lessons = [createLesson({ status: 'cancelled' }), laterLesson];

    expect(findUpcomingBooking(lessons, new Date('2027-01-08T12:00Z'))).toBe(laterLesson);
  });
});

describe('isDetailCurrent', () => {
  const detail = { ...createLesson(), nextLesson: laterLesson };

  test('is true while the list is unchanged', () => {
    expect(isDetailCurrent(detail, [lesson, laterLesson])).toBe(true);
  });

  test('is false once the lesson has feedback', () => {
    expect(isDetailCurrent(detail, [{ ...lesson, hasFeedback: true }, laterLesson])).toBe(false);
  });

  test('is false once the next lesson has left the list', () => {
    expect(isDetailCurrent(detail, [lesson])).toBe(false);
  });
});

describe('applySlotChange', () => {
  test('lists a slot that is booked again only once', () => {
    expect(applySlotChange([lesson], createLesson())).toEqual([lesson]);
  });

  test('removes a slot that has reopened', () => {
    const reopenedSlot = createLesson({ status: 'open' });

    expect(applySlotChange([lesson, laterLesson], reopenedSlot)).toEqual([laterLesson]);
  });
});
