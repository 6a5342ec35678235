import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { RoadScene } from './braking/RoadScene';
import { PriorityPicture } from './priority/PriorityPicture';
import { useTheme } from '../../context/ThemeContext';
import type { ContentBundle, Game, SignRead } from '../../services/api/generated';
import { SignPicture } from '../signs/SignPicture';
import { Row } from '../ui';

const FEATURED_SIGNS = [
  { code: 'A19', widthFraction: 0.22, rotate: '-10deg' },
  { code: 'B2', widthFraction: 0.3, rotate: '0deg' },
  { code: 'D3', widthFraction: 0.22, rotate: '10deg' },
];

function SignArtwork({ signs }: { signs: SignRead[] }) {
  const [width, setWidth] = useState(0);
  return (
    <Row fill justify="center" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {FEATURED_SIGNS.map(({ code, widthFraction, rotate }) => {
        const sign = signs.find((candidate) => candidate.code === code);
        return (
          <View key={code} style={{ transform: [{ rotate }] }}>
            {sign && <SignPicture path={sign.imageRef} size={width * widthFraction} />}
          </View>
        );
      })}
    </Row>
  );
}

function BrakingArtwork() {
  const distance = useSharedValue(0);
  return (
    <RoadScene
      round={{ surface: 'dry', hazardDistance: 16 }}
      motion={{ totalDistance: distance, distanceSinceHazard: distance }}
      isHazardVisible
      isBraking
    />
  );
}

/** A decorative banner. A scene is taller than the banner and is cropped at the top. */
export function GameArtwork({ game, course }: { game: Game; course: ContentBundle }) {
  const { colors } = useTheme();
  const round = course.priorityRounds.find(({ order }) => order.length > 3);

  return (
    <View aria-hidden style={[styles.banner, { backgroundColor: colors.accent.tint }]}>
      {game === 'signs' && <SignArtwork signs={course.signs} />}
      <View style={styles.scene}>
        {game === 'priority' && round && <PriorityPicture round={round} />}
        {game === 'braking' && <BrakingArtwork />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%', aspectRatio: 2, overflow: 'hidden' },
  scene: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
