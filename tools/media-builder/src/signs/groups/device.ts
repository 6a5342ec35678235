import type { Drawing } from '../../svg/drawing';
import { BLACK, BLUE, GREY, LIGHT_GREY, ORANGE, RED, WHITE, YELLOW } from '../colors';
import { drawFlashingLamp, LAMP_OFF, LAMP_RED } from '../figures/lamps';
import { CUP } from '../figures/objects';
import { createDrawing, createMandatorySign, createServiceSign, mirrorDrawing } from '../frames';
import {
  applyTransform,
  drawArrow,
  drawCircle,
  drawFigure,
  drawLabel,
  drawLine,
  drawOutlinedPath,
  drawPath,
  drawRect,
  drawRoundLine,
  embedDrawing,
  mirrorShapes,
  repeatShape,
} from '../shapes';
import type { SignGroup } from '../types';

function createChevron(background: string): Drawing {
  return createDrawing(
    100,
    100,
    drawRect(0, 0, 100, 100, background),
    drawPath('M47 0H89L54 50L89 100H47L12 50Z', YELLOW),
  );
}

function createBarrierBoard(background: string): Drawing {
  return createDrawing(
    140,
    28,
    drawRect(0, 0, 140, 28, background),
    repeatShape(4, (index) => drawRect(10 + index * 35, 0, 15, 28, YELLOW)),
  );
}

function createSideMarker(background: string): Drawing {
  return createDrawing(
    26,
    100,
    drawRect(0, 0, 26, 100, background),
    drawPath('M0 23L26 5V27L0 45ZM0 73L26 55V77L0 95Z', YELLOW),
  );
}

function createLightArrowBoard(...arrows: string[]): Drawing {
  return createDrawing(120, 68, drawRect(0, 0, 120, 68, BLACK, 3), ...arrows);
}

/** A yellow and red boom from x = 0 to 126 with its top edge at `y`. */
function drawBoom(y: number): string {
  return (
    drawRect(0, y, 126, 8, YELLOW) +
    repeatShape(3, (index) => drawRect(18 + index * 36, y, 18, 8, RED))
  );
}

function createCrossingSignal(...lamps: string[]): Drawing {
  return createDrawing(110, 102, drawOutlinedPath('M29 29H81L55 73Z', 58, BLACK), ...lamps);
}

const LIGHT_ARROW_LEFT = drawLine('M53 14L13 54M12 32V55H35', 7.5, YELLOW);
const SINGLE_LIGHT_ARROW = createLightArrowBoard(
  applyTransform('translate(28 0)', LIGHT_ARROW_LEFT),
);

export const DEVICES: SignGroup = {
  X1: createChevron(BLUE),
  'X1-left': createChevron(BLUE),
  'X1-right': mirrorDrawing(createChevron(BLUE)),
  'X1-roadworks': createChevron(RED),
  X2: createBarrierBoard(BLUE),
  'X2-roadworks': createBarrierBoard(RED),
  X3: createSideMarker(BLUE),
  'X3-left': createSideMarker(BLUE),
  'X3-right': mirrorDrawing(createSideMarker(BLUE)),
  'X3-roadworks': createSideMarker(RED),
  X4: createDrawing(
    64,
    100,
    drawRect(0, 0, 64, 100, BLUE),
    drawPath('M0.6 32L32 1L63.4 32V52L32 21L0.6 52ZM0.6 79L32 48L63.4 79V99L32 68L0.6 99Z', WHITE),
  ),
  X5: createLightArrowBoard(LIGHT_ARROW_LEFT, mirrorShapes(60, LIGHT_ARROW_LEFT)),
  'X5-left': SINGLE_LIGHT_ARROW,
  'X5-right': mirrorDrawing(SINGLE_LIGHT_ARROW),
  X6: createDrawing(
    110,
    95,
    drawPath('M55 0L110 95H0Z', RED),
    drawPath('M55 18L94 86H16Z', ORANGE),
    drawPath('M55 30L84 80H26Z', WHITE),
    drawPath('M23.2 55H86.8L97.3 73H12.7Z'),
    drawLabel('Olycka', 55, 69.5, 18, { fill: WHITE }),
  ),
  X7: createDrawing(
    140,
    64,
    drawRect(129, 4, 6, 58, GREY),
    drawRect(122, 60, 18, 4, GREY),
    drawRect(0, 4, 140, 10, LIGHT_GREY, 2),
    drawRect(26, 4, 91, 10, RED),
    repeatShape(3, (index) => drawRect(40 + index * 26, 4, 11, 10, YELLOW)),
  ),
  X8: createServiceSign(drawFigure(CUP, 50, 50, 57), drawLine('M6 6L94 94M94 6L6 94', 5, RED)),
  X9: createDrawing(
    140,
    36,
    drawRect(0, 0, 140, 36, GREY),
    drawRect(0.5, 0.5, 139, 35, WHITE),
    drawRect(0, 3, 140, 30, BLUE),
    repeatShape(3, (index) =>
      drawArrow(`M${7 + index * 46} 18L${31 + index * 46} 18`, 4, { color: WHITE, headWidth: 18 }),
    ),
  ),
  X10: createDrawing(
    40,
    130,
    drawRect(15, 30, 10, 100, BLUE),
    repeatShape(4, (index) => drawRect(15.6, 48 + index * 21, 8.8, 10.5, WHITE)),
    embedDrawing(createMandatorySign(drawArrow('M26 26L60 60', 9, { headWidth: 38 })), 1, 0, 38),
  ),
};

export const LEVEL_CROSSING_DEVICES: SignGroup = {
  Y1: createCrossingSignal(
    drawFlashingLamp(29, 29, 14, LAMP_RED),
    drawFlashingLamp(81, 29, 14, LAMP_RED),
    drawCircle(55, 72, 14, LAMP_OFF),
  ),
  'Y1-white': createCrossingSignal(
    drawCircle(29, 29, 14, LAMP_OFF),
    drawCircle(81, 29, 14, LAMP_OFF),
    drawFlashingLamp(55, 72, 14, WHITE),
  ),
  Y2: createDrawing(
    100,
    80,
    drawOutlinedPath('M6 27H24L46 8V72L24 53H6Z', 4, BLACK),
    drawRoundLine('M59 27Q67 40 59 53M69 18Q83 40 69 62M80 9Q100 40 80 71', 5.5),
  ),
  Y3: createDrawing(
    140,
    70,
    drawBoom(24),
    drawFlashingLamp(36, 15, 6, LAMP_RED),
    drawRect(35, 21, 2, 3),
    drawRect(122, 18, 16, 52, GREY, 2),
    drawCircle(130, 28, 3.5),
  ),
  Y4: createDrawing(
    26,
    104,
    drawRect(0, 0, 26, 104, BLUE),
    drawPath('M6 0.5H20L13 7.5ZM6 103.5H20L13 96.5Z', WHITE),
    repeatShape(3, (index) => drawPath(`M13 ${19 + index * 26}l7 7l-7 7l-7 -7Z`, WHITE)),
    repeatShape(4, (index) => drawPath(`M0.5 ${6 + index * 26}l7 7l-7 7Zm25 0l-7 7l7 7Z`, WHITE)),
  ),
};
