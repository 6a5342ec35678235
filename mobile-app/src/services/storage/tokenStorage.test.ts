import { loadToken, saveToken } from './tokenStorage';
import { createFakeDeviceServices } from '../../../testing/fakeDeviceServices';

test('the first launch discards a token from an earlier installation', async () => {
  const deviceServices = createFakeDeviceServices();
  await saveToken(deviceServices, 'earlier-token');

  expect(await loadToken(deviceServices)).toBeNull();
});

test('a token saved after the first launch is returned', async () => {
  const deviceServices = createFakeDeviceServices();
  await loadToken(deviceServices);
  await saveToken(deviceServices, 'token');

  expect(await loadToken(deviceServices)).toBe('token');
});
