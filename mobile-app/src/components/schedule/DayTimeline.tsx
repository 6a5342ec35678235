import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TONE_BY_SLOT_PHASE } from './SlotPhaseTag';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { getMinuteRange, getSlotPhase, type MinuteRange } from '../../models/schedule';
import { getStockholmDate } from '../../models/time';
import type { SlotRead } from '../../services/api/generated';
import { playSelectionHaptic } from '../../services/haptics';
import { radii, spacing } from '../../theme';
import { Card, Column, Text, Touchable } from '../ui';

const TIMELINE_HEIGHT = 92;
const MIN_BLOCK_HEIGHT = 2;

interface DayTimelineProps {
  date: string;
  slots: SlotRead[];
  /** One column for each. */
  instructorIds: (string | null)[];
  range: MinuteRange;
  now: Date;
  isSelected: boolean;
  onPress: () => void;
}

/** A selectable day that draws its slots as blocks, from morning at the top to evening. */
export function DayTimeline({
  date,
  slots,
  instructorIds,
  range,
  now,
  isSelected,
  onPress,
}: DayTimelineProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const isToday = date === getStockholmDate(now);
  const pointsPerMinute = TIMELINE_HEIGHT / (range.endMinute - range.startMinute);

  function renderBlock(slot: SlotRead) {
    const { startMinute, endMinute } = getMinuteRange(slot);
    const blockStyle = {
      top: (startMinute - range.startMinute) * pointsPerMinute,
      height: Math.max(MIN_BLOCK_HEIGHT, (endMinute - startMinute) * pointsPerMinute - 1),
      backgroundColor: colors[TONE_BY_SLOT_PHASE[getSlotPhase(slot, now)]].fill,
    };
    return <View key={slot.id} style={[styles.block, blockStyle]} />;
  }

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'long')}, ${t('schedule.slotCount', { count: slots.length })}`}
      onPress={handlePress}
      style={styles.button}
    >
      <Card tone={isSelected ? 'accent' : undefined} isPadded={false} style={styles.card}>
        <Text
          variant="tag"
          align="center"
          color={isToday ? 'info' : 'tertiary'}
          maxFontSizeMultiplier={1.2}
        >
          {formatDate(date, 'weekday')}
        </Text>
        <Text variant="smallNumber" align="center" color={isToday ? 'info' : 'primary'}>
          {formatDate(date, 'day')}
        </Text>
        <View style={styles.timeline}>
          {instructorIds.map((instructorId) => (
            <Column key={instructorId} fill>
              {slots.filter((slot) => slot.instructorId === instructorId).map(renderBlock)}
            </Column>
          ))}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 2 },
  card: { paddingVertical: 6, borderRadius: radii.control },
  timeline: {
    flexDirection: 'row',
    gap: 1,
    height: TIMELINE_HEIGHT,
    margin: spacing.xs,
    marginBottom: 0,
  },
  block: { position: 'absolute', left: 0, right: 0, borderRadius: 2 },
});
