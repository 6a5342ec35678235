import {
  CHASSIS,
  drawGroundShadow,
  drawLimb,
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
  strokePath,
} from '../../drawing/shapes';
import { sampleRange } from '../../geometry/vector';

const HAIR = '#5A3B26';

function drawCarEnd(color: string, lampColor: string): string {
  return [
    drawGroundShadow(200),
    drawBothSides(
      (side) =>
        drawRect(side * 72, -20, 26, 40, TYRE, 7) +
        drawRect(side * 90, -100, 20, 12, shadeColor(color, -0.22), 5),
    ),
    fillPath(
      'M-90 -30V-72Q-90 -86 -79 -95L-63 -136Q-60 -145 -48 -146Q0 -150 48 -146Q60 -145 63 -136L79 -95Q90 -86 90 -72V-30Q90 -20 80 -20H-80Q-90 -20 -90 -30Z',
      color,
    ),
    fillPath('M-69 -98L-56 -133Q-55 -137 -48 -137H48Q55 -137 56 -133L69 -98Z', GLASS),
    drawRect(0, -27, 172, 14, CHASSIS, 6),
    drawBothSides(
      (side) =>
        drawRect(side * 62, -74, 46, 20, INK, 8) +
        drawRect(side * 56, -74, 29, 15, lampColor, 6) +
        drawRect(side * 77, -74, 11, 15, INDICATOR, 5),
    ),
    drawRect(0, -45, 52, 13, WHITE, 2),
    drawRect(-23, -45, 6, 13, '#1F5FD0', 1),
  ].join('');
}

function drawTruckEnd(fill: string, lampColor: string): string {
  return [
    drawGroundShadow(270),
    drawBothSides((side) => drawRect(side * 96, -40, 50, 80, TYRE, 10)),
    drawRect(0, -205, 250, 250, fill, 14, { stroke: shadeColor(fill, -0.3), 'stroke-width': 4 }),
    drawRect(0, -66, 250, 36, CHASSIS, 6),
    drawBothSides(
      (side) =>
        drawRect(side * 84, -66, 34, 18, lampColor, 5) +
        drawRect(side * 111, -66, 14, 18, INDICATOR, 5),
    ),
    drawRect(0, -66, 54, 14, WHITE, 2),
  ].join('');
}

function drawStandingPerson(color: string): string {
  return [
    drawGroundShadow(60),
    drawBothSides(
      (side) =>
        drawLimb(`M${side * 9} -88L${side * 10} -12`, TROUSERS, 16) +
        drawLimb(`M${side * 8} -5h${side * 9}`, INK, 10),
    ),
    drawBothSides(
      (side) =>
        drawLimb(`M${side * 19} -136L${side * 26} -92`, shadeColor(color, -0.18), 11) +
        drawCircle(side * 26.5, -85, 5.5, SKIN),
    ),
    drawRect(0, -147, 10, 12, SKIN),
    drawRect(0, -113, 40, 62, color, 11),
    drawCircle(0, -161, 13, SKIN),
    fillPath('M-13.5 -160Q-15 -176 0 -176Q15 -176 13.5 -160Q6 -170 -13.5 -163Z', HAIR),
  ].join('');
}

function drawProfileHead(x: number, y: number): string {
  return (
    drawCircle(x, y, 13, SKIN) +
    drawCircle(x + 13, y + 1, 2.6, SKIN) +
    fillPath(`M${x - 10} ${y + 9}q-10 -22 9 -24q12 0 14 9q-14 -1 -16 7Z`, HAIR)
  );
}

function drawWalkingPerson(color: string): string {
  return [
    drawGroundShadow(80),
    drawLimb('M2 -134L14 -110L30 -98', shadeColor(color, -0.3), 10),
    drawLimb('M-2 -86L-10 -48L-30 -14', shadeColor(TROUSERS, -0.25), 16),
    drawLimb('M0 -86L16 -50L22 -12', TROUSERS, 16),
    drawLimb('M20 -5H35M-34 -11L-22 -5', INK, 10),
    drawLimb('M0 -94L2 -131', color, 29),
    drawLimb('M1 -133L-13 -110L-15 -92', shadeColor(color, -0.18), 11),
    drawCircle(-15, -85, 5.5, SKIN),
    drawProfileHead(5, -160),
  ].join('');
}

function drawSeat(): string {
  return (
    drawLimb('M-46 -88L-50 -108', METAL, 3) +
    drawLimb('M-50 -106L-52 -120', CHASSIS, 15) +
    drawRect(-8, -7, 46, 14, '#8792A0', 2) +
    drawLimb('M-46 -84L-34 -20L16 -25', CHASSIS, 18)
  );
}

function drawSeatedDriver(color: string): string {
  return [
    drawSeat(),
    drawLimb('M30 -80L58 -68', CHASSIS, 7),
    drawLimb('M36 -98L24 -62', INK, 6),
    drawLimb('M-16 -38L28 -46L56 -14', TROUSERS, 17),
    drawLimb('M57 -8L70 -20', INK, 10),
    drawLimb('M-27 -96L-28 -108', SKIN, 10),
    drawLimb('M-16 -44L-24 -86', color, 27),
    drawLimb('M-35 -99Q-6 -82 -8 -56L-24 -32M-24 -32L-4 -47', INK, 4.5),
    drawLimb('M-22 -86L2 -70L26 -82', shadeColor(color, -0.18), 11),
    drawCircle(30, -84, 5.5, SKIN),
    drawProfileHead(-28, -114),
  ].join('');
}

function drawTread(grooveWidth: number): string {
  const sipes = sampleRange(-56, 64, 15).map(
    (y) => `M-48 ${y}l24 -7M48 ${y}l-24 -7M-24 ${y - 2}l17 -7M24 ${y - 2}l-17 -7`,
  );
  return (
    drawRect(0, 0, 100, 150, '#454E5A', 18) +
    strokePath('M-24 -75V75M0 -75V75M24 -75V75', '#0E1116', grooveWidth) +
    strokePath(sipes.join(''), '#0E1116', grooveWidth / 2)
  );
}

function drawStuds(): string {
  return sampleRange(-52, 53, 15)
    .map((y, index) =>
      drawBothSides((side) => drawCircle(side * (index % 2 ? 13 : 38), y, 2.6, WHITE)),
    )
    .join('');
}

/** At 100 units per metre, except for the wheel, the treads and the steering wheel. */
export const DETAILS: Record<string, Figure> = {
  'car-front': {
    width: 200,
    draw: (color) =>
      drawCarEnd(color, HEADLAMP) +
      drawRect(0, -71, 66, 18, INK, 6) +
      strokePath('M-27 -74H27M-27 -68H27', '#8792A0', 1.6),
  },
  'car-rear': {
    width: 200,
    draw: (color) =>
      drawCarEnd(color, TAIL_LAMP) +
      drawRect(0, -142, 30, 4, TAIL_LAMP, 2) +
      drawBothSides((side) => drawRect(side * 46, -74, 9, 9, WHITE, 3)),
  },
  'truck-front': {
    width: 300,
    draw: (color) =>
      drawTruckEnd(color, HEADLAMP) +
      drawRect(0, -250, 220, 86, GLASS, 10) +
      drawLimb('M-70 -166H70M-66 -140H66M-62 -114H62', INK, 14) +
      drawBothSides((side) => drawRect(side * 139, -252, 20, 56, INK, 7)),
  },
  'truck-rear': {
    width: 300,
    draw: () =>
      drawTruckEnd(WHITE, TAIL_LAMP) +
      strokePath('M0 -328V-84M-30 -320V-92M30 -320V-92', '#9AA4B1', 4),
  },
  person: { width: 64, draw: drawStandingPerson },
  'person-walking': { width: 80, draw: drawWalkingPerson },
  'seat-side': { width: 150, draw: drawSeat },
  'driver-side': { width: 150, draw: drawSeatedDriver },
  wheel: {
    width: 100,
    draw: () =>
      drawWheel(0, 50, 0) + drawCircle(0, 0, 42, 'none', { stroke: CHASSIS, 'stroke-width': 1.5 }),
  },
  tread: { width: 100, draw: () => drawTread(6) },
  'tread-worn': { width: 100, draw: () => drawTread(1.2) },
  'tread-studded': { width: 100, draw: () => drawTread(7) + drawStuds() },
  'steering-wheel': {
    width: 100,
    draw: () =>
      strokePath('M-44 -2H44M0 0V44', CHASSIS, 14) +
      drawCircle(0, 0, 45, 'none', { stroke: TYRE, 'stroke-width': 10 }) +
      drawRect(0, 2, 38, 32, TYRE, 13) +
      drawCircle(0, 1, 5, METAL),
  },
};
