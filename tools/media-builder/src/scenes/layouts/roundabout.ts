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
import { CYCLE_PATH_WIDTH } from './cross-section';
import { drawCrossing, drawGiveWayLine } from './crossings';
import { drawLaneArrows, drawLaneLines } from './lane-markings';
import type { Layout, Route } from './layout';
import { createStraightFrame } from './road-frame';
import { getOption } from '../../content/errors';
import { WHITE } from '../../drawing/colors';
import { ASPECT_RATIO, drawCircle } from '../../drawing/shapes';
import { Polyline } from '../../geometry/polyline';
import {
  clamp,
  getDistance,
  ORIGIN,
  sampleArc,
  sampleRange,
  toDegrees,
  type Point,
} from '../../geometry/vector';
import type { Palette } from '../palette';
import { DIRECTION_ANGLES } from '../schema/common';
import type { JunctionSpec } from '../schema/layout';
import type { SceneSpec, SignSpec } from '../schema/scene';
import { drawTree } from '../sprites/scenery';

const ISLAND_RADIUS = 6;
const RING_LANE_WIDTH = 4.5;
const KERB_RADIUS = 5;
const ENTRY_RADIUS = 6.5;

/**
 * Samples the arc, in an arm's frame, that joins the line y = `offset` to a circle around the
 * origin. `ringAngle` is the angle between the arm's axis and the point where they meet.
 */
function sampleFlare(
  offset: number,
  ringRadius: number,
  flareRadius: number,
): { points: Point[]; ringAngle: number } {
  const y = offset + flareRadius;
  const x = -Math.sqrt((ringRadius + flareRadius) ** 2 - y ** 2);
  const ringAngle = toDegrees(Math.atan2(y, -x));
  return { points: sampleArc({ x, y }, flareRadius, -90, -ringAngle), ringAngle };
}

function mirrorPoints(points: Point[]): Point[] {
  return points.map(({ x, y }) => ({ x, y: -y })).reverse();
}

function createRoute(passage: Passage, outerRadius: number): Route {
  const { entry, exit, entryOffset, exitOffset } = passage;
  const kerbGap =
    ((entry.section.near.laneEdge - entryOffset) * RING_LANE_WIDTH) / entry.section.laneWidth;
  const radius = clamp(outerRadius - kerbGap, ISLAND_RADIUS + 1, outerRadius + 1.1);
  const entryFlare = sampleFlare(entryOffset, radius, ENTRY_RADIUS);
  const exitFlare = sampleFlare(exitOffset, radius, ENTRY_RADIUS);
  // Traffic circulates anticlockwise, which is towards smaller angles.
  const entryAngle = DIRECTION_ANGLES[entry.direction];
  const exitAngle =
    entryAngle - ((entryAngle - DIRECTION_ANGLES[exit.direction] + 360) % 360 || 360);
  if (entryAngle - entryFlare.ringAngle < exitAngle + exitFlare.ringAngle - 8) {
    throw new Error(
      'the first exit cannot be reached from this lane; use lane: right or exitLane: left',
    );
  }
  const exitPoints = mirrorPoints([{ x: -ARM_LENGTH, y: exitOffset }, ...exitFlare.points]).map(
    (point) => exit.frame.mapPose(point),
  );
  const line = new Polyline([
    ...[{ x: -ARM_LENGTH, y: entryOffset }, ...entryFlare.points].map((point) =>
      entry.frame.mapPose(point),
    ),
    ...sampleArc(
      ORIGIN,
      radius,
      entryAngle - entryFlare.ringAngle,
      exitAngle + exitFlare.ringAngle,
    ),
    ...exitPoints,
  ]);
  const approachDistances = sampleRange(ARM_LENGTH - outerRadius - 3, ARM_LENGTH, 0.1);
  const ringExit = line.projectPoint(exitPoints[0]);
  const firstSpot = entry.crossing ? 'crossing' : 'line';
  return {
    line,
    spots: {
      line: approachDistances.find(
        (distance) => getDistance(ORIGIN, line.getPoint(distance)) < outerRadius + 1.4,
      ),
      middle: (ARM_LENGTH - radius + ringExit) / 2 + 2,
      ...projectSpots(line, getArmSpots(passage)),
    },
    defaultStart: firstSpot,
    arrowEnd: getArrowEnd(line, passage),
    indicator: {
      side: 'right',
      start: ringExit - (passage.side === 'right' ? 25 : radius * 0.9),
      end: ringExit + 6,
    },
  };
}

function drawArmSurface(
  { frame, section }: Arm,
  outerRadius: number,
  margin: number,
  fill: string,
): string {
  const [nearSide, farSide] = [section.near, section.far].map(({ kerb }) => [
    { x: -ARM_LENGTH, y: kerb + margin },
    ...sampleFlare(kerb + margin, outerRadius + margin, KERB_RADIUS - margin).points,
  ]);
  return frame.drawPolygon([...nearSide, ...mirrorPoints(farSide)], fill);
}

function drawArmMarkings({ frame, section, crossing, mouthX }: Arm, palette: Palette): string {
  const outerX = (crossing?.span[0] ?? mouthX) - 0.9;
  const stretch = { frame, section, span: [outerX, -ARM_LENGTH] as const };
  return [
    drawLaneLines(stretch, palette),
    crossing
      ? drawLaneLines({ frame, section, span: [mouthX - 0.9, crossing.span[1] + 0.5] }, palette)
      : '',
    drawLaneArrows(stretch, outerX - 7),
    drawCrossing(frame, section, crossing),
    drawGiveWayLine(frame, section.near, (y) => -Math.sqrt(mouthX ** 2 - y ** 2) - 0.15),
  ].join('');
}

function drawRoundabout(
  arms: Arm[],
  spec: JunctionSpec,
  outerRadius: number,
  palette: Palette,
): string {
  const { isUrban, near } = arms[0].section;
  const drawSurface = (margin: number, fill: string): string =>
    drawCircle(0, 0, outerRadius + margin, fill) +
    arms.map((arm) => drawArmSurface(arm, outerRadius, margin, fill)).join('');
  const laneLineRadius = ISLAND_RADIUS + RING_LANE_WIDTH;
  return [
    spec.cyclePath ? drawCircle(0, 0, outerRadius + 9, palette.pavement) : '',
    drawSurface(near.outerEdge - near.kerb, isUrban ? palette.pavement : palette.verge),
    spec.cyclePath
      ? drawCircle(0, 0, outerRadius + 5.1, 'none', {
          stroke: palette.cyclePath,
          'stroke-width': CYCLE_PATH_WIDTH,
        })
      : '',
    drawSurface(0, palette.asphalt),
    outerRadius > laneLineRadius
      ? drawCircle(0, 0, laneLineRadius, 'none', {
          stroke: WHITE,
          'stroke-width': 0.2,
          'stroke-dasharray': '1.5 1.8',
        })
      : '',
    drawCircle(0, 0, ISLAND_RADIUS, palette.pavement),
    drawCircle(0, 0, ISLAND_RADIUS - 1.1, palette.ground),
    drawTree({ x: -0.9, y: -0.6 }, 2.1, palette),
    drawTree({ x: 2, y: 1.6 }, 1.2, palette),
    ...arms.map((arm) => drawArmMarkings(arm, palette)),
  ].join('');
}

/** Returns the give-way and roundabout signs for the approach of road user A. */
function listDefaultSigns(scene: SceneSpec): SignSpec[] {
  const direction = scene.roadUsers.A?.from;
  if (!direction || scene.signs.some((post) => post.for === direction && !post.exit)) {
    return [];
  }
  return [{ sign: ['B1', 'D3'], for: direction }];
}

export function createRoundabout(spec: JunctionSpec, scene: SceneSpec): Layout {
  const outerRadius = ISLAND_RADIUS + RING_LANE_WIDTH * ((spec.lanes ?? 1) === 1 ? 1 : 2);
  const arms = createArms(spec, scene, outerRadius);
  const [northLength, southLength] = [arms.north, arms.south].map((arm) =>
    arm?.crossing ? 5.5 - arm.crossing.span[0] : outerRadius + 7.5,
  );
  return {
    setting: spec.setting,
    frame: createStraightFrame(),
    view: {
      x: 0,
      y: Math.round((southLength - northLength) / 2),
      width: Math.round((northLength + southLength) * ASPECT_RATIO),
    },
    signs: listDefaultSigns(scene),
    getRoute: (request) =>
      request.cross === undefined
        ? createRoute(resolvePassage(arms, request), outerRadius)
        : createArmCrossingRoute(arms, request),
    getRoadside: (direction, lane, isExit) =>
      createRoadsideRoute(getOption(arms, direction, 'arm'), lane, isExit, -outerRadius),
    getClearance: (point) =>
      Math.min(
        getArmClearance(arms, point),
        getDistance(ORIGIN, point) - outerRadius - (spec.cyclePath ? 9 : 2.6),
      ),
    drawGround: (palette) => drawRoundabout(Object.values(arms), spec, outerRadius, palette),
  };
}
