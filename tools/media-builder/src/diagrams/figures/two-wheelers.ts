import {
  CHASSIS,
  drawGroundShadow,
  drawLimb,
  drawOpenWheel,
  drawWheel,
  GLASS,
  HEADLAMP,
  INDICATOR,
  METAL,
  SKIN,
  TAIL_LAMP,
  TROUSERS,
  TYRE,
  type Figure,
} from './parts';
import { INK, WHITE } from '../../drawing/colors';
import {
  drawBothSides,
  drawCircle,
  drawRect,
  fillPath,
  shadeColor,
  transformMarkup,
} from '../../drawing/shapes';

const JACKET = '#566273';
const HELMET_OUTLINE = { stroke: INK, 'stroke-width': 1.6 };

function drawHelmet(x: number, y: number, color: string): string {
  const helmet = [
    fillPath('M-15 4Q-18 -16 0 -17Q15 -17 17 -2L18 10Q16 16 8 15L-10 11Z', WHITE, HELMET_OUTLINE),
    fillPath('M1 -7H16L17.5 4L4 3Q-2 -1 1 -7Z', GLASS),
    drawLimb('M-11 -4Q-9 -12 2 -12', color, 3.5),
  ];
  return transformMarkup(helmet.join(''), { x, y });
}

function drawMotorcycle(color: string): string {
  return [
    drawGroundShadow(205),
    drawOpenWheel(-72, 32, 10),
    drawOpenWheel(73, 32, 9),
    drawLimb('M-72 -32L-20 -40', '#8792A0', 8),
    drawLimb('M-46 -38L-34 -70', TAIL_LAMP, 5),
    fillPath('M-28 -72H38L32 -40Q28 -22 12 -22H-16Q-28 -24 -28 -40Z', CHASSIS),
    drawLimb('M6 -60h20M5 -54h20M4 -48h20', '#8792A0', 2.2),
    drawCircle(-6, -37, 9, '#8792A0'),
    drawLimb('M30 -50Q40 -20 14 -19H-26', METAL, 4.5),
    drawLimb('M-30 -21L-70 -40', METAL, 10),
    drawLimb('M73 -32L42 -102', METAL, 6),
    drawLimb('M52 -62Q70 -74 92 -63', color, 5),
    fillPath(
      'M-98 -92L-52 -84L-14 -78Q-4 -102 20 -100Q36 -99 44 -88L40 -68L10 -66L-36 -64Z',
      color,
    ),
    fillPath('M-88 -96L-54 -92Q-34 -84 -10 -88L-14 -77Q-44 -75 -86 -88Z', INK),
    drawRect(-98, -89, 8, 6, TAIL_LAMP, 2),
    fillPath('M48 -106Q64 -102 68 -84L56 -76Z', color),
    fillPath('M62 -96Q68 -90 68 -83L60 -81Z', HEADLAMP),
    drawLimb('M43 -102L40 -109H29M42 -108L45 -122h5', INK, 3.5),
  ].join('');
}

function drawMotorcyclist(color: string): string {
  return [
    drawLimb('M-30 -94L8 -78L-12 -50', TROUSERS, 17),
    drawLimb('M-10 -54L-16 -42H0', INK, 11),
    drawLimb('M-29 -101L-10 -136', JACKET, 27),
    drawLimb('M-7 -136L9 -115L28 -111', shadeColor(JACKET, -0.25), 11),
    drawCircle(32, -110, 6, INK),
    drawHelmet(1, -161, color),
  ].join('');
}

function drawPassenger(): string {
  return [
    drawLimb('M-70 -104L-36 -92L-48 -64', '#3F679F', 16),
    drawLimb('M-47 -66L-50 -57H-37', INK, 10),
    drawLimb('M-69 -110L-54 -146', '#8A5A7A', 25),
    drawLimb('M-53 -145L-44 -122L-26 -114', '#6C445F', 10),
    drawHelmet(-45, -171, TAIL_LAMP),
  ].join('');
}

function drawMoped(color: string): string {
  return [
    drawGroundShadow(180),
    drawWheel(-60, 24),
    drawWheel(65, 24),
    drawLimb('M65 -24L42 -100', '#8792A0', 6),
    drawLimb('M-60 -25L-22 -27', CHASSIS, 14),
    fillPath(
      'M-90 -68Q-60 -76 -10 -70Q-16 -46 -4 -34H22Q36 -38 34 -60L32 -94H48Q62 -78 64 -56Q40 -50 35 -22H-22Q-34 -52 -78 -50Z',
      color,
    ),
    drawLimb('M46 -46Q64 -60 85 -44', shadeColor(color, -0.18), 7),
    drawLimb('M-20 -23H33', CHASSIS, 6),
    drawLimb('M-76 -79Q-46 -76 -14 -75', INK, 12),
    drawRect(-88, -65, 7, 8, TAIL_LAMP, 2),
    drawRect(42, -103, 24, 15, color, 7),
    drawRect(52, -103, 6, 10, HEADLAMP, 3),
    drawLimb('M36 -106H25M39 -110L37 -126h5', INK, 3.5),
  ].join('');
}

function drawMopedRider(color: string): string {
  return [
    drawLimb('M-32 -89L8 -84L8 -46', TROUSERS, 16),
    drawLimb('M6 -39H21', INK, 10),
    drawLimb('M-32 -96L-25 -134', JACKET, 26),
    drawLimb('M-23 -134L-4 -113L21 -108', shadeColor(JACKET, -0.25), 11),
    drawCircle(25, -107, 5.5, INK),
    drawHelmet(-20, -161, color),
  ].join('');
}

function drawCyclist(color: string): string {
  return [
    drawGroundShadow(175),
    drawLimb('M-24 -100L-4 -66L-18 -24', shadeColor(TROUSERS, -0.3), 13),
    drawOpenWheel(-55, 34, 4),
    drawOpenWheel(55, 34, 4),
    drawLimb('M-55 -34L-8 -30L38 -84H-22ZM-8 -30L-25 -94M55 -34L33 -104', '#0F766E', 4.5),
    drawLimb('M-24 -102L12 -82L2 -46', TROUSERS, 14),
    drawLimb('M0 -40H14M33 -104H24', INK, 7),
    drawLimb('M-24 -108L-8 -142', color, 24),
    drawLimb('M-6 -142L10 -120L27 -108', shadeColor(color, -0.2), 9),
    drawCircle(3, -165, 12, SKIN),
    fillPath('M-13 -165Q-12 -182 4 -181Q16 -180 19 -168Z', WHITE, HELMET_OUTLINE),
  ].join('');
}

function drawMotorcycleRear(color: string): string {
  return [
    drawRect(0, -31, 19, 62, TYRE, 9),
    drawCircle(21, -38, 7, METAL),
    drawBothSides(
      (side) =>
        drawLimb(`M${side * 12} -96L${side * 27} -78L${side * 23} -52`, TROUSERS, 14) +
        drawLimb(`M${side * 23} -54v8`, INK, 12),
    ),
    drawLimb('M-40 -112H40M-32 -112L-38 -134h-5M32 -112L38 -134h5', INK, 4),
    drawLimb('M-35 -113L-20 -141H20L35 -113', shadeColor(JACKET, -0.25), 12),
    drawRect(0, -121, 42, 58, JACKET, 14),
    fillPath('M-18 -92H18L11 -60H-11Z', color),
    drawRect(0, -82, 20, 7, TAIL_LAMP, 3),
    drawBothSides((side) => drawCircle(side * 18, -70, 3.5, INDICATOR)),
    drawRect(0, -62, 18, 13, WHITE, 2, HELMET_OUTLINE),
    drawCircle(0, -163, 16, WHITE, HELMET_OUTLINE),
    drawLimb('M0 -176V-152', color, 5),
  ].join('');
}

/** At 100 units per metre. */
export const TWO_WHEELERS: Record<string, Figure> = {
  'motorcycle-side': { width: 210, draw: drawMotorcycle },
  'motorcycle-rider-side': {
    width: 210,
    draw: (color) => drawMotorcycle(color) + drawMotorcyclist(color),
  },
  'motorcycle-passenger-side': {
    width: 210,
    draw: (color) => drawMotorcycle(color) + drawMotorcyclist(color) + drawPassenger(),
  },
  'motorcycle-rider-rear': { width: 90, draw: drawMotorcycleRear },
  'moped-side': { width: 180, draw: drawMoped },
  'moped-rider-side': { width: 180, draw: (color) => drawMoped(color) + drawMopedRider(color) },
  'cyclist-side': { width: 180, draw: drawCyclist },
  helmet: { width: 36, draw: (color) => drawHelmet(-1, 0, color) },
};
