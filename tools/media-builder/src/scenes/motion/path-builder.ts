import { Polyline } from '../../geometry/polyline';
import {
  getAngle,
  getDistance,
  movePose,
  sampleCurve,
  sampleRange,
  smoothStep,
  toDegrees,
  toLocalPoint,
  type Point,
  type Pose,
} from '../../geometry/vector';
import { ROAD_EXTENT, type IndicatorRange, type Route, type Side } from '../layouts/layout';

const SAMPLE_SPACING = 0.4;
/** Metres that a driver signals before a manoeuvre. */
const INDICATOR_LEAD = 7;
/** A sideways move below this many metres is a change of position within the lane. */
const MINIMUM_SIGNALLED_SHIFT = 1.3;

export interface Stop {
  distance: number;
  /** The road user leaves at the later of second `until` and `wait` seconds after arrival. */
  until: number;
  wait: number;
  isHard: boolean;
}

export interface PathSample extends Pose {
  isReversing: boolean;
}

export function createStraightRoute(pose: Pose): Route {
  return { line: new Polyline([pose, movePose(pose, ROAD_EXTENT)]), spots: {}, defaultStart: 0 };
}

/** Records a road user's poses by travelled distance, one manoeuvre after another. */
export class PathBuilder {
  readonly samples: PathSample[];
  readonly distances = [0];
  readonly stops: Stop[] = [];
  readonly indicators: IndicatorRange[] = [];

  constructor(
    public route: Route,
    public routeDistance: number,
    private readonly wheelbase: number,
  ) {
    this.samples = [{ ...route.line.getPose(routeDistance, wheelbase), isReversing: false }];
  }

  get pose(): PathSample {
    return this.samples[this.samples.length - 1];
  }

  get distance(): number {
    return this.distances[this.distances.length - 1];
  }

  /** Moves `length` metres along the route; a negative length reverses. */
  followRoute(length: number): void {
    this.mergeIntoRoute(length, 0);
  }

  /** Moves sideways onto `route` while travelling `length` metres along it. */
  changeRoute(route: Route, length: number, isAlwaysSignalled: boolean): void {
    this.setRoute(route);
    const offset = toLocalPoint(
      route.line.getPose(this.routeDistance, this.wheelbase),
      this.pose,
    ).y;
    const start = this.distance;
    this.mergeIntoRoute(length, offset);
    if (isAlwaysSignalled || Math.abs(offset) > MINIMUM_SIGNALLED_SHIFT) {
      this.addIndicator(offset > 0 ? 'left' : 'right', start);
    }
  }

  /** Drives an arc with the steering wheel turned to `side`; a negative `angle` reverses. */
  followArc(side: Side, radius: number, angle: number): void {
    const sign = side === 'right' ? 1 : -1;
    const centre = movePose(this.pose, 0, sign * radius);
    const start = this.distance;
    for (const turned of sampleRange(0, angle, 3).slice(1)) {
      this.addSample(
        movePose({ ...centre, angle: centre.angle + sign * turned }, 0, -sign * radius),
        angle < 0,
      );
    }
    this.addIndicator(side, start);
    this.setRoute(createStraightRoute(this.pose));
  }

  followWaypoints(waypoints: Point[]): void {
    const points = [this.pose, ...waypoints];
    const poses = points.map((point, index) =>
      index === 0
        ? this.pose
        : { ...point, angle: getAngle(points[index - 1], points[index + 1] ?? point) },
    );
    const curve = new Polyline(
      poses.slice(1).flatMap((pose, index) => sampleCurve(poses[index], pose)),
    ).points;
    for (let index = 1; index < curve.length - 1; index += 1) {
      this.addSample(
        { ...curve[index], angle: getAngle(curve[index - 1], curve[index + 1]) },
        false,
      );
    }
    this.addSample(poses[poses.length - 1], false);
    this.setRoute(createStraightRoute(this.pose));
  }

  /** Rotates the body by up to `angle` and back again, between `start` and the current distance. */
  addSkid(start: number, angle: number): void {
    this.distances.forEach((distance, index) => {
      if (distance > start) {
        this.samples[index].angle +=
          angle * Math.sin((Math.PI * (distance - start)) / (this.distance - start)) ** 2;
      }
    });
  }

  setRoute(route: Route): void {
    this.route = route;
    this.routeDistance = route.line.projectPoint(this.pose);
  }

  private mergeIntoRoute(length: number, startOffset: number): void {
    if (Math.abs(length) < 1e-6) {
      return;
    }
    const { line, indicator } = this.route;
    if (indicator && length > 0) {
      const shift = this.distance - this.routeDistance;
      this.indicators.push({
        side: indicator.side,
        start: Math.max(this.distance, indicator.start + shift),
        end: Math.min(this.distance + length, indicator.end + shift),
      });
    }
    for (const fraction of sampleRange(0, 1, SAMPLE_SPACING / Math.abs(length)).slice(1)) {
      const pose = movePose(
        line.getPose(this.routeDistance + fraction * length, this.wheelbase),
        0,
        startOffset * (1 - smoothStep(fraction)),
      );
      const slope = (-startOffset * 6 * fraction * (1 - fraction)) / length;
      pose.angle += toDegrees(Math.atan(slope));
      this.addSample(pose, length < 0);
    }
    this.routeDistance += length;
  }

  private addIndicator(side: Side, start: number): void {
    this.indicators.push({
      side,
      start: start - INDICATOR_LEAD,
      end: start + 0.75 * (this.distance - start),
    });
  }

  private addSample({ x, y, angle }: Pose, isReversing: boolean): void {
    const changesGear = this.samples.length > 1 && isReversing !== this.pose.isReversing;
    if (changesGear && this.stops.at(-1)?.distance !== this.distance) {
      this.stops.push({ distance: this.distance, until: 0, wait: 0.7, isHard: false });
    }
    this.distances.push(this.distance + Math.max(1e-6, getDistance(this.pose, { x, y })));
    this.samples.push({ x, y, angle, isReversing });
  }
}
