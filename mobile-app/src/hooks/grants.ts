import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useToday } from './useToday';
import { useAccount } from '../context/AccountContext';
import { findValidGrant } from '../models/access';
import type { GrantRead } from '../services/api/generated';
import {
  getAccountOptions,
  redeemAccessCodeMutation,
} from '../services/api/generated/@tanstack/react-query.gen';

/** The grant for the active category, or undefined on the trial. It also expires while offline. */
export function useValidGrant(): GrantRead | undefined {
  const { grants, activeCategory } = useAccount();
  return findValidGrant(grants, activeCategory, useToday());
}

export function useRedeemAccessCode() {
  const queryClient = useQueryClient();
  return useMutation({
    ...redeemAccessCodeMutation(),
    onSuccess: (grant) =>
      queryClient.setQueryData(
        getAccountOptions().queryKey,
        (account) => account && { ...account, grants: [grant, ...account.grants] },
      ),
    meta: { isErrorHandled: true, invalidates: ['account'] },
  });
}
