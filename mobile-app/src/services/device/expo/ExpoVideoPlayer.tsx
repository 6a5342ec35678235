import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '..';

const TIME_UPDATE_INTERVAL_SEC = 0.25;

export function ExpoVideoPlayer({
  source,
  isPlaying,
  onReady,
  onTimeChange,
  onEnd,
  onError,
}: VideoPlayerProps) {
  const player = useVideoPlayer(source, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const handleReady = useEffectEvent(onReady);
  const handleError = useEffectEvent(onError);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => onTimeChange(currentTime));
  useEventListener(player, 'playToEnd', onEnd);

  // `player.status` also covers a change between the first render and the subscription.
  useEffect(() => {
    if (player.status === 'readyToPlay') {
      handleReady();
    } else if (player.status === 'error') {
      handleError();
    }
  }, [player, status]);

  useEffect(() => {
    if (isPlaying) {
      player.play();
    } else {
      player.pause();
    }
  }, [player, isPlaying]);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores rounded corners and screen transitions.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
