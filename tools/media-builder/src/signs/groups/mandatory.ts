import type { Drawing } from '../../svg/drawing';
import { RED } from '../colors';
import { ROUNDABOUT_ARROWS } from '../figures/objects';
import { ADULT_WITH_CHILD, RIDER } from '../figures/people';
import { BICYCLE, BUS, DANGEROUS_GOODS, SNOWMOBILE } from '../figures/vehicles';
import { createMandatorySign, createPanel, mirrorDrawing } from '../frames';
import {
  applyTransform,
  drawArrow,
  drawFigure,
  drawLine,
  embedDrawing,
  mirrorShapes,
} from '../shapes';
import type { SignGroup } from '../types';

function createArrowSign(angle: number): Drawing {
  return createMandatorySign(
    applyTransform(
      `rotate(${angle} 50 50)`,
      drawArrow('M50 85L50 35', 8, { headWidth: 39, headLength: 20 }),
    ),
  );
}

function drawBranch(pathData: string): string {
  return drawArrow(pathData, 8, { headWidth: 30, headLength: 16 });
}

const TURN_LEFT = createMandatorySign(
  drawArrow('M64 80L64 56Q64 40 48 40L37 40', 8, { headWidth: 38, headLength: 19 }),
);
const STRAIGHT_OR_LEFT = createMandatorySign(
  drawBranch('M58 86L58 28'),
  drawBranch('M58 76Q58 58 40 58L31 58'),
);
const LEFT_BRANCH = drawBranch('M50 84L50 62Q50 44 32 44L27 44');
const PASS_LEFT = drawBranch('M44 32L27 58');
const CYCLE_PATH = drawFigure(BICYCLE, 50, 47, 76);
const BUS_LANE = drawFigure(BUS, 50, 52, 70);
const END_STRIPE = drawLine('M16.8 83.2L83.2 16.8', 7.5, RED);

export const MANDATORY_SIGNS: SignGroup = {
  D1: createArrowSign(-90),
  'D1-left': createArrowSign(-90),
  'D1-right': createArrowSign(90),
  'D1-straight': createArrowSign(0),
  'D1-turn-left': TURN_LEFT,
  'D1-turn-right': mirrorDrawing(TURN_LEFT),
  'D1-straight-left': STRAIGHT_OR_LEFT,
  'D1-straight-right': mirrorDrawing(STRAIGHT_OR_LEFT),
  'D1-left-right': createMandatorySign(LEFT_BRANCH, mirrorShapes(50, LEFT_BRANCH)),
  D2: createArrowSign(135),
  'D2-right': createArrowSign(135),
  'D2-left': createArrowSign(-135),
  'D2-both': createMandatorySign(PASS_LEFT, mirrorShapes(50, PASS_LEFT)),
  D3: createMandatorySign(applyTransform('translate(50 50) scale(0.66)', ROUNDABOUT_ARROWS)),
  D4: createMandatorySign(CYCLE_PATH),
  D5: createMandatorySign(drawFigure(ADULT_WITH_CHILD, 51, 48, 78)),
  D6: createMandatorySign(
    drawFigure(ADULT_WITH_CHILD, 50, 31, 42),
    drawFigure(BICYCLE, 50, 71, 44),
  ),
  D7: createMandatorySign(
    drawFigure(ADULT_WITH_CHILD, 28, 50, 44),
    drawLine('M50 2V98', 2.4),
    drawFigure(BICYCLE, 73.5, 50, 38),
  ),
  D8: createMandatorySign(drawFigure(RIDER, 50, 46, 70)),
  D9: createMandatorySign(drawFigure(SNOWMOBILE, 50, 43, 73)),
  D10: createMandatorySign(BUS_LANE),
  D11: createMandatorySign(BUS_LANE, END_STRIPE),
  'D11-bicycle': createMandatorySign(CYCLE_PATH, END_STRIPE),
  D12: createPanel(
    'white',
    100,
    124,
    drawFigure(DANGEROUS_GOODS, 50, 33, 42),
    embedDrawing(TURN_LEFT, 24, 62, 52),
  ),
};
