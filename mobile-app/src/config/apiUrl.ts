import Constants from 'expo-constants';

const DEFAULT_DEVELOPMENT_PORT = '8000';

/** The server's address: `EXPO_PUBLIC_API_URL`, or in development the computer that runs Metro. */
export function resolveApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) {
    return configuredUrl.replace(/\/$/, '');
  }

  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!metroHost) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');
  }
  return `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_DEVELOPMENT_PORT}`;
}
