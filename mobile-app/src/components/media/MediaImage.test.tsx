import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Profiler } from 'react';

import { MediaImage } from './MediaImage';
import { AUTH_SESSION } from '../../../testing/downloads';
import { createFakeDeviceServices } from '../../../testing/fakeDeviceServices';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { MediaStoreContext } from '../../context/MediaStoreContext';
import { setApiToken } from '../../services/api/client';
import { MediaStore } from '../../services/downloads/MediaStore';

const PATH = '/media/course/stop.svg';

const handleRender = jest.fn();
let store: MediaStore;

const getShownUri = () => screen.UNSAFE_queryByType(Image)?.props.source.uri;
const failImage = () => fireEventAsync(screen.UNSAFE_getByType(Image), 'error');
const downloadImage = () => act(() => store.synchronize([PATH], new AbortController().signal));

beforeEach(async () => {
  setApiToken(AUTH_SESSION.token);
  onlineManager.setOnline(false);
  store = new MediaStore(createFakeDeviceServices(), AUTH_SESSION);
  await renderWithProviders(
    <MediaStoreContext value={store}>
      <Profiler id="image" onRender={handleRender}>
        <MediaImage path={PATH} label="Stop" style={{ width: 100, height: 100 }} />
      </Profiler>
    </MediaStoreContext>,
  );
  handleRender.mockClear();
});

test('a shown picture does not render again when its file is downloaded', async () => {
  await downloadImage();

  expect(handleRender).not.toHaveBeenCalled();
});

test('a failed picture is replaced by an explanation', async () => {
  await failImage();

  expect(screen.getByText('The picture could not be loaded')).toBeOnTheScreen();
});

test('a failed picture loads again on reconnect', async () => {
  await failImage();

  await act(async () => onlineManager.setOnline(true));

  expect(getShownUri()).toContain(PATH);
});

test('a failed picture shows when its file is downloaded', async () => {
  await failImage();

  await downloadImage();

  expect(getShownUri()).toMatch(/^file:/);
});

test('a picture whose request fails after its download falls back to the file', async () => {
  await downloadImage();

  await failImage();

  expect(getShownUri()).toMatch(/^file:/);
});
