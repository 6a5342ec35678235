import type { Moment } from './moment';
import { WHITE } from '../../drawing/colors';
import { drawCentredIcon } from '../../drawing/glyphs';
import { drawCircle, drawRect, transformMarkup } from '../../drawing/shapes';
import type { Drawing } from '../../svg/drawing';
import { getBarrierClosure } from '../layouts/railway';
import { getScheduleEntry } from '../schema/common';
import type { RailwaySpec } from '../schema/layout';
import type { SignalSpec } from '../schema/scene';

const HOUSING = '#12161C';
const UNLIT = '#39414C';
const RED = '#FF3B30';
const YELLOW = '#FFC21A';
const GREEN = '#2BE07A';
const ARROW_ICONS = {
  left: 'arrow-left-bold',
  straight: 'arrow-up-bold',
  right: 'arrow-right-bold',
};
const LAMP_RADIUS = 16;
const LAMP_PITCH = 37;
const HOUSING_WIDTH = 46;

function drawLamp(x: number, y: number, color: string, isLit: boolean, icon?: string): string {
  if (!isLit) {
    return drawCircle(x, y, LAMP_RADIUS - 1, UNLIT);
  }
  if (icon) {
    return transformMarkup(drawCentredIcon(icon, 2 * LAMP_RADIUS, color), { x, y });
  }
  return (
    drawCircle(x, y, LAMP_RADIUS + 5, color, { 'fill-opacity': 0.3 }) +
    drawCircle(x, y, LAMP_RADIUS, color)
  );
}

/** Signals are drawn at the scale of signs, where a round sign is 100 wide. */
export function drawSignal(
  { light, kind, arrow, extraArrow }: SignalSpec,
  { time, isFlashOn }: Moment,
): Drawing {
  const { value } = getScheduleEntry(light, time);
  const x = HOUSING_WIDTH * (extraArrow === 'left' ? 1.5 : 0.5);
  const getY = (row: number): number => 23 + row * LAMP_PITCH;
  const icon = arrow && ARROW_ICONS[arrow];
  const lamps =
    kind === 'pedestrian'
      ? [
          drawLamp(x, getY(0), RED, value === 'red', 'human-male'),
          drawLamp(x, getY(1), GREEN, value === 'green', 'walk'),
        ]
      : [
          drawLamp(x, getY(0), RED, value === 'red' || value === 'redYellow', icon),
          drawLamp(
            x,
            getY(1),
            YELLOW,
            value === 'yellow' ||
              value === 'redYellow' ||
              (value === 'flashingYellow' && isFlashOn),
            icon,
          ),
          drawLamp(x, getY(2), GREEN, value === 'green', icon),
        ];
  if (kind === 'cycle') {
    lamps.push(drawLamp(x, getY(3), WHITE, true, 'bicycle'));
  }
  const height = lamps.length * LAMP_PITCH + 9;
  const body = drawRect(x, height / 2, HOUSING_WIDTH, height, HOUSING, 14) + lamps.join('');
  if (!extraArrow) {
    return { width: HOUSING_WIDTH, height, body };
  }
  const extraX = 2 * HOUSING_WIDTH - x;
  const extraLamp =
    drawRect(extraX, getY(2), HOUSING_WIDTH, HOUSING_WIDTH, HOUSING, 14) +
    drawLamp(extraX, getY(2), GREEN, true, ARROW_ICONS[extraArrow]);
  return { width: 2 * HOUSING_WIDTH, height, body: body + extraLamp };
}

export function drawRailwaySignal(railway: RailwaySpec, { time, isFlashOn }: Moment): Drawing {
  const isOpen =
    getScheduleEntry(railway.state, time).value === 'open' &&
    getBarrierClosure(railway, time) === 0;
  const parts = [
    drawRect(44, 23, 88, 46, HOUSING, 23),
    drawRect(44, 50, 46, 56, HOUSING, 23),
    drawLamp(23, 23, RED, !isOpen && isFlashOn),
    drawLamp(65, 23, RED, !isOpen && !isFlashOn),
    drawLamp(44, 55, WHITE, isOpen && isFlashOn),
  ];
  return { width: 88, height: 78, body: parts.join('') };
}
