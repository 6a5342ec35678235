import * as SecureStore from 'expo-secure-store';

import { expoSecureStorage } from './expoSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test('a value stays on this device and is readable while it is locked', async () => {
  await expoSecureStorage.setItem('token.v1', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token.v1', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
