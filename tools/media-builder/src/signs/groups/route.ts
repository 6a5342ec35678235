import { BLACK, BLUE, WHITE, YELLOW } from '../colors';
import { DANGEROUS_GOODS, LONG_ROAD_TRAIN, TRUCK } from '../figures/vehicles';
import { createDrawing, createPanel } from '../frames';
import {
  applyTransform,
  drawArrow,
  drawCircle,
  drawEllipse,
  drawFigure,
  drawLabel,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  repeatShape,
} from '../shapes';
import type { SignGroup } from '../types';

const STAR = drawPath(
  'M0 -6L1.4 -1.9H5.7L2.2 0.7L3.5 4.9L0 2.3L-3.5 4.9L-2.2 0.7L-5.7 -1.9H-1.4Z',
  YELLOW,
);

/** The road number, route and site signs of group F. */
export const ROUTE_SIGNS: SignGroup = {
  F14: createPanel('green', 100, 64, drawLabel('E 4', 50, 46, 40)),
  'F14-national': createPanel('blue', 100, 64, drawLabel('50', 50, 46, 40)),
  'F14-leading-to': createDrawing(
    100,
    64,
    drawRect(0, 0, 100, 64, BLUE, 4),
    drawLabel('50', 50, 46, 40, { fill: WHITE }),
    repeatShape(5, (index) => drawLine(`M${8 + index * 18} 5h12m0 54h-12`, 3, WHITE)),
    repeatShape(3, (index) => drawLine(`M5 ${9 + index * 17}v12m90 0v-12`, 3, WHITE)),
  ),
  F15: createPanel('whiteBlue', 100, 64, drawLabel('58', 50, 46, 40)),
  F22: createPanel(
    'blue',
    100,
    100,
    drawLabel('FINLAND', 50, 55, 13.5),
    repeatShape(12, (index) =>
      applyTransform(
        `translate(50 50) rotate(${index * 30}) translate(36 0) rotate(${-index * 30})`,
        STAR,
      ),
    ),
  ),
  F27: (junctionNumber = '75') =>
    createDrawing(
      120,
      48,
      drawRect(0, 0, 120, 48, BLACK, 21),
      drawRect(3.5, 3.5, 113, 41, YELLOW, 17.5),
      drawPath('M22 12H27L22 37H12ZM31 12H35L41 37H32Z'),
      drawArrow('M41 36Q42 25 51 18', 5, { headWidth: 15 }),
      drawLabel(junctionNumber, 87, 37, 37, { maxWidth: 46 }),
    ),
  F28: createPanel(
    'blue',
    100,
    100,
    drawPath('M10 21L50 10L90 21V31L50 20L10 31Z'),
    drawLabel('P', 52, 89, 82),
  ),
  F29: createPanel(
    'blue',
    110,
    88,
    drawLabel('P', 27, 56, 63),
    drawLine('M29 54H45M37 46V62', 5),
    drawCircle(76, 54, 22),
    drawLine('M64 48H88M76 48V69', 7, BLACK),
  ),
  F30: createPanel('white', 100, 70, drawRing(50, 35, 20, 9.5)),
  F31: createPanel('blue', 100, 64, drawFigure(TRUCK, 50, 33, 76)),
  F31a: createPanel(
    'blue',
    150,
    66,
    drawFigure(LONG_ROAD_TRAIN, 75, 21, 132),
    drawLabel('34,5 m', 75, 48, 14),
    drawArrow('M76 54L44 54', 2.5),
    drawArrow('M74 54L106 54', 2.5),
  ),
  F32: createPanel('orange', 100, 100, drawFigure(DANGEROUS_GOODS, 50, 50, 80)),
  F33: createPanel(
    'whiteRed',
    100,
    66,
    drawEllipse(50, 33, 35, 26),
    drawEllipse(50, 33, 31.5, 22.5, WHITE),
    drawLabel('R', 44, 47, 39),
    drawLabel('1', 63, 47, 29),
  ),
};
