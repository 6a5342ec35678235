import { movePose, toLocalPoint, type Point, type Pose } from './vector';

/** A rectangle around a pose; `length` lies along the pose's angle. */
export interface Box extends Pose {
  length: number;
  width: number;
}

function getCorners(box: Box): Point[] {
  return [-0.5, 0.5].flatMap((forward) =>
    [-0.5, 0.5].map((right) => movePose(box, forward * box.length, right * box.width)),
  );
}

function hasSeparatingEdge(box: Box, other: Box): boolean {
  const corners = getCorners(other).map((corner) => toLocalPoint(box, corner));
  return [-1, 1].some(
    (sign) =>
      corners.every(({ x }) => sign * x >= box.length / 2) ||
      corners.every(({ y }) => sign * y >= box.width / 2),
  );
}

export function areBoxesOverlapping(first: Box, second: Box): boolean {
  return !hasSeparatingEdge(first, second) && !hasSeparatingEdge(second, first);
}

/** Returns the distance from `point` to the edge of `box`; it is negative inside the box. */
export function getBoxGap(box: Box, point: Point): number {
  const local = toLocalPoint(box, point);
  const gapX = Math.abs(local.x) - box.length / 2;
  const gapY = Math.abs(local.y) - box.width / 2;
  return gapX > 0 && gapY > 0 ? Math.hypot(gapX, gapY) : Math.max(gapX, gapY);
}
