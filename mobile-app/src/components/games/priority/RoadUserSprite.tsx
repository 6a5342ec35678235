import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTimeout } from '../../../hooks/gameTimers';
import { PICTURE_ASPECT_RATIO } from '../../../models/pictures';
import type { RoadUser } from '../../../services/api/generated';
import { MediaImage } from '../../media/MediaImage';

const DRIVE_DURATION_MS = 1400;

interface RoadUserSpriteProps {
  roadUser: RoadUser;
  pictureWidth: number;
  /** Moves the sprite along its path, which ends outside the picture. */
  hasStarted?: boolean;
  onExit?: () => void;
}

export function RoadUserSprite({
  roadUser,
  pictureWidth,
  hasStarted = false,
  onExit,
}: RoadUserSpriteProps) {
  const { path } = roadUser;
  const progress = useSharedValue(0);
  const width = roadUser.width * pictureWidth;
  const height = roadUser.length * pictureWidth;
  const fractions = path.map((_, index) => index / (path.length - 1));
  const lefts = path.map(({ x }) => x * pictureWidth - width / 2);
  const tops = path.map(({ y }) => (y * pictureWidth) / PICTURE_ASPECT_RATIO - height / 2);
  const headings = path.map(({ heading }) => heading);

  const poseStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(progress.get(), fractions, lefts) },
      { translateY: interpolate(progress.get(), fractions, tops) },
      { rotate: `${interpolate(progress.get(), fractions, headings)}deg` },
    ],
  }));

  useEffect(() => {
    if (hasStarted) {
      progress.set(withTiming(1, { duration: DRIVE_DURATION_MS, easing: Easing.in(Easing.sin) }));
    }
  }, [hasStarted, progress]);

  useTimeout(() => onExit?.(), hasStarted ? DRIVE_DURATION_MS : null);

  return (
    <Animated.View style={[styles.sprite, { width, height }, poseStyle]}>
      <MediaImage isThumbnail path={roadUser.spriteRef} label="" style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sprite: { position: 'absolute', left: 0, top: 0 },
});
