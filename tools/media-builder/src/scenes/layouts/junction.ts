import {
  ARM_LENGTH,
  createArmCrossingRoute,
  createArms,
  createRoadsideRoute,
  getArmClearance,
  getArmSpots,
  getArrowEnd,
  projectSpots,
  resolvePassage,
  type Arm,
  type Passage,
} from './arms';
import { drawJunction, getCornerRadius, getLineX } from './junction-ground';
import type { Layout, Route } from './layout';
import { createStraightFrame } from './road-frame';
import { getOption } from '../../content/errors';
import { ASPECT_RATIO } from '../../drawing/shapes';
import { Polyline } from '../../geometry/polyline';
import {
  getDistance,
  movePose,
  ORIGIN,
  sampleArc,
  sampleCurve,
  type Point,
} from '../../geometry/vector';
import type { JunctionSpec } from '../schema/layout';
import type { SceneSpec } from '../schema/scene';

/** The smallest radius at which two opposing cars that turn left pass in front of each other. */
const LEFT_TURN_RADIUS = 9;
/** How far into its turn a car's front can be without blocking the oncoming lane. */
const LEFT_TURN_WAIT_DISTANCE = 5;

function sampleTurn(
  { entry, exit, entryOffset, exitOffset, side }: Passage,
  cornerRadius: number,
): Point[] {
  if (!side) {
    return sampleCurve(
      entry.frame.mapPose({ x: entry.mouthX - 1, y: entryOffset }),
      exit.frame.mapPose({ x: exit.mouthX - 1, y: -exitOffset, angle: 180 }),
    );
  }
  if (entry === exit) {
    const centre = entry.frame.mapPose({ x: -1, y: (entryOffset - exitOffset) / 2 });
    return sampleArc(centre, (entryOffset + exitOffset) / 2, centre.angle + 90, centre.angle - 90);
  }
  const kerbRadius = getCornerRadius(entry, exit, cornerRadius);
  const sign = side === 'right' ? 1 : -1;
  const concentricRadius =
    side === 'right'
      ? kerbRadius +
        Math.min(entry.section.near.kerb - entryOffset, exit.section.far.kerb - exitOffset)
      : Math.min(
          LEFT_TURN_RADIUS,
          kerbRadius +
            Math.min(entry.section.far.kerb + entryOffset, exit.section.near.kerb + exitOffset),
        );
  const radius = Math.max(1, concentricRadius);
  const corner = entry.frame.mapPose({ x: -sign * exitOffset, y: entryOffset });
  return sampleArc(
    movePose(corner, -radius, sign * radius),
    radius,
    corner.angle - sign * 90,
    corner.angle,
  );
}

function createRoute(passage: Passage, cornerRadius: number): Route {
  const { entry, exit, entryOffset, exitOffset, side } = passage;
  const turnPoints = sampleTurn(passage, cornerRadius);
  const line = new Polyline([
    entry.frame.mapPose({ x: -ARM_LENGTH, y: entryOffset }),
    ...turnPoints,
    exit.frame.mapPose({ x: -ARM_LENGTH, y: -exitOffset }),
  ]);
  const turnStart = line.projectPoint(turnPoints[0]);
  const turnEnd = line.projectPoint(turnPoints[turnPoints.length - 1]);
  const firstSpot = entry.crossing && !entry.hasSignal ? 'crossing' : 'line';
  return {
    line,
    spots: {
      line: ARM_LENGTH + getLineX(entry) - 1,
      middle:
        side === 'left' && entry !== exit
          ? turnStart + LEFT_TURN_WAIT_DISTANCE
          : (turnStart + turnEnd) / 2,
      ...projectSpots(line, getArmSpots(passage)),
    },
    defaultStart: `${firstSpot}-0.5`,
    arrowEnd: getArrowEnd(line, passage),
    indicator: side && { side, start: turnStart - 25, end: turnEnd - 1 },
  };
}

/** Returns how much of `arm` must be visible for a car that waits on it. */
function getVisibleLength(arm: Arm | undefined): number {
  return arm ? 8 - Math.min(getLineX(arm), arm.crossing?.span[0] ?? 0) : 8;
}

export function createJunction(spec: JunctionSpec, scene: SceneSpec): Layout {
  const arms = createArms(spec, scene);
  const northLength = getVisibleLength(arms.north);
  const southLength = getVisibleLength(arms.south);
  return {
    setting: spec.setting,
    frame: createStraightFrame(),
    view: {
      x: 0,
      y: Math.round((southLength - northLength) / 2),
      width: Math.max(42, Math.round((northLength + southLength - 2) * ASPECT_RATIO)),
    },
    getRoute: (request) =>
      request.cross === undefined
        ? createRoute(resolvePassage(arms, request), spec.cornerRadius)
        : createArmCrossingRoute(arms, request),
    getRoadside: (direction, lane, isExit) => {
      const arm = getOption(arms, direction, 'arm');
      return createRoadsideRoute(arm, lane, isExit, getLineX(arm));
    },
    getClearance: (point) =>
      Math.min(
        getArmClearance(arms, point),
        getDistance(ORIGIN, point) - 7 - spec.cornerRadius / 2,
      ),
    drawGround: (palette) => drawJunction(arms, spec.cornerRadius, palette),
  };
}
