import type { Drawing } from '../../svg/drawing';
import { COLOR_SCHEMES, GREY, type ColorSchemeName } from '../colors';
import { BICYCLE } from '../figures/vehicles';
import { createDrawing, createExitPanel, createPanel, stackDrawings } from '../frames';
import {
  drawArrow,
  drawFigure,
  drawLabel,
  drawLine,
  drawPath,
  drawRoundLine,
  embedDrawing,
} from '../shapes';
import type { SignGroup } from '../types';
import { NO_LEFT_TURN } from './prohibitory';

/** Arrows for a table row, centred on (18, 17). */
const ROW_ARROWS = {
  straight: drawArrow('M18 27L18 16', 4.5),
  left: drawArrow('M26 27L26 21Q26 15 20 15L17 15', 4.5),
  right: drawArrow('M10 27L10 21Q10 15 16 15L19 15', 4.5),
};

function drawDestination(text: string, x: number, y: number): string {
  return drawLabel(text, x, y, 20, { anchor: 'start' });
}

function drawDistance(text: string, x: number, y: number): string {
  return drawLabel(text, x, y, 20, { anchor: 'end' });
}

/** A boxed road number with its left edge at `x` and its baseline at `y`. */
function drawRoadNumber(roadNumber: string, x: number, y: number): string {
  const width = 10 + roadNumber.length * 11;
  return (
    drawRoundLine(`M${x} ${y - 18}h${width}v22h${-width}Z`, 1.3) +
    drawLabel(roadNumber, x + width / 2, y, 20)
  );
}

function createTableRow(width: number, ...shapes: string[]): Drawing {
  return createPanel('blue', width, 34, ...shapes);
}

function createPointer(schemeName: ColorSchemeName, ...shapes: string[]): Drawing {
  return createPanel(
    schemeName,
    170,
    34,
    drawPath('M145 3H149L167 17L149 31H145L156 17Z', COLOR_SCHEMES[schemeName].border),
    ...shapes,
  );
}

const LEFT_ROW = createTableRow(
  180,
  ROW_ARROWS.left,
  drawRoadNumber('272', 34, 24),
  drawDestination('BOLLNÄS', 83, 24),
);
const RIGHT_ROW = createTableRow(180, ROW_ARROWS.right, drawDestination('FORSBACKA', 34, 24));
const CYCLE_HEADER = createPanel('navy', 150, 34, drawFigure(BICYCLE, 75, 17, 34));

export const DIRECTION_SIGNS: SignGroup = {
  F1: createPanel(
    'blue',
    176,
    84,
    drawRoadNumber('50', 9, 26),
    drawDestination('FALUN', 48, 26),
    drawArrow('M17 76L17 45', 4.5),
    drawArrow('M17 64L36 64', 4.5),
    drawDestination('LINDESBERG', 51, 71),
  ),
  F2: createPanel(
    'blue',
    140,
    144,
    drawRoadNumber('50', 30, 27),
    drawDestination('FALUN', 69, 27),
    drawDestination('BODA', 12, 76),
    drawArrow('M100 136L100 48', 5),
    drawArrow('M100 126C138 120 138 69 100 69L80 69', 5),
    embedDrawing(NO_LEFT_TURN, 86, 83, 28),
  ),
  F3: stackDrawings(
    createTableRow(76, ROW_ARROWS.straight, drawRoadNumber('80', 34, 24)),
    LEFT_ROW,
    RIGHT_ROW,
    createPanel('blue', 180, 28, drawLabel('500 m', 90, 21, 19)),
  ),
  F4: stackDrawings(
    createTableRow(76, ROW_ARROWS.straight, drawRoadNumber('50', 34, 24)),
    createPanel(
      'blue',
      110,
      52,
      drawArrow('M15 44L15 28Q15 22 21 16', 4.5),
      drawDestination('ORNÄS', 37, 24),
      drawDestination('500 m', 37, 44),
    ),
  ),
  F5: createPointer('blue', drawDestination('NYKÖPING', 10, 24), drawDistance('23', 140, 24)),
  'F5-motorway': createPointer(
    'green',
    drawDestination('UPPSALA', 10, 24),
    drawDistance('48', 140, 24),
  ),
  'F5-local': createPointer(
    'white',
    drawDestination('CENTRUM', 10, 24),
    drawDistance('2', 140, 24),
  ),
  'F5-private': createPointer(
    'yellow',
    drawDestination('Björkhaga', 10, 24),
    drawDistance('3', 140, 24),
  ),
  'F5-temporary': createPointer('orange', drawDestination('MOTALA', 10, 24)),
  'F5-tourist': createPointer('brown', drawDestination('Glasriket', 10, 24)),
  F6: stackDrawings(
    createTableRow(
      180,
      ROW_ARROWS.straight,
      drawRoadNumber('80', 34, 24),
      drawDestination('GÄVLE', 72, 24),
    ),
    LEFT_ROW,
    RIGHT_ROW,
  ),
  F7: createExitPanel(
    'blue',
    drawRoadNumber('70', 10, 28),
    drawDestination('MORA', 49, 28),
    drawDestination('ENKÖPING', 10, 55),
  ),
  F8: createDrawing(
    230,
    74,
    drawLine('M3 74V12H227V74M3 22H227', 3, GREY),
    embedDrawing(createTableRow(90, ROW_ARROWS.straight, drawDestination('BODA', 31, 24)), 7, 0),
    embedDrawing(
      createTableRow(100, ROW_ARROWS.straight, drawDestination('FALUN', 31, 24)),
      123,
      0,
    ),
  ),
  F9: createPanel(
    'blue',
    150,
    90,
    drawLabel('PAJALA', 75, 27, 19),
    drawLabel('ÖVERTORNEÅ', 75, 48, 19),
    drawRoundLine('M9 8H141V54H83Q77 54 75 63Q73 54 67 54H9Z', 1.3),
    drawLabel('KIRUNA', 75, 81, 19),
  ),
  F10: createTableRow(120, drawLabel('NYKÖPING', 60, 25, 21)),
  F11: createPanel('white', 124, 34, drawLabel('Hemvägen', 62, 24, 22)),
  F12: createPanel(
    'blue',
    124,
    46,
    drawLabel('DALÄLVEN', 62, 26, 22),
    drawRoundLine(`M12 33${'q10 9 20 0'.repeat(5)}`, 2),
  ),
  F13: createPanel(
    'blue',
    176,
    56,
    drawDestination('STOCKHOLM', 9, 23),
    drawDistance('105', 167, 23),
    drawDestination('SÖDERTÄLJE', 9, 47),
    drawDistance('71', 167, 47),
  ),
  F34: createPointer(
    'navy',
    drawFigure(BICYCLE, 22, 17, 29),
    drawLine('M41 2V32', 1.6),
    drawLabel('Centrum', 94, 25, 23),
  ),
  F35: stackDrawings(
    CYCLE_HEADER,
    createPanel(
      'navy',
      150,
      34,
      ROW_ARROWS.straight,
      drawDestination('Kumla', 36, 24),
      drawDistance('5', 141, 24),
    ),
    createPanel(
      'navy',
      150,
      34,
      ROW_ARROWS.left,
      drawDestination('Haga', 36, 24),
      drawDistance('0,2', 141, 24),
    ),
  ),
  F36: createPanel('navy', 110, 44, drawLabel('Lundby', 55, 30, 27)),
  F37: stackDrawings(
    CYCLE_HEADER,
    createPanel('navy', 150, 40, drawLabel('Centrum  3', 75, 29, 26)),
  ),
  F38: createPanel('yellowBlack', 120, 72, drawFigure(BICYCLE, 60, 35, 76)),
};
