import * as en from './en';
import * as sv from './sv';

function flattenMessages(messages: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getKeys(messages: object) {
  return new Set(flattenMessages(messages).map(([key]) => key));
}

function getPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
  );
}

test('Swedish and English have the same keys', () => {
  expect(getKeys(sv)).toEqual(getKeys(en));
});

test('Swedish and English use the same placeholders', () => {
  expect(getPlaceholdersByKey(sv)).toEqual(getPlaceholdersByKey(en));
});
