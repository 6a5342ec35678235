import { hashKey, useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useRef } from 'react';

import { getErrorReason, isOutcomeUnknown } from '../services/api/errors';
import type { ErrorReason } from '../services/api/generated';

interface Recovery<Data, Variables> {
  /** The server's refusal of a request that has already taken effect. */
  reason: ErrorReason;
  /** Returns what the lost response held. If it throws, the refusal stands. */
  recoverResult: (variables: Variables) => Data | Promise<Data>;
}

export const DELETION_RECOVERY: Recovery<void, unknown> = {
  reason: 'not_found',
  recoverResult: () => undefined,
};

/** A mutation that the server accepts once. Its retry after a lost response succeeds. */
export function useRecoverableMutation<Data, Failure, Variables>({
  mutationFn,
  recovery,
  ...options
}: UseMutationOptions<Data, Failure, Variables> & {
  recovery: NoInfer<Recovery<Data, Variables>>;
}) {
  const unconfirmedRequestKeys = useRef(new Set<string>());

  return useMutation<Data, Failure, Variables>({
    ...options,
    async mutationFn(variables, context) {
      if (!mutationFn) {
        throw new Error('useRecoverableMutation requires mutationFn.');
      }
      const requestKey = hashKey([variables]);
      try {
        return await mutationFn(variables, context);
      } catch (error) {
        if (isOutcomeUnknown(error)) {
          unconfirmedRequestKeys.current.add(requestKey);
        }
        const isRetry = unconfirmedRequestKeys.current.has(requestKey);
        if (!isRetry || getErrorReason(error) !== recovery.reason) {
          throw error;
        }
        try {
          return await recovery.recoverResult(variables);
        } catch (recoveryError) {
          throw isOutcomeUnknown(recoveryError) ? recoveryError : error;
        }
      }
    },
  });
}
