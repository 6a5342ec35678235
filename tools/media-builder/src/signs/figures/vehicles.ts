/** Vehicle silhouettes. A side view faces left. */
import { FIGURE_COLOR } from '../../svg/figure';
import { loadIcon } from '../../svg/icons';
import { ORANGE } from '../colors';
import {
  applyTransform,
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  drawRoundLine,
  joinShapes,
  repeatShape,
} from '../shapes';

function drawWheels(y: number, radius: number, ...positions: number[]): string {
  return positions.map((x) => drawCircle(x, y, radius)).join('');
}

const CAR_OUTLINE =
  'M24 3Q50 -2 76 3Q80 4 82 9L90 30Q100 35 100 46L97 68H94V78Q94 85 86 85Q78 85 78 78V68H22V78Q22 85 14 85Q6 85 6 78V68H3L0 46Q0 35 10 30L18 9Q20 4 24 3ZM26 9L18 30H82L74 9Q50 5 26 9Z';
const HEADLIGHTS = 'M7 46a8 8 0 1 0 16 0a8 8 0 1 0 -16 0ZM77 46a8 8 0 1 0 16 0a8 8 0 1 0 -16 0Z';

export const CAR_REAR = drawPath(CAR_OUTLINE);
export const CAR_FRONT = drawPath(`${CAR_OUTLINE}${HEADLIGHTS}M28 60Q30 51 40 51H60Q70 51 72 60Z`);
export const CAR = joinShapes(
  drawPath(
    'M0 19Q1 14 10 13L31 11L42 2Q44 0 50 0H64Q69 0 72 4L77 11L95 13Q100 14 100 20V29L96 31H4ZM36 12H52V4H46ZM56 12H71L66 4H56Z',
  ),
  drawWheels(31, 8, 19, 78),
);
export const TRUCK = joinShapes(
  drawPath('M30 2Q30 0 32 0H98Q100 0 100 2V43H0V30L4 16Q5 13 9 13H27V25H30ZM9 18L6 28H22V18Z'),
  drawWheels(45, 8.5, 15, 63, 83),
);
const TRAILER = joinShapes(
  drawRect(0, 0, 78, 43, FIGURE_COLOR, 2),
  drawRect(-17, 37, 20, 6),
  drawWheels(45, 8.5, 14, 64),
);
export const TRUCK_WITH_TRAILER = TRUCK + applyTransform('translate(115 0)', TRAILER);
export const LONG_ROAD_TRAIN = TRUCK_WITH_TRAILER + applyTransform('translate(208 0)', TRAILER);
export const TRUCK_REAR = drawPath(
  'M4 5Q4 0 9 0H61Q66 0 66 5V54L70 58V86H65V95Q59 103 52 95V86H18V95Q11 103 5 95V86H0V58L4 54Z',
);
export const BUS = joinShapes(
  drawPath(
    `M9 0H96Q100 0 100 4V28Q100 31 96 31H3Q0 31 0 27V17L4 4Q5 0 9 0ZM8 6L5 15H15V6Z${repeatShape(5, (index) => `M${18 + index * 16} 6h13v9h-13Z`)}`,
  ),
  drawWheels(32, 7.5, 16, 77),
);
export const TRACTOR = joinShapes(
  drawPath(
    'M44 0H76Q82 0 83 7L88 42Q99 48 99 62H96C90 36 46 36 42 70H32Q22 56 2 62V44Q2 39 8 39H15V29H17V21H20V29H22V39H36L40 5Q40 0 44 0ZM45 5L41 39H57V5ZM62 5V38H82L78 7L76 5Z',
  ),
  drawRing(69, 71, 19, 10),
  drawCircle(69, 71, 11),
  drawRing(16, 79, 11.5, 8),
  drawCircle(16, 79, 5),
);
export const BICYCLE = joinShapes(
  drawRing(19, 42, 17.5, 3.4),
  drawRing(81, 42, 17.5, 3.4),
  drawCircle(55, 43, 5),
  drawRoundLine(
    'M19 42L27 32L35 12Q31 3 42 2M33 17H65L81 42H55L32 21M55 43L68 8M55 43L57 53H53H61',
    3.2,
  ),
  drawPath('M59 6L75 4Q77 10 69 10Z'),
);
export const MOPED = joinShapes(
  drawRing(18, 44, 15, 5),
  drawRing(82, 44, 15, 5),
  drawRoundLine('M18 44L35 14Q27 1 38 2L47 6M6 27Q24 17 37 36M66 30Q84 17 99 33M58 47H90', 4),
  drawPath('M31 15L48 17L60 27L64 19H90Q93 25 86 27L74 29L82 44L64 44L60 52H44L40 36Z'),
  drawCircle(26, 15, 4),
);
export const MOTORCYCLE = joinShapes(
  drawRing(16, 46, 12, 7),
  drawRing(82, 46, 12, 7),
  drawRoundLine('M16 46L30 14L40 10M8 29Q22 24 31 38M60 50H97', 4.5),
  drawPath(
    'M20 14H29L31 20Q44 13 55 23L70 24L76 20H96L98 28L86 31L82 45L66 47L62 54H42L28 28L20 24Z',
  ),
);
export const MOTORCYCLIST = joinShapes(
  MOTORCYCLE,
  drawCircle(45, -7, 7.5),
  drawRoundLine('M53 5L66 20', 15),
  drawRoundLine('M51 5L45 14L36 14', 6),
);
export const CARAVAN = joinShapes(
  drawPath('M26 0H90Q95 0 96 6L100 20V34H73C73 17 47 17 47 34H0V30H15L17 14L21 4Q22 0 26 0Z'),
  drawRing(60, 34, 6.5, 5),
  drawRect(3, 32, 3, 8),
);
export const CAR_WITH_TRAILER = CAR + applyTransform('translate(98 -4)', CARAVAN);
export const MOTORHOME = joinShapes(
  drawPath(
    'M10 0H44L56 5H97Q100 5 100 8V45H86C86 32 62 32 62 45H30C30 32 6 32 6 45H0V33L9 28L14 15H10Q4 15 4 8Q4 0 10 0ZM13 5V10H33V5ZM18 18L13 29H31V18ZM41 15V29H63V15ZM78 15V29H93V15Z',
  ),
  drawRing(18, 46, 6, 5),
  drawRing(74, 46, 6, 5),
);
export const SNOWMOBILE = loadIcon('mapillary:regulatory--snowmobiles-only--g1', '#ffffff');
export const AEROPLANE = drawPath(
  'M0 43Q8 36 20 36H33L60 0H71L54 36L84 39L92 26H99L95 43L99 60H92L84 47L54 50L71 86H60L33 50H20Q8 50 0 43Z',
);
export const DANGEROUS_GOODS = joinShapes(
  drawPath('M0 12Q0 0 12 0H66Q78 0 78 12V70H0Z'),
  drawRect(13, 13, 52, 42, ORANGE),
  drawLine('M7 75V100M17 75V100M61 75V100M71 75V100', 8),
  drawLine('M17 87H61', 6),
  drawCircle(39, 87, 7),
);
export const PASSENGER_FERRY = joinShapes(
  drawPath(
    'M0 29H80L83 25H100L92 43Q85 39 78 43Q70 46 62 42Q55 39 47 43Q39 46 31 42Q23 39 16 43Q8 45 1 42Z',
  ),
  drawLine('M9 1H95M20 1L17 30M52 1L50 30M84 1L82 28M93 1L95 26', 2.2),
  drawCircle(37, 8, 3),
  drawCircle(62, 9, 3),
  drawCircle(73, 22, 2.6),
  drawRoundLine('M36 15V29M31 14V18M73 28V30', 6),
  drawPath('M60 12H64L69 30H55Z'),
);
