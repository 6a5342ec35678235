import { type GenericSchema, safeParse } from 'valibot';

import { translateIssue } from './translateIssue';
import { vPrivateSessionWrite, vSignUpRequest } from '../services/api/generated/valibot.gen';

const FIELD_SCHEMAS = { ...vSignUpRequest.entries, ...vPrivateSessionWrite.entries };

function getMessage(schema: GenericSchema, value: unknown): string | undefined {
  return safeParse(schema, value, { message: translateIssue }).issues?.[0].message;
}

test.each([
  ['password', '', 'Fill in this field.'],
  ['durationMin', undefined, 'Fill in this field.'],
  ['password', 'short', 'Use at least 8 characters.'],
  ['username', 'a'.repeat(31), 'Use at most 30 characters.'],
  ['durationMin', 5, 'Choose at least 10.'],
  ['durationMin', 605, 'Choose at most 600.'],
  ['email', 'name.example.com', 'Enter an e-mail address, such as name@example.com.'],
  ['username', 'a@b.se', 'Check the format. Some characters are missing or cannot be used here.'],
  ['date', 'tomorrow', 'This does not look right. Check it and try again.'],
] as const)('%s with the value %p shows "%s"', (field, value, expected) => {
  expect(getMessage(FIELD_SCHEMAS[field], value)).toBe(expected);
});

test('an emoji counts as one character towards a minimum length', () => {
  expect(getMessage(FIELD_SCHEMAS.password, '🚗'.repeat(7))).toBe('Use at least 8 characters.');
});

test('an emoji counts as one character towards a maximum length', () => {
  expect(getMessage(FIELD_SCHEMAS.displayName, '🚗'.repeat(80))).toBeUndefined();
});
