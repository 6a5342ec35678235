import assert from 'node:assert/strict';
import { test } from 'node:test';

import { renderSign } from '../catalogue';
import { WHITE } from '../colors';
import { createPlate } from '../plate-layout';
import { renderSignpost } from './render';

for (const [sign, expectedScheme] of [
  ['A13', 'yellow'],
  ['B2', 'red'],
  ['B3', 'blue'],
  ['B4', 'white'],
  ['C35', 'yellow'],
  ['D10', 'blue'],
  ['E2', 'green'],
  ['E19', 'blue'],
] as const) {
  test(`a plate under ${sign} is ${expectedScheme}`, () => {
    const signpost = renderSignpost([sign, { text: ['300 m'] }]);

    assert.ok(signpost.body.includes(createPlate(expectedScheme, { lines: ['300 m'] }).body));
  });
}

test('a distance plate given as a code takes the colours of its sign', () => {
  assert.deepEqual(renderSignpost(['E2', 'T2-300']), renderSignpost(['E2', { text: ['300 m'] }]));
});

test('an extent arrow under the parking sign is black on white without a border', () => {
  const signpost = renderSignpost(['E19', 'T16', { arrow: 'left' }]);

  assert.ok(signpost.body.includes(createPlate('borderless', { arrow: 'left' }).body));
});

test('an inset overrides the colours of the sign above', () => {
  const expectedPlate = createPlate('yellow', { inset: renderSign('C35'), lines: ['0-6'] });

  const signpost = renderSignpost(['E19', { inset: 'C35', text: ['0-6'] }]);

  assert.ok(signpost.body.includes(expectedPlate.body));
});

test('a red line on a blue plate has a white contour', () => {
  const signpost = renderSignpost(['E19', { text: [{ red: '8-13' }] }]);

  assert.ok(signpost.body.includes(`stroke="${WHITE}"`));
});

test('a plate without a source of colours is rejected', () => {
  assert.throws(() => renderSignpost([{ text: ['Avgift'] }]), /needs a sign above it/);
});
