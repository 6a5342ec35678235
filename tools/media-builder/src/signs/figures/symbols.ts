import { drawArrow } from '../shapes';
import { ADULT_WITH_CHILD, WHEELCHAIR } from './people';
import {
  BICYCLE,
  BUS,
  CAR,
  CAR_WITH_TRAILER,
  CARAVAN,
  MOPED,
  MOTORCYCLE,
  MOTORHOME,
  TRACTOR,
  TRUCK,
  TRUCK_WITH_TRAILER,
} from './vehicles';

/** The symbols that a plate can show, by their names in signposts.yaml. */
export const PLATE_SYMBOLS = {
  truck: TRUCK,
  'truck-trailer': TRUCK_WITH_TRAILER,
  car: CAR,
  'car-trailer': CAR_WITH_TRAILER,
  bus: BUS,
  tractor: TRACTOR,
  motorcycle: MOTORCYCLE,
  moped: MOPED,
  bicycle: BICYCLE,
  trailer: CARAVAN,
  pedestrian: ADULT_WITH_CHILD,
  wheelchair: WHEELCHAIR,
  motorhome: MOTORHOME,
};

function drawPlateArrow(pathData: string): string {
  return drawArrow(pathData, 8, { headWidth: 25, headLength: 14 });
}

/** The arrows that a plate can show, with the height of each. They are centred on the origin. */
export const PLATE_ARROWS = {
  left: { height: 25, body: drawPlateArrow('M28 0L-14 0') },
  right: { height: 25, body: drawPlateArrow('M-28 0L14 0') },
  'left-right': { height: 25, body: drawPlateArrow('M-4 0L-24 0') + drawPlateArrow('M4 0L24 0') },
  up: { height: 36, body: drawPlateArrow('M0 18L0 -4') },
  down: { height: 36, body: drawPlateArrow('M0 -18L0 4') },
  'up-down': { height: 60, body: drawPlateArrow('M0 -3L0 -16') + drawPlateArrow('M0 3L0 16') },
  'turn-left': { height: 40, body: drawPlateArrow('M14 20L14 -7L-5 -7') },
  'turn-right': { height: 40, body: drawPlateArrow('M-14 20L-14 -7L5 -7') },
};
