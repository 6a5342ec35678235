import { openURL } from 'expo-linking';

import { subscribeToBanners } from './banners';
import { openEmail, openPhoneCall } from './contactLinks';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test.each([
  ['090-12 34 56', 'tel:090123456'],
  ['+46 90 12 34 56', 'tel:+4690123456'],
  ['+46 (0)90-12 34 56', 'tel:+4690123456'],
])('%s is dialled as %s', async (phone, expectedUrl) => {
  await openPhoneCall(phone);

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('a question mark in an address does not start mail headers', async () => {
  await openEmail('info?cc=x@example.com');

  expect(openURL).toHaveBeenLastCalledWith('mailto:info%3Fcc%3Dx@example.com');
});

test('a device without a phone app shows the number instead', async () => {
  const handleBanner = jest.fn();
  subscribeToBanners(handleBanner);
  openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await openPhoneCall('090-12 34 56');

  expect(handleBanner.mock.lastCall[0].message).toContain('090-12 34 56');
});
