import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { playSelectionHaptic } from '../../services/haptics';
import { radii, spacing, type TextColor } from '../../theme';
import { Text, Touchable } from '../ui';

const DAY_WIDTH = 68;
const DAY_STRIDE = DAY_WIDTH + spacing.sm;

interface Day {
  date: string;
  /** A short figure below the date, such as "3 open". */
  caption: string;
  captionColor: TextColor;
}

interface DayStripProps {
  days: readonly Day[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** One line of dates that scrolls into the screen's gutters and keeps the selected one in view. */
export function DayStrip({ days, selectedDate, onSelect }: DayStripProps) {
  const { t } = useTranslation();
  const list = useRef<FlatList<Day>>(null);
  const selectedIndex = days.findIndex((day) => day.date === selectedDate);

  function scrollToSelection(): void {
    list.current?.scrollToOffset({ offset: Math.max(0, selectedIndex - 2) * DAY_STRIDE });
  }

  useEffect(scrollToSelection, [selectedIndex]);

  return (
    <FlatList
      ref={list}
      horizontal
      role="radiogroup"
      aria-label={t('lessons.day')}
      data={days}
      extraData={selectedDate}
      keyExtractor={(day) => day.date}
      getItemLayout={(_, index) => ({ index, length: DAY_STRIDE, offset: index * DAY_STRIDE })}
      renderItem={({ item }) => (
        <DayButton day={item} isSelected={item.date === selectedDate} onSelect={onSelect} />
      )}
      onLayout={scrollToSelection}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

interface DayButtonProps {
  day: Day;
  isSelected: boolean;
  onSelect: (date: string) => void;
}

function DayButton({ day, isSelected, onSelect }: DayButtonProps) {
  const { colors } = useTheme();
  const { formatDate } = useFormatters();

  function handlePress(): void {
    playSelectionHaptic();
    onSelect(day.date);
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(day.date, 'long')}, ${day.caption}`}
      onPress={handlePress}
      style={[
        styles.day,
        isSelected
          ? { backgroundColor: colors.accent.tint, borderColor: colors.accent.stroke }
          : { backgroundColor: colors.background.card, borderColor: colors.border.divider },
      ]}
    >
      <Text variant="label" color="secondary" maxFontSizeMultiplier={1.3}>
        {formatDate(day.date, 'weekday')}
      </Text>
      <Text variant="title">{formatDate(day.date, 'day')}</Text>
      <Text variant="caption" color={day.captionColor} align="center" maxFontSizeMultiplier={1.3}>
        {day.caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  day: {
    width: DAY_WIDTH,
    marginRight: spacing.sm,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
