import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useRecoverableMutation } from './useRecoverableMutation';
import { useAuth, useAuthSession } from '../context/AuthContext';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { useRealtimeClient } from '../context/RealtimeContext';
import { i18n } from '../i18n';
import { getStockholmDate } from '../models/time';
import { isOutcomeUnknown } from '../services/api/errors';
import { exportAccount } from '../services/api/generated';
import { deleteAccountMutation } from '../services/api/generated/@tanstack/react-query.gen';
import { showBanner } from '../services/banners';
import { clearUnsentData } from '../services/storage/userStorage';

export function useExportAccount() {
  const { fileSharing } = useDeviceServices();

  return useMutation({
    async mutationFn() {
      const { data: accountExport } = await exportAccount();
      const fileName = `milstolpe-${getStockholmDate(accountExport.exportedAt)}.json`;
      await fileSharing.shareJsonFile(fileName, JSON.stringify(accountExport, null, 2));
    },
  });
}

/** Deletes the account, then clears the phone, including what a sign-out would keep. */
export function useDeleteAccount() {
  const { keyValueStorage } = useDeviceServices();
  const { endAuthSession } = useAuth();
  const { userId } = useAuthSession();
  const realtimeClient = useRealtimeClient();

  async function finishDeletion(): Promise<void> {
    await endAuthSession('signedOut');
    await clearUnsentData(keyValueStorage, userId);
    showBanner('success', i18n.t('accountData.deletion.done'));
  }

  const deletion = useRecoverableMutation({
    ...deleteAccountMutation(),
    recovery: { reason: 'unauthenticated', recoverResult: () => undefined },
    // An open socket could report the revoked token first, which reads as a forced sign-out.
    onMutate: () => realtimeClient.disconnect(),
    onError: () => realtimeClient.connect(),
    onSuccess: finishDeletion,
    meta: { isErrorHandled: true },
  });

  // After a lost response, the socket's rejected token confirms the deletion.
  const handleTokenRejection = useEffectEvent(() => {
    if (isOutcomeUnknown(deletion.error)) {
      void finishDeletion();
    }
  });
  useEffect(
    () => realtimeClient.tokenRejections.subscribe(() => handleTokenRejection()),
    [realtimeClient],
  );

  return deletion;
}
