import { setLocale } from '../i18n';
import { type AuthSession, parseToken } from '../models/authSession';
import { setApiToken } from './api/client';
import type { DeviceServices } from './device';
import { refreshLessonReminders } from './lessonReminders';
import { pollNotifications } from './notifications';
import { getDefaultSettings, loadChosenSettings, type Settings } from './storage/settingsStorage';
import { loadToken } from './storage/tokenStorage';

export interface StoredState {
  settings: Partial<Settings>;
  authSession: AuthSession | null;
}

/** Reads the settings and the token, and applies them to translations and API requests. */
export async function restoreStoredState(deviceServices: DeviceServices): Promise<StoredState> {
  const [settings, token] = await Promise.all([
    loadChosenSettings(deviceServices.keyValueStorage),
    loadToken(deviceServices),
  ]);
  setLocale(settings.locale ?? getDefaultSettings().locale);
  setApiToken(token);
  return { settings, authSession: token === null ? null : parseToken(token) };
}

export async function runBackgroundTask(deviceServices: DeviceServices): Promise<void> {
  const { authSession } = await restoreStoredState(deviceServices);
  if (authSession) {
    await pollNotifications(deviceServices, authSession.userId);
  }
  if (authSession?.role === 'student') {
    await refreshLessonReminders(deviceServices);
  }
}
