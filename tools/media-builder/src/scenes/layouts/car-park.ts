import { createCrossSection, getLaneOffset } from './cross-section';
import { ROAD_EXTENT, type Layout, type Route, type RouteRequest } from './layout';
import { createStraightFrame } from './road-frame';
import { WHITE } from '../../drawing/colors';
import { drawBothSides, drawRect, formatLine, strokePath } from '../../drawing/shapes';
import { getBoxGap, type Box } from '../../geometry/box';
import { Polyline } from '../../geometry/polyline';
import { sampleRange, type Pose } from '../../geometry/vector';
import type { Palette } from '../palette';
import { DIRECTION_ANGLES } from '../schema/common';
import type { CarParkSpec } from '../schema/layout';
import { roadUserSchema } from '../schema/road-user';

const BAY_WIDTH = 3;
const BAY_DEPTH = 5.2;
const BAYS_PER_ROW = 11;
const AISLE_EDGE = 4;
const SURFACE: Box = {
  x: 0,
  y: 0,
  angle: 0,
  length: BAYS_PER_ROW * BAY_WIDTH + 1,
  width: 2 * (AISLE_EDGE + BAY_DEPTH) + 0.4,
};
const AISLE_SECTION = createCrossSection({ setting: 'town', laneWidth: 3 });

/** Returns the pose of a car parked nose first in `bay`, such as "S4". */
export function getBayPose(bay: string): Pose {
  const sign = bay.startsWith('S') ? 1 : -1;
  return {
    x: (Number(bay.slice(1)) - (BAYS_PER_ROW + 1) / 2) * BAY_WIDTH,
    y: sign * (AISLE_EDGE + BAY_DEPTH / 2),
    angle: sign * 90,
  };
}

function createRoute({ from, lane, type }: RouteRequest, defaultOffset: number): Route {
  const frame = createStraightFrame(DIRECTION_ANGLES[from] + 180);
  const y = getLaneOffset(AISLE_SECTION, lane ?? defaultOffset, type);
  return {
    line: new Polyline([-ROAD_EXTENT, ROAD_EXTENT].map((x) => frame.mapPose({ x, y }))),
    spots: { middle: ROAD_EXTENT },
    defaultStart: 'middle-8',
  };
}

function drawCarPark(palette: Palette): string {
  const rowEnd = (BAYS_PER_ROW * BAY_WIDTH) / 2;
  const drawBayLines = (side: number): string =>
    sampleRange(-rowEnd, rowEnd, BAY_WIDTH)
      .map((x) =>
        formatLine([
          { x, y: side * AISLE_EDGE },
          { x, y: side * (AISLE_EDGE + BAY_DEPTH) },
        ]),
      )
      .join('');
  return [
    drawRect(0, 0, 2 * ROAD_EXTENT, 2 * AISLE_EDGE + 2, palette.pavement),
    drawRect(0, 0, SURFACE.length + 2.4, SURFACE.width + 3, palette.pavement, 1.8),
    drawRect(0, 0, 2 * ROAD_EXTENT, 2 * AISLE_EDGE, palette.asphalt),
    drawRect(0, 0, SURFACE.length, SURFACE.width, palette.asphalt, 0.7),
    strokePath(drawBothSides(drawBayLines), WHITE, 0.15),
  ].join('');
}

export function createCarPark(spec: CarParkSpec): Layout {
  return {
    setting: 'town',
    frame: createStraightFrame(),
    view: { x: 0, y: 0, width: 42 },
    parkedCars: spec.parkedCars.map((bay) => roadUserSchema.parse({ bay })),
    getRoute: (request) => createRoute(request, 1.5),
    getClearance: (point) =>
      Math.min(getBoxGap(SURFACE, point), Math.abs(point.y) - AISLE_EDGE) - 1,
    drawGround: drawCarPark,
  };
}

/** Creates an open paved area, for manoeuvres and for layouts built from props. */
export function createYard(): Layout {
  return {
    setting: 'town',
    frame: createStraightFrame(),
    view: { x: 0, y: 0, width: 42 },
    getRoute: (request) => createRoute(request, 0),
    getClearance: () => -Infinity,
    drawGround: (palette) => drawRect(0, 0, 2 * ROAD_EXTENT, 2 * ROAD_EXTENT, palette.shoulder),
  };
}
