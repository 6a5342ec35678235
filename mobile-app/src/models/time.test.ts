import { addDaysToDate, getStockholmDate, getStockholmInstant } from './time';

test.each([
  ['2027-03-22', '2027-03-22T08:00:00.000Z'],
  ['2027-03-29', '2027-03-29T07:00:00.000Z'],
])('09:00 in Stockholm on %s is %s', (date, expected) => {
  expect(getStockholmInstant(date, '09:00').toISOString()).toBe(expected);
});

test('an instant at 00:30 in Stockholm belongs to that date', () => {
  expect(getStockholmDate('2027-01-11T23:30:00Z')).toBe('2027-01-12');
});

test('adding days crosses the change to summer time', () => {
  expect(addDaysToDate('2027-03-22', 14)).toBe('2027-04-05');
});
