import LottieView from 'lottie-react-native';

import type { LottiePlayerProps } from '..';

export function ExpoLottiePlayer({ animation, onFinish }: LottiePlayerProps) {
  return (
    <LottieView
      autoPlay
      loop={false}
      resizeMode="cover"
      source={animation}
      style={{ flex: 1 }}
      onAnimationFinish={onFinish}
    />
  );
}
