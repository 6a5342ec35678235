/** x grows to the right and y grows downwards, as in SVG. */
export interface Point {
  x: number;
  y: number;
}

/** `angle` is in degrees, clockwise from the x axis. */
export interface Pose extends Point {
  angle: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Maps 0..1 to 0..1 with zero slope at both ends. */
export function smoothStep(fraction: number): number {
  const clamped = clamp(fraction, 0, 1);
  return clamped * clamped * (3 - 2 * clamped);
}

export function getDistance(start: Point, end: Point): number {
  return Math.sqrt((end.x - start.x) ** 2 + (end.y - start.y) ** 2);
}

export function getAngle(start: Point, end: Point): number {
  return toDegrees(Math.atan2(end.y - start.y, end.x - start.x));
}

/** Returns the shortest rotation from `start` to `end`, in -180..180. */
export function getAngleDifference(start: number, end: number): number {
  return ((((end - start) % 360) + 540) % 360) - 180;
}

/** Moves `pose` along its own axes. */
export function movePose(pose: Pose, forward: number, right = 0): Pose {
  const cosine = Math.cos(toRadians(pose.angle));
  const sine = Math.sin(toRadians(pose.angle));
  return {
    x: pose.x + forward * cosine - right * sine,
    y: pose.y + forward * sine + right * cosine,
    angle: pose.angle,
  };
}

/** Returns `point` in the frame of `pose`: x is forward and y is to the right. */
export function toLocalPoint(pose: Pose, point: Point): Point {
  return movePose({ x: 0, y: 0, angle: -pose.angle }, point.x - pose.x, point.y - pose.y);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function interpolatePose(start: Pose, end: Pose, fraction: number): Pose {
  const { x, y } = interpolatePoint(start, end, fraction);
  return { x, y, angle: start.angle + getAngleDifference(start.angle, end.angle) * fraction };
}

/** Returns evenly spaced values from `start` to `end` inclusive, at most `maxStep` apart. */
export function sampleRange(start: number, end: number, maxStep: number): number[] {
  const stepCount = Math.max(1, Math.ceil(Math.abs(end - start) / maxStep));
  const values = [];
  for (let index = 0; index <= stepCount; index += 1) {
    values.push(start + ((end - start) * index) / stepCount);
  }
  return values;
}

export function sampleArc(
  centre: Point,
  radius: number,
  startAngle: number,
  endAngle: number,
  maxStep = 5,
): Point[] {
  return sampleRange(startAngle, endAngle, maxStep).map((angle) =>
    movePose({ x: centre.x, y: centre.y, angle }, radius),
  );
}

/** Samples a cubic Bézier curve that leaves `start` and reaches `end` at their angles. */
export function sampleCurve(start: Pose, end: Pose): Point[] {
  const distance = getDistance(start, end);
  const startHandle = movePose(start, distance * 0.37);
  const endHandle = movePose(end, -distance * 0.37);
  return sampleRange(0, 1, 0.3 / distance).map((fraction) => {
    const middle = interpolatePoint(startHandle, endHandle, fraction);
    return interpolatePoint(
      interpolatePoint(interpolatePoint(start, startHandle, fraction), middle, fraction),
      interpolatePoint(middle, interpolatePoint(endHandle, end, fraction), fraction),
      fraction,
    );
  });
}
