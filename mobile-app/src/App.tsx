import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { BannerHost } from './components/ui';
import { AuthProvider } from './context/AuthContext';
import { DeviceServicesContext } from './context/DeviceServicesContext';
import { SettingsProvider } from './context/SettingsContext';
import { ThemeProvider } from './context/ThemeContext';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './screens/common/ErrorBoundary';
import { configureApiClient } from './services/api/client';
import { configureConnectivity } from './services/api/connectivity';
import type { DeviceServices } from './services/device';
import { restoreStoredState, runBackgroundTask, type StoredState } from './services/startup';
import { fontSources } from './theme/fonts';

export function createRootComponent(deviceServices: DeviceServices, apiUrl: string): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  configureApiClient(apiUrl);
  configureConnectivity();
  deviceServices.backgroundTask.define(() => runBackgroundTask(deviceServices));

  return function App() {
    const [storedState, setStoredState] = useState<StoredState | null>(null);

    useEffect(() => {
      // If the fonts fail to load, the system's font shows instead.
      const fontsLoaded = loadAsync(fontSources).catch(() => undefined);
      void Promise.all([restoreStoredState(deviceServices), fontsLoaded]).then(([state]) => {
        setStoredState(state);
        SplashScreen.hide();
      });
    }, []);

    if (!storedState) {
      return null;
    }
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <DeviceServicesContext value={deviceServices}>
              <SettingsProvider storedSettings={storedState.settings}>
                <ThemeProvider>
                  <AuthProvider storedAuthSession={storedState.authSession}>
                    <ErrorBoundary>
                      <RootNavigator />
                    </ErrorBoundary>
                  </AuthProvider>
                  <BannerHost />
                </ThemeProvider>
              </SettingsProvider>
            </DeviceServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
