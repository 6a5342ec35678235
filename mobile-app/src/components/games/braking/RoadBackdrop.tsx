import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import {
  HORIZON_Y,
  NEAREST_DEPTH,
  projectPoint,
  SCENE_HEIGHT,
  SCENE_VIEW_BOX,
  SCENE_WIDTH,
} from './perspective';
import { PALETTE_BY_SURFACE } from './scenePalettes';
import type { Surface } from '../../../models/stoppingDistance';
import { DaySky, NightSky } from '../../brand/HeroSky';
import { getSprucePath } from '../../ui/sprucePath';

const HERO_HORIZON_Y = 172;
const OVERCAST_SKY = '#A3B0BC';

const FOREST_PATH = Array.from({ length: 66 }, (_, index) => {
  const height = 16 + ((index * 7) % 11);
  return getSprucePath(index * 6, HORIZON_Y + 3 - height, height);
}).join('');

/** Strips along the road, each `width` metres wide and centred on one of `offsets`. */
function getStripsPath(offsets: number[], width: number): string {
  return offsets
    .map((offset) => {
      const left = projectPoint(offset - width / 2, NEAREST_DEPTH);
      const right = projectPoint(offset + width / 2, NEAREST_DEPTH);
      return `M${SCENE_WIDTH / 2} ${HORIZON_Y}L${left.x} ${left.y}H${right.x}Z`;
    })
    .join('');
}

/** Everything in the scene that does not move: sky, horizon and road. */
export function RoadBackdrop({ surface }: { surface: Surface }) {
  const palette = PALETTE_BY_SURFACE[surface];
  return (
    <Svg width="100%" height="100%" viewBox={SCENE_VIEW_BOX} style={StyleSheet.absoluteFill}>
      <G transform={`translate(0 ${HORIZON_Y - HERO_HORIZON_Y})`}>
        {surface === 'ice' ? <NightSky /> : <DaySky />}
      </G>
      {surface === 'wet' && <Rect width={SCENE_WIDTH} height={HORIZON_Y} fill={OVERCAST_SKY} />}
      <Path d={`M0 ${HORIZON_Y}v-26q60-22 130-2t130-2t130-6v36z`} fill={palette.hills} />
      <Rect y={HORIZON_Y} width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={palette.ground} />
      <Path d={FOREST_PATH} fill={palette.forest} />
      <Path d={getStripsPath([0], 8.2)} fill={palette.verge} />
      <Path d={getStripsPath([0], 7.4)} fill={palette.road} />
      <Path d={getStripsPath([-2.4, -1, 1, 2.4], 0.5)} fill={palette.wheelTrack} />
      <Path d={getStripsPath([-3.4, 3.4], 0.1)} fill={palette.marking} />
    </Svg>
  );
}
