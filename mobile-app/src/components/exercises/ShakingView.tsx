import { type PropsWithChildren, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const OFFSETS = [-6, 6, -4, 4, 0];
const OFFSET_DURATION_MS = 55;

interface ShakingViewProps {
  /** The view shakes each time this changes to a value above 0. */
  shakeCount: number;
  style?: StyleProp<ViewStyle>;
}

export function ShakingView({ shakeCount, style, children }: PropsWithChildren<ShakingViewProps>) {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (shakeCount > 0) {
      offset.set(
        withSequence(...OFFSETS.map((x) => withTiming(x, { duration: OFFSET_DURATION_MS }))),
      );
    }
  }, [offset, shakeCount]);

  return <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>;
}
