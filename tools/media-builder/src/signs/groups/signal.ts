import type { Drawing } from '../../svg/drawing';
import { BLACK, YELLOW } from '../colors';
import { drawFlashingLamp, LAMP_GREEN, LAMP_OFF, LAMP_RED } from '../figures/lamps';
import { PEDESTRIAN } from '../figures/people';
import { BICYCLE } from '../figures/vehicles';
import { createDrawing, createPanel, mirrorDrawing, stackDrawings } from '../frames';
import {
  applyColor,
  applyTransform,
  drawArrow,
  drawCircle,
  drawFigure,
  drawLabel,
  drawLine,
  drawPath,
  drawRect,
  drawRoundLine,
  embedDrawing,
  joinShapes,
  mirrorShapes,
} from '../shapes';
import type { SignGroup } from '../types';

/** A lens is drawn around the origin with this radius. */
const LENS_RADIUS = 17;
const OFF = drawCircle(0, 0, LENS_RADIUS, LAMP_OFF);
const ARROW = 'M0 -13L11 -1H4V12H-4V-1H-11Z';
const ARROW_ANGLES = { left: -90, straight: 0, right: 90 };

function createSignalHead(...lenses: string[]): Drawing {
  return createPanel(
    'black',
    60,
    20 + lenses.length * 40,
    ...lenses.map((lens, index) => applyTransform(`translate(30 ${30 + index * 40})`, lens)),
  );
}

function drawLens(color: string): string {
  return drawCircle(0, 0, LENS_RADIUS, color);
}

/** Green shows a lit arrow. Red and yellow show the arrow's contour on a lit lens. */
function drawArrowLens(color: string, angle: number): string {
  if (color === LAMP_OFF) {
    return OFF;
  }
  const lens =
    color === LAMP_GREEN
      ? OFF + drawPath(ARROW, color)
      : drawLens(color) + drawRoundLine(ARROW, 2.4, BLACK);
  return applyTransform(`rotate(${angle})`, lens);
}

/** Returns the plain, arrow and bicycle variants of one aspect; `colors` run from the top. */
function createVehicleSignals(code: string, ...colors: string[]): SignGroup {
  const plainSignal = createSignalHead(...colors.map(drawLens));
  const signals: SignGroup = {
    [code]: plainSignal,
    [`${code}-bicycle`]: stackDrawings(
      createPanel('blue', 60, 40, drawFigure(BICYCLE, 30, 20, 44)),
      plainSignal,
    ),
  };
  for (const [direction, angle] of Object.entries(ARROW_ANGLES)) {
    signals[`${code}-${direction}`] = createSignalHead(
      ...colors.map((color) => drawArrowLens(color, angle)),
    );
  }
  return signals;
}

function createLaneSignal(color: string, ...shapes: string[]): Drawing {
  return createDrawing(100, 100, drawRect(0, 0, 100, 100, BLACK, 6), applyColor(color, ...shapes));
}

const STANDING_PERSON = joinShapes(
  drawCircle(0, -11, 2.8),
  drawRoundLine('M0 -5V1', 6),
  drawRoundLine('M-1.8 1V13M1.8 1V13M-3 -6L-5.3 2M3 -6L5.3 2', 2.6),
);
const TRANSIT_STOP = OFF + drawLabel('S', 0, 11, 32);
const TRANSIT_HORIZONTAL = OFF + drawLine('M-13 0H13', 6);
const CHANGE_LANE_RIGHT = createLaneSignal(
  YELLOW,
  drawArrow('M24 24L57 57', 18, { headWidth: 60, headLength: 30 }),
);
const SMALL_ARROW_RIGHT = drawArrow('M56 36L74 54', 11, { headWidth: 34, headLength: 17 });

export const SIGNALS: SignGroup = {
  ...createVehicleSignals('SIG1', LAMP_RED, LAMP_OFF, LAMP_OFF),
  'SIG1-green-right': createDrawing(
    117,
    140,
    createSignalHead(drawLens(LAMP_RED), OFF, OFF).body,
    embedDrawing(createSignalHead(drawArrowLens(LAMP_GREEN, ARROW_ANGLES.right)), 57, 80),
  ),
  ...createVehicleSignals('SIG2', LAMP_RED, YELLOW, LAMP_OFF),
  ...createVehicleSignals('SIG3', LAMP_OFF, LAMP_OFF, LAMP_GREEN),
  ...createVehicleSignals('SIG4', LAMP_OFF, YELLOW, LAMP_OFF),
  SIG5: createSignalHead(OFF, drawFlashingLamp(0, 0, 14, YELLOW), OFF),
  SIG6: createSignalHead(OFF + applyColor(LAMP_RED, STANDING_PERSON), OFF),
  SIG7: createSignalHead(OFF, OFF + drawFigure(PEDESTRIAN, 0, -1, 27, LAMP_GREEN)),
  SIG8: createSignalHead(TRANSIT_STOP, OFF, OFF),
  SIG9: createSignalHead(TRANSIT_STOP, TRANSIT_HORIZONTAL, OFF),
  SIG10: createSignalHead(OFF, OFF, OFF + drawLine('M0 -13V13', 6)),
  SIG11: createSignalHead(OFF, TRANSIT_HORIZONTAL, OFF),
  SIG12: createLaneSignal(LAMP_RED, drawLine('M21 21L79 79M79 21L21 79', 18)),
  SIG13: createLaneSignal(YELLOW, SMALL_ARROW_RIGHT, mirrorShapes(50, SMALL_ARROW_RIGHT)),
  'SIG13-right': CHANGE_LANE_RIGHT,
  'SIG13-left': mirrorDrawing(CHANGE_LANE_RIGHT),
  SIG14: createLaneSignal(
    LAMP_GREEN,
    drawArrow('M50 13L50 56', 19, { headWidth: 62, headLength: 31 }),
  ),
  SIG16: createDrawing(
    120,
    64,
    drawRect(0, 0, 120, 64, BLACK, 32),
    drawFlashingLamp(33, 32, 15, LAMP_RED),
    drawFlashingLamp(87, 32, 15, LAMP_RED),
  ),
  SIG17: createDrawing(100, 100, drawCircle(50, 50, 50), drawCircle(50, 50, 40, LAMP_RED)),
  SIG18: createDrawing(100, 100, drawCircle(50, 50, 50), drawFlashingLamp(50, 50, 28, YELLOW)),
};
