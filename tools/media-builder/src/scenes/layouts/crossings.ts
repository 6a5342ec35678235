import type { CrossSection, RoadHalf } from './cross-section';
import { ROAD_EXTENT, type Route } from './layout';
import type { Interval, RoadFrame } from './road-frame';
import { WHITE } from '../../drawing/colors';
import { fillPath, formatPolygon } from '../../drawing/shapes';
import { Polyline } from '../../geometry/polyline';
import { sampleRange } from '../../geometry/vector';
import { roundNumber } from '../../svg/drawing';
import { PEDESTRIAN_TYPES, ROAD_USER_TYPES, type RoadUserType } from '../road-user-types';
import type { CrossingKind } from '../schema/layout';

const ZEBRA_WIDTH = 3;
export const CYCLE_CROSSING_WIDTH = 3.2;

/** A crossing in road coordinates. The pedestrian part has the lower x. */
export interface Crossing {
  span: Interval;
  pedestrianX?: number;
  cycleX?: number;
  hasGiveWayLines: boolean;
}

export function getCrossingWidth(kind: CrossingKind = 'none'): number {
  return (
    (/pedestrian/.test(kind) ? ZEBRA_WIDTH : 0) + (/cycle/i.test(kind) ? CYCLE_CROSSING_WIDTH : 0)
  );
}

export function createCrossing(kind: CrossingKind | undefined, endX: number): Crossing | undefined {
  if (!kind || kind === 'none') {
    return undefined;
  }
  const startX = endX - getCrossingWidth(kind);
  const hasGiveWayLines = /cycleCrossing/i.test(kind);
  const margin = hasGiveWayLines ? 1.2 : 0;
  return {
    span: [startX - margin, endX + margin],
    pedestrianX: /pedestrian/.test(kind) ? startX + ZEBRA_WIDTH / 2 : undefined,
    cycleX: /cycle/i.test(kind) ? endX - CYCLE_CROSSING_WIDTH / 2 : undefined,
    hasGiveWayLines,
  };
}

/** Returns the x at which a road user of `type` uses `crossing`. */
export function getCrossingX(
  crossing: Crossing | undefined,
  type: RoadUserType,
): number | undefined {
  if (ROAD_USER_TYPES[type].group === 'foot') {
    return crossing?.pedestrianX ?? crossing?.cycleX;
  }
  return crossing?.cycleX ?? crossing?.pedestrianX;
}

/** Draws triangles that point at the traffic in `half`; `getX` gives their base for each y. */
export function drawGiveWayLine(
  frame: RoadFrame,
  half: RoadHalf,
  getX: (y: number) => number,
): string {
  if (half.laneCentres.length === 0) {
    return '';
  }
  const triangles = sampleRange(half.innerEdge + 0.5, half.kerb - 0.45, 0.9).map((offset) => {
    const y = half.sign * offset;
    const x = getX(y);
    const corners = [
      { x, y: y - 0.33 },
      { x, y: y + 0.33 },
      { x: x - half.sign * 0.85, y },
    ];
    return formatPolygon(corners.map((corner) => frame.mapPose(corner)));
  });
  return fillPath(triangles.join(''), WHITE);
}

export function drawStopLine(frame: RoadFrame, half: RoadHalf, x: number): string {
  return frame.drawLineAcross(x, [half.sign * half.innerEdge, half.sign * half.kerb], {
    width: 0.45,
  });
}

export function drawCrossing(
  frame: RoadFrame,
  { near, far }: CrossSection,
  crossing: Crossing | undefined,
): string {
  if (!crossing) {
    return '';
  }
  const across: Interval = [-far.kerb + 0.25, near.kerb - 0.25];
  const roadWidth = across[1] - across[0];
  const stripeWidth = roundNumber(roadWidth / (2 * Math.round(roadWidth) - 1), 3);
  const drawStripes = (x: number, width: number): string =>
    frame.drawLineAcross(x, across, { width, dashes: `${stripeWidth} ${stripeWidth}` });
  const { pedestrianX, cycleX, span } = crossing;
  return [
    pedestrianX === undefined ? '' : drawStripes(pedestrianX, ZEBRA_WIDTH - 0.3),
    cycleX === undefined ? '' : drawStripes(cycleX - 1.25, 0.5) + drawStripes(cycleX + 1.25, 0.5),
    crossing.hasGiveWayLines
      ? drawGiveWayLine(frame, near, () => span[0] + 0.85) +
        drawGiveWayLine(frame, far, () => span[1] - 0.85)
      : '',
  ].join('');
}

/**
 * Creates a route across the road at `x` that starts beside `startHalf`. A pedestrian then follows
 * the far pavement, towards positive x if `pavementDirection` is 1 and negative x if it is -1.
 */
export function createCrossingRoute(
  frame: RoadFrame,
  section: CrossSection,
  {
    x,
    startHalf,
    type,
    pavementDirection,
  }: { x: number; startHalf: RoadHalf; type: RoadUserType; pavementDirection: number },
): Route {
  const endHalf = startHalf === section.near ? section.far : section.near;
  const pavementY = endHalf.sign * (endHalf.outerEdge - 1);
  const followsPavement =
    section.isUrban && !section.options.driveway && PEDESTRIAN_TYPES.includes(type);
  const endPoints = followsPavement
    ? [
        { x, y: pavementY },
        { x: pavementDirection * ROAD_EXTENT, y: pavementY },
      ]
    : [{ x, y: endHalf.sign * ROAD_EXTENT }];
  return {
    line: new Polyline(
      [{ x, y: startHalf.sign * ROAD_EXTENT }, ...endPoints].map((point) => frame.mapPose(point)),
    ),
    spots: {
      kerb: ROAD_EXTENT - startHalf.kerb - 0.5,
      middle: ROAD_EXTENT,
      farKerb: ROAD_EXTENT + endHalf.kerb + 1.6,
    },
    defaultStart: 'kerb',
    arrowEnd: ROAD_EXTENT + endHalf.kerb - 1.4,
  };
}
