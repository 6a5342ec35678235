import type { MediaSource } from '../api/media';

/** A video without controls that fills its parent. Remounting it starts from the beginning. */
export interface VideoPlayerProps {
  source: MediaSource;
  isPlaying: boolean;
  onReady: () => void;
  onTimeChange: (timeSec: number) => void;
  onEnd: () => void;
  onError: () => void;
}
