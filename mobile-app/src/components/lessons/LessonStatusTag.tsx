import { useTranslation } from 'react-i18next';

import type { SlotRead, SlotStatus } from '../../services/api/generated';
import type { Tone } from '../../theme';
import { Tag } from '../ui';

export const TONE_BY_SLOT_STATUS: Record<SlotStatus, Tone> = {
  open: 'neutral',
  booked: 'accent',
  completed: 'success',
  cancelled: 'danger',
};

export function LessonStatusTag({ lesson }: { lesson: Pick<SlotRead, 'status' | 'isNoShow'> }) {
  const { t } = useTranslation();

  if (lesson.isNoShow) {
    return <Tag tone="danger" label={t('lessons.status.noShow')} />;
  }
  return (
    <Tag tone={TONE_BY_SLOT_STATUS[lesson.status]} label={t(`lessons.status.${lesson.status}`)} />
  );
}
