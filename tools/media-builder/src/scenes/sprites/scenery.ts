import { drawCircle, drawRect, fillPath, formatPolygon, shadeColor } from '../../drawing/shapes';
import { movePose, sampleRange, type Point } from '../../geometry/vector';
import type { Palette } from '../palette';

const SHADOW = { 'fill-opacity': 0.15 };

export function drawTree({ x, y }: Point, radius: number, palette: Palette): string {
  return [
    drawCircle(x + 0.35, y + 0.35, radius, '#000', SHADOW),
    drawCircle(x, y, radius, palette.foliage),
    drawCircle(x - radius / 4, y - radius / 4, radius * 0.58, palette.foliageHighlight),
  ].join('');
}

function formatStar(x: number, y: number, radius: number): string {
  return formatPolygon(
    sampleRange(0, 340, 20).map((angle, index) =>
      movePose({ x, y, angle }, index % 2 ? radius * 0.74 : radius),
    ),
  );
}

export function drawConifer({ x, y }: Point, radius: number, palette: Palette): string {
  return [
    drawCircle(x + 0.4, y + 0.4, radius * 0.9, '#000', SHADOW),
    fillPath(formatStar(x, y, radius), palette.conifer),
    fillPath(formatStar(x - 0.1, y - 0.1, radius * 0.55), palette.foliageHighlight, {
      'fill-opacity': 0.7,
    }),
  ].join('');
}

/** Draws a hipped roof whose ridge follows the longer side. */
export function drawHouse({ x, y }: Point, width: number, height: number, color: string): string {
  const inset = Math.min(width, height) / 2;
  const [left, right, top, bottom] = [x - width / 2, x + width / 2, y - height / 2, y + height / 2];
  const ridgeEnd = { x: right - inset, y: bottom - inset };
  return [
    drawRect(x + 0.45, y + 0.45, width, height, '#000', 0, SHADOW),
    drawRect(x, y, width, height, color),
    fillPath(
      formatPolygon([
        { x: left, y: top },
        { x: left + inset, y: top + inset },
        { x: left + inset, y: bottom - inset },
        { x: left, y: bottom },
      ]),
      shadeColor(color, 0.08),
    ),
    fillPath(
      formatPolygon([
        { x: left, y: bottom },
        { x: left + inset, y: bottom - inset },
        ridgeEnd,
        { x: right, y: bottom },
      ]),
      shadeColor(color, -0.16),
    ),
    fillPath(
      formatPolygon([
        { x: right, y: top },
        { x: right - inset, y: top + inset },
        ridgeEnd,
        { x: right, y: bottom },
      ]),
      shadeColor(color, -0.08),
    ),
    drawRect(x + width / 8, y - height / 5, 0.65, 0.65, '#3A424D', 0.08),
  ].join('');
}
