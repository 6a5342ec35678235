import { useTranslation } from 'react-i18next';

import { useCancelLesson } from '../../hooks/lessons';
import { useFormatters } from '../../hooks/useFormatters';
import { getErrorReason, showErrorBanner } from '../../services/api/errors';
import type { SlotDetail } from '../../services/api/generated';
import { showBanner } from '../../services/banners';
import { openPhoneCall } from '../../services/contactLinks';
import { ConfirmationSheet } from '../ui';

function isLateCancellation(error: unknown): boolean {
  return getErrorReason(error) === 'late_cancellation';
}

interface CancellationSheetProps {
  lesson: SlotDetail;
  onClose: () => void;
  onCancelled: () => void;
}

/** Asks before cancelling. After the deadline, by the server's clock, it offers a call instead. */
export function CancellationSheet({ lesson, onClose, onCancelled }: CancellationSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const cancelLesson = useCancelLesson({ isErrorHandled: true });
  const sheetProps = {
    isOpen: true,
    overline: formatDateTime(lesson.start),
    dismissLabel: t('lessons.cancellation.dismiss'),
    onClose,
  };

  // Unlike the callbacks of `mutate`, this reports the outcome also after the sheet has closed.
  async function sendCancellation(): Promise<void> {
    try {
      await cancelLesson.mutateAsync({ path: { slot_id: lesson.id } }, { onSuccess: onCancelled });
      showBanner('success', t('lessons.cancellation.done'));
      onClose();
    } catch (error) {
      if (!isLateCancellation(error)) {
        showErrorBanner(error);
      }
    }
  }

  if (lesson.isDeadlinePassed || isLateCancellation(cancelLesson.error)) {
    const phone = lesson.schoolPhone;

    return (
      <ConfirmationSheet
        {...sheetProps}
        title={t('lessons.cancellation.refusedTitle')}
        message={t('errors.reasons.late_cancellation', { phone })}
        confirmLabel={t('driving.school.call', { phone })}
        onConfirm={() => openPhoneCall(phone)}
      />
    );
  }
  return (
    <ConfirmationSheet
      {...sheetProps}
      isDestructive
      title={t('lessons.cancellation.title')}
      message={t('lessons.cancellation.message')}
      confirmLabel={t('lessons.cancellation.action')}
      isPending={cancelLesson.isPending}
      onConfirm={sendCancellation}
    />
  );
}
