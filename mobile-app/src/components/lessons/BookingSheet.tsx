import { useTranslation } from 'react-i18next';

import { CancellationDeadline } from './CancellationDeadline';
import { LessonInstructor } from './LessonInstructor';
import { useBookSlot } from '../../hooks/lessons';
import { useFormatters } from '../../hooks/useFormatters';
import { formatTimeRange } from '../../models/lessons';
import { getStockholmDate } from '../../models/time';
import { getErrorReason } from '../../services/api/errors';
import type { ErrorReason, SlotRead } from '../../services/api/generated';
import { showBanner } from '../../services/banners';
import { playSuccessHaptic } from '../../services/haptics';
import { ConfirmationSheet } from '../ui';

/** Another attempt cannot succeed after these, so the sheet closes. */
const PERMANENT_REFUSALS: (ErrorReason | null)[] = [
  'active_link_required',
  'slot_in_past',
  'slot_unavailable',
  'student_overlap',
];

interface BookingSheetProps {
  slot: SlotRead;
  onClose: () => void;
  onBooked: (lesson: SlotRead) => void;
}

export function BookingSheet({ slot, onClose, onBooked }: BookingSheetProps) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const bookSlot = useBookSlot();

  function sendBooking(): void {
    bookSlot.mutate(
      { path: { slot_id: slot.id } },
      {
        onSuccess(lesson) {
          playSuccessHaptic();
          showBanner(
            'success',
            t('lessons.booking.booked', { start: formatDateTime(lesson.start) }),
          );
          onClose();
          onBooked(lesson);
        },
        onError(error) {
          if (PERMANENT_REFUSALS.includes(getErrorReason(error))) {
            onClose();
          }
        },
      },
    );
  }

  return (
    <ConfirmationSheet
      isOpen
      overline={formatDate(getStockholmDate(slot.start), 'long')}
      title={formatTimeRange(slot)}
      titleVariant="display"
      confirmLabel={t('lessons.booking.confirm')}
      isPending={bookSlot.isPending}
      onConfirm={sendBooking}
      onClose={onClose}
    >
      <LessonInstructor lesson={slot} />
      <CancellationDeadline deadline={slot.cancellableUntil} />
    </ConfirmationSheet>
  );
}
