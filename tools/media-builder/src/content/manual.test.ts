import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { parse } from 'yaml';

import { CONTENT_DIRECTORY, loadCourse } from './course';
import { Library } from './library';
import { compileDiagram } from '../diagrams/compile';
import { findOverlaps, listFrameTimes } from '../scenes/checks';
import { createContentDirectory } from '../testing/fixtures';

const manual = readFileSync(path.join(CONTENT_DIRECTORY, '../docs/scenes.md'), 'utf8');

function listExamples(language) {
  return [...manual.matchAll(/```(\w+)\n(.*?)```/gs)].filter((match) => match[1] === language).map((match) => match[2]);
}

for (const example of listExamples('yaml')) {
  for (const key of Object.keys(parse(example))) {
    test(`the manual's scene ${key} plays without an overlap`, (context) => {
      const library = new Library(loadCourse(createContentDirectory(context, { 'scenes.yaml': example })));

      assert.deepEqual(findOverlaps(library.getRenderer(key).scene, listFrameTimes(20)), []);
    });
  }
}

for (const [index, example] of listExamples('svg').entries()) {
  test(`the manual's diagram ${index + 1} compiles to paths`, () => {
    assert.deepEqual(new Set(compileDiagram(example).match(/(?<=<)(?!defs)\w+/g)), new Set(['svg', 'g', 'path']));
  });
}
