import { canChangeStep } from './checklist';

test.each([
  [true, 'student', 'student'],
  [false, 'student', 'instructor'],
  [true, 'instructor', 'student'],
  [true, 'schoolAdmin', 'instructor'],
])('canChangeStep is %s for the role %s and ownerRole %s', (expectedResult, role, ownerRole) => {
  expect(canChangeStep({ ownerRole }, role)).toBe(expectedResult);
});
