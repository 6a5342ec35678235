import { useNavigation } from '@react-navigation/native';

import { SlotItem } from './SlotItem';
import { useNow } from '../../hooks/useNow';
import type { SlotRead } from '../../services/api/generated';
import { type ListBodyProps, VirtualList } from '../ui';

interface DatedSlotListProps extends ListBodyProps {
  slots: SlotRead[];
  showsInstructor?: boolean;
  /** By default a press opens the slot. */
  onPressSlot?: (slot: SlotRead) => void;
}

/** The scrolling body of a screen that lists slots of several dates. */
export function DatedSlotList({
  slots,
  showsInstructor,
  onPressSlot,
  ...listProps
}: DatedSlotListProps) {
  const navigation = useNavigation();
  const now = useNow();
  const handlePress =
    onPressSlot ?? ((slot: SlotRead) => navigation.navigate('SlotDetail', { slotId: slot.id }));

  return (
    <VirtualList
      {...listProps}
      items={slots}
      getKey={(slot) => slot.id}
      renderItem={(slot) => (
        <SlotItem
          showsDate
          slot={slot}
          now={now}
          showsInstructor={showsInstructor}
          onPress={() => handlePress(slot)}
        />
      )}
    />
  );
}
