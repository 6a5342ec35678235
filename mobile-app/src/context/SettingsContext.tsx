import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';

import { setLocale } from '../i18n';
import { createRequiredContext } from './createRequiredContext';
import { useDeviceServices } from './DeviceServicesContext';
import {
  getDefaultSettings,
  saveChosenSettings,
  type Settings,
} from '../services/storage/settingsStorage';

interface SettingsContextValue {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
}

const [SettingsContext, useSettings] =
  createRequiredContext<SettingsContextValue>('SettingsContext');

export { useSettings };

export function SettingsProvider({
  storedSettings,
  children,
}: PropsWithChildren<{ storedSettings: Partial<Settings> }>) {
  const { keyValueStorage } = useDeviceServices();
  const [chosenSettings, setChosenSettings] = useState(storedSettings);

  useEffect(() => {
    if (chosenSettings !== storedSettings) {
      void saveChosenSettings(keyValueStorage, chosenSettings);
    }
  }, [keyValueStorage, chosenSettings, storedSettings]);

  const value = useMemo(() => {
    function updateSettings(changes: Partial<Settings>): void {
      if (changes.locale) {
        setLocale(changes.locale);
      }
      setChosenSettings((current) => ({ ...current, ...changes }));
    }
    return { settings: { ...getDefaultSettings(), ...chosenSettings }, updateSettings };
  }, [chosenSettings]);

  return <SettingsContext value={value}>{children}</SettingsContext>;
}
