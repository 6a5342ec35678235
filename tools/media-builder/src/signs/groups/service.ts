import { BLACK, BLUE, WHITE } from '../colors';
import { CHARGING_CAR, CUP, drawWaves } from '../figures/objects';
import { HIKER, PEDESTRIAN } from '../figures/people';
import { MOTORHOME } from '../figures/vehicles';
import { createPanel, createServiceSign } from '../frames';
import {
  applyColor,
  applyTransform,
  drawCircle,
  drawEllipse,
  drawFigure,
  drawLabel,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  drawRoundLine,
  joinShapes,
  mirrorShapes,
} from '../shapes';
import type { SignGroup } from '../types';

const FUEL_PUMP = joinShapes(
  drawPath('M45 76V27Q45 23 49 23H69Q73 23 73 27V76ZM51 28V38H67V28Z'),
  drawRoundLine('M46 32Q36 31 33 39L25 62C24 71 35 71 37 64V46Q37 41 46 41', 3.6),
);
const CUTLERY = joinShapes(
  drawRoundLine('M37 37L71 71M62 38L29 71', 6),
  applyTransform('rotate(-45 35 35)', drawEllipse(35, 35, 7.5, 11.5)),
  applyTransform(
    'rotate(45 66 34)',
    drawRoundLine('M60.5 23V35Q66 44 71.5 35V23M66 23V40M61 35H71', 3),
  ),
);
const BED = joinShapes(
  drawRoundLine('M26 26V60M50 26V42M47 62V74M74 60V74', 7),
  drawPath('M26 30H50V41Q77 45 77 64H44L26 52Z'),
  drawPath('M30 42Q40 32 56 43Q44 40 36 48Z', WHITE),
);
const CABIN = drawPath('M50 29L77 48L74 53L69 50V70H31V50L26 53L23 48ZM42 50V57H58V50Z');
const SPRUCE = drawPath('M18 0L26 12H22L32 23H26L36 33H20V50H16V33H0L10 23H4L14 12H10Z');
const GROUND = drawRect(23, 70, 54, 4.5);

const DRAG_LIFT = joinShapes(
  drawCircle(35, 31, 4),
  drawRoundLine('M35 40L41 53', 9),
  drawRoundLine('M42 54L49 61L52 70M40 55L45 64L47 72', 4),
  drawRoundLine('M37 39L48 41L57 39M32 40L31 48', 3),
  drawLine('M79 20L44 51M33 77L72 64Q76 62 76 59M40 77L76 65M34 47L22 68M36 50L26 70', 1.2),
  drawRoundLine('M35 55L51 50', 1.6),
);
const GOLFER = joinShapes(
  drawCircle(54, 29, 4.2),
  drawRoundLine('M53 38L57 51', 9),
  drawRoundLine('M55 52L50 65L43 73M58 52L59 64L57 76H53', 5),
  drawRoundLine('M51 37L43 33L45 24L50 24', 3.2),
  drawRoundLine('M44 24L35 55L38 57', 1.4),
);
const FISH = joinShapes(
  drawPath(
    'M25 68L31 65L28 61Q36 54 46 53L45 47L54 49Q64 46 63 39Q55 35 53 27Q60 32 66 34L75 33Q70 38 71 42Q78 54 67 63L72 64L62 68Q46 73 40 71Z',
  ),
  drawCircle(34, 61, 1.4, WHITE),
  drawLine('M42 65Q62 62 68 46', 1, WHITE),
  drawLine('M40 22L29 63', 1),
);
const POTTER = joinShapes(
  drawCircle(55, 27, 4.5),
  drawPath(
    'M56 31Q66 31 68 46L70 67H55L56 44ZM32 44H42L40 48L41 53H33L34 48ZM25 54H49V57H39V74H45V77H29V74H35V57H25Z',
  ),
  drawRoundLine('M58 36L52 48L45 51M59 66V76H55M66 66V76H63', 3.6),
);

function drawServiceRow(figure: string, index: number): string {
  const top = 13 + index * 28;
  return (
    drawLine(`M14 ${top}h22v22h-22ZM42 ${top}h44v22h-44ZM64 ${top}v22`, 1.4) +
    drawFigure(figure, 25, top + 11, 16)
  );
}

export const SERVICE_SIGNS: SignGroup = {
  H1: createServiceSign(
    drawCircle(50, 33, 9),
    drawPath('M36 45H60V68Q60 71 64 71V74H36V71Q40 71 40 68V51Q40 48 36 48Z'),
  ),
  H2: createServiceSign(
    drawPath('M36 25L50 22H57V29H53V33H57V39H53V46H55V78H45V46H47V39H36V33H47V29H36Z'),
  ),
  H3: createServiceSign(FUEL_PUMP),
  H4: createServiceSign(
    drawLabel('CNG', 39, 36, 18),
    drawPath('M58 70V36Q58 33 61 33H74Q77 33 77 36V70ZM62 37V44H73V37Z', BLUE),
    drawRect(46, 39, 21, 38, WHITE),
    drawFigure(FUEL_PUMP, 48.5, 58, 37),
  ),
  H5: createServiceSign(drawFigure(CUP, 50, 50, 57)),
  H6: createServiceSign(CUTLERY),
  H7: createServiceSign(BED),
  H8: createServiceSign(
    GROUND,
    applyTransform('translate(22 33) scale(0.55 0.76)', SPRUCE),
    drawPath('M60 24L79 44H75V71H44V44H40ZM55 56V70H64V56Z'),
  ),
  H9: createServiceSign(
    drawFigure(CABIN, 37, 40, 32),
    drawFigure(CABIN, 65, 32, 25),
    drawFigure(CABIN, 59, 63, 40),
  ),
  H10: createServiceSign(CABIN),
  H11: createServiceSign(
    drawPath('M39 23H47L50 28L53 23H61L54 35L76 72H24L46 35ZM50 42L35 66H42L50 53L58 66H65Z'),
  ),
  H12: createServiceSign(
    drawPath(
      'M23 36Q24 32 50 32T77 36V55Q77 59 72 59H58C58 50 44 50 44 59H21V57H23ZM30 36V43H40V36ZM56 36V43H71V36Z',
    ),
    drawRing(51, 59, 3.6, 3.4),
    drawCircle(24, 62, 2),
    drawRect(21, 65, 58, 5),
  ),
  H13: createServiceSign(
    GROUND,
    drawFigure(SPRUCE, 57, 47, 48),
    drawLine('M23 61H40M31.5 61V71', 4.5),
  ),
  H14: createServiceSign(
    GROUND,
    drawPath(
      'M34 24H66L63 35H61V29H39V35H37ZM40 30H60V69H40ZM50 41C45 35 41 43 50 49C59 43 55 35 50 41Z',
    ),
  ),
  H15: createServiceSign(
    drawEllipse(50, 32, 8.5, 10.5),
    drawPath('M45 40H55V44Q66 46 69 52Q63 55 58 52T50 52T42 52T31 52Q34 46 45 44Z'),
    applyTransform('translate(22 0) scale(1.17 1)', drawWaves(0, 60, 4, 6), drawWaves(0, 72, 4, 6)),
  ),
  H16: createServiceSign(
    drawPath('M22 22H70V25H48Q30 28 34 38Q36 43 44 44Q27 50 25 60V78H22Z'),
    drawFigure(PEDESTRIAN, 35, 64, 23),
    drawFigure(PEDESTRIAN, 51, 57, 37),
    drawFigure(HIKER, 65, 55, 41),
  ),
  H17: createServiceSign(
    mirrorShapes(50, drawFigure(HIKER, 60, 50, 49), drawFigure(HIKER, 38, 53, 43)),
  ),
  H18: createServiceSign(
    drawLine('M20 30L80 20M45 26V32H39Q35 33 35 38V58H50', 1.3),
    drawCircle(41, 41, 3.8),
    drawRoundLine('M39 49V57', 8),
    drawRoundLine('M40 59H52L54 73H59', 4.6),
    drawRoundLine('M41 48L47 54H51', 3),
  ),
  H19: createServiceSign(DRAG_LIFT),
  H20: createServiceSign(GOLFER),
  H21: createServiceSign(FISH),
  H22: createServiceSign(
    drawLine(
      'M42 42V33A9 9 0 1 0 33 42H67A9 9 0 1 0 58 33V67A9 9 0 1 0 67 58H33A9 9 0 1 0 42 67Z',
      5,
    ),
  ),
  H23: createPanel(
    'blue',
    100,
    122,
    drawRect(8, 8, 84, 88),
    applyColor(BLACK, ...[FUEL_PUMP, CUTLERY, BED].map(drawServiceRow)),
    drawLabel('1 km', 50, 114, 19),
  ),
  H24: createServiceSign(
    drawLabel('B&B', 50, 44, 28),
    drawRoundLine('M25 57V76M75 51V76', 4),
    drawRect(25, 66, 50, 6),
    drawEllipse(45, 61.5, 16, 3.5),
    applyTransform('rotate(-40 66 60)', drawEllipse(66, 60, 5.5, 3.2)),
  ),
  H25: createServiceSign(
    drawLine('M24 22V78', 4),
    drawRoundLine('M25 39H72Q78 39 76 35M25 27L50 38', 3),
    drawLine('M42 40V49M66 40V49', 1.4),
    drawEllipse(54, 62, 24, 16.5),
    applyColor(WHITE, drawLabel('Gårds-', 54, 61, 13), drawLabel('butik', 54, 73, 13)),
  ),
  H26: createServiceSign(POTTER),
  H27: createServiceSign(drawFigure(CHARGING_CAR, 50, 55, 62)),
  H28: createServiceSign(drawFigure(MOTORHOME, 50, 50, 56)),
};
