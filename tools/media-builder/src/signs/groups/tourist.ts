import { BROWN, WHITE } from '../colors';
import { createPanel } from '../frames';
import {
  applyColor,
  drawCircle,
  drawEllipse,
  drawLabel,
  drawLine,
  drawPath,
  drawRect,
  drawRoundLine,
  joinShapes,
  repeatAround,
} from '../shapes';
import type { SignGroup } from '../types';

const GLASSBLOWER = joinShapes(
  drawCircle(63, 22, 4.3),
  drawRoundLine('M65 32V46', 11),
  drawRoundLine('M62 48L59 68H55M68 48L71 69', 5),
  drawRoundLine('M61 31L54 40L47 37M62 31L54 30', 3.4),
  drawLine('M60 24L35 48', 1.4),
  drawRoundLine('M33 51L27 60', 9),
  drawRoundLine('M33 51L27 60', 6.4, WHITE),
);
const STATUE = joinShapes(
  drawCircle(49, 21.5, 4),
  drawPath(
    'M51 19Q56 24 57 34L58 59H42L45 40V29L49 25ZM40 60H60V65H66L74 56L78 59V72H30L34 66H40Z',
  ),
  drawRoundLine('M49 30L44 37L38 35', 3.4),
  drawLine('M32 29L42 34', 2.4),
);

export const TOURIST_SIGNS: SignGroup = {
  I1: createPanel(
    'brown',
    100,
    100,
    repeatAround(7, 50, 50, drawEllipse(50, 28, 6.8, 14)),
    drawCircle(50, 50, 12),
    drawCircle(50, 50, 8.5, BROWN),
  ),
  I2: createPanel(
    'brown',
    100,
    106,
    drawRect(19, 14, 62, 62),
    applyColor(BROWN, GLASSBLOWER),
    drawLabel('Glasriket', 50, 96, 20),
  ),
  I3: createPanel(
    'brown',
    100,
    134,
    drawRect(19, 14, 62, 62),
    applyColor(BROWN, STATUE),
    drawLabel('Heliga', 50, 98, 22),
    drawLabel('Birgitta', 50, 121, 22),
  ),
  I4: createPanel(
    'brown',
    100,
    100,
    drawRoundLine(
      'M45 82V68L27 50L50 27L73 50L55 68V82Q55 85 59 83.5A34.5 34.5 0 1 0 41 83.5Q45 85 45 82Z',
      5,
    ),
  ),
};
