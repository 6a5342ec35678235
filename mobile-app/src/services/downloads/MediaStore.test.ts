import { MediaStore } from './MediaStore';
import {
  AUTH_SESSION,
  createBundle,
  createQuestion,
  MEDIA_DIRECTORY,
} from '../../../testing/downloads';
import { createFakeDeviceServices } from '../../../testing/fakeDeviceServices';
import { setApiToken } from '../api/client';
import { getRemoteMediaSource } from '../api/media';
import type { DeviceServices } from '../device';
import { saveBundle } from '../storage/bundleStorage';
import { USER_DATA_PREFIX } from '../storage/storageKeys';
import { StorageFullError } from '../storage/storageSpace';

const STOP_PATH = '/media/course/stop.svg';
const YIELD_PATH = '/media/course/yield.svg';
const { signal } = new AbortController();

let device: DeviceServices;
let store: MediaStore;

const listStoredFiles = () => device.fileStorage.listFileNames(MEDIA_DIRECTORY);

function storeBundle(fields) {
  return saveBundle(device.fileStorage, 'alva', { etag: '"1"', bundle: createBundle(fields) });
}

async function restartStore() {
  store = new MediaStore(device, AUTH_SESSION);
  await store.load();
}

beforeEach(async () => {
  setApiToken(AUTH_SESSION.token);
  device = createFakeDeviceServices();
  await restartStore();
});

test('a path that is not downloaded resolves to the server', () => {
  expect(store.resolveSource(STOP_PATH)).toEqual(getRemoteMediaSource(STOP_PATH));
});

test('a downloaded path resolves to its file after the document directory has moved', async () => {
  await store.synchronize([STOP_PATH], signal);
  device.fileStorage.getFileUri = (path) => `file:///moved/${path}`;

  await restartStore();

  expect(store.resolveSource(STOP_PATH)).toEqual({
    uri: `file:///moved/${MEDIA_DIRECTORY}stop.svg`,
  });
});

test('after a restart only the missing files download', async () => {
  await store.synchronize([STOP_PATH], signal);
  await restartStore();
  const downloadFile = jest.spyOn(device.fileStorage, 'downloadFile');

  await store.synchronize([STOP_PATH, YIELD_PATH], signal);

  expect(downloadFile.mock.calls.map(([, path]) => path)).toEqual([`${MEDIA_DIRECTORY}yield.svg`]);
});

test('a partial file from a killed app is replaced by a complete one', async () => {
  await device.fileStorage.writeText(`${MEDIA_DIRECTORY}stop.svg.partial`, '<svg');
  await restartStore();

  await store.synchronize([STOP_PATH], signal);

  expect(await listStoredFiles()).toEqual(['stop.svg']);
});

test('a file that nothing refers to is removed', async () => {
  await store.synchronize([STOP_PATH, YIELD_PATH], signal);

  await store.synchronize([YIELD_PATH], signal);

  expect(await listStoredFiles()).toEqual(['yield.svg']);
});

test('a file of another downloaded category is kept', async () => {
  await storeBundle({ category: 'moped', questions: [createQuestion({ imageRef: STOP_PATH })] });
  await store.synchronize([STOP_PATH], signal);

  await store.synchronize([], signal);

  expect(await listStoredFiles()).toEqual(['stop.svg']);
});

test('a deselected film is removed although its bundle refers to it', async () => {
  const film = { id: 'film', videoRef: '/media/course/film.mp4' };
  await storeBundle({ films: [film] });
  await store.selectFilms([film.id]);
  await store.synchronize([film.videoRef], signal);

  await store.selectFilms([]);
  await store.synchronize([], signal);

  expect(await listStoredFiles()).toEqual([]);
});

test('the film selection survives a restart', async () => {
  await store.selectFilms(['film']);

  await restartStore();

  expect(store.selectedFilmIds.get()).toEqual(['film']);
});

test('a full disk stops the download and keeps the earlier files', async () => {
  await store.synchronize([STOP_PATH], signal);
  device.fileStorage.getAvailableBytes = async () => 1000;

  await expect(store.synchronize([STOP_PATH, YIELD_PATH], signal)).rejects.toThrow(
    StorageFullError,
  );

  expect(await listStoredFiles()).toEqual(['stop.svg']);
});

test('a download that completes after sign-out leaves no file', async () => {
  const { downloadFile } = device.fileStorage;
  device.fileStorage.downloadFile = async (...parameters) => {
    setApiToken(null);
    await device.fileStorage.removeDirectory(USER_DATA_PREFIX);
    await downloadFile(...parameters);
  };

  await store.synchronize([STOP_PATH], signal);

  expect(await listStoredFiles()).toEqual([]);
});

test('subscribers are not notified of each file', async () => {
  jest.useFakeTimers();
  const listener = jest.fn();
  store.storedFileNames.subscribe(listener);
  const paths = Array.from({ length: 1300 }, (_, index) => `/media/course/${index}.svg`);

  await store.synchronize(paths, signal);

  expect(listener).toHaveBeenCalledTimes(1);
});
