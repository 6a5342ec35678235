import assert from 'node:assert/strict';
import { test } from 'node:test';

import { measureFigure } from './figure';
import { renderIcon } from './icons';

const OPTIONS = { x: 50, y: 50, size: 40, fill: '#123456' };

test('an icon is centred with its longer side equal to size', () => {
  const box = measureFigure(renderIcon('mdi:car', OPTIONS));

  assert.deepEqual([box.x, box.width].map(Math.round), [30, 40]);
});

test('an icon has only the requested fill', () => {
  const fills = renderIcon('temaki:chairlift', OPTIONS).match(/fill="[^"]*"/g);

  assert.deepEqual([...new Set(fills)], ['fill="#123456"']);
});

test('the arcs of an icon are converted to curves', () => {
  assert.doesNotMatch(renderIcon('mdi:car', OPTIONS), / d="[^"]*a/i);
});

test('an unknown icon is rejected', () => {
  assert.throws(() => renderIcon('mdi:no-such-icon', OPTIONS), /Unknown icon "mdi:no-such-icon"/);
});

test('the error for a missing prefix lists the valid ones', () => {
  assert.throws(() => renderIcon('car', OPTIONS), /mdi, temaki, mapillary/);
});
