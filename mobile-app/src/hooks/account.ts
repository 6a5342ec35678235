import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useConnection } from './useConnection';
import { useAccount } from '../context/AccountContext';
import { useSettings } from '../context/SettingsContext';
import type { Category } from '../services/api/generated';
import {
  getAccountOptions,
  updateAccountMutation,
} from '../services/api/generated/@tanstack/react-query.gen';

export function useAccountQuery() {
  return useQuery({ ...getAccountOptions(), meta: { isPersisted: true } });
}

/** For a student's screens after Category pick. */
export function useActiveCategory(): Category {
  const { activeCategory } = useAccount();
  if (activeCategory === null) {
    throw new Error('useActiveCategory was called for an account whose activeCategory is null.');
  }
  return activeCategory;
}

export function useUpdateAccount({ isErrorHandled = false } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateAccountMutation(),
    onSuccess: (account) => queryClient.setQueryData(getAccountOptions().queryKey, account),
    meta: { isErrorHandled, invalidates: ['account', 'lessons', 'training'] },
  });
}

/** Tells the server the app's language, in which it writes e-mail. */
export function useAccountLocaleSync(): void {
  const account = useAccount();
  const { locale } = useSettings().settings;
  const { isOnline } = useConnection();
  const updateAccount = useUpdateAccount({ isErrorHandled: true });

  const sendLocale = useEffectEvent(() => {
    if (isOnline && account.locale !== locale) {
      updateAccount.mutate({ body: { locale } });
    }
  });
  useEffect(() => sendLocale(), [locale, isOnline]);
}
