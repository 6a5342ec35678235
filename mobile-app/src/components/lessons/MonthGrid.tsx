import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TONE_BY_SLOT_STATUS } from './LessonStatusTag';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { isSameMonth, listWeeksOfMonth } from '../../models/calendar';
import type { SlotRead } from '../../services/api/generated';
import { playSelectionHaptic } from '../../services/haptics';
import { radii, spacing } from '../../theme';
import { Text, Touchable } from '../ui';

const MAX_MARKER_COUNT = 3;

interface MonthGridProps {
  lessonsByDate: Map<string, SlotRead[]>;
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

/** The month of `selectedDate`, with a marker for each lesson. */
export function MonthGrid({ lessonsByDate, selectedDate, onSelectDate }: MonthGridProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const weeks = listWeeksOfMonth(selectedDate);

  function selectDate(date: string): void {
    playSelectionHaptic();
    onSelectDate(date);
  }

  return (
    <View role="radiogroup" aria-label={t('lessons.day')}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="tag" color="secondary" align="center" fill>
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <View key={date} style={styles.cell}>
              {isSameMonth(date, selectedDate) && (
                <DayCell
                  date={date}
                  lessons={lessonsByDate.get(date) ?? []}
                  isSelected={date === selectedDate}
                  isToday={date === today}
                  onPress={() => selectDate(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface DayCellProps {
  date: string;
  lessons: SlotRead[];
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

function DayCell({ date, lessons, isSelected, isToday, onPress }: DayCellProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const labelParts = [
    formatDate(date, 'long'),
    isToday && t('common.today'),
    lessons.length > 0 && t('lessons.calendar.lessonCount', { count: lessons.length }),
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.day,
        isToday && { borderColor: colors.info.stroke },
        isSelected && { backgroundColor: colors.accent.fill, borderColor: colors.accent.stroke },
      ]}
    >
      <Text
        variant={isSelected || lessons.length > 0 ? 'bodyStrong' : 'body'}
        maxFontSizeMultiplier={1.3}
        style={isSelected && { color: colors.accent.onFill }}
      >
        {formatDate(date, 'day')}
      </Text>
      <View style={styles.markers}>
        {lessons.slice(0, MAX_MARKER_COUNT).map(({ id, status }) => (
          <View
            key={id}
            style={[
              styles.marker,
              { backgroundColor: colors[TONE_BY_SLOT_STATUS[status]].stroke },
              isSelected && { backgroundColor: colors.accent.onFill },
            ]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: spacing.sm },
  cell: { flex: 1, alignItems: 'center' },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  markers: { position: 'absolute', bottom: 3, flexDirection: 'row', gap: 3 },
  marker: { width: 6, height: 6, borderRadius: 3 },
});
