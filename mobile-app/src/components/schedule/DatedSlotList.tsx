import { SlotPhaseTag } from './SlotPhaseTag';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { capitalize } from '../../i18n/formatters';
import { formatInstructorAndPlace, formatTimeRange, hasLessonEnded } from '../../models/lessons';
import { getStockholmDate } from '../../models/time';
import type { SlotRead } from '../../services/api/generated';
import { DateTile } from '../lessons/DateTile';
import { type ListBodyProps, ListItem, VirtualList } from '../ui';

interface DatedSlotListProps extends ListBodyProps {
  slots: SlotRead[];
  onPressSlot: (slot: SlotRead) => void;
}

/** The scrolling body of a screen whose slots differ by date rather than by student. */
export function DatedSlotList({ slots, onPressSlot, ...listProps }: DatedSlotListProps) {
  const { formatDate } = useFormatters();
  const now = useNow();

  function renderSlot(slot: SlotRead) {
    const date = getStockholmDate(slot.start);

    return (
      <ListItem
        title={`${capitalize(formatDate(date, 'weekday'))} ${formatTimeRange(slot)}`}
        subtitle={formatInstructorAndPlace(slot)}
        leading={<DateTile date={date} tone={hasLessonEnded(slot, now) ? 'neutral' : 'accent'} />}
        trailing={slot.status === 'open' ? undefined : <SlotPhaseTag slot={slot} now={now} />}
        onPress={() => onPressSlot(slot)}
      />
    );
  }

  return (
    <VirtualList {...listProps} items={slots} getKey={(slot) => slot.id} renderItem={renderSlot} />
  );
}
