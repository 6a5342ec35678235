/** Expo inlines these values when it builds the bundle. */
declare const process: { env: { EXPO_PUBLIC_API_URL?: string; EXPO_PUBLIC_API_PORT?: string } };
