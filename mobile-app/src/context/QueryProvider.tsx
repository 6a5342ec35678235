import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useState } from 'react';

import { useAuth } from './AuthContext';
import { useDeviceServices } from './DeviceServicesContext';
import { createQueryClient } from '../services/api/queryClient';
import { createPersistOptions } from '../services/api/queryPersistence';

/** Holds the cache of one auth session. The caller remounts it, with a key, when that changes. */
export function QueryProvider({ children }: PropsWithChildren) {
  const { keyValueStorage } = useDeviceServices();
  const { authSession } = useAuth();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(
    () => authSession && createPersistOptions(keyValueStorage, authSession),
  );

  if (!persistOptions) {
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  }
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // The last change before the app closed may be missing from the restored data.
      onSuccess={() => queryClient.invalidateQueries({ refetchType: 'none' })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
