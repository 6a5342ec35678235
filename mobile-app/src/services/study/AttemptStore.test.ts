import fc from 'fast-check';

import { AttemptStore } from './AttemptStore';
import { mockApi } from '../../../testing/fakeApi';
import { FakeAttemptServer, type ServerMode } from '../../../testing/FakeAttemptServer';
import { createFakeDeviceServices } from '../../../testing/fakeDeviceServices';
import { createAttempt, createQuestions } from '../../../testing/studyFactories';
import { setApiToken } from '../api/client';
import type { DeviceServices } from '../device';
import { USER_DATA_PREFIX } from '../storage/storageKeys';
import { clearUnsentData, clearUserData } from '../storage/userStorage';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const FAILING_MODES: ServerMode[] = ['offline', 'losesResponses', 'unavailable', 'unauthenticated'];
const questions = createQuestions(3);

let server: FakeAttemptServer;
let device: DeviceServices;

function resetServerAndDevice() {
  server = new FakeAttemptServer();
  device = createFakeDeviceServices();
}

async function openStore(userId = 'alva') {
  setApiToken(userId);
  const store = new AttemptStore(device.keyValueStorage, {
    userId,
    token: userId,
    role: 'student',
  });
  await store.load();
  return store;
}

async function enqueueAttempt(store: AttemptStore) {
  const attempt = createAttempt(questions);
  await store.enqueue(attempt);
  return attempt.id;
}

async function signOutUser() {
  setApiToken(null);
  await clearUserData(device);
}

function getStatusById(store: AttemptStore) {
  return Object.fromEntries(store.attempts.get().map(({ id, syncStatus }) => [id, syncStatus]));
}

beforeEach(resetServerAndDevice);

test.each(FAILING_MODES)('an attempt stays queued across a restart in mode %s', async (mode) => {
  const store = await openStore();
  const id = await enqueueAttempt(store);
  server.mode = mode;

  await expect(store.synchronize()).rejects.toThrow();

  expect(getStatusById(await openStore())).toEqual({ [id]: 'pending' });
});

test.each([
  [403, 'rejected'],
  [409, 'rejected'],
  [422, 'rejected'],
  [429, 'pending'],
  [500, 'pending'],
])('status %i leaves an attempt %s without blocking the others', async (status, expected) => {
  const store = await openStore();
  const ids = [
    await enqueueAttempt(store),
    await enqueueAttempt(store),
    await enqueueAttempt(store),
  ];
  server.errorStatusById.set(ids[1], status);

  await store.synchronize();

  expect(getStatusById(await openStore())).toEqual({
    [ids[0]]: 'synchronized',
    [ids[1]]: expected,
    [ids[2]]: 'synchronized',
  });
});

test('a sent attempt is published once, although the download returns it too', async () => {
  const store = await openStore();
  await enqueueAttempt(store);
  const listener = jest.fn();
  store.attempts.subscribe(listener);

  await store.synchronize();

  expect(listener).toHaveBeenCalledTimes(1);
});

test("a captive portal's 403 page is not a rejection", async () => {
  const store = await openStore();
  const id = await enqueueAttempt(store);
  mockApi(() => ({ status: 403, data: '<html>Accept the terms</html>' }));

  await expect(store.synchronize()).rejects.toThrow();

  expect(getStatusById(store)).toEqual({ [id]: 'pending' });
});

test('concurrent synchronisations send an attempt once', async () => {
  const store = await openStore();
  await enqueueAttempt(store);

  await Promise.all([store.synchronize(), store.synchronize()]);

  expect(server.handleRequest.mock.calls.filter(([{ method }]) => method === 'post')).toHaveLength(
    1,
  );
});

test('a new phone downloads the history', async () => {
  const oldStore = await openStore();
  const id = await enqueueAttempt(oldStore);
  await oldStore.synchronize();
  device = createFakeDeviceServices();

  await (await openStore()).synchronize();

  expect(getStatusById(await openStore())).toEqual({ [id]: 'synchronized' });
});

test('a later download asks only for attempts received since the previous one', async () => {
  const store = await openStore();
  await enqueueAttempt(store);
  await enqueueAttempt(store);
  await store.synchronize();

  await (await openStore()).synchronize();

  const { searchParams } = new URL(server.handleRequest.mock.lastCall[0].url);
  expect(searchParams.get('receivedAfter')).toBe(server.attempts[1].receivedAt);
});

test('a response that arrives after sign-out writes no history', async () => {
  const store = await openStore();
  await enqueueAttempt(store);

  await Promise.allSettled([store.synchronize(), signOutUser()]);

  const keys = await device.keyValueStorage.getAllKeys();
  expect(keys.filter((key) => key.startsWith(USER_DATA_PREFIX))).toEqual([]);
});

test("clearUnsentData removes only that user's queue", async () => {
  await enqueueAttempt(await openStore('alva'));
  const otherId = await enqueueAttempt(await openStore('noah'));

  await clearUnsentData(device.keyValueStorage, 'alva');

  expect(await device.keyValueStorage.getAllKeys()).toEqual([expect.stringContaining(otherId)]);
});

test('after any sequence of events, each attempt is with its own user exactly once', async () => {
  const eventArbitrary = fc.oneof(
    fc.record({ type: fc.constant('finishTest'), isValid: fc.boolean() }),
    fc.record({
      type: fc.constant('synchronize'),
      mode: fc.constantFrom('online', ...FAILING_MODES),
    }),
    fc.record({ type: fc.constant('restart') }),
    fc.record({ type: fc.constant('switchUser'), userId: fc.constantFrom('alva', 'noah') }),
  );

  const property = fc.asyncProperty(
    fc.array(eventArbitrary, { maxLength: 30, size: 'max' }),
    async (events) => {
      resetServerAndDevice();
      const expectedByUserId = { alva: {}, noah: {} };
      let userId = 'alva';
      let store = await openStore(userId);

      for (const event of events) {
        if (event.type === 'finishTest') {
          const id = await enqueueAttempt(store);
          expectedByUserId[userId][id] = event.isValid ? 'synchronized' : 'rejected';
          if (!event.isValid) {
            server.errorStatusById.set(id, 422);
          }
        } else if (event.type === 'synchronize') {
          server.mode = event.mode;
          await Promise.allSettled([store.synchronize()]);
        } else if (event.type === 'restart') {
          store = await openStore(userId);
        } else {
          await signOutUser();
          userId = event.userId;
          store = await openStore(userId);
        }
      }

      server.mode = 'online';
      for (const [ownerId, expected] of Object.entries(expectedByUserId)) {
        const ownerStore = await openStore(ownerId);
        await ownerStore.synchronize();
        const validIds = Object.keys(expected).filter((id) => expected[id] === 'synchronized');
        expect(getStatusById(ownerStore)).toEqual(expected);
        expect(server.listIds(ownerId).sort()).toEqual(validIds);
      }
    },
  );

  await fc.assert(property, { seed: 20270108 });
});
