import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowPhone } from '../../hooks/useIsNarrowPhone';
import { getSlotPhase, type SlotPhase } from '../../models/schedule';
import { getStockholmDate } from '../../models/time';
import type { TimelineBlock, TimelineDay } from '../../models/weekTimeline';
import { playSelectionHaptic } from '../../services/haptics';
import { type Colors, radii, spacing } from '../../theme';
import { Card, Column, Text, Touchable } from '../ui';

const TIMELINE_HEIGHT = 92;
const NARROW_PHONE_TIMELINE_HEIGHT = 48;
const MIN_BLOCK_HEIGHT = 3;

/** An open slot is an outline and a finished one is muted, so hue is not the only signal. */
export function getBlockStyle(phase: SlotPhase, colors: Colors): ViewStyle {
  switch (phase) {
    case 'open':
      return { borderWidth: 1.5, borderColor: colors.accent.stroke };
    case 'booked':
    case 'inProgress':
      return { backgroundColor: colors.info.fill };
    case 'needsFeedback':
      return { backgroundColor: colors.warning.fill };
    default:
      return { backgroundColor: colors.neutral.fill, opacity: phase === 'completed' ? 0.55 : 0.2 };
  }
}

interface DayTimelineProps {
  day: TimelineDay;
  now: Date;
  isSelected: boolean;
  onPress: () => void;
}

/** A selectable day that draws its slots as blocks, from morning at the top to evening. */
export function DayTimeline({
  day: { date, columns },
  now,
  isSelected,
  onPress,
}: DayTimelineProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const timelineHeight = useIsNarrowPhone() ? NARROW_PHONE_TIMELINE_HEIGHT : TIMELINE_HEIGHT;
  const isToday = date === getStockholmDate(now);
  const slotCountText = t('schedule.slotCount', { count: columns.flat().length });

  function renderBlock({ slot, offset, length }: TimelineBlock) {
    const position = {
      top: offset * timelineHeight,
      height: Math.max(MIN_BLOCK_HEIGHT, length * timelineHeight - 1),
    };
    return (
      <View
        key={slot.id}
        style={[styles.block, position, getBlockStyle(getSlotPhase(slot, now), colors)]}
      />
    );
  }

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'long')}, ${slotCountText}`}
      onPress={handlePress}
      style={styles.button}
    >
      <Card tone={isSelected ? 'accent' : undefined} isPadded={false} style={styles.card}>
        <Text
          variant="tag"
          align="center"
          color={isToday ? 'accent' : 'tertiary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {isToday ? t('common.today') : formatDate(date, 'weekday')}
        </Text>
        <Text variant="smallNumber" align="center">
          {formatDate(date, 'day')}
        </Text>
        <View style={[styles.timeline, { height: timelineHeight }]}>
          {columns.map((blocks, index) => (
            <Column key={index} fill>
              {blocks.map(renderBlock)}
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
    margin: spacing.xs,
    marginBottom: 0,
  },
  block: { position: 'absolute', left: 0, right: 0, borderRadius: 2 },
});
