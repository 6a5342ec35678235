import { createFormatters } from './formatters';

const english = createFormatters('en');
const swedish = createFormatters('sv');

test('an instant is formatted in Swedish time', () => {
  expect(english.formatDateTime('2027-01-11T23:30:00Z')).toBe('Tue 12 Jan 00:30');
});

test('a date is formatted in the given language', () => {
  expect(swedish.formatDate('2027-01-12', 'long')).toBe('tisdag 12 januari');
});

test.each([
  ['2027-01-07', 'Yesterday'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-12', 'Tue 12 Jan'],
  ['2026-12-24', 'Thu 24 Dec 2026'],
])('%s is "%s" on 8 January 2027', (date, expected) => {
  expect(english.formatRelativeDate(date, '2027-01-08')).toBe(expected);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [90, '1 h 30 min'],
])('%i minutes are "%s"', (minuteCount, expected) => {
  expect(english.formatMinutes(minuteCount)).toBe(expected);
});

test('Swedish numbers have a decimal comma', () => {
  expect(swedish.formatNumber(1.25)).toBe('1,25');
});

test.each([
  ['en', 51_200, '51\u00a0kB'],
  ['en', 10_340_000, '10.3\u00a0MB'],
  ['sv', 2_140_000_000, '2,1\u00a0GB'],
])('in %s, %d bytes are formatted as %s', (language, byteCount, expected) => {
  expect(createFormatters(language).formatBytes(byteCount)).toBe(expected);
});
