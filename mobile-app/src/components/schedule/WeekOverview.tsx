import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayTimeline, getBlockStyle } from './DayTimeline';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalize } from '../../i18n/formatters';
import { DAYS_PER_WEEK } from '../../models/calendar';
import { getWeekNumber, getWeekRange, listSlotsInPhase } from '../../models/schedule';
import { addDaysToDate } from '../../models/time';
import { buildWeekTimeline } from '../../models/weekTimeline';
import type { SlotRead } from '../../services/api/generated';
import { sizes, spacing } from '../../theme';
import { AnnouncedText, Column, IconButton, Row, Text } from '../ui';

const LEGEND_PHASES = ['booked', 'open', 'needsFeedback', 'completed'] as const;

interface WeekOverviewProps {
  selectedDate: string;
  /** Undefined until the week has loaded. */
  slots: SlotRead[] | undefined;
  now: Date;
  onSelectDate: (date: string) => void;
}

/** The week of `selectedDate`, with a timeline for each day. */
export function WeekOverview({ selectedDate, slots, now, onSelectDate }: WeekOverviewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { fromDate } = getWeekRange(selectedDate);
  const days = useMemo(() => buildWeekTimeline(slots ?? [], fromDate), [slots, fromDate]);

  return (
    <Column gap="sm">
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('schedule.week.previous')}
          onPress={() => onSelectDate(addDaysToDate(selectedDate, -DAYS_PER_WEEK))}
        />
        <Column fill align="center">
          <AnnouncedText variant="heading">
            {t('schedule.week.title', { number: getWeekNumber(selectedDate) })}
          </AnnouncedText>
          <Text variant="caption" color="tertiary">
            {capitalize(formatDate(selectedDate, 'monthWithYear'))}
          </Text>
        </Column>
        <IconButton
          icon="chevron-forward"
          label={t('schedule.week.next')}
          onPress={() => onSelectDate(addDaysToDate(selectedDate, DAYS_PER_WEEK))}
        />
      </Row>
      <View role="radiogroup" aria-label={t('lessons.day')} style={styles.days}>
        {days.map((day) => (
          <DayTimeline
            key={day.date}
            day={day}
            now={now}
            isSelected={day.date === selectedDate}
            onPress={() => onSelectDate(day.date)}
          />
        ))}
      </View>
      <Row wrap justify="center" style={styles.legend}>
        {LEGEND_PHASES.map((phase) => (
          <Row key={phase} gap="xs">
            <View style={[styles.swatch, getBlockStyle(phase, colors)]} />
            <Text variant="caption" color="secondary">
              {t(`schedule.phases.${phase}`)}{' '}
              {slots ? listSlotsInPhase(slots, phase, now).length : '–'}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets fit a 320 pt screen only if they extend into the gutters.
  days: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '101%',
    minWidth: DAYS_PER_WEEK * sizes.touchTarget,
  },
  legend: { columnGap: spacing.md, rowGap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
