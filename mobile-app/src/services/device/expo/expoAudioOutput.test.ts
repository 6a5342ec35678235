import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { deactivateKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { expoAudioOutput } from './expoAudioOutput';

const mockPlayer = {
  addListener: jest.fn(),
  setPlaybackRate: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: async () => [{ language: 'en-US' }],
}));

const SOURCE = { uri: 'http://localhost/media/a.mp3', headers: { Authorization: 'Bearer token' } };

function createOptions(controller = new AbortController()) {
  return { locale: 'sv', speed: 1, signal: controller.signal } as const;
}

function emitPlayerStatus(status: object) {
  mockPlayer.addListener.mock.lastCall[1](status);
}

test('audio plays in silent mode', () => {
  expoAudioOutput.activate(new AbortController().signal);

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test('the screen may lock again when playback stops', () => {
  const controller = new AbortController();
  expoAudioOutput.activate(controller.signal);

  controller.abort();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test.each([
  ['en', true],
  ['sv', false],
] as const)('hasVoice(%s) is %s with only an American voice', async (locale, expected) => {
  expect(await expoAudioOutput.hasVoice(locale)).toBe(expected);
});

test('the language has the form that the platform reads', () => {
  void expoAudioOutput.speak('Stanna.', createOptions());

  expect(Speech.speak).toHaveBeenCalledWith(
    'Stanna.',
    expect.objectContaining({ language: Platform.select({ ios: 'sv-SE', android: 'sv' }) }),
  );
});

test('aborting stops the speech', async () => {
  const controller = new AbortController();
  const speech = expoAudioOutput.speak('Stanna.', createOptions(controller));

  controller.abort();
  await speech;

  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test('a recording is requested with its headers', () => {
  void expoAudioOutput.playRecording(SOURCE, createOptions());

  expect(createAudioPlayer).toHaveBeenCalledWith(SOURCE, expect.anything());
});

test('a finished recording releases its player', async () => {
  const playback = expoAudioOutput.playRecording(SOURCE, createOptions());

  emitPlayerStatus({ didJustFinish: true });
  await playback;

  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});

test('a playback error rejects', async () => {
  const playback = expoAudioOutput.playRecording(SOURCE, createOptions());

  emitPlayerStatus({ error: 'Source error' });

  await expect(playback).rejects.toThrow('Source error');
});
