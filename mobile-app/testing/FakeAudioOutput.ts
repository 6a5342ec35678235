import { act } from '@testing-library/react-native';

import type { MediaSource } from '../src/services/api/media';
import { playUntilAborted } from '../src/services/audio/playUntilAborted';
import type { AudioOutput, PlaybackOptions } from '../src/services/device';

const ANDROID_MAX_SPEECH_LENGTH = 4000;

/** Plays each text or recording until the test ends it. */
export class FakeAudioOutput implements AudioOutput {
  private readonly endCallbacks = new Map<string, () => void>();

  activate = jest.fn();
  hasVoice = jest.fn(async () => true);

  speak = jest.fn(async (text: string, { signal }: PlaybackOptions) => {
    if (text.length > ANDROID_MAX_SPEECH_LENGTH) {
      throw new Error(
        `text has ${text.length} characters; the maximum is ${ANDROID_MAX_SPEECH_LENGTH}.`,
      );
    }
    return this.startPlayback(text, signal);
  });

  playRecording = jest.fn(({ uri }: MediaSource, { signal }: PlaybackOptions) =>
    this.startPlayback(uri, signal),
  );

  /** The texts and recording addresses that are playing now. */
  listPlaying(): string[] {
    return [...this.endCallbacks.keys()];
  }

  async endPlayback(): Promise<void> {
    await act(async () => {
      this.endCallbacks.forEach((onEnd) => onEnd());
      this.endCallbacks.clear();
    });
  }

  private startPlayback(name: string, signal: AbortSignal): Promise<void> {
    return playUntilAborted(signal, ({ onEnd }) => {
      this.endCallbacks.set(name, onEnd);
      return () => this.endCallbacks.delete(name);
    });
  }
}
