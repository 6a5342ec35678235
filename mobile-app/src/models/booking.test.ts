import { fillClosedDays } from './booking';

test('the days between two open days have no open slots', () => {
  const days = fillClosedDays([
    { date: '2027-01-30', openSlotCount: 2 },
    { date: '2027-02-01', openSlotCount: 1 },
  ]);

  expect(days).toEqual([
    { date: '2027-01-30', openSlotCount: 2 },
    { date: '2027-01-31', openSlotCount: 0 },
    { date: '2027-02-01', openSlotCount: 1 },
  ]);
});

test('a school without open days has no days to show', () => {
  expect(fillClosedDays([])).toEqual([]);
});
