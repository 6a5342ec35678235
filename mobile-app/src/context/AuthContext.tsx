import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';

import { createRequiredContext } from './createRequiredContext';
import { useDeviceServices } from './DeviceServicesContext';
import { type AuthSession, parseToken } from '../models/authSession';
import { setApiToken, subscribeToTokenRejections } from '../services/api/client';
import { removeToken, saveToken } from '../services/storage/tokenStorage';
import { clearUserData } from '../services/storage/userStorage';

type EndReason = 'signedOut' | 'tokenRejected';

interface AuthState {
  authSession: AuthSession | null;
  /** Why the previous auth session ended. */
  endReason?: EndReason;
}

interface AuthActions {
  startAuthSession: (token: string) => Promise<void>;
  endAuthSession: (reason: EndReason) => Promise<void>;
}

const [AuthContext, useAuth] = createRequiredContext<AuthState & AuthActions>('AuthContext');

export { useAuth };

/** For code that runs only while a user is signed in. */
export function useAuthSession(): AuthSession {
  const { authSession } = useAuth();
  if (!authSession) {
    throw new Error('useAuthSession was called while no user is signed in.');
  }
  return authSession;
}

export function AuthProvider({
  storedAuthSession,
  children,
}: PropsWithChildren<{ storedAuthSession: AuthSession | null }>) {
  const deviceServices = useDeviceServices();
  const [state, setState] = useState<AuthState>({ authSession: storedAuthSession });

  const actions = useMemo<AuthActions>(
    () => ({
      async startAuthSession(token) {
        await saveToken(deviceServices, token);
        setApiToken(token);
        setState({ authSession: parseToken(token) });
      },
      async endAuthSession(endReason) {
        setApiToken(null);
        setState({ authSession: null, endReason });
        await Promise.all([removeToken(deviceServices), clearUserData(deviceServices)]);
      },
    }),
    [deviceServices],
  );

  useEffect(
    () => subscribeToTokenRejections(() => void actions.endAuthSession('tokenRejected')),
    [actions],
  );

  const value = useMemo(() => ({ ...state, ...actions }), [state, actions]);
  return <AuthContext value={value}>{children}</AuthContext>;
}
