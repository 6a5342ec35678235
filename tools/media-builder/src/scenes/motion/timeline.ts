import type { Stop } from './path-builder';
import { MAX_SCENE_SECONDS, type Plan } from './plan';
import { locateSegment } from '../../geometry/polyline';
import { clamp } from '../../geometry/vector';

export const TICKS_PER_SECOND = 24;
const ACCELERATION = 2;
const HARD_DECELERATION = 7;
const REVERSING_SPEED = 1.6;

export interface Tick {
  distance: number;
  speed: number;
  isBraking: boolean;
}

function getDeceleration({ isHard }: { isHard: boolean }): number {
  return isHard ? HARD_DECELERATION : ACCELERATION;
}

/** Returns the highest speed at `distance` from which the road user can still halt at `stop`. */
function getApproachSpeed(stop: Stop | undefined, distance: number): number {
  return stop
    ? Math.sqrt(2 * getDeceleration(stop) * Math.max(0, stop.distance - distance))
    : Infinity;
}

/** Returns the road user's progress at every tick. It stands still until `startTime`. */
export function simulateTimeline(
  { path, speedChanges }: Plan,
  startTime: number,
  startsAtSpeed: boolean,
): Tick[] {
  const ticks: Tick[] = [];
  const stops = [...path.stops];
  let distance = 0;
  let speed =
    startsAtSpeed && !path.samples[1].isReversing
      ? Math.min(speedChanges[0].speed, getApproachSpeed(stops[0], 0))
      : 0;
  let arrivalTime: number | undefined;

  for (let index = 0; index <= MAX_SCENE_SECONDS * TICKS_PER_SECOND; index += 1) {
    const time = index / TICKS_PER_SECOND;
    const stop = stops.at(0);
    if (time < startTime) {
      ticks.push({ distance, speed: 0, isBraking: false });
    } else if (stop && distance >= stop.distance) {
      arrivalTime ??= time;
      speed = 0;
      ticks.push({ distance, speed, isBraking: true });
      if (time >= Math.max(stop.until, arrivalTime + stop.wait)) {
        stops.shift();
        arrivalTime = undefined;
      }
    } else {
      const change =
        speedChanges.findLast((candidate) => candidate.distance <= distance) ?? speedChanges[0];
      const { isReversing } = path.samples[locateSegment(path.distances, distance).index + 1];
      const targetSpeed = isReversing ? Math.min(change.speed, REVERSING_SPEED) : change.speed;
      const freeSpeed = clamp(
        targetSpeed,
        speed - getDeceleration(change) / TICKS_PER_SECOND,
        speed + ACCELERATION / TICKS_PER_SECOND,
      );
      const nextSpeed = Math.min(freeSpeed, getApproachSpeed(stop, distance));
      ticks.push({ distance, speed: nextSpeed, isBraking: nextSpeed < speed - 1e-6 });
      speed = nextSpeed;
      distance = Math.min(distance + speed / TICKS_PER_SECOND, stop?.distance ?? path.distance);
    }
  }
  return ticks;
}
