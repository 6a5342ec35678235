import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getHealth } from '../services/api/generated';

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

interface Connection {
  isOnline: boolean;
  /** Sends a request whatever NetInfo reports; any response marks the app as online. */
  retryConnection: () => Promise<unknown>;
}

export function useConnection(): Connection {
  const queryClient = useQueryClient();
  const isOnline = useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());

  return {
    isOnline,
    retryConnection: () =>
      Promise.allSettled([
        getHealth(),
        queryClient.refetchQueries({ type: 'active', stale: true }),
      ]),
  };
}
