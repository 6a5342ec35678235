import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoFileSharing } from './expoFileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareJson(json) {
  await expoFileSharing.shareJsonFile('export.json', json);
  return new File(shareAsync.mock.lastCall[0]);
}

test('the share sheet gets a file with the latest content', async () => {
  await shareJson('{"name":"An earlier and longer name"}');

  const file = await shareJson('{"name":"Åsa"}');

  expect(await file.text()).toBe('{"name":"Åsa"}');
});

test('removing the copies deletes a shared file', async () => {
  const file = await shareJson('{}');

  await expoFileSharing.removeCopies();

  expect(file.exists).toBe(false);
});
