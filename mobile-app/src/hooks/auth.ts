import { useMutation } from '@tanstack/react-query';

import { useRecoverableMutation } from './useRecoverableMutation';
import { useAuth, useAuthSession } from '../context/AuthContext';
import { changePassword, signIn, signOut, type TokenRead } from '../services/api/generated';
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

export async function fetchToken(email: string, password: string): Promise<TokenRead> {
  return (await signIn({ body: { email, password } })).data;
}

export function useSignUp() {
  return useRecoverableMutation({
    ...signUpMutation(),
    ...useTokenMutationOptions(),
    recovery: {
      reason: 'email_taken',
      recoverResult: ({ body }) => fetchToken(body.email, body.password),
    },
  });
}

export function useSignIn() {
  return useMutation({ ...signInMutation(), ...useTokenMutationOptions() });
}

export function useRequestPasswordReset() {
  return useMutation({ ...requestPasswordResetMutation(), meta: { isErrorHandled: true } });
}

export function useConfirmPasswordReset() {
  return useRecoverableMutation({
    ...confirmPasswordResetMutation(),
    ...useTokenMutationOptions(),
    recovery: {
      reason: 'invalid_reset_code',
      recoverResult: ({ body }) => fetchToken(body.email, body.newPassword),
    },
  });
}

export function useChangePassword() {
  return useRecoverableMutation({
    ...changePasswordMutation(),
    recovery: {
      reason: 'wrong_password',
      // Succeeds only if the new password is already the current one.
      async recoverResult({ body: { newPassword } }) {
        await changePassword({ body: { currentPassword: newPassword, newPassword } });
      },
    },
    meta: { isErrorHandled: true },
  });
}

/** Revokes the token and clears the phone. The second step does not depend on a connection. */
export function useSignOut(): () => Promise<unknown> {
  const { endAuthSession } = useAuth();
  const { token } = useAuthSession();
  return () => Promise.allSettled([endAuthSession('signedOut'), signOut({ auth: token })]);
}
