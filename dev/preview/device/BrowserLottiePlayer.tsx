import lottie from 'lottie-web/build/player/lottie_light';
import type { LottiePlayerProps } from 'mobile-app/src/services/device';
import { useEffect, useEffectEvent, useRef } from 'react';

export function BrowserLottiePlayer({ animation, onFinish }: LottiePlayerProps) {
  const container = useRef<HTMLDivElement>(null);
  const handleFinish = useEffectEvent(onFinish);

  useEffect(() => {
    if (!container.current) {
      return;
    }
    const player = lottie.loadAnimation({
      container: container.current,
      // lottie-web writes into the object that it is given.
      animationData: structuredClone(animation),
      loop: false,
      rendererSettings: { preserveAspectRatio: 'xMidYMid slice' },
    });
    player.addEventListener('complete', () => handleFinish());
    return () => player.destroy();
  }, [animation]);

  return <div ref={container} style={{ height: '100%' }} />;
}
