import { useAudioFocus } from './useAudioFocus';
import { useMediaSourceResolver } from './useMediaSource';
import { useContentLocale } from '../context/CourseContext';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { useSettings } from '../context/SettingsContext';
import type { Passage } from '../models/narration';
import { narrateText, showNarrationError } from '../services/audio/narration';

interface NarrationRequest<Item> {
  /** Overrides the speed setting, for a caller that has just changed it. */
  speed?: number;
  onPassageStart?: (passage: Item) => void;
  /** Called after the last passage, and not after an interruption. */
  onFinish?: () => void;
}

interface Narration {
  isPlaying: boolean;
  play: <Item extends Passage>(
    passages: readonly Item[],
    request?: NarrationRequest<Item>,
  ) => Promise<void>;
  stop: () => void;
}

/** Reads passages aloud in order, and explains a failure in a banner. */
export function useNarration(): Narration {
  const { audioOutput } = useDeviceServices();
  const { audioSpeed } = useSettings().settings;
  const locale = useContentLocale();
  const resolveMediaSource = useMediaSourceResolver();
  const { focusSignal, requestFocus, releaseFocus } = useAudioFocus();

  const play: Narration['play'] = async (passages, request = {}) => {
    const { speed = audioSpeed, onPassageStart, onFinish } = request;
    const signal = requestFocus();
    try {
      for (const passage of passages) {
        onPassageStart?.(passage);
        const recording = passage.audioRef ? resolveMediaSource(passage.audioRef) : undefined;
        await narrateText(audioOutput, passage.text, { recording, locale, speed, signal });
        if (signal.aborted) {
          return;
        }
      }
      onFinish?.();
    } catch (error) {
      showNarrationError(error);
    }
    if (!signal.aborted) {
      releaseFocus();
    }
  };

  return { isPlaying: focusSignal !== null, play, stop: releaseFocus };
}
