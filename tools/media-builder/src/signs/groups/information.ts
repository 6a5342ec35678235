import { LIGHTNING } from '../figures/objects';
import { createPanel } from '../frames';
import { drawFigure, drawLabel } from '../shapes';
import type { SignGroup } from '../types';

export const INFORMATION_SIGNS: SignGroup = {
  J2: createPanel(
    'yellowBlack',
    160,
    56,
    drawLabel('VÄGSALTNING', 80, 25, 21),
    drawLabel('UPPHÖR', 80, 47, 21),
  ),
  J3: createPanel(
    'yellow',
    130,
    64,
    drawFigure(LIGHTNING, 23, 32, 48),
    drawLabel('Livsfarlig', 82, 28, 19),
    drawLabel('ledning', 82, 51, 19),
  ),
};
