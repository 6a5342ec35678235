import { loadBestScores, saveBestScores } from './bestScoreStorage';
import { clearUnsentData } from './userStorage';
import { createInMemoryKeyValueStorage } from '../../../testing/fakeDeviceServices';

test('scores stored in version 1 are loaded', async () => {
  const storage = createInMemoryKeyValueStorage();
  await storage.setItem('unsent/alva/bestScores.v1', '{"signs":{"2":340}}');

  expect(await loadBestScores(storage, 'alva')).toEqual({ signs: { 2: 340 } });
});

test('another user of the phone has no scores', async () => {
  const storage = createInMemoryKeyValueStorage();
  await saveBestScores(storage, 'alva', { signs: { 1: 100 } });

  expect(await loadBestScores(storage, 'noah')).toEqual({});
});

test('account deletion removes the scores', async () => {
  const storage = createInMemoryKeyValueStorage();
  await saveBestScores(storage, 'alva', { signs: { 1: 100 } });

  await clearUnsentData(storage, 'alva');

  expect(await loadBestScores(storage, 'alva')).toEqual({});
});
