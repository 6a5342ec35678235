import { createStraightRoute, PathBuilder } from './path-builder';
import { resolveSpot, type Stage } from './spots';
import { runWithContext } from '../../content/errors';
import { getAngle, toLocalPoint, type Pose } from '../../geometry/vector';
import { getBayPose } from '../layouts/car-park';
import type { RouteRequest } from '../layouts/layout';
import { ROAD_USER_TYPES } from '../road-user-types';
import { rotateDirection, type Spot } from '../schema/common';
import type { Lane, RoadUserSpec, Step } from '../schema/road-user';

export const MAX_SCENE_SECONDS = 25;
const BAY_TURN_RADIUS = 3;

export interface SpeedChange {
  distance: number;
  speed: number;
  isHard: boolean;
}

/** Interprets a road user's start position and steps as a path with stops and speeds. */
export class Plan {
  readonly path: PathBuilder;
  readonly speedChanges: SpeedChange[];
  /** Poses before the start, in driving order, which give a trailer its initial angle. */
  readonly leadIn: Pose[] = [];
  /** Travelled distance at which the last turn or lane change ends. */
  manoeuvreEnd = 0;
  private request?: RouteRequest;
  private readonly length: number;

  constructor(
    spec: RoadUserSpec,
    private readonly stage: Stage,
  ) {
    const traits = ROAD_USER_TYPES[spec.type];
    const isMoving = spec.from !== undefined || spec.steps.length > 0;
    this.length = traits.length;
    this.request = spec.from && { ...spec, from: spec.from };
    this.speedChanges = [
      { distance: 0, speed: spec.speed ?? (isMoving ? traits.speed : 0), isHard: false },
    ];
    this.path = this.startPath(spec);
    for (let gap = 20; gap > 0; gap -= 0.5) {
      this.leadIn.push(this.path.route.line.getPose(this.path.routeDistance - gap, this.wheelbase));
    }
    spec.steps.forEach((step, index) =>
      runWithContext(`steps.${index}`, () => this.applyStep(step)),
    );

    const remainingLength = (this.path.route.arrowEnd ?? -Infinity) - this.path.routeDistance;
    if (remainingLength > 0) {
      this.manoeuvreEnd = this.path.distance + remainingLength;
    }
    this.path.followRoute(
      Math.max(40, ...this.speedChanges.map(({ speed }) => speed * MAX_SCENE_SECONDS)),
    );
  }

  private get wheelbase(): number {
    return this.length * 0.55;
  }

  private startPath({ at, bay, heading, steps }: RoadUserSpec): PathBuilder {
    if (this.request && typeof at !== 'object') {
      const route = this.stage.layout.getRoute(this.request);
      return new PathBuilder(
        route,
        resolveSpot(at ?? route.defaultStart, route, this.length, this.stage),
        this.wheelbase,
      );
    }
    const waypoint = steps.find((step) => step.via)?.via?.[0];
    const pose =
      typeof at === 'object'
        ? { ...at, angle: waypoint ? getAngle(at, waypoint) : 0 }
        : getBayPose(bay ?? '');
    return new PathBuilder(
      createStraightRoute({ ...pose, angle: heading ?? pose.angle }),
      0,
      this.wheelbase,
    );
  }

  private applyStep(step: Step): void {
    const { path } = this;
    const isHard = step.hard ?? false;
    if (step.at !== undefined) {
      this.driveToSpot(step.at);
    }
    if (step.speed) {
      this.speedChanges.push({ distance: path.distance, speed: step.speed, isHard });
    }
    const start = path.distance;
    if (step.stop !== undefined) {
      this.driveToSpot(step.stop);
      const wait = step.wait ?? (step.until === undefined ? Infinity : 0);
      path.stops.push({ distance: path.distance, until: step.until ?? 0, wait, isHard });
    } else {
      this.applyManoeuvre(step);
      if (path.distance > start) {
        this.manoeuvreEnd = path.distance;
      }
    }
    if (step.skid) {
      path.addSkid(start, step.skid);
    }
  }

  private applyManoeuvre(step: Step): void {
    const direction = step.backwards ? -1 : 1;
    if (step.lane !== undefined) {
      this.changeLane(
        step.lane,
        step.reverse ? -step.reverse : (step.over ?? Math.max(10, this.length * 1.4)),
      );
    } else if (step.reverse) {
      this.path.followRoute(-step.reverse);
    } else if (step.forward) {
      this.path.followRoute(step.forward);
    } else if (step.turn) {
      this.path.followArc(step.turn, step.radius ?? 5, direction * (step.angle ?? 90));
    } else if (step.via) {
      this.path.followWaypoints(step.via);
    } else if (step.uTurn !== undefined) {
      this.makeUTurn(step.uTurn);
    } else if (step.park) {
      this.enterBay(step.park, direction);
    } else if (step.leave) {
      this.leaveBay(step.leave);
    }
  }

  private driveToSpot(spot: Spot): void {
    const { route, routeDistance, pose } = this.path;
    const spots = { ...route.spots, here: routeDistance + this.length / 2 };
    const length = resolveSpot(spot, { ...route, spots }, this.length, this.stage) - routeDistance;
    if (length < -0.3) {
      throw new Error(
        `spot ${spot} is ${(-length).toFixed(1)} m behind the road user, who is at [${pose.x.toFixed(1)}, ${pose.y.toFixed(1)}] by then`,
      );
    }
    this.path.followRoute(Math.max(0, length));
  }

  private getRequest(): RouteRequest {
    if (!this.request) {
      throw new Error('lane and uTurn need a road user with from');
    }
    return this.request;
  }

  private changeLane(lane: Lane, length: number): void {
    const previous = this.getRequest();
    const hasPassedJunction =
      this.path.routeDistance + this.length / 2 >= (this.path.route.spots.exitCrossing ?? Infinity);
    this.request = hasPassedJunction ? { ...previous, exitLane: lane } : { ...previous, lane };
    this.path.changeRoute(
      this.stage.layout.getRoute(this.request),
      length,
      lane === 'kerb' || previous.lane === 'kerb',
    );
  }

  private makeUTurn(lane: Lane): void {
    const { type, from } = this.getRequest();
    this.request = { type, lane, from: rotateDirection(from, 2) };
    const route = this.stage.layout.getRoute(this.request);
    this.path.followArc('left', route.line.getGap(this.path.pose) / 2, 180);
    this.path.setRoute(route);
  }

  private enterBay(bay: string, direction: number): void {
    const target = toLocalPoint(this.path.pose, getBayPose(bay));
    this.path.followRoute(target.x - direction * BAY_TURN_RADIUS);
    this.speedChanges.push({
      distance: Math.max(0, this.path.distance - 3),
      speed: 2,
      isHard: false,
    });
    this.path.followArc(target.y > 0 ? 'right' : 'left', BAY_TURN_RADIUS, direction * 90);
    this.path.followRoute(direction * (Math.abs(target.y) - BAY_TURN_RADIUS));
    this.path.stops.push({ distance: this.path.distance, until: 0, wait: Infinity, isHard: false });
  }

  private leaveBay(towards: 'east' | 'west'): void {
    const { pose } = this.path;
    this.request = { type: 'car', from: rotateDirection(towards, 2) };
    const route = this.stage.layout.getRoute(this.request);
    const target = toLocalPoint(pose, route.line.getPoint(route.line.projectPoint(pose) + 1));
    const direction = Math.sign(target.x);
    this.path.followRoute(target.x - direction * BAY_TURN_RADIUS);
    this.path.followArc(
      target.y * direction > 0 ? 'right' : 'left',
      BAY_TURN_RADIUS,
      direction * 90,
    );
    this.path.setRoute(route);
    if (direction < 0) {
      this.path.followRoute(2 * BAY_TURN_RADIUS);
    }
  }
}
