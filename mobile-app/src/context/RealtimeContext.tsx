import { onlineManager } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useMemo } from 'react';

import { useAuth, useAuthSession } from './AuthContext';
import { createRequiredContext } from './createRequiredContext';
import { subscribeToResume } from '../services/api/connectivity';
import { RealtimeClient } from '../services/realtime/RealtimeClient';

const [RealtimeContext, useRealtimeClient] =
  createRequiredContext<RealtimeClient>('RealtimeContext');

export { useRealtimeClient };

/** Keeps the socket open while a user is signed in. */
export function RealtimeProvider({ children }: PropsWithChildren) {
  const { endAuthSession } = useAuth();
  const { token } = useAuthSession();
  const client = useMemo(() => new RealtimeClient(token), [token]);

  useEffect(() => {
    const subscriptions = [
      client.tokenRejections.subscribe(() => void endAuthSession('tokenRejected')),
      client.connectionChanges.subscribe(
        (isConnected) => isConnected && onlineManager.setOnline(true),
      ),
      subscribeToResume(() => client.connect()),
    ];
    client.connect();

    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      client.disconnect();
    };
  }, [client, endAuthSession]);

  return <RealtimeContext value={client}>{children}</RealtimeContext>;
}
