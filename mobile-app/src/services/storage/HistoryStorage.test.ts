import { HistoryStorage } from './HistoryStorage';
import { createInMemoryKeyValueStorage } from '../../../testing/fakeDeviceServices';
import { createAttempt, createQuestions } from '../../../testing/studyFactories';
import type { Attempt } from '../../models/attempts';
import type { KeyValueStorage } from '../device';

async function saveAfterRestart(storage: KeyValueStorage, attempts: Attempt[]) {
  const historyStorage = new HistoryStorage(storage, 'user-id');
  await historyStorage.loadAttempts();
  await historyStorage.saveAttempts(attempts);
}

test('attempts that share questions are read back whole', async () => {
  const storage = createInMemoryKeyValueStorage();
  const questions = createQuestions(4);
  const first = {
    ...createAttempt(questions.slice(0, 3), { correctCount: 1 }),
    answers: [0, null, 2],
  };
  const second = createAttempt(questions.slice(1), { type: 'final' });

  await saveAfterRestart(storage, [first]);
  await saveAfterRestart(storage, [second]);

  expect(await new HistoryStorage(storage, 'user-id').loadAttempts()).toEqual([first, second]);
});

test('1,000 Final tests over 3,000 questions take less than 1.25 MB', async () => {
  const storage = createInMemoryKeyValueStorage();
  const questions = createQuestions(3070);
  const attempts = Array.from({ length: 1000 }, (_, index) =>
    createAttempt(questions.slice(3 * index, 3 * index + 70), { type: 'final' }),
  );

  await saveAfterRestart(storage, attempts);

  const entries = await storage.multiGet(await storage.getAllKeys());
  expect(entries.flat().join('').length).toBeLessThan(1_250_000);
});
