import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { parse } from 'yaml';

import { listSignCodes, listSignReferences, renderSign } from './catalogue';

const SIGNS_DIRECTORY = new URL('../../../../content/signs/', import.meta.url);

function listReferencesMatching(pattern: RegExp) {
  return listSignReferences().filter((reference) => pattern.test(renderSign(reference).body));
}

test('the catalogue has 346 codes', () => {
  assert.equal(listSignCodes().length, 346);
});

test('the drawn codes equal the codes in content/signs', () => {
  const contentCodes = readdirSync(SIGNS_DIRECTORY)
    .flatMap((file) => parse(readFileSync(new URL(file, SIGNS_DIRECTORY), 'utf8')))
    .map((sign) => sign.code);

  assert.deepEqual(listSignCodes().sort(), contentCodes.sort());
});

test('no two codes have the same drawing', () => {
  const bodies = listSignCodes().map((code) => renderSign(code).body);

  assert.equal(new Set(bodies).size, bodies.length);
});

test('drawings contain only groups, paths and basic shapes', () => {
  assert.deepEqual(
    listReferencesMatching(/<(?!\/?g\b|path |rect |circle |ellipse )|style=|class=/),
    [],
  );
});

test('drawings contain no unresolved value', () => {
  assert.deepEqual(listReferencesMatching(/NaN|undefined|Infinity|currentColor/), []);
});

test('a value equal to the default gives the catalogue drawing', () => {
  assert.deepEqual(renderSign('C31-50'), renderSign('C31'));
});

test('another value changes the drawing', () => {
  assert.notEqual(renderSign('C31-70').body, renderSign('C31').body);
});

test('a decimal point is drawn as the comma of the default value 3,5', () => {
  assert.deepEqual(renderSign('C17-3.5'), renderSign('C17'));
});

test('an unknown code is rejected', () => {
  assert.throws(() => renderSign('Z9'), /no code "Z9"/);
});

test('the error for an unknown variant lists the valid ones', () => {
  assert.throws(() => renderSign('A1-up'), /expected one of A1, A1-left, A1-right/);
});

test('a value is rejected on a sign that shows none', () => {
  assert.throws(() => renderSign('B1-50'), /Unknown sign "B1-50"/);
});

test('a non-numeric value is rejected', () => {
  assert.throws(() => renderSign('C31-fast'), /expected one of C31, C31-<number>/);
});
