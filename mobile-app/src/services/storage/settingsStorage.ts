import { getLocales } from 'expo-localization';

import type { Locale } from '../api/generated';
import type { KeyValueStorage } from '../device';
import { readJson, writeJson } from './jsonStorage';
import { SETTINGS_KEY } from './storageKeys';

export const APPEARANCES = ['dark', 'light', 'system'] as const;
export const AUDIO_SPEEDS = [0.75, 1, 1.25, 1.5, 2];

/** Preferences that belong to the phone, not to an account. */
export interface Settings {
  appearance: (typeof APPEARANCES)[number];
  audioSpeed: number;
  locale: Locale;
  readerTextPercent: number;
  speaksFilmCaptions: boolean;
}

function getDeviceLocale(): Locale {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === 'sv' || code === 'en') ?? 'en';
}

export function getDefaultSettings(): Settings {
  return {
    appearance: 'dark',
    audioSpeed: 1,
    locale: getDeviceLocale(),
    readerTextPercent: 100,
    speaksFilmCaptions: true,
  };
}

/** Only the user's own choices are stored, so the language follows the phone until one is chosen. */
export async function loadChosenSettings(storage: KeyValueStorage): Promise<Partial<Settings>> {
  return (await readJson<Partial<Settings>>(storage, SETTINGS_KEY)) ?? {};
}

export function saveChosenSettings(
  storage: KeyValueStorage,
  settings: Partial<Settings>,
): Promise<void> {
  return writeJson(storage, SETTINGS_KEY, settings);
}
