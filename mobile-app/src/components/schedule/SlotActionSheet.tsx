import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelLesson } from '../../hooks/lessons';
import { useCompleteLesson, useDeleteSlot, useReleaseBooking } from '../../hooks/schedule';
import { useFormatters } from '../../hooks/useFormatters';
import type { SlotRead } from '../../services/api/generated';
import { showBanner } from '../../services/banners';
import { ConfirmationSheet } from '../ui';

export type ConfirmedSlotAction = 'delete' | 'release' | 'cancel' | 'markDone' | 'markNoShow';

interface SlotActionSheetProps {
  slot: SlotRead;
  action: ConfirmedSlotAction;
  onClose: () => void;
  onDeleted: () => void;
}

/** Asks before an action that needs no further input, and then sends it. */
export function SlotActionSheet({ slot, action, onClose, onDeleted }: SlotActionSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  // A refetch before a retry can show the slot's next student.
  const [studentId] = useState(slot.studentId);
  const deleteMutation = useDeleteSlot();
  const releaseMutation = useReleaseBooking();
  const cancelMutation = useCancelLesson();
  const completeMutation = useCompleteLesson();
  const mutations = [deleteMutation, releaseMutation, cancelMutation, completeMutation];

  function onSuccess(): void {
    showBanner('success', t(`schedule.confirmations.${action}.done`));
    onClose();
    if (action === 'delete') {
      onDeleted();
    }
  }

  function sendAction(): void {
    const path = { slot_id: slot.id };
    switch (action) {
      case 'delete':
        return deleteMutation.mutate({ path }, { onSuccess });
      case 'release':
        return releaseMutation.mutate({ path, query: { studentId } }, { onSuccess });
      case 'cancel':
        return cancelMutation.mutate({ path }, { onSuccess });
      case 'markDone':
        return completeMutation.mutate({ path, body: { isNoShow: false } }, { onSuccess });
      case 'markNoShow':
        return completeMutation.mutate({ path, body: { isNoShow: true } }, { onSuccess });
    }
  }

  return (
    <ConfirmationSheet
      isOpen
      isDestructive={action === 'delete' || action === 'cancel'}
      overline={formatDateTime(slot.start)}
      title={t(`schedule.confirmations.${action}.title`)}
      message={t(`schedule.confirmations.${action}.message`, {
        name: slot.studentName ?? t('schedule.formerStudent'),
      })}
      confirmLabel={t(`schedule.actions.${action}`)}
      isPending={mutations.some((mutation) => mutation.isPending)}
      onConfirm={sendAction}
      onClose={onClose}
    />
  );
}
