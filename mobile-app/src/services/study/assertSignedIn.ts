import type { AuthSession } from '../../models/authSession';
import { getApiToken } from '../api/client';

/** Stops work that outlived `authSession` before it writes data that sign-out has removed. */
export function assertSignedIn({ token, userId }: AuthSession): void {
  if (getApiToken() !== token) {
    throw new Error(`The auth session of user ${userId} has ended.`);
  }
}
