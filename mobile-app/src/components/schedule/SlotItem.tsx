import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SlotPhaseTag } from './SlotPhaseTag';
import { useDrivingStepTitles } from '../../hooks/training';
import { useFormatters } from '../../hooks/useFormatters';
import { getStockholmDate, getStockholmTime } from '../../models/time';
import type { SlotRead } from '../../services/api/generated';
import { ListItem, Text } from '../ui';

interface SlotItemProps {
  slot: SlotRead;
  now: Date;
  onPress: () => void;
  showsDate?: boolean;
  showsInstructor?: boolean;
  /** Marks the slot that a tablet's detail pane shows. */
  isSelected?: boolean;
}

/** A slot as staff see it, as one row of a list. */
export function SlotItem({
  slot,
  now,
  onPress,
  showsDate,
  showsInstructor,
  isSelected,
}: SlotItemProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const focusTitles = useDrivingStepTitles(slot.plannedFocusStepIds);
  const color = isSelected ? 'accent' : 'primary';
  const studentName = slot.studentName ?? t('schedule.formerStudent');
  const details = [
    showsDate && formatRelativeDate(getStockholmDate(slot.start), getStockholmDate(now)),
    showsInstructor && (slot.instructorName ?? t('lessons.formerInstructor')),
    t('common.minutes', { minutes: slot.durationMin }),
    t(`common.categories.${slot.category}`),
  ];

  return (
    <ListItem
      title={slot.status === 'open' ? t('schedule.openSlot') : studentName}
      isSelected={isSelected}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        <Text variant="smallNumber" color={color} style={styles.time}>
          {getStockholmTime(slot.start)}
        </Text>
      }
      trailing={<SlotPhaseTag slot={slot} now={now} />}
      onPress={onPress}
    >
      {slot.status === 'booked' && focusTitles.length > 0 && (
        <Text variant="caption" color="info" numberOfLines={1}>
          {focusTitles.join(' · ')}
        </Text>
      )}
    </ListItem>
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 0 },
});
