import { playUntilAborted } from 'mobile-app/src/services/audio/playUntilAborted';
import type { AudioOutput } from 'mobile-app/src/services/device';

import { fetchObjectUrl } from './fetchObjectUrl';

const VOICE_LIST_TIMEOUT_MS = 500;

/** Chromium returns an empty list until it has loaded its voices. */
async function listVoices(): Promise<SpeechSynthesisVoice[]> {
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise((resolve) => {
      speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
      setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
    });
  }
  return speechSynthesis.getVoices();
}

export const browserAudioOutput: AudioOutput = {
  // A browser has no silent mode.
  activate: () => undefined,

  hasVoice: async (locale) => (await listVoices()).some(({ lang }) => lang.startsWith(locale)),

  speak: (text, { locale, speed, signal }) =>
    playUntilAborted(signal, ({ onEnd, onError }) => {
      const utterance = new SpeechSynthesisUtterance(text);
      Object.assign(utterance, { lang: locale, rate: speed, onend: onEnd, onerror: onError });
      speechSynthesis.speak(utterance);
      return () => speechSynthesis.cancel();
    }),

  async playRecording(source, { speed, signal }) {
    const objectUrl = await fetchObjectUrl(source);
    await playUntilAborted(signal, ({ onEnd, onError }) => {
      const audio = new Audio(objectUrl);
      Object.assign(audio, { playbackRate: speed, onended: onEnd, onerror: onError });
      audio.play().catch(onError);
      return () => audio.pause();
    }).finally(() => URL.revokeObjectURL(objectUrl));
  },
};
