import { drawArrowHead } from '../../drawing/arrows';
import { formatLine, ROUND_ENDS, shadeColor, strokePath } from '../../drawing/shapes';
import { getBoxGap, type Box } from '../../geometry/box';
import { getAngle, movePose, sampleRange, type Pose } from '../../geometry/vector';
import type { RoadUser } from '../motion/road-user';

const HEAD_LENGTH = 11;

/** Returns the part of the road user's remaining path that its arrow covers. */
export function sampleRoute(user: RoadUser, time: number, view: Box, pointSize: number): Pose[] {
  const { route = user.label !== null && (!user.isParked || user.spec.to !== undefined) } =
    user.spec;
  const { distance, body } = user.getState(time);
  if (!route || getBoxGap(view, body) > body.length / 2) {
    return [];
  }
  const { path, manoeuvreEnd } = user.plan;
  const start = distance + body.length / 2 + 0.7;
  const defaultEnd = Math.max(manoeuvreEnd + 1, start + (body.length < 2 ? 25 : 50) * pointSize);
  const finalStop = path.stops.find(
    (stop) => stop.wait === Infinity && stop.distance >= manoeuvreEnd,
  );
  const end = Math.min(
    route === true ? defaultEnd : start + route,
    finalStop?.distance ?? path.distance,
  );
  if (end <= start) {
    return [];
  }
  const poses = sampleRange(start, end, 0.8).map((sampleDistance) => user.getPose(sampleDistance));
  const lastVisibleIndex = poses.findLastIndex(
    (pose) => getBoxGap(view, pose) < -(HEAD_LENGTH + 4) * pointSize,
  );
  return poses.slice(0, lastVisibleIndex + 1);
}

export function drawRoute(poses: Pose[], userColor: string, pointSize: number): string {
  if (poses.length < 2) {
    return '';
  }
  const color = shadeColor(userColor, 0.15);
  const [previous, last] = poses.slice(-2);
  const tip = movePose({ ...last, angle: getAngle(previous, last) }, HEAD_LENGTH * pointSize);
  const dots = strokePath(formatLine(poses), color, 3.4 * pointSize, {
    ...ROUND_ENDS,
    'stroke-dasharray': `${pointSize.toFixed(2)} ${(6.5 * pointSize).toFixed(2)}`,
  });
  return dots + drawArrowHead(tip, HEAD_LENGTH * pointSize, color);
}
