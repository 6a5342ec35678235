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

/** Reads the settings and applies their language. Unreadable settings give the defaults. */
async function restoreSettings({ keyValueStorage }: DeviceServices): Promise<Partial<Settings>> {
  const settings = await loadChosenSettings(keyValueStorage).catch((): Partial<Settings> => ({}));
  setLocale(settings.locale ?? getDefaultSettings().locale);
  return settings;
}

/** Reads the token and applies it to API requests. */
async function restoreAuthSession(deviceServices: DeviceServices): Promise<AuthSession | null> {
  const token = await loadToken(deviceServices);
  const authSession = token === null ? null : parseToken(token);
  setApiToken(token);
  return authSession;
}

/** Never rejects. With an unreadable token the app starts signed out, and a sign-in replaces it. */
export async function restoreStoredState(deviceServices: DeviceServices): Promise<StoredState> {
  const [settings, authSession] = await Promise.all([
    restoreSettings(deviceServices),
    restoreAuthSession(deviceServices).catch(() => null),
  ]);
  return { settings, authSession };
}

export async function runBackgroundTask(deviceServices: DeviceServices): Promise<void> {
  await restoreSettings(deviceServices);
  const authSession = await restoreAuthSession(deviceServices);
  if (authSession) {
    await pollNotifications(deviceServices, authSession.userId);
  }
  if (authSession?.role === 'student') {
    await refreshLessonReminders(deviceServices);
  }
}
