import { useTranslation } from 'react-i18next';

import { SlotItem } from './SlotItem';
import { useFormatters } from '../../hooks/useFormatters';
import type { SlotRead } from '../../services/api/generated';
import { EmptyState, ListCard, Section } from '../ui';

interface DayScheduleProps {
  date: string;
  slots: SlotRead[];
  now: Date;
  showsInstructor: boolean;
  selectedSlotId: string | null;
  onPressSlot: (slotId: string) => void;
}

export function DaySchedule({
  date,
  slots,
  now,
  showsInstructor,
  selectedSlotId,
  onPressSlot,
}: DayScheduleProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  if (slots.length === 0) {
    return (
      <EmptyState
        icon="calendar-clear"
        title={t('schedule.emptyDay.title')}
        message={t('schedule.emptyDay.message', { date: formatDate(date, 'long') })}
      />
    );
  }

  return (
    <Section
      title={formatDate(date, 'long')}
      detail={t('schedule.slotCount', { count: slots.length })}
    >
      <ListCard>
        {slots.map((slot) => (
          <SlotItem
            key={slot.id}
            slot={slot}
            now={now}
            showsInstructor={showsInstructor}
            isSelected={slot.id === selectedSlotId}
            onPress={() => onPressSlot(slot.id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
