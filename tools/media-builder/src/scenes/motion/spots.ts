import { getOption } from '../../content/errors';
import { getBoxGap, type Box } from '../../geometry/box';
import type { Polyline } from '../../geometry/polyline';
import type { Layout, Route } from '../layouts/layout';
import { SPOT_PATTERN, type Spot } from '../schema/common';

/** A layout, and the part of it that the picture shows at second 0. */
export interface Stage {
  layout: Layout;
  view: Box;
}

/** Returns the distance at which `line` reaches `coordinate` on the axis along which it starts. */
function findCoordinate(line: Polyline, coordinate: number): number {
  const { points } = line;
  const axis =
    Math.abs(points[1].x - points[0].x) >= Math.abs(points[1].y - points[0].y) ? 'x' : 'y';
  for (let index = 1; index < points.length; index += 1) {
    const fraction =
      (coordinate - points[index - 1][axis]) / (points[index][axis] - points[index - 1][axis]);
    if (fraction >= 0 && fraction <= 1) {
      const start = line.projectPoint(points[index - 1]);
      return start + fraction * (line.projectPoint(points[index]) - start);
    }
  }
  throw new Error(`the route never reaches ${axis} = ${coordinate}`);
}

function findPictureEntry(line: Polyline, { layout, view }: Stage): number {
  let distance = line.projectPoint(view);
  while (getBoxGap(view, layout.frame.mapPose(line.getPoint(distance))) < 1) {
    distance -= 0.5;
  }
  return distance;
}

/** Returns the distance along `route` of the centre of a body of `length` that stands at `spot`. */
export function resolveSpot(spot: Spot, route: Route, length: number, stage: Stage): number {
  if (typeof spot === 'number') {
    return findCoordinate(route.line, spot);
  }
  const [, name, offset = '0'] = SPOT_PATTERN.exec(spot) ?? [];
  const distance =
    name === 'outside'
      ? findPictureEntry(route.line, stage)
      : getOption(route.spots, name ?? spot, 'spot');
  return distance + Number(offset) - length / 2;
}
