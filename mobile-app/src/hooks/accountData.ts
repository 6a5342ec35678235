import { useMutation } from '@tanstack/react-query';

import { useAuth, useAuthSession } from '../context/AuthContext';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { useRealtimeClient } from '../context/RealtimeContext';
import { getStockholmDate } from '../models/time';
import { exportAccount } from '../services/api/generated';
import { deleteAccountMutation } from '../services/api/generated/@tanstack/react-query.gen';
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

  return useMutation({
    ...deleteAccountMutation(),
    // An open socket could report the revoked token first, which reads as a forced sign-out.
    onMutate: () => realtimeClient.disconnect(),
    onError: () => realtimeClient.connect(),
    async onSuccess() {
      await endAuthSession('signedOut');
      await clearUnsentData(keyValueStorage, userId);
    },
    meta: { isErrorHandled: true },
  });
}
