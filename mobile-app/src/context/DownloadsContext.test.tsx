import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { AccountContext } from './AccountContext';
import { AuthProvider } from './AuthContext';
import { CourseProvider } from './CourseContext';
import { DownloadsProvider } from './DownloadsContext';
import { StudyProvider } from './StudyContext';
import {
  AUTH_SESSION,
  createBundle,
  createQuestion,
  MEDIA_DIRECTORY,
} from '../../testing/downloads';
import { mockApi } from '../../testing/fakeApi';
import { createFakeDeviceServices } from '../../testing/fakeDeviceServices';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { createTest } from '../../testing/studyFactories';
import { setApiToken } from '../services/api/client';
import type { DeviceServices } from '../services/device';
import { saveBundle } from '../services/storage/bundleStorage';
import { StudyStore } from '../services/study/StudyStore';

const retiredQuestion = createQuestion({ imageRef: '/media/course/retired.svg' });

let device: DeviceServices;

function renderDownloads() {
  return renderWithProviders(
    <AuthProvider storedAuthSession={AUTH_SESSION}>
      <AccountContext value={{ id: 'alva', activeCategory: 'car' }}>
        <CourseProvider hasFullAccess={false}>
          <StudyProvider>
            <DownloadsProvider />
          </StudyProvider>
        </CourseProvider>
      </AccountContext>
    </AuthProvider>,
    device,
  );
}

function expectStoredFiles(expectedNames: string[]) {
  return waitFor(async () =>
    expect(await device.fileStorage.listFileNames(MEDIA_DIRECTORY)).toEqual(expectedNames),
  );
}

jest.useFakeTimers();

beforeEach(async () => {
  setApiToken(AUTH_SESSION.token);
  mockApi(() => 'connectionError');
  onlineManager.setOnline(false);
  device = createFakeDeviceServices();
  const bundle = createBundle({
    questions: [createQuestion({ imageRef: '/media/course/new.svg' })],
  });
  await saveBundle(device.fileStorage, 'alva', { etag: '"1"', bundle });
  await device.fileStorage.writeText(`${MEDIA_DIRECTORY}retired.svg`, '<svg/>');
});

test("the course's pictures replace those of an earlier version", async () => {
  await renderDownloads();

  await expectStoredFiles(['new.svg']);
});

test('the picture of a retired question in the history is kept', async () => {
  await new StudyStore(device, AUTH_SESSION).questionArchive.addQuestions([retiredQuestion]);

  await renderDownloads();

  await expectStoredFiles(['retired.svg', 'new.svg']);
});

test('the picture of a retired question in the running test is kept', async () => {
  await new StudyStore(device, AUTH_SESSION).saveTest(createTest('retry', [retiredQuestion]));

  await renderDownloads();

  await expectStoredFiles(['retired.svg', 'new.svg']);
});

test('a failed download resumes on reconnect', async () => {
  jest.spyOn(device.fileStorage, 'downloadFile').mockRejectedValueOnce(new Error('Offline'));
  await renderDownloads();
  await expectStoredFiles([]);

  await act(async () => onlineManager.setOnline(true));

  await expectStoredFiles(['new.svg']);
});
