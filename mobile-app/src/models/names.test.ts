import { getInitials, getShortestName } from './names';

const jonasBerg = { id: '1', displayName: 'Jonas Berg' };

test.each([
  ['Alva Lindqvist', 'AL'],
  ['åsa maria öberg', 'ÅÖ'],
  ['noah_07', 'NO'],
  ['𝒜lva Ek', '𝒜E'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('an instructor with a unique first name is shown by it', () => {
  const instructors = [jonasBerg, { id: '2', displayName: 'Samira Lund' }];

  expect(getShortestName(jonasBerg, instructors)).toBe('Jonas');
});

test('instructors who share a first name are shown by their full names', () => {
  const instructors = [jonasBerg, { id: '2', displayName: 'Jonas Ek' }];

  expect(getShortestName(jonasBerg, instructors)).toBe('Jonas Berg');
});
