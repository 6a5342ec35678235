import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildPriorityGame, getExitDistance, loadRounds } from './priority';
import { CONTENT_DIRECTORY } from '../content/course';
import { areBoxesOverlapping } from '../geometry/box';
import { sampleRange } from '../geometry/vector';
import { getRoadUser } from '../scenes/scene';

const { rounds } = buildPriorityGame(CONTENT_DIRECTORY);
const paths = rounds.flatMap((round) => round.roadUsers.map((user) => user.path));

/** For each round, the boxes that its road users pass through, in driving order. */
const sweptRounds = loadRounds(CONTENT_DIRECTORY).map(({ key, order, renderer: { scene } }) => ({
  key,
  sweeps: order.map((id) => {
    const user = getRoadUser(scene, id);
    return sampleRange(0, getExitDistance(scene, user), 0.5).map((distance) => ({
      ...user.getState(0).body,
      ...user.getPose(distance),
    }));
  }),
}));

function isSweepTouching(sweep, box) {
  return sweep.some((sweptBox) => areBoxesOverlapping(sweptBox, box));
}

test('each level has at least twelve rounds', () => {
  for (const level of [1, 2, 3]) {
    assert.ok(rounds.filter((round) => round.level === level).length >= 12);
  }
});

test('a road user never touches one that still waits', () => {
  for (const { key, sweeps } of sweptRounds) {
    for (const [index, sweep] of sweeps.entries()) {
      assert.ok(
        !sweeps.slice(index + 1).some(([startBox]) => isSweepTouching(sweep, startBox)),
        key,
      );
    }
  }
});

test('each path meets the next one in the order, so that their order matters', () => {
  for (const { key, sweeps } of sweptRounds) {
    for (const [index, sweep] of sweeps.slice(1).entries()) {
      assert.ok(
        sweep.some((box) => isSweepTouching(sweeps[index], box)),
        key,
      );
    }
  }
});

test('every path ends outside the picture', () => {
  assert.ok(
    paths.map((path) => path.at(-1)).every(({ x, y }) => Math.min(x, y) < 0 || Math.max(x, y) > 1),
  );
});

test('headings never wrap around', () => {
  assert.ok(
    paths.every((path) =>
      path.slice(1).every(({ heading }, index) => Math.abs(heading - path[index].heading) <= 90),
    ),
  );
});
