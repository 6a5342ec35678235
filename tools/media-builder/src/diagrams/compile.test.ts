import assert from 'node:assert/strict';
import { test } from 'node:test';

import { compileDiagram } from './compile';

function wrapMarkup(markup) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 420 270">\n${markup}</svg>`;
}

test('text inherits the fill of its group', () => {
  assert.match(
    compileDiagram(wrapMarkup('<g fill="#123456"><text y="20">5 m</text></g>')),
    /<path fill="#123456"/,
  );
});

test('compacted arcs become curves', () => {
  assert.doesNotMatch(
    compileDiagram(wrapMarkup('<path d="M10 10a5 5 0 0110 0z"/>')),
    / d="[^"]*[aA]/,
  );
});

test('a byte order mark and CRLF line ends change nothing', () => {
  const source = wrapMarkup('<circle r="9"/>');

  assert.equal(compileDiagram(`\uFEFF${source.replaceAll('\n', '\r\n')}`), compileDiagram(source));
});

test('an unsupported element is reported with its line', () => {
  assert.throws(
    () => compileDiagram(wrapMarkup('<filter/>')),
    /line 2: <filter>: unsupported element/,
  );
});

test('an unknown figure is reported with the available names', () => {
  assert.throws(
    () => compileDiagram(wrapMarkup('<figure name="boat" width="9"/>')),
    /figure "boat" .* available: car-side/,
  );
});

test('a viewBox that is not 14:9 is rejected', () => {
  assert.throws(
    () => compileDiagram('<svg viewBox="0 0 100 100"/>'),
    /viewBox: expected a 14:9 box/,
  );
});
