import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { SlotDetail } from '../../services/api/generated';
import { IconTile, ListCard, ListItem, Section } from '../ui';

/** Whose booking of the slot was cancelled, by whom and when. */
export function CancellationHistory({ slot }: { slot: SlotDetail }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return (
    <Section title={t('schedule.detail.cancellations')}>
      <ListCard>
        {slot.cancellations.map(({ studentName, cancelledAt, cancelledByName }) => (
          <ListItem
            key={cancelledAt}
            title={studentName}
            subtitle={t('schedule.detail.cancelledBy', {
              name: cancelledByName ?? t('lessons.formerInstructor'),
              time: formatDateTime(cancelledAt),
            })}
            leading={<IconTile icon="arrow-undo" />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
