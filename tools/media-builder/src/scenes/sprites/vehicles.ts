import { COLORS, INK, WHITE } from '../../drawing/colors';
import {
  drawBothSides,
  drawCircle,
  drawRect,
  fillPath,
  ROUND_ENDS,
  shadeColor,
  strokePath,
  transformMarkup,
} from '../../drawing/shapes';
import { sampleRange } from '../../geometry/vector';
import { ROAD_USER_TYPES, TRAILER_TYPES, type TrailerType } from '../road-user-types';
import type { Sprite } from './sprite';

const CARGO_COLOR = '#E9EDF1';
const POLICE_BLUE = '#1F5FD0';
const SIGNAL_YELLOW = '#E6EE3A';

function drawBody(length: number, width: number, color: string, radius: number): string {
  return drawRect(0, 0, length, width, color, radius, {
    stroke: shadeColor(color, -0.3),
    'stroke-width': 0.05,
  });
}

function drawMirrors(x: number, bodyWidth: number, color: string): string {
  return drawRect(x, 0, 0.28, bodyWidth + 0.55, color, 0.12);
}

function drawLampPair(x: number, y: number, color: string): string {
  return drawBothSides((side) => drawRect(x, side * y, 0.18, 0.46, color, 0.09));
}

function drawLamps(length: number, y: number): string {
  return drawLampPair(length / 2 - 0.17, y, WHITE) + drawLampPair(0.15 - length / 2, y, '#B81D1D');
}

function drawCar(color: string): string {
  return [
    drawMirrors(0.68, 1.95, color),
    drawBody(4.4, 1.95, color, 0.68),
    fillPath('M0.9 -0.8Q1.4 0 0.9 0.8L-1.6 0.74Q-1.9 0 -1.6 -0.74Z', INK),
    strokePath(
      'M0.92 -0.82L0.3 -0.6M0.92 0.82L0.3 0.6M-1.62 -0.76L-1.1 -0.58M-1.62 0.76L-1.1 0.58',
      color,
      0.1,
    ),
    drawRect(-0.42, 0, 1.6, 1.28, shadeColor(color, 0.14), 0.22),
    drawLamps(4.4, 0.52),
  ].join('');
}

function drawVan(color: string): string {
  return [
    drawMirrors(1.45, 2.1, INK),
    drawBody(5.4, 2.1, color, 0.45),
    fillPath('M1.8 -0.9Q2.15 0 1.8 0.9L1.15 0.8V-0.8Z', INK),
    drawRect(-0.75, 0, 3.4, 1.7, shadeColor(color, 0.16), 0.15),
    strokePath('M-2.2 -0.45H0.6M-2.2 0H0.6M-2.2 0.45H0.6', shadeColor(color, -0.12), 0.08),
    drawLamps(5.4, 0.65),
  ].join('');
}

function drawCab(frontX: number, color: string): string {
  const cab = [
    drawMirrors(0.55, 2.6, INK),
    drawBody(2.2, 2.45, color, 0.38),
    fillPath('M0.85 -1.05Q1.02 0 0.85 1.05L0.42 0.98V-0.98Z', INK),
    drawRect(-0.35, 0, 1.15, 1.8, shadeColor(color, 0.2), 0.2),
  ];
  return transformMarkup(cab.join(''), { x: frontX - 1.1, y: 0 });
}

function drawCargoBox(x: number, length: number, color: string): string {
  const ribs = sampleRange(0.9 - length / 2, length / 2 - 0.9, 1.1).map(
    (ribX) => `M${ribX.toFixed(2)} -0.95v1.9`,
  );
  const box =
    drawBody(length, 2.5, color, 0.14) +
    drawRect(0, 0, length - 0.4, 2.1, CARGO_COLOR, 0.08) +
    strokePath(ribs.join(''), '#CBD2DA', 0.08);
  return transformMarkup(box, { x, y: 0 });
}

function drawTruck(color: string): string {
  return drawRect(1.8, 0, 1, 1.4, INK) + drawCab(4.25, color) + drawCargoBox(-1.22, 6.05, color);
}

function drawBus(color: string): string {
  return [
    drawMirrors(5, 2.6, INK),
    drawBody(11, 2.5, color, 0.45),
    fillPath('M5.15 -1.08Q5.4 0 5.15 1.08L4.6 1V-1ZM-5.25 -0.9h0.3v1.8h-0.3Z', INK),
    strokePath('M-4.6 -1.08H4.3M-4.6 1.08H4.3', INK, 0.17, { 'stroke-dasharray': '1.3 0.2' }),
    drawRect(-2.6, 0, 2.6, 1.4, CARGO_COLOR, 0.25),
    ...[0.4, 2.9].map((x) => drawRect(x, 0, 0.95, 0.95, shadeColor(color, 0.35), 0.12)),
  ].join('');
}

function drawRailCar(length: number, width: number, color: string): string {
  return [
    drawBody(length, width, color, 0.95),
    drawRect(0, 0, length - 0.7, width - 0.4, INK, 0.75),
    drawRect(0, 0, length - 2.2, width - 0.7, shadeColor(color, 0.15), 0.3),
    drawBothSides(
      (side) =>
        drawRect((side * length) / 3.3, 0, 2.4, 1.2, CARGO_COLOR, 0.15) +
        drawRect((side * length) / 6.5, 0, 0.35, width, INK),
    ),
    strokePath('M-1 0L0 -0.55L1 0L0 0.55ZM0 -0.85V0.85', INK, 0.1),
  ].join('');
}

function drawTractor(color: string): string {
  return [
    drawBothSides(
      (side) =>
        drawRect(-1.1, side * 0.86, 1.9, 0.6, '#14181E', 0.2) +
        drawRect(1.3, side * 0.8, 1.2, 0.45, '#14181E', 0.16),
    ),
    drawRect(0.9, 0, 2.4, 1, color, 0.3),
    strokePath('M0.8 -0.2H1.8M0.8 0.2H1.8', shadeColor(color, -0.3), 0.09),
    drawRect(-1.1, 0, 1.1, 2.1, shadeColor(color, -0.15), 0.15),
    drawRect(-0.7, 0, 2, 1.4, INK, 0.25),
    drawRect(-0.8, 0, 1.45, 1.25, CARGO_COLOR, 0.2),
    drawCircle(-1.2, -0.35, 0.17, COLORS.orange),
  ].join('');
}

function drawEmergencyLivery(halfLength: number, y: number, color: string): string {
  const pathData = drawBothSides((side) => `M${-halfLength} ${side * y}H${halfLength}`);
  return (
    strokePath(pathData, SIGNAL_YELLOW, 0.24) +
    strokePath(pathData, color, 0.24, { 'stroke-dasharray': '0.45 0.45' })
  );
}

function drawLightBar(x: number): string {
  return drawRect(x, 0, 0.4, 1.4, POLICE_BLUE, 0.15);
}

export const VEHICLE_SPRITES = {
  car: ({ color }) => drawCar(color),
  van: ({ color }) => drawVan(color),
  truck: ({ color }) => drawTruck(color),
  semiTruck: ({ color }) =>
    drawRect(-1.5, 0, 1.2, 2.4, '#14181E', 0.2) +
    drawRect(-1, 0, 3.6, 1.3, '#39414C', 0.1) +
    drawCab(2.8, color),
  bus: ({ color }) => drawBus(color),
  tractor: ({ color }) => drawTractor(color),
  snowplough: ({ color }) =>
    [
      drawRect(2.2, 0, 3.4, 1, INK),
      drawCab(3.2, color),
      drawRect(-1.7, 0, 5, 2.5, color, 0.14),
      drawRect(-1.7, 0, 4.4, 1.9, '#A89A82', 0.3),
      strokePath('M4.1 -1.3L3.5 1.5', COLORS.yellow, 0.45, ROUND_ENDS),
    ].join(''),
  ambulance: () =>
    drawVan(SIGNAL_YELLOW) +
    drawEmergencyLivery(2.1, 0.92, '#14904F') +
    strokePath('M-1.6 0h1.4M-1.25 -0.6l0.7 1.2M-1.25 0.6l0.7 -1.2', POLICE_BLUE, 0.3) +
    drawLightBar(0.8),
  policeCar: () =>
    drawCar(COLORS.white) +
    drawEmergencyLivery(1.6, 0.86, POLICE_BLUE) +
    drawRect(1.6, 0, 0.45, 1.1, POLICE_BLUE, 0.08) +
    drawLightBar(-0.2),
  fireEngine: () =>
    drawTruck('#DD2C24') +
    strokePath('M-3.8 0H1.6', '#6B7583', 0.9, { 'stroke-dasharray': '0.14 0.4' }) +
    strokePath('M-4 -0.45H1.8M-4 0.45H1.8', '#DD2C24', 0.16) +
    drawLightBar(3),
  tram: ({ color }) => drawRailCar(ROAD_USER_TYPES.tram.length, ROAD_USER_TYPES.tram.width, color),
  train: ({ color }) =>
    [-16, 0, 16]
      .map((x) =>
        transformMarkup(drawRailCar(15.9, ROAD_USER_TYPES.train.width, color), { x, y: 0 }),
      )
      .join(''),
} satisfies Record<string, Sprite>;

export function drawTrailer(type: TrailerType, color: string): string {
  const { length, width, centreDistance } = TRAILER_TYPES[type];
  const drawbar = strokePath(
    `M${length / 2} -0.5L${centreDistance} 0L${length / 2} 0.5`,
    '#AAB3BE',
    0.16,
    ROUND_ENDS,
  );
  switch (type) {
    case 'light':
      return (
        drawbar +
        drawRect(-0.1, 0, 0.9, width + 0.3, INK, 0.15) +
        drawBody(length, width - 0.15, COLORS.silver, 0.1) +
        drawRect(0, 0, length - 0.35, width - 0.5, '#8A7458')
      );
    case 'caravan':
      return (
        drawbar +
        drawBody(length, width, COLORS.white, 0.5) +
        drawRect(2.05, 0, 0.35, 1.6, INK, 0.15) +
        drawBothSides((side) => drawRect(side - 0.3, 0, 0.8, 0.8, COLORS.silver, 0.12))
      );
    case 'heavy':
      return drawbar + drawCargoBox(0, length, color);
    case 'semi':
      return drawCargoBox(0, length, color);
  }
}
