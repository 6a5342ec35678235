import {
  CHASSIS,
  drawGroundShadow,
  drawLimb,
  drawWheel,
  GLASS,
  HEADLAMP,
  INDICATOR,
  METAL,
  TAIL_LAMP,
  type Figure,
} from './parts';
import { COLORS, INK, WHITE } from '../../drawing/colors';
import {
  drawCircle,
  drawRect,
  fillPath,
  shadeColor,
  strokePath,
  transformMarkup,
} from '../../drawing/shapes';

const PANEL_OUTLINE = { stroke: '#9AA4B1', 'stroke-width': 2.5 };

function drawArchedWheel(x: number, radius: number): string {
  const archRadius = radius + 3.5;
  return (
    fillPath(
      `M${x - archRadius} ${5 - radius}v-5a${archRadius} ${archRadius} 0 0 1 ${2 * archRadius} 0v5Z`,
      '#0E1116',
    ) + drawWheel(x, radius)
  );
}

function drawCar(color: string): string {
  const darkColor = shadeColor(color, -0.22);
  return [
    drawGroundShadow(220),
    fillPath(
      'M-110 -30L-107 -46Q-106 -50 -101 -54L-88 -68Q-84 -72 -74 -73Q-30 -77 6 -73Q14 -72 22 -67L50 -50Q84 -47 101 -40Q109 -36 110 -27L109 -17Q108 -12 102 -12H-100Q-110 -13 -110 -22Z',
      color,
    ),
    fillPath('M-109 -20H109Q109 -12 102 -12H-100Q-108 -13 -109 -20Z', darkColor),
    fillPath('M-86 -52L-76 -65Q-74 -68 -68 -68Q-30 -71 4 -68Q11 -67 17 -63L40 -49Z', GLASS),
    strokePath('M-19 -71L-17 -49M-60 -70L-64 -50', color, 4),
    strokePath('M-17 -49V-20M41 -48Q45 -34 41 -20M-64 -50L-56 -39', darkColor, 1),
    drawLimb('M-11 -43h8M-54 -44h8', darkColor, 2.4),
    drawRect(35, -51, 10, 6, darkColor, 3),
    fillPath('M90 -41Q103 -39 107 -32L94 -34Z', HEADLAMP),
    fillPath('M-107 -47H-96L-99 -39H-108.5Z', TAIL_LAMP),
    drawArchedWheel(-68, 17),
    drawArchedWheel(68, 17),
  ].join('');
}

function drawVan(color: string): string {
  return [
    drawGroundShadow(270),
    fillPath(
      'M-135 -20V-106Q-135 -116 -125 -116H52Q64 -116 71 -107L100 -68Q128 -61 133 -50L135 -20Z',
      color,
    ),
    drawRect(0, -20, 270, 14, CHASSIS, 4),
    fillPath('M36 -103H58Q63 -103 66 -98L88 -67L36 -70Z', GLASS),
    strokePath('M28 -110V-28M-40 -110V-28M-128 -66H22M36 -59h11', shadeColor(color, -0.22), 1.6),
    fillPath('M114 -60Q128 -57 131 -48L116 -50Z', HEADLAMP),
    drawRect(-132, -50, 6, 24, TAIL_LAMP, 2),
    drawArchedWheel(-78, 18),
    drawArchedWheel(88, 18),
  ].join('');
}

function drawTruckCab(frontX: number, color: string): string {
  const cab = [
    fillPath('M-100 -24V-152Q-100 -160 -92 -160H-26Q-12 -160 -9 -146L0 -92V-24Z', color),
    fillPath('M-64 -138H-17L-10 -92L-64 -98Z', GLASS),
    strokePath('M-72 -144V-62M-62 -84h13', shadeColor(color, -0.22), 2.4),
    drawRect(-50, -30, 102, 20, CHASSIS, 4),
    drawRect(-6, -50, 12, 11, HEADLAMP, 2),
    drawRect(-12, -120, 7, 26, INK, 3),
    drawArchedWheel(-58, 26),
  ];
  return transformMarkup(cab.join(''), { x: frontX, y: 0 });
}

function drawPlatform(x: number, length: number, axles: number[]): string {
  return (
    drawRect(x, -46, length - 10, 16, CHASSIS) +
    drawRect(x, -60, length, 10, '#8792A0', 2) +
    drawRect(x - length / 2 + 5, -46, 8, 12, TAIL_LAMP, 2) +
    axles.map((axleX) => drawWheel(axleX, 26)).join('')
  );
}

function drawCargoBox(x: number, length: number, color: string): string {
  return (
    drawRect(x, -125, length, 120, WHITE, 4, PANEL_OUTLINE) +
    drawRect(x, -84, length - 3, 12, color)
  );
}

function drawFlatbed(color: string): string {
  return (
    drawGroundShadow(425) +
    drawRect(105, -46, 30, 16, CHASSIS) +
    drawPlatform(-54, 316, [-136, -78]) +
    drawRect(50, -33, 66, 26, METAL, 8) +
    drawRect(100, -110, 8, 92, '#8792A0', 2) +
    drawTruckCab(212, color)
  );
}

function drawBus(color: string): string {
  return [
    drawGroundShadow(550),
    drawRect(-80, -154, 130, 14, METAL, 6),
    drawRect(0, -85, 550, 134, color, 16),
    strokePath('M-258 -107H215', GLASS, 52, { 'stroke-dasharray': '72 6' }),
    ...[-20, 236].map(
      (x) =>
        drawRect(x, -79, 56, 108, GLASS, 4, { stroke: METAL, 'stroke-width': 2.5 }) +
        strokePath(`M${x} -133V-25`, METAL, 2.5),
    ),
    drawRect(271, -42, 8, 12, HEADLAMP, 2),
    drawRect(-271, -52, 8, 22, TAIL_LAMP, 2),
    drawArchedWheel(-140, 24),
    drawArchedWheel(160, 24),
  ].join('');
}

function drawTractor(color: string): string {
  return [
    drawGroundShadow(210),
    drawRect(15, -44, 140, 24, CHASSIS, 4),
    drawLimb('M26 -80V-128', CHASSIS, 6),
    fillPath('M0 -86L88 -78Q100 -76 100 -64V-48H0Z', color),
    fillPath('M-72 -70L-64 -132H0L12 -82V-52H-40Z', GLASS),
    strokePath('M-32 -132V-70', CHASSIS, 5),
    drawRect(-32, -135, 82, 11, color, 5),
    drawRect(-55, -145, 9, 10, INDICATOR, 3),
    drawLimb('M-104 -66Q-88 -96 -56 -94Q-18 -90 -10 -50', color, 9),
    drawWheel(-60, 43),
    drawWheel(70, 30),
  ].join('');
}

function drawDrawbar(startX: number, endX: number): string {
  return drawLimb(`M${startX} -25H${endX - 3}`, CHASSIS, 5) + drawCircle(endX - 4, -25, 4.5, INK);
}

/** Vehicles that face right, at 50 units per metre. */
export const SIDE_VIEWS: Record<string, Figure> = {
  'car-side': { width: 220, draw: drawCar },
  'van-side': { width: 270, draw: drawVan },
  'flatbed-side': { width: 425, draw: drawFlatbed },
  'truck-side': { width: 425, draw: (color) => drawFlatbed(color) + drawCargoBox(-54, 316, color) },
  'semi-side': {
    width: 800,
    draw: (color) =>
      drawGroundShadow(800) +
      drawRect(225, -38, 190, 16, CHASSIS) +
      drawPlatform(-60, 680, [-300, -242, -184, 175]) +
      drawCargoBox(-60, 680, color) +
      drawTruckCab(400, color),
  },
  'heavy-trailer-side': {
    width: 500,
    draw: (color) =>
      drawGroundShadow(480) +
      drawLimb('M130 -40H246', CHASSIS, 8) +
      drawPlatform(-38, 424, [-185, -127, 115]) +
      drawCargoBox(-38, 424, color),
  },
  'bus-side': { width: 550, draw: drawBus },
  'tractor-side': { width: 210, draw: drawTractor },
  'trailer-side': {
    width: 180,
    draw: () =>
      drawGroundShadow(160) +
      drawDrawbar(-80, 90) +
      drawRect(-25, -38, 130, 24, METAL, 2, PANEL_OUTLINE) +
      strokePath('M-88 -38H38', '#9AA4B1', 1.5) +
      drawRect(-87, -26, 7, 6, TAIL_LAMP, 1) +
      drawArchedWheel(-28, 15),
  },
  'caravan-side': {
    width: 300,
    draw: (color) =>
      [
        drawGroundShadow(280),
        drawDrawbar(80, 150),
        fillPath(
          'M-148 -22V-104Q-148 -126 -126 -126H56Q88 -126 98 -84L102 -40Q102 -22 88 -22Z',
          WHITE,
          PANEL_OUTLINE,
        ),
        drawRect(-23, -54, 246, 8, color),
        ...[-96, 48].map((x) => drawRect(x, -88, 58, 30, GLASS, 7)),
        drawRect(-14, -74, 34, 78, COLORS.white, 6, PANEL_OUTLINE),
        drawArchedWheel(-44, 16),
      ].join(''),
  },
};
