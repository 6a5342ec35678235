import { COLORS, INK, WHITE } from '../../drawing/colors';
import { drawCentredText } from '../../drawing/glyphs';
import { createRandom, pickItem } from '../../drawing/random';
import {
  drawBothSides,
  drawCircle,
  drawRect,
  fillPath,
  formatLine,
  formatPolygon,
  ROUND_ENDS,
  strokePath,
  transformMarkup,
} from '../../drawing/shapes';
import type { Box } from '../../geometry/box';
import {
  getAngle,
  getDistance,
  interpolatePoint,
  ORIGIN,
  sampleRange,
  toRadians,
  type Point,
} from '../../geometry/vector';
import type { RoadFrame } from '../layouts/road-frame';
import type { Palette } from '../palette';
import type { PropSpec } from '../schema/scene';
import { drawHouse, drawTree } from '../sprites/scenery';

type LineProp = Extract<PropSpec, { from: Point }>;
type AreaProp = Extract<PropSpec, { size: unknown }>;
type PointProp = Exclude<PropSpec, LineProp | AreaProp>;

const CONE =
  drawRect(0, 0.5, 1.1, 0.22, INK, 0.08) +
  fillPath('M-0.4 0.42L-0.08 -0.7H0.08L0.4 0.42Z', '#FF6A1A') +
  fillPath('M-0.3 0.08L-0.21 -0.24H0.21L0.3 0.08Z', WHITE);

export function getPropBox(prop: PropSpec, frame: RoadFrame): Box {
  if ('from' in prop) {
    const pose = frame.mapPose({
      ...interpolatePoint(prop.from, prop.to, 0.5),
      angle: getAngle(prop.from, prop.to),
    });
    return { ...pose, length: getDistance(prop.from, prop.to), width: 1.6 };
  }
  const pointSize = prop.type === 'house' ? [7, 5] : [4, 4];
  const [length, width] = 'size' in prop ? prop.size : pointSize;
  return { ...frame.mapPose(prop.at), length, width };
}

function drawPointProp(prop: PointProp, palette: Palette): string {
  switch (prop.type) {
    case 'cone':
      return CONE;
    case 'warningTriangle':
      return (
        strokePath('M0 -0.8L0.85 0.65H-0.85Z', WHITE, 0.5, ROUND_ENDS) +
        strokePath('M0 -0.8L0.85 0.65H-0.85Z', '#E3242B', 0.32, ROUND_ENDS)
      );
    case 'tree':
      return drawTree(ORIGIN, 2, palette);
    case 'bush':
      return drawTree(ORIGIN, 1.1, palette);
    case 'house':
      return drawHouse(ORIGIN, 7, 5, palette.roofs[0]);
    case 'skip':
      return (
        drawRect(0, 0, 4.5, 2.1, '#2F7D6B', 0.15) +
        drawRect(0, 0, 4, 1.6, '#1E5246') +
        drawSpeckles(3.6, 1.3, ['#B79B72', '#8792A0'], 0.28)
      );
    case 'pothole':
      return fillPath(formatBlob(1.8, 1.3), '#1C2128', { stroke: '#7C8592', 'stroke-width': 0.12 });
    case 'manhole':
      return (
        drawCircle(0, 0, 0.65, '#8792A0') +
        strokePath('M-0.4 -0.25h0.8M-0.5 0h1M-0.4 0.25h0.8', INK, 0.08)
      );
    case 'box':
      return drawRect(0, 0, 1.4, 1.2, '#C99B5F', 0.08) + drawRect(0, 0, 1.4, 0.22, '#EBD3A8');
    case 'roadText':
      return transformMarkup(drawCentredText(prop.text, prop.text.length > 3 ? 1.15 : 2.2, WHITE), {
        ...ORIGIN,
        angle: prop.heading + 90,
      });
  }
}

function drawLineProp({ type, from, to }: LineProp, frame: RoadFrame, palette: Palette): string {
  const formatShifted = (shift: number): string =>
    formatLine(frame.mapSegment({ x: from.x, y: from.y + shift }, { x: to.x, y: to.y + shift }));
  const line = formatShifted(0);
  const drawRow = (spacing: number, draw: (point: Point) => string): string =>
    sampleRange(0, 1, spacing / getDistance(from, to))
      .map((fraction) => draw(frame.mapPose(interpolatePoint(from, to, fraction))))
      .join('');
  switch (type) {
    case 'cones':
      return drawRow(2.2, ({ x, y }) => transformMarkup(CONE, { x, y }));
    case 'hedge':
      return (
        strokePath(line, palette.conifer, 1.5, ROUND_ENDS) +
        drawRow(1, ({ x, y }) => drawCircle(x - 0.1, y - 0.12, 0.52, palette.foliage))
      );
    case 'fence':
      return (
        strokePath(line, '#7A6857', 0.18) +
        strokePath(line, '#54463E', 0.45, { 'stroke-dasharray': '0.4 1.6' })
      );
    case 'guardRail':
      return (
        strokePath(line, INK, 0.6, { 'stroke-dasharray': '0.3 1.7' }) +
        strokePath(line, '#8792A0', 0.32, ROUND_ENDS)
      );
    case 'barrier':
      return (
        strokePath(line, '#FFD21F', 0.6) +
        strokePath(line, '#E3242B', 0.6, { 'stroke-dasharray': '0.6 0.6' })
      );
    case 'snowbank':
      return (
        strokePath(formatShifted(0.25), '#B4C5D6', 1.9, ROUND_ENDS) +
        drawRow(1.1, ({ x, y }) => drawCircle(x, y, 0.85, WHITE))
      );
    case 'skidMarks':
      return strokePath(formatShifted(-0.7) + formatShifted(0.7), '#000', 0.28, {
        'stroke-opacity': 0.5,
        ...ROUND_ENDS,
      });
    case 'bump':
      return (
        strokePath(line, '#69727E', 2.6) +
        strokePath(line, WHITE, 1, { 'stroke-dasharray': '0.5 0.5' })
      );
    case 'solidLine':
      return strokePath(line, WHITE, 0.24);
    case 'dashedLine':
      return strokePath(line, WHITE, 0.2, { 'stroke-dasharray': '1 1' });
    case 'yellowLine':
      return strokePath(line, COLORS.yellow, 0.26);
    case 'dashedYellowLine':
      return strokePath(line, COLORS.yellow, 0.26, { 'stroke-dasharray': '1 1' });
  }
}

function formatBlob(length: number, width: number): string {
  const outline = sampleRange(0, 350, 10)
    .map(toRadians)
    .map((radians) => {
      const radius = 0.5 + 0.035 * Math.sin(3 * radians + length) + 0.025 * Math.cos(5 * radians);
      return { x: length * radius * Math.cos(radians), y: width * radius * Math.sin(radians) };
    });
  return formatPolygon(outline);
}

function drawSpeckles(length: number, width: number, colors: string[], radius: number): string {
  const random = createRandom(colors.join());
  return Array.from({ length: Math.min(90, length * width * 4) }, () => {
    const [radians, reach] = [random() * 2 * Math.PI, Math.sqrt(random()) / 2];
    return drawCircle(
      length * reach * Math.cos(radians),
      width * reach * Math.sin(radians),
      radius * (0.6 + random() * 0.6),
      pickItem(random, colors),
    );
  }).join('');
}

function drawAreaProp({ type, size: [length, width] }: AreaProp, palette: Palette): string {
  const blob = formatBlob(length, width);
  const glints = strokePath('M-0.9 0.3l0.7 -0.6M-0.1 0.4l1 -0.85', WHITE, 0.12, {
    'stroke-opacity': 0.8,
    ...ROUND_ENDS,
  });
  switch (type) {
    case 'puddle':
      return fillPath(blob, '#6FA5D6', { 'fill-opacity': 0.8 }) + glints;
    case 'water':
      return fillPath(blob, '#7DB8E8') + glints;
    case 'ice':
      return fillPath(blob, '#C4E6F8', { 'fill-opacity': 0.75 }) + glints;
    case 'oil':
      return (
        fillPath(blob, '#1B1B2B', { 'fill-opacity': 0.85 }) +
        strokePath(formatBlob(length * 0.6, width * 0.55), '#8E6FD8', 0.14) +
        strokePath(formatBlob(length * 0.35, width * 0.3), '#3FB8A8', 0.12)
      );
    case 'gravel':
      return (
        fillPath(blob, '#B3A387', { 'fill-opacity': 0.45 }) +
        drawSpeckles(length, width, ['#D9CDB4', '#A39274'], 0.12)
      );
    case 'leaves':
      return drawSpeckles(length, width, ['#E0A030', '#C9642A', '#9C7A2A'], 0.24);
    case 'slush':
      return (
        fillPath(blob, '#E4EAF0', { 'fill-opacity': 0.8 }) +
        drawSpeckles(length, width, [WHITE, '#B9C1CB'], 0.18)
      );
    case 'shade':
      return fillPath(blob, '#0B1630', { 'fill-opacity': 0.3 });
    case 'roadworks':
      return (
        drawRect(0, 0, length, width, '#8A7458', 0, { stroke: '#FFD21F', 'stroke-width': 0.4 }) +
        drawRect(0, 0, length, width, 'none', 0, {
          stroke: '#E3242B',
          'stroke-width': 0.4,
          'stroke-dasharray': '0.6 0.6',
        }) +
        fillPath(formatBlob(length * 0.65, width * 0.5), '#54463E')
      );
    case 'island':
      return drawRect(0, 0, length, width, palette.pavement, Math.min(length, width) / 2);
    case 'hatching': {
      const stripes = sampleRange(0.4 - length / 2, length / 2 - 1.4, 1.6).map((x) =>
        formatLine([
          { x, y: -width / 2 },
          { x: x + 1, y: width / 2 },
        ]),
      );
      return (
        drawRect(0, 0, length, width, palette.asphalt, 0, { stroke: WHITE, 'stroke-width': 0.2 }) +
        strokePath(stripes.join(''), WHITE, 0.35)
      );
    }
    case 'asphalt':
      return drawRect(0, 0, length, width, palette.asphalt, 0.3);
    case 'building':
      return drawHouse(ORIGIN, length, width, palette.roofs[1]);
    case 'tunnel':
      return (
        drawRect(0, 0, length, width, '#05080F', 0, { 'fill-opacity': 0.4 }) +
        drawBothSides(
          (side) =>
            drawRect(0, side * (width / 2 + 30), length, 60, '#737A80') +
            drawRect(0, (side * width) / 2, length, 0.9, '#2F3640') +
            strokePath(`M${-length / 2} ${(side * width) / 2}h${length}`, '#FFE9A8', 0.35, {
              'stroke-dasharray': '1 3',
            }),
        )
      );
  }
}

export function drawProp(prop: PropSpec, frame: RoadFrame, palette: Palette): string {
  if ('from' in prop) {
    return drawLineProp(prop, frame, palette);
  }
  return frame.drawMarkup(
    'size' in prop ? drawAreaProp(prop, palette) : drawPointProp(prop, palette),
    prop.at,
  );
}
