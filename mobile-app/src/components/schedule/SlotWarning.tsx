import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { formatConflictTime } from '../../models/slotForm';
import { getStockholmDate } from '../../models/time';
import type { SlotConflict } from '../../services/api/generated';
import { Icon, Row, Text } from '../ui';

/** Says, above the editor's button, why the server would refuse the slot or series. */
export function SlotWarning({
  start,
  conflict,
}: {
  start: string;
  conflict?: SlotConflict | null;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isPast = new Date(start) <= useNow();
  const conflictMessage =
    conflict &&
    t('schedule.overlap.instructor', {
      date: formatDate(getStockholmDate(conflict.start), 'short'),
      time: formatConflictTime(conflict),
    });
  const message = isPast ? t('errors.reasons.slot_in_past') : conflictMessage;

  if (!message) {
    return null;
  }
  return (
    <Row role="status" aria-live="polite">
      <Icon name="warning" size={18} color="warning" />
      <Text variant="caption" color="warning" maxFontSizeMultiplier={1.4} fill>
        {message}
      </Text>
    </Row>
  );
}
