import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { useSpringValue } from '../../hooks/useSpringValue';
import type { Tone } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({ fraction, label, tone = 'accent', height = 6 }: ProgressBarProps) {
  const { colors } = useTheme();
  const animatedFraction = useSpringValue(fraction);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.bar, { height, backgroundColor: colors.progress.track }]}
    >
      <Animated.View
        style={[styles.bar, { height, backgroundColor: colors[tone].stroke }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: 3, overflow: 'hidden' },
});
