import { areBoxesOverlapping, getBoxGap } from '../geometry/box';
import { sampleRange } from '../geometry/vector';
import { listBoxes, type RoadUser } from './motion/road-user';
import { TICKS_PER_SECOND } from './motion/timeline';
import { getView, type Scene } from './scene';

export function listFrameTimes(durationSeconds: number): number[] {
  return Array.from(
    { length: Math.round(durationSeconds * TICKS_PER_SECOND) },
    (_, index) => index / TICKS_PER_SECOND,
  );
}

/** Returns a message for each pair of road users that overlap inside the picture at one of `times`. */
export function findOverlaps(scene: Scene, times: number[]): string[] {
  const messages = new Map<string, string>();
  for (const time of times) {
    const view = getView(scene, time);
    const bodies = scene.roadUsers
      .flatMap((user) => listBoxes(user.getState(time)).map((box) => ({ id: user.id, box })))
      .filter(({ box }) => areBoxesOverlapping(view, box));
    for (const [index, first] of bodies.entries()) {
      for (const second of bodies.slice(index + 1)) {
        const pair = `${first.id} and ${second.id}`;
        if (
          first.id !== second.id &&
          !messages.has(pair) &&
          areBoxesOverlapping(first.box, second.box)
        ) {
          messages.set(
            pair,
            `${pair} overlap at ${time.toFixed(1)} s near [${second.box.x.toFixed(0)}, ${second.box.y.toFixed(0)}]`,
          );
        }
      }
    }
  }
  return [...messages.values()];
}

export function isInPicture(scene: Scene, user: RoadUser, time: number): boolean {
  return getBoxGap(getView(scene, time), user.getBody(time)) < 0;
}

/** Summarises when a road user moves, stands and is outside, as in "A: 0 moves, 3.2 stands". */
export function describeTiming(scene: Scene, user: RoadUser, durationSeconds: number): string {
  const events = [];
  let previousStatus = '';
  for (const time of sampleRange(0, durationSeconds, 0.1)) {
    const { speed, body } = user.getState(time);
    const visibleStatus =
      speed > 0 ? 'moves' : `stands at [${body.x.toFixed(1)}, ${body.y.toFixed(1)}]`;
    const status = isInPicture(scene, user, time) ? visibleStatus : 'outside';
    if (status !== previousStatus) {
      events.push(`${time.toFixed(1)} ${status}`);
    }
    previousStatus = status;
  }
  return `${user.id}: ${events.join(', ')}`;
}
