import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';

import { motion } from '../theme';

/** A shared value that starts at 0 and follows `target` with a spring. */
export function useSpringValue(target: number): SharedValue<number> {
  const value = useSharedValue(0);
  useEffect(() => value.set(withSpring(target, motion.fillSpring)), [value, target]);
  return value;
}
