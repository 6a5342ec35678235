import { INK } from '../../drawing/colors';
import { drawCircle, drawEllipse, formatLine, ROUND_ENDS, strokePath } from '../../drawing/shapes';
import { sampleArc } from '../../geometry/vector';

export const GLASS = '#2B3D52';
export const TYRE = '#20262E';
export const CHASSIS = '#39414C';
export const METAL = '#B9C1CB';
export const HEADLAMP = '#FFF8DC';
export const TAIL_LAMP = '#D92D20';
export const INDICATOR = '#FF8A00';
export const SKIN = '#EDBE98';
export const TROUSERS = '#2F4F7F';

/** A drawing centred on x = 0. A figure that stands on the ground has the ground at y = 0. */
export interface Figure {
  width: number;
  draw(color: string): string;
}

export function drawLimb(pathData: string, color: string, width: number): string {
  return strokePath(pathData, color, width, ROUND_ENDS);
}

export function drawGroundShadow(width: number): string {
  return drawEllipse(0, 0, width / 2, 3, '#000', { 'fill-opacity': 0.14 });
}

function formatSpokes(x: number, y: number, radius: number): string {
  return sampleArc({ x, y }, radius, -90, 198, 72)
    .map((end) => formatLine([{ x, y }, end]))
    .join('');
}

export function drawWheel(x: number, radius: number, y = -radius): string {
  return [
    drawCircle(x, y, radius, TYRE),
    drawCircle(x, y, radius * 0.6, CHASSIS, { stroke: METAL, 'stroke-width': radius * 0.1 }),
    strokePath(formatSpokes(x, y, radius * 0.6), METAL, radius * 0.2),
    drawCircle(x, y, radius * 0.22, METAL),
    drawCircle(x, y, radius * 0.09, INK),
  ].join('');
}

export function drawOpenWheel(x: number, radius: number, tyreWidth: number): string {
  return [
    strokePath(formatSpokes(x, -radius, radius - tyreWidth), '#8792A0', tyreWidth * 0.3),
    drawCircle(x, -radius, radius - tyreWidth, 'none', { stroke: METAL, 'stroke-width': 3 }),
    drawCircle(x, -radius, radius - tyreWidth / 2, 'none', {
      stroke: TYRE,
      'stroke-width': tyreWidth,
    }),
    drawCircle(x, -radius, tyreWidth, METAL),
  ].join('');
}
