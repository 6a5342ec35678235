import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { useSpringValue } from '../../hooks/useSpringValue';
import type { Tone } from '../../theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const ARC_LENGTH = Math.PI * 90;
const ASPECT_RATIO = 200 / 110;
const arcProps = {
  d: 'M10 100a90 90 0 0 1 180 0',
  fill: 'none',
  strokeWidth: 16,
  strokeLinecap: 'round',
} as const;

interface ProgressDialProps {
  /** From 0 to 1. */
  fraction: number;
  width: number;
  tone?: Tone;
}

/** A half circle around `children`, which state the value in text. */
export function ProgressDial({
  fraction,
  width,
  tone = 'accent',
  children,
}: PropsWithChildren<ProgressDialProps>) {
  const { colors } = useTheme();
  const height = width / ASPECT_RATIO;
  const animatedFraction = useSpringValue(fraction);
  const fillProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - animatedFraction.get()),
  }));

  return (
    <View style={{ width, height }}>
      <Svg aria-hidden width={width} height={height} viewBox="0 0 200 110">
        <Path {...arcProps} stroke={colors.progress.track} />
        {fraction > 0 && (
          <AnimatedPath
            {...arcProps}
            stroke={colors[tone].stroke}
            strokeDasharray={[ARC_LENGTH, ARC_LENGTH * 2]}
            animatedProps={fillProps}
          />
        )}
      </Svg>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
});
