import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findOverlaps, listFrameTimes } from './checks';
import { getRoadUser, getView } from './scene';
import { getAngleDifference, getDistance, ORIGIN, toLocalPoint } from '../geometry/vector';
import { createTestScene } from '../testing/fixtures';
import { DIRECTION_ANGLES, DIRECTIONS } from './schema/common';

const TURNS = DIRECTIONS.flatMap((from) => DIRECTIONS.map((to) => ({ from, to })));

function createUser(layout, spec) {
  return getRoadUser(createTestScene({ layout, roadUsers: { A: spec } }), 'A');
}

function isRightOfOrigin(body) {
  return toLocalPoint(body, ORIGIN).y < 0;
}

function assertNear(actual, expected) {
  assert.ok(Math.abs(actual - expected) < 0.1, `expected about ${expected}, received ${actual}`);
}

for (const type of ['crossroads', 'roundabout']) {
  for (const lanes of [1, 2]) {
    test(`traffic keeps right before and after a ${type} with ${lanes} lanes`, () => {
      for (const turn of TURNS) {
        const user = createUser({ type, lanes }, { ...turn, at: 'line-10', speed: 5 });

        assert.ok(isRightOfOrigin(user.getState(0).body), `from ${turn.from}`);
        assert.ok(isRightOfOrigin(user.getState(25).body), `to ${turn.to}`);
      }
    });
  }

  test(`a road user leaves a ${type} by the requested arm`, () => {
    for (const turn of TURNS) {
      const { body } = createUser(type, turn).getState(25);

      assertNear(getAngleDifference(body.angle, DIRECTION_ANGLES[turn.to]), 0);
    }
  });
}

for (const layout of ['street', 'countryRoad', 'motorway', 'carPark']) {
  test(`traffic keeps right on a ${layout}`, () => {
    assert.ok(isRightOfOrigin(createUser(layout, { from: 'west' }).getState(2).body));
    assert.ok(isRightOfOrigin(createUser(layout, { from: 'east' }).getState(2).body));
  });
}

test('traffic passes to the right of the island of a roundabout', () => {
  const { body } = createUser('roundabout', { from: 'south', at: 'middle' }).getState(0);

  assert.ok(body.x > 7);
});

test('a car waits before the line until the given second', () => {
  const user = createUser('crossroads', {
    from: 'west',
    at: 'line-8',
    steps: [{ stop: 'line', until: 6 }],
  });

  assertNear(user.getState(5.9).body.x, -7.3);
  assert.equal(user.getState(5.9).speed, 0);
  assert.ok(user.getState(6.2).speed > 0);
});

test('speed changes gradually around a stop', () => {
  const user = createUser('street', { from: 'west', steps: [{ stop: 0, wait: 1 }] });

  const speeds = listFrameTimes(10).map((time) => user.getState(time).speed);

  assert.ok(speeds.slice(1).every((speed, index) => Math.abs(speed - speeds[index]) < 0.2));
});

test('a lane change ends in the middle of the new lane', () => {
  const user = createUser('motorway', { from: 'west', steps: [{ lane: 'left' }] });

  assertNear(user.getState(5).body.y, 2.55);
});

test('the indicator shows the side of a turn and goes off after it', () => {
  const user = createUser('crossroads', { from: 'south', to: 'west' });

  assert.deepEqual([user.getState(0).indicator, user.getState(8).indicator], ['left', 'off']);
});

test('a reversing car keeps its heading', () => {
  const { body } = createUser('street', {
    from: 'west',
    at: 0,
    steps: [{ reverse: 5 }, { stop: 'here' }],
  }).getState(10);

  assertNear(body.x, -5);
  assertNear(body.angle, 0);
});

test('a trailer runs inside the path of its truck in a turn', () => {
  const user = createUser('crossroads', { type: 'semiTruck', from: 'west', to: 'south' });
  const corner = { x: -8, y: 8 };

  const getClosestGap = (part) =>
    Math.min(...listFrameTimes(10).map((time) => getDistance(corner, user.getState(time)[part])));

  assert.ok(getClosestGap('trailer') < getClosestGap('body') - 0.5);
});

test('a pedestrian stays on the pavement after crossing', () => {
  const user = createUser(
    { type: 'street', crossing: 'pedestrian' },
    { type: 'pedestrian', from: 'south' },
  );

  assertNear(user.getState(20).body.y, -4.7);
});

test('a following camera keeps its road user at the same position', () => {
  const scene = createTestScene({
    layout: 'countryRoad',
    view: { follow: 'A' },
    roadUsers: { A: { from: 'west', at: -10 } },
  });

  assertNear(getRoadUser(scene, 'A').getState(12).body.x - getView(scene, 12).x, -10);
});

test('opposing cars that turn left pass each other', () => {
  const scene = createTestScene({
    layout: 'crossroads',
    roadUsers: { A: { from: 'south', to: 'west' }, B: { from: 'north', to: 'east' } },
  });

  assert.deepEqual(findOverlaps(scene, listFrameTimes(10)), []);
});

test('a collision is reported once, with its time and position', () => {
  const scene = createTestScene({
    layout: 'street',
    roadUsers: { A: { from: 'west', at: -12 }, B: { from: 'west', at: 0.3, speed: 0 } },
  });

  assert.deepEqual(findOverlaps(scene, listFrameTimes(10)), [
    'A and B overlap at 2.0 s near [0, 2]',
  ]);
});
