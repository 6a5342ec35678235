import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { setApiToken } from './client';
import { getAccountOptions } from './generated/@tanstack/react-query.gen';
import { createQueryClient } from './queryClient';
import { createPersistOptions } from './queryPersistence';
import { mockApi } from '../../../testing/fakeApi';
import { createInMemoryKeyValueStorage } from '../../../testing/fakeDeviceServices';

const authSession = { token: 'secret-token', userId: 'user-1', role: 'student' } as const;
const account = { displayName: 'Alva' };

async function createCacheWithAccount({ isPersisted = true } = {}) {
  setApiToken(authSession.token);
  mockApi(() => ({ data: account }));
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({ ...getAccountOptions(), meta: { isPersisted } });
  return queryClient;
}

async function failRefetch(queryClient) {
  mockApi(() => 'connectionError');
  await queryClient.refetchQueries();
}

async function saveCache(queryClient) {
  const storage = createInMemoryKeyValueStorage();
  await persistQueryClientSave({ queryClient, ...createPersistOptions(storage, authSession) });
  return storage;
}

async function restoreAccount(storage) {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(storage, authSession) });
  return queryClient.getQueryData(getAccountOptions().queryKey);
}

test('data is restored although its last refetch failed', async () => {
  const queryClient = await createCacheWithAccount();
  await failRefetch(queryClient);

  const storage = await saveCache(queryClient);

  expect(await restoreAccount(storage)).toEqual(account);
});

test('a failed request does not put the token in storage', async () => {
  const queryClient = await createCacheWithAccount();
  await failRefetch(queryClient);

  const storage = await saveCache(queryClient);

  expect(await storage.getItem('users/user-1/queries.v1')).not.toContain(authSession.token);
});

test('a query without isPersisted is not stored', async () => {
  const storage = await saveCache(await createCacheWithAccount({ isPersisted: false }));

  expect(await restoreAccount(storage)).toBeUndefined();
});

test('nothing is stored after sign-out', async () => {
  const queryClient = await createCacheWithAccount();
  setApiToken(null);

  const storage = await saveCache(queryClient);

  expect(await storage.getAllKeys()).toEqual([]);
});
