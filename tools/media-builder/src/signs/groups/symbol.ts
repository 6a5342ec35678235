import type { Drawing } from '../../svg/drawing';
import { ADULT_WITH_CHILD, WHEELCHAIR } from '../figures/people';
import {
  BICYCLE,
  BUS,
  CAR,
  CAR_WITH_TRAILER,
  CARAVAN,
  MOTORCYCLE,
  MOTORHOME,
  PASSENGER_FERRY,
  TRACTOR,
  TRUCK,
  TRUCK_WITH_TRAILER,
} from '../figures/vehicles';
import { createPanel } from '../frames';
import { drawFigure, drawRect } from '../shapes';
import type { SignGroup } from '../types';

function createSymbolSign(figure: string, size: number): Drawing {
  return createPanel('borderless', 120, 84, drawFigure(figure, 60, 42, size));
}

export const SYMBOLS: SignGroup = {
  S1: createSymbolSign(TRUCK, 96),
  S2: createSymbolSign(TRUCK_WITH_TRAILER, 108),
  S3: createSymbolSign(CAR, 100),
  S4: createSymbolSign(CAR_WITH_TRAILER, 110),
  S5: createSymbolSign(BUS, 100),
  S6: createSymbolSign(TRACTOR, 66),
  S7: createSymbolSign(MOTORCYCLE, 96),
  S8: createSymbolSign(BICYCLE, 96),
  S9: createSymbolSign(CARAVAN + drawRect(0, 44, 100, 6), 94),
  S10: createSymbolSign(ADULT_WITH_CHILD, 70),
  S11: createSymbolSign(WHEELCHAIR, 66),
  S12: createSymbolSign(MOTORHOME, 98),
  S13: createSymbolSign(PASSENGER_FERRY, 102),
};
