import {
  createCrossSection,
  CYCLE_PATH_OFFSET,
  getDefaultLane,
  getLaneOffset,
  reverseCrossSection,
  type CrossSection,
} from './cross-section';
import {
  createCrossing,
  createCrossingRoute,
  CYCLE_CROSSING_WIDTH,
  getCrossingX,
  type Crossing,
} from './crossings';
import type { Route, RouteRequest, Side } from './layout';
import { createStraightFrame, type RoadFrame } from './road-frame';
import { getOption } from '../../content/errors';
import { Polyline } from '../../geometry/polyline';
import { toLocalPoint, type Point } from '../../geometry/vector';
import { DIRECTION_ANGLES, DIRECTIONS, rotateDirection, type Direction } from '../schema/common';
import type { ArmSpec, JunctionSpec } from '../schema/layout';
import type { Lane } from '../schema/road-user';
import type { SceneSpec } from '../schema/scene';

export const ARM_LENGTH = 150;
const ARROW_LENGTHS = { left: 2.5, straight: 5, right: 7.5 };

/** One road of a junction. In its frame, x is negative and inbound traffic drives towards x = 0. */
export interface Arm {
  direction: Direction;
  spec: ArmSpec;
  frame: RoadFrame;
  section: CrossSection;
  /** The x of the edge of the intersecting carriageway. */
  mouthX: number;
  crossing?: Crossing;
  hasSignal: boolean;
}

export type Arms = Partial<Record<Direction, Arm>>;

function getArmSpec(junction: JunctionSpec, scene: SceneSpec, direction: Direction): ArmSpec {
  const signs = scene.signs
    .filter((post) => post.for === direction && !post.exit)
    .flatMap((post) => post.sign);
  const defaults: ArmSpec = {};
  if (signs.includes('B1')) {
    defaults.line = 'giveWay';
  }
  if (signs.includes('B2')) {
    defaults.line = 'stop';
  }
  if (junction.type === 'roundabout') {
    defaults.centreLine = 'median';
  }
  const inherited: ArmSpec = junction[direction]?.driveway
    ? { laneWidth: 2.4, centreLine: 'none' }
    : junction;
  return { ...defaults, ...inherited, ...junction[direction] };
}

/** `ringRadius` is the outer radius of a roundabout. */
export function createArms(junction: JunctionSpec, scene: SceneSpec, ringRadius?: number): Arms {
  const missingDirection =
    junction.without ?? (junction.type === 'tJunction' ? 'north' : undefined);
  const getSection = (direction: Direction): CrossSection | undefined => {
    if (direction === missingDirection) {
      return undefined;
    }
    const cyclePath =
      junction.cyclePath && !ringRadius && (direction === 'west' || direction === 'east');
    return createCrossSection({
      ...getArmSpec(junction, scene, direction),
      setting: junction.setting,
      cyclePath,
    });
  };
  const arms: Arms = {};
  for (const direction of DIRECTIONS) {
    const section = getSection(direction);
    if (!section) {
      continue;
    }
    const spec = getArmSpec(junction, scene, direction);
    const leftKerb = getSection(rotateDirection(direction, 1))?.near.kerb ?? 0;
    const rightKerb = getSection(rotateDirection(direction, -1))?.far.kerb ?? 0;
    const mouthX = -(ringRadius ?? Math.max(leftKerb, rightKerb));
    const crossingGap = ringRadius ? 3 : CYCLE_PATH_OFFSET - CYCLE_CROSSING_WIDTH / 2;
    arms[direction] = {
      direction,
      spec,
      section,
      mouthX,
      frame: createStraightFrame(DIRECTION_ANGLES[direction] + 180),
      crossing: createCrossing(spec.crossing, mouthX - crossingGap),
      hasSignal: scene.signals.some(
        (signal) => signal.for === direction && signal.kind === 'vehicle',
      ),
    };
  }
  return arms;
}

function getTurnSide(from: Direction, to: Direction): Side | undefined {
  if (to === rotateDirection(from, 2)) {
    return undefined;
  }
  return to === rotateDirection(from, -1) ? 'right' : 'left';
}

/** The arms of a route, and its offsets to the right of their axes in the direction of travel. */
export interface Passage {
  entry: Arm;
  exit: Arm;
  entryOffset: number;
  exitOffset: number;
  side?: Side;
}

export function resolvePassage(arms: Arms, request: RouteRequest): Passage {
  const { from, type, to = rotateDirection(from, 2) } = request;
  const entry = getOption(arms, from, 'from: arm');
  const exit = getOption(arms, to, 'to: arm');
  const side = getTurnSide(from, to);
  const exitSection = reverseCrossSection(exit.section);
  const defaultLane = getDefaultLane(entry.section, type);
  const lane = request.lane ?? (side === 'left' && defaultLane === 'right' ? 'left' : defaultLane);
  const exitLane =
    request.exitLane ?? (side ? undefined : request.lane) ?? getDefaultLane(exitSection, type);
  return {
    entry,
    exit,
    side,
    entryOffset: getLaneOffset(entry.section, lane, type),
    exitOffset: getLaneOffset(exitSection, exitLane, type),
  };
}

export function createArmCrossingRoute(arms: Arms, { cross, from, type }: RouteRequest): Route {
  const { frame, section, crossing, mouthX, direction, spec } = getOption(
    arms,
    String(cross),
    'cross: arm',
  );
  const halves = {
    [rotateDirection(direction, -1)]: section.near,
    [rotateDirection(direction, 1)]: section.far,
  };
  const x = getCrossingX(crossing, type) ?? mouthX - (spec.driveway ? 1.1 : CYCLE_PATH_OFFSET);
  return createCrossingRoute(frame, section, {
    x,
    type,
    startHalf: getOption(halves, from, 'from: side'),
    pavementDirection: -1,
  });
}

/** Returns the points of the spots that crossroads and roundabouts share. */
export function getArmSpots({
  entry,
  exit,
  entryOffset,
  exitOffset,
}: Passage): Record<string, Point | undefined> {
  return {
    crossing:
      entry.crossing && entry.frame.mapPose({ x: entry.crossing.span[0] - 0.6, y: entryOffset }),
    exitCrossing: exit.frame.mapPose({
      x: (exit.crossing?.span[1] ?? exit.mouthX - 1.4) + 0.8,
      y: -exitOffset,
    }),
    exit: exit.frame.mapPose({ x: exit.mouthX - 6, y: -exitOffset }),
  };
}

/** Arrows into the same arm end at different distances, so that their heads do not coincide. */
export function getArrowEnd(line: Polyline, { exit, exitOffset, side }: Passage): number {
  const length = ARROW_LENGTHS[side ?? 'straight'];
  return line.projectPoint(exit.frame.mapPose({ x: exit.mouthX - length, y: -exitOffset }));
}

export function projectSpots(
  line: Route['line'],
  points: Record<string, Point | undefined>,
): Route['spots'] {
  return Object.fromEntries(
    Object.entries(points).map(([name, point]) => [name, point && line.projectPoint(point)]),
  );
}

/** `lineX` is where inbound traffic waits. */
export function createRoadsideRoute(
  { frame, section, mouthX, crossing }: Arm,
  lane: Lane,
  isExit: boolean,
  lineX: number,
): Route {
  if (isExit) {
    const y = -getLaneOffset(reverseCrossSection(section), lane, 'car');
    return {
      line: new Polyline([0, -ARM_LENGTH].map((x) => frame.mapPose({ x, y }))),
      spots: { exit: 6 - mouthX },
      defaultStart: 'exit',
    };
  }
  const y = getLaneOffset(section, lane, 'car');
  return {
    line: new Polyline([-ARM_LENGTH, 0].map((x) => frame.mapPose({ x, y }))),
    spots: {
      line: ARM_LENGTH + Math.min(lineX - 0.5, crossing ? crossing.span[0] - 2.2 : mouthX - 4),
      crossing: crossing && ARM_LENGTH + crossing.span[0],
    },
    defaultStart: 'line',
  };
}

export function getArmClearance(arms: Arms, point: Point): number {
  const clearances = Object.values(arms).map(({ frame, section }) => {
    const { x, y } = toLocalPoint(frame.mapPose({ x: 0, y: 0 }), point);
    return Math.max(x, y - section.near.outerEdge, -y - section.far.outerEdge);
  });
  return Math.min(...clearances);
}
