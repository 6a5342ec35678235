import type { Drawing } from '../../svg/drawing';
import { BLACK, GREY, RED, WHITE, YELLOW } from '../colors';
import { CYCLIST, PEDESTRIAN } from '../figures/people';
import { createDrawing, createPanel, createProhibitorySign, createWarningSign } from '../frames';
import {
  applyColor,
  applyTransform,
  drawArrow,
  drawFigure,
  drawLabel,
  drawLine,
  drawPath,
  joinShapes,
} from '../shapes';
import type { SignGroup } from '../types';

const PRIORITY_DIAMOND = joinShapes(
  drawPath('M50 0L100 50L50 100L0 50Z'),
  drawPath('M50 4L96 50L50 96L4 50Z', WHITE),
  drawPath('M50 13L87 50L50 87L13 50Z', YELLOW),
);
const OCTAGON = drawPath('M29.3 0H70.7L100 29.3V70.7L70.7 100H29.3L0 70.7V29.3Z');

function createCrossingSign(...shapes: string[]): Drawing {
  return createPanel(
    'blue',
    100,
    100,
    drawPath('M50 4L96.5 84H3.5Z'),
    applyColor(BLACK, ...shapes),
  );
}

export const PRIORITY_SIGNS: SignGroup = {
  B1: createDrawing(100, 89, applyTransform('rotate(180 50 44.5)', createWarningSign().body)),
  B2: createDrawing(
    100,
    100,
    drawFigure(OCTAGON, 50, 50, 100, GREY),
    drawFigure(OCTAGON, 50, 50, 98.8, WHITE),
    drawFigure(OCTAGON, 50, 50, 91, RED),
    drawLabel('STOP', 50, 63, 38, { fill: WHITE, maxWidth: 82 }),
  ),
  B3: createCrossingSign(
    drawFigure(PEDESTRIAN, 49, 46, 60),
    drawPath('M15 71H24L19 81H9ZM37 71H44L43 81H33ZM56 71H59L66 78L67 81H57ZM76 71H85L91 81H81Z'),
  ),
  B4: createDrawing(100, 100, PRIORITY_DIAMOND),
  B5: createDrawing(100, 100, PRIORITY_DIAMOND, drawLine('M26 74L74 26', 14)),
  B6: createProhibitorySign(
    drawArrow('M35 26L35 59', 9, { headLength: 15 }),
    drawArrow('M65 74L65 41', 9, { color: RED, headLength: 15 }),
  ),
  B7: createPanel(
    'blue',
    100,
    100,
    drawArrow('M31 19L31 61', 12, { color: RED, headLength: 20 }),
    drawArrow('M71 81L71 37', 8, { headWidth: 36, headLength: 18 }),
  ),
  B8: createCrossingSign(
    drawFigure(CYCLIST, 48, 47, 53),
    drawPath(
      'M12 77H22L20 81H9ZM34 77H44L43 81H33ZM56 77H66L67 81H57ZM78 77H88L91 81H80ZM19 64H23V67H17ZM74 64H80L82 67H74Z',
    ),
  ),
};
