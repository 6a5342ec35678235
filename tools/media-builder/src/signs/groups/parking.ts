import type { Drawing } from '../../svg/drawing';
import { BLUE, RED, WHITE } from '../colors';
import { createEndPanel, createPanel, createProhibitorySign } from '../frames';
import { createPlate } from '../plate-layout';
import {
  applyColor,
  applyTransform,
  drawCircle,
  drawLabel,
  drawLine,
  drawRect,
  drawRing,
  joinShapes,
} from '../shapes';
import type { SignGroup } from '../types';
import { createSpeedLimitSign } from './prohibitory';

const DIAGONAL = 'M20 20L80 80';
const CROSS = 'M20 20L80 80M80 20L20 80';

function createParkingBan(stripes: string, dateBars?: string): Drawing {
  return createProhibitorySign(
    drawCircle(50, 50, 40, BLUE),
    dateBars ? drawLine(dateBars, 8.5, WHITE) : '',
    drawLine(stripes, 7.5, RED),
  );
}

function drawBanOutline(stripes: string): string {
  return drawRing(50, 50, 44.25, 11.5) + drawLine(stripes, 7.5);
}

/** The words "`prefix`plats" above the 100 × 100 markup `ban`. */
function drawReservedSpace(prefix: string, ban: string): string {
  return joinShapes(
    drawLabel(`${prefix}-`, 50, 33, 30),
    drawLabel('plats', 50, 61, 30),
    applyTransform('translate(23 80) scale(0.54)', ban),
  );
}

function drawZoneInset(sign: string): string {
  return applyTransform('translate(16 16) scale(0.68)', sign);
}

const NO_PARKING = createParkingBan(DIAGONAL);
const NO_STOPPING = createParkingBan(CROSS);
const PARKING_LETTER = drawLabel('P', 52, 87, 106);
const PARKING = createPanel('blue', 100, 100, PARKING_LETTER);

/** The stopping, parking and zone signs of groups C and E. */
export const PARKING_SIGNS: SignGroup = {
  C35: NO_PARKING,
  C36: createParkingBan(DIAGONAL, 'M50 23V77'),
  C37: createParkingBan(DIAGONAL, 'M42 23V77M58 23V77'),
  C38: createParkingBan(DIAGONAL, 'M65 25V48M29 54V77M43 54V77'),
  C39: NO_STOPPING,
  C40: createPanel('yellow', 100, 148, drawReservedSpace('Last', NO_STOPPING.body)),
  C41: createEndPanel(100, 148, drawReservedSpace('Last', drawBanOutline(CROSS))),
  C42: createPanel('yellow', 100, 148, drawReservedSpace('Vänd', NO_PARKING.body)),
  C43: createEndPanel(100, 148, drawReservedSpace('Vänd', drawBanOutline(DIAGONAL))),
  C45: createPlate('yellow', { inset: NO_PARKING, lines: ['8-18'] }),
  E19: PARKING,
  E20: createPanel('yellow', 100, 100, drawZoneInset(NO_PARKING.body)),
  'E20-parking': createPanel('blue', 100, 100, drawZoneInset(PARKING.body)),
  'E20-30': createPanel('yellow', 100, 100, drawZoneInset(createSpeedLimitSign('30').body)),
  E21: createEndPanel(100, 100, drawZoneInset(drawBanOutline(DIAGONAL))),
  'E21-parking': createEndPanel(
    100,
    100,
    drawZoneInset(drawRect(0, 0, 100, 100) + applyColor(WHITE, PARKING_LETTER)),
  ),
  'E21-30': createEndPanel(
    100,
    100,
    drawZoneInset(drawRing(50, 50, 44.25, 11.5) + drawLabel('30', 50, 70, 56)),
  ),
  E30: createPlate('blue', { inset: PARKING, lines: ['30 min', '8-18'] }),
};
