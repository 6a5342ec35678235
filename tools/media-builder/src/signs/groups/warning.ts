import type { Drawing } from '../../svg/drawing';
import { GREEN, GREY, RED, YELLOW } from '../colors';
import { drawWaves, ROUNDABOUT_ARROWS, TUNNEL } from '../figures/objects';
import {
  ADULT_WITH_CHILD,
  CHILDREN,
  CYCLIST,
  DEER,
  ELK,
  HORSE_AND_CART,
  PEDESTRIAN,
  REINDEER,
  RIDER,
  ROAD_WORKER,
  SHEEP,
  SKIER,
} from '../figures/people';
import { AEROPLANE, CAR, CAR_REAR, SNOWMOBILE, TRACTOR } from '../figures/vehicles';
import { createDrawing, createWarningSign, mirrorDrawing } from '../frames';
import {
  applyTransform,
  drawArrow,
  drawCircle,
  drawFigure,
  drawLabel,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  drawRoundLine,
  joinShapes,
  mirrorShapes,
  repeatShape,
} from '../shapes';
import type { SignGroup } from '../types';

const BEND = createWarningSign(drawPath('M59 75V65Q59 53 41 49L38 43L44 39Q69 44 69 64V75Z'));
const BENDS = createWarningSign(
  drawPath('M58 77V60L46 67Q39 69 39 62V38L44 33L49 38V54L61 47Q68 45 68 52V77Z'),
);
const NARROWING_EDGE = drawLine('M36 76V61L43.5 52V38', 7.5);
const NARROWING_LEFT = createWarningSign(NARROWING_EDGE, drawLine('M58 76V38', 7.5));
const PRIORITY_ROAD = drawPath('M42.5 75V37L50 29L57.5 37V75Z');
const SIDE_ROAD_LEFT = createWarningSign(PRIORITY_ROAD, drawRect(32, 50, 12, 6));
const STONE = drawPath('M2 2L7 0L11 4L10 9L4 11L0 7Z');

const LOCOMOTIVE = joinShapes(
  drawPath(
    'M28 57H31V49H35V57H41V54Q44 50 47 54V57H51V54H53V57H63V49H69V51H65V64H71V57H73V65H75V68H26V65H28Z',
  ),
  repeatShape(4, (index) => drawCircle(37 + index * 8.5, 71, 3.7)),
  drawLine('M25 75H75', 0.8),
  drawCircle(49, 31, 6.5),
  drawCircle(53, 34, 5.5),
  drawCircle(45, 39, 5),
  drawRoundLine('M33 48Q35 44 42 42', 4),
);
const TRAM = joinShapes(
  drawPath(
    'M29 55H71L74 69Q74 72 71 72H29Q26 72 26 69ZM32 59V68H36V59ZM39 59V64H45V59ZM47 59V64H53V59ZM55 59V64H61V59ZM64 59V68H68V59Z',
  ),
  drawLine('M50 39L61 47L50 55L39 47Z', 2),
  ...[36, 43, 57, 64].map((x) => drawCircle(x, 74, 3)),
);

function createCountdownMarker(stripeCount: number): Drawing {
  return createDrawing(
    32,
    100,
    drawRect(0, 0, 32, 100, YELLOW),
    repeatShape(stripeCount, (index) => drawLine(`M5 ${81 - index * 25}l22 -13`, 9.5, RED)),
  );
}

function drawCrossbuckArm(centerY: number, angle: number): string {
  const outerSide = angle < 0 ? -8 : 0;
  const arm = applyTransform(
    `translate(50 ${centerY}) rotate(${angle})`,
    drawRect(0, -8, 53, 16, RED),
    drawRect(0, outerSide, 53, 8, YELLOW),
    drawLine('M0 0H53', 1, GREY),
  );
  return arm + mirrorShapes(50, arm);
}

const CROSSBUCK = joinShapes(
  drawLine('M46.5 6V70M53.5 6V70', 4.5, GREY),
  drawCrossbuckArm(34, -30),
  drawCrossbuckArm(34, 30),
  drawPath('M34 34L42 20L50 25L58 20L66 34L58 48L50 43L42 48Z', GREY),
);

function drawQueuedCar(x: number, y: number): string {
  const clearance = drawPath(`M${x - 8} ${y - 11}h16l5 10v12h-26v-12Z`, YELLOW);
  return clearance + drawFigure(CAR_REAR, x, y, 24);
}

export const WARNING_SIGNS: SignGroup = {
  A1: BEND,
  'A1-left': BEND,
  'A1-right': mirrorDrawing(BEND),
  A2: BENDS,
  'A2-left': BENDS,
  'A2-right': mirrorDrawing(BENDS),
  A3: (gradient = '10') =>
    createWarningSign(
      drawPath('M28 44L92 81H8Z'),
      applyTransform('rotate(30 50 54)', drawLabel(`${gradient}%`, 50, 54, 20)),
    ),
  A4: (gradient = '10') =>
    createWarningSign(
      drawPath('M72 44L8 81H92Z'),
      applyTransform('rotate(-30 50 54)', drawLabel(`${gradient}%`, 49, 54, 20)),
    ),
  A5: createWarningSign(NARROWING_EDGE, mirrorShapes(50, NARROWING_EDGE)),
  'A5-left': NARROWING_LEFT,
  'A5-right': mirrorDrawing(NARROWING_LEFT),
  A6: createWarningSign(
    drawPath('M17 76L25 62H31V71Q36 66 41 70T51 70T60 70T69 71V62H75L83 76Z'),
    drawLine('M28 60L54 34', 6.5),
  ),
  A7: createWarningSign(
    drawPath('M28 46H43V81H8Z'),
    drawWaves(42, 65, 4, 3.5),
    drawWaves(42, 73, 4, 3.5),
    applyTransform('rotate(30 54 44)', mirrorShapes(54, drawFigure(CAR, 54, 44, 35))),
  ),
  A8: createWarningSign(
    drawPath('M19 76V68H24C31 68 30 58 36 58S42 69 50 69S58 58 64 58S69 68 76 68H81V76Z'),
  ),
  A9: createWarningSign(drawPath('M24 73V65H35Q50 51 65 65H76V73Z')),
  A10: createWarningSign(
    applyTransform('rotate(14 51 50)', drawFigure(CAR_REAR, 51, 50, 24)),
    drawPath(
      'M42 62Q20 64 26 68L35 72L26 77H36L45 73Q48 71 36 67Q32 65 42 62ZM58 64Q36 66 44 69L69 72L62 77H74Q85 70 74 69L52 67Z',
    ),
  ),
  A11: createWarningSign(
    drawPath('M32 39H35L39 51Q44 53 43 60L42 73Q38 79 33 73V69H14L17 64H32V62H19L26 51H35L32 42Z'),
    drawCircle(36.5, 57.5, 3, YELLOW),
    drawPath('M43 74L56 53L59 56ZM44 74L61 64L63 68ZM45 75L68 70V74Z'),
    drawRect(9, 76.5, 82, 5),
    drawFigure(STONE, 61, 48, 8),
    drawFigure(STONE, 66, 61, 9),
    drawFigure(STONE, 75, 71, 7),
  ),
  A12: createWarningSign(
    drawPath('M66 36L62 48L59 56V62L55 77H10V81H92Z'),
    drawFigure(STONE, 56, 41, 12),
    drawFigure(STONE, 48, 61, 12),
    drawFigure(STONE, 30, 73, 11),
  ),
  A13: createWarningSign(
    drawFigure(PEDESTRIAN, 49, 48, 46),
    drawPath('M24 67H31L27 74H19ZM41 67H46V74H37ZM54 67H57L63 74H55ZM69 67H76L81 74H73Z'),
  ),
  A14: createWarningSign(drawFigure(ADULT_WITH_CHILD, 52, 51, 49)),
  A15: createWarningSign(drawFigure(CHILDREN, 51, 55, 45)),
  A16: createWarningSign(drawFigure(CYCLIST, 50, 51, 52)),
  A17: createWarningSign(drawFigure(SKIER, 53, 54, 43)),
  A18: createWarningSign(drawFigure(RIDER, 51, 56, 42)),
  A19: createWarningSign(drawFigure(ELK, 54, 60, 47)),
  'A19-deer': createWarningSign(drawFigure(DEER, 51, 56, 42)),
  'A19-reindeer': createWarningSign(drawFigure(REINDEER, 52, 59, 46)),
  'A19-sheep': createWarningSign(drawFigure(SHEEP, 50, 62, 40)),
  A20: createWarningSign(drawFigure(ROAD_WORKER, 50, 54, 61)),
  A21: createDrawing(
    110,
    80,
    drawRect(0, 0, 110, 80, YELLOW),
    drawFigure(ROAD_WORKER, 55, 40, 98),
    drawPath('M0 0H13L110 71V80H97L0 9Z'),
  ),
  A22: createWarningSign(
    ...[RED, YELLOW, GREEN].map(
      (color, index) =>
        drawCircle(50, 31 + index * 18.5, 8.7) + drawCircle(50, 31 + index * 18.5, 6.4, color),
    ),
  ),
  A23: createWarningSign(drawFigure(AEROPLANE, 48, 57, 43)),
  A24: createWarningSign(
    drawRoundLine('M25 60L60 47L71 53L64 63L26 69Q22 65 25 60M60 47L64 63M62 55L71 53', 1.6),
    drawPath(
      'M30 58L36 56Q34 62 39 67L33 68Q29 64 30 58ZM42 54L48 51Q46 59 52 65L45 66Q40 60 42 54ZM54 49L60 47L64 63L58 64Q52 57 54 49ZM70 52H73L74 81H69Z',
    ),
  ),
  A25: createWarningSign(
    drawArrow('M38 44L38 66', 6.5, { headLength: 11 }),
    drawArrow('M60 74L60 52', 6.5, { headLength: 11 }),
  ),
  A26: createWarningSign(drawFigure(TUNNEL, 50, 59, 57)),
  A27: createWarningSign(
    drawRect(22, 65, 29, 8),
    applyTransform('rotate(16 57 56)', drawFigure(CAR_REAR, 57, 56, 27)),
    repeatShape(11, (index) => drawCircle(53 + index * 2.5, index % 2 ? 68 : 71.5, 1.5)),
  ),
  A28: createWarningSign(drawLine('M36 45L64 73M64 45L36 73', 10.5)),
  A29: createWarningSign(PRIORITY_ROAD, drawRect(32, 50, 36, 6)),
  'A29-left': SIDE_ROAD_LEFT,
  'A29-right': mirrorDrawing(SIDE_ROAD_LEFT),
  A30: createWarningSign(applyTransform('translate(50 56) scale(0.43)', ROUNDABOUT_ARROWS)),
  A31: createWarningSign(
    drawFigure(TRACTOR, 40, 63, 30),
    drawPath('M59 57H79L86 68H54V66H59Z'),
    drawRing(73, 72.5, 3.2, 2.6),
    drawRing(82.5, 72.5, 3.2, 2.6),
  ),
  A32: createWarningSign(drawFigure(HORSE_AND_CART, 50, 63, 52)),
  A33: createWarningSign(drawFigure(SNOWMOBILE, 50, 57, 47)),
  A34: createWarningSign(drawQueuedCar(41, 52), drawQueuedCar(52, 58), drawQueuedCar(63, 64)),
  A35: createWarningSign(
    repeatShape(5, (index) => drawPath(`M${32 + index * 8} 76V48l2 -3l2 3V76Z`)),
    drawLine('M30 51.5H70M30 71H70', 3.6),
  ),
  A36: createWarningSign(LOCOMOTIVE),
  A37: createWarningSign(TRAM),
  A38: createCountdownMarker(3),
  'A38-3': createCountdownMarker(3),
  'A38-2': createCountdownMarker(2),
  'A38-1': createCountdownMarker(1),
  A39: createDrawing(100, 70, CROSSBUCK),
  'A39-multiple': createDrawing(100, 92, drawCrossbuckArm(58, 30), CROSSBUCK),
  A40: createWarningSign(drawRoundLine('M50 35V68', 11)),
  A41: createWarningSign(applyTransform('rotate(105 49 56)', drawFigure(CAR_REAR, 49, 56, 37))),
};
