import { loadReadingProgress, saveReadingProgress } from './readingProgressStorage';
import { clearUserData } from './userStorage';
import { createFakeDeviceServices } from '../../../testing/fakeDeviceServices';
import { addCompletion, NO_READING_PROGRESS } from '../../models/readingProgress';

async function signOutWithUnsentCompletion() {
  const deviceServices = createFakeDeviceServices();
  const progress = addCompletion(NO_READING_PROGRESS, 'junctions');
  await saveReadingProgress(deviceServices.keyValueStorage, 'alva', progress);
  await clearUserData(deviceServices);
  return deviceServices.keyValueStorage;
}

test('an unsent completion survives the sign-out after a 401', async () => {
  const storage = await signOutWithUnsentCompletion();

  expect(await loadReadingProgress(storage, 'alva')).toMatchObject({
    completedChapterIds: ['junctions'],
    unsentChapterIds: ['junctions'],
  });
});

test('the next user of the phone gets none of the completions', async () => {
  const storage = await signOutWithUnsentCompletion();

  expect(await loadReadingProgress(storage, 'noah')).toEqual(NO_READING_PROGRESS);
});
