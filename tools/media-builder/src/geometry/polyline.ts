import { clamp, getAngle, getDistance, interpolatePoint, type Point, type Pose } from './vector';

/** Returns the segment of the ascending `distances` that holds `distance`, and the fraction of it. */
export function locateSegment(
  distances: number[],
  distance: number,
): { index: number; fraction: number } {
  let low = 0;
  let high = distances.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (distances[middle] <= distance) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return { index: low, fraction: (distance - distances[low]) / (distances[high] - distances[low]) };
}

/** A line through points, addressed by distance. It continues straight beyond both ends. */
export class Polyline {
  readonly points: Point[];
  private readonly distances: number[] = [0];

  constructor(points: Point[]) {
    this.points = points.filter(
      (point, index) => index === 0 || getDistance(points[index - 1], point) > 1e-6,
    );
    for (let index = 1; index < this.points.length; index += 1) {
      this.distances.push(
        this.distances[index - 1] + getDistance(this.points[index - 1], this.points[index]),
      );
    }
  }

  getPoint(distance: number): Point {
    const { index, fraction } = locateSegment(this.distances, distance);
    return interpolatePoint(this.points[index], this.points[index + 1], fraction);
  }

  /** Returns the pose of a body whose two axles, `wheelbase` apart, are both on the line. */
  getPose(distance: number, wheelbase = 1): Pose {
    const rear = this.getPoint(distance - wheelbase / 2);
    const front = this.getPoint(distance + wheelbase / 2);
    return { x: (rear.x + front.x) / 2, y: (rear.y + front.y) / 2, angle: getAngle(rear, front) };
  }

  /** Returns the distance along the line of its nearest point to `target`. */
  projectPoint(target: Point): number {
    let nearest = { gap: Infinity, distance: 0 };
    for (let index = 0; index < this.points.length - 1; index += 1) {
      const start = this.points[index];
      const end = this.points[index + 1];
      const length = this.distances[index + 1] - this.distances[index];
      const dotProduct =
        (target.x - start.x) * (end.x - start.x) + (target.y - start.y) * (end.y - start.y);
      const fraction = clamp(dotProduct / length ** 2, 0, 1);
      const gap = getDistance(target, interpolatePoint(start, end, fraction));
      if (gap < nearest.gap) {
        nearest = { gap, distance: this.distances[index] + fraction * length };
      }
    }
    return nearest.distance;
  }

  getGap(target: Point): number {
    return getDistance(target, this.getPoint(this.projectPoint(target)));
  }
}
