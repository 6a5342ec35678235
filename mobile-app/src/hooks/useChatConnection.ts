import { useSyncExternalStore } from 'react';

import { useConnection } from './useConnection';
import { useRealtimeClient } from '../context/RealtimeContext';

interface ChatConnection {
  isOnline: boolean;
  /** The phone is online and the socket is open. */
  isConnected: boolean;
  retryConnection: () => Promise<unknown>;
}

export function useChatConnection(): ChatConnection {
  const client = useRealtimeClient();
  const { isOnline, retryConnection } = useConnection();
  const isSocketConnected = useSyncExternalStore(
    client.connectionChanges.subscribe,
    () => client.isConnected,
  );

  return {
    isOnline,
    isConnected: isOnline && isSocketConnected,
    retryConnection() {
      client.connect();
      return retryConnection();
    },
  };
}
