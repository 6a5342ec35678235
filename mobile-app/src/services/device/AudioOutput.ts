import type { Locale } from '../api/generated';
import type { MediaSource } from '../api/media';

export interface PlaybackOptions {
  /** 1 is normal speed. */
  speed: number;
  signal: AbortSignal;
}

/** `speak` and `playRecording` resolve at the end or when `signal` aborts, and reject on failure. */
export interface AudioOutput {
  /** Makes audio audible in silent mode, and keeps the screen on until `signal` aborts. */
  activate: (signal: AbortSignal) => void;
  hasVoice: (locale: Locale) => Promise<boolean>;
  /** `text` is one result of `splitIntoUtterances`. */
  speak: (text: string, options: PlaybackOptions & { locale: Locale }) => Promise<void>;
  playRecording: (source: MediaSource, options: PlaybackOptions) => Promise<void>;
}
