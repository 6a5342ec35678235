import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { expoPhotoPicker } from './expoPhotoPicker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

beforeEach(async () => {
  await expoPhotoPicker.removeCopies();
  const file = new File(Paths.cache, 'junction.heic');
  file.create({ overwrite: true });
  file.write('pixels');
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, mimeType: 'image/heic' }],
  });
});

test('a picked photo has the form part that React Native uploads', async () => {
  const photo = await expoPhotoPicker.pickPhoto();

  expect(photo.formPart).toEqual({ uri: photo.uri, name: 'junction.heic', type: 'image/heic' });
  expect(await new File(photo.uri).text()).toBe('pixels');
});

test('refused access is reported as denied', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoPhotoPicker.pickPhoto()).toBe('denied');
});

test('closing the picker is reported as cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoPicker.pickPhoto()).toBe('cancelled');
});

test('removing the copies deletes a picked photo', async () => {
  const photo = await expoPhotoPicker.pickPhoto();

  await expoPhotoPicker.removeCopies();

  expect(new File(photo.uri).exists).toBe(false);
});
