import {
  canManageSlot,
  getSlotPhase,
  getWeekNumber,
  getWeekRange,
  listSlotActions,
  listSlotsOnDate,
  sliceSchedule,
} from './schedule';
import { createLesson } from '../../testing/lessons';

const BEFORE_START = new Date('2027-01-12T08:29:59Z');
const AT_START = new Date('2027-01-12T08:30:00Z');
const AT_END = new Date('2027-01-12T09:30:00Z');

test.each([
  ['open', { status: 'open' }, BEFORE_START],
  ['unbooked', { status: 'open' }, AT_START],
  ['booked', {}, BEFORE_START],
  ['inProgress', {}, AT_START],
  ['needsFeedback', {}, AT_END],
  ['completed', { status: 'completed' }, AT_END],
  ['noShow', { status: 'completed', isNoShow: true }, AT_END],
] as const)('getSlotPhase returns %s', (expectedPhase, overrides, now) => {
  expect(getSlotPhase(createLesson(overrides), now)).toBe(expectedPhase);
});

test('a lesson cannot be released once it has started', () => {
  expect(listSlotActions(createLesson(), AT_START)).not.toContain('release');
});

test('a lesson takes no feedback before it has started', () => {
  expect(listSlotActions(createLesson(), BEFORE_START)).toEqual(['move', 'release', 'cancel']);
});

test('a lesson with feedback offers only editing it', () => {
  const lesson = createLesson({ status: 'completed', hasFeedback: true });

  expect(listSlotActions(lesson, AT_END)).toEqual(['editFeedback']);
});

test('an ended lesson of a deleted student can only be marked as done', () => {
  expect(listSlotActions(createLesson({ studentId: null }), AT_END)).toEqual(['markDone']);
});

test.each([
  [true, 'instructor', 'instructor-1'],
  [false, 'instructor', 'instructor-2'],
  [true, 'schoolAdmin', 'instructor-2'],
] as const)('canManageSlot is %s for the %s with id %s', (expectedResult, role, id) => {
  expect(canManageSlot(createLesson(), { id, role })).toBe(expectedResult);
});

test('a slot at 00:30 in Sweden is on that date, not on the UTC date', () => {
  const slots = ['2027-01-11T23:30:00Z', '2027-01-12T23:00:00Z'].map((start) =>
    createLesson({ start }),
  );

  expect(listSlotsOnDate(slots, '2027-01-12')).toEqual([slots[0]]);
});

test('a Sunday belongs to the week of the Monday before it', () => {
  expect(getWeekRange('2027-03-28')).toEqual({ fromDate: '2027-03-22', toDate: '2027-03-28' });
});

test('week numbers follow ISO 8601, as Swedish calendars do', () => {
  expect(getWeekNumber('2027-01-03')).toBe(53);
});

test('sliceSchedule returns the slots of a covered range', () => {
  const slots = [createLesson(), createLesson({ start: '2027-01-18T08:30:00Z' })];
  const schedule = { fromDate: '2027-01-11', toDate: '2027-01-24', slots };

  expect(sliceSchedule(schedule, getWeekRange('2027-01-12'))).toEqual([slots[0]]);
});

test('sliceSchedule does not report an uncovered range as empty', () => {
  const schedule = { fromDate: '2027-01-04', toDate: '2027-01-17', slots: [] };

  expect(sliceSchedule(schedule, getWeekRange('2027-01-18'))).toBeUndefined();
});
