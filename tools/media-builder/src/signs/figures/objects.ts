/** Objects that appear on signs of several groups. */
import { RED } from '../colors';
import {
  drawArrow,
  drawFigure,
  drawLine,
  drawPath,
  drawRect,
  joinShapes,
  repeatAround,
} from '../shapes';

export const TUNNEL = joinShapes(
  drawPath(
    'M12 24H27V48H12ZM73 24H88V48H73ZM14 22L21 6L28 2L35 16L28 22ZM86 22L79 6L72 2L65 16L72 22ZM30 0H70L63 15Q50 10 37 15ZM29 48V25Q50 4 71 25V48Z',
  ),
  drawRect(0, 51, 100, 6),
);
export const ROUNDABOUT_ARROWS = repeatAround(
  3,
  0,
  0,
  drawArrow('M-8 -38Q-31 -33 -37 -10', 12, { headWidth: 34, headLength: 20 }),
);
export const LIGHTNING = drawPath(
  'M20 0L42 4L24 36L60 22L34 74L45 76L18 100L13 68L23 72L38 44L2 56Z',
);
export const CUP = joinShapes(
  drawPath('M22 0H76V36Q76 50 68 56H32Q22 50 22 36ZM0 58H100Q94 72 76 72H24Q6 72 0 58Z'),
  drawLine('M75 14H88V28Q87 40 74 42', 6),
);
export const CHARGING_CAR = joinShapes(
  drawPath('M0 0Q18 0 24 4L31 24Q38 27 38 36L35 52V60Q29 68 22 60V52H0V24H25L20 8Q12 5 0 5Z'),
  drawLine('M37 37Q42 42 47 38T57 37M63 34H69M63 40H69', 1.8),
  drawRect(56, 32, 8, 10),
  drawPath('M73 64V32C73 13 100 13 100 32V64Z'),
  drawFigure(LIGHTNING, 86.5, 42, 32, RED),
);

/** Draws `count` waves, each 12 wide, from (`x`, `y`) to the right. */
export function drawWaves(x: number, y: number, count: number, width: number): string {
  return drawLine(`M${x} ${y}${'q3 -3 6 0t6 0'.repeat(count)}`, width);
}
