import { WHITE } from '../../drawing/colors';
import { drawCentredIcon, drawCentredText } from '../../drawing/glyphs';
import { fillPath, strokePath } from '../../drawing/shapes';
import type { Palette } from '../palette';
import {
  CYCLE_LANE_WIDTH,
  CYCLE_PATH_OFFSET,
  CYCLE_PATH_WIDTH,
  PARKING_WIDTH,
  type CrossSection,
  type RoadHalf,
} from './cross-section';
import type { Interval, LineStyle, RoadFrame } from './road-frame';

const DASHED: LineStyle = { dashes: '1.5 3.5' };
export const BLOCK_LINE: LineStyle = { width: 0.32, dashes: '1.5 1.5' };
const WARNING: LineStyle = { dashes: '3.75 1.25' };
const SHORT_DASHES: LineStyle = { width: 0.16, dashes: '0.8 0.8' };
const EDGE_DASHES: LineStyle = { width: 0.15, dashes: '0.8 1.6' };

/** A length of road. Dash patterns begin at `span[0]`. */
export interface Stretch {
  frame: RoadFrame;
  section: CrossSection;
  span: Interval;
}

function drawCentreLine({ frame, section, span }: Stretch, palette: Palette): string {
  const { near, far, options } = section;
  if (near.laneCentres.length === 0 || far.laneCentres.length === 0) {
    return '';
  }
  const drawPair = (nearStyle: LineStyle, farStyle: LineStyle): string =>
    frame.drawLineAlong(span, 0.2, nearStyle) + frame.drawLineAlong(span, -0.2, farStyle);
  switch (options.centreLine ?? 'dashed') {
    case 'none':
      return '';
    case 'dashed':
      return frame.drawLineAlong(span, 0, DASHED);
    case 'warning':
      return frame.drawLineAlong(span, 0, WARNING);
    case 'solid':
      return drawPair({}, {});
    case 'solidNear':
      return drawPair({}, DASHED);
    case 'solidFar':
      return drawPair(DASHED, {});
    case 'median':
      return frame.drawBand(span, [-0.3, 0.3], palette.ground, {
        stroke: palette.pavement,
        'stroke-width': 0.7,
        'stroke-linejoin': 'round',
      });
    case 'barrier':
      return [
        frame.drawLineAlong(span, near.innerEdge),
        frame.drawLineAlong(span, -far.innerEdge),
        frame.drawLineAlong(span, 0, { color: '#262C35', width: 0.6, dashes: '0.3 2.2' }),
        frame.drawLineAlong(span, 0, { color: '#AAB3BE', width: 0.28 }),
      ].join('');
  }
}

function drawHalfLines(
  { frame, section, span }: Stretch,
  half: RoadHalf,
  palette: Palette,
): string {
  const { options, laneWidth } = section;
  const lines = half.laneCentres.slice(1).map((centre) => {
    const isBusLane = options.busLane && centre === half.laneCentres.at(-1);
    const dashedStyle = isBusLane ? BLOCK_LINE : DASHED;
    return frame.drawLineAlong(
      span,
      half.sign * (centre - laneWidth / 2),
      options.laneLine === 'solid' ? {} : dashedStyle,
    );
  });
  if (options.cycleLane) {
    lines.push(
      frame.drawBand(
        span,
        [half.sign * half.laneEdge, half.sign * (half.laneEdge + CYCLE_LANE_WIDTH)],
        palette.cyclePath,
        { 'fill-opacity': 0.55 },
      ),
      frame.drawLineAlong(span, half.sign * half.laneEdge, { ...SHORT_DASHES, width: 0.24 }),
    );
  }
  if (half.hasParking) {
    lines.push(
      frame.drawBand(
        span,
        [half.sign * (half.kerb - PARKING_WIDTH), half.sign * half.kerb],
        palette.shoulder,
      ),
      frame.drawLineAlong(span, half.sign * (half.kerb - PARKING_WIDTH), SHORT_DASHES),
    );
  }
  return lines.join('');
}

export function drawLaneLines(stretch: Stretch, palette: Palette): string {
  const { near, far, options } = stretch.section;
  if (options.gravel) {
    return '';
  }
  return (
    drawHalfLines(stretch, near, palette) +
    drawHalfLines(stretch, far, palette) +
    drawCentreLine(stretch, palette)
  );
}

export function drawShoulder(
  { frame, section, span }: Stretch,
  half: RoadHalf,
  palette: Palette,
  edgeLine = EDGE_DASHES,
): string {
  const { options, isUrban } = section;
  if (options.gravel || options.cycleLane || (isUrban && !options.shoulder)) {
    return '';
  }
  return (
    frame.drawBand(span, [half.sign * half.laneEdge, half.sign * half.kerb], palette.shoulder) +
    frame.drawLineAlong(span, half.sign * half.laneEdge, edgeLine)
  );
}

export function drawCyclePaths({ frame, section, span }: Stretch, palette: Palette): string {
  if (!section.options.cyclePath) {
    return '';
  }
  return [section.near, section.far]
    .map((half) =>
      frame.drawLineAlong(span, half.sign * (half.kerb + CYCLE_PATH_OFFSET), {
        color: palette.cyclePath,
        width: CYCLE_PATH_WIDTH,
      }),
    )
    .join('');
}

/** Draws the bicycle symbols and the word BUSS at `x`, upright for the traffic in each half. */
export function drawLaneSymbols({ frame, section }: Stretch, x: number): string {
  const { cycleLane, cyclePath, busLane } = section.options;
  return [section.near, section.far]
    .flatMap((half) => {
      const drawSymbol = (markup: string, offset: number): string =>
        frame.drawMarkup(markup, { x, y: half.sign * offset, angle: half.sign * 90 });
      return [
        cycleLane
          ? drawSymbol(drawCentredIcon('bicycle', 1.4, WHITE), half.laneEdge + CYCLE_LANE_WIDTH / 2)
          : '',
        cyclePath
          ? drawSymbol(drawCentredIcon('bicycle', 1.8, WHITE), half.kerb + CYCLE_PATH_OFFSET)
          : '',
        busLane && half.laneCentres.length > 1
          ? drawSymbol(drawCentredText('BUSS', 1.2, WHITE), half.laneEdge - section.laneWidth / 2)
          : '',
      ];
    })
    .join('');
}

function drawLaneArrow(name: string): string {
  const drawBranch = (side: number): string =>
    strokePath(`M-0.7 0Q0.1 0 0.1 ${side * 0.6}`, WHITE, 0.26) +
    fillPath(`M-0.45 ${side * 0.55}h1.1L0.1 ${side * 1.3}Z`, WHITE);
  return [
    strokePath('M-2 0H-0.6', WHITE, 0.26),
    /straight/.test(name) ? fillPath('M-0.7 -0.13H0.9V-0.48L2.1 0L0.9 0.48V0.13H-0.7Z', WHITE) : '',
    /left/i.test(name) ? drawBranch(-1) : '',
    /right/i.test(name) ? drawBranch(1) : '',
  ].join('');
}

export function drawLaneArrows({ frame, section }: Stretch, x: number): string {
  const { arrows } = section.options;
  const { laneCentres } = section.near;
  if (!arrows) {
    return '';
  }
  if (arrows.length !== laneCentres.length) {
    throw new Error(
      `arrows: expected ${laneCentres.length} (one per lane), received ${arrows.length}`,
    );
  }
  return arrows
    .map((name, index) => frame.drawMarkup(drawLaneArrow(name), { x, y: laneCentres[index] }))
    .join('');
}
