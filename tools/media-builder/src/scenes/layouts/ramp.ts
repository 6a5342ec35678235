import { WHITE } from '../../drawing/colors';
import { formatLine, strokePath } from '../../drawing/shapes';
import { sampleRange, smoothStep, type Point } from '../../geometry/vector';
import type { Palette } from '../palette';
import type { CrossSection } from './cross-section';
import { BLOCK_LINE } from './lane-markings';
import type { RoadFrame } from './road-frame';

type RampKind = 'entry' | 'exit';

// These x coordinates describe an entry; an exit is its mirror image.
const JOIN_X = -12;
const TAPER_START_X = 18;
const TAPER_END_X = 34;
const CURVE_LENGTH = 20;

/** Returns the middle of the ramp, shifted right by `offset`, in the direction of travel. */
export function sampleRamp({ near, laneWidth }: CrossSection, kind: RampKind, offset = 0): Point[] {
  const y = near.laneEdge + laneWidth / 2 + offset;
  const points = [
    { x: JOIN_X - CURVE_LENGTH - 100, y: y + 55 },
    ...sampleRange(CURVE_LENGTH, 0, 1).map((distance) => ({
      x: JOIN_X - distance,
      y: y + distance ** 2 / 80,
    })),
    ...sampleRange(0, 1, 0.08).map((fraction) => ({
      x: TAPER_START_X + fraction * (TAPER_END_X - TAPER_START_X),
      y: y - laneWidth * smoothStep(fraction),
    })),
    { x: 130, y: y - laneWidth },
  ];
  return kind === 'entry' ? points : points.map((point) => ({ x: -point.x, y: point.y })).reverse();
}

/** Draws the verge and shoulders, which lie under the main carriageway. */
export function drawRampBase(section: CrossSection, kind: RampKind, palette: Palette): string {
  const shoulderWidth = section.near.kerb - section.near.laneEdge;
  const pathData = formatLine(sampleRamp(section, kind, shoulderWidth / 2 - 0.3));
  const width = section.laneWidth + shoulderWidth + 0.6;
  return (
    strokePath(pathData, palette.verge, width + 1.4) + strokePath(pathData, palette.shoulder, width)
  );
}

export function drawRampLane(
  frame: RoadFrame,
  section: CrossSection,
  kind: RampKind,
  palette: Palette,
): string {
  const sign = kind === 'entry' ? 1 : -1;
  const { laneEdge } = section.near;
  const rightEdge = sampleRamp(section, kind, section.laneWidth / 2);
  const leftEdge = sampleRamp(section, kind, -section.laneWidth / 2);
  const innerOutline = leftEdge
    .map(({ x, y }) => ({ x, y: sign * x >= JOIN_X ? laneEdge - 0.2 : y }))
    .reverse();
  return [
    frame.drawPolygon([...rightEdge, ...innerOutline], palette.asphalt),
    strokePath(
      formatLine(rightEdge) + formatLine(leftEdge.filter(({ x }) => sign * x <= JOIN_X)),
      WHITE,
      0.2,
    ),
    frame.drawLineAlong([sign * (JOIN_X - 6), sign * JOIN_X], laneEdge),
    frame.drawLineAlong([sign * JOIN_X, sign * (TAPER_END_X - 3)], laneEdge, BLOCK_LINE),
  ].join('');
}
