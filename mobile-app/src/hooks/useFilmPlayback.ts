import { useEffect, useState } from 'react';

import { useAudioFocus } from './useAudioFocus';
import { useContentLocale } from '../context/CourseContext';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { useSettings } from '../context/SettingsContext';
import { findCaptionIndex } from '../models/films';
import type { FilmRead } from '../services/api/generated';
import { narrateText, showNarrationError } from '../services/audio/narration';
import type { VideoPlayerProps } from '../services/device';

interface PlaybackState {
  videoStatus: 'idle' | 'loading' | 'ready' | 'ended' | 'failed';
  timeSec: number;
  spokenCaptionCount: number;
  hasSpeechFailed: boolean;
}

const INITIAL_STATE: PlaybackState = {
  videoStatus: 'idle',
  timeSec: 0,
  spokenCaptionCount: 0,
  hasSpeechFailed: false,
};

export interface FilmPlayback extends Pick<PlaybackState, 'videoStatus' | 'timeSec'> {
  isPlaying: boolean;
  isSpeechOn: boolean;
  /** -1 while no caption shows. */
  captionIndex: number;
  /** The `key` that remounts the video for each start from the beginning. */
  videoKey: number;
  videoProps: Omit<VideoPlayerProps, 'source'>;
  togglePlayback: () => void;
  toggleSpeech: () => void;
  restart: () => void;
}

/** Plays a film and speaks its captions. The video waits while the previous caption is being spoken. */
export function useFilmPlayback({ captions }: FilmRead): FilmPlayback {
  const { audioOutput } = useDeviceServices();
  const { settings, updateSettings } = useSettings();
  const locale = useContentLocale();
  const { focusSignal, requestFocus, releaseFocus } = useAudioFocus();
  const [videoKey, setVideoKey] = useState(0);
  const [{ videoStatus, timeSec, spokenCaptionCount, hasSpeechFailed }, setState] =
    useState(INITIAL_STATE);

  const isPlaying = focusSignal !== null;
  const isSpeechOn = settings.speaksFilmCaptions && !hasSpeechFailed;
  const hasVideo = videoStatus === 'ready' || videoStatus === 'ended';
  const dueCaptionIndex = hasVideo ? findCaptionIndex(captions, timeSec) : -1;
  const isSpeaking = isSpeechOn && spokenCaptionCount <= dueCaptionIndex;
  const captionIndex = isSpeaking ? spokenCaptionCount : dueCaptionIndex;
  const spokenCaption = isSpeaking ? captions[captionIndex] : undefined;
  const isFinished = videoStatus === 'failed' || (videoStatus === 'ended' && !isSpeaking);

  function updateState(changes: Partial<PlaybackState>): void {
    setState((state) => ({ ...state, ...changes }));
  }

  useEffect(() => {
    if (!spokenCaption || !focusSignal || focusSignal.aborted) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const stopSpeech = () => controller.abort();
    focusSignal.addEventListener('abort', stopSpeech);
    narrateText(audioOutput, spokenCaption.text, { locale, speed: settings.audioSpeed, signal })
      .then(() => {
        if (!signal.aborted) {
          updateState({ spokenCaptionCount: spokenCaptionCount + 1 });
        }
      })
      .catch((error: unknown) => {
        showNarrationError(error);
        updateState({ hasSpeechFailed: true });
      });
    return stopSpeech;
  }, [audioOutput, focusSignal, locale, settings.audioSpeed, spokenCaption, spokenCaptionCount]);

  useEffect(() => {
    if (isFinished) {
      releaseFocus();
    }
  }, [isFinished, releaseFocus]);

  function restart(): void {
    setVideoKey(videoKey + 1);
    updateState({ videoStatus: 'loading', timeSec: 0, spokenCaptionCount: 0 });
    requestFocus();
  }

  function togglePlayback(): void {
    if (isPlaying) {
      releaseFocus();
    } else if (isFinished || videoStatus === 'idle') {
      restart();
    } else {
      requestFocus();
    }
  }

  function toggleSpeech(): void {
    updateSettings({ speaksFilmCaptions: !isSpeechOn });
    updateState({ hasSpeechFailed: false, spokenCaptionCount: Math.max(dueCaptionIndex, 0) });
  }

  return {
    videoStatus,
    timeSec,
    isPlaying,
    isSpeechOn,
    captionIndex,
    videoKey,
    videoProps: {
      isPlaying: isPlaying && videoStatus !== 'ended' && captionIndex === dueCaptionIndex,
      onReady: () => videoStatus === 'loading' && updateState({ videoStatus: 'ready' }),
      onTimeChange: (newTimeSec) => updateState({ timeSec: newTimeSec }),
      onEnd: () => updateState({ videoStatus: 'ended' }),
      onError: () => updateState({ videoStatus: 'failed' }),
    },
    togglePlayback,
    toggleSpeech,
    restart,
  };
}
