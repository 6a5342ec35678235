import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SlotItem } from './SlotItem';
import type { useWeekSchedule } from '../../hooks/schedule';
import { useFormatters } from '../../hooks/useFormatters';
import { listSlotsOnDate } from '../../models/schedule';
import { EmptyState, QueryBoundary, Section, VirtualList } from '../ui';

interface DayScheduleProps {
  header: ReactNode;
  date: string;
  weekQuery: ReturnType<typeof useWeekSchedule>;
  now: Date;
  showsInstructor: boolean;
  selectedSlotId: string | null;
  onPressSlot: (slotId: string) => void;
}

/** The scrolling body of the schedule: `header`, then the slots on `date`. */
export function DaySchedule({
  header,
  date,
  weekQuery,
  now,
  showsInstructor,
  selectedSlotId,
  onPressSlot,
}: DayScheduleProps) {
  const { t } = useTranslation();
  const dateText = useFormatters().formatDate(date, 'long');
  const slots = listSlotsOnDate(weekQuery.data ?? [], date);

  return (
    <VirtualList
      items={slots}
      getKey={(slot) => slot.id}
      renderItem={(slot) => (
        <SlotItem
          slot={slot}
          now={now}
          showsInstructor={showsInstructor}
          isSelected={slot.id === selectedSlotId}
          onPress={() => onPressSlot(slot.id)}
        />
      )}
      header={
        <>
          {header}
          {slots.length > 0 && (
            <Section title={dateText} detail={t('schedule.slotCount', { count: slots.length })} />
          )}
        </>
      }
      emptyState={
        <QueryBoundary isSection query={weekQuery}>
          {() => (
            <EmptyState
              icon="calendar-clear"
              title={t('schedule.emptyDay.title')}
              message={t('schedule.emptyDay.message', { date: dateText })}
            />
          )}
        </QueryBoundary>
      }
      onRefresh={weekQuery.refetch}
    />
  );
}
