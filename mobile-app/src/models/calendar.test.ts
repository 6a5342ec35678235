import { addMonthsToDate, isSameMonth, listDates, listWeeksOfMonth } from './calendar';

test('a month starts on the Monday before its first day', () => {
  expect(listWeeksOfMonth('2027-01-12')[0][0]).toBe('2026-12-28');
});

test.each([
  ['2027-02-10', 4],
  ['2027-01-31', 5],
  ['2027-05-01', 6],
])('the month of %s covers %i weeks', (date, expectedWeekCount) => {
  expect(listWeeksOfMonth(date)).toHaveLength(expectedWeekCount);
});

test('dates continue across the end of daylight saving time', () => {
  expect(listDates('2027-10-30', 3)).toEqual(['2027-10-30', '2027-10-31', '2027-11-01']);
});

test('twelve months after a leap day is 28 February', () => {
  expect(addMonthsToDate('2028-02-29', 12)).toBe('2029-02-28');
});

test('the same month of another year is a different month', () => {
  expect(isSameMonth('2027-01-12', '2028-01-12')).toBe(false);
});
