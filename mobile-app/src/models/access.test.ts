import { findValidGrant } from './access';

const carGrant = { category: 'car', validUntil: '2027-06-30' };

test('a grant is valid on its last day', () => {
  expect(findValidGrant([carGrant], 'car', '2027-06-30')).toBe(carGrant);
});

test('a grant is not valid after its last day', () => {
  expect(findValidGrant([carGrant], 'car', '2027-07-01')).toBeUndefined();
});

test('a grant is not valid for another category', () => {
  expect(findValidGrant([carGrant], 'moped', '2027-01-08')).toBeUndefined();
});

test('the grant that lasts longest is returned', () => {
  const laterGrant = { category: 'car', validUntil: '2027-12-31' };

  expect(findValidGrant([carGrant, laterGrant], 'car', '2027-01-08')).toBe(laterGrant);
});
