import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { listSignCodes } from './catalogue';
import { buildSignImages } from './index';
import { serializeDrawing } from '../svg/drawing';
import { renderSignpost } from './signposts/render';

const contentDirectory = mkdtempSync(path.join(tmpdir(), 'signs-'));
const chapterDirectory = path.join(contentDirectory, 'chapters', 'parking');
mkdirSync(chapterDirectory, { recursive: true });
after(() => rmSync(contentDirectory, { recursive: true }));

function buildImages(signpostsYaml: string) {
  writeFileSync(path.join(chapterDirectory, 'signposts.yaml'), signpostsYaml);
  return buildSignImages(contentDirectory);
}

test('builds every sign of the catalogue', () => {
  const images = buildImages('');

  assert.deepEqual(
    [...images.keys()],
    listSignCodes().map((sign) => `signs/${sign}`),
  );
});

test('an image declares its width, height and viewBox', () => {
  const image = buildImages('').get('signs/C1');

  assert.match(image ?? '', /^<svg [^>]*width="100" height="100" viewBox="0 0 100 100">/);
});

test('builds a signpost from YAML', () => {
  const expectedImage = serializeDrawing(renderSignpost(['E19', { text: ['Avgift'] }]));

  const images = buildImages('- { key: fee, items: [E19, { text: Avgift }] }');

  assert.equal(images.get('signposts/fee'), expectedImage);
});

test('an error names the file and the key of the signpost', () => {
  assert.throws(
    () => buildImages('- { key: fee, items: [E99] }'),
    /parking.signposts\.yaml: signpost "fee": Unknown sign "E99"/,
  );
});

for (const [defect, signpostsYaml, expectedMessage] of [
  ['a duplicate key', '[{ key: a, items: [B1] }, { key: a, items: [B2] }]', /duplicate key/],
  ['an invalid key', '- { key: ../a, items: [B1] }', /lower-case words/],
  ['an unknown plate field', '- { key: a, items: [B1, { txt: a }] }', /Unrecognized key: "txt"/],
  ['an unknown symbol', '- { key: a, items: [B1, { symbol: van }] }', /expected one of "truck"/],
  ['an empty plate', '- { key: a, items: [B1, {}] }', /needs text, symbol or arrow/],
  ['an unquoted decimal comma', '- { key: a, items: [C7, { text: [3,5 t] }] }', /contains a comma/],
] as const) {
  test(`rejects ${defect}`, () => {
    assert.throws(() => buildImages(signpostsYaml), expectedMessage);
  });
}
