import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { buildMedia, writeOutput } from './build';
import { createContentDirectory } from '../testing/fixtures';

const STREET = { layout: 'street', roadUsers: { A: { from: 'west', at: 0 } } };

function buildScene(context, scene, image = 'scenes/one') {
  return buildMedia(createContentDirectory(context, { 'scenes.yaml': { one: scene }, 'questions.yaml': [{ image }] }));
}

function buildExercise(context, target) {
  return buildMedia(createContentDirectory(context, { 'scenes.yaml': { one: STREET }, 'exercises.yaml': [{ key: 'find', scene: 'one', target }] }));
}

test('a still is built for a referenced second', (context) => {
  assert.ok(buildScene(context, STREET, 'scenes/one@1.5').has('scenes/one@1.5.svg'));
});

test('a referenced sign variant is built', (context) => {
  const directory = createContentDirectory(context, { 'questions.yaml': [{ image: 'signs/C31-70' }] });

  assert.ok(buildMedia(directory).has('signs/C31-70.svg'));
});

test('the same scene gives the same picture', (context) => {
  assert.equal(buildScene(context, STREET).get('scenes/one.svg'), buildScene(context, STREET).get('scenes/one.svg'));
});

test('a scene that extends another has the same road users and scenery', (context) => {
  const files = buildMedia(createContentDirectory(context, {
    'scenes.yaml': { one: STREET, two: { extends: 'one', roadUsers: { A: { speed: 2 } } } },
    'questions.yaml': [{ image: 'scenes/one' }, { image: 'scenes/two' }],
  }));

  assert.equal(files.get('scenes/two.svg'), files.get('scenes/one.svg'));
});

test('tap areas are fractions of the picture', (context) => {
  const tapAreas = JSON.parse(buildExercise(context, 'A').get('tap-areas.json'));

  assert.deepEqual(tapAreas, { one: [{ id: 'A', kind: 'car', label: 'A', x: 0.5, y: 0.565, radius: 0.062 }] });
});

test('an exercise whose target is not in its scene fails the build', (context) => {
  assert.throws(() => buildExercise(context, 'child'), /exercises.yaml: find: "child" is not a visible road user/);
});

test('an unknown reference fails the build and names its file', (context) => {
  assert.throws(() => buildScene(context, STREET, 'scenes/two'), /demo\/questions.yaml: unknown scene "two"/);
});

test('an unused scene fails the build', (context) => {
  assert.throws(() => buildScene(context, STREET, 'signs/B1'), /scene "one" is unused/);
});

const INVALID_SCENES = {
  'a misspelt field': [{ layout: 'street', roadUsers: { A: { from: 'west', sped: 2 } } }, /roadUsers.A: Unrecognized key: "sped"/],
  'a speed in km/h': [{ layout: 'street', roadUsers: { A: { from: 'west', speed: 50 } } }, /roadUsers.A.speed: .*not km\/h/],
  'a missing arm': [{ layout: 'tJunction', roadUsers: { A: { from: 'south' } } }, /roadUsers.A: to: arm "north" does not exist/],
  'a missing lane': [{ layout: 'street', roadUsers: { A: { from: 'west', lane: 'bus' } } }, /roadUsers.A: lane "bus" does not exist/],
  'a stop behind the start': [{ layout: 'street', roadUsers: { A: { from: 'west', at: 0, steps: [{ stop: -5 }] } } }, /roadUsers.A: steps.0: spot -5 is 5.0 m behind/],
  'a circular extends': [{ extends: 'one' }, /extends: scene "one" extends itself/],
};

for (const [name, [scene, cause]] of Object.entries(INVALID_SCENES)) {
  test(`${name} is reported with file, key and cause`, (context) => {
    assert.throws(() => buildScene(context, scene), new RegExp(`demo/scenes.yaml: one: ${cause.source}`));
  });
}

test('writing the output removes stale files', (context) => {
  const outputDirectory = createContentDirectory(context, {});
  writeOutput(outputDirectory, new Map([['scenes/old.svg', 'old']]));

  writeOutput(outputDirectory, new Map([['scenes/new.svg', 'new']]));

  assert.deepEqual(readdirSync(path.join(outputDirectory, 'scenes')), ['new.svg']);
});
