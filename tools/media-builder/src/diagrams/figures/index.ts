import { DETAILS } from './details';
import type { Figure } from './parts';
import { SIDE_VIEWS } from './side-views';
import { TWO_WHEELERS } from './two-wheelers';
import {
  ROAD_USER_TYPES,
  TRAILER_TYPES,
  type RoadUserType,
  type TrailerType,
} from '../../scenes/road-user-types';
import { drawSprite } from '../../scenes/sprites';
import { drawTrailer } from '../../scenes/sprites/vehicles';

function listTopViews(): Record<string, Figure> {
  const figures: Record<string, Figure> = {};
  for (const type of Object.keys(ROAD_USER_TYPES) as RoadUserType[]) {
    figures[`${type}-top`] = {
      width: ROAD_USER_TYPES[type].length,
      draw: (color) => drawSprite(type, color),
    };
  }
  for (const type of Object.keys(TRAILER_TYPES) as TrailerType[]) {
    figures[`${type}-trailer-top`] = {
      width: TRAILER_TYPES[type].length,
      draw: (color) => drawTrailer(type, color),
    };
  }
  return figures;
}

export const FIGURES: Record<string, Figure> = {
  ...SIDE_VIEWS,
  ...TWO_WHEELERS,
  ...DETAILS,
  ...listTopViews(),
};
