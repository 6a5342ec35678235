import { i18n } from '../../i18n';
import { splitIntoUtterances } from '../../models/narration';
import type { Locale } from '../api/generated';
import type { MediaSource } from '../api/media';
import { showBanner } from '../banners';
import type { AudioOutput, PlaybackOptions } from '../device';

class MissingVoiceError extends Error {
  constructor(readonly locale: Locale) {
    super(`The device has no voice for locale "${locale}".`);
  }
}

interface NarrationOptions extends PlaybackOptions {
  locale: Locale;
  recording?: MediaSource;
}

/** Plays `recording`. Speaks `text` if there is no recording or it fails, as it does offline. */
export async function narrateText(
  audioOutput: AudioOutput,
  text: string,
  { recording, ...options }: NarrationOptions,
): Promise<void> {
  if (recording) {
    return audioOutput
      .playRecording(recording, options)
      .catch(() => narrateText(audioOutput, text, options));
  }
  if (!(await audioOutput.hasVoice(options.locale))) {
    throw new MissingVoiceError(options.locale);
  }
  for (const utterance of splitIntoUtterances(text)) {
    await audioOutput.speak(utterance, options);
  }
}

export function showNarrationError(error: unknown): void {
  if (error instanceof MissingVoiceError) {
    showBanner('danger', i18n.t(`audio.missingVoice.${error.locale}`));
  } else {
    showBanner('danger', i18n.t('audio.failed'));
  }
}
