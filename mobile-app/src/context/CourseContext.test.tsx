import { act, screen } from '@testing-library/react-native';

import { AccountContext } from './AccountContext';
import { AuthProvider } from './AuthContext';
import { CourseProvider, useCourseQuery } from './CourseContext';
import { useSettings } from './SettingsContext';
import { AUTH_SESSION, createBundle, createQuestion } from '../../testing/downloads';
import { mockApi } from '../../testing/fakeApi';
import { createFakeDeviceServices } from '../../testing/fakeDeviceServices';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { setApiToken } from '../services/api/client';
import type { DeviceServices } from '../services/device';
import { loadBundle, saveBundle } from '../services/storage/bundleStorage';
import { StorageFullError } from '../services/storage/storageSpace';

const recordHooks = jest.fn();
let device: DeviceServices;

const getCourseQuery = () => recordHooks.mock.lastCall[0];
const getSettings = () => recordHooks.mock.lastCall[1];
const getStoredVersion = async () =>
  (await loadBundle(device.fileStorage, 'alva', 'car'))?.bundle.version;

function Consumer() {
  recordHooks(useCourseQuery(), useSettings());
  return null;
}

function Course({ activeCategory = 'car', hasFullAccess = false }) {
  return (
    <AuthProvider storedAuthSession={AUTH_SESSION}>
      <AccountContext value={{ id: 'alva', activeCategory }}>
        <CourseProvider hasFullAccess={hasFullAccess}>
          <Consumer />
        </CourseProvider>
      </AccountContext>
    </AuthProvider>
  );
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** The first render after the stored bundle is read starts the update. */
async function settleQueries() {
  await advanceTime(10);
  await advanceTime(10);
}

async function renderCourse(props = {}) {
  await renderWithProviders(<Course {...props} />, device);
  await settleQueries();
}

async function rerenderCourse(props) {
  await screen.rerenderAsync(<Course {...props} />);
  await settleQueries();
}

/** Serves the requested category and locale. */
function mockBundleApi(fields = {}) {
  return mockApi(({ url, headers }) => {
    const query = Object.fromEntries(new URLSearchParams(url.split('?')[1]));
    const bundle = createBundle({ ...query, ...fields });
    const etag = [bundle.version, bundle.category, bundle.locale, bundle.hasFullAccess].join();
    return headers['If-None-Match'] === etag
      ? { status: 304 }
      : { data: bundle, headers: { etag } };
  });
}

function storeBundle(fields = {}) {
  const stored = { etag: '1,car,en,false', bundle: createBundle(fields) };
  return saveBundle(device.fileStorage, 'alva', stored);
}

function failNextWrite() {
  jest.spyOn(device.fileStorage, 'writeText').mockRejectedValueOnce(new Error('No space left'));
  jest.spyOn(device.fileStorage, 'getAvailableBytes').mockResolvedValueOnce(0);
}

jest.useFakeTimers();

beforeEach(async () => {
  setApiToken(AUTH_SESSION.token);
  device = createFakeDeviceServices();
  await storeBundle();
  mockBundleApi();
});

test('an unchanged bundle costs one 304', async () => {
  const handleRequest = mockBundleApi();

  await renderCourse();

  expect(handleRequest.mock.results.map(({ value }) => value)).toEqual([{ status: 304 }]);
});

test('a new version replaces the stored bundle', async () => {
  mockBundleApi({ version: '2' });

  await renderCourse();

  expect(await getStoredVersion()).toBe('2');
});

test('redeeming a code downloads the full course', async () => {
  await renderCourse();
  mockBundleApi({ hasFullAccess: true });

  await rerenderCourse({ hasFullAccess: true });

  expect(getCourseQuery().data.hasFullAccess).toBe(true);
});

test('a redeemed code is reported as awaited while the full course cannot be downloaded', async () => {
  await renderCourse();
  mockApi(() => 'connectionError');

  await rerenderCourse({ hasFullAccess: true });

  expect(getCourseQuery().isAwaitingFullAccess).toBe(true);
});

test("changing the category downloads that category's course", async () => {
  await renderCourse();

  await rerenderCourse({ activeCategory: 'moped' });

  expect(getCourseQuery().data.category).toBe('moped');
});

test('changing the language downloads the translation', async () => {
  await renderCourse();

  await act(async () => getSettings().updateSettings({ locale: 'sv' }));
  await settleQueries();

  expect(getCourseQuery().data.locale).toBe('sv');
});

test('changing the language back while the translation is being saved restores it', async () => {
  await renderCourse();
  jest
    .spyOn(device.fileStorage, 'writeText')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  await act(async () => getSettings().updateSettings({ locale: 'sv' }));
  await settleQueries();

  await act(async () => getSettings().updateSettings({ locale: 'en' }));
  await advanceTime(2000);

  expect(getCourseQuery().data.locale).toBe('en');
});

test('an expired grant hides paid questions offline', async () => {
  const freeQuestion = createQuestion();
  await storeBundle({
    hasFullAccess: true,
    questions: [freeQuestion, createQuestion({ isFree: false })],
  });
  mockApi(() => 'connectionError');
  await renderCourse({ hasFullAccess: true });

  await rerenderCourse({ hasFullAccess: false });

  expect(getCourseQuery().data.questions).toEqual([freeQuestion]);
});

test('a failed update keeps the stored course and reports the error', async () => {
  mockApi(() => ({ status: 503 }));

  await renderCourse();

  expect(getCourseQuery()).toMatchObject({ data: { version: '1' }, error: { status: 503 } });
});

test('a failed update is repeated after 30 seconds', async () => {
  mockApi(() => ({ status: 503 }));
  await renderCourse();
  mockBundleApi({ version: '2' });

  await advanceTime(30_100);

  expect(getCourseQuery().data.version).toBe('2');
});

test('a Wi-Fi sign-in page does not replace the stored course', async () => {
  mockApi(() => ({ data: '<html>Sign in to the bus Wi-Fi</html>' }));

  await renderCourse();

  expect(getCourseQuery().data.version).toBe('1');
});

test('an update that does not fit on the disk is shown from memory, with the cause', async () => {
  mockBundleApi({ version: '2' });
  failNextWrite();

  await renderCourse();

  expect(getCourseQuery()).toMatchObject({
    data: { version: '2' },
    error: expect.any(StorageFullError),
  });
});

test('an update that did not fit on the disk is saved once there is space', async () => {
  mockBundleApi({ version: '2' });
  failNextWrite();
  await renderCourse();

  await advanceTime(30_100);

  expect(await getStoredVersion()).toBe('2');
});

test('a bundle that arrives after sign-out is not saved', async () => {
  mockApi(() => {
    setApiToken(null);
    return { data: createBundle({ version: '2' }) };
  });

  await renderCourse();

  expect(await getStoredVersion()).toBe('1');
});
