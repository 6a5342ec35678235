import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getApiUrl } from './client';

/** Tells TanStack Query when the phone is online and when the app is in the foreground. */
export function configureConnectivity(): void {
  // By default NetInfo probes a third party's host, and on Android it takes the system's probe.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${getApiUrl()}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

/** Calls `listener` when the connection returns and when the app comes to the foreground. */
export function subscribeToResume(listener: () => void): () => void {
  const unsubscribeFromOnline = onlineManager.subscribe((isOnline) => isOnline && listener());
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && listener());
  return () => {
    unsubscribeFromOnline();
    unsubscribeFromFocus();
  };
}
