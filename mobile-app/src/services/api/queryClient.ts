import { MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';

import { isConnectionError, showErrorBanner } from './errors';

/** The server's modules. Each generated query key carries the tag of its route's module. */
export type ApiTag =
  | 'account'
  | 'attempts'
  | 'battles'
  | 'blocking'
  | 'chat'
  | 'forum'
  | 'grants'
  | 'lessons'
  | 'membership'
  | 'notifications'
  | 'schools'
  | 'student_overview'
  | 'training';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the data on the phone, for a start without a connection. */
      isPersisted?: boolean;
    };
    mutationMeta: {
      invalidates?: ApiTag[];
      /** The caller shows the error; without this it appears as a banner. */
      isErrorHandled?: boolean;
    };
  }
}

const STALE_TIME_MS = 30_000;

export async function invalidateTags(
  queryClient: QueryClient,
  tags: readonly ApiTag[],
): Promise<void> {
  await Promise.all(
    tags.map((tag) => queryClient.invalidateQueries({ queryKey: [{ tags: [tag] }] })),
  );
}

export function refetchStaleApiQueries(queryClient: QueryClient): void {
  if (onlineManager.isOnline()) {
    // An empty `tags` array matches every generated key, and no query that reads from the phone.
    void queryClient.refetchQueries(
      { queryKey: [{ tags: [] }], type: 'active', stale: true },
      { cancelRefetch: false },
    );
  }
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // With `networkMode: 'always'` a request fails while offline, instead of pausing and replaying.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSettled(_data, error, _variables, _context, { meta }) {
        if (error && !meta?.isErrorHandled) {
          showErrorBanner(error);
        }
        // A refusal often means that the cached data was out of date.
        if (!isConnectionError(error)) {
          void invalidateTags(queryClient, meta?.invalidates ?? []);
        }
      },
    }),
  });
  return queryClient;
}
