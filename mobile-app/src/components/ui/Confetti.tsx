import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import confettiAnimation from '../../../assets/confetti.json';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { playSuccessHaptic } from '../../services/haptics';

/** Celebrates once when it mounts. Render it last in a `Screen`, which it covers. */
export function Confetti() {
  const { LottiePlayer } = useDeviceServices();
  const isMotionReduced = useReducedMotion();
  const [isFinished, setIsFinished] = useState(false);

  useEffect(playSuccessHaptic, []);

  if (isMotionReduced || isFinished) {
    return null;
  }
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <LottiePlayer animation={confettiAnimation} onFinish={() => setIsFinished(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});
