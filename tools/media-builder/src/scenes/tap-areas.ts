import type { Scene } from './scene';
import { getBoxGap, type Box } from '../geometry/box';
import { clamp, type Point } from '../geometry/vector';
import { roundNumber } from '../svg/drawing';

/** Half of the smallest touch target, in points. */
const MINIMUM_RADIUS = 22;
const MAXIMUM_ROAD_USER_RADIUS = 44;

export interface TapArea extends Point {
  id: string;
  kind: string;
  label: string | null;
  radius: number;
}

/** Returns `point` as fractions of the picture's width and height. */
export function toPictureFractions(view: Box, point: Point): Point {
  return {
    x: roundNumber((point.x - view.x) / view.length + 0.5, 3),
    y: roundNumber((point.y - view.y) / view.width + 0.5, 3),
  };
}

/** Returns the named areas, and the road users that are in the picture at its start. */
export function listTapAreas({ roadUsers, spec, view, layout, pointSize }: Scene): TapArea[] {
  const createArea = (
    id: string,
    kind: string,
    label: string | null,
    centre: Point,
    radius: number,
  ): TapArea => ({
    id,
    kind,
    label,
    ...toPictureFractions(view, centre),
    radius: roundNumber(Math.max(radius, MINIMUM_RADIUS * pointSize) / view.length, 3),
  });
  const userAreas = roadUsers.flatMap((user) => {
    const body = user.getBody(0);
    const radius = clamp(body.length / 2 + 0.4, 0, MAXIMUM_ROAD_USER_RADIUS * pointSize);
    return getBoxGap(view, body) < 0
      ? [createArea(user.id, user.spec.type, user.label, body, radius)]
      : [];
  });
  const namedAreas = Object.entries(spec.areas).map(([id, { at, radius }]) => {
    const centre = layout.frame.mapPose(at);
    if (getBoxGap(view, centre) >= 0) {
      throw new Error(`areas.${id}: [${at.x}, ${at.y}] is outside the picture`);
    }
    return createArea(id, 'area', null, centre, radius);
  });
  return [...userAreas, ...namedAreas];
}
