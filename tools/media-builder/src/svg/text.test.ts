import assert from 'node:assert/strict';
import { test } from 'node:test';

import { measureFigure } from './figure';
import { renderText } from './text';

const OPTIONS = { x: 50, y: 50, size: 13, fill: '#000000', anchor: 'middle' } as const;

test('the middle anchor centres the text on x', () => {
  const box = measureFigure(renderText('HOH', OPTIONS));

  assert.equal(Math.round(box.x + box.width / 2), 50);
});

test('text wider than maxWidth is condensed to it', () => {
  const box = measureFigure(renderText('ÖVERTORNEÅ', { ...OPTIONS, maxWidth: 30 }));

  assert.equal(Math.round(box.width), 30);
});

test('a coordinate just above an integer is not written as NaN', () => {
  assert.doesNotMatch(renderText('A38', OPTIONS), /NaN/);
});

test('a character without a glyph is rejected', () => {
  assert.throws(() => renderText('A 車', OPTIONS), /no glyph for "車"/);
});
