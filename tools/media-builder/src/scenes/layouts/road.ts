import {
  createCrossSection,
  getDefaultLane,
  getLaneOffset,
  reverseCrossSection,
  type CrossSectionOptions,
} from './cross-section';
import { createCrossing, createCrossingRoute, getCrossingWidth, getCrossingX } from './crossings';
import { ROAD_EXTENT, type Layout, type Route, type RouteRequest } from './layout';
import { drawBarriers, RAILWAY_STOP_DISTANCE } from './railway';
import { sampleRamp } from './ramp';
import { createBendFrame, createStraightFrame } from './road-frame';
import { BUS_BAY_DEPTH, drawRoad, STOP_LINE_GAP, type Road } from './road-ground';
import { Polyline } from '../../geometry/polyline';
import { getDistance, type Point } from '../../geometry/vector';
import { rotateDirection } from '../schema/common';
import type { RoadSpec } from '../schema/layout';
import { roadUserSchema, type RoadUserSpec } from '../schema/road-user';
import type { SceneSpec } from '../schema/scene';

const PRESETS: Record<RoadSpec['type'], CrossSectionOptions & { viewWidth: number }> = {
  street: { setting: 'town', viewWidth: 42 },
  countryRoad: { setting: 'country', viewWidth: 56 },
  motorway: { setting: 'country', lanes: 2, shoulder: true, centreLine: 'barrier', viewWidth: 63 },
};

const BEND_FRAMES = {
  left: createBendFrame(40, -60),
  right: createBendFrame(40, 60),
  sharpLeft: createBendFrame(20, -90),
  sharpRight: createBendFrame(20, 90),
};

function createRouteAcross(
  { spec, frame, section, crossing }: Road,
  { from, cross, type }: RouteRequest,
): Route {
  const x =
    cross ?? (type === 'train' || type === 'tram' ? spec.railway?.x : getCrossingX(crossing, type));
  if (typeof x !== 'number') {
    throw new Error(
      `from: ${from} crosses this west-east road, which needs a crossing, a railway or cross: <x>`,
    );
  }
  const startHalf = from === 'south' ? section.near : section.far;
  return createCrossingRoute(frame, section, {
    x,
    type,
    startHalf,
    pavementDirection: -startHalf.sign,
  });
}

function createLaneLine({ spec, section }: Road, { from, lane, type }: RouteRequest): Polyline {
  if (lane === 'ramp' && spec.ramp && from === 'west') {
    return new Polyline(sampleRamp(section, spec.ramp));
  }
  const ownSection = from === 'west' ? section : reverseCrossSection(section);
  const { sign } = ownSection.near;
  const offset =
    lane === 'busStop' && spec.busStop
      ? getLaneOffset(ownSection, 'kerb', type) + (spec.busStop.bay ? BUS_BAY_DEPTH : 0)
      : getLaneOffset(ownSection, lane ?? getDefaultLane(ownSection, type), type);
  return new Polyline([-ROAD_EXTENT, ROAD_EXTENT].map((x) => ({ x: sign * x, y: sign * offset })));
}

function createRoute(road: Road, request: RouteRequest): Route {
  const { spec, crossing } = road;
  if (request.to && request.to !== rotateDirection(request.from, 2)) {
    throw new Error(
      `to: ${request.to} cannot be reached on a ${spec.type}; use a junction layout or a uTurn step`,
    );
  }
  if (request.from === 'north' || request.from === 'south') {
    return createRouteAcross(road, request);
  }
  const sign = request.from === 'west' ? 1 : -1;
  const line = createLaneLine(road, request);
  const getSpot = (x: number, gap: number): number =>
    line.projectPoint({ x: x - sign * gap, y: 0 });
  const crossingEdge = crossing?.span[sign === 1 ? 0 : 1] ?? spec.crossingX;
  const spots: Route['spots'] = {};
  if (crossing) {
    spots.crossing = getSpot(crossingEdge, 1.2);
  }
  if (crossing || road.signalledHalves.length > 0) {
    spots.line = getSpot(crossingEdge, STOP_LINE_GAP + 0.7);
  }
  if (spec.railway) {
    spots.line = getSpot(spec.railway.x, RAILWAY_STOP_DISTANCE + 0.7);
  }
  if (spec.busStop) {
    spots.busStop = getSpot(spec.busStop.x, -5.5);
  }
  return {
    line,
    spots,
    defaultStart: -sign * 12,
    defaultPost: spots.line === undefined ? sign * 4 : 'line-0.5',
  };
}

function listParkedCars({ spec, section }: Road): RoadUserSpec[] {
  const { south = [], north = [] } = spec.parkedCars;
  const northLane =
    section.far.laneCentres.length === 0
      ? { from: 'west', lane: 'farKerb' }
      : { from: 'east', lane: 'kerb' };
  return [
    ...south.map((at) => ({ from: 'west', lane: 'kerb', at })),
    ...north.map((at) => ({ ...northLane, at })),
  ].map((car) => roadUserSchema.parse({ ...car, speed: 0 }));
}

function createClearanceFunction({ spec, frame, section, crossing }: Road): Layout['getClearance'] {
  const { near, far } = section;
  const middleY = (near.outerEdge - far.outerEdge) / 2;
  const middleLine = new Polyline(
    frame.mapSegment({ x: -ROAD_EXTENT, y: middleY }, { x: ROAD_EXTENT, y: middleY }),
  );
  const rampLine = spec.ramp && new Polyline(sampleRamp(section, spec.ramp, 1));
  const busStopCentre =
    spec.busStop &&
    frame.mapPose({ x: spec.busStop.x, y: spec.busStop.side === 'south' ? near.kerb : -far.kerb });
  return (point: Point) =>
    Math.min(
      middleLine.getGap(point) - (near.outerEdge + far.outerEdge) / 2,
      rampLine ? rampLine.getGap(point) - 4.5 : Infinity,
      busStopCentre ? getDistance(busStopCentre, point) - 9 : Infinity,
      Math.abs(point.x - (crossing?.cycleX ?? Infinity)) - 1.5,
      spec.railway ? Math.abs(point.x - spec.railway.x) - 4 : Infinity,
    );
}

/** Centres the picture on the bend, on the eastbound half of a motorway, or on the ramp. */
function getViewY({ spec, frame }: Road): number {
  if (spec.bend) {
    return Math.round(frame.mapPose({ x: 28, y: 0 }).y / 2);
  }
  if (spec.ramp) {
    return 7;
  }
  return spec.type === 'motorway' ? 3 : 0;
}

export function createRoad(spec: RoadSpec, scene: SceneSpec): Layout {
  if (spec.bend && (spec.ramp || spec.railway)) {
    throw new Error('bend cannot be combined with ramp or railway');
  }
  const preset = PRESETS[spec.type];
  const setting = spec.setting ?? preset.setting;
  const frame = spec.bend ? BEND_FRAMES[spec.bend] : createStraightFrame();
  const section = createCrossSection({
    ...preset,
    ...spec,
    setting,
    hasParking: [
      spec.parking === 'south' || spec.parking === 'both',
      spec.parking === 'north' || spec.parking === 'both',
    ],
  });
  const road: Road = {
    spec,
    frame,
    section,
    crossing: createCrossing(spec.crossing, spec.crossingX + getCrossingWidth(spec.crossing) / 2),
    signalledHalves: scene.signals
      .filter((signal) => signal.kind === 'vehicle')
      .map((signal) => (signal.for === 'west' ? section.near : section.far)),
  };
  return {
    setting,
    frame,
    view: { x: 0, y: getViewY(road), width: spec.ramp ? 70 : preset.viewWidth },
    parkedCars: listParkedCars(road),
    getRoute: (request) => createRoute(road, request),
    getClearance: createClearanceFunction(road),
    drawGround: (palette) => drawRoad(road, palette),
    drawOverhead: (time) => (spec.railway ? drawBarriers(frame, section, spec.railway, time) : ''),
  };
}
