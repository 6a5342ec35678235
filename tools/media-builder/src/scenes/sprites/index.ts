import type { RoadUserType } from '../road-user-types';
import { PEOPLE_SPRITES } from './people';
import type { Sprite, SpriteStyle } from './sprite';
import { VEHICLE_SPRITES } from './vehicles';

const SPRITES: Record<RoadUserType, Sprite> = { ...VEHICLE_SPRITES, ...PEOPLE_SPRITES };

export function drawSprite(
  type: RoadUserType,
  color: string,
  style: Partial<SpriteStyle> = {},
): string {
  return SPRITES[type]({ color, stride: 0.6, arms: 'down', ...style });
}
