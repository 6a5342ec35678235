import type { VideoPlayerProps } from 'mobile-app/src/services/device';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { fetchObjectUrl } from './fetchObjectUrl';

export function BrowserVideoPlayer({
  source,
  isPlaying,
  onReady,
  onTimeChange,
  onEnd,
  onError,
}: VideoPlayerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [objectUrl, setObjectUrl] = useState<string>();
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    fetchObjectUrl(source).then(setObjectUrl, () => handleError());
  }, [source]);

  useEffect(() => (objectUrl ? () => URL.revokeObjectURL(objectUrl) : undefined), [objectUrl]);

  useEffect(() => {
    if (isPlaying && objectUrl) {
      // `play` rejects when `pause` interrupts it. A real failure raises the error event.
      videoRef.current?.play().catch(() => undefined);
    } else {
      videoRef.current?.pause();
    }
  }, [isPlaying, objectUrl]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      playsInline
      src={objectUrl}
      onCanPlay={onReady}
      onTimeUpdate={(event) => onTimeChange(event.currentTarget.currentTime)}
      onEnded={onEnd}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
