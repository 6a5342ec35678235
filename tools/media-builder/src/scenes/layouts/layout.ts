import type { Polyline } from '../../geometry/polyline';
import type { Point } from '../../geometry/vector';
import type { Palette } from '../palette';
import type { RoadUserType } from '../road-user-types';
import type { RoadFrame } from './road-frame';
import type { Direction, Spot } from '../schema/common';
import type { Setting } from '../schema/layout';
import type { Lane, RoadUserSpec } from '../schema/road-user';
import type { SignSpec } from '../schema/scene';

/** Distance from the origin to the ends of a road, in metres. */
export const ROAD_EXTENT = 720;

export type Side = 'left' | 'right';

export interface RouteRequest {
  type: RoadUserType;
  from: Direction;
  to?: Direction;
  cross?: Direction | number;
  lane?: Lane;
  exitLane?: Lane;
}

export interface IndicatorRange {
  side: Side;
  start: number;
  end: number;
}

export interface Route {
  line: Polyline;
  /** Distances along `line` of the named positions for a road user's front. */
  spots: Partial<Record<string, number>>;
  defaultStart: Spot;
  /** Where a sign or signal stands unless the scene says otherwise. */
  defaultPost?: Spot;
  indicator?: IndicatorRange;
  /** Distance along `line` that a route arrow must reach to show where the route leads. */
  arrowEnd?: number;
}

/** Routes are in scene coordinates, which `frame` maps to the picture; they differ only in a bend. */
export interface Layout {
  setting: Setting;
  frame: RoadFrame;
  view: Point & { width: number };
  parkedCars?: RoadUserSpec[];
  signs?: SignSpec[];
  getRoute(request: RouteRequest): Route;
  /** Returns the line along one arm of a junction on which its signs stand. */
  getRoadside?(arm: Direction, lane: Lane, isExit: boolean): Route;
  /** Returns the distance from a point in picture coordinates to the nearest paved surface. */
  getClearance(point: Point): number;
  drawGround(palette: Palette): string;
  drawOverhead?(time: number): string;
}
