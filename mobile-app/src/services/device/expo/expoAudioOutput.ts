import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { AudioOutput } from '..';
import type { Locale } from '../../api/generated';
import { playUntilAborted } from '../../audio/playUntilAborted';

const KEEP_AWAKE_TAG = 'audioOutput';
const IOS_LANGUAGE_TAGS: Record<Locale, string> = { sv: 'sv-SE', en: 'en-GB' };
/** On iOS, each unit of `rate` above 1 adds about three times the normal speed. */
const IOS_SPEED_PER_RATE_UNIT = 3;

function getVoiceOptions(locale: Locale, speed: number): Speech.SpeechOptions {
  if (Platform.OS === 'ios') {
    const rate = speed > 1 ? 1 + (speed - 1) / IOS_SPEED_PER_RATE_UNIT : speed;
    return { language: IOS_LANGUAGE_TAGS[locale], rate };
  }
  // On Android, expo-speech reads `language` as a language code without a region.
  return { language: locale, rate: speed };
}

export const expoAudioOutput: AudioOutput = {
  activate(signal) {
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    signal.addEventListener('abort', () => void deactivateKeepAwake(KEEP_AWAKE_TAG));
  },

  async hasVoice(locale) {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.some(({ language }) => language.split('-')[0] === locale);
  },

  speak: (text, { locale, speed, signal }) =>
    playUntilAborted(signal, ({ onEnd, onError }) => {
      Speech.speak(text, {
        ...getVoiceOptions(locale, speed),
        onDone: onEnd,
        onStopped: onEnd,
        onError,
      });
      return () => void Speech.stop();
    }),

  async playRecording(source, { speed, signal }) {
    // Deactivating the audio session at the end would cut off the speech that follows.
    const player = createAudioPlayer(source, { keepAudioSessionActive: true });
    try {
      await playUntilAborted(signal, ({ onEnd, onError }) => {
        player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
          if (error) {
            onError(new Error(`Playback of ${source.uri} failed: ${error}`));
          } else if (didJustFinish) {
            onEnd();
          }
        });
        player.setPlaybackRate(speed, 'high');
        player.play();
        return () => player.pause();
      });
    } finally {
      player.remove();
      player.release();
    }
  },
};
