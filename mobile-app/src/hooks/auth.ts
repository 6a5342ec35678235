import { useMutation } from '@tanstack/react-query';

import { useAuth, useAuthSession } from '../context/AuthContext';
import { signOut, type TokenRead } from '../services/api/generated';
import {
  changePasswordMutation,
  confirmPasswordResetMutation,
  requestPasswordResetMutation,
  signInMutation,
  signUpMutation,
} from '../services/api/generated/@tanstack/react-query.gen';

/** The options of a form's mutation that returns a token and signs the user in with it. */
export function useTokenMutationOptions() {
  const { startAuthSession } = useAuth();
  return {
    onSuccess: ({ token }: TokenRead) => startAuthSession(token),
    meta: { isErrorHandled: true },
  };
}

export function useSignUp() {
  return useMutation({ ...signUpMutation(), ...useTokenMutationOptions() });
}

export function useSignIn() {
  return useMutation({ ...signInMutation(), ...useTokenMutationOptions() });
}

export function useRequestPasswordReset() {
  return useMutation({ ...requestPasswordResetMutation(), meta: { isErrorHandled: true } });
}

export function useConfirmPasswordReset() {
  return useMutation({ ...confirmPasswordResetMutation(), ...useTokenMutationOptions() });
}

export function useChangePassword() {
  return useMutation({ ...changePasswordMutation(), meta: { isErrorHandled: true } });
}

/** Revokes the token and clears the phone. The second step does not depend on a connection. */
export function useSignOut(): () => Promise<unknown> {
  const { endAuthSession } = useAuth();
  const { token } = useAuthSession();
  return () => Promise.allSettled([endAuthSession('signedOut'), signOut({ auth: token })]);
}
