import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useUpdateAccount } from '../../hooks/account';
import { useNotificationPermissionRequest } from '../../hooks/useNotificationDelivery';
import { SwitchItem } from '../ui';

export function OpenSlotAlertSwitch() {
  const { t } = useTranslation();
  const { openSlotAlertsEnabled } = useAccount();
  const { mutate, isPending, variables } = useUpdateAccount();
  const requestNotificationPermission = useNotificationPermissionRequest();

  function setAlertsEnabled(isEnabled: boolean): void {
    if (isEnabled) {
      requestNotificationPermission();
    }
    mutate({ body: { openSlotAlertsEnabled: isEnabled } });
  }

  return (
    <SwitchItem
      title={t('lessons.booking.alerts')}
      subtitle={t('lessons.booking.alertsHint')}
      isOn={isPending ? variables.body.openSlotAlertsEnabled === true : openSlotAlertsEnabled}
      isDisabled={isPending}
      onChange={setAlertsEnabled}
    />
  );
}
