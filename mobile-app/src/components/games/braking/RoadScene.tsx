import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Billboard } from './Billboard';
import { Elk, ELK_SIZE } from './Elk';
import {
  CAR_FRONT_DEPTH,
  CAR_REAR_DEPTH,
  LANE_CENTRE_OFFSET,
  projectPoint,
  SCENE_HEIGHT,
  SCENE_VIEW_BOX,
  SCENE_WIDTH,
} from './perspective';
import { RoadBackdrop } from './RoadBackdrop';
import { Roadside } from './Roadside';
import { PALETTE_BY_SURFACE } from './scenePalettes';
import type { BrakingMotion } from '../../../hooks/useBrakingMotion';
import type { BrakingRound } from '../../../models/brakingGame';
import { PICTURE_ASPECT_RATIO } from '../../../models/pictures';
import { VEHICLE_BY_CATEGORY } from '../../brand/HeroVehicles';

const Car = VEHICLE_BY_CATEGORY.car;
const CAR_DRAWING_UNITS_PER_METRE = 50;
const CAR_POSITION = projectPoint(LANE_CENTRE_OFFSET, CAR_REAR_DEPTH);
const CAR_SCALE = CAR_POSITION.unitsPerMetre / CAR_DRAWING_UNITS_PER_METRE;

const RAIN_PATH = Array.from(
  { length: 70 },
  (_, index) => `M${(index * 67) % SCENE_WIDTH} ${(index * index * 13) % SCENE_HEIGHT}l-3 12`,
).join('');

function BrakeLights() {
  return (
    <G strokeLinecap="round">
      <Circle cx={-32.5} cy={-33.5} r={17} fill="#FF3B30" opacity={0.4} />
      <Circle cx={32.5} cy={-33.5} r={17} fill="#FF3B30" opacity={0.4} />
      <Path d="M-10-65h20" stroke="#FF3B30" strokeWidth={4} />
      <Path d="M-37-33.5h9M28-33.5h9" stroke="#FFE3E0" strokeWidth={3.5} />
    </G>
  );
}

function ImpactBurst() {
  return (
    <Path
      d="M-46-30l-30-8 22-14-24-24 32 4-6-32 26 18 12-32 16 28 20-26 6 32 30-14-12 28 34 0-26 20 22 18z"
      fill="#FFF3CC"
      stroke="#FF3B30"
      strokeWidth={4}
      strokeLinejoin="round"
    />
  );
}

interface RoadSceneProps {
  round: BrakingRound;
  motion: BrakingMotion;
  isHazardVisible: boolean;
  isBraking: boolean;
  hasCollided?: boolean;
}

/** The car from behind on a forest road, in perspective and to scale. */
export function RoadScene({
  round,
  motion,
  isHazardVisible,
  isBraking,
  hasCollided,
}: RoadSceneProps) {
  const [width, setWidth] = useState(0);
  const pointsPerUnit = width / SCENE_WIDTH;

  return (
    <View
      aria-hidden
      style={styles.scene}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <RoadBackdrop surface={round.surface} />
      {width > 0 && (
        <>
          <Roadside
            palette={PALETTE_BY_SURFACE[round.surface]}
            totalDistance={motion.totalDistance}
            pointsPerUnit={pointsPerUnit}
          />
          {/* Mounted in advance, so that drawing it adds nothing to the reaction time. */}
          <View style={[StyleSheet.absoluteFill, { opacity: isHazardVisible ? 1 : 0 }]}>
            <Billboard
              {...ELK_SIZE}
              offset={LANE_CENTRE_OFFSET}
              depth={CAR_FRONT_DEPTH + round.hazardDistance}
              approach={motion.distanceSinceHazard}
              pointsPerUnit={pointsPerUnit}
            >
              <Elk />
            </Billboard>
          </View>
        </>
      )}
      <Svg width="100%" height="100%" viewBox={SCENE_VIEW_BOX} style={StyleSheet.absoluteFill}>
        <G transform={`translate(${CAR_POSITION.x} ${CAR_POSITION.y}) scale(${CAR_SCALE})`}>
          {hasCollided && <ImpactBurst />}
          <Car />
          {isBraking && <BrakeLights />}
        </G>
        {round.surface === 'wet' && <Path d={RAIN_PATH} stroke="#FFFFFF" opacity={0.4} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { width: '100%', aspectRatio: PICTURE_ASPECT_RATIO, overflow: 'hidden' },
});
