import {
  fillPath,
  formatLine,
  formatPolygon,
  strokePath,
  transformMarkup,
  type Attributes,
} from '../../drawing/shapes';
import {
  clamp,
  movePose,
  sampleRange,
  toDegrees,
  toRadians,
  type Point,
  type Pose,
} from '../../geometry/vector';

export type Interval = readonly [start: number, end: number];

export interface LineStyle {
  color?: string;
  width?: number;
  dashes?: string;
}

/** Draws in road coordinates: x runs along the road and y to the right of its centre line. */
export class RoadFrame {
  constructor(
    private readonly getCentrePose: (x: number) => Pose,
    private readonly curveSamples: number[] = [],
  ) {}

  mapPose({ x, y, angle = 0 }: Point & { angle?: number }): Pose {
    const pose = movePose(this.getCentrePose(x), 0, y);
    return { x: pose.x, y: pose.y, angle: pose.angle + angle };
  }

  mapSegment(start: Point, end: Point): Point[] {
    const innerSamples = this.curveSamples.filter((x) => (x - start.x) * (x - end.x) < 0);
    if (start.x > end.x) {
      innerSamples.reverse();
    }
    const innerPoints = innerSamples.map((x) => ({
      x,
      y: start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x),
    }));
    return [start, ...innerPoints, end].map((point) => this.mapPose(point));
  }

  drawBand(
    [startX, endX]: Interval,
    [startY, endY]: Interval,
    fill: string,
    attributes?: Attributes,
  ): string {
    const outline = [
      ...this.mapSegment({ x: startX, y: startY }, { x: endX, y: startY }),
      ...this.mapSegment({ x: endX, y: endY }, { x: startX, y: endY }),
    ];
    return fillPath(formatPolygon(outline), fill, attributes);
  }

  drawSegment(
    start: Point,
    end: Point,
    { color = '#fff', width = 0.2, dashes }: LineStyle = {},
  ): string {
    return strokePath(formatLine(this.mapSegment(start, end)), color, width, {
      'stroke-dasharray': dashes,
    });
  }

  drawLineAlong([startX, endX]: Interval, y: number, style?: LineStyle): string {
    return this.drawSegment({ x: startX, y }, { x: endX, y }, style);
  }

  drawLineAcross(x: number, [startY, endY]: Interval, style?: LineStyle): string {
    return this.drawSegment({ x, y: startY }, { x, y: endY }, style);
  }

  drawPolygon(points: Point[], fill: string, attributes?: Attributes): string {
    return fillPath(formatPolygon(points.map((point) => this.mapPose(point))), fill, attributes);
  }

  drawMarkup(markup: string, pose: Point & { angle?: number }): string {
    return transformMarkup(markup, this.mapPose(pose));
  }
}

export function createStraightFrame(angle = 0): RoadFrame {
  return new RoadFrame((x) => movePose({ x: 0, y: 0, angle }, x));
}

/** Creates a bend with its apex at the origin; a positive `sweepAngle` turns right. */
export function createBendFrame(radius: number, sweepAngle: number): RoadFrame {
  const halfLength = (radius * toRadians(Math.abs(sweepAngle))) / 2;
  const sign = Math.sign(sweepAngle);
  const getCentrePose = (x: number): Pose => {
    const arcLength = clamp(x, -halfLength, halfLength);
    const radians = arcLength / radius;
    const arcPose = {
      x: radius * Math.sin(radians),
      y: sign * radius * (1 - Math.cos(radians)),
      angle: sign * toDegrees(radians),
    };
    return movePose(arcPose, x - arcLength);
  };
  return new RoadFrame(getCentrePose, sampleRange(-halfLength, halfLength, radius / 16));
}
