import { StudyStore } from './StudyStore';
import { mockApi } from '../../../testing/fakeApi';
import { createFakeDeviceServices } from '../../../testing/fakeDeviceServices';
import {
  createAttempt,
  createQuestions,
  createTest,
  START_TIME,
} from '../../../testing/studyFactories';
import { scoreTest } from '../../models/runningTest';
import { setApiToken } from '../api/client';
import type { DeviceServices } from '../device';

const questions = createQuestions(2);
const runningTest = { ...createTest('retry', questions), answers: [0, 1] };

let device: DeviceServices;

async function openStore() {
  const store = new StudyStore(device, { userId: 'alva', token: 'token', role: 'student' });
  await store.load();
  return store;
}

async function openStoreWithTest() {
  const store = await openStore();
  await store.saveTest(runningTest);
  return store;
}

async function listArchivedQuestions() {
  return [...(await openStore()).questionArchive.questionById.get().values()];
}

beforeEach(() => {
  setApiToken('token');
  device = createFakeDeviceServices();
});

test('a running test survives a restart with its questions and answers', async () => {
  await openStoreWithTest();

  expect((await openStore()).runningTest.get()).toEqual(runningTest);
});

test('a test whose result is already queued does not resume', async () => {
  const store = await openStoreWithTest();

  await store.attemptStore.enqueue(scoreTest(runningTest, START_TIME));

  expect((await openStore()).runningTest.get()).toBeNull();
});

test('of two simultaneous submissions only the first is stored', async () => {
  const store = await openStoreWithTest();

  await Promise.all([store.submitTest(START_TIME), store.submitTest(new Date('2027-02-01'))]);

  expect((await openStore()).attemptStore.attempts.get()).toMatchObject([
    { finishedAt: START_TIME.toISOString() },
  ]);
});

test('a test that starts during the submission of another keeps running', async () => {
  const store = await openStoreWithTest();
  const nextTest = createTest('quick', questions);
  store.attemptStore.attempts.subscribe(() => store.saveTest(nextTest));

  await store.submitTest(START_TIME);

  expect(store.runningTest.get()).toEqual(nextTest);
});

test('the test keeps running when its result cannot be stored', async () => {
  const store = await openStoreWithTest();
  jest.spyOn(device.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await expect(store.submitTest(START_TIME)).rejects.toThrow('Disk full');

  expect(store.runningTest.get()).toEqual(runningTest);
});

test('the result is queued when the question archive cannot be written', async () => {
  const store = await openStoreWithTest();
  jest.spyOn(device.fileStorage, 'writeText').mockRejectedValue(new Error('Disk full'));

  await store.submitTest(START_TIME);

  expect(store.attemptStore.attempts.get()).toMatchObject([{ score: 1, syncStatus: 'pending' }]);
});

describe('question archive', () => {
  const attempts = [1, 2].map(() => ({
    ...createAttempt(questions),
    syncStatus: 'synchronized' as const,
  }));

  test("keeps a submitted test's questions", async () => {
    await (await openStoreWithTest()).submitTest(START_TIME);

    expect(await listArchivedQuestions()).toEqual(questions);
  });

  test('takes the questions of a restored history from the course, without a request', async () => {
    mockApi(() => 'connectionError');
    const { questionArchive } = await openStore();

    await questionArchive.addMissingQuestions(attempts, { questions, locale: 'en' });

    expect(await listArchivedQuestions()).toEqual(questions);
  });

  test('downloads retired questions once', async () => {
    const handleRequest = mockApi(() => ({ data: { questions } }));
    const { questionArchive } = await openStore();

    await questionArchive.addMissingQuestions(attempts, { questions: [], locale: 'en' });

    expect(await listArchivedQuestions()).toEqual(questions);
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });
});
