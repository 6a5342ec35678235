import type { Drawing } from '../../svg/drawing';
import { measureText } from '../../svg/text';
import { GREY, RED, YELLOW } from '../colors';
import { HORSE_AND_CART, PEDESTRIAN, RIDER } from '../figures/people';
import {
  BICYCLE,
  CAR_REAR,
  DANGEROUS_GOODS,
  MOPED,
  MOTORCYCLIST,
  SNOWMOBILE,
  TRACTOR,
  TRUCK,
  TRUCK_REAR,
  TRUCK_WITH_TRAILER,
} from '../figures/vehicles';
import { createDrawing, createProhibitorySign, mirrorDrawing } from '../frames';
import {
  applyColor,
  applyTransform,
  drawArrow,
  drawCircle,
  drawFigure,
  drawLabel,
  drawLine,
  drawPath,
  drawRing,
  drawRoundLine,
  joinShapes,
  repeatShape,
} from '../shapes';
import type { SignGroup } from '../types';

/** A prohibitory sign with the red diagonal over `symbol`, at `angle` degrees below horizontal. */
function createBanSign(symbol: string, angle = 45): Drawing {
  return createProhibitorySign(
    symbol,
    applyTransform(`rotate(${angle} 50 50)`, drawLine('M8 50H92', 7.5, RED)),
  );
}

function createEndSign(...shapes: string[]): Drawing {
  const diagonals = drawLine('M1 42.5H99M0.2 47.5H99.8M0.2 52.5H99.8M1 57.5H99', 3);
  return createDrawing(
    100,
    100,
    drawCircle(50, 50, 50, YELLOW),
    applyColor(GREY, ...shapes),
    applyTransform('rotate(-45 50 50)', diagonals),
  );
}

function drawSpeed(speed: string): string {
  return speed.length > 2
    ? drawLabel(speed, 50, 67, 48, { maxWidth: 66 })
    : drawLabel(speed, 50, 71, 60, { maxWidth: 64 });
}

function drawHeight(metres: string): string {
  const numberWidth = Math.min(measureText(metres, { size: 36 }), 48);
  const numberEnd = 41 + numberWidth / 2;
  return joinShapes(
    drawLabel(metres, numberEnd, 62, 36, { anchor: 'end', maxWidth: numberWidth }),
    drawLabel('m', numberEnd + 1, 62, 23, { anchor: 'start' }),
  );
}

export function createSpeedLimitSign(speed = '50'): Drawing {
  return createProhibitorySign(drawSpeed(speed));
}

function createAxleLoadSign(tonnes: string, ...axleShapes: string[]): Drawing {
  return createProhibitorySign(
    drawLabel(`${tonnes} t`, 50, 47, 36, { maxWidth: 53 }),
    drawPath('M40 52H60L50 62Z'),
    ...axleShapes,
  );
}

function drawAxleGroup(wheelRadius: number, ...positions: number[]): string {
  const wheels = positions.map(
    (x) => drawCircle(x, 75, wheelRadius) + drawRing(x, 75, 3, 1, YELLOW),
  );
  return joinShapes(drawLine('M24 72Q28 64 38 64H62Q72 64 76 72', 2.6), ...wheels);
}

function createStopForSign(heading: string, reason: string): Drawing {
  return createProhibitorySign(
    drawLabel(heading, 50, 41, 20, { maxWidth: 55 }),
    drawRoundLine('M22 50H78', 9),
    drawLabel(reason, 50, 71, 16),
  );
}

const TURN_LEFT = drawArrow('M65 81L65 48Q65 39 56 39L29 39', 11, {
  headWidth: 24,
  headLength: 13,
});
const OVERTAKING_CAR = drawFigure(CAR_REAR, 32, 48, 31);
const OVERTAKING_TRUCK = drawFigure(TRUCK_REAR, 34, 42, 38);
const OVERTAKEN_CAR = drawFigure(CAR_REAR, 68, 48, 31) + drawLine('M17 62H83', 1.6);
const STUDDED_TYRE = joinShapes(
  drawPath('M12 36L18 20L35 11A28 28 0 0 0 85 28L92 45L88 62A58 58 0 0 1 12 36Z'),
  drawLine('M19 74H81', 2.4),
  repeatShape(7, (index) =>
    applyTransform(`rotate(${index * 11.5 - 17} 63 10)`, drawPath('M60.5 66L63 74L65.5 66Z')),
  ),
);

export const NO_LEFT_TURN = createBanSign(TURN_LEFT, 50);

export const PROHIBITORY_SIGNS: SignGroup = {
  C1: createDrawing(
    100,
    100,
    drawCircle(50, 50, 50, RED),
    drawPath('M6 40H94Q96 50 94 60H6Q4 50 6 40Z', YELLOW),
  ),
  C2: createDrawing(100, 100, drawCircle(50, 50, 50, RED), drawCircle(50, 50, 31, YELLOW)),
  C3: createBanSign(drawFigure(CAR_REAR, 61, 31, 30) + drawFigure(MOTORCYCLIST, 43, 67, 38), 34),
  C4: createBanSign(drawFigure(CAR_REAR, 50, 48, 51)),
  C5: createBanSign(drawFigure(MOTORCYCLIST, 50, 45, 63)),
  C6: createBanSign(
    joinShapes(
      drawPath('M8 37H45V59H63V37H92V62H8Z'),
      drawCircle(32, 63, 5),
      drawCircle(75, 63, 5),
    ),
    56,
  ),
  C7: createBanSign(drawFigure(TRUCK, 50, 51, 63), 56),
  C8: createBanSign(drawFigure(TRACTOR, 50, 48, 54)),
  C9: createBanSign(drawFigure(DANGEROUS_GOODS, 50, 50, 55)),
  C10: createBanSign(drawFigure(BICYCLE, 50, 47, 69)),
  C11: createBanSign(drawFigure(MOPED, 50, 48, 69)),
  C12: createBanSign(drawFigure(HORSE_AND_CART, 50, 50, 69)),
  C13: createBanSign(drawFigure(SNOWMOBILE, 50, 44, 65)),
  C14: createBanSign(drawFigure(RIDER, 50, 47, 58), 56),
  C15: createBanSign(drawFigure(PEDESTRIAN, 49, 48, 66), 34),
  C16: (metres = '2,2') =>
    createProhibitorySign(
      drawPath('M10 37L24 50L10 63ZM90 37L76 50L90 63Z'),
      drawLabel(metres, 50, 60, 38, { maxWidth: 48 }),
      drawLabel('m', 50, 81, 24),
    ),
  C17: (metres = '3,5') =>
    createProhibitorySign(
      drawPath('M29 13L50 6L71 13L50 33ZM29 87L50 94L71 87L50 68Z'),
      drawHeight(metres),
    ),
  C18: (metres = '20') =>
    createProhibitorySign(
      drawFigure(TRUCK, 49, 33, 45),
      drawLabel(metres, 50, 65, 24),
      drawArrow('M51 71L31 71', 3.5),
      drawArrow('M49 71L69 71', 3.5),
      drawLabel('m', 50, 85, 18),
    ),
  C19: (metres = '50') =>
    createProhibitorySign(
      drawLabel(metres, 50, 41, 31, { maxWidth: 46 }),
      drawLabel('m', 50, 61, 23),
      drawArrow('M51 74L42 74', 5),
      drawArrow('M49 74L58 74', 5),
      drawPath(
        'M9 38H18L25 46L35 48V58H9ZM9 40V46H22L17 40ZM91 38H82L75 46L64 48V58H91ZM91 40H83L78 46H91Z',
      ),
      drawCircle(21, 58, 5),
      drawCircle(73, 58, 5),
    ),
  C20: (tonnes = '12') =>
    createProhibitorySign(drawLabel(`${tonnes} t`, 50, 65, 45, { maxWidth: 64 })),
  C21: (tonnes = '30') =>
    createProhibitorySign(
      drawFigure(TRUCK_WITH_TRAILER, 50, 43, 68),
      drawLabel(`${tonnes} t`, 50, 77, 30, { maxWidth: 50 }),
    ),
  C22: (bearingClass = '3') =>
    createProhibitorySign(
      drawFigure(TRUCK_WITH_TRAILER, 50, 43, 68),
      drawLabel(`BK ${bearingClass}`, 50, 76, 26),
    ),
  C23: (tonnes = '6') =>
    createAxleLoadSign(
      tonnes,
      drawRoundLine('M29 60V77M71 60V77', 6.5),
      drawLine('M29 68.5H71', 4),
      drawCircle(50, 68.5, 4.8),
    ),
  C24: (tonnes = '10') => createAxleLoadSign(tonnes, drawAxleGroup(8.3, 39, 61)),
  C25: NO_LEFT_TURN,
  'C25-left': NO_LEFT_TURN,
  'C25-right': mirrorDrawing(NO_LEFT_TURN),
  C26: createBanSign(
    drawArrow('M63 79L63 42C63 24 37 24 37 42L37 68', 11.5, { headWidth: 24, headLength: 12 }),
    34,
  ),
  C27: createProhibitorySign(applyColor(RED, OVERTAKING_CAR), OVERTAKEN_CAR),
  C28: createEndSign(OVERTAKING_CAR, OVERTAKEN_CAR),
  C29: createProhibitorySign(
    applyTransform('translate(0 3)', applyColor(RED, OVERTAKING_TRUCK), OVERTAKEN_CAR),
  ),
  C30: createEndSign(applyTransform('translate(0 3)', OVERTAKING_TRUCK, OVERTAKEN_CAR)),
  C31: createSpeedLimitSign,
  C32: (speed = '50') => createEndSign(drawSpeed(speed)),
  C33: createStopForSign('TULL', 'TOLD'),
  C34: createStopForSign('STOPP', 'SIGNAL'),
  C44: createBanSign(STUDDED_TYRE, 42),
  C46: (tonnes = '20') => createAxleLoadSign(tonnes, drawAxleGroup(6.5, 34, 50, 66)),
};
