import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAssignSlot } from '../../hooks/schedule';
import { useFormatters } from '../../hooks/useFormatters';
import { useSlotErrorMessage } from '../../hooks/useSlotErrorMessage';
import { formatTimeRange } from '../../models/lessons';
import { getStockholmDate } from '../../models/time';
import type { SlotRead, StudentSummary } from '../../services/api/generated';
import { showBanner } from '../../services/banners';
import { LessonInstructor } from '../lessons/LessonInstructor';
import { ConfirmationSheet } from '../ui';

interface AssignmentSheetProps {
  slot: SlotRead;
  student: Pick<StudentSummary, 'id' | 'displayName'>;
  onClose: () => void;
}

/** Confirms booking `slot` for `student`, and then leaves the screen on which they were picked. */
export function AssignmentSheet({ slot, student, onClose }: AssignmentSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const getSlotErrorMessage = useSlotErrorMessage();
  const assignment = useAssignSlot();
  const name = student.displayName;

  async function sendAssignment(): Promise<void> {
    try {
      await assignment.mutateAsync(
        { path: { slot_id: slot.id }, body: { studentId: student.id } },
        { onSuccess: () => navigation.goBack() },
      );
      showBanner('success', t('schedule.assignment.done', { name }));
    } catch (error) {
      showBanner('danger', getSlotErrorMessage(error));
    }
    onClose();
  }

  return (
    <ConfirmationSheet
      isOpen
      overline={formatDate(getStockholmDate(slot.start), 'long')}
      title={formatTimeRange(slot)}
      message={t('schedule.assignment.message', { name })}
      confirmLabel={t('lessons.booking.confirm')}
      isPending={assignment.isPending}
      onConfirm={sendAssignment}
      onClose={onClose}
    >
      <LessonInstructor lesson={slot} />
    </ConfirmationSheet>
  );
}
