import { WHITE } from '../../drawing/colors';
import {
  drawBothSides,
  drawCircle,
  drawElement,
  drawRect,
  fillPath,
  ROUND_ENDS,
  strokePath,
  transformMarkup,
} from '../../drawing/shapes';
import type { Box } from '../../geometry/box';
import { movePose } from '../../geometry/vector';
import { listBoxes, type RoadUser, type RoadUserState } from '../motion/road-user';
import { ROAD_USER_TYPES, type RoadUserType } from '../road-user-types';
import { getScheduleEntry } from '../schema/common';
import type { SceneSpec } from '../schema/scene';
import { drawSprite } from '../sprites';
import type { Moment } from './moment';
import { drawTrailer } from '../sprites/vehicles';

const MINIMUM_CAR_WIDTH = 1.8;
const BEACON_POSITIONS: Partial<Record<RoadUserType, number>> = {
  ambulance: 0.8,
  policeCar: -0.2,
  fireEngine: 3,
};
const INDICATOR_SIDES = { off: [], left: [-1], right: [1], hazard: [-1, 1] };
const BEAM_OUTLINES: Partial<Record<string, string>> = {
  dipped: 'M0 -0.8L9 -2.2Q12 -1 12.5 0.4Q17 2 14 3.8L0 0.8Z',
  main: 'M0 -0.8L30 -6Q36 0 30 6L0 0.8Z',
};

export const BEAM_GRADIENT = drawElement(
  'linearGradient',
  { id: 'beam' },
  [0.7, 0.36, 0.02]
    .map((opacity, index) =>
      drawElement('stop', { offset: index / 2, 'stop-color': '#FFF1B8', 'stop-opacity': opacity }),
    )
    .join(''),
);

/** A road user at one moment. */
export interface Actor {
  user: RoadUser;
  state: RoadUserState;
  lights: 'off' | 'parking' | 'dipped' | 'main';
}

export function createActor(user: RoadUser, scene: SceneSpec, time: number): Actor {
  const { group } = ROAD_USER_TYPES[user.spec.type];
  const { value } = getScheduleEntry(user.spec.lights, time);
  const needsLights =
    (scene.night || scene.weather === 'fog') && group !== 'foot' && !user.isParked;
  const usualLights = group === 'cycle' ? 'parking' : 'dipped';
  const automaticLights = needsLights ? usualLights : 'off';
  return { user, state: user.getState(time), lights: value === 'auto' ? automaticLights : value };
}

function drawShadow(box: Box): string {
  if (box.width < MINIMUM_CAR_WIDTH) {
    return '';
  }
  return transformMarkup(
    drawRect(0, 0, box.length, box.width, '#000', 0.6, { 'fill-opacity': 0.25 }),
    { x: box.x + 0.18, y: box.y + 0.22, angle: box.angle },
  );
}

export function drawActor({ user, state }: Actor, { time }: Moment): string {
  const { spec, color, trailerType } = user;
  const door = getScheduleEntry(spec.door, time).value;
  const doorSign = door === 'left' ? -1 : 1;
  const openDoor =
    door === 'closed'
      ? ''
      : strokePath(
          `M0.8 ${(doorSign * state.body.width) / 2}l-0.85 ${doorSign}`,
          color,
          0.26,
          ROUND_ENDS,
        );
  const sprite = drawSprite(spec.type, color, {
    stride: state.speed > 0 ? Math.cos(state.distance * 4) : 0,
    arms: getScheduleEntry(spec.arms, time).value,
  });
  return [
    ...listBoxes(state).map(drawShadow),
    transformMarkup(openDoor + sprite, state.body),
    trailerType && state.trailer
      ? transformMarkup(drawTrailer(trailerType, color), state.trailer)
      : '',
  ].join('');
}

function drawGlow(box: Box, forward: number, right: number, radius: number, color: string): string {
  const { x, y } = movePose(box, forward, right);
  return (
    drawCircle(x, y, radius * 2, color, { 'fill-opacity': 0.35 }) + drawCircle(x, y, radius, color)
  );
}

/** `end` is 1 for the front of `box` and -1 for its rear. A two-wheeler has a single lamp. */
function drawEndLamps(box: Box, end: number, radius: number, color: string): string {
  const drawLamp = (side: number): string =>
    drawGlow(box, end * (box.length / 2 - 0.1), side * (box.width / 2 - 0.45), radius, color);
  return box.width < MINIMUM_CAR_WIDTH ? drawLamp(0) : drawBothSides(drawLamp);
}

function drawIndicator(box: Box, end: number, side: number): string {
  const corner = movePose(box, end * (box.length / 2 - 0.3), (side * box.width) / 2);
  const rays = strokePath(
    'M0.55 0H1M0.36 -0.42L0.66 -0.76M0.36 0.42L0.66 0.76',
    '#FF9D14',
    0.16,
    ROUND_ENDS,
  );
  const lamp = drawCircle(0, 0, 0.3, '#FF8A00', { stroke: '#FFF3D6', 'stroke-width': 0.09 });
  return transformMarkup(rays + lamp, { ...corner, angle: box.angle + side * (90 - end * 30) });
}

export function drawBeam({ state: { body }, lights }: Actor): string {
  return transformMarkup(
    fillPath(BEAM_OUTLINES[lights] ?? '', 'url(#beam)'),
    movePose(body, body.length / 2 - 0.1),
  );
}

export function drawLamps({ user, state, lights }: Actor, { isFlashOn }: Moment): string {
  const { body, trailer: rear = body } = state;
  const { type, beacon, reflector } = user.spec;
  const lamps = [];
  if (lights !== 'off') {
    lamps.push(drawEndLamps(body, 1, 0.2, '#FFF8DC'), drawEndLamps(rear, -1, 0.16, '#E5342B'));
  }
  if (reflector) {
    lamps.push(drawBothSides((side) => drawGlow(body, 0, (side * body.width) / 2, 0.26, WHITE)));
  }
  if (ROAD_USER_TYPES[type].group !== 'motor') {
    return lamps.join('');
  }

  if (state.isReversing) {
    lamps.push(drawEndLamps(rear, -1, 0.24, WHITE));
  } else if (state.isBraking) {
    lamps.push(drawEndLamps(rear, -1, 0.27, '#FF2D20'));
  }
  if (isFlashOn) {
    lamps.push(
      ...INDICATOR_SIDES[state.indicator].map(
        (side) => drawIndicator(body, 1, side) + drawIndicator(rear, -1, side),
      ),
    );
  }
  const beaconPosition = BEACON_POSITIONS[type];
  if (beacon && beaconPosition !== undefined) {
    lamps.push(
      drawBothSides((side) =>
        drawGlow(body, beaconPosition, side * 0.6, side > 0 === isFlashOn ? 0.62 : 0.34, '#2F8BFF'),
      ),
    );
  }
  return lamps.join('');
}
