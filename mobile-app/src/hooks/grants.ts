import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useRecoverableMutation } from './useRecoverableMutation';
import { useToday } from './useToday';
import { useAccount } from '../context/AccountContext';
import { findValidGrant } from '../models/access';
import { getAccount, type GrantRead } from '../services/api/generated';
import {
  getAccountOptions,
  redeemAccessCodeMutation,
} from '../services/api/generated/@tanstack/react-query.gen';

/** The grant for the active category, or undefined on the trial. It also expires while offline. */
export function useValidGrant(): GrantRead | undefined {
  const { grants, activeCategory } = useAccount();
  return findValidGrant(grants, activeCategory, useToday());
}

async function fetchNewGrant(knownGrants: GrantRead[]): Promise<GrantRead> {
  const { data: account } = await getAccount();
  const grant = account.grants.find(({ id }) => !knownGrants.some((known) => known.id === id));
  if (!grant) {
    throw new Error('The account has no new grant.');
  }
  return grant;
}

export function useRedeemAccessCode() {
  const queryClient = useQueryClient();
  const [grantsAtMount] = useState(useAccount().grants);
  return useRecoverableMutation({
    ...redeemAccessCodeMutation(),
    recovery: { reason: 'used', recoverResult: () => fetchNewGrant(grantsAtMount) },
    onSuccess: (grant) =>
      queryClient.setQueryData(
        getAccountOptions().queryKey,
        (account) =>
          account && {
            ...account,
            grants: [grant, ...account.grants.filter(({ id }) => id !== grant.id)],
          },
      ),
    meta: { isErrorHandled: true, invalidates: ['account'] },
  });
}
