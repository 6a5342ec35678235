/** Road markings from above, on a 120 × 120 piece of road. The viewer drives upwards. */
import type { Drawing } from '../../svg/drawing';
import { GREY, WHITE, YELLOW } from '../colors';
import { ADULT_WITH_CHILD, WHEELCHAIR } from '../figures/people';
import { BICYCLE } from '../figures/vehicles';
import { createDrawing } from '../frames';
import {
  applyColor,
  applyTransform,
  drawArrow,
  drawFigure,
  drawLabel,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  joinShapes,
  mirrorShapes,
  repeatAround,
  repeatShape,
} from '../shapes';
import type { SignGroup } from '../types';

const ASPHALT = '#3a3d44';
const GRASS = '#8fb573';
const PAVEMENT = '#b9bcc0';

function createSurface(...shapes: string[]): Drawing {
  return createDrawing(120, 120, drawRect(0, 0, 120, 120, ASPHALT), applyColor(WHITE, ...shapes));
}

function createRoad(...shapes: string[]): Drawing {
  return createSurface(drawLine('M4 0V120M116 0V120', 8, GRASS), ...shapes);
}

function createStreet(...shapes: string[]): Drawing {
  return createSurface(drawLine('M4 0V120M116 0V120', 8, PAVEMENT), ...shapes);
}

function createKerbside(...shapes: string[]): Drawing {
  return createSurface(
    drawRect(88, 0, 32, 120, PAVEMENT),
    drawLine('M92 0V120M92 20H120M92 60H120M92 100H120', 0.8, GREY),
    ...shapes,
  );
}

function drawSolidLine(x: number): string {
  return drawLine(`M${x} 0V120`, 3);
}

function drawDashedLine(x: number, dashLength: number, gapLength: number, width = 3): string {
  const period = dashLength + gapLength;
  return drawLine(
    repeatShape(120 / period, (index) => `M${x} ${gapLength / 2 + index * period}v${dashLength}`),
    width,
  );
}

function drawSquareRow(left: number, y: number, size: number, count: number): string {
  return repeatShape(count, (index) => drawRect(left + index * size * 2, y, size, size));
}

/** Text on the road is stretched in the direction of travel. */
function drawRoadText(text: string, y = 80): string {
  return applyTransform(`translate(60 ${y}) scale(1 2)`, drawLabel(text, 0, 0, 28));
}

/** Lane arrows start at (0, 104). */
const STRAIGHT_ARROW = drawArrow('M0 104L0 50', 4, { headWidth: 16, headLength: 34 });
const RIGHT_ARROW = drawPath('M-2 104V82L13 67V55L22 71L13 89V77L2 88V104Z');
const LEFT_ARROW = mirrorShapes(0, RIGHT_ARROW);

function createLaneArrow(...arrows: string[]): Drawing {
  return createSurface(
    drawDashedLine(22, 15, 15),
    drawDashedLine(98, 15, 15),
    drawFigure(joinShapes(...arrows), 60, 60, 88),
  );
}

const APPROACH = joinShapes(
  drawPath('M0 34Q8 34 8 42V120H0ZM120 34Q112 34 112 42V120H120Z', PAVEMENT),
  drawLine('M60 44V120', 3),
);

export const MARKINGS: SignGroup = {
  M1: createRoad(drawDashedLine(60, 10, 30)),
  M2: createRoad(drawDashedLine(18, 5, 10), drawDashedLine(102, 5, 10)),
  M3: createRoad(drawDashedLine(60, 30, 10)),
  M4: createSurface(
    repeatAround(4, 60, 60, drawPath('M0 0H16V6Q16 16 6 16H0Z', PAVEMENT)),
    drawDashedLine(60, 6, 6, 2.4),
  ),
  M5: createStreet(drawDashedLine(80, 4, 4, 4), drawFigure(BICYCLE, 97, 60, 22)),
  M6: createStreet(
    drawDashedLine(62, 12, 12, 6),
    applyTransform('translate(58 30) scale(0.5)', drawRoadText('BUSS')),
  ),
  M7: createStreet(...[39, 45, 75, 81].map((x) => drawDashedLine(x, 12, 12, 2.6))),
  M8: createRoad(drawSolidLine(60)),
  'M8-double': createRoad(drawSolidLine(56.5), drawSolidLine(63.5)),
  M9: createRoad(
    drawLine('M42 0V120M42 116Q50 56 90 0', 2.6),
    drawPath('M42 116V74L46 79L51 74Z'),
    drawLine('M42 3L60 20L84 7M42 22L55 36L72 26M42 40L51 51L63 43M42 57L49 65L56 59', 4),
  ),
  M10: createRoad(drawDashedLine(56.5, 10, 30), drawSolidLine(63.5)),
  M11: createRoad(drawDashedLine(56.5, 30, 10), drawSolidLine(63.5)),
  M12: createRoad(drawDashedLine(56.5, 10, 30), drawDashedLine(63.5, 30, 10)),
  M13: createSurface(APPROACH, drawRect(60, 44, 50, 10)),
  M14: createSurface(
    APPROACH,
    repeatShape(4, (index) => drawPath(`M${64 + index * 12} 44h10l-5 16Z`)),
  ),
  M15: createStreet(repeatShape(7, (index) => drawRect(14.5 + index * 14, 38, 7, 44))),
  M16: createStreet(drawSquareRow(14.5, 40, 7, 7), drawSquareRow(14.5, 73, 7, 7)),
  M17: createStreet(
    ...[26, 81].map((y) => drawSquareRow(8, y, 6.5, 8) + drawSquareRow(14.5, y + 6.5, 6.5, 8)),
  ),
  M17a: createStreet(
    drawLine('M10 9H110M10 54H86', 6),
    drawLine('M84 54V84M84 89V93M84 98V102M84 107V111M84 116V120', 4),
    drawFigure(BICYCLE, 60, 31, 44),
  ),
  M18: createRoad(drawPath('M32 14H88L60 108ZM40.5 30L60 96L79.5 30Z')),
  M19: createSurface(
    drawDashedLine(40, 15, 15, 2),
    drawDashedLine(80, 15, 15, 2),
    applyTransform('translate(30 0)', LEFT_ARROW),
    applyTransform('translate(60 0)', STRAIGHT_ARROW),
    applyTransform('translate(94 0)', STRAIGHT_ARROW, RIGHT_ARROW),
  ),
  'M19-straight': createLaneArrow(STRAIGHT_ARROW),
  'M19-left': createLaneArrow(LEFT_ARROW),
  'M19-right': createLaneArrow(RIGHT_ARROW),
  'M19-straight-left': createLaneArrow(STRAIGHT_ARROW, LEFT_ARROW),
  'M19-straight-right': createLaneArrow(STRAIGHT_ARROW, RIGHT_ARROW),
  M19a: createStreet(
    drawLine('M60 108V92A13 24 0 1 0 52 87M73 68H82M47 68H38', 4.5),
    drawArrow('M60 45L60 30', 4.5, { headWidth: 19, headLength: 19 }),
    drawPath('M81 50L89 68L81 86ZM39 50L31 68L39 86Z'),
  ),
  M20: createRoad(
    drawDashedLine(72, 10, 30),
    drawArrow('M36 108L36 78Q36 64 43 46', 4.5, { headWidth: 17, headLength: 36 }),
  ),
  M20a: createRoad(
    drawLine('M60 0V16M60 104V120', 3),
    drawPath('M44 98V76L59 58V44L78 22L59 84V68Z'),
  ),
  M21: createKerbside(drawLine('M84 0V120', 4.5, YELLOW)),
  M22: createKerbside(applyColor(YELLOW, drawDashedLine(84, 12, 12, 4.5))),
  M23: createKerbside(drawLine('M88 14H56L84 37L56 60L84 83L56 106H88', 3.4, YELLOW)),
  M24: createKerbside(drawLine('M88 16H48V104H88', 2.6)),
  M25: createRoad(drawLine('M60 106V22M42 39L60 21L78 39', 8)),
  M26: createRoad(applyTransform('translate(60 60) scale(-1 1.7)', drawFigure(BICYCLE, 0, 0, 72))),
  M27: createRoad(drawFigure(ADULT_WITH_CHILD, 60, 60, 84)),
  M28: createStreet(drawRoadText('BUSS')),
  M29: (speed = '30') =>
    createStreet(
      applyTransform(
        'translate(60 60) scale(1 1.5)',
        drawRing(0, 0, 27, 6),
        drawLabel(speed, 0, 13, 37, { maxWidth: 38 }),
      ),
    ),
  M30: createRoad(drawRoadText('E 4')),
  M31: createStreet(drawRoadText('LAST-', 55), drawRoadText('PLATS', 104)),
  M32: createStreet(drawRoadText('STOPP')),
  M33: createSurface(drawLine('M18 120V8H102V120', 2.6), drawFigure(WHEELCHAIR, 61, 62, 66)),
  M34: createStreet(drawRoadText('SKOLA')),
};
