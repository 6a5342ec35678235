import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { test } from 'node:test';

import { buildMedia } from './build';
import { CONTENT_DIRECTORY, loadCourse } from './course';
import { Library } from './library';
import { findFilmDefects, findPictureDefects } from './validation';
import { getFilmPath, isFilmCurrent } from '../films/encode';

const course = loadCourse(CONTENT_DIRECTORY);
const library = new Library(course);
const films = [...course.films.values()];
const files = buildMedia(CONTENT_DIRECTORY);

test('road users are visible and apart in every still', () => {
  assert.deepEqual(course.pictureUses.flatMap(({ reference }) => findPictureDefects(library, reference)), []);
});

test('road users never overlap in a film', () => {
  assert.deepEqual(films.flatMap((film) => findFilmDefects(library, film)), []);
});

test('every film has an mp4 of its present scene', () => {
  assert.deepEqual(films.filter((film) => !isFilmCurrent(library, film)).map(({ key }) => key), []);
});

test('the films fit in 15 MB', () => {
  const totalSize = films.reduce((sum, film) => sum + statSync(getFilmPath(library, film)).size, 0);

  assert.ok(totalSize <= 15_000_000, `${totalSize} bytes`);
});

test('tap areas lie inside the picture', () => {
  const areas = Object.values(JSON.parse(files.get('tap-areas.json'))).flat();

  assert.deepEqual(areas.filter(({ x, y }) => Math.min(x, y) < 0 || Math.max(x, y) > 1), []);
});

test('pictures use only the SVG that phones decode', () => {
  const unsupportedPattern = /<(text|style|filter|mask|image|use)\b|NaN|undefined/;

  assert.deepEqual([...files.keys()].filter((name) => unsupportedPattern.test(files.get(name))), []);
});
