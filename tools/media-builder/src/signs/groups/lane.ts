import { BLUE, ORANGE, WHITE } from '../colors';
import { createDrawing, createPanel, mirrorDrawing } from '../frames';
import {
  applyColor,
  drawArrow,
  drawLine,
  drawOutlinedPath,
  drawPath,
  drawRect,
  repeatShape,
} from '../shapes';
import type { SignGroup } from '../types';

function drawLanes(...lanes: string[]): string {
  return lanes
    .map((pathData) => drawArrow(pathData, 6, { headWidth: 27, headLength: 18 }))
    .join('');
}

function drawLaneLine(x: number, top: number, dashCount: number, spacing: number): string {
  return repeatShape(dashCount, (index) => drawLine(`M${x} ${top + index * spacing}v8`, 3));
}

const LEFT_LANE_ENDS = createPanel(
  'orange',
  108,
  120,
  drawPath('M8 8H55L8 67Z'),
  drawLanes('M81 107L81 32', 'M28 107L28 86Q28 70 49 54'),
  drawLaneLine(55, 73, 3, 18),
);

/** The lane and diversion signs of group F. */
export const LANE_SIGNS: SignGroup = {
  F16: createPanel(
    'white',
    90,
    120,
    drawLanes('M61 110L61 28', 'M61 82Q61 72 54 65L36 47Q29 40 29 32L29 28'),
  ),
  F17: createPanel(
    'white',
    86,
    120,
    drawLanes('M58 110L58 28'),
    drawLine('M28 110V82Q28 71 37 65L50 56Q58 50 58 40', 6),
  ),
  F18: createPanel('white', 120, 120, drawLanes('M28 27L28 73', 'M58 110L58 28', 'M93 110L93 28')),
  F19: createPanel(
    'white',
    96,
    120,
    drawLanes('M28 110L28 28', 'M63 110L63 28'),
    drawLine('M83 74L70 61Q63 54 63 42', 6),
  ),
  F20: createPanel(
    'white',
    130,
    120,
    drawLanes('M28 110L28 28', 'M63 110L63 28', 'M117 74L105 62Q98 55 98 44L98 28'),
  ),
  F21: createDrawing(
    98,
    120,
    drawRect(0, 0, 98, 120, BLUE, 2),
    applyColor(
      WHITE,
      ...[3, 49, 95].map((x) => drawLaneLine(x, 2, 5, 27)),
      ...['M32 113L32 19', 'M32 59L16 43', 'M69 113L69 55L81 43'].map((pathData) =>
        drawArrow(pathData, 4, { headWidth: 19 }),
      ),
    ),
  ),
  F23: createPanel(
    'orange',
    110,
    120,
    drawLine('M29 10V27L81 34V86L29 93V110', 8),
    drawLine('M29 41V49M29 56V64M29 71V79', 8),
  ),
  F24: createDrawing(
    130,
    46,
    drawOutlinedPath('M2 13Q2 9 6 9L97 2L126 20Q130 23 126 26L97 44L6 37Q2 37 2 33Z', 2.6, ORANGE),
  ),
  F25: LEFT_LANE_ENDS,
  'F25-right': mirrorDrawing(LEFT_LANE_ENDS),
  F26: createPanel(
    'orange',
    104,
    120,
    drawRect(57, 11, 37, 26),
    drawLanes('M29 11L29 91', 'M76 110L76 65'),
  ),
};
