import { drawRect } from '../../drawing/shapes';
import { sampleRange } from '../../geometry/vector';
import type { Palette } from '../palette';
import { CYCLE_PATH_WIDTH, type CrossSection, type RoadHalf } from './cross-section';
import { drawCrossing, drawStopLine, type Crossing } from './crossings';
import {
  drawCyclePaths,
  drawLaneArrows,
  drawLaneLines,
  drawLaneSymbols,
  drawShoulder,
} from './lane-markings';
import { ROAD_EXTENT } from './layout';
import { drawRailway } from './railway';
import { drawRampBase, drawRampLane } from './ramp';
import type { Interval, RoadFrame } from './road-frame';
import { COLORS, WHITE } from '../../drawing/colors';
import { drawCentredIcon, drawCentredText } from '../../drawing/glyphs';
import type { RoadSpec } from '../schema/layout';

export const BUS_BAY_DEPTH = 3;
/** Distance from a signal's stop line to its crossing. */
export const STOP_LINE_GAP = 1.5;
const FULL_SPAN: Interval = [-ROAD_EXTENT, ROAD_EXTENT];

export interface Road {
  spec: RoadSpec;
  frame: RoadFrame;
  section: CrossSection;
  crossing?: Crossing;
  signalledHalves: RoadHalf[];
}

function drawBusStop({ spec, frame, section }: Road, palette: Palette): string {
  if (!spec.busStop) {
    return '';
  }
  const { x, side, bay } = spec.busStop;
  const { sign, kerb } = side === 'south' ? section.near : section.far;
  const platformEdge = kerb + (bay ? BUS_BAY_DEPTH : 0);
  const drawBay = (
    baseOffset: number,
    topOffset: number,
    halfLength: number,
    fill: string,
  ): string => {
    const corners = [
      [-halfLength, baseOffset],
      [-7, topOffset],
      [0, topOffset],
      [7, topOffset],
      [halfLength, baseOffset],
      [0, baseOffset],
    ];
    return frame.drawPolygon(
      corners.map(([along, offset]) => ({ x: x + along, y: sign * offset })),
      fill,
    );
  };
  const shelter =
    drawRect(0.25, 0.25, 4.4, 1.7, '#000', 0.2, { 'fill-opacity': 0.15 }) +
    drawRect(0, 0, 4.4, 1.7, '#2B6CB8', 0.2) +
    drawCentredIcon('bus', 1.4, WHITE);
  return [
    bay
      ? drawBay(kerb, platformEdge + 2.2, 17, palette.pavement) +
        drawBay(kerb - 0.05, platformEdge, 13, palette.asphalt)
      : '',
    frame.drawLineAlong([x - 7, x + 7], sign * (platformEdge - 0.15), { color: COLORS.yellow }),
    frame.drawMarkup(drawCentredText('BUSS', 1.5, WHITE), { x, y: sign * (platformEdge - 1.6) }),
    frame.drawMarkup(shelter, { x: x + sign * 3, y: sign * (platformEdge + 2.8) }),
  ].join('');
}

/** Closes the left eastbound lane with a hatched area, as at the end of a 2+1 section. */
function drawLaneEnd({ spec, frame, section }: Road, palette: Palette): string {
  if (spec.laneEndX === undefined) {
    return '';
  }
  const startX = spec.laneEndX;
  const taperLength = 16;
  const { innerEdge } = section.near;
  const getEdge = (x: number): number =>
    innerEdge + (section.laneWidth + 0.05) * Math.min(1, (x - startX) / taperLength);
  const outline = [startX, startX + taperLength, ROAD_EXTENT].map((x) => ({ x, y: getEdge(x) }));
  const stripes = sampleRange(startX + 4, startX + 120, 3).map((x) =>
    frame.drawSegment({ x, y: innerEdge }, { x: x + 2, y: getEdge(x + 2) }, { width: 0.45 }),
  );
  return (
    frame.drawPolygon([...outline, { x: ROAD_EXTENT, y: innerEdge }], palette.asphalt, {
      stroke: WHITE,
      'stroke-width': 0.2,
    }) + stripes.join('')
  );
}

export function drawRoad(road: Road, palette: Palette): string {
  const { spec, frame, section, crossing } = road;
  const { near, far } = section;
  const stretch = { frame, section, span: FULL_SPAN };
  const [westX, eastX] = crossing?.span ?? [spec.crossingX, spec.crossingX];
  const lineSpans: Interval[] = crossing
    ? [
        [westX - STOP_LINE_GAP, -ROAD_EXTENT],
        [eastX + STOP_LINE_GAP, ROAD_EXTENT],
      ]
    : [FULL_SPAN];
  return [
    frame.drawBand(
      FULL_SPAN,
      [-far.outerEdge, near.outerEdge],
      section.isUrban ? palette.pavement : palette.verge,
    ),
    spec.ramp ? drawRampBase(section, spec.ramp, palette) : '',
    drawCyclePaths(stretch, palette),
    crossing?.cycleX === undefined
      ? ''
      : frame.drawLineAcross(crossing.cycleX, FULL_SPAN, {
          color: palette.cyclePath,
          width: CYCLE_PATH_WIDTH,
        }),
    frame.drawBand(
      FULL_SPAN,
      [-far.kerb, near.kerb],
      spec.gravel ? palette.gravel : palette.asphalt,
    ),
    ...[near, far].map((half) =>
      drawShoulder(stretch, half, palette, spec.type === 'motorway' ? {} : undefined),
    ),
    ...lineSpans.map((span) => drawLaneLines({ frame, section, span }, palette)),
    spec.ramp ? drawRampLane(frame, section, spec.ramp, palette) : '',
    ...[-16, 14].map((x) => drawLaneSymbols(stretch, x)),
    ...[-3, 17].map((x) => drawLaneArrows(stretch, x)),
    drawLaneEnd(road, palette),
    drawBusStop(road, palette),
    drawCrossing(frame, section, crossing),
    ...road.signalledHalves.map((half) =>
      drawStopLine(frame, half, half === near ? westX - STOP_LINE_GAP : eastX + STOP_LINE_GAP),
    ),
    spec.railway ? drawRailway(frame, section, spec.railway) : '',
  ].join('');
}
