import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useActiveCategory } from '../../hooks/account';
import { useSlots } from '../../hooks/lessons';
import { useFormatters } from '../../hooks/useFormatters';
import { getStockholmTime } from '../../models/time';
import type { SlotRead } from '../../services/api/generated';
import { EmptyState, ListItem, QueryBoundary, Text, VirtualList } from '../ui';

interface OpenSlotListProps {
  date: string;
  instructorId: string | null;
  onSelect: (slot: SlotRead) => void;
  onRefresh: () => Promise<unknown>;
}

export function OpenSlotList({ date, instructorId, onSelect, onRefresh }: OpenSlotListProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const category = useActiveCategory();
  const slotsQuery = useSlots({ open: true, category, instructorId, fromDate: date, toDate: date });

  function renderSlot(slot: SlotRead) {
    return (
      <ListItem
        leading={
          <Text variant="title" style={styles.time}>
            {getStockholmTime(slot.start)}
          </Text>
        }
        title={slot.instructorName ?? t('lessons.formerInstructor')}
        subtitle={`${t('common.minutes', { minutes: slot.durationMin })} · ${slot.place}`}
        onPress={() => onSelect(slot)}
      />
    );
  }

  return (
    <QueryBoundary query={slotsQuery}>
      {(slots) => (
        <VirtualList
          items={slots}
          getKey={(slot) => slot.id}
          renderItem={renderSlot}
          header={
            <Text role="heading" variant="label" color="secondary">
              {formatDate(date, 'long')}
            </Text>
          }
          emptyState={
            <EmptyState
              icon="calendar"
              title={t('lessons.booking.emptyTitle')}
              message={t('lessons.booking.emptyDay')}
            />
          }
          pagination={slotsQuery}
          onRefresh={onRefresh}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
