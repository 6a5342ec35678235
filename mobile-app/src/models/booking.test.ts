import { fillClosedDays, getShortestName } from './booking';

const jonasBerg = { id: '1', displayName: 'Jonas Berg' };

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

test('an instructor with a unique first name is shown by it', () => {
  const instructors = [jonasBerg, { id: '2', displayName: 'Samira Lund' }];

  expect(getShortestName(jonasBerg, instructors)).toBe('Jonas');
});

test('instructors who share a first name are shown by their full names', () => {
  const instructors = [jonasBerg, { id: '2', displayName: 'Jonas Ek' }];

  expect(getShortestName(jonasBerg, instructors)).toBe('Jonas Berg');
});
