import type { AnimationObject } from 'lottie-react-native';

/** Plays `animation` once and fills its parent. */
export interface LottiePlayerProps {
  animation: AnimationObject;
  onFinish: () => void;
}
