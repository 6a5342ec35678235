import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../theme';
import { Column, Text } from '../ui';

const PULSE_SCALE = 1.4;

/** The running score, which pulses when it grows. */
export function ScoreCounter({ score }: { score: number }) {
  const { t } = useTranslation();
  const scale = useSharedValue(1);
  const previousScore = useSharedValue(score);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (score > previousScore.get()) {
      scale.set(
        withSequence(
          withTiming(PULSE_SCALE, { duration: motion.fastMs }),
          withTiming(1, { duration: motion.normalMs }),
        ),
      );
    }
    previousScore.set(score);
  }, [previousScore, scale, score]);

  return (
    <Column accessible align="center">
      <Text variant="tag" color="tertiary" maxFontSizeMultiplier={1.3}>
        {t('games.score')}
      </Text>
      <Animated.View style={scaleStyle}>
        <Text variant="smallNumber">{score}</Text>
      </Animated.View>
    </Column>
  );
}
