import { getInitials } from './names';

test.each([
  ['Alva Lindqvist', 'AL'],
  ['åsa maria öberg', 'ÅÖ'],
  ['noah_07', 'NO'],
  ['𝒜lva Ek', '𝒜E'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
