import type { AuthSession } from '../../models/authSession';
import { getApiToken } from '../api/client';

export function isSignedIn({ token }: AuthSession): boolean {
  return getApiToken() === token;
}

/** Stops work that outlived `authSession` before it writes data that sign-out has removed. */
export function assertSignedIn(authSession: AuthSession): void {
  if (!isSignedIn(authSession)) {
    throw new Error(`The auth session of user ${authSession.userId} has ended.`);
  }
}
