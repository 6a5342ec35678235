import { fillPath, formatLine, formatPolygon, strokePath } from './shapes';
import { getAngle, movePose, type Point, type Pose } from '../geometry/vector';

export function drawArrowHead(tip: Pose, length: number, color: string): string {
  return fillPath(
    formatPolygon([
      tip,
      movePose(tip, -length, length * 0.56),
      movePose(tip, -length, -length * 0.56),
    ]),
    color,
  );
}

export function drawArrow(
  start: Point,
  end: Point,
  color: string,
  width: number,
  hasTwoHeads = false,
): string {
  const headLength = width * 3.4;
  const endTip = { x: end.x, y: end.y, angle: getAngle(start, end) };
  const startTip = { x: start.x, y: start.y, angle: endTip.angle + 180 };
  const shaft = [
    movePose(startTip, hasTwoHeads ? -headLength * 0.9 : 0),
    movePose(endTip, -headLength * 0.9),
  ];
  return (
    strokePath(formatLine(shaft), color, width) +
    drawArrowHead(endTip, headLength, color) +
    (hasTwoHeads ? drawArrowHead(startTip, headLength, color) : '')
  );
}
