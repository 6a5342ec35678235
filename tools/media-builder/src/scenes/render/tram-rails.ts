import { drawBothSides, formatLine, strokePath } from '../../drawing/shapes';
import { getAngle, movePose } from '../../geometry/vector';
import type { Layout } from '../layouts/layout';
import type { RoadUser } from '../motion/road-user';

const HALF_GAUGE = 0.72;

/** Draws rails along the whole route of a tram; other road users have none. */
export function drawTramRails({ spec, plan }: RoadUser, { frame }: Layout): string {
  if (spec.type !== 'tram') {
    return '';
  }
  const { line } = plan.path.route;
  const routePoints = [line.getPoint(-150), ...line.points];
  const points = routePoints
    .slice(1)
    .flatMap((point, index) =>
      frame.mapSegment(routePoints[index], point).slice(index === 0 ? 0 : 1),
    );
  const poses = points.map((point, index) => ({
    ...point,
    angle: getAngle(points[index - 1] ?? point, points[index + 1] ?? point),
  }));
  const rails = drawBothSides((side) =>
    formatLine(poses.map((pose) => movePose(pose, 0, side * HALF_GAUGE))),
  );
  return strokePath(rails, '#2F3640', 0.3) + strokePath(rails, '#B9C1CB', 0.12);
}
