import { integer, maxValue, number, pipe } from 'valibot';

import { getRequirement } from './fieldRules';

const schema = pipe(number(), integer(), maxValue(26));

test('the requirement of a declared rule is its limit', () => {
  expect(getRequirement(schema, 'max_value')).toBe(26);
});

test('an undeclared rule has no requirement', () => {
  expect(getRequirement(schema, 'min_value')).toBeUndefined();
});
