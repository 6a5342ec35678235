import { AppRegistry } from 'react-native';

import './index';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// On import, these need native modules or classes that jest-expo does not provide.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-video', () => ({}));
jest.mock('./src/config/apiUrl', () => ({ resolveApiUrl: () => 'http://localhost:8000' }));

test('the production entry registers the app', () => {
  expect(AppRegistry.getAppKeys()).toContain('main');
});
