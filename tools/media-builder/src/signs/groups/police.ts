import type { Drawing } from '../../svg/drawing';
import { BLACK, BLUE, LIGHT_GREY, ORANGE, RED, WHITE, YELLOW } from '../colors';
import { drawFlashingLamp, LAMP_BLUE, LAMP_RED } from '../figures/lamps';
import { TRUCK } from '../figures/vehicles';
import { createDrawing, createExitPanel, createPanel } from '../frames';
import {
  applyTransform,
  drawArrow,
  drawCircle,
  drawEllipse,
  drawFigure,
  drawLabel,
  drawLine,
  drawOutlinedPath,
  drawPath,
  drawRect,
  drawRoundLine,
  joinShapes,
  mirrorShapes,
} from '../shapes';
import type { SignGroup } from '../types';

const UNIFORM = '#1c2a4a';
const SKIN = '#e9b893';
const GLASS = '#bcd7e8';
const HIGH_VISIBILITY = '#d9ee1c';

/** People are 130 high and stand on the vertical line x = 0, facing the viewer. */
function drawBody(jacketColor: string): string {
  return joinShapes(
    drawPath('M-12 60H12L11 124H3L0 78L-3 124H-11Z', UNIFORM),
    drawRoundLine('M-6 126H-13M6 126H13', 5.5),
    drawRect(-3, 18, 6, 9, SKIN),
    drawPath('M-4 24L0 29L4 24L15 28L12 56L13 68H-13L-12 56L-15 28Z', jacketColor),
    drawEllipse(0, 14, 6.5, 8, SKIN),
  );
}

const OFFICER = joinShapes(
  drawBody(UNIFORM),
  drawLine('M-12 56H12M-10 27L9 55', 3, WHITE),
  drawPath('M-9 6Q0 -2 9 6L7 12Q0 14 -7 12Z', UNIFORM),
  drawCircle(0, 6.5, 1.8, YELLOW),
);
const GUARD = joinShapes(
  drawBody(ORANGE),
  drawRect(-13, 37, 26, 12, WHITE),
  drawLabel('VAKT', 0, 46.6, 10),
  drawPath('M-7 13Q-8 4 0 4T7 13Q3 8 -7 13Z'),
);

/** Draws an arm along `pathData`, which continues to the hand at (`handX`, `handY`). */
function drawOfficerArm(pathData: string, handX: number, handY: number): string {
  return (
    drawRoundLine(`${pathData}L${handX} ${handY}`, 7.5, UNIFORM) +
    drawCircle(handX, handY, 5, UNIFORM) +
    drawCircle(handX, handY, 4.2, WHITE)
  );
}

function drawGuardArm(pathData: string, handX: number, handY: number): string {
  return (
    drawRoundLine(`${pathData}L${handX} ${handY}`, 7.5, ORANGE) +
    drawCircle(handX, handY, 4.2, SKIN)
  );
}

/** An open glove with its wrist at (`x`, `y`), pointing `angle` degrees clockwise from up. */
function drawOpenGlove(x: number, y: number, angle: number): string {
  return applyTransform(
    `translate(${x} ${y}) rotate(${angle})`,
    drawOutlinedPath('M-4.5 5L-4 0L-8 -6Q-7 -9 -4 -5V-12Q0 -16 4.5 -12V5Z', 0.9, WHITE, UNIFORM),
    drawLine('M-1.3 -13V-7M1.7 -13V-7', 0.6, UNIFORM),
  );
}

/** A double arrow that shows a movement, centred on (`x`, `y`) and horizontal at `angle` 0. */
function drawMovement(x: number, y: number, angle: number): string {
  const halfArrow = drawArrow('M0 -2Q5 -2 10 0', 1.8, { color: RED, headWidth: 7, headLength: 5 });
  return applyTransform(
    `translate(${x} ${y}) rotate(${angle})`,
    halfArrow,
    mirrorShapes(0, halfArrow),
  );
}

function createPose(centerX: number, ...shapes: string[]): Drawing {
  return createDrawing(130, 144, applyTransform(`translate(${centerX} 13)`, ...shapes));
}

const LOWERED_ARM = drawOfficerArm('M14 31L19 50', 19, 69);

const POLICE_CAR = joinShapes(
  drawRect(16, 86, 17, 20, BLACK, 4),
  drawRect(87, 86, 17, 20, BLACK, 4),
  drawRect(38, 13, 44, 7, LAMP_BLUE, 3),
  drawRect(53, 13, 14, 7, LIGHT_GREY),
  drawOutlinedPath(
    'M34 20H86Q91 20 93 26L101 50Q108 54 108 64V92H12V64Q12 54 19 50L27 26Q29 20 34 20Z',
    1.4,
    WHITE,
    UNIFORM,
  ),
  drawPath('M33 25H87L95 49H25Z', GLASS),
  ...[43, 77].map(
    (x) => drawCircle(x, 36, 5.5, UNIFORM) + drawPath(`M${x - 11} 49q11 -14 22 0Z`, UNIFORM),
  ),
  drawLabel('POLIS', 60, 63, 14, { fill: BLUE }),
  drawRect(12, 81, 96, 12, UNIFORM, 2),
  drawRect(46, 84, 28, 6, WHITE),
);
const POLICE_CAR_REAR = joinShapes(
  POLICE_CAR,
  drawRect(35, 68, 50, 9, HIGH_VISIBILITY),
  drawLine('M45 72.5H55M65 72.5H75', 9, BLUE),
  drawRect(15, 67, 18, 10, RED, 2),
  drawRect(87, 67, 18, 10, RED, 2),
);
const POLICE_CAR_FRONT = joinShapes(
  POLICE_CAR,
  drawRect(37, 66, 46, 13, BLACK, 3),
  drawOutlinedPath('M16 67L33 69V77H16ZM104 67L87 69V77H104Z', 1, '#fff6c8', UNIFORM),
);
const ARM_THROUGH_WINDOW = joinShapes(
  drawRoundLine('M86 46L110 43', 6, UNIFORM),
  drawOpenGlove(113, 42.5, 82),
  drawMovement(133, 42, 90),
);

function createPoliceCar(...shapes: string[]): Drawing {
  return createDrawing(150, 110, applyTransform('translate(10 0)', ...shapes));
}

export const POLICE_SIGNALS: SignGroup = {
  P1: createPose(
    82,
    OFFICER,
    LOWERED_ARM,
    drawRoundLine('M-13 31H-50', 7.5, UNIFORM),
    drawOpenGlove(-53, 31, -90),
  ),
  P2: createPose(
    62,
    OFFICER,
    mirrorShapes(0, LOWERED_ARM),
    drawRoundLine('M13 31L27 24V8', 7.5, UNIFORM),
    drawOpenGlove(27, 4, 0),
  ),
  P3: createPose(
    70,
    OFFICER,
    LOWERED_ARM,
    drawOfficerArm('M-14 31L-21 49', -25, 66),
    drawCircle(-27, 78, 8.5),
    drawCircle(-27, 78, 7, LAMP_RED),
    drawMovement(-30, 92, 180),
  ),
  P4: createPose(
    60,
    OFFICER,
    drawRoundLine('M13 31H48M-13 31L-33 35L-24 21', 7.5, UNIFORM),
    drawOpenGlove(51, 31, 90),
    drawOpenGlove(-22, 18, 35),
    drawMovement(-36, 2, -15),
  ),
  P5: createPose(
    88,
    OFFICER,
    LOWERED_ARM,
    drawRoundLine('M-13 31L-30 41H-47', 7.5, UNIFORM),
    drawOpenGlove(-50, 41, -90),
    drawMovement(-72, 43, -90),
  ),
  P6: createExitPanel(
    'black',
    drawLabel('Kontroll', 10, 27, 25, { anchor: 'start' }),
    mirrorShapes(31, drawFigure(TRUCK, 31, 46, 40)),
  ),
  P7: createPanel(
    'black',
    150,
    92,
    drawArrow('M18 74L18 40Q18 33 26 26', 5),
    drawLabel('Kontroll', 48, 26, 25, { anchor: 'start' }),
    mirrorShapes(69, drawFigure(TRUCK, 69, 46, 40)),
    drawLabel('1000 m', 48, 83, 25, { anchor: 'start' }),
  ),
  P8: createPoliceCar(POLICE_CAR_REAR, ARM_THROUGH_WINDOW),
  P9: createPoliceCar(POLICE_CAR_FRONT, ARM_THROUGH_WINDOW),
  P10: createPoliceCar(
    POLICE_CAR_REAR,
    drawRoundLine('M86 46L110 44L113 32', 6, UNIFORM),
    drawOpenGlove(113, 28, 0),
  ),
  P11: createPoliceCar(
    POLICE_CAR_FRONT,
    drawFlashingLamp(48, 73, 5.5, LAMP_RED),
    drawFlashingLamp(72, 73, 5.5, LAMP_BLUE),
  ),
};

const GUARD_LOWERED_ARM = drawGuardArm('M14 31L19 50', 19, 69);

export const GUARD_SIGNALS: SignGroup = {
  V1: createPose(
    100,
    GUARD,
    GUARD_LOWERED_ARM,
    drawPath('M-93 53L-66 51V77L-93 80Z', RED),
    drawRoundLine('M-46 49L-95 53', 1.8),
    drawGuardArm('M-14 31L-28 43', -46, 49),
  ),
  V2: createPose(
    72,
    GUARD,
    GUARD_LOWERED_ARM,
    drawGuardArm('M-14 31L-33 35', -20, 16),
    drawMovement(-34, 3, -15),
  ),
  V3: createDrawing(
    120,
    120,
    drawRect(52, 30, 16, 22, SKIN),
    drawEllipse(60, 21, 15, 18, SKIN),
    drawPath('M44 20Q42 1 60 1T76 20Q68 8 44 20Z'),
    drawPath(
      'M50 41L60 51L70 41L96 50Q106 54 108 68L112 120H94L91 78L89 120H31L29 78L26 120H8L12 68Q14 54 24 50Z',
      ORANGE,
    ),
    drawRect(31, 72, 58, 27, WHITE),
    drawLabel('VAKT', 60, 93.5, 22),
  ),
};
