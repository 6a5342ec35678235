import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion, sizes } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: at least 44 pt, and scaled down while pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => scale.set(withTiming(motion.pressedScale, { duration: motion.fastMs }))}
      onPressOut={() => scale.set(withTiming(1, { duration: motion.fastMs }))}
      style={[styles.touchTarget, style, scaleStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
});
