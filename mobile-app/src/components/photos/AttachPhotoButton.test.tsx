import { screen, userEvent } from '@testing-library/react-native';

import { AttachPhotoButton } from './AttachPhotoButton';
import { createFakeDeviceServices } from '../../../testing/fakeDeviceServices';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { MAX_PHOTO_BYTES } from '../../services/api/photoUpload';

async function pickPhoto(result) {
  const onPick = jest.fn();
  const deviceServices = createFakeDeviceServices();
  deviceServices.photoPicker.pickPhoto.mockResolvedValue(result);
  await renderWithProviders(<AttachPhotoButton onPick={onPick} />, deviceServices);
  await userEvent.press(screen.getByRole('button', { name: 'Attach a photo' }));
  return { onPick, photoPicker: deviceServices.photoPicker };
}

test('denied access offers a button to Settings', async () => {
  const { photoPicker } = await pickPhoto('denied');

  await userEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

  expect(photoPicker.openSettings).toHaveBeenCalled();
});

test('a photo of exactly 10 MB is attached', async () => {
  const photo = { byteSize: MAX_PHOTO_BYTES };

  const { onPick } = await pickPhoto(photo);

  expect(onPick).toHaveBeenCalledWith(photo);
});

test('a photo over 10 MB is not attached', async () => {
  const { onPick } = await pickPhoto({ byteSize: MAX_PHOTO_BYTES + 1 });

  expect(onPick).not.toHaveBeenCalled();
});
