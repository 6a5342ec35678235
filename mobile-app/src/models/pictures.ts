import type { TapArea } from '../services/api/generated';

/** The shape of every scene, diagram and film. */
export const PICTURE_ASPECT_RATIO = 14 / 9;

/** Fractions of the picture's width and height. */
type PicturePoint = Pick<TapArea, 'x' | 'y'>;

/** Where areas overlap, the one in which `point` lies deepest wins. */
export function findTappedArea(
  areas: readonly TapArea[],
  point: PicturePoint,
): TapArea | undefined {
  const getRelativeDistance = ({ x, y, radius }: TapArea) =>
    Math.hypot(point.x - x, (point.y - y) / PICTURE_ASPECT_RATIO) / radius;

  return areas
    .filter((area) => getRelativeDistance(area) <= 1)
    .sort((first, second) => getRelativeDistance(first) - getRelativeDistance(second))[0];
}

type Third = 'start' | 'middle' | 'end';

/** The third of the picture's width or height in which `fraction` lies. */
export function getThird(fraction: number): Third {
  if (fraction < 1 / 3) {
    return 'start';
  }
  return fraction > 2 / 3 ? 'end' : 'middle';
}
