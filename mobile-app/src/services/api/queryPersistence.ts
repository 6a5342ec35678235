import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { AuthSession } from '../../models/authSession';
import type { KeyValueStorage } from '../device';
import { getApiToken } from './client';
import { getUserKey } from '../storage/storageKeys';

/** A failed refetch keeps its data but not its error, whose request headers hold the token. */
function serializeWithoutErrors(persistedClient: PersistedClient): string {
  const queries = persistedClient.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...persistedClient, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(
  storage: KeyValueStorage,
  { token, userId }: AuthSession,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const persister = createAsyncStoragePersister({
    key: getUserKey(userId, 'queries.v1'),
    serialize: serializeWithoutErrors,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Writes are throttled, so the last one can come after sign-out has cleared the storage.
      setItem: async (key, value) =>
        getApiToken() === token ? storage.setItem(key, value) : undefined,
    },
  });

  return {
    persister,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  };
}
